import { z } from 'zod';

/** What a figure measures. It decides the unit that the pilot sees and types. */
export const QUANTITIES = [
  'weight',
  'fuelFlow',
  'moment',
  'temperature',
  'temperatureDifference',
  'altimeter',
  'runwayLength',
  'altitude',
  'arm',
  'distance',
  'gallons',
  'litres',
  'speed',
  'verticalSpeed',
  'time',
  'percent',
  'angle',
  'differential',
  'torque',
  'climbGradient',
  'number',
] as const;
export type Quantity = (typeof QUANTITIES)[number];

export const alertLevelSchema = z.enum(['danger', 'caution']);
export type AlertLevel = z.infer<typeof alertLevelSchema>;

/** A stored figure with the way to round it, so that it can be shown in any units later. */
const figureSchema = z.object({
  value: z.number(),
  quantity: z.enum(QUANTITIES),
  round: z.enum(['up', 'down', 'nearest']).optional(),
  step: z.number().optional(),
  digits: z.int().min(0).max(20).optional(),
  signed: z.boolean().optional(),
  /** A fixed unit, for what no setting converts. */
  unit: z.string().optional(),
});
export type Figure = z.infer<typeof figureSchema>;

export const cellSchema = z.union([figureSchema, z.string()]);
export type Cell = z.infer<typeof cellSchema>;

export const rowSchema = z.object({
  label: z.string(),
  cell: cellSchema,
  note: z.string().optional(),
  level: alertLevelSchema.optional(),
});
export type Row = z.infer<typeof rowSchema>;
