import { z } from 'zod';
import { idSchema, instantSchema } from './common.ts';

/** A frozen flight report. */
export const flightReportSchema = z.object({
  id: idSchema,
  planId: idSchema,
  title: z.string(),
  generatedAt: instantSchema,
  sections: z.array(z.unknown()),
});
export type FlightReport = z.infer<typeof flightReportSchema>;
