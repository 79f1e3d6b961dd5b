import {
  invalid,
  ok,
  type ClimbRequirement,
  type Flaps,
  type Result,
  type RunwayCondition,
  type RunwayUse,
  type TakeoffRule,
} from '@turboprop/domain';
import { checkOperatingLimits } from '../conditions/aircraft.ts';
import { airOf, airOutputs, type Air, type FieldInputs } from '../conditions/atmosphere.ts';
import { climbRequirementOf, type ClimbInputs } from '../conditions/climb-requirement.ts';
import type { RunwayInputs } from '../conditions/runway.ts';
import { checkCrosswind, runwayWindOf, type RunwayWind } from '../conditions/surface-wind.ts';
import type { Worksheet } from '../core/worksheet.ts';
import { noteObstacles } from './margin.ts';
import { flagSurface, surfaceEffectOf, type SurfaceEffect } from './surface.ts';

export type RunwayCaseInputs = FieldInputs &
  RunwayInputs &
  ClimbInputs & { flaps: Flaps; antiIce: boolean };

/** Everything that decides a takeoff or a landing, but for the weight. */
export interface RunwayCase extends Air, RunwayWind {
  use: RunwayUse;
  flaps: Flaps;
  antiIce: boolean;
  /** The pressure altitude stands in where the elevation is not given. */
  elevationFt: number;
  /** Null is unknown. */
  slopePct: number | null;
  condition: RunwayCondition;
  surface?: SurfaceEffect;
  availableFt?: number;
  /** Credit no more than the charted headwind, instead of refusing a stronger one. */
  capHeadwind: boolean;
  rule: TakeoffRule;
  landingFactor: number;
  climb?: ClimbRequirement;
}

/** The conditions for every table in the chain: a manual's may use any of them. */
export const conditionsOf = (runway: RunwayCase, weightLb: number) => ({
  pressureAltitudeFt: runway.pressureAltitudeFt,
  oatC: runway.oatC,
  weightLb,
});

export function runwayCaseOf(
  use: RunwayUse,
  inputs: RunwayCaseInputs,
  sheet: Worksheet,
): Result<RunwayCase> {
  const { variant, tail } = sheet.performance;
  const policy = tail.runwayPolicy;
  if (inputs.takeoffRule === 'accelerateStop' && variant !== 'B') {
    return invalid('takeoffRule: Variant A must allow for accelerate-go', 'takeoffRule');
  }
  const air = airOf(inputs, sheet);
  const condition = { surface: inputs.surface, conditionCode: inputs.conditionCode };
  const surface = surfaceEffectOf(use, condition, policy);
  if (!surface.success) return surface;
  const wind =
    'headwindKt' in inputs ? ok({ headwindKt: inputs.headwindKt }) : runwayWindOf(inputs, sheet);
  if (!wind.success) return wind;
  const elevationFt = 'elevationFt' in inputs ? inputs.elevationFt : air.pressureAltitudeFt;
  const climb = use === 'takeoff' ? climbRequirementOf(inputs, elevationFt) : ok(undefined);
  if (!climb.success) return climb;

  checkOperatingLimits(sheet, air);
  checkCrosswind(sheet, wind.data);
  flagSurface(sheet, surface.data);
  if (!climb.data) noteObstacles(sheet);
  return ok({
    use,
    ...air,
    ...wind.data,
    flaps: inputs.flaps,
    antiIce: inputs.antiIce,
    elevationFt,
    slopePct: inputs.slopePct,
    condition,
    surface: surface.data,
    availableFt: inputs.runwayLengthFt,
    capHeadwind: inputs.capHeadwind,
    rule: (variant === 'B' && (inputs.takeoffRule ?? policy?.takeoffRule)) || 'fieldLength',
    landingFactor: inputs.landingFactor ?? policy?.landingFactor ?? 1,
    climb: climb.data,
  });
}

export const runwayOutputs = (runway: RunwayCase) => ({
  ...airOutputs(runway),
  headwindKt: runway.headwindKt,
  crosswindKt: runway.crosswindKt ?? null,
  surfaceFactor: runway.surface?.factor ?? 1,
});
