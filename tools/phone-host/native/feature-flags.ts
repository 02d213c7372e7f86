import { readFileSync } from 'node:fs';

const HEADERS =
  'node_modules/react-native/ReactCommon/react/featureflags/ReactNativeFeatureFlags';
const FLAG = /(\w+)\(\) override\s*\{\s*return (.*);/g;

/** React Native's own switches, read from its source as a release build sets them. */
export function featureFlags(): object {
  return Object.fromEntries(
    ['Defaults', 'OverridesOSSStable']
      .map((name) => readFileSync(`${HEADERS}${name}.h`, 'utf8'))
      .flatMap((header) => [...header.matchAll(FLAG)])
      .map(([, flag, value]) => [flag, () => JSON.parse(value)]),
  );
}
