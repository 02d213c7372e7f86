/** The page declares its own fonts, and fills text in as they arrive. */
export function useFontsReady(): boolean {
  return true;
}
