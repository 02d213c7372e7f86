const { readFileSync } = require('node:fs');
const { resolve } = require('node:path');

/* global __dirname */

/** The data that a build carries. Tests and benchmarks name another file. */
const DATA_BUNDLE = resolve(
  __dirname,
  '../..',
  process.env.DATA_BUNDLE || 'assets/bundle.json',
);

const readDataBundle = () => JSON.parse(readFileSync(DATA_BUNDLE, 'utf8'));

/** A module that equals a JSON object, and parses each field when first read. */
function parsedOnUse(json) {
  const fields = Object.entries(JSON.parse(json)).map(
    ([name, value], index) => {
      const text = JSON.stringify(JSON.stringify(value));
      return `get ${JSON.stringify(name)}() { return (parsed[${index}] ??= JSON.parse(${text})); }`;
    },
  );
  return `const parsed = []; module.exports = { ${fields.join(',')} };`;
}

module.exports = { DATA_BUNDLE, parsedOnUse, readDataBundle };
