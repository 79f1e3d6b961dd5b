import { z } from 'zod';
import { fixSchema } from './airport.ts';
import { idSchema, instantSchema } from './common.ts';
import { fuelPolicySchema } from './fuel-policy.ts';
import { rememberedClimbsSchema } from './runway-condition.ts';

/** How figures are shown and typed. They are always stored in lb, °C, inHg and ft. */
export const unitPrefsSchema = z.object({
  weight: z.enum(['lb', 'kg']),
  temperature: z.enum(['C', 'F']),
  pressure: z.enum(['inHg', 'hPa']),
  /** Runway distances. Altitudes are always in feet. */
  length: z.enum(['ft', 'm']),
  /** Arms, and the moments made of them. Absent, they are in inches. */
  arm: z.enum(['in', 'mm']).optional(),
});
export type UnitPrefs = z.infer<typeof unitPrefsSchema>;

export const STORED_UNITS: UnitPrefs = {
  weight: 'lb',
  temperature: 'C',
  pressure: 'inHg',
  length: 'ft',
};

export const settingsSchema = z.object({
  id: idSchema,
  units: unitPrefsSchema,
  theme: z.enum(['light', 'dark', 'system']),
  activeConfigId: idSchema.optional(),
  /** Whether the list of cruise levels hides those that cannot be filed. */
  onlyFileableLevels: z.boolean().optional(),
  disclaimerAcceptedAt: instantSchema.optional(),
  /** Each new plan takes a copy. Absent, it is the default policy. */
  fuelPolicy: fuelPolicySchema.optional(),
  /** Remembered from route files, for later route strings. Newest first. */
  fixes: z.array(fixSchema).optional(),
  climbs: rememberedClimbsSchema.optional(),
});
export type Settings = z.infer<typeof settingsSchema>;

/** Each account has one settings record, always under this id. */
export const SETTINGS_ID = '00000000-0000-4000-8000-000000000001';

export const DEFAULT_SETTINGS: Settings = { id: SETTINGS_ID, units: STORED_UNITS, theme: 'system' };
