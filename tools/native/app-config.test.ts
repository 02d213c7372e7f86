import { execFileSync } from 'node:child_process';

/** The config after every plugin has run, with the native files it would write. */
function resolveConfig(env) {
  const args = ['config', '--type', 'introspect', '--json'];
  return JSON.parse(
    execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', ...env },
    }),
  );
}

const config = resolveConfig({
  GOOGLE_MAPS_ANDROID_KEY: 'a-key',
  GOOGLE_MAPS_IOS_KEY: '',
});
const { android, ios } = config._internal.modResults;

it('asks Android only for foreground location, notifications and network', () => {
  const asked = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(asked.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'INTERNET',
    'POST_NOTIFICATIONS',
  ]);
});

it('asks iOS only for location in use, with no push and no background work', () => {
  const reasons = Object.keys(ios.infoPlist).filter((key) =>
    key.endsWith('UsageDescription'),
  );
  expect(reasons).toEqual(['NSLocationWhenInUseUsageDescription']);
  expect(ios.entitlements).toEqual({});
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
});

it('gives the reason for location in both languages', () => {
  const reasonIn = (language) =>
    config.locales[language].ios.NSLocationWhenInUseUsageDescription;
  expect(reasonIn('en')).toContain('nearest metro station');
  expect(reasonIn('fa')).toContain('نزدیک‌ترین ایستگاه');
});

it('takes each map key from the environment', () => {
  expect(config.extra.hasGoogleMapsKey).toEqual({ android: true, ios: false });
  expect(android.manifest.manifest.application[0]['meta-data']).toContainEqual({
    $: {
      'android:name': 'com.google.android.geo.API_KEY',
      'android:value': 'a-key',
    },
  });
});

it('adopts scenes on iOS, without which Xcode 27’s build cannot launch', () => {
  const { UISceneConfigurations } = ios.infoPlist.UIApplicationSceneManifest;
  expect(
    UISceneConfigurations.UIWindowSceneSessionRoleApplication,
  ).toHaveLength(1);
});

it('opens metroguide:// links on both phones', () => {
  const [activity] = android.manifest.manifest.application[0].activity;
  expect(activity['intent-filter'].flatMap(({ data }) => data)).toContainEqual({
    $: { 'android:scheme': 'metroguide' },
  });
  expect(
    ios.infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes),
  ).toContain('metroguide');
});
