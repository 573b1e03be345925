// Declares the foreground service of react-native-notify-kit, and starts the app after a reboot or an update.
const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const PERMISSIONS = [
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_SPECIAL_USE',
  'FOREGROUND_SERVICE_MICROPHONE',
  'FOREGROUND_SERVICE_CAMERA',
  'RECEIVE_BOOT_COMPLETED',
];

// The type `dataSync` would be stopped after six hours a day.
const SERVICE = {
  $: {
    'android:name': 'app.notifee.core.ForegroundService',
    'android:exported': 'false',
    'android:foregroundServiceType': 'specialUse|microphone|camera',
  },
  property: [
    {
      $: {
        'android:name': 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE',
        'android:value': "Keeps the connection to the user's own server for messages and calls, with no push service",
      },
    },
  ],
};

const RECEIVER = {
  $: { 'android:name': '.StartReceiver', 'android:exported': 'false' },
  'intent-filter': [
    {
      action: ['BOOT_COMPLETED', 'MY_PACKAGE_REPLACED'].map((name) => ({
        $: { 'android:name': `android.intent.action.${name}` },
      })),
    },
  ],
};

/** It runs the task in features/notifications/background.android.ts, which starts the service if the user chose it. */
const receiverSource = (packageName) => `package ${packageName}

import android.content.BroadcastReceiver
import android.content.Context
import android.content.Intent
import android.os.Handler
import android.os.Looper
import com.facebook.react.bridge.Arguments
import io.invertase.notifee.HeadlessTask

class StartReceiver : BroadcastReceiver() {
  override fun onReceive(context: Context, intent: Intent) {
    // The broadcast is held open, so that Android keeps the process while JavaScript starts.
    val broadcast = goAsync()
    Handler(Looper.getMainLooper()).postDelayed({ broadcast.finish() }, 9000L)
    val task = HeadlessTask.TaskConfig("start-connection", 30000L, Arguments.createMap(), null)
    HeadlessTask().startTask(context.applicationContext, task)
  }
}
`;

const including = (entries = [], entry) => [
  ...entries.filter(({ $ }) => $['android:name'] !== entry.$['android:name']),
  entry,
];

const withEntries = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.service = including(application.service, SERVICE);
    application.receiver = including(application.receiver, RECEIVER);
    return mod;
  });

function writeReceiver(mod) {
  const packageName = mod.android.package;
  const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/java', ...packageName.split('.'));
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, 'StartReceiver.kt'), receiverSource(packageName));
  return mod;
}

module.exports = (config) =>
  AndroidConfig.Permissions.withPermissions(
    withDangerousMod(withEntries(config), ['android', writeReceiver]),
    PERMISSIONS.map((name) => `android.permission.${name}`),
  );
