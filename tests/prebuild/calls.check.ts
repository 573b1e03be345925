import { expect, test } from 'vitest';
import { generated, manifest } from './generated';

const APP_ID = 'org.encryptedmessagingemail.app';

test('Android may call, also with a headset, and captures its screen from a foreground service', () => {
  for (const name of [
    'CAMERA',
    'RECORD_AUDIO',
    'BLUETOOTH_CONNECT',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PROJECTION',
  ])
    expect(manifest).toContain(`<uses-permission android:name="android.permission.${name}"/>`);
  expect(generated('android/app/src/main', 'MainApplication.kt')).toContain('enableMediaProjectionService = true');
});

test('iOS has a broadcast extension that shares a container with the app, and keeps a call in the background', () => {
  const [plists, project] = [generated('ios', 'Info.plist'), generated('ios', 'project.pbxproj')];
  expect(plists).toMatch(new RegExp(`RTCScreenSharingExtension</key>\\s*<string>${APP_ID}.screenshare<`));
  expect(plists).toMatch(new RegExp(`RTCAppGroupIdentifier</key>\\s*<string>group.${APP_ID}<`));
  expect(plists).toMatch(/UIBackgroundModes<\/key>\s*<array>(\s*<string>\w+<\/string>)*?\s*<string>audio</);
  expect(project).toContain(`${APP_ID}.screenshare`);
  expect(project).toMatch(/ScreenShare\.appex in Embed/);
  expect(generated('targets/screen-share', 'Info.plist')).toContain('com.apple.broadcast-services-upload');
  expect(generated('ios', 'EncryptedMessagingEmail.entitlements')).toContain(`group.${APP_ID}`);
});
