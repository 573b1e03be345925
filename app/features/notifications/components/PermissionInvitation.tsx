import { useStore } from 'zustand';
import { OfferStrip } from '@/components/OfferStrip';
import { usePreferences } from '@/core/preferences';
import { useSession } from '@/core/session';
import { stayConnected } from '../background';
import { offerToStayConnected } from '../offer-service';
import { useNotificationTexts } from '../texts';
import { askForPermission, usePermission } from '../use-permission';

/** Asks once there is a conversation to be notified of. */
export function PermissionInvitation() {
  const t = useNotificationTexts();
  const permission = usePermission();
  const isDeclined = usePreferences(({ declinedNotifications }) => declinedNotifications);
  const isUndecided = usePreferences(({ staysConnected }) => staysConnected === undefined);
  const hasChatted = useStore(useSession().chat.chats.table.rows, (chats) => {
    for (const { latest, state } of chats.values()) if (state === 'active' && latest?.type === 'message') return true;
    return false;
  });
  // Android before 13 allows notifications from the start, so only the service is left to offer.
  const offersService = permission === 'granted' && stayConnected !== undefined && isUndecided;
  if (!hasChatted || !(offersService || (permission === 'unasked' && !isDeclined))) return null;
  const decline = () =>
    usePreferences.setState(offersService ? { staysConnected: false } : { declinedNotifications: true });
  const accept = () => (offersService ? offerToStayConnected() : askForPermission().then(decline));
  return (
    <OfferStrip
      text={t(offersService ? 'serviceInvitation' : 'invitation')}
      action={t('turnOn')}
      refusal={t('notNow')}
      onAccept={accept}
      onDecline={decline}
    />
  );
}
