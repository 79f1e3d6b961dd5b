import { z } from 'zod';

export const idSchema = z.uuid();
export const instantSchema = z.iso.datetime();

export const VARIANTS = ['A', 'B'] as const;
export const variantSchema = z.enum(VARIANTS);
export type Variant = z.infer<typeof variantSchema>;

export const flapsSchema = z.enum(['up', 'approach', 'down']);
export type Flaps = z.infer<typeof flapsSchema>;

export const cruiseModeSchema = z.enum(['normal', 'max', 'range', 'singleEngine']);
export type CruiseMode = z.infer<typeof cruiseModeSchema>;

export const planningModeSchema = cruiseModeSchema.exclude(['singleEngine']);
export type PlanningMode = z.infer<typeof planningModeSchema>;

export const latLonSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type LatLon = z.infer<typeof latLonSchema>;
