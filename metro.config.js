const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {readBuildVariables} = require('./scripts/buildVariables.cjs');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Metro caches inlined values, so a changed URL must invalidate its cache.
  cacheVersion: JSON.stringify(
    ['development', 'production'].map(readBuildVariables),
  ),
});
