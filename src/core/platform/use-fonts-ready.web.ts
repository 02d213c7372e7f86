import { loadAsync } from 'expo-font';
import { useState } from 'react';

import { fontFiles } from './fonts';

/**
 * Declares the fonts before the first paint, where useFonts would after it.
 * A browser fills text in as its font arrives, so nothing waits.
 */
export function useFontsReady(): boolean {
  // A font that fails to load leaves the browser's own in its place.
  useState(() => loadAsync(fontFiles).catch(() => {}));
  return true;
}
