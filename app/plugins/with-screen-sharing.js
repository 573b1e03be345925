// What react-native-webrtc needs in order to share a screen, and its own plugin leaves out.
// The iOS extension that captures the screen is in ../targets/screen-share.
const { AndroidConfig, withEntitlementsPlist, withInfoPlist, withMainApplication } = require('expo/config-plugins');

const withAppleTargets = require('@bacons/apple-targets/app.plugin');

const APP_GROUPS = 'com.apple.security.application-groups';
const ANDROID_ANCHOR = 'super.onCreate()';
const ANDROID_SWITCH = 'com.oney.WebRTCModule.WebRTCModuleOptions.getInstance().enableMediaProjectionService = true';

const including = (list = [], item) => [...new Set([...list, item])];

/** Android captures a screen only from a foreground service. The library has one, which is off unless switched on. */
function withProjectionService(config) {
  const permissions = ['FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_MEDIA_PROJECTION'];
  const permitted = AndroidConfig.Permissions.withPermissions(
    config,
    permissions.map((name) => `android.permission.${name}`),
  );
  return withMainApplication(permitted, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(ANDROID_ANCHOR)) throw new Error('MainApplication is not as this plugin expects.');
    if (!contents.includes(ANDROID_SWITCH))
      mod.modResults.contents = contents.replace(ANDROID_ANCHOR, `${ANDROID_ANCHOR}\n    ${ANDROID_SWITCH}`);
    return mod;
  });
}

/** The extension hands frames to the app through a socket in their shared container. */
function withBroadcastExtension(config) {
  const { bundleIdentifier } = config.ios;
  const group = `group.${bundleIdentifier}`;
  const described = withInfoPlist(config, (mod) => {
    mod.modResults.RTCAppGroupIdentifier = group;
    mod.modResults.RTCScreenSharingExtension = `${bundleIdentifier}.screenshare`;
    // A call goes on while another app is in front, which is when a shared screen is worth seeing.
    mod.modResults.UIBackgroundModes = including(mod.modResults.UIBackgroundModes, 'audio');
    return mod;
  });
  return withEntitlementsPlist(described, (mod) => {
    mod.modResults[APP_GROUPS] = including(mod.modResults[APP_GROUPS], group);
    return mod;
  });
}

// Bundling generates no project, and should not warn someone who only runs the web app that they have no Apple team.
const isBundling = process.argv.includes('export') || process.argv.includes('start');

module.exports = (config) =>
  isBundling ? config : withAppleTargets(withBroadcastExtension(withProjectionService(config)));
