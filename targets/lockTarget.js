const SHARED_ENTITLEMENTS = [
  'com.apple.developer.family-controls',
  'com.apple.security.application-groups',
];

/** These kinds of extension inherit neither the app's entitlements nor its lowest iOS version. */
exports.lockTarget = (target) => (config) => ({
  displayName: config.name,
  deploymentTarget: '16.4',
  entitlements: Object.fromEntries(
    SHARED_ENTITLEMENTS.map((key) => [key, config.ios.entitlements[key]]),
  ),
  ...target,
});
