const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '../..')];
// The emulators' data and the functions bundle change while the app runs, and the app imports neither.
config.resolver.blockList = [...config.resolver.blockList, /dev[\\/](\.data|functions[\\/]dist)[\\/]/];

module.exports = config;
