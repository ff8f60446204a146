const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // node_modules is hoisted to the repository root.
  watchFolders: [path.resolve(__dirname, '../..')],
  // Babel inlines TENMOONS_API_URL, so a changed value must invalidate the transform cache.
  cacheVersion: `api:${process.env.TENMOONS_API_URL}`,
});
