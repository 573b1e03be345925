import { MINUTE } from '@eme/protocol/core/time';
import { AWAY_MS } from '@eme/protocol/features/notifications/away-mail';
import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import Plug from 'lucide-react-native/icons/plug';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import { useEffect, useState } from 'react';
import { AppState, Platform } from 'react-native';
import { DetailRow, OptionRow, SwitchRow } from '@/components/OptionRow';
import { runAction } from '@/components/toasts';
import { usePreferences } from '@/core/preferences';
import { useSession, useStoredValue } from '@/core/session';
import { mailLanguage, useAccountDetails } from '@/features/account';
import { stayConnected } from '../background';
import { explainBatterySaving, setStayingConnected } from '../offer-service';
import { useNotificationTexts } from '../texts';
import { usePermission } from '../use-permission';

/** How the service stands. It is read again on each return to the app, which may be a return from Android's settings. */
function useServiceState() {
  const isOn = usePreferences(({ staysConnected }) => staysConnected === true);
  const [isLimited, setLimited] = useState(false);
  useEffect(() => {
    const refresh = () => void stayConnected?.isBatteryLimited().then(setLimited);
    refresh();
    const returning = AppState.addEventListener('change', refresh);
    return () => returning.remove();
  }, []);
  return !isOn ? 'open' : isLimited ? 'limited' : 'service';
}

export function ReachRows() {
  const t = useNotificationTexts();
  const isAllowed = usePermission() === 'granted';
  const service = useServiceState();
  const way = Platform.OS === 'android' ? service : Platform.OS === 'ios' ? 'ios' : 'browser';
  return (
    <>
      <DetailRow icon={RadioTower} label={t('reach')} hint={t(`reach-${isAllowed ? way : 'none'}`)} />
      {stayConnected && (isAllowed || service !== 'open') && (
        <SwitchRow
          icon={Plug}
          label={t('stayConnected')}
          hint={t('stayConnectedHint')}
          value={service !== 'open'}
          onChange={(isOn) => void setStayingConnected(isOn)}
        />
      )}
      {service === 'limited' && <OptionRow icon={BatteryWarning} label={t('battery')} onPress={explainBatterySaving} />}
    </>
  );
}

export function AwayMailRow() {
  const t = useNotificationTexts();
  const { awayMail } = useSession().notifications;
  const isOn = useStoredValue(awayMail.isOn);
  const hasNoRelay = useAccountDetails().details?.reset === 'no-relay';
  if (hasNoRelay && !isOn) return null;
  return (
    <SwitchRow
      icon={MailWarning}
      label={t('awayMail')}
      hint={t('awayMailHint', { minutes: AWAY_MS / MINUTE })}
      value={isOn}
      onChange={(isWanted) => void runAction(() => (isWanted ? awayMail.turnOn(mailLanguage()) : awayMail.turnOff()))}
    />
  );
}
