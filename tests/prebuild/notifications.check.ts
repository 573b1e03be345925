import { execSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { generated, manifest } from './generated';

test('both systems get the mood widget', () => {
  expect(manifest).toMatch(/<receiver[^>]*widget\.Mood"/);
  expect(generated('ios', 'Mood.swift')).toMatch(/supportedFamilies\(\[\.systemSmall, \.systemMedium\]\)/);
});

test('neither system is prepared for a push vendor', () => {
  expect(generated('ios', '.entitlements')).not.toContain('aps-environment');
  for (const name of ['FirebaseInitProvider', 'ExpoFirebaseMessagingService', 'FirebaseInstanceIdReceiver', 'RECEIVE'])
    expect(manifest).toContain(`.${name}" tools:node="remove"`);
});

test('the microphone and the photo library are asked for with a reason, and Android reads no whole library', () => {
  const plist = generated('ios', 'Info.plist');
  expect(plist).toContain('Record voice notes');
  expect(plist).toContain('Save photos and videos');
  expect(manifest).toMatch(/RECORD_AUDIO"\/>/);
  expect(manifest).not.toMatch(/READ_MEDIA_(IMAGES|VIDEO|AUDIO)"\/>/);
});

test('Android keeps its connection in a service with no time limit, which a reboot or an update starts again', () => {
  const service = /<service android:name="app.notifee.core.ForegroundService".*?<\/service>/s.exec(manifest)[0];
  expect(service).toContain('android:foregroundServiceType="specialUse|microphone|camera"');
  expect(service).toContain('PROPERTY_SPECIAL_USE_FGS_SUBTYPE');
  for (const name of ['SPECIAL_USE', 'MICROPHONE', 'CAMERA'])
    expect(manifest).toContain(`<uses-permission android:name="android.permission.FOREGROUND_SERVICE_${name}"/>`);

  const receiver = /<receiver android:name=".StartReceiver".*?<\/receiver>/s.exec(manifest)[0];
  expect(receiver).toMatch(/BOOT_COMPLETED[^]*MY_PACKAGE_REPLACED/);
  expect(manifest).toContain('android.permission.RECEIVE_BOOT_COMPLETED"/>');
  const [, task] = /TaskConfig\("(.+?)"/.exec(generated('android/app/src/main', 'StartReceiver.kt'));
  expect(generated('features/notifications', 'background.android.ts')).toContain(`START_TASK = '${task}'`);
});

test('iOS may wake the app to catch up', () => {
  const plist = generated('ios', 'Info.plist');
  expect(plist).toMatch(/UIBackgroundModes<\/key>\s*<array>(\s*<string>\w+<\/string>)*?\s*<string>processing</);
  expect(plist).toContain('com.expo.modules.backgroundtask.processing');
});

// On iOS, react-native-notify-kit would take the notification centre from expo-notifications.
test.for([
  ['android', ['react-native-notify-kit']],
  ['ios', ['expo-background-task', 'react-native-background-actions']],
] as const)(
  '%s links only the background libraries that it uses',
  ([platform, wanted]) => {
    const ask = (command: string) =>
      JSON.parse(execSync(`npx expo-modules-autolinking ${command} -p ${platform} --json`, { cwd: 'app' }).toString());
    const linked = [
      ...ask('resolve').modules.map(({ packageName }) => packageName),
      ...Object.keys(ask('react-native-config').dependencies),
    ];
    expect([...new Set(linked)].filter((name) => /background|notify-kit/.test(name))).toEqual(wanted);
  },
  60_000,
);

test("Android has one icon for notifications, the service and screen sharing, and it is the app's own outline", () => {
  expect(generated('android/app/src/main/res/drawable', 'ic_notification.xml')).toMatch(/pathData="M32 5C/);
  expect(manifest).toMatch(/expo.modules.notifications.default_notification_icon" [^>]*"@drawable\/ic_notification"/);
  const library = '../node_modules/react-native-webrtc/android/src/main/java';
  expect(generated(library, '.java')).toContain('getIdentifier("ic_notification", "drawable"');
});
