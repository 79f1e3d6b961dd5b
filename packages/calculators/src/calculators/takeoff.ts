import { ok, outsideChart, type Refusal, type Result } from '@turboprop/domain';
import { ANTI_ICE, FLAP_WORDS, TAKEOFF_FLAPS, TAKEOFF_WEIGHT } from '../conditions/aircraft.ts';
import { airSection, fieldGroup } from '../conditions/atmosphere.ts';
import { lengthInput, runwayGroups } from '../conditions/runway.ts';
import { windRows } from '../conditions/surface-wind.ts';
import { row } from '../core/answer.ts';
import type { AircraftCalculator, Findings } from '../core/calculator.ts';
import { FIGURE, NOT_CHARTED } from '../core/figures.ts';
import { group } from '../core/input.ts';
import type { Worksheet } from '../core/worksheet.ts';
import { conditionsOf, requiredFt, type RunwayCase } from '../runway/distance.ts';
import { heaviest } from '../runway/limits.ts';
import { checkRunway, distanceRow } from '../runway/margin.ts';
import { runwayCaseOf, runwayOutputs, type RunwayCaseInputs } from '../runway/runway-case.ts';
import { runwayEnds } from '../runway/runway-ends.ts';
import { checkWeight } from '../runway/weight-limits.ts';
import { otherFlaps, whatCanITake } from '../runway/what-can-i-take.ts';
import { torqueRow } from './torque.ts';

/** A blank cell means too heavy for the day, so the refusal says what would do. */
function withWayOut(sheet: Worksheet, runway: RunwayCase, refusal: Refusal): Refusal {
  const { error } = refusal;
  if (error.kind !== 'outsideChart' || (error.input && error.input !== 'referenceFt')) {
    return refusal;
  }
  const usable = [runway.flaps, otherFlaps(runway)].flatMap((flaps) => {
    const limit = heaviest(sheet, { ...runway, flaps });
    if (!limit.success || limit.data.value === null) return [];
    return `${sheet.show(FIGURE.limitingWeight(limit.data.value))} with ${FLAP_WORDS[flaps]}`;
  });
  if (usable.length === 0) return refusal;
  return outsideChart(`${error.detail} The most you can take is ${usable.join(', or ')}.`);
}

/** The speeds, field length and torque of one takeoff, with every limit checked. */
export function takeOff(sheet: Worksheet, runway: RunwayCase, weightLb: number) {
  const conditions = conditionsOf(runway, weightLb);
  const field = requiredFt(sheet, runway, weightLb);
  if (!field.success) return withWayOut(sheet, runway, field);
  const speeds = sheet.read('takeoffSpeeds', runway, conditions, { output: 'v2Kt' });
  if (!speeds.success) return speeds;
  const { vrKt } = speeds.data;
  const v1Kt = Math.min(speeds.data.v1Kt, vrKt);
  const v2Kt = Math.max(speeds.data.v2Kt, vrKt);
  if (v1Kt !== speeds.data.v1Kt || v2Kt !== speeds.data.v2Kt) {
    sheet.step('Order of the speeds', () => 'V1 is held to at most VR, and V2 to at least VR.');
  }
  const fieldLengthFt = field.data;
  const bar = checkRunway(sheet, 'takeoff', fieldLengthFt, runway.availableFt);
  checkWeight(sheet, runway, weightLb);
  const torque = sheet.read('torque', { rating: 'takeoff', antiIce: runway.antiIce }, conditions);
  const torquePct = torque.success ? torque.data.torquePct : null;

  return ok({
    outputs: { v1Kt, vrKt, v2Kt, fieldLengthFt, torquePct, ...runwayOutputs(runway) },
    headline: [
      distanceRow(sheet, 'Field length', fieldLengthFt, runway.availableFt),
      row('V1', FIGURE.speed(v1Kt)),
      row('VR', FIGURE.speed(vrKt)),
      row('V2', FIGURE.speed(v2Kt)),
    ],
    torque:
      torquePct === null
        ? row('Takeoff torque', NOT_CHARTED)
        : torqueRow(sheet, 'Takeoff torque', torquePct),
    bar,
  });
}

export const takeoff: AircraftCalculator<RunwayCaseInputs & { weightLb: number }> = {
  kind: 'takeoff',
  title: 'Takeoff',
  summary: 'V1, VR, V2 and the field length, allowing for an engine failure',
  group: 'takeoff',
  tables: ['takeoff', 'takeoffSpeeds', 'takeoffSlope', 'takeoffWind'],
  form: [
    fieldGroup(),
    group('Aircraft', TAKEOFF_WEIGHT, TAKEOFF_FLAPS, ANTI_ICE),
    ...runwayGroups([lengthInput('takeoff')]),
  ],
  solve(inputs, sheet, airfield): Result<Findings> {
    const { weightLb } = inputs;
    const found = runwayCaseOf('takeoff', inputs, sheet);
    if (!found.success) return found;
    const runway = found.data;
    const run = takeOff(sheet, runway, weightLb);
    if (!run.success) return run;
    const { outputs, headline, torque, bar } = run.data;
    const limit = heaviest(sheet, runway);
    return ok({
      outputs: {
        ...outputs,
        maxWeightLb: limit.success ? limit.data.value : null,
        limitedBy: limit.success ? limit.data.by : 'chart',
        marginFt: bar ? bar.availableFt - outputs.fieldLengthFt : null,
      },
      headline,
      runway: bar,
      sections: [
        { title: 'Power and wind', rows: [torque, ...windRows(runway)] },
        whatCanITake(sheet, runway, weightLb, limit),
        airSection(runway),
      ],
      runwayEnds: runwayEnds(sheet, inputs, runway, airfield, weightLb),
    });
  },
};
