const { Buffer } = require('node:buffer');
const { resolve } = require('node:path');

const { unstable_transformerPath } = require('expo/metro-config');

const { DATA_BUNDLE, readDataBundle } = require('./data-bundle');

const expo = require(unstable_transformerPath);

const STREET_FILE = 'src/features/network/data/street-file.ts';

/** The text of a module that equals an object, and parses each field when first read. */
function parsedOnUse(object) {
  const fields = Object.entries(object).map(([name, value], index) => {
    const key = JSON.stringify(name);
    if (value === undefined) return `${key}: undefined`;
    const text = JSON.stringify(JSON.stringify(value));
    return `get ${key}() { return (parsed[${index}] ??= JSON.parse(${text})); }`;
  });
  return `const parsed = []; module.exports = { ${fields.join(',')} };`;
}

/**
 * Expo's transformer, but for the data, which it would build whole at launch.
 * On the web the streets go into a module that is downloaded later.
 */
async function transform(config, root, file, source, options) {
  const moduleOf = (object) =>
    expo.transform(
      config,
      root,
      `${file}.js`,
      Buffer.from(parsedOnUse(object)),
      options,
    );

  if (resolve(root, file) === DATA_BUNDLE) {
    const bundle = JSON.parse(source);
    if (options.platform === 'web' && bundle.streetMap) {
      bundle.streetMap = undefined;
    }
    return moduleOf(bundle);
  }
  if (resolve(root, file) === resolve(root, STREET_FILE)) {
    const { streetMap } = readDataBundle();
    return { ...(await moduleOf({ streetMap })), holdsStreets: true };
  }
  return expo.transform(config, root, file, source, options);
}

module.exports = { ...expo, transform };
