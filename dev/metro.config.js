const { getDefaultConfig } = require('expo/metro-config');

const phoneConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);

config.watchFolders = [phoneConfig.projectRoot];
config.resolver.blockList = phoneConfig.resolver.blockList;

module.exports = config;
