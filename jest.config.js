// The real network's zone, so that tests read the same on any machine.
process.env.TZ = 'Asia/Tehran';

const shared = {
  roots: ['<rootDir>/src', '<rootDir>/tools'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@assets/(.*)$': '<rootDir>/assets/$1',
  },
  // Otherwise each use of a global goes through the sandbox, many times slower.
  sandboxInjectedGlobals: ['Math', 'Array', 'Object', 'Map', 'Number'],
};

const pureTests = [
  '<rootDir>/tools/**/*.test.ts',
  '<rootDir>/src/**/domain/**/*.test.ts',
];
const onBothPhones = [
  '<rootDir>/src/testing/acceptance/*.test.tsx',
  '<rootDir>/src/**/*.phones.test.{ts,tsx}',
];

const swc = (parser, platform) => [
  '@swc/jest',
  {
    jsc: {
      parser,
      target: 'es2022',
      transform: {
        react: { runtime: 'automatic' },
        // Libraries declare fields that their constructors' parents fill in.
        useDefineForClassFields: false,
        optimizer: platform && {
          simplify: false,
          globals: { envs: { EXPO_OS: JSON.stringify(platform) } },
        },
      },
    },
  },
];

const babel = (platform) => [
  'babel-jest',
  {
    caller: {
      name: 'metro',
      bundler: 'metro',
      platform,
      supportsReactCompiler: true,
    },
  },
];

const phone = (platform, testMatch) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/src/testing/native-mocks.ts'],
  // The first match wins. Babel is far slower than SWC, so it takes only the
  // app's components and hooks, which Metro gives to the React Compiler.
  transform: {
    '^(?!.*(node_modules|testing|\\.test\\.)).*(\\.tsx|use-[\\w-]*\\.ts)$':
      babel(platform),
    // It declares a `module` of its own, which only Babel renames.
    TopicSubscriptionModule: babel(platform),
    '\\.ts$': swc({ syntax: 'typescript' }, platform),
    '\\.tsx$': swc({ syntax: 'typescript', tsx: true }, platform),
    '\\.jsx?$': swc(
      { syntax: 'flow', jsx: true, enums: true, components: true },
      platform,
    ),
  },
  testMatch,
  testPathIgnorePatterns: ['/domain/'],
  // These packages ship untranspiled source.
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|standard-navigation))',
  ],
});

module.exports = {
  testTimeout: 60_000,
  maxWorkers: '100%',
  projects: [
    {
      ...shared,
      displayName: 'node',
      transform: { '\\.ts$': swc({ syntax: 'typescript' }) },
      testMatch: pureTests,
    },
    phone('ios', ['<rootDir>/src/**/*.test.{ts,tsx}']),
    phone('android', onBothPhones),
  ],
};
