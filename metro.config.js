const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The server has its own node_modules and writes to its storage directory while Metro watches.
const serverDirectory = path.join(__dirname, 'server', path.sep);
config.resolver.blockList.push(new RegExp(`^${serverDirectory.replace(/[^\w/]/g, '\\$&')}`));

module.exports = config;
