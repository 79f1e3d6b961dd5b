import { ok, STORED_UNITS, type Result, type RunwayUse } from '@turboprop/domain';
import type { Performance } from '@turboprop/tables';
import { landing } from '../calculators/landing.ts';
import { takeoff } from '../calculators/takeoff.ts';
import { exceeds } from '../conditions/aircraft.ts';
import type { InputValues } from '../core/input.ts';
import { readInputs } from '../core/read-inputs.ts';
import { createWorksheet, newTrail } from '../core/worksheet.ts';
import { climbsOf, heaviest, LIMIT_NAMES, meets, structuralLb, type LimitName } from './limits.ts';
import { requiredLength } from './required-length.ts';
import { runwayCaseOf, type RunwayCaseInputs } from './runway-case.ts';

// For searches over many runways: a calculator's limits, without its words or its working.

function open(performance: Performance, use: RunwayUse, inputs: InputValues) {
  const read = readInputs(use === 'takeoff' ? takeoff : landing, inputs, STORED_UNITS);
  if (!read.success) return read;
  const sheet = createWorksheet(performance, newTrail(), STORED_UNITS).aside();
  const runway = runwayCaseOf(use, read.data.values as unknown as RunwayCaseInputs, sheet);
  return runway.success ? ok({ sheet, runway: runway.data }) : runway;
}

/** Whether a weight meets every limit. `inputs` are those of the takeoff or landing calculator. */
export function runwayFit(
  performance: Performance,
  use: RunwayUse,
  inputs: InputValues & { weightLb: number },
): Result<{ requiredFt: number; fits: boolean }> {
  const opened = open(performance, use, inputs);
  if (!opened.success) return opened;
  const { sheet, runway } = opened.data;
  const { weightLb } = inputs;
  const required = requiredLength(sheet, runway, weightLb);
  if (!required.success) return required;
  const { requiredFt } = required.data;
  const fits =
    !exceeds(requiredFt, runway.availableFt ?? Infinity) &&
    !exceeds(weightLb, structuralLb(sheet, runway)) &&
    climbsOf(runway).every((climb) => {
      const met = meets(sheet, runway, weightLb, climb);
      return met.success && met.data;
    });
  return ok({ requiredFt, fits });
}

/** The heaviest weight for the same inputs. It is null where no charted weight will do. */
export function heaviestWeight(
  performance: Performance,
  use: RunwayUse,
  inputs: InputValues,
): Result<{ weightLb: number | null; limitedBy: LimitName; limitName: string }> {
  const opened = open(performance, use, { ...inputs, weightLb: 1 });
  const limit = opened.success ? heaviest(opened.data.sheet, opened.data.runway) : opened;
  if (!limit.success) return limit;
  const { value, by } = limit.data;
  return ok({ weightLb: value, limitedBy: by, limitName: LIMIT_NAMES[by] });
}
