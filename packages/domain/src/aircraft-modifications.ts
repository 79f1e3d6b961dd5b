import { z } from 'zod';

export const MAX_COMPARTMENTS = 8;
export const MAX_ENVELOPE_POINTS = 24;
export const MAX_FUEL_ROWS = 100;

const inRange = (least: number, most: number) =>
  z.number().min(least, 'This is too small').max(most, 'This is too large');

const weightLb = inRange(100, 30_000);
const armIn = inRange(1, 1000);

/** How one tail differs from its variant. Whatever is left out is its table set's, or the variant's. */
export const modificationsSchema = z.object({
  limits: z
    .object({
      rampLb: weightLb,
      takeoffLb: weightLb,
      landingLb: weightLb,
      zeroFuelLb: weightLb,
      usableFuelLb: weightLb,
    })
    .partial()
    .optional(),
  /** The corners of the CG polygon, in order. */
  envelope: z.array(z.object({ weightLb, armIn })).min(3).max(MAX_ENVELOPE_POINTS).optional(),
  fuelMoments: z
    .array(z.object({ fuelLb: inRange(0, 30_000), momentLbIn: inRange(0, 30_000_000) }))
    .min(2)
    .max(MAX_FUEL_ROWS)
    .optional(),
  /** All of the aircraft's compartments, in place of the variant's. */
  compartments: z
    .array(
      z.object({
        zone: z.string().min(1).max(40),
        label: z.string().trim().min(1, 'Enter a name').max(40, 'Use at most 40 characters'),
        armIn,
        maxLb: inRange(1, 10_000),
      }),
    )
    .max(MAX_COMPARTMENTS)
    .refine(
      (rows) => new Set(rows.map(({ zone }) => zone)).size === rows.length,
      'Two compartments have the same id',
    )
    .optional(),
  demonstratedCrosswindKt: inRange(5, 60).optional(),
});
export type Modifications = z.infer<typeof modificationsSchema>;

const correction = (least: number, most: number) =>
  z
    .object({
      by: z.number().min(least).max(most),
      /** False for one that only brings the modelled tables to the manual, whose own need none. */
      onOwnTables: z.boolean(),
    })
    .optional();

/** The least and the most that each correction may be. Beyond them, the manual's tables are needed. */
export const CORRECTION_RANGES = {
  cruiseSpeedPct: [-25, 15],
  fuelFlowPct: [-20, 30],
  climbPct: [-40, 60],
  takeoffPct: [-40, 60],
  landingPct: [-40, 60],
  vrefKt: [-15, 20],
} as const;
export type CorrectionName = keyof typeof CORRECTION_RANGES;

export const CORRECTION_NAMES = Object.keys(CORRECTION_RANGES) as CorrectionName[];

/** What one tail adds to the figures of its tables. */
export const correctionsSchema = z.object({
  cruiseSpeedPct: correction(...CORRECTION_RANGES.cruiseSpeedPct),
  fuelFlowPct: correction(...CORRECTION_RANGES.fuelFlowPct),
  /** On the time, fuel and distance to climb. */
  climbPct: correction(...CORRECTION_RANGES.climbPct),
  takeoffPct: correction(...CORRECTION_RANGES.takeoffPct),
  landingPct: correction(...CORRECTION_RANGES.landingPct),
  vrefKt: correction(...CORRECTION_RANGES.vrefKt),
});
export type Corrections = z.infer<typeof correctionsSchema>;

/**
 * Names the corrections that shape a flight's predicted time and fuel. Factors learned under one
 * key say nothing under another: they would count the difference twice.
 */
export function enRouteCorrectionsKey(corrections: Corrections = {}): string | undefined {
  const parts = (['cruiseSpeedPct', 'fuelFlowPct', 'climbPct'] as const).flatMap((name) => {
    const { by, onOwnTables } = corrections[name] ?? {};
    return by ? [`${name}:${by}${onOwnTables ? ':own' : ''}`] : [];
  });
  return parts.join(' ') || undefined;
}
