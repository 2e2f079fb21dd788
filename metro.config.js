const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const serverDirectory = path.join(__dirname, 'server', path.sep);

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  resolver: {
    // Cargo's build output is gigabytes that Metro would otherwise watch.
    blockList: [new RegExp(`^${serverDirectory.replace(/\W/g, '\\$&')}`)],
  },
};

module.exports = mergeConfig(getDefaultConfig(__dirname), config);
