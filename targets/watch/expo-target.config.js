/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = ({ ios }) => ({
  type: 'watch',
  name: 'RendayWatch',
  displayName: 'Renday',
  bundleIdentifier: `${ios.bundleIdentifier}.watch`,
  deploymentTarget: '10.0',
  icon: '../../src/assets/icon/icon.png',
  colors: { $accent: '#4DA6FF' },
  frameworks: ['WatchConnectivity', 'WidgetKit'],
  entitlements: { 'com.apple.security.application-groups': [`group.${ios.bundleIdentifier}`] },
});
