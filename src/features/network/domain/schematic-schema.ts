import { z } from 'zod';

/** Grid units: x grows to the east and y to the south. */
const coordinate = z.number().min(-100_000).max(100_000);
const position = { x: coordinate, y: coordinate };

/**
 * Geometry only. The app places the names, so a bundle does not depend on the
 * fonts or the text size of the phone that reads it.
 */
export const schematicSchema = z.object({
  stations: z.array(z.object({ stationId: z.string(), ...position })),
  /** Where a line turns between two stations, in the order of the line. */
  bends: z.array(
    z.object({ lineId: z.string(), afterStationId: z.string(), ...position }),
  ),
});

export type Schematic = z.infer<typeof schematicSchema>;
