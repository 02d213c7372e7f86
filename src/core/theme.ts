export const colours = {
  paper: '#FFFFFF',
  ink: '#000000',
  muted: '#626267',
  tint: '#EBEBEB',
  faintTint: '#F5F5F6',
  outline: '#D7D7D9',
  /** Cards that float over the map. */
  frost: 'rgba(255, 255, 255, 0.96)',
  scrim: 'rgba(0, 0, 0, 0.18)',
  /** Carries ink, never white, and is too pale to be text itself. */
  brand: '#53C46C',
  brandWash: '#DDF3E2',
  success: '#1B7233',
  warningWash: '#FFF3CD',
  danger: '#B9231B',
  dangerWash: '#FDE9E7',
} as const;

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
