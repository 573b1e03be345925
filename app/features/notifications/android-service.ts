// Android's foreground service, through react-native-notify-kit. While it runs, the process lives and React Native's
// timers go on. It holds no wake lock, so the phone sleeps until the socket or the alarm wakes it.
import { HOUR, MINUTE } from '@eme/protocol/core/time';
import notifyKit, {
  AlarmType,
  AndroidForegroundServiceType,
  AndroidImportance,
  EventType,
  RepeatFrequency,
  TriggerType,
  type Notification,
} from 'react-native-notify-kit';
import { useNotificationTexts } from './texts';

const SERVICE_ID = 'connection';
/** The alarm starts a service that Android has killed, and finds out a socket that has died in silence. */
const ALARM_MS = 15 * MINUTE;
/** The alarm shows the service's plain notification, which would take a call's microphone and camera away. */
const ALARM_IN_CALL_MS = 12 * HOUR;

const TYPES = {
  connection: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE,
  microphone: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE,
  camera: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CAMERA,
};

export type ServiceUse = keyof typeof TYPES;

function notificationFor(uses: ServiceUse[]): Notification {
  return {
    id: SERVICE_ID,
    title: useNotificationTexts.now(uses.includes('microphone') ? 'serviceInCall' : 'serviceWaiting'),
    android: {
      channelId: SERVICE_ID,
      asForegroundService: true,
      foregroundServiceTypes: uses.map((use) => TYPES[use]),
      smallIcon: 'ic_notification',
      ongoing: true,
      onlyAlertOnce: true,
      pressAction: { id: 'default', launchActivity: 'default' },
    },
  };
}

/** It is set while the service runs. The service's task lasts until this is called. */
let endTask: (() => void) | undefined;

/** `onWake` is called when the service starts, and each time that the alarm rings. */
export function registerService(onWake: () => Promise<void>) {
  notifyKit.registerForegroundService(() => {
    const task = new Promise<void>((resolve) => (endTask = resolve));
    void onWake();
    return task;
  });
  notifyKit.onBackgroundEvent(({ type }) => (type === EventType.DELIVERED ? onWake() : Promise.resolve()));
}

export const isServiceRunning = () => endTask !== undefined;

/** Starts the service, or changes what a running one is for. */
export async function runService(uses: ServiceUse[]) {
  const name = useNotificationTexts.now('serviceChannel');
  await notifyKit.createChannel({ id: SERVICE_ID, name, importance: AndroidImportance.LOW, badge: false });
  await notifyKit.displayNotification(notificationFor(uses));
}

export async function stopService() {
  endTask?.();
  endTask = undefined;
  await notifyKit.stopForegroundService();
}

/** If no JavaScript runs to set it again, it repeats every hour. */
export const setAlarm = (isInCall: boolean) =>
  notifyKit.createTriggerNotification(notificationFor(['connection']), {
    type: TriggerType.TIMESTAMP,
    timestamp: Date.now() + (isInCall ? ALARM_IN_CALL_MS : ALARM_MS),
    repeatFrequency: RepeatFrequency.HOURLY,
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });

export const cancelAlarm = () => notifyKit.cancelTriggerNotification(SERVICE_ID);
