const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const BUILD_VARIABLES = require('./scripts/buildVariables');

// Build output has tens of thousands of files that change while Metro watches, and no module of the app.
const IGNORED_DIRECTORIES = ['server/target', 'dist', 'test-results'];

function createDirectoryPattern(directory) {
  return new RegExp(`^${path.join(__dirname, directory).replace(/[^\w/]/g, '\\$&')}(/|$)`);
}

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  // Metro's transform cache would otherwise keep the server address of an earlier build.
  cacheVersion: BUILD_VARIABLES.map(name => process.env[name]).join(),
  resolver: { blockList: IGNORED_DIRECTORIES.map(createDirectoryPattern) },
};

module.exports = mergeConfig(getDefaultConfig(__dirname), config);
