import { useFonts } from 'expo-font';

import { fontFiles } from './fonts';

/** Phones never redraw text in a font that arrives late, so they wait. */
export function useFontsReady(): boolean {
  const [isLoaded, error] = useFonts(fontFiles);
  return isLoaded || error !== null;
}
