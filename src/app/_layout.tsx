import type { ReactNode } from 'react';

import { keepSiteOffline } from '@/core/platform/offline-site';
import { AppRoot } from '@/shell/app-root';
import { deviceServices } from '@/shell/wiring';

keepSiteOffline();

// A screen opened from a link still has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactNode {
  return <AppRoot services={deviceServices} />;
}
