import { OUTSIDE_CHARTED_DATA, type Runway } from '@turboprop/domain';
import { runwayOf, type RunwayInputs } from '../conditions/runway.ts';
import { describeWind } from '../conditions/surface-wind.ts';
import type { RunwayBar } from '../core/answer.ts';
import type { Airfield } from '../core/calculator.ts';
import { FIGURE } from '../core/figures.ts';
import type { Worksheet } from '../core/worksheet.ts';
import { chartedHeadwindKt, requiredFt, type RunwayCase } from './distance.ts';
import { heaviest } from './limits.ts';
import { describeMargin, marginLevel } from './margin.ts';
import { failedClimb } from './what-can-i-take.ts';

/** The inputs for one end of a runway. A component says nothing about any other end, unless calm. */
function inputsFor(inputs: RunwayInputs, end: Runway, variationDeg: number): RunwayInputs {
  const surface = end.surface === 'unpaved' ? 'unpaved' : inputs.surface;
  const common = { ...inputs, slopePct: end.slopePct, surface, capHeadwind: true };
  if ('headwindKt' in inputs) return common;
  return { ...common, runwayHeadingDeg: end.headingDeg, runwayNorth: 'true', variationDeg };
}

/** Every runway end in the same weather: at this weight, or with none, at the heaviest for each. */
export function runwayEnds(
  sheet: Worksheet,
  inputs: RunwayInputs,
  chosen: RunwayCase,
  airfield: Airfield | undefined,
  weightLb?: number,
): RunwayBar[] | undefined {
  if (!airfield?.airport.runways.length) return undefined;
  if ('headwindKt' in inputs && inputs.headwindKt !== 0) {
    sheet.flag('note', 'endsNeedDirection', 'Give the wind by direction to compare every runway.');
    return undefined;
  }
  const aside = sheet.aside();

  return airfield.airport.runways.map((end): RunwayBar => {
    const availableFt = chosen.use === 'takeoff' ? end.lengthFt : end.landingFt;
    const bar = { label: `Runway ${end.ident}`, availableFt };
    const unusable = (note: string) => ({
      ...bar,
      requiredFt: null,
      level: 'danger' as const,
      note,
    });
    const state = runwayOf(inputsFor(inputs, end, airfield.variationDeg), aside);
    if (!state.success) return unusable(`${OUTSIDE_CHARTED_DATA}: unpaved`);

    const runway = { ...chosen, ...state.data, availableFt };
    const wind = describeWind(runway, sheet);
    const limit = heaviest(aside, runway);
    const mostLb = limit.success ? limit.data.value : null;
    const takenLb = weightLb ?? mostLb;
    if (takenLb === null && limit.success) return unusable(`No charted weight fits. ${wind}`);
    const required = takenLb === null ? undefined : requiredFt(aside, runway, takenLb);
    if (!required?.success) return unusable(`${OUTSIDE_CHARTED_DATA}. ${wind}`);

    const tooHeavy = takenLb! > (mostLb ?? 0) + 0.01;
    const note = [
      describeMargin(sheet, required.data, availableFt),
      failedClimb(sheet, runway, takenLb!),
      mostLb !== null && `Up to ${sheet.show(FIGURE.limitingWeight(mostLb))}`,
      wind,
      runway.headwindKt > chartedHeadwindKt(sheet, runway) && 'Credited up to the charted headwind',
      end.slopePct === null && 'Slope unknown: the worse of ±1 %',
      end.headingEstimated && 'Heading estimated',
      end.surface === 'unknown' && 'Surface unknown: taken as paved',
    ];
    return {
      ...bar,
      requiredFt: required.data,
      level: tooHeavy ? 'danger' : marginLevel(required.data, availableFt),
      note: note.filter(Boolean).join('. '),
    };
  });
}
