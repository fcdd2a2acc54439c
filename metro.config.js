const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const path = require('node:path');

const UNBUNDLED_DIRECTORIES = ['.data', 'dev', 'e2e', 'server', 'tests'];

function createDirectoryPattern(directoryName) {
  const prefix = path.join(__dirname, directoryName, path.sep);
  return new RegExp(`^${prefix.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
}

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  // Babel inlines API_URL, so transformed modules are valid for one value only.
  cacheVersion: `API_URL=${process.env.API_URL ?? ''}`,
  resolver: { blockList: UNBUNDLED_DIRECTORIES.map(createDirectoryPattern) },
};

module.exports = mergeConfig(getDefaultConfig(__dirname), config);
