import { z } from 'zod';
import { planningModeSchema } from './common.ts';
import { windLevelSchema } from './weather.ts';

export const MAX_TYPED_WINDS = 60;
export const MAX_TERRAIN_FT = 30_000;

export const typedWindsSchema = z
  .array(windLevelSchema)
  .max(MAX_TYPED_WINDS)
  .refine((levels) => new Set(levels.map((level) => level.altitudeFt)).size === levels.length, {
    message: 'Two winds have the same altitude',
  });

/** The half of the compass that takes the odd thousands. */
export const directionRuleSchema = z.enum(['eastOdd', 'westOdd', 'southOdd', 'northOdd']);
export type DirectionRule = z.infer<typeof directionRuleSchema>;

/** What the pilot sets in the cruise altitude tool. */
export const cruiseOptionsSchema = z.object({
  mode: planningModeSchema,
  antiIce: z.boolean(),
  extraFuelLb: z.number().min(0),
  /** Raises the highest route elevation. */
  terrainFt: z.number().max(MAX_TERRAIN_FT).optional(),
  /** The highest minimum altitude that a chart gives along the route. Levels from it up are assured. */
  minimumAltitudeFt: z.number().positive().max(MAX_TERRAIN_FT).optional(),
  /** Replaces the rule of the country that holds most of the route. */
  directionRule: directionRuleSchema.optional(),
  /** Typed winds for the whole route. They replace the forecast. */
  winds: typedWindsSchema.optional(),
});
export type CruiseOptions = z.infer<typeof cruiseOptionsSchema>;

export const DEFAULT_CRUISE_OPTIONS: CruiseOptions = {
  mode: 'normal',
  antiIce: false,
  extraFuelLb: 0,
};

const levelFt = z.number().positive().multipleOf(1000);

/** The chosen level, and any step climbs after it, each begun `atNm` from departure. */
export const cruiseChoiceSchema = z.object({
  altitudeFt: levelFt,
  steps: z.array(z.object({ atNm: z.number().positive(), altitudeFt: levelFt })),
});
export type CruiseChoice = z.infer<typeof cruiseChoiceSchema>;
