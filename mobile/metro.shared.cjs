const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = function metroConfigFor(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push('wasm');
  // Metro caches files with these values written in, and would not notice that one changed.
  config.cacheVersion = JSON.stringify(
    Object.entries(process.env)
      .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
      .sort()
  );
  // Without inlineRem, native text is an eighth smaller than on the web.
  return withNativeWind(config, {
    input: require.resolve('./global.css'),
    configPath: 'tailwind.config.cjs',
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
