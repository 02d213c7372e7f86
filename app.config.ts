import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { readDataBundle } from './tools/metro/data-bundle';
import { appId } from './tools/native/app-id';
import { feedAddressOf, readSite } from './tools/web/site-address';

const BRAND_GREEN = '#53C46C';
const NIGHT_PAPER = '#121214';

const site = readSite()?.url;
// Both systems verify a site only over HTTPS, and on its usual port.
const linkedSite = site?.protocol === 'https:' && !site.port ? site : undefined;

const mapsKeys = {
  androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY,
  iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_KEY,
};

const locationReason = {
  en: 'Your location is used only to find the nearest metro station, and stays on this phone.',
  fa: 'موقعیت شما فقط برای یافتن نزدیک‌ترین ایستگاه مترو به کار می‌رود و از این گوشی بیرون نمی‌رود.',
};

// Home-screen names are short, because launchers cut off long ones.
const localised = (
  name: string,
  reason: string,
): NonNullable<ExpoConfig['locales']>[string] => ({
  ios: {
    CFBundleDisplayName: name,
    NSLocationWhenInUseUsageDescription: reason,
  },
  android: { app_name: name },
});

const config: ExpoConfig = {
  name: 'Metro Routing Guide',
  slug: 'metro-routing-guide',
  scheme: 'metroguide',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: {
    en: localised('Metro Guide', locationReason.en),
    fa: localised('راهنمای مترو', locationReason.fa),
  },
  ios: {
    bundleIdentifier: appId(),
    supportsTablet: true,
    associatedDomains: linkedSite && [`applinks:${linkedSite.hostname}`],
  },
  android: {
    package: appId(),
    intentFilters: linkedSite && [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: ['https', 'http'].map((scheme) => ({
          scheme,
          host: linkedSite.hostname,
          pathPrefix: linkedSite.pathname,
        })),
      },
    ],
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      backgroundColor: BRAND_GREEN,
    },
    permissions: [
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.VIBRATE',
    ],
    // What the template and the libraries ask for, and this app never uses.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  experiments: {
    reactCompiler: true,
    // Set by `build:web` alone: the phones' routes and assets have no folder.
    baseUrl: process.env.WEB_BASE_PATH,
  },
  web: { output: 'single' },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-font',
    // Without scenes, an app built by Xcode 27 stops at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    // The app sets its own direction by its own language, without a restart.
    // The system's flag would mirror everything a second time, the map too.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: locationReason.en,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    './tools/native/without-push',
    [
      'expo-notifications',
      { icon: './assets/images/notification.png', color: BRAND_GREEN },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 128,
        // The splash cannot know the rider's own choice of theme, so it is never white.
        backgroundColor: BRAND_GREEN,
        dark: {
          image: './assets/images/splash.png',
          backgroundColor: NIGHT_PAPER,
        },
      },
    ],
    ['react-native-maps', mapsKeys],
  ],
  extra: {
    bundledDataDate: readDataBundle().meta.publishedAt,
    feedUrl:
      process.env.EXPO_PUBLIC_FEED_URL || (site && feedAddressOf(site.href)),
    siteUrl: site?.href,
    hasGoogleMapsKey: {
      android: Boolean(mapsKeys.androidGoogleMapsApiKey),
      ios: Boolean(mapsKeys.iosGoogleMapsApiKey),
    },
  },
};

export default config;
