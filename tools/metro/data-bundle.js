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

module.exports = { DATA_BUNDLE, readDataBundle };
