const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {BUILD_VARIABLE_NAMES} = require('./scripts/lib/buildVariables');

const serverDirectory = path.join(__dirname, 'server', path.sep);

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  // Without this, Metro's cache would keep the values that an earlier build inlined.
  cacheVersion: BUILD_VARIABLE_NAMES.map(name => process.env[name]).join(),
  resolver: {
    // Cargo's build output is gigabytes that Metro would otherwise watch.
    blockList: [new RegExp(`^${serverDirectory.replace(/\W/g, '\\$&')}`)],
  },
};

module.exports = mergeConfig(getDefaultConfig(__dirname), config);
