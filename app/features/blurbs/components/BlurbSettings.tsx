import type { SettingKey } from '@eme/client/core/setting-keys';
import { SEEN_BY_KEY, STRIP_HIDDEN_KEY, type AudienceName } from '@eme/client/features/blurbs/index';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Eye from 'lucide-react-native/icons/eye';
import MessageCircleMore from 'lucide-react-native/icons/message-circle-more';
import Plus from 'lucide-react-native/icons/plus';
import { Button } from '@/components/Button';
import { CardSection } from '@/components/CardSection';
import { Icon } from '@/components/Icon';
import { OptionRow, SwitchRow } from '@/components/OptionRow';
import { runAction } from '@/components/toasts';
import { useSession, useSetting } from '@/core/session';
import { PersonRow } from '@/features/people';
import { AUDIENCE_ICONS, useAudienceNames } from '../hooks/use-audience-names';
import { useBlurbs } from '../hooks/use-blurbs';
import { openSheet } from '../open-sheet';
import { useAudienceTexts } from '../audience-texts';
import { useBlurbTexts } from '../texts';

function ListRow({ kind, id }: AudienceName) {
  const audienceTexts = useAudienceTexts();
  const nameOf = useAudienceNames();
  const count = useBlurbs(({ audiences }) => audiences.readersOf(audiences.named({ kind, id })).length);
  return (
    <OptionRow
      icon={AUDIENCE_ICONS[kind]}
      label={nameOf({ kind, id })}
      hint={audienceTexts('people', { count })}
      trailing={<Icon of={ChevronRight} color="quiet" />}
      onPress={() => openSheet({ type: 'list', listId: id ?? kind })}
    />
  );
}

export function BlurbSettings() {
  const t = useBlurbTexts();
  const audienceTexts = useAudienceTexts();
  const { settings, lifetime, blurbs } = useSession();
  const mutedIds = useBlurbs(({ feed }) => feed.mutedIds());
  const lists = useBlurbs(({ lists }) => lists.named());
  const set = (key: SettingKey<boolean>, on: boolean) => lifetime.background(settings.set(key, on || null));
  return (
    <CardSection title={t('blurbs')}>
      <SwitchRow
        icon={MessageCircleMore}
        label={t('showStrip')}
        value={!useSetting(STRIP_HIDDEN_KEY)}
        onChange={(on) => set(STRIP_HIDDEN_KEY, !on)}
      />
      <SwitchRow
        icon={Eye}
        label={t('seenBy')}
        hint={t('seenByHint')}
        value={useSetting(SEEN_BY_KEY) === true}
        onChange={(on) => set(SEEN_BY_KEY, on)}
      />
      <ListRow kind="close" />
      {lists.map(({ id }) => (
        <ListRow key={id} kind="list" id={id} />
      ))}
      <OptionRow icon={Plus} label={audienceTexts('newList')} onPress={() => openSheet({ type: 'list' })} />
      {mutedIds.map((userId) => (
        <PersonRow
          key={userId}
          userId={userId}
          subtitle={t('muted')}
          trailing={
            <Button
              look="outline"
              label={t('unmute')}
              onPress={() => runAction(() => blurbs.reading.setMuted(userId, false))}
            />
          }
        />
      ))}
    </CardSection>
  );
}
