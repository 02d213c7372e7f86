import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { oncePer } from './domain/once-per';

export type Scheme = 'light' | 'dark';

/** The same by day and by night, for what stands on a line's colour or the brand's. */
const fixed = {
  black: '#000000',
  white: '#FFFFFF',
  /** Carries black, never ink, and is too pale to be text itself. */
  brand: '#53C46C',
};

const light = {
  ...fixed,
  paper: '#FFFFFF',
  ink: '#000000',
  muted: '#626267',
  tint: '#EBEBEB',
  faintTint: '#F5F5F6',
  outline: '#D7D7D9',
  /** Cards that float over the map. */
  frost: 'rgba(255, 255, 255, 0.96)',
  scrim: 'rgba(0, 0, 0, 0.18)',
  brandWash: '#DDF3E2',
  success: '#1B7233',
  warningWash: '#FFF3CD',
  danger: '#B9231B',
  dangerWash: '#FDE9E7',
  // The street map's ground.
  land: '#F1F0EC',
  road: '#FFFFFF',
  roadEdge: '#DAD8D1',
  expressway: '#F7EFD9',
  park: '#D9EBD3',
  water: '#CFE4F2',
  /** A line without its colour. */
  track: '#C4C4C9',
};

export type Colours = Readonly<typeof light>;

const dark: Colours = {
  ...fixed,
  paper: '#121214',
  ink: '#F5F5F7',
  muted: '#A8A8AF',
  tint: '#2A2A2E',
  faintTint: '#1C1C1F',
  outline: '#46464C',
  frost: 'rgba(18, 18, 20, 0.96)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  brandWash: '#183823',
  success: '#6FD787',
  warningWash: '#3A3012',
  danger: '#FF9189',
  dangerWash: '#401B19',
  land: '#17181B',
  road: '#303238',
  roadEdge: '#17181B',
  expressway: '#3D3B35',
  park: '#18291E',
  water: '#142838',
  track: '#5A5A61',
};

export const palettes: Record<Scheme, Colours> = { light, dark };

export const SchemeContext = createContext<Scheme>('light');

export function useScheme(): Scheme {
  return use(SchemeContext);
}

export function useColours(): Colours {
  return palettes[useScheme()];
}

/** A hook for styles that name colours. Each palette's are made once, on first use. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (
    colours: Colours,
  ) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesFor = oncePer((palette: Colours) =>
    StyleSheet.create(describe(palette)),
  );
  return function useStyles() {
    return stylesFor(useColours());
  };
}

export const space = {
  hair: 2,
  tight: 4,
  snug: 8,
  inner: 12,
  gutter: 14,
  section: 24,
  listEnd: 44,
} as const;

export const radius = {
  small: 8,
  slab: 12,
  card: 14,
  dialog: 18,
  sheet: 30,
  round: 999,
} as const;

export const size = {
  /** The least that a thumb can hit. */
  target: 44,
  button: 52,
  disc: 48,
  floatingPanel: 400,
  content: 640,
  wideScreen: 900,
} as const;

export type FontWeight = 'regular' | 'bold';

/** Font size, then line height for Latin and for Persian script. */
export const typeScale = {
  title: { fontSize: 28, en: 34, fa: 44 },
  heading: { fontSize: 22, en: 28, fa: 35 },
  body: { fontSize: 18, en: 24, fa: 29 },
  row: { fontSize: 17, en: 22, fa: 27 },
  detail: { fontSize: 15, en: 20, fa: 24 },
  caption: { fontSize: 13, en: 18, fa: 21 },
} as const;

/** Milliseconds. */
export const motion = { quick: 200, settle: 300 } as const;
