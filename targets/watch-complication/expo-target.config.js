/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = ({ ios }) => ({
  type: 'watch-widget',
  name: 'RendayComplication',
  displayName: 'Renday',
  bundleIdentifier: `${ios.bundleIdentifier}.watch.complication`,
  deploymentTarget: '10.0',
  colors: { $accent: '#4DA6FF' },
  entitlements: { 'com.apple.security.application-groups': [`group.${ios.bundleIdentifier}`] },
});
