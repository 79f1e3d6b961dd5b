import { ok, type Result, type RunwayUse } from '@turboprop/domain';
import { ANTI_ICE, FLAP_WORDS, LANDING_FLAPS, TAKEOFF_FLAPS } from '../conditions/aircraft.ts';
import { airSection, fieldGroup } from '../conditions/atmosphere.ts';
import { CLIMB_GROUPS } from '../conditions/climb-requirement.ts';
import { LANDING_FACTOR, lengthInput, runwayGroups, TAKEOFF_RULE } from '../conditions/runway.ts';
import { runwayWindRows } from '../conditions/surface-wind.ts';
import { row, type Section } from '../core/answer.ts';
import type { AircraftCalculator, Findings } from '../core/calculator.ts';
import { FIGURE } from '../core/figures.ts';
import { group, isGiven, type InputValues } from '../core/input.ts';
import type { Worksheet } from '../core/worksheet.ts';
import { climbAfterTakeoff } from '../runway/climb-section.ts';
import { heaviest, setBy } from '../runway/limits.ts';
import { checkRunway } from '../runway/margin.ts';
import { describeLandingFactor, requiredLength, ruleOf } from '../runway/required-length.ts';
import {
  runwayCaseOf,
  runwayOutputs,
  type RunwayCase,
  type RunwayCaseInputs,
} from '../runway/runway-case.ts';
import { runwayEnds } from '../runway/runway-ends.ts';
import { fitsWithoutGo, RULE_OFFER, takeoffDistances } from '../runway/takeoff-distances.ts';
import { weightLimit } from '../runway/weight-limits.ts';
import { limitRow, otherFlaps } from '../runway/what-can-i-take.ts';

/** Offers the accelerate-stop rule where it would allow more. */
function offerRule(sheet: Worksheet, runway: RunwayCase, maxWeightLb: number): void {
  const relaxed = heaviest(sheet, { ...runway, rule: 'accelerateStop' });
  const mostLb = (relaxed.success && relaxed.data.value) || 0;
  if (mostLb <= maxWeightLb || !fitsWithoutGo(sheet, runway, mostLb)) return;
  const most = sheet.show(FIGURE.limitingWeight(mostLb));
  sheet.flag('note', 'takeoffRuleOffered', `${RULE_OFFER} That would allow ${most}.`);
}

/** The takeoff at its limiting weight. */
function takeoffSections(sheet: Worksheet, runway: RunwayCase, maxWeightLb: number): Section[] {
  offerRule(sheet, runway, maxWeightLb);
  const distances = takeoffDistances(sheet, runway, maxWeightLb);
  const climb = climbAfterTakeoff(sheet, runway, maxWeightLb).section;
  return distances.success ? [distances.data.section, climb] : [climb];
}

const solveFor =
  (use: RunwayUse) =>
  (inputs: RunwayCaseInputs, sheet: Worksheet): Result<Findings> => {
    const found = runwayCaseOf(use, inputs, sheet);
    if (!found.success) return found;
    const runway = found.data;
    const limit = weightLimit(sheet, runway);
    if (!limit.success) return limit;
    const { maxWeightLb, limitedBy, section } = limit.data;
    const required = requiredLength(sheet.aside(), runway, maxWeightLb);
    // With no length, a landing's form has not asked for the flaps, the wind or the surface.
    const runwayMatters = use === 'takeoff' || runway.availableFt !== undefined;
    const other = { ...runway, flaps: otherFlaps(runway) };
    const otherLabel = `Heaviest, ${FLAP_WORDS[other.flaps]}`;
    const alternative = {
      title: 'Other flap setting',
      rows: [limitRow(otherLabel, heaviest(sheet, other), FIGURE.limitingWeight)],
    };
    return ok({
      outputs: {
        maxWeightLb,
        limitedBy,
        ...(use === 'takeoff' && { takeoffRule: ruleOf(sheet, runway) }),
        ...runwayOutputs(runway),
      },
      headline: [
        row(`Maximum ${use} weight`, FIGURE.limitingWeight(maxWeightLb), {
          note: [
            setBy(limitedBy),
            use === 'landing' && runwayMatters && describeLandingFactor(runway),
          ]
            .filter(Boolean)
            .join('. '),
        }),
      ],
      runway: required.success ? checkRunway(sheet, runway, required.data) : undefined,
      restsOn: required.success && runwayMatters ? required.data.governing.kind : undefined,
      sections: [
        section,
        ...(use === 'takeoff' ? takeoffSections(sheet, runway, maxWeightLb) : []),
        ...(runwayMatters
          ? [alternative, { title: 'Wind', rows: runwayWindRows(sheet, runway) }]
          : []),
        airSection(runway),
      ],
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
    group('Aircraft', TAKEOFF_FLAPS, ANTI_ICE, TAKEOFF_RULE),
    ...runwayGroups([lengthInput('takeoff')]),
    ...CLIMB_GROUPS,
  ],
  ends: runwayEnds('takeoff'),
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
    ...runwayGroups([lengthInput('landing'), { ...LANDING_FACTOR, when: hasRunway }], hasRunway),
    group('Aircraft', { ...LANDING_FLAPS, default: 'down', when: hasRunway }, ANTI_ICE),
  ],
  ends: (inputs, sheet, airfield) =>
    inputs.runwayLengthFt === undefined
      ? undefined
      : runwayEnds('landing')(inputs, sheet, airfield),
  solve: solveFor('landing'),
};
