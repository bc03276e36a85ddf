const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

// Without this setting, expo-router adds a 1 MB icon font for its native tabs, which we do not use.
process.env.EXPO_ROUTER_DISABLE_NATIVE_TABS_MD = '1';

const config = getDefaultConfig(__dirname);

// The server has its own node_modules and writes to its storage directory while Metro watches.
const serverDirectory = path.join(__dirname, 'server', path.sep);
config.resolver.blockList.push(new RegExp(`^${serverDirectory.replace(/[^\w/]/g, '\\$&')}`));

module.exports = config;
