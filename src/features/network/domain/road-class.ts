/** From the largest road to the smallest. */
export const ROAD_CLASSES = [
  'expressway',
  'primary',
  'secondary',
  'tertiary',
] as const;

export type RoadClass = (typeof ROAD_CLASSES)[number];

export const AREA_KINDS = ['park', 'water'] as const;

export type AreaKind = (typeof AREA_KINDS)[number];
