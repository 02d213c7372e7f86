import { useFonts } from 'expo-font';

import { fontFiles } from './fonts';

/** A browser fills text in as its font arrives, so nothing waits. */
export function useFontsReady(): boolean {
  useFonts(fontFiles);
  return true;
}
