const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // node_modules is hoisted to the repository root.
  watchFolders: [path.resolve(__dirname, '../..')],
  // Vite, the tests and the server create and remove directories here, which can crash the watcher.
  resolver: {
    blockList: [
      /[\\/]node_modules[\\/]\.vite([\\/]|$)/,
      /[\\/]apps[\\/]mobile[\\/]build([\\/]|$)/,
      /[\\/]services[\\/]backend([\\/]|$)/,
    ],
  },
  // Babel inlines TENMOONS_API_URL, so a changed value must invalidate the transform cache.
  cacheVersion: `api:${process.env.TENMOONS_API_URL}`,
});
