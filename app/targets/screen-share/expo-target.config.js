module.exports = ({ ios }) => ({
  type: 'broadcast-upload',
  name: 'ScreenShare',
  displayName: 'Share screen',
  bundleIdentifier: '.screenshare',
  deploymentTarget: '16.4',
  entitlements: { 'com.apple.security.application-groups': [`group.${ios.bundleIdentifier}`] },
});
