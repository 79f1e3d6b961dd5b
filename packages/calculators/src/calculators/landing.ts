import { ok, type Result } from '@turboprop/domain';
import { ANTI_ICE, LANDING_FLAPS, WEIGHT } from '../conditions/aircraft.ts';
import { airSection, fieldGroup } from '../conditions/atmosphere.ts';
import { lengthInput, runwayGroups } from '../conditions/runway.ts';
import { windRows } from '../conditions/surface-wind.ts';
import { row } from '../core/answer.ts';
import type { AircraftCalculator, Findings } from '../core/calculator.ts';
import { FIGURE } from '../core/figures.ts';
import { group } from '../core/input.ts';
import type { Worksheet } from '../core/worksheet.ts';
import { conditionsOf, landingDistances, type RunwayCase } from '../runway/distance.ts';
import { heaviest } from '../runway/limits.ts';
import { checkRunway, distanceRow } from '../runway/margin.ts';
import { runwayCaseOf, runwayOutputs, type RunwayCaseInputs } from '../runway/runway-case.ts';
import { runwayEnds } from '../runway/runway-ends.ts';
import { checkWeight } from '../runway/weight-limits.ts';
import { whatCanITake } from '../runway/what-can-i-take.ts';

const FACTORS = [
  ['× 1.15', 1.15],
  ['÷ 0.7', 1 / 0.7],
  ['÷ 0.6', 1 / 0.6],
] as const;

/** The speed and distances of one landing, with every limit checked. */
export function land(sheet: Worksheet, runway: RunwayCase, weightLb: number) {
  const distances = landingDistances(sheet, runway, weightLb);
  if (!distances.success) return distances;
  const speed = sheet.read('landingSpeeds', runway, conditionsOf(runway, weightLb));
  if (!speed.success) return speed;
  const bar = checkRunway(sheet, 'landing', distances.data.distanceFt, runway.availableFt);
  checkWeight(sheet, runway, weightLb);
  return ok({ ...distances.data, vrefKt: speed.data.vrefKt, bar });
}

export const landing: AircraftCalculator<RunwayCaseInputs & { weightLb: number }> = {
  kind: 'landing',
  title: 'Landing Distance',
  summary: 'VREF and the distance from 50 ft without reverse, with the usual factors',
  group: 'landing',
  tables: ['landing', 'landingSpeeds', 'landingSlope', 'landingWind'],
  form: [
    fieldGroup(),
    group('Aircraft', WEIGHT, LANDING_FLAPS, { ...ANTI_ICE, hint: 'For the go-around limits' }),
    ...runwayGroups([lengthInput('landing')]),
  ],
  solve(inputs, sheet, airfield): Result<Findings> {
    const { weightLb } = inputs;
    const found = runwayCaseOf('landing', inputs, sheet);
    if (!found.success) return found;
    const runway = found.data;
    const run = land(sheet, runway, weightLb);
    if (!run.success) return run;
    const { vrefKt, distanceFt, groundRollFt, bar } = run.data;
    const { availableFt } = runway;
    const limit = heaviest(sheet, runway);
    return ok({
      outputs: {
        vrefKt,
        distanceFt,
        groundRollFt,
        maxWeightLb: limit.success ? limit.data.value : null,
        limitedBy: limit.success ? limit.data.by : 'chart',
        marginFt: bar ? bar.availableFt - distanceFt : null,
        ...runwayOutputs(runway),
      },
      headline: [
        distanceRow(sheet, 'Distance from 50 ft', distanceFt, availableFt),
        row('VREF', FIGURE.leastSpeed(vrefKt)),
        row('Ground roll', FIGURE.runwayRequired(groundRollFt)),
      ],
      runway: bar,
      sections: [
        {
          title: 'Factored distance',
          rows: FACTORS.map(([label, factor]) =>
            distanceRow(sheet, label, distanceFt * factor, availableFt),
          ),
        },
        { title: 'Wind', rows: windRows(runway) },
        whatCanITake(sheet, runway, weightLb, limit),
        airSection(runway),
      ],
      runwayEnds: runwayEnds(sheet, inputs, runway, airfield, weightLb),
    });
  },
};
