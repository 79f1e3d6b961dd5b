import { z } from 'zod';
import { latLonSchema } from './common.ts';

/** One end of a runway. */
export const runwaySchema = z.object({
  ident: z.string(),
  /** True. */
  headingDeg: z.number(),
  headingEstimated: z.boolean(),
  /** Available for takeoff: the least of length, TORA and ASDA. */
  lengthFt: z.number(),
  landingFt: z.number(),
  /** Uphill is positive; `null` is unknown. */
  slopePct: z.number().nullable(),
  surface: z.enum(['paved', 'unpaved', 'unknown']),
});
export type Runway = z.infer<typeof runwaySchema>;

export type RunwayUse = 'takeoff' | 'landing';

export const frequencySchema = z.object({ type: z.string(), mhz: z.number() });
export type Frequency = z.infer<typeof frequencySchema>;

export const airportSchema = latLonSchema.extend({
  /** The ICAO code where there is one; not always four letters. */
  icao: z.string(),
  name: z.string(),
  /** Town and country, for telling like names apart. */
  place: z.string(),
  /** `null` is unknown: the pilot must enter it. */
  elevFt: z.number().nullable(),
  runways: z.array(runwaySchema),
  frequencies: z.array(frequencySchema),
});
export type Airport = z.infer<typeof airportSchema>;

export const LONGEST_WAYPOINT_NAME = 60;

export const waypointSchema = latLonSchema.extend({
  name: z.string().max(LONGEST_WAYPOINT_NAME).optional(),
});
export type Waypoint = z.infer<typeof waypointSchema>;

export const MAX_FIXES = 1000;

/** A named point that a route file gave a position for. */
export const fixSchema = latLonSchema.extend({
  name: z.string().regex(/^[A-Z0-9][A-Z0-9-]{1,11}$/),
});
export type Fix = z.infer<typeof fixSchema>;

/** A word of a route string that is not flown. `far` has only namesakes in other regions. */
export const skippedWordSchema = z.object({
  word: z.string(),
  reason: z.enum(['airway', 'procedure', 'unknown', 'far']),
});
export type SkippedWord = z.infer<typeof skippedWordSchema>;
