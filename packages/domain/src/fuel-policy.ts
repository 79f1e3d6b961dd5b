import { z } from 'zod';

/** The rule's own reserve. A policy may lengthen it, and never shorten it. */
const LEAST_RESERVE_MIN = 45;

/** What must be on board beyond the taxi and the trip. */
export const fuelPolicySchema = z.object({
  reserveMin: z
    .number()
    .min(LEAST_RESERVE_MIN, `A reserve is at least ${LEAST_RESERVE_MIN} minutes`)
    .max(240, 'A reserve is at most 240 minutes'),
  reservePower: z.enum(['normal', 'holding']),
  /** The reserve is never less than this. */
  leastLandingLb: z
    .number()
    .min(0, 'A weight cannot be negative')
    .max(5000, 'This is more than the tanks hold'),
  /** A share of the trip's burn. */
  contingencyPct: z.number().min(0, 'Enter 0 to 50 %').max(50, 'Enter 0 to 50 %'),
  approachMin: z.number().min(0, 'Enter 0 to 60 minutes').max(60, 'Enter 0 to 60 minutes'),
});
export type FuelPolicy = z.infer<typeof fuelPolicySchema>;

export const DEFAULT_FUEL_POLICY: FuelPolicy = {
  reserveMin: LEAST_RESERVE_MIN,
  reservePower: 'normal',
  leastLandingLb: 0,
  contingencyPct: 0,
  approachMin: 0,
};
