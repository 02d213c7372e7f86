// Each of these loads all its parts as soon as one is asked for.
const EAGER_LIBRARIES =
  /node_modules[\\/]react-native-(web|reanimated|gesture-handler|svg|screens)[\\/]/;

module.exports = (api) => {
  const isWeb = api.caller((caller) => caller?.platform === 'web');
  const lazyParts = {
    test: (file = '') => EAGER_LIBRARIES.test(file),
    plugins: [
      ['@babel/plugin-transform-modules-commonjs', { lazy: () => true }],
    ],
  };
  return {
    presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
    plugins: [
      [
        'react-native-worklets/plugin',
        // Phones need each worklet's source text too, to run it on a second thread.
        { omitNativeOnlyData: isWeb, substituteWebPlatformChecks: isWeb },
      ],
    ],
    overrides: isWeb ? [lazyParts] : [],
  };
};
