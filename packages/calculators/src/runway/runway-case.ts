import { ok, type Flaps, type Result, type RunwayUse } from '@turboprop/domain';
import { checkOperatingLimits } from '../conditions/aircraft.ts';
import { airOf, airOutputs, type FieldInputs } from '../conditions/atmosphere.ts';
import { runwayOf, type RunwayInputs } from '../conditions/runway.ts';
import type { Worksheet } from '../core/worksheet.ts';
import type { RunwayCase } from './distance.ts';
import { noteObstacles } from './margin.ts';

export type RunwayCaseInputs = FieldInputs & RunwayInputs & { flaps: Flaps; antiIce: boolean };

export function runwayCaseOf(
  use: RunwayUse,
  inputs: RunwayCaseInputs,
  sheet: Worksheet,
): Result<RunwayCase> {
  const air = airOf(inputs, sheet);
  const runway = runwayOf(inputs, sheet);
  if (!runway.success) return runway;
  checkOperatingLimits(sheet, air);
  noteObstacles(sheet);
  return ok({ use, ...air, ...runway.data, flaps: inputs.flaps, antiIce: inputs.antiIce });
}

export const runwayOutputs = (runway: RunwayCase) => ({
  ...airOutputs(runway),
  headwindKt: runway.headwindKt,
  crosswindKt: runway.crosswindKt ?? null,
});
