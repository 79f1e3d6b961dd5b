import { z } from 'zod';
import { variantSchema } from './common.ts';
import { perfTableSchema } from './perf-table.ts';

const positive = z.number().positive();

export const weightLimitsSchema = z.object({
  rampLb: positive,
  takeoffLb: positive,
  landingLb: positive,
  zeroFuelLb: positive,
  usableFuelLb: positive,
});
export type WeightLimits = z.infer<typeof weightLimitsSchema>;

/** The corners of the CG polygon, in order. */
export const envelopeSchema = z.array(z.object({ weightLb: positive, armIn: positive })).min(3);
export type Envelope = z.infer<typeof envelopeSchema>;

export const fuelMomentsSchema = z
  .array(z.object({ fuelLb: z.number().min(0), momentLbIn: z.number().min(0) }))
  .min(2);
export type FuelMoments = z.infer<typeof fuelMomentsSchema>;

const compartmentSchema = z.object({
  zone: z.string(),
  label: z.string(),
  armIn: positive,
  maxLb: positive,
});

/** The published limits and loading data of one variant. */
export const airframeSchema = z.object({
  variant: variantSchema,
  limits: weightLimitsSchema,
  envelope: envelopeSchema,
  fuelMoments: fuelMomentsSchema,
  compartments: z.array(compartmentSchema),
  /** A cycle may leave it out. */
  demonstratedCrosswindKt: positive.optional(),
  mac: z.object({ leadingEdgeIn: positive, lengthIn: positive }),
  taxiFuelLb: positive,
  ceilingFt: positive,
  /** The highest ISA deviation allowed up to each pressure altitude, lowest band first. */
  temperatureLimits: z.array(z.object({ upToFt: positive, isaDevC: z.number() })),
  cabin: z.object({ differentialPsi: positive, limitPsi: positive }),
  fullTorqueFtLb: positive,
  speeds: z.object({
    vmoKt: positive,
    mmo: positive,
    vmcaKt: positive,
    vyseKt: positive,
    leastIcingKt: positive,
  }),
  /** The climb speed up to each pressure altitude, lowest band first. */
  climbSchedule: z.array(z.object({ upToFt: positive, iasKt: positive })),
});
export type Airframe = z.infer<typeof airframeSchema>;

/** Everything that a database cycle holds about one variant. */
export const performanceDataSchema = z.object({
  airframe: airframeSchema,
  tables: z.array(perfTableSchema),
});
export type PerformanceData = z.infer<typeof performanceDataSchema>;
