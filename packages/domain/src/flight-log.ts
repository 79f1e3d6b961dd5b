import { z } from 'zod';
import { idSchema, instantSchema } from './common.ts';

const positive = z.number().positive();

/** One flight as the tables predicted it and as it was flown. */
export const flightLogSchema = z.object({
  id: idSchema,
  configId: idSchema,
  route: z.string().max(80),
  plannedTimeMin: positive,
  plannedFuelLb: positive,
  actualTimeMin: positive,
  actualFuelLb: positive,
  loggedAt: instantSchema,
});
export type FlightLog = z.infer<typeof flightLogSchema>;
