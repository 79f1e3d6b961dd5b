import { z } from 'zod';
import { idSchema, instantSchema, variantSchema } from './common.ts';

/** A saved calculator result. It is frozen: reopening it never recalculates. */
export const calculationSchema = z.object({
  id: idSchema,
  kind: z.string(),
  /** A copy of what it was worked for, so that editing the aircraft changes nothing here. */
  aircraft: z
    .object({ id: idSchema.optional(), name: z.string(), variant: variantSchema })
    .optional(),
  inputs: z.record(z.string(), z.unknown()),
  outputs: z.record(z.string(), z.unknown()),
  /** The figures, flags and working as they were shown. The calculators package reads it. */
  shown: z.looseObject({ version: z.number() }).optional(),
  createdAt: instantSchema,
});
export type Calculation = z.infer<typeof calculationSchema>;
