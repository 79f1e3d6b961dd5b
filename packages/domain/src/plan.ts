import { z } from 'zod';
import { aircraftConfigSchema, loadSchema } from './aircraft.ts';
import { airportSchema, runwaySchema, waypointSchema } from './airport.ts';
import { flapsSchema, idSchema, instantSchema } from './common.ts';
import { cruiseChoiceSchema, cruiseOptionsSchema } from './cruise-options.ts';
import { briefingSchema } from './weather.ts';

export const MAX_WAYPOINTS = 200;

/** Runway conditions that the pilot typed or confirmed. The wind is stored true. */
export const fieldConditionsSchema = z.object({
  oatC: z.number(),
  altimeterInHg: z.number(),
  windDirDeg: z.union([z.number(), z.literal('VRB')]),
  windKt: z.number().min(0),
  gustKt: z.number().min(0).optional(),
  sectorDeg: z.tuple([z.number(), z.number()]).optional(),
  /** The pilot left the wind as it was offered, so the reports overrule it whenever they give one. */
  windFromReports: z.boolean().optional(),
});
export type FieldConditions = z.infer<typeof fieldConditionsSchema>;

/** One end of a trip: copies of the airport and runway, with the pilot's corrections applied. */
export const planEndSchema = z.object({
  airport: airportSchema.extend({ elevFt: z.number() }),
  runway: runwaySchema,
  flaps: flapsSchema,
  wet: z.boolean(),
  conditions: fieldConditionsSchema.optional(),
});
export type PlanEnd = z.infer<typeof planEndSchema>;

/** A plan holds its own copies of the aircraft and the load. A draft lacks the later parts. */
export const flightPlanSchema = z.object({
  id: idSchema,
  status: z.enum(['draft', 'weatherFetched', 'planned', 'reported']),
  aircraft: aircraftConfigSchema,
  load: loadSchema,
  departure: planEndSchema.optional(),
  arrival: planEndSchema.optional(),
  waypoints: z.array(waypointSchema).max(MAX_WAYPOINTS),
  etd: instantSchema.optional(),
  briefing: briefingSchema.optional(),
  cruise: cruiseOptionsSchema,
  choice: cruiseChoiceSchema.optional(),
  updatedAt: instantSchema,
});
export type FlightPlan = z.infer<typeof flightPlanSchema>;

/** A plan whose airports and time are known. */
export type RoutedPlan = FlightPlan & Required<Pick<FlightPlan, 'departure' | 'arrival' | 'etd'>>;

export const isRouted = (plan: FlightPlan): plan is RoutedPlan =>
  Boolean(plan.departure && plan.arrival && plan.etd);
