const { lockTarget } = require('../lockTarget');

module.exports = lockTarget({
  type: 'shield-action',
  name: 'LockShieldAction',
  bundleIdentifier: '.shield-action',
  frameworks: ['UserNotifications'],
});
