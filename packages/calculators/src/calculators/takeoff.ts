import { ok, outsideChart, type Refusal, type Result, type TableKind } from '@turboprop/domain';
import { ANTI_ICE, FLAP_WORDS, TAKEOFF_FLAPS, TAKEOFF_WEIGHT } from '../conditions/aircraft.ts';
import { airSection, fieldGroup } from '../conditions/atmosphere.ts';
import { CLIMB_GROUPS } from '../conditions/climb-requirement.ts';
import { lengthInput, runwayGroups, TAKEOFF_RULE } from '../conditions/runway.ts';
import { runwayWindRows } from '../conditions/surface-wind.ts';
import { row, type Row, type RunwayBar } from '../core/answer.ts';
import type { AircraftCalculator, Findings } from '../core/calculator.ts';
import { FIGURE, NOT_CHARTED } from '../core/figures.ts';
import { group } from '../core/input.ts';
import type { Worksheet } from '../core/worksheet.ts';
import { climbAfterTakeoff } from '../runway/climb-section.ts';
import { heaviest } from '../runway/limits.ts';
import { checkRunway } from '../runway/margin.ts';
import { ruleOf, type RequiredLength } from '../runway/required-length.ts';
import {
  conditionsOf,
  runwayCaseOf,
  runwayOutputs,
  type RunwayCase,
  type RunwayCaseInputs,
} from '../runway/runway-case.ts';
import { runwayEnds } from '../runway/runway-ends.ts';
import { fitsWithoutGo, RULE_OFFER, takeoffDistances } from '../runway/takeoff-distances.ts';
import { checkWeight } from '../runway/weight-limits.ts';
import { otherFlaps, whatCanITake } from '../runway/what-can-i-take.ts';
import { torqueRow } from './torque.ts';

/** A blank cell means too heavy for the day, so the refusal says what would do. */
function withWayOut(
  sheet: Worksheet,
  runway: RunwayCase,
  weightLb: number,
  refusal: Refusal,
): Refusal {
  const { error } = refusal;
  if (error.kind !== 'outsideChart' || (error.input && error.input !== 'referenceFt')) {
    return refusal;
  }
  const usable = [runway.flaps, otherFlaps(runway)].flatMap((flaps) => {
    const limit = heaviest(sheet, { ...runway, flaps });
    if (!limit.success || limit.data.value === null) return [];
    return `${sheet.show(FIGURE.limitingWeight(limit.data.value))} with ${FLAP_WORDS[flaps]}`;
  });
  const waysOut = [
    usable.length > 0 && `The most you can take is ${usable.join(', or ')}.`,
    fitsWithoutGo(sheet, runway, weightLb) && RULE_OFFER,
  ].filter(Boolean);
  return waysOut.length === 0 ? refusal : outsideChart([error.detail, ...waysOut].join(' '));
}

/** The length that the rule asks for, with its margin and the distance that sets it. */
function lengthRow(
  sheet: Worksheet,
  runway: RunwayCase,
  required: RequiredLength,
  bar?: RunwayBar,
): Row {
  const { kind, name } = required.governing;
  const afterFailure = kind === 'accelerateGo' || kind === 'accelerateStop';
  const setBy =
    kind === 'takeoff'
      ? 'Allows for an engine failure'
      : `Set by ${name}${afterFailure ? ', with an engine failure at V1' : ''}`;
  return row(
    ruleOf(sheet, runway) === 'fieldLength' ? 'Field length' : 'Runway needed',
    FIGURE.runwayRequired(required.requiredFt),
    { note: bar ? `${bar.note}. ${setBy}` : setBy, level: bar?.level },
  );
}

/** The speeds, distances, climb and torque of one takeoff, with every limit checked. */
export function takeOff(sheet: Worksheet, runway: RunwayCase, weightLb: number) {
  const conditions = conditionsOf(runway, weightLb);
  const distances = takeoffDistances(sheet, runway, weightLb);
  if (!distances.success) return withWayOut(sheet, runway, weightLb, distances);
  const speeds = sheet.read('takeoffSpeeds', runway, conditions, { output: 'v2Kt' });
  if (!speeds.success) return speeds;
  const { vrKt } = speeds.data;
  const v1Kt = Math.min(speeds.data.v1Kt, vrKt);
  const v2Kt = Math.max(speeds.data.v2Kt, vrKt);
  if (v1Kt !== speeds.data.v1Kt || v2Kt !== speeds.data.v2Kt) {
    sheet.step('Order of the speeds', () => 'V1 is held to at most VR, and V2 to at least VR.');
  }
  const { required } = distances.data;
  const bar = checkRunway(sheet, runway, required);
  if (bar?.level === 'danger' && fitsWithoutGo(sheet, runway, weightLb)) {
    sheet.flag('note', 'takeoffRuleOffered', RULE_OFFER);
  }
  const climb = climbAfterTakeoff(sheet, runway, weightLb);
  checkWeight(sheet, runway, weightLb);
  const torque = sheet.read('torque', { rating: 'takeoff', antiIce: runway.antiIce }, conditions);
  const torquePct = torque.success ? torque.data.torquePct : null;

  return ok({
    outputs: {
      v1Kt,
      vrKt,
      v2Kt,
      ...distances.data.outputs,
      ...climb.outputs,
      torquePct,
      ...runwayOutputs(runway),
    },
    headline: [
      lengthRow(sheet, runway, required, bar),
      row('V1', FIGURE.speed(v1Kt)),
      row('VR', FIGURE.speed(vrKt)),
      row('V2', FIGURE.speed(v2Kt)),
    ],
    torque:
      torquePct === null
        ? row('Takeoff torque', NOT_CHARTED)
        : torqueRow(sheet, 'Takeoff torque', torquePct),
    bar,
    sections: [distances.data.section, climb.section],
    restsOn: required.governing.kind,
  });
}

export const TAKEOFF_TABLES: TableKind[] = [
  'takeoff',
  'takeoffSpeeds',
  'takeoffSlope',
  'takeoffWind',
];

export const takeoff: AircraftCalculator<RunwayCaseInputs & { weightLb: number }> = {
  kind: 'takeoff',
  title: 'Takeoff',
  summary: 'V1, VR, V2, the four takeoff distances and the climb over obstacles',
  group: 'takeoff',
  tables: TAKEOFF_TABLES,
  form: [
    fieldGroup(),
    group('Aircraft', TAKEOFF_WEIGHT, TAKEOFF_FLAPS, ANTI_ICE, TAKEOFF_RULE),
    ...runwayGroups([lengthInput('takeoff')]),
    ...CLIMB_GROUPS,
  ],
  ends: runwayEnds('takeoff'),
  solve(inputs, sheet): Result<Findings> {
    const { weightLb } = inputs;
    const found = runwayCaseOf('takeoff', inputs, sheet);
    if (!found.success) return found;
    const runway = found.data;
    const run = takeOff(sheet, runway, weightLb);
    if (!run.success) return run;
    const { outputs, headline, torque, bar, sections, restsOn } = run.data;
    const limit = heaviest(sheet, runway);
    return ok({
      outputs: {
        ...outputs,
        maxWeightLb: limit.success ? limit.data.value : null,
        limitedBy: limit.success ? limit.data.by : 'chart',
        marginFt: bar ? bar.availableFt - outputs.requiredFt : null,
      },
      headline,
      runway: bar,
      restsOn,
      sections: [
        ...sections,
        { title: 'Power and wind', rows: [torque, ...runwayWindRows(sheet, runway)] },
        whatCanITake(sheet, runway, weightLb, limit),
        airSection(runway),
      ],
    });
  },
};
