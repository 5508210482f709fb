const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    // Metro's watcher crashes when one of these tools removes a temporary directory.
    blockList: [
      defaultConfig.resolver.blockList,
      /[\\/](\.vite(-temp)?|test-results)([\\/]|$)/,
    ].flat(),
  },
});
