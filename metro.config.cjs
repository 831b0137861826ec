const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines the API address, so a file cached for another address must not be reused.
  cacheVersion: `api:${process.env.DENTWRIGHT_API_URL}`,
  // The benchmark baselines have a node_modules of their own, which Metro would otherwise crawl.
  resolver: { blockList: [/[/\\]dev[/\\]bench[/\\]baselines[/\\]/] },
});
