const { getConfig } = require('expo/config');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const { version, extra } = getConfig(__dirname).exp;

// These are written into the code as it is compiled, and Metro's cache does not
// know it. A build would otherwise keep the values of the build before it.
config.cacheVersion = JSON.stringify([
  process.env.EXPO_PUBLIC_FEED_URL ?? '',
  version,
  extra,
]);

// Each module is loaded when first used, which shortens the launch. So a module
// cannot count on being loaded for its side effects alone.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
