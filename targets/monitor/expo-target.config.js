const { lockTarget } = require('../lockTarget');

module.exports = lockTarget({
  type: 'device-activity-monitor',
  name: 'LockMonitor',
  bundleIdentifier: '.monitor',
  frameworks: ['ManagedSettings'],
});
