import { bannerOffKeyOf, NOTICE_KINDS, type NoticeKind } from '@eme/client/core/notices';
import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { Button } from '@/components/Button';
import { CardSection } from '@/components/CardSection';
import { explainPermission } from '@/components/explain-permission';
import { DetailRow, SwitchRow } from '@/components/OptionRow';
import { Paragraph } from '@/components/Paragraph';
import { useSession, useSetting } from '@/core/session';
import { useNotificationTexts } from '../texts';
import { askForPermission, usePermission } from '../use-permission';
import { AwayMailRow, ReachRows } from './reach-rows';

const ICONS = { messages: MessageCircle, email: Mail, meetings: CalendarClock, other: Sparkles };

function BannerSwitch({ kind }: { kind: NoticeKind }) {
  const { lifetime, settings } = useSession();
  return (
    <SwitchRow
      icon={ICONS[kind]}
      label={useNotificationTexts()(kind)}
      value={!useSetting(bannerOffKeyOf(kind))}
      onChange={(on) => lifetime.background(settings.set(bannerOffKeyOf(kind), !on || null))}
    />
  );
}

export function NotificationSettings() {
  const t = useNotificationTexts();
  const permission = usePermission();
  const change =
    permission === 'unasked' ? (
      <Button label={t('turnOn')} onPress={askForPermission} />
    ) : (
      <Button look="text" label={t('change')} onPress={() => explainPermission(t('notifications'), t('changeHint'))} />
    );
  return (
    <>
      <CardSection>
        <DetailRow
          icon={Bell}
          label={t('notifications')}
          hint={permission && t(permission)}
          trailing={permission !== 'unavailable' && change}
        />
        <ReachRows />
        <AwayMailRow />
      </CardSection>
      <CardSection title={t('banners')}>
        {NOTICE_KINDS.map((kind) => (
          <BannerSwitch key={kind} kind={kind} />
        ))}
        <Paragraph text={t('bannersHint')} />
      </CardSection>
    </>
  );
}
