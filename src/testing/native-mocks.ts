jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
}));

// The wiring file imports these two, which throw without their native halves.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

// A collapsible opens only once its contents have been measured.
jest
  .requireActual('@react-native/jest-preset/jest/MockNativeMethods')
  .default.measure.mockImplementation((report) => report(0, 0, 300, 200));

// React takes a stack for every element, and jest makes each 100 frames deep.
Error.stackTraceLimit = 20;
