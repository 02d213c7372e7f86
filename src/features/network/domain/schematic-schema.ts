import { z } from 'zod';

const outOfRange = 'Keep it between -5000 and 5000';

/** Grid units: x grows to the east and y to the south. */
export const coordinate = z
  .number()
  .min(-5000, outOfRange)
  .max(5000, outOfRange);
const position = { x: coordinate, y: coordinate };
const shortName = z.string().min(1).max(300).optional();

/**
 * The app places the names, so a bundle does not depend on the
 * fonts or the text size of the phone that reads it.
 */
export const schematicSchema = z.object({
  stations: z.array(
    z.object({
      stationId: z.string(),
      ...position,
      /** For where the whole name has no room. */
      shortFa: shortName,
      shortEn: shortName,
    }),
  ),
  /** Where a line turns between two stations, in the order of the line. */
  bends: z.array(
    z.object({ lineId: z.string(), afterStationId: z.string(), ...position }),
  ),
});

export type Schematic = z.infer<typeof schematicSchema>;
