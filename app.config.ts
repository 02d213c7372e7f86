import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Metro Routing Guide',
  slug: 'metro-routing-guide',
  scheme: 'metroguide',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  web: { output: 'single' },
  plugins: ['expo-router', 'expo-font'],
};

export default config;
