const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const BUILD_VARIABLES = require('./scripts/buildVariables');

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  // Metro's transform cache would otherwise keep the server address of an earlier build.
  cacheVersion: BUILD_VARIABLES.map(name => process.env[name]).join(),
};

module.exports = mergeConfig(getDefaultConfig(__dirname), config);
