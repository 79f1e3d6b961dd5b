import { z } from 'zod';
import { cruiseModeSchema, flapsSchema, variantSchema } from './common.ts';

export const tableKindSchema = z.enum([
  'takeoffSpeeds',
  'takeoff',
  'takeoffWind',
  'takeoffSlope',
  'takeoffDistance',
  'takeoffDistanceWind',
  'takeoffDistanceSlope',
  'accelerateStop',
  'accelerateStopWind',
  'accelerateStopSlope',
  'accelerateGo',
  'accelerateGoWind',
  'accelerateGoSlope',
  'takeoffClimbWeight',
  'netGradient',
  'allEngineGradient',
  'torque',
  'climb',
  'climbRate',
  'cruise',
  'holding',
  'serviceCeiling',
  'singleEngineCeiling',
  'singleEngineClimb',
  'stall',
  'descent',
  'balkedLanding',
  'approachClimb',
  'landingSpeeds',
  'landing',
  'landingReverse',
  'landingWind',
  'landingSlope',
]);
export type TableKind = z.infer<typeof tableKindSchema>;

/** Selectors pick one table of a kind. They are never interpolated. */
export const selectorsSchema = z.object({
  flaps: flapsSchema.optional(),
  mode: cruiseModeSchema.optional(),
  rating: z.enum(['takeoff', 'climb', 'cruise']).optional(),
  antiIce: z.boolean().optional(),
});
export type Selectors = z.infer<typeof selectorsSchema>;

export const tableSourceSchema = z.object({
  kind: z.enum(['modelled', 'imported']),
  name: z.string(),
  revision: z.string(),
});
export type TableSource = z.infer<typeof tableSourceSchema>;

const columnSchema = z.object({ name: z.string(), unit: z.string() });

const axisSchema = columnSchema.extend({
  values: z
    .array(z.number())
    .min(1)
    .refine((values) => values.every((value, i) => i === 0 || value > values[i - 1]!), {
      message: 'Axis values must rise',
    }),
  /** The manual's own note, such as "below sea level use sea level". */
  useFirstBelow: z.boolean().optional(),
});
export type Axis = z.infer<typeof axisSchema>;

export const perfTableSchema = z
  .object({
    id: z.string(),
    variant: variantSchema,
    kind: tableKindSchema,
    selectors: selectorsSchema,
    axes: z.array(axisSchema).min(1).max(6),
    outputs: z.array(columnSchema).min(1),
    /** Chart edges that cut across the grid, such as ISA+37 on an altitude and OAT grid. */
    bounds: z.array(
      columnSchema.extend({ min: z.number().optional(), max: z.number().optional() }),
    ),
    /** Row-major, last axis fastest, each cell's outputs side by side. `null` is a blank. */
    data: z.array(z.number().nullable()),
    conditions: z.array(z.string()),
    source: tableSourceSchema,
  })
  .refine(
    ({ axes, outputs, data }) =>
      data.length === axes.reduce((count, axis) => count * axis.values.length, outputs.length),
    { message: 'The data does not fill the axes', path: ['data'] },
  );
export type PerfTable = z.infer<typeof perfTableSchema>;
