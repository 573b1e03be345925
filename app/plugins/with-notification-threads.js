// expo-notifications needs two small changes on iOS. They are made to its source, which is therefore built, not fetched.
const { readFileSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');
const { withDangerousMod, withEntitlementsPlist } = require('expo/config-plugins');

const SOURCES = join(
  dirname(require.resolve('expo-notifications/package.json')),
  'ios/ExpoNotifications/Notifications',
);

const CHANGES = [
  {
    // It reads a notification's thread, but cannot set one.
    file: 'NotificationRecords.swift',
    before: 'let content = UNMutableNotificationContent()\n\n    if let title',
    after:
      'let content = UNMutableNotificationContent()\n    content.threadIdentifier = threadIdentifier ?? ""\n\n    if let title',
  },
  {
    // iOS suspends the app once it is told that an action is handled. JavaScript needs time to store and send a reply.
    file: 'NotificationCenterManager.swift',
    before: 'appendPendingResponse(response)\n    }\n    completionHandler()',
    after: [
      'appendPendingResponse(response)',
      '    }',
      '    let seconds: Double = response.actionIdentifier == UNNotificationDefaultActionIdentifier ? 0 : 15',
      '    DispatchQueue.main.asyncAfter(deadline: .now() + seconds) { completionHandler() }',
    ].join('\n'),
  },
];

function changeSources() {
  for (const { file, before, after } of CHANGES) {
    const source = readFileSync(join(SOURCES, file), 'utf8');
    if (source.includes(after)) continue;
    if (!source.includes(before)) throw new Error(`${file} of expo-notifications is not as this plugin expects.`);
    writeFileSync(join(SOURCES, file), source.replace(before, after));
  }
}

module.exports = (config) =>
  withEntitlementsPlist(
    withDangerousMod(config, ['ios', (mod) => (changeSources(), mod)]),
    // Nothing is pushed through Apple, so the app must not need the capability.
    (mod) => (delete mod.modResults['aps-environment'], mod),
  );
