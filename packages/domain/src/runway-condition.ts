import { z } from 'zod';

/** `dry` and `wet` are paved. `unpaved` is any unpaved surface but grass. */
export const surfaceSchema = z.enum([
  'dry',
  'wet',
  'dryGrass',
  'wetGrass',
  'contaminated',
  'unpaved',
]);
export type Surface = z.infer<typeof surfaceSchema>;

export const SURFACE_NAMES: Record<Surface, string> = {
  dry: 'Dry',
  wet: 'Wet',
  dryGrass: 'Dry grass',
  wetGrass: 'Wet grass',
  contaminated: 'Contaminated',
  unpaved: 'Other unpaved',
};

/** The state of a runway. Its fields are the calculators' inputs of the same names. */
export const runwayConditionSchema = z.object({
  surface: surfaceSchema,
  /** The lowest runway condition code that is reported: 6 is dry, and 0 is no braking. */
  conditionCode: z.int().min(0).max(6).optional(),
});
export type RunwayCondition = z.infer<typeof runwayConditionSchema>;

export const DRY_RUNWAY: RunwayCondition = { surface: 'dry' };

export const isGrass = (surface: Surface): boolean =>
  surface === 'dryGrass' || surface === 'wetGrass';

export const isPaved = (surface: Surface): boolean => !isGrass(surface) && surface !== 'unpaved';

/** The same surface after rain. */
export const wetted = (surface: Surface): Surface =>
  surface === 'dry' ? 'wet' : surface === 'dryGrass' ? 'wetGrass' : surface;

/** A paved runway of which only the code is known. */
export const conditionOfCode = (conditionCode: number): RunwayCondition => ({
  surface: conditionCode === 6 ? 'dry' : conditionCode === 5 ? 'wet' : 'contaminated',
  conditionCode,
});

/** "Wet grass", or "Contaminated, code 3". */
export const describeCondition = ({ surface, conditionCode }: RunwayCondition): string =>
  SURFACE_NAMES[surface] + (conditionCode === undefined ? '' : `, code ${conditionCode}`);

export const MAX_OBSTACLES = 5;

/** What is possible at all, for the schema below and for the forms. */
export const CLIMB_BOUNDS = {
  ftPerNm: 2000,
  toAltitudeFt: 25_000,
  heightFt: 15_000,
  distanceFt: 200_000,
};

/** Both figures are measured from the runway's departure end. */
export const obstacleSchema = z.object({
  heightFt: z.number().positive().max(CLIMB_BOUNDS.heightFt),
  distanceFt: z.number().min(0).max(CLIMB_BOUNDS.distanceFt),
});
export type Obstacle = z.infer<typeof obstacleSchema>;

/** What the climb from one runway end must do. */
export const climbRequirementSchema = z.object({
  gradient: z
    .object({
      ftPerNm: z.number().positive().max(CLIMB_BOUNDS.ftPerNm),
      /** Above sea level, as a procedure states it. */
      toAltitudeFt: z.number().positive().max(CLIMB_BOUNDS.toAltitudeFt).optional(),
      /** Whether it must be met after an engine failure, or only with both running. */
      engines: z.enum(['one', 'all']),
    })
    .optional(),
  obstacles: z.array(obstacleSchema).max(MAX_OBSTACLES),
});
export type ClimbRequirement = z.infer<typeof climbRequirementSchema>;

/** The climb that the pilot last gave for each runway end, by `runwayEndKey`. */
export const rememberedClimbsSchema = z.record(z.string(), climbRequirementSchema.optional());
export type RememberedClimbs = z.infer<typeof rememberedClimbsSchema>;

export const runwayEndKey = (icao: string, ident: string): string => `${icao}/${ident}`;
