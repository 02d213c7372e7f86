import { z } from 'zod';

export const schematicSchema = z.object({
  stations: z.array(
    z.object({ stationId: z.string(), x: z.number(), y: z.number() }),
  ),
});

export type Schematic = z.infer<typeof schematicSchema>;
