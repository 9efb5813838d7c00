const path = require('node:path');

// Without watchFolders it bundles, but edits in ../src never reload.
module.exports = {
  ...require('../metro.shared')(__dirname),
  watchFolders: [path.join(__dirname, '..')],
};
