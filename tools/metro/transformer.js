const { Buffer } = require('node:buffer');
const { resolve } = require('node:path');

const { unstable_transformerPath } = require('expo/metro-config');

const { DATA_BUNDLE, parsedOnUse } = require('./data-bundle');

const expo = require(unstable_transformerPath);

/** Expo's transformer, but for the data, which it would build whole at launch. */
module.exports = {
  ...expo,
  transform(config, root, file, source, options) {
    return resolve(root, file) === DATA_BUNDLE
      ? expo.transform(
          config,
          root,
          `${file}.js`,
          Buffer.from(parsedOnUse(source)),
          options,
        )
      : expo.transform(config, root, file, source, options);
  },
};
