const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { parseApiUrl } = require('./src/services/native/parseApiUrl.js');

// Xcode and Gradle both bundle through this file, so a missing address fails the build, not the app.
const apiUrl = parseApiUrl(process.env.DENTWRIGHT_API_URL);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines the API address, so a file cached for another address must not be reused.
  cacheVersion: `api:${apiUrl}`,
  // The benchmark baselines have a node_modules of their own, which Metro would otherwise crawl.
  resolver: { blockList: [/[/\\]dev[/\\]bench[/\\]baselines[/\\]/] },
});
