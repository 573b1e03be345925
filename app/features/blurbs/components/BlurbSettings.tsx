import type { SettingKey } from '@eme/client/core/setting-keys';
import { blurbsMutedKeyOf, SEEN_BY_KEY, STRIP_HIDDEN_KEY } from '@eme/client/features/blurbs/preferences';
import Eye from 'lucide-react-native/icons/eye';
import MessageCircleMore from 'lucide-react-native/icons/message-circle-more';
import { Button } from '@/components/Button';
import { CardSection } from '@/components/CardSection';
import { SwitchRow } from '@/components/OptionRow';
import { runAction } from '@/components/toasts';
import { useSession, useSetting } from '@/core/session';
import { PersonRow } from '@/features/people';
import { useBlurbs } from '../hooks/use-blurbs';
import { useBlurbTexts } from '../texts';

export function BlurbSettings() {
  const t = useBlurbTexts();
  const { settings, lifetime, blurbs } = useSession();
  const mutedIds = useBlurbs(() => settings.idsOf(blurbsMutedKeyOf));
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
