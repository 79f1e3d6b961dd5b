import { z } from 'zod';
import { idSchema, instantSchema, variantSchema } from './common.ts';

const positive = z.number().positive();

/** A flight as an aircraft's tables predicted it, from takeoff to landing, with no learned factor. */
export const flightPredictionSchema = z.object({
  planId: idSchema,
  configId: idSchema,
  /** The tables that made the prediction. */
  variant: variantSchema,
  tableSetId: idSchema.optional(),
  /** The aircraft's corrections that were in those tables, by `enRouteCorrectionsKey`. */
  corrections: z.string().max(200).optional(),
  route: z.string().max(80),
  plannedTimeMin: positive,
  plannedFuelLb: positive,
});
export type FlightPrediction = z.infer<typeof flightPredictionSchema>;

/** One flight as it was predicted and as it was flown. */
export const flightLogSchema = flightPredictionSchema.extend({
  id: idSchema,
  actualTimeMin: positive,
  actualFuelLb: positive,
  loggedAt: instantSchema,
});
export type FlightLog = z.infer<typeof flightLogSchema>;
