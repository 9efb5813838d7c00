const { lockTarget } = require('../lockTarget');

module.exports = lockTarget({
  type: 'shield-config',
  name: 'LockShield',
  bundleIdentifier: '.shield',
  images: { lamp: '../../src/assets/splash.png' },
});
