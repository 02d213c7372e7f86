import { channelsOf, contrastOf } from './domain/contrast';
import { palettes } from './theme';

const TEXTS = ['ink', 'muted', 'success', 'danger'];
const GROUNDS = [
  'paper',
  'tint',
  'faintTint',
  'brandWash',
  'warningWash',
  'dangerWash',
];

it.each(Object.entries(palettes))(
  '%s has a contrast of 4.5 for any text on any ground',
  (_, palette) => {
    const weak = [
      ...TEXTS.flatMap((text) => GROUNDS.map((ground) => [text, ground])),
      ['black', 'brand'],
    ].filter(
      (pair) =>
        contrastOf(...pair.map((name) => channelsOf(palette[name]))) < 4.5,
    );
    expect(weak).toEqual([]);
  },
);
