import { z } from 'zod';

/**
 * What a takeoff must fit on the runway. `fieldLength` allows for going on after an engine failure.
 * `accelerateStop` asks only for a stop and the all-engine distance, and is for variant B alone.
 */
export const takeoffRuleSchema = z.enum(['fieldLength', 'accelerateStop']);
export type TakeoffRule = z.infer<typeof takeoffRuleSchema>;

export const TAKEOFF_RULE_NAMES: Record<TakeoffRule, string> = {
  fieldLength: 'Engine-out field length',
  accelerateStop: 'Accelerate-stop and all engines',
};

/** Times the distance on a dry, paved runway. They are advisory, and a pilot may only raise them. */
export const SURFACE_FACTORS = {
  takeoffWet: 1.15,
  takeoffDryGrass: 1.2,
  takeoffWetGrass: 1.3,
  landingWet: 1.15,
  landingDryGrass: 1.15,
  landingWetGrass: 1.35,
  landingCode6: 1.67,
  landingCode5: 2,
  landingCode4: 2.2,
  landingCode3: 2.4,
  landingCode2: 2.7,
  landingCode1: 2.9,
};
export type SurfaceFactorName = keyof typeof SURFACE_FACTORS;

export const MAX_RUNWAY_FACTOR = 5;
const factor = z.number().min(1).max(MAX_RUNWAY_FACTOR);

/** How an operator limits an aircraft on the runway. Whatever is left out takes its default. */
export const runwayPolicySchema = z.object({
  takeoffRule: takeoffRuleSchema.optional(),
  /** The landing distance times this must fit the runway: 1.67 leaves 40 % of it. */
  landingFactor: factor.optional(),
  surfaceFactors: z
    .partialRecord(z.enum(Object.keys(SURFACE_FACTORS) as SurfaceFactorName[]), factor)
    .optional(),
});
export type RunwayPolicy = z.infer<typeof runwayPolicySchema>;

export const surfaceFactor = (name: SurfaceFactorName, policy?: RunwayPolicy): number =>
  Math.max(SURFACE_FACTORS[name], policy?.surfaceFactors?.[name] ?? 1);
