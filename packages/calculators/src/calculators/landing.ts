import { ok, type Result } from '@turboprop/domain';
import { ANTI_ICE, LANDING_FLAPS, WEIGHT } from '../conditions/aircraft.ts';
import { airSection, fieldGroup } from '../conditions/atmosphere.ts';
import { LANDING_FACTOR, lengthInput, runwayGroups } from '../conditions/runway.ts';
import { runwayWindRows } from '../conditions/surface-wind.ts';
import { row, type Row, type Section } from '../core/answer.ts';
import type { AircraftCalculator, Findings } from '../core/calculator.ts';
import { FIGURE, NOT_CHARTED } from '../core/figures.ts';
import { group } from '../core/input.ts';
import type { Worksheet } from '../core/worksheet.ts';
import { groundRollFt, type Distance } from '../runway/distance.ts';
import { heaviest } from '../runway/limits.ts';
import { checkRunway, distanceRow } from '../runway/margin.ts';
import { describeLandingFactor, landingMargin, requiredLength } from '../runway/required-length.ts';
import {
  conditionsOf,
  runwayCaseOf,
  runwayOutputs,
  type RunwayCase,
  type RunwayCaseInputs,
} from '../runway/runway-case.ts';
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
  const required = requiredLength(sheet, runway, weightLb);
  if (!required.success) return required;
  const distance = required.data.distances.landing!;
  const rollFt = groundRollFt(sheet, distance);
  const speed = sheet.read('landingSpeeds', runway, conditionsOf(runway, weightLb));
  if (!speed.success) return speed;
  const bar = checkRunway(sheet, runway, required.data);
  checkWeight(sheet, runway, weightLb);
  const { requiredFt } = required.data;
  return ok({ distance, requiredFt, rollFt, vrefKt: speed.data.vrefKt, bar });
}

const lengthRow = (label: string, ft: number | null): Row[] =>
  ft === null ? [] : [row(label, FIGURE.runwayRequired(ft))];

/** Slope, wind and surface lengthen it in the same proportion as the landing without reverse. */
function withReverse(sheet: Worksheet, runway: RunwayCase, weightLb: number, without: Distance) {
  const title = 'With reverse, for information';
  const level = { ...conditionsOf(runway, weightLb), headwindKt: 0, slopePct: 0 };
  const plain = sheet.aside().read('landing', runway, level);
  const read = plain.success
    ? sheet.read('landingReverse', runway, level, { along: 'oatC' })
    : plain;
  if (!plain.success || !read.success) {
    const section = { title, rows: [row('With reverse, from 50 ft', NOT_CHARTED)] };
    return { outputs: { reverseDistanceFt: null, reverseRollFt: null }, section };
  }
  const { distanceFt: chartedFt, groundRollFt: chartedRollFt } = read.data;
  const distanceFt = (chartedFt * without.distanceFt) / plain.data.distanceFt;
  const rollFt = groundRollFt(sheet.aside(), { ...without, chartedFt, chartedRollFt, distanceFt });
  const modelled =
    sheet.isModelled('landingReverse', runway) && !sheet.isModelled('landing', runway);
  const note = `${modelled ? 'Modelled. ' : ''}No limit counts on reverse`;
  const rows = [
    row('With reverse, from 50 ft', FIGURE.runwayRequired(distanceFt), { note }),
    ...lengthRow('Its ground roll', rollFt),
  ];
  return {
    outputs: { reverseDistanceFt: distanceFt, reverseRollFt: rollFt },
    section: { title, rows },
  };
}

/** A runway condition code's factor has its margin, so the usual ones are not laid on top of it. */
function factorSection(sheet: Worksheet, runway: RunwayCase, distance: Distance): Section {
  const { surface, availableFt } = runway;
  if (surface && surface.bareFactor !== surface.factor) {
    return {
      title: 'Before the code’s factor',
      rows: lengthRow('Dry, unfactored', distance.dryFt),
    };
  }
  return {
    title: 'Factored distance',
    rows: FACTORS.map(([label, factor]) =>
      distanceRow(sheet, label, distance.distanceFt * factor, availableFt),
    ),
  };
}

export const landing: AircraftCalculator<RunwayCaseInputs & { weightLb: number }> = {
  kind: 'landing',
  title: 'Landing Distance',
  summary: 'VREF and the distance from 50 ft, by surface or condition code, with the usual factors',
  group: 'landing',
  tables: ['landing', 'landingSpeeds', 'landingSlope', 'landingWind'],
  form: [
    fieldGroup(),
    group('Aircraft', WEIGHT, LANDING_FLAPS, { ...ANTI_ICE, hint: 'For the go-around limits' }),
    ...runwayGroups([lengthInput('landing'), LANDING_FACTOR]),
  ],
  ends: runwayEnds('landing'),
  solve(inputs, sheet): Result<Findings> {
    const { weightLb } = inputs;
    const found = runwayCaseOf('landing', inputs, sheet);
    if (!found.success) return found;
    const runway = found.data;
    const run = land(sheet, runway, weightLb);
    if (!run.success) return run;
    const { vrefKt, distance, requiredFt, rollFt, bar } = run.data;
    const { distanceFt } = distance;
    const reverse = withReverse(sheet, runway, weightLb, distance);
    const limit = heaviest(sheet, runway);
    const factored = landingMargin(runway) > 1;
    const note = [bar?.note, describeLandingFactor(runway)].filter(Boolean).join('. ');
    return ok({
      outputs: {
        vrefKt,
        distanceFt,
        groundRollFt: rollFt,
        requiredFt,
        landingFactor: runway.landingFactor,
        ...reverse.outputs,
        maxWeightLb: limit.success ? limit.data.value : null,
        limitedBy: limit.success ? limit.data.by : 'chart',
        marginFt: bar ? bar.availableFt - requiredFt : null,
        ...runwayOutputs(runway),
      },
      headline: [
        row(factored ? 'Runway needed' : 'Distance from 50 ft', FIGURE.runwayRequired(requiredFt), {
          ...(note && { note }),
          level: bar?.level,
        }),
        row('VREF', FIGURE.leastSpeed(vrefKt)),
        ...lengthRow('Distance from 50 ft', factored ? distanceFt : null),
        ...lengthRow('Ground roll', rollFt),
      ],
      runway: bar,
      sections: [
        factorSection(sheet, runway, distance),
        reverse.section,
        { title: 'Wind', rows: runwayWindRows(sheet, runway) },
        whatCanITake(sheet, runway, weightLb, limit),
        airSection(runway),
      ],
    });
  },
};
