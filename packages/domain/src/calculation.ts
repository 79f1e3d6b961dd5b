import { z } from 'zod';
import { idSchema, instantSchema } from './common.ts';

/** A saved calculator result. It is frozen: reopening it never recalculates. */
export const calculationSchema = z.object({
  id: idSchema,
  kind: z.string(),
  inputs: z.record(z.string(), z.unknown()),
  outputs: z.record(z.string(), z.unknown()),
  createdAt: instantSchema,
});
export type Calculation = z.infer<typeof calculationSchema>;
