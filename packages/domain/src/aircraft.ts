import { z } from 'zod';
import { correctionsSchema, modificationsSchema } from './aircraft-modifications.ts';
import { idSchema, instantSchema, variantSchema } from './common.ts';
import { runwayPolicySchema } from './runway-policy.ts';

export const MAX_SEATS = 20;
export const MAX_FIXED_ITEMS = 50;
export const MAX_WEIGHT_LB = 100_000;
export const MAX_ARM_IN = 1000;

const weightLb = z
  .number()
  .min(0, 'A weight cannot be negative')
  .max(MAX_WEIGHT_LB, 'This is too heavy');
const armIn = z
  .number()
  .min(0, 'An arm is measured aft of the datum')
  .max(MAX_ARM_IN, 'This is too far aft');
const label = z.string().trim().min(1, 'Enter a name').max(40, 'Use at most 40 characters');

/** The rules of any weight and arm on board. */
export const loadingRules = { weightLb, armIn };

const fixedItemSchema = z.object({
  id: idSchema,
  label,
  weightLb,
  armIn,
  /** The placarded limit, where there is one. */
  maxLb: weightLb.optional(),
});
export type FixedItem = z.infer<typeof fixedItemSchema>;

const seatSchema = z.object({
  seatId: z.string().min(1).max(40),
  label,
  armIn,
  side: z.enum(['left', 'centre', 'right']),
  role: z.enum(['pilot', 'copilot', 'passenger', 'stretcher', 'cargo']),
  facesAft: z.boolean().optional(),
});
export type Seat = z.infer<typeof seatSchema>;

const seatTemplateSchema = z.enum(['executive', 'highDensity', 'medevac', 'cargo']);
export type SeatTemplateId = z.infer<typeof seatTemplateSchema>;

const unique =
  <K extends string>(key: K) =>
  (rows: Record<K, string>[]) =>
    new Set(rows.map((row) => row[key])).size === rows.length;

export const aircraftConfigSchema = z.object({
  id: idSchema,
  name: label,
  variant: variantSchema,
  registration: z.string().trim().max(12, 'Use at most 12 characters').optional(),
  emptyWeightLb: weightLb.positive('Enter a weight above zero'),
  emptyArmIn: armIn.positive('Enter an arm above zero'),
  weighedOn: z.iso.date('Enter a date as year-month-day, such as 2026-03-31').optional(),
  notes: z.string().max(2000, 'Use at most 2,000 characters').optional(),
  rvsmApproved: z.boolean(),
  favourite: z.boolean(),
  seatTemplate: seatTemplateSchema,
  seats: z
    .array(seatSchema)
    .max(MAX_SEATS, `A cabin holds at most ${MAX_SEATS} seats`)
    .refine(unique('seatId'), 'Two seats have the same id'),
  fixedItems: z
    .array(fixedItemSchema)
    .max(MAX_FIXED_ITEMS, `An aircraft holds at most ${MAX_FIXED_ITEMS} fixed items`)
    .refine(unique('id'), 'Two fixed items have the same id'),
  /** The pilot's own manual tables, when this aircraft uses them. */
  tableSetId: idSchema.optional(),
  modifications: modificationsSchema.optional(),
  corrections: correctionsSchema.optional(),
  runwayPolicy: runwayPolicySchema.optional(),
  /** Applies learned factors from the first logged flight, and not only from the third. */
  useLearnedFactors: z.boolean(),
  /** The pilot has switched learned factors off. */
  learnedFactorsOff: z.boolean().optional(),
  updatedAt: instantSchema,
});
export type AircraftConfig = z.infer<typeof aircraftConfigSchema>;

/** What of an aircraft's record bears on its figures. A bare variant has none of it. */
export type Tail = Pick<AircraftConfig, 'modifications' | 'corrections' | 'runwayPolicy'>;

export const tailOf = ({ modifications, corrections, runwayPolicy }: Tail): Tail => ({
  modifications,
  corrections,
  runwayPolicy,
});

export const AIRCRAFT_VERSION = 2;

/**
 * Version 1 knows nothing of a tail's own figures, and would answer with the variant's. Any other
 * aircraft stays of version 1, so that an older app can still use it.
 */
export const aircraftVersion = (aircraft: Tail): number =>
  Object.values(tailOf(aircraft)).some(Boolean) ? AIRCRAFT_VERSION : 1;

/** An aircraft as it is stored. Its version follows from what it holds, so no edit can forget it. */
export const aircraftRecordSchema = aircraftConfigSchema
  .extend({ version: z.number().optional() })
  .overwrite(({ version, ...aircraft }) =>
    aircraftVersion(aircraft) > 1 ? { ...aircraft, version: AIRCRAFT_VERSION } : aircraft,
  );

export const loadSchema = z.object({
  seats: z.array(
    z.object({
      seatId: z.string(),
      armIn,
      weightLb,
      /** The seat's own arm when this was entered. Once the seat is moved, `armIn` is out of date. */
      stationIn: armIn.optional(),
      /** The weight is baggage that is strapped in, and not a person. */
      baggage: z.boolean().optional(),
    }),
  ),
  baggage: z.array(z.object({ zone: z.string(), armIn, weightLb })),
  fuelLb: weightLb,
  taxiFuelLb: weightLb,
  tripFuelLb: weightLb,
});
export type Load = z.infer<typeof loadSchema>;

export const EMPTY_LOAD: Load = { seats: [], baggage: [], fuelLb: 0, taxiFuelLb: 0, tripFuelLb: 0 };

/** A named load. An aircraft's working load is the sheet that has the aircraft's own id. */
export const loadSheetSchema = loadSchema.extend({
  id: idSchema,
  configId: idSchema,
  name: label,
  updatedAt: instantSchema,
});
export type LoadSheet = z.infer<typeof loadSheetSchema>;
