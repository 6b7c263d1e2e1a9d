const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app's source is outside this directory.
config.watchFolders = [path.join(__dirname, '..')];

// Screenshots and test results would otherwise trigger a refresh.
config.resolver.blockList = [config.resolver.blockList, /[\\/]\.output[\\/]/].flat();

module.exports = config;
