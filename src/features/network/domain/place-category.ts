export const PLACE_CATEGORIES = [
  'residential',
  'sport',
  'religious',
  'cultural',
  'judicial',
  'scientific',
  'entertainment',
  'industrial',
  'political',
  'commercial',
  'medical',
  'military',
  'economic',
  'administrative',
  'historical',
  'amenity',
] as const;
export type PlaceCategory = (typeof PLACE_CATEGORIES)[number];

export const PLACE_KINDS = ['neighbourhood', 'sight'] as const;
