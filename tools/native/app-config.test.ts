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

const ASSOCIATED_DOMAINS = 'com.apple.developer.associated-domains';

const config = resolveConfig({
  GOOGLE_MAPS_ANDROID_KEY: 'a-key',
  GOOGLE_MAPS_IOS_KEY: '',
  SITE_URL: 'https://guide.example/metro',
  EXPO_PUBLIC_FEED_URL: '',
});
const { android, ios } = config._internal.modResults;

it('asks Android only for foreground location, notifications, vibration and network', () => {
  const asked = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(asked.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'VIBRATE',
  ]);
});

it('asks iOS only for location in use, with no push and no background work', () => {
  const reasons = Object.keys(ios.infoPlist).filter((key) =>
    key.endsWith('UsageDescription'),
  );
  expect(reasons).toEqual(['NSLocationWhenInUseUsageDescription']);
  expect(Object.keys(ios.entitlements)).toEqual([ASSOCIATED_DOMAINS]);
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

it('takes the feed from the site, and opens the site’s links on both phones', () => {
  expect(config.extra).toMatchObject({
    siteUrl: 'https://guide.example/metro/',
    feedUrl: 'https://guide.example/metro/feed/manifest.json',
  });
  expect(config.experiments.baseUrl).toBeUndefined();
  expect(ios.entitlements[ASSOCIATED_DOMAINS]).toEqual([
    'applinks:guide.example',
  ]);
  const [activity] = android.manifest.manifest.application[0].activity;
  const verified = activity['intent-filter'].find(
    ({ $ }) => $?.['android:autoVerify'],
  );
  expect(verified.data[0].$).toEqual({
    'android:scheme': 'https',
    'android:host': 'guide.example',
    'android:pathPrefix': '/metro/',
  });
});

it('follows the system’s theme, behind a splash that is never white', () => {
  expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  const valueOf = (items, name) => items.find(({ $ }) => $.name === name)._;
  expect(
    valueOf(
      android.strings.resources.string,
      'expo_system_ui_user_interface_style',
    ),
  ).toBe('automatic');
  expect(
    [android.colors, android.colorsNight].map(({ resources }) =>
      valueOf(resources.color, 'splashscreen_background'),
    ),
  ).toEqual(['#53C46C', '#121214']);
});
