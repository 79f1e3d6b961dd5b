import {
  isGrass,
  OUTSIDE_CHARTED_DATA,
  runwayEndKey,
  type Runway,
  type RunwayUse,
  type Surface,
} from '@turboprop/domain';
import { exceeds } from '../conditions/aircraft.ts';
import { climbInputs } from '../conditions/climb-requirement.ts';
import { describeWind, exceedsCrosswind } from '../conditions/surface-wind.ts';
import type { RunwayBar } from '../core/answer.ts';
import type { Airfield } from '../core/calculator.ts';
import { FIGURE } from '../core/figures.ts';
import type { Worksheet } from '../core/worksheet.ts';
import { chartedHeadwindKt } from './distance.ts';
import { heaviest, LIMIT_NAMES } from './limits.ts';
import { describeMargin, lengthLevel } from './margin.ts';
import { requiredLength } from './required-length.ts';
import { runwayCaseOf, type RunwayCaseInputs } from './runway-case.ts';
import { failedClimb } from './what-can-i-take.ts';

const PAVED: Partial<Record<Surface, Surface>> = {
  dryGrass: 'dry',
  wetGrass: 'wet',
  unpaved: 'dry',
};

/** The airport's data says whether an end is paved, and the form what the weather has done to it. */
function surfaceOf(end: Runway, chosen: Surface): Surface {
  if (end.surface === 'unpaved') return isGrass(chosen) ? chosen : 'unpaved';
  return (end.surface === 'paved' && PAVED[chosen]) || chosen;
}

/** The chosen end is as the form has it, so that one runway never has two answers. */
function inputsFor(
  use: RunwayUse,
  inputs: RunwayCaseInputs,
  end: Runway,
  { airport, runway: chosen, variationDeg, climbs }: Airfield,
): RunwayCaseInputs {
  const lengthFt = use === 'takeoff' ? end.lengthFt : end.landingFt;
  if (end.ident === chosen?.ident) {
    return { ...inputs, runwayLengthFt: inputs.runwayLengthFt ?? lengthFt, capHeadwind: true };
  }
  const climb = climbs?.[runwayEndKey(airport.icao, end.ident)];
  return {
    ...inputs,
    ...((climb || inputs.requiredEngines) && climbInputs(climb)),
    ...(!('headwindKt' in inputs) && {
      runwayHeadingDeg: end.headingDeg,
      runwayNorth: 'true',
      variationDeg,
    }),
    runwayLengthFt: lengthFt,
    slopePct: end.slopePct,
    surface: surfaceOf(end, inputs.surface),
    capHeadwind: true,
  };
}

function barOf(
  sheet: Worksheet,
  use: RunwayUse,
  inputs: RunwayCaseInputs & { weightLb?: number },
  end: Runway,
  anyClimb: boolean,
): RunwayBar {
  const label = `Runway ${end.ident}`;
  const availableFt = inputs.runwayLengthFt!;
  const unusable = (note: string): RunwayBar => ({
    label,
    availableFt,
    requiredFt: null,
    level: 'danger',
    note,
  });
  const found = runwayCaseOf(use, inputs, sheet);
  if (!found.success) {
    const { error } = found;
    return unusable('detail' in error ? `${error.message}. ${error.detail}` : error.message);
  }
  const runway = found.data;
  const wind = describeWind(runway, sheet);
  const limit = heaviest(sheet, runway);
  const { value: mostLb = null, by = 'chart' } = limit.success ? limit.data : {};
  const most =
    mostLb !== null &&
    `Up to ${sheet.show(FIGURE.limitingWeight(mostLb))} (${LIMIT_NAMES[by].toLowerCase()})`;
  const weightLb = inputs.weightLb ?? mostLb;
  if (weightLb === null && limit.success) return unusable(`No charted weight fits. ${wind}`);
  const required = weightLb === null ? undefined : requiredLength(sheet, runway, weightLb);
  if (!required?.success)
    return unusable([OUTSIDE_CHARTED_DATA, most, wind].filter(Boolean).join('. '));

  const { requiredFt, governing } = required.data;
  const tooHeavy = exceeds(weightLb!, (mostLb ?? 0) + 0.01);
  const crosswind = exceedsCrosswind(sheet, runway);
  const capped = runway.headwindKt > chartedHeadwindKt(sheet, governing.kind, runway);
  const note = [
    describeMargin(sheet, requiredFt, availableFt),
    tooHeavy && failedClimb(sheet, runway, weightLb!),
    most,
    wind,
    crosswind && 'Above the demonstrated crosswind',
    capped && 'Credited up to the charted headwind',
    anyClimb && !runway.climb && 'Obstacle clearance not assessed',
    runway.slopePct === null && 'Slope unknown: the worse of ±1 %',
    end.headingEstimated && 'Heading estimated',
    isGrass(inputs.surface)
      ? 'Taken as grass'
      : end.surface === 'unknown' && 'Surface unknown: taken as paved',
  ];
  return {
    label,
    availableFt,
    requiredFt,
    level: tooHeavy
      ? 'danger'
      : (lengthLevel(required.data, availableFt) ?? (crosswind ? 'caution' : undefined)),
    note: note.filter(Boolean).join('. '),
  };
}

/** Every runway end in the same weather: at the inputs' weight, or with none, at the heaviest. */
export const runwayEnds =
  (use: RunwayUse) =>
  (inputs: RunwayCaseInputs, sheet: Worksheet, airfield: Airfield): RunwayBar[] | undefined => {
    const { runways } = airfield.airport;
    if (runways.length === 0) return undefined;
    // A component says nothing about any other end, unless it is calm.
    if ('headwindKt' in inputs && inputs.headwindKt !== 0) {
      sheet.flag(
        'note',
        'endsNeedDirection',
        'Give the wind by direction to compare every runway.',
      );
      return undefined;
    }
    const each = runways.map((end) => inputsFor(use, inputs, end, airfield));
    const anyClimb =
      use === 'takeoff' && each.some((one) => one.requiredFtPerNm ?? one.obstacle1HeightFt);
    return runways.map((end, index) => barOf(sheet.aside(), use, each[index]!, end, anyClimb));
  };
