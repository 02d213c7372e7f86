import { z } from 'zod';

import { LAST_SERVICE_MINUTE } from '@/core/domain/minutes';

import { arePackedPaths } from './paths';
import { PLACE_CATEGORIES, PLACE_KINDS } from './place-category';
import { AREA_KINDS, ROAD_CLASSES } from './road-class';
import { schematicSchema } from './schematic-schema';

/** Raised when an app that reads the old format would misread the new one. */
export const BUNDLE_FORMAT = 1;

export const id = z
  .string()
  .regex(
    /^[a-z0-9][a-z0-9-]{0,63}$/,
    'Use up to 64 small Latin letters, digits and hyphens',
  );
const text = z.string().max(300).regex(/\S/, 'Must not be blank');
const minutes = z.int().min(0).max(LAST_SERVICE_MINUTE);
const position = {
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
};
const names = { nameFa: text, nameEn: text };
const labels = { labelFa: text, labelEn: text };

const line = z.object({
  id,
  number: z.int().min(1).max(99),
  ...names,
  colour: z.string().regex(/^#[0-9A-Fa-f]{6}$/, 'Write it like #ED1C24'),
  isSuburban: z.boolean(),
  /** From one terminus to the other. */
  stationIds: z.array(id).min(2),
  timetableDate: z.iso.date().nullable(),
});

const station = z.object({
  id,
  ...names,
  /** In Persian. */
  address: text,
  addressEn: text,
  /** True where only the locality is known. */
  isAddressApproximate: z.boolean(),
  ...position,
  lineIds: z.array(id).min(1).max(20),
  facilityCodes: z.array(id).max(200),
  /** Former and everyday names, and English meanings, in either script. */
  aliases: z.array(text).max(50),
});

/** The trains that share their stops and run times. */
const stopPattern = z.object({
  lineId: id,
  express: z.boolean(),
  stationIds: z.array(id).min(2),
  /** For each stop, the minutes since the first. */
  offsets: z.array(minutes).min(2),
  /** When each train leaves the first stop, in rising order. */
  starts: z.object({
    SAT_WED: z.array(minutes),
    THU: z.array(minutes),
    FRI_HOL: z.array(minutes),
  }),
});

export const SERVICE_EFFECTS = ['replaces', 'adds'] as const;

/** Trains in place of some lines' usual ones, or besides them, on some dates. */
const specialService = z.object({
  id,
  ...labels,
  /** Service days, both included. */
  fromDate: z.iso.date(),
  untilDate: z.iso.date(),
  effect: z.enum(SERVICE_EFFECTS),
  lineIds: z.array(id).min(1),
  /** A date's day type picks each pattern's `starts`. */
  timetable: z.array(stopPattern),
});

const MAX_PATHS_LENGTH = 100_000;

/** See paths.ts. */
const packedPaths = z
  .string()
  .max(MAX_PATHS_LENGTH, { abort: true })
  .refine(arePackedPaths, 'Must be encoded polylines');

const streetMap = z.object({
  /** The credit that stands on the map. */
  ...labels,
  asOf: z.iso.date(),
  /** Of namesakes, the longest comes first. */
  roads: z.array(
    z.object({
      name: text.optional(),
      nameEn: text.optional(),
      /** Former and everyday names, in either script. */
      aliases: z.array(text).max(50).optional(),
      paths: z.partialRecord(z.enum(ROAD_CLASSES), packedPaths),
    }),
  ),
  /** An area's first ring is its edge, and the others are its holes. */
  areas: z.array(z.object({ kind: z.enum(AREA_KINDS), rings: packedPaths })),
});

export const bundleSchema = z.object({
  format: z.literal(BUNDLE_FORMAT),
  meta: z.object({
    version: z.int().min(1),
    publishedAt: z.iso.datetime({ offset: true }),
    /** SHA-256 of everything but `meta`: tells whether the data changed. */
    checksum: z.string().regex(/^[0-9a-f]{64}$/),
  }),
  city: z.object({
    ...names,
    utcOffsetMinutes: z.int().min(-720).max(840),
    /** The IANA name, for exports. */
    timeZone: text,
  }),
  lines: z.array(line).min(1),
  stations: z.array(station).min(2),
  timetable: z.array(stopPattern),
  specialServices: z.array(specialService).optional(),
  /** Directed, and stated only for lines with no timetable. */
  edges: z.array(
    z.object({
      fromStationId: id,
      toStationId: id,
      lineId: id,
      rideMinutes: z.int().min(1).max(240),
    }),
  ),
  /** Directed: each way between two lines has its own row. */
  transfers: z.array(
    z.object({
      stationId: id,
      fromLineId: id,
      toLineId: id,
      walkMinutes: z.int().min(0).max(60),
    }),
  ),
  holidays: z.array(
    z.object({ date: z.iso.date(), ...labels, isExpected: z.boolean() }),
  ),
  /** The last date up to which `holidays` is complete. */
  holidaysUntil: z.iso.date(),
  /** `icon` is the name of a Material icon. */
  facilities: z.array(z.object({ code: id, ...labels, icon: text })),
  places: z.array(
    z.object({
      id,
      name: text,
      nameEn: text.optional(),
      /** Other names, in either script. */
      aliases: z.array(text).max(50).optional(),
      kind: z.enum(PLACE_KINDS).optional(),
      category: z.enum(PLACE_CATEGORIES),
      ...position,
      nearestStationId: id.optional(),
      distanceM: z.int().min(0).optional(),
    }),
  ),
  taxiRoutes: z.array(
    z.object({
      id,
      stationId: id,
      destination: text,
      destinationEn: text.optional(),
      pickupNote: text,
      pickupNoteEn: text.optional(),
      reportedOn: z.iso.date(),
    }),
  ),
  busRoutes: z.array(
    z.object({ id, stationId: id, routeNumber: text, from: text, to: text }),
  ),
  /** What a first-time rider should know: the name is the fact's heading. */
  ridingFacts: z
    .array(z.object({ ...names, ...labels, reportedOn: z.iso.date() }))
    .optional(),
  entrances: z.array(z.object({ stationId: id, ...position })).optional(),
  streetMap: streetMap.optional(),
  credits: z.array(z.object(labels)),
  schematic: schematicSchema,
});
