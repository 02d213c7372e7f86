import type { z } from 'zod';

import type { bundleSchema } from './bundle-schema';

// Types only, so that reading a trusted bundle never loads the validator.
export type Bundle = z.infer<typeof bundleSchema>;
export type DataMeta = Bundle['meta'];
export type Line = Bundle['lines'][number];
export type Station = Bundle['stations'][number];
export type StopPattern = Bundle['timetable'][number];
export type SpecialService = NonNullable<Bundle['specialServices']>[number];
export type Holiday = Bundle['holidays'][number];
export type Facility = Bundle['facilities'][number];
export type Place = Bundle['places'][number];
export type RidingFact = NonNullable<Bundle['ridingFacts']>[number];
export type StreetMap = NonNullable<Bundle['streetMap']>;
export type Road = StreetMap['roads'][number];
