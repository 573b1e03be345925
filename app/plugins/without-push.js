// expo-notifications prepares both systems for their vendors' push services, which this app does not use.
const { AndroidConfig, withAndroidManifest, withEntitlementsPlist } = require('expo/config-plugins');

/** What expo-notifications and the firebase-messaging that it links would add to the manifest. */
const FIREBASE_PARTS = {
  provider: ['com.google.firebase.provider.FirebaseInitProvider'],
  receiver: ['com.google.firebase.iid.FirebaseInstanceIdReceiver'],
  service: [
    'expo.modules.notifications.service.ExpoFirebaseMessagingService',
    'com.google.firebase.messaging.FirebaseMessagingService',
    'com.google.firebase.components.ComponentDiscoveryService',
  ],
};

/** Firebase's classes stay, because expo-notifications does not load without them, but nothing can start them. */
const withoutFirebase = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const [kind, names] of Object.entries(FIREBASE_PARTS)) {
      const others = (application[kind] ?? []).filter(({ $ }) => !names.includes($['android:name']));
      application[kind] = [
        ...others,
        ...names.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
      ];
    }
    return mod;
  });

const withoutApplePush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

module.exports = (config) => withoutApplePush(withoutFirebase(config));
