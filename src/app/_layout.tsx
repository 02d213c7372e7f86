import { SplashScreen } from 'expo-router';
import type { ReactNode } from 'react';

import { keepSiteOffline } from '@/core/platform/offline-site';
import { AppRoot } from '@/shell/app-root';
import { deviceServices } from '@/shell/wiring';

keepSiteOffline();
// Until the rider's theme is known. SystemChrome hides it.
void SplashScreen.preventAutoHideAsync();

// A screen opened from a link still has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactNode {
  return <AppRoot services={deviceServices} />;
}
