import { progressOf } from '@eme/client/features/trust/handover';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useStore } from 'zustand';
import { NoticeStrip } from '@/components/NoticeStrip';
import { OptionRow } from '@/components/OptionRow';
import { goTo } from '@/core/navigation/navigator';
import { useSession, useStoredValue } from '@/core/session';
import { useTrustTexts } from '../texts';
import { useTrust } from '../use-trust';

const openDevices = () => goTo('Devices');
const percentOf = (share: number) => ({ percent: Math.floor(share * 100) });

/** Above the chats: an approval that is waiting, or history on its way. */
export function DeviceNotice() {
  const t = useTrustTexts();
  const { history } = useSession().trust;
  const isUnapproved = useTrust(({ settings }) => settings.access === 'unapproved');
  const isAlone = useTrust(({ trust }) => trust.devices.otherIds().length === 0);
  const isAsked = useTrust(({ trust }) => trust.devices.waitingIds().length > 0);
  const [sending] = useStore(history.sending.rows).values();
  const { next, progress } = useStoredValue(history.receiving);

  if (isUnapproved && isAlone)
    return <NoticeStrip icon={ShieldAlert} text={t('aloneNotice')} onPress={() => goTo('StartOver')} />;
  if (isUnapproved || isAsked)
    return (
      <NoticeStrip
        icon={ShieldAlert}
        text={t(isAsked ? 'newDeviceNotice' : 'unapprovedNotice')}
        onPress={openDevices}
      />
    );
  if (sending) return <NoticeStrip icon={History} text={t('sendingNotice', percentOf(progressOf(sending)))} />;
  return next > 0 && progress < 1 && <NoticeStrip icon={History} text={t('receivingNotice', percentOf(progress))} />;
}

export function DevicesRow() {
  return <OptionRow icon={MonitorSmartphone} label={useTrustTexts()('devices')} onPress={openDevices} />;
}
