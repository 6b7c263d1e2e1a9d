const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app's source is outside this directory.
config.watchFolders = [path.join(__dirname, '..')];

module.exports = config;
