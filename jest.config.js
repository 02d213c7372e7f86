// The real network's zone, so that tests read the same on any machine.
process.env.TZ = 'Asia/Tehran';

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@assets/(.*)$': '<rootDir>/assets/$1',
};

const pureTests = [
  '<rootDir>/tools/**/*.test.ts',
  '<rootDir>/src/**/domain/**/*.test.ts',
];
const onBothPhones = [
  '<rootDir>/src/testing/acceptance/*.test.tsx',
  '<rootDir>/src/**/*.phones.test.{ts,tsx}',
];

const phone = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/src/testing/native-mocks.ts'],
  // As Metro compiles the app.
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        caller: {
          name: 'metro',
          bundler: 'metro',
          platform,
          supportsReactCompiler: true,
        },
      },
    ],
  },
  moduleNameMapper,
  testMatch,
  testPathIgnorePatterns: ['/domain/'],
  // These packages ship untranspiled source.
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|standard-navigation))',
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    { displayName: 'node', moduleNameMapper, testMatch: pureTests },
    phone('ios', ['<rootDir>/src/**/*.test.{ts,tsx}']),
    phone('android', onBothPhones),
  ],
};
