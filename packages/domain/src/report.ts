import { z } from 'zod';
import { idSchema, instantSchema } from './common.ts';

export const shareTokenSchema = z.string().regex(/^[\w-]{1,200}$/);

/** A frozen flight report. */
export const flightReportSchema = z.object({
  id: idSchema,
  planId: idSchema,
  title: z.string(),
  generatedAt: instantSchema,
  sections: z.array(z.unknown()),
  /** The report's latest link. Syncing it with `shared: false` revokes that link. */
  shareToken: shareTokenSchema.optional(),
  shared: z.boolean().optional(),
});
export type FlightReport = z.infer<typeof flightReportSchema>;
