import { z } from 'zod';
import { aircraftConfigSchema, loadSchema } from './aircraft.ts';
import { airportSchema, runwaySchema, waypointSchema } from './airport.ts';
import { flapsSchema, idSchema, instantSchema, planningModeSchema } from './common.ts';
import { briefingSchema, windLevelSchema } from './weather.ts';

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

export const MAX_TYPED_WINDS = 60;
export const MAX_TERRAIN_FT = 30_000;

const typedWindsSchema = z
  .array(windLevelSchema)
  .max(MAX_TYPED_WINDS)
  .refine((levels) => new Set(levels.map((level) => level.altitudeFt)).size === levels.length, {
    message: 'Two winds have the same altitude',
  });

/** What the pilot sets in the cruise altitude tool. */
export const cruiseOptionsSchema = z.object({
  mode: planningModeSchema,
  antiIce: z.boolean(),
  extraFuelLb: z.number().min(0),
  /** Raises the highest route elevation. */
  terrainFt: z.number().max(MAX_TERRAIN_FT).optional(),
  swapDirections: z.boolean(),
  /** Typed winds for the whole route. They replace the forecast. */
  winds: typedWindsSchema.optional(),
});
export type CruiseOptions = z.infer<typeof cruiseOptionsSchema>;

export const DEFAULT_CRUISE_OPTIONS: CruiseOptions = {
  mode: 'normal',
  antiIce: false,
  extraFuelLb: 0,
  swapDirections: false,
};

const levelFt = z.number().positive().multipleOf(1000);

/** The chosen level, and any step climbs after it, each begun `atNm` from departure. */
export const cruiseChoiceSchema = z.object({
  altitudeFt: levelFt,
  steps: z.array(z.object({ atNm: z.number().positive(), altitudeFt: levelFt })),
});
export type CruiseChoice = z.infer<typeof cruiseChoiceSchema>;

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
