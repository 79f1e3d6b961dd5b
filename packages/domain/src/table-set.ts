import { z } from 'zod';
import { envelopeSchema, fuelMomentsSchema, weightLimitsSchema } from './airframe.ts';
import { idSchema, variantSchema } from './common.ts';
import { perfTableSchema } from './perf-table.ts';

/** In version 1 every table has all the figures of its kind, and none has a wind or slope of its own. */
export const TABLE_SET_VERSION = 2;

/** Tables from a pilot's own flight manual. Whatever it leaves out stays modelled. */
export const tableSetSchema = z.object({
  version: z.number().optional(),
  id: idSchema,
  name: z.string().trim().min(1).max(60),
  revision: z.string().trim().max(40),
  variant: variantSchema,
  tables: z.array(perfTableSchema),
  limits: weightLimitsSchema.optional(),
  envelope: envelopeSchema.optional(),
  fuelMoments: fuelMomentsSchema.optional(),
});
export type TableSet = z.infer<typeof tableSetSchema>;
