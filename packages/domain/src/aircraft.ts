import { z } from 'zod';
import { idSchema, instantSchema, variantSchema } from './common.ts';

const weightLb = z.number().min(0);
const armIn = z.number();
const label = z.string().trim().min(1).max(40);

export const fixedItemSchema = z.object({ id: idSchema, label, weightLb, armIn });
export type FixedItem = z.infer<typeof fixedItemSchema>;

export const seatSchema = z.object({
  seatId: z.string(),
  label,
  armIn,
  side: z.enum(['left', 'centre', 'right']),
  role: z.enum(['pilot', 'copilot', 'passenger', 'cargo']),
});
export type Seat = z.infer<typeof seatSchema>;

export const aircraftConfigSchema = z.object({
  id: idSchema,
  name: label,
  variant: variantSchema,
  registration: z.string().trim().max(12).optional(),
  emptyWeightLb: z.number().positive(),
  emptyArmIn: z.number().positive(),
  weighedOn: z.iso.date().optional(),
  notes: z.string().max(2000).optional(),
  rvsmApproved: z.boolean(),
  favourite: z.boolean(),
  seatTemplate: z.string(),
  seats: z.array(seatSchema),
  fixedItems: z.array(fixedItemSchema),
  /** The pilot's own manual tables, when this aircraft uses them. */
  tableSetId: idSchema.optional(),
  /** Whether plans apply the speed and flow factors learned from logged flights. */
  useLearnedFactors: z.boolean(),
  updatedAt: instantSchema,
});
export type AircraftConfig = z.infer<typeof aircraftConfigSchema>;

export const loadSchema = z.object({
  seats: z.array(z.object({ seatId: z.string(), armIn, weightLb })),
  baggage: z.array(z.object({ zone: z.string(), armIn, weightLb })),
  fuelLb: weightLb,
  taxiFuelLb: weightLb,
  tripFuelLb: weightLb,
});
export type Load = z.infer<typeof loadSchema>;

export const loadSheetSchema = loadSchema.extend({
  id: idSchema,
  configId: idSchema,
  name: label,
  updatedAt: instantSchema,
});
export type LoadSheet = z.infer<typeof loadSheetSchema>;
