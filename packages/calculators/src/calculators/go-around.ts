import { FT_PER_NM } from '@turboprop/aero';
import { ok } from '@turboprop/domain';
import {
  ANTI_ICE,
  checkLandingWeight,
  checkOperatingLimits,
  exceeds,
  WEIGHT,
} from '../conditions/aircraft.ts';
import {
  airOf,
  airOutputs,
  airSection,
  fieldGroup,
  type FieldInputs,
} from '../conditions/atmosphere.ts';
import { figure, row, type Figure, type Row } from '../core/answer.ts';
import type { AircraftCalculator } from '../core/calculator.ts';
import { FIGURE } from '../core/figures.ts';
import { group, number } from '../core/input.ts';
import type { Worksheet } from '../core/worksheet.ts';
import { LEAST_GRADIENT_PCT } from '../runway/limits.ts';
import { noteObstacles } from '../runway/margin.ts';

type GoAroundInputs = FieldInputs & { weightLb: number; antiIce: boolean };

function readClimb<K extends keyof typeof LEAST_GRADIENT_PCT>(
  kind: K,
  inputs: GoAroundInputs,
  sheet: Worksheet,
) {
  const { weightLb, antiIce } = inputs;
  const air = airOf(inputs, sheet);
  const curve = { along: 'weightLb', output: 'gradientPct' } as const;
  const climb = sheet.read(kind, { antiIce }, { ...air, weightLb }, curve);
  if (!climb.success) return climb;
  checkLandingWeight(sheet, weightLb);
  checkOperatingLimits(sheet, air);
  noteObstacles(sheet);
  return ok({ air, climb: climb.data });
}

/** A gradient against the least that is required, with a red flag if it falls short. */
function gradientRow(sheet: Worksheet, label: string, gradient: Figure, least: Figure): Row {
  const required = `the required ${sheet.show(least)}`;
  if (!exceeds(least.value, gradient.value)) {
    return row(label, gradient, { note: `Meets ${required}` });
  }
  const sinks = gradient.value < 0 ? ': the aircraft descends' : '';
  const message = `The gradient of ${sheet.show(gradient)} is below ${required}${sinks}.`;
  sheet.flag('danger', 'gradientNotMet', message);
  return row(label, gradient, { note: `Below ${required}`, level: 'danger' });
}

const againstRule = (sheet: Worksheet, kind: keyof typeof LEAST_GRADIENT_PCT, pct: number) =>
  gradientRow(sheet, 'Gradient', FIGURE.gradient(pct), FIGURE.percent(LEAST_GRADIENT_PCT[kind]));

export const balkedLanding: AircraftCalculator<GoAroundInputs> = {
  kind: 'balkedLanding',
  title: 'Balked Landing',
  summary: 'The climb on both engines with gear and flaps down, against 3.2 %',
  group: 'landing',
  tables: ['balkedLanding'],
  form: [fieldGroup(), group('Aircraft', WEIGHT, ANTI_ICE)],
  solve(inputs, sheet) {
    const read = readClimb('balkedLanding', inputs, sheet);
    if (!read.success) return read;
    const { air, climb } = read.data;
    return ok({
      outputs: { ...climb, rateFpm: climb.rateFpm ?? null, ...airOutputs(air) },
      headline: [
        againstRule(sheet, 'balkedLanding', climb.gradientPct),
        ...(climb.rateFpm === undefined
          ? []
          : [row('Rate of climb', FIGURE.climbRate(climb.rateFpm))]),
      ],
      sections: [airSection(air)],
    });
  },
};

export const approachClimb: AircraftCalculator<GoAroundInputs & { requiredFtPerNm?: number }> = {
  kind: 'approachClimb',
  title: 'Approach Climb Gradient',
  summary: 'The go-around on one engine, against 2.1 % and a procedure’s gradient',
  group: 'landing',
  tables: ['approachClimb'],
  form: [
    fieldGroup(),
    group('Aircraft', WEIGHT, ANTI_ICE),
    group(
      'Missed approach',
      number('requiredFtPerNm', 'Required gradient', 'climbGradient', {
        positive: true,
        anySize: true,
        optional: true,
      }),
    ),
  ],
  solve(inputs, sheet) {
    const read = readClimb('approachClimb', inputs, sheet);
    if (!read.success) return read;
    const { air, climb } = read.data;
    const ftPerNm = (climb.gradientPct / 100) * FT_PER_NM;
    const perNm = FIGURE.gradientPerNm(ftPerNm);
    sheet.step('Feet per mile', () => {
      const gradient = sheet.show(figure(climb.gradientPct, 'percent', { digits: 2 }));
      return `${gradient} of 6,076 ft = ${sheet.show(perNm)}, in still air.`;
    });
    const { requiredFtPerNm } = inputs;
    return ok({
      outputs: { ...climb, ftPerNm, ...airOutputs(air) },
      headline: [
        againstRule(sheet, 'approachClimb', climb.gradientPct),
        requiredFtPerNm === undefined
          ? row('In still air', perNm)
          : gradientRow(sheet, 'In still air', perNm, figure(requiredFtPerNm, 'climbGradient')),
      ],
      sections: [airSection(air)],
    });
  },
};
