import { consentKeyOf } from '@eme/client/features/people/relations';
import { isContact, type Relation } from '@eme/protocol/features/people/api';
import type { Person } from '@eme/protocol/features/people/profile';
import Ban from 'lucide-react-native/icons/ban';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { Button } from '@/components/Button';
import { CardSection } from '@/components/CardSection';
import { askToConfirm } from '@/components/confirm';
import { OptionRow } from '@/components/OptionRow';
import { Portrait, PORTRAIT_SIZE } from '@/components/Portrait';
import { Screen, ScrollColumn } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { runAction } from '@/components/toasts';
import { useRouteParams } from '@/core/navigation/routes';
import { useSession, useTableRow } from '@/core/session';
import { FriendBlurb, FriendBlurbRows } from '@/features/blurbs/components/profile-parts';
import { openChat } from '@/features/chat/open-chat';
import { SafetyNumberRow } from '@/features/trust/components/VerificationNotice';
import { useTrust } from '@/features/trust/use-trust';
import { PersonAvatar } from '../components/PersonAvatar';
import { usePerson } from '../hooks/use-person';
import { usePeopleTexts } from '../texts';

const STANDINGS = { none: undefined, open: 'isAsked', declined: 'isDeclined', blocked: 'isBlocked' } as const;
const standingOf = (relation?: Relation) => (isContact(relation) ? 'isFriend' : STANDINGS[relation?.stance ?? 'none']);

function Cards({ person }: { person: Person }) {
  const t = usePeopleTexts();
  const { relations, chat } = useSession();
  const { id: userId, displayName: name } = person;
  const relation = useTableRow(relations.table, userId);
  // Left out when starting over: a contact by the server's word, whom the user has yet to confirm.
  const isUnconfirmed =
    useTrust(({ core }) => core.settings.access === 'approved' && !core.settings.get(consentKeyOf(userId))) &&
    isContact(relation);
  const standing = isUnconfirmed ? undefined : standingOf(relation);
  const isBlocked = standing === 'isBlocked';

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
      <FriendBlurb userId={userId}>
        <Portrait name={name} detail={[`@${person.handle}`, standing && t(standing)].filter(Boolean).join(' · ')}>
          <PersonAvatar person={person} size={PORTRAIT_SIZE} />
        </Portrait>
      </FriendBlurb>
      {isBlocked ? (
        <Button
          large
          look="outline"
          label={t('unblock')}
          onPress={() => runAction(() => relations.change(userId, 'none'))}
        />
      ) : (
        <>
          <Button
            large
            icon={MessageCircle}
            label={t('message')}
            onPress={() => runAction(() => chat.start([person]), openChat)}
          />
          <CardSection>
            {isUnconfirmed && (
              <OptionRow
                icon={UserPlus}
                label={t('confirmFriend')}
                onPress={() => runAction(() => relations.change(userId, 'open'))}
              />
            )}
            {standing === 'isFriend' && <FriendBlurbRows userId={userId} />}
            <SafetyNumberRow userId={userId} />
          </CardSection>
          <CardSection>
            {standing === 'isFriend' && (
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
