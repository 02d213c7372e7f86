import { useFonts } from 'expo-font';

const FONT_FILES = {
  'en-regular': require('@assets/fonts/en-regular.ttf'),
  'en-bold': require('@assets/fonts/en-bold.ttf'),
  'fa-regular': require('@assets/fonts/fa-regular.ttf'),
  'fa-bold': require('@assets/fonts/fa-bold.ttf'),
  icons: require('@assets/fonts/icons.ttf'),
};

/** Phones never redraw text in a font that arrives late, so they wait. */
export function useFontsReady(): boolean {
  const [isLoaded, error] = useFonts(FONT_FILES);
  return isLoaded || error !== null;
}
