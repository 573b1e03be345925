import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { client } from '@/core/client';
import type { CardData, NoticeResponse, SystemNotifications } from './system-types';
import { useNotificationTexts } from './texts';

const CHAT_CATEGORY = 'chat';
const RESPONSE_TASK = 'notification-response';
const { AndroidImportance, AndroidNotificationVisibility } = Notifications;

/** watchOS and Wear OS show a phone notification's actions. Declared before each use, so they follow the language. */
function declareKinds() {
  const t = useNotificationTexts.now;
  const options = { opensAppToForeground: false };
  const textInput = { submitButtonTitle: t('send'), placeholder: t('reply') };
  const channel = (id: string, name: string, importance: Notifications.AndroidImportance) =>
    Notifications.setNotificationChannelAsync(id, {
      name,
      importance,
      lockscreenVisibility: AndroidNotificationVisibility.PRIVATE,
    });
  return Promise.all([
    Notifications.setNotificationCategoryAsync(CHAT_CATEGORY, [
      { identifier: 'reply', buttonTitle: t('reply'), textInput, options },
      { identifier: 'read', buttonTitle: t('markRead'), options },
    ]),
    ...(Platform.OS === 'android'
      ? [
          channel('alerts', t('alertChannel'), AndroidImportance.HIGH),
          channel('quiet', t('quietChannel'), AndroidImportance.LOW),
        ]
      : []),
  ]);
}

function responseOf({ actionIdentifier, userText, notification }: Notifications.NotificationResponse): NoticeResponse {
  // A background task gets Android's record as it is, with the data still as text.
  const { data, dataString } = notification.request.content as { data?: unknown; dataString?: string };
  return {
    action: actionIdentifier === 'reply' || actionIdentifier === 'read' ? actionIdentifier : 'open',
    text: userText,
    data: (dataString ? JSON.parse(dataString) : data) as CardData,
  };
}

// Asked only while the app is in front, where it shows its own banner.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({ shouldShowList: true, shouldShowBanner: false, shouldPlaySound: false, shouldSetBadge: false }),
});

export const system: SystemNotifications = {
  async show({ title, body, canReply, data }, isQuiet) {
    if ((await system.permission()) !== 'granted') return;
    await declareKinds();
    const content = {
      title,
      body,
      data: { ...data },
      sound: !isQuiet,
      threadIdentifier: data.thread,
      interruptionLevel: isQuiet ? 'passive' : 'active',
      ...(canReply && { categoryIdentifier: CHAT_CATEGORY }),
    } as const;
    const trigger = Platform.OS === 'android' ? { channelId: isQuiet ? 'quiet' : 'alerts' } : null;
    await Notifications.scheduleNotificationAsync({ identifier: data.thread, content, trigger });
  },
  async threads() {
    const identifiers = (await Notifications.getPresentedNotificationsAsync()).map(({ request }) => request.identifier);
    // Android also lists those of the connection service and of screen sharing, which are not ours to dismiss.
    return identifiers.filter((identifier) => !identifier.startsWith('expo-notifications://foreign_notifications'));
  },
  dismiss: (thread) => Notifications.dismissNotificationAsync(thread),
  async permission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    return granted ? 'granted' : canAskAgain ? 'unasked' : 'denied';
  },
  async ask() {
    // Android asks only once a channel exists.
    await declareKinds();
    await Notifications.requestPermissionsAsync();
  },
  onResponse(handle) {
    async function answer(response: NoticeResponse) {
      await handle(response);
      if (response.action !== 'open') await client.session?.notifications.finishSending();
    }
    let unfinished = 0;
    async function respond(response: Notifications.NotificationResponse) {
      unfinished += 1;
      try {
        await answer(responseOf(response));
      } finally {
        // With the change in patches/, this is what tells iOS that it may suspend the app again.
        if (--unfinished === 0) Notifications.clearLastNotificationResponse();
      }
    }
    Notifications.addNotificationResponseReceivedListener((response) => void respond(response));
    const launching = Notifications.getLastNotificationResponse();
    if (launching) void respond(launching);

    if (Platform.OS !== 'android') return;
    defineTask<Notifications.NotificationTaskPayload>(RESPONSE_TASK, async ({ data }) => {
      const response = 'actionIdentifier' in data ? responseOf(data) : undefined;
      if (response && response.action !== 'open') await answer(response);
    });
    void Notifications.registerTaskAsync(RESPONSE_TASK);
  },
};
