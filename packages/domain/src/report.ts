import { z } from 'zod';
import { idSchema, instantSchema } from './common.ts';

/** A frozen flight report. */
export const flightReportSchema = z.object({
  id: idSchema,
  planId: idSchema,
  title: z.string(),
  generatedAt: instantSchema,
  sections: z.array(z.unknown()),
  /** The report's latest link. Syncing it with `shared: false` revokes that link. */
  shareToken: z.string().max(200).optional(),
  shared: z.boolean().optional(),
});
export type FlightReport = z.infer<typeof flightReportSchema>;
