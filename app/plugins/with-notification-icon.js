// Android draws a notification's icon in one colour, so the app's own icon would be a blank square.
const { mkdirSync, readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

/** react-native-webrtc looks for this name when it shares the screen. */
const NAME = 'ic_notification';

function writeIcon(mod) {
  const { projectRoot, platformProjectRoot } = mod.modRequest;
  const [, outline] = / d="([^"]+)"/.exec(readFileSync(join(projectRoot, 'public/icon.svg'), 'utf8'));
  const resources = join(platformProjectRoot, 'app/src/main/res');
  mkdirSync(join(resources, 'drawable'), { recursive: true });
  writeFileSync(
    join(resources, `drawable/${NAME}.xml`),
    `<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp" android:viewportWidth="64" android:viewportHeight="64">
  <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="${outline}" />
</vector>
`,
  );
  return mod;
}

// The default icon of expo-notifications is named in the manifest, which also keeps it from being shrunk away.
const withDefaultIcon = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const key = 'expo.modules.notifications.default_notification_icon';
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, key, `@drawable/${NAME}`, 'resource');
    return mod;
  });

module.exports = (config) => withDefaultIcon(withDangerousMod(config, ['android', writeIcon]));
