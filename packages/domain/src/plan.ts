import { z } from 'zod';
import { aircraftConfigSchema, loadSchema } from './aircraft.ts';
import { airportSchema, runwaySchema, skippedWordSchema, waypointSchema } from './airport.ts';
import { flapsSchema, idSchema, instantSchema } from './common.ts';
import { cruiseChoiceSchema, cruiseOptionsSchema } from './cruise-options.ts';
import { fuelPolicySchema } from './fuel-policy.ts';
import { climbRequirementSchema, runwayConditionSchema } from './runway-condition.ts';
import { briefingSchema, pastedBriefingSchema } from './weather.ts';

export const PLAN_VERSION = 2;
export const MAX_WAYPOINTS = 200;
export const MAX_PASTED_BRIEFINGS = 6;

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
  /** The METAR that these were filled from, whose weather then gives the surface. */
  metar: z.string().optional(),
});
export type FieldConditions = z.infer<typeof fieldConditionsSchema>;

/** One end of a trip: copies of the airport and runway, with the pilot's corrections applied. */
export const planEndSchema = z.object({
  airport: airportSchema.extend({ elevFt: z.number() }),
  runway: runwaySchema,
  flaps: flapsSchema,
  /** The state of the runway, where the pilot has said. */
  condition: runwayConditionSchema.optional(),
  conditions: fieldConditionsSchema.optional(),
  /** Of a departure. */
  climb: climbRequirementSchema.optional(),
  /** In any currency, so long as both ends have the same. */
  fuelPricePerGal: z.number().positive().optional(),
});
export type PlanEnd = z.infer<typeof planEndSchema>;

export const PLAN_SIDES = ['departure', 'arrival', 'alternate'] as const;
export type PlanSide = (typeof PLAN_SIDES)[number];

/** What a value was given for. A part that the value does not depend on is left out. */
export const subjectSchema = z.object({
  /** The airport, runway or route. */
  place: z.string().optional(),
  at: instantSchema.optional(),
  /** The report or forecast that the pilot had then. Empty is none. */
  report: z.string().optional(),
  /** The value may no longer hold, and waits for the pilot's word. */
  unconfirmed: z.boolean().optional(),
});
export type Subject = z.infer<typeof subjectSchema>;

/** A plan holds its own copies of the aircraft and the load. A draft lacks the later parts. */
export const flightPlanSchema = z.object({
  version: z.literal(PLAN_VERSION),
  id: idSchema,
  status: z.enum(['draft', 'weatherFetched', 'planned', 'reported']),
  /** Kept from a conflict, beside the plan that it came from. */
  copy: z.boolean().optional(),
  aircraft: aircraftConfigSchema,
  /** The fixed items whose weights were typed in this plan. */
  typedItemIds: z.array(idSchema),
  /** The `updatedAt` of an edit to the aircraft that the pilot chose to leave out. */
  editLeftOut: instantSchema.optional(),
  /** Its fuel is 0 until the pilot has settled it. */
  load: loadSchema,
  /** A weight typed in Best altitude, in place of the load. The wizard only recalls it. */
  roughZeroFuelLb: z.number().positive().optional(),
  fuelPolicy: fuelPolicySchema,
  /** The fuel in the tanks before any uplift. */
  inTanksLb: z.number().min(0).optional(),
  departure: planEndSchema.optional(),
  arrival: planEndSchema.optional(),
  alternate: planEndSchema.optional(),
  waypoints: z.array(waypointSchema).max(MAX_WAYPOINTS),
  /** The words of a pasted route that are not flown, until the pilot has allowed for them. */
  skipped: z.array(skippedWordSchema).optional(),
  etd: instantSchema.optional(),
  /** The server's part of the weather. `briefingOf` joins it with what was pasted. */
  fetched: briefingSchema.optional(),
  pasted: z.array(pastedBriefingSchema).max(MAX_PASTED_BRIEFINGS),
  cruise: cruiseOptionsSchema,
  choice: cruiseChoiceSchema.optional(),
  /** The subject of each value that depends on one, by the value's name. */
  givenFor: z.record(z.string(), subjectSchema),
  updatedAt: instantSchema,
});
export type FlightPlan = z.infer<typeof flightPlanSchema>;

/** A plan whose airports and time are known. */
export type RoutedPlan = FlightPlan & Required<Pick<FlightPlan, 'departure' | 'arrival' | 'etd'>>;

export const isRouted = (plan: FlightPlan): plan is RoutedPlan =>
  Boolean(plan.departure && plan.arrival && plan.etd);
