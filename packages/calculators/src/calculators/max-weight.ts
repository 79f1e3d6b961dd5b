import { ok, type Result, type RunwayUse } from '@turboprop/domain';
import { ANTI_ICE, FLAP_WORDS, LANDING_FLAPS, TAKEOFF_FLAPS } from '../conditions/aircraft.ts';
import { airSection, fieldGroup } from '../conditions/atmosphere.ts';
import { lengthInput, runwayGroups } from '../conditions/runway.ts';
import { windRows } from '../conditions/surface-wind.ts';
import { row } from '../core/answer.ts';
import type { AircraftCalculator, Airfield, Findings } from '../core/calculator.ts';
import { FIGURE } from '../core/figures.ts';
import { group, isGiven, type InputValues } from '../core/input.ts';
import type { Worksheet } from '../core/worksheet.ts';
import { requiredFt } from '../runway/distance.ts';
import { heaviest, setBy } from '../runway/limits.ts';
import { checkRunway } from '../runway/margin.ts';
import { runwayCaseOf, runwayOutputs, type RunwayCaseInputs } from '../runway/runway-case.ts';
import { runwayEnds } from '../runway/runway-ends.ts';
import { weightLimit } from '../runway/weight-limits.ts';
import { limitRow, otherFlaps } from '../runway/what-can-i-take.ts';

const solveFor =
  (use: RunwayUse) =>
  (inputs: RunwayCaseInputs, sheet: Worksheet, airfield?: Airfield): Result<Findings> => {
    const found = runwayCaseOf(use, inputs, sheet);
    if (!found.success) return found;
    const runway = found.data;
    const limit = weightLimit(sheet, runway);
    if (!limit.success) return limit;
    const { maxWeightLb, limitedBy, section } = limit.data;
    const required = requiredFt(sheet.aside(), runway, maxWeightLb);
    // With no length, a landing's form has not asked for the flaps, the wind or the surface.
    const runwayMatters = use === 'takeoff' || runway.availableFt !== undefined;
    const other = { ...runway, flaps: otherFlaps(runway) };
    const otherLabel = `Heaviest, ${FLAP_WORDS[other.flaps]}`;
    const alternative = {
      title: 'Other flap setting',
      rows: [limitRow(otherLabel, heaviest(sheet, other), FIGURE.limitingWeight)],
    };
    return ok({
      outputs: { maxWeightLb, limitedBy, ...runwayOutputs(runway) },
      headline: [
        row(`Maximum ${use} weight`, FIGURE.limitingWeight(maxWeightLb), {
          note: setBy(limitedBy),
        }),
      ],
      runway: required.success
        ? checkRunway(sheet, use, required.data, runway.availableFt)
        : undefined,
      sections: [
        section,
        ...(runwayMatters ? [alternative, { title: 'Wind', rows: windRows(runway) }] : []),
        airSection(runway),
      ],
      runwayEnds: runwayMatters ? runwayEnds(sheet, inputs, runway, airfield) : undefined,
    });
  };

export const maxTakeoffWeight: AircraftCalculator<RunwayCaseInputs> = {
  kind: 'maxTakeoffWeight',
  title: 'What Can I Take?',
  summary: 'The heaviest takeoff weight, the limit that sets it, and every runway end at once',
  group: 'takeoff',
  tables: ['takeoff', 'takeoffClimbWeight', 'takeoffSlope', 'takeoffWind'],
  form: [
    fieldGroup(),
    group('Aircraft', TAKEOFF_FLAPS, ANTI_ICE),
    ...runwayGroups([lengthInput('takeoff')]),
  ],
  solve: solveFor('takeoff'),
};

const hasRunway = (values: InputValues) => isGiven(values.runwayLengthFt);

export const maxLandingWeight: AircraftCalculator<RunwayCaseInputs> = {
  kind: 'maxLandingWeight',
  title: 'Maximum Landing Weight',
  summary: 'The least of the structural, approach-climb, balked-landing and runway limits',
  group: 'landing',
  tables: ['approachClimb', 'balkedLanding', 'landingSlope', 'landingWind'],
  selectors: { flaps: 'down' },
  form: [
    fieldGroup(),
    ...runwayGroups([lengthInput('landing')], hasRunway),
    group('Aircraft', { ...LANDING_FLAPS, default: 'down', when: hasRunway }, ANTI_ICE),
  ],
  solve: solveFor('landing'),
};
