import { consentKeyOf } from '@eme/client/features/people/relations';
import { isContact, type Relation } from '@eme/protocol/features/people/api';
import type { Person } from '@eme/protocol/features/people/profile';
import Ban from 'lucide-react-native/icons/ban';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { CardSection } from '@/components/CardSection';
import { askToConfirm } from '@/components/confirm';
import { OptionRow } from '@/components/OptionRow';
import { Portrait, PORTRAIT_SIZE } from '@/components/Portrait';
import { Screen, ScrollColumn } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { runAction } from '@/components/toasts';
import { useRouteParams } from '@/core/navigation/routes';
import { useSession, useSetting, useTableRow } from '@/core/session';
import { Slot, WrappingSlot } from '@/core/Slot';
import { PersonAvatar } from '../components/PersonAvatar';
import { usePerson } from '../hooks/use-person';
import { usePeopleTexts } from '../texts';

const RELATION_LABELS = { none: undefined, open: 'isAsked', declined: 'isDeclined', blocked: 'isBlocked' } as const;
const labelOf = (relation?: Relation) =>
  isContact(relation) ? 'isFriend' : RELATION_LABELS[relation?.stance ?? 'none'];

function Cards({ person }: { person: Person }) {
  const t = usePeopleTexts();
  const { relations, settings } = useSession();
  const { id: userId, displayName: name } = person;
  const relation = useTableRow(relations.table, userId);
  const hasSettings = useStore(settings.approval.rows, () => settings.access === 'approved');
  const hasConsent = Boolean(useSetting(consentKeyOf(userId)));
  // Left out when starting over: a contact by the server's word, whom the user has yet to confirm.
  const isUnconfirmed = hasSettings && !hasConsent && isContact(relation);
  const relationLabel = isUnconfirmed ? undefined : labelOf(relation);
  const isBlocked = relationLabel === 'isBlocked';

  async function end(how: 'unfriend' | 'block') {
    if (
      !(await askToConfirm({
        title: t(`${how}Title`, { name }),
        message: t(`${how}Hint`),
        action: t(how),
        danger: true,
      }))
    )
      return;
    await runAction(() => relations.change(userId, how === 'block' ? 'blocked' : 'none'));
  }

  return (
    <ScrollColumn>
      <WrappingSlot name="PersonPortrait" userId={userId}>
        <Portrait
          name={name}
          detail={[`@${person.handle}`, relationLabel && t(relationLabel)].filter(Boolean).join(' · ')}
        >
          <PersonAvatar person={person} size={PORTRAIT_SIZE} />
        </Portrait>
      </WrappingSlot>
      {isBlocked ? (
        <Button
          large
          look="outline"
          label={t('unblock')}
          onPress={() => runAction(() => relations.change(userId, 'none'))}
        />
      ) : (
        <>
          <Slot name="PersonButton" person={person} />
          <CardSection>
            {isUnconfirmed && (
              <OptionRow
                icon={UserPlus}
                label={t('confirmFriend')}
                onPress={() => runAction(() => relations.change(userId, 'open'))}
              />
            )}
            {relationLabel === 'isFriend' && <Slot name="FriendRow" userId={userId} />}
            <Slot name="PersonRow" userId={userId} />
          </CardSection>
          <CardSection>
            {relationLabel === 'isFriend' && (
              <OptionRow danger icon={UserMinus} label={t('unfriend')} onPress={() => end('unfriend')} />
            )}
            <OptionRow danger icon={Ban} label={t('block')} onPress={() => end('block')} />
          </CardSection>
        </>
      )}
    </ScrollColumn>
  );
}

export function PersonProfile() {
  const t = usePeopleTexts();
  const person = usePerson(useRouteParams<'Person'>().userId);
  return <Screen header={<ScreenHeader title={t('profile')} />}>{person && <Cards person={person} />}</Screen>;
}
