const { readdirSync } = require('node:fs');
const { join } = require('node:path');

const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

/* global __dirname */

const tests = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

const forbidImports = (files, regex, message) => ({
  files,
  ignores: tests,
  rules: {
    'no-restricted-imports': ['error', { patterns: [{ regex, message }] }],
  },
});

/** Each feature may import only those before it, so there can be no circle. */
const FEATURES = [
  'preferences',
  'network',
  'location',
  'routing',
  'search',
  'updates',
  'closures',
  'advice',
  'timetable',
  'map',
  'geo',
  'favourites',
  'planner',
  'places',
  'stations',
  'station-detail',
  'journey',
  'trip',
  'result',
  'riding',
  'home',
  'settings',
];

// Read from the disk, so that a feature missing from the order can import none.
const featureZones = readdirSync(join(__dirname, 'src/features')).map(
  (name) => ({
    target: `src/features/${name}`,
    from: 'src/features',
    except: [name, ...FEATURES.slice(0, Math.max(0, FEATURES.indexOf(name)))],
    message: 'A feature imports only those before it in eslint.config.js.',
  }),
);

const layerZones = [
  {
    target: ['src/!(features)/**', 'src/features/!(routing)/**'],
    from: 'src/features/routing/**',
    except: ['**/domain/router.ts'],
    message: 'The router is the one door to the engine.',
  },
  {
    target: 'src/core',
    from: 'src/features',
    message: 'Core knows no feature.',
  },
  {
    target: ['src/core', 'src/features'],
    from: ['src/shell', 'src/app'],
    message: 'Only routes import the shell and its wiring.',
  },
  {
    target: ['src/core/domain/**', 'src/features/*/domain/**'],
    from: ['src/core/*.*', 'src/core/!(domain)/**'],
    except: ['**/storage/record-store.ts'],
    message: 'Domain code takes only the pure parts of core.',
  },
  {
    target: 'src',
    from: ['tools', 'src/testing'],
    message: 'Tools and test support stay out of the app.',
  },
];

module.exports = defineConfig([
  { ignores: ['dist/', 'dist-*/', '.expo/', 'android/', 'ios/'] },
  expo,
  { linterOptions: { reportUnusedDisableDirectives: 'error' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: tests,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...featureZones, ...layerZones] },
      ],
    },
  },
  forbidImports(
    ['src/**/domain/**'],
    '^(react|expo|@expo|@react-native|@tanstack|axios|node:)|/(data|presentation)/',
    'Domain code is pure: no React, Expo, I/O or outer layer.',
  ),
  forbidImports(
    ['src/features/*/data/**'],
    '/(presentation|widgets)/',
    'Adapters point at the domain, not at screens.',
  ),
  forbidImports(
    ['src/features/*/presentation/**'],
    '/data/',
    'Screens reach adapters through their ports.',
  ),
]);
