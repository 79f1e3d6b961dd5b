import { ok, outsideChart, type Result } from '@turboprop/domain';
import { checkLandingWeight, checkTakeoffWeight, flagOverweight } from '../conditions/aircraft.ts';
import { row, type Section } from '../core/answer.ts';
import { FIGURE } from '../core/figures.ts';
import type { Worksheet } from '../core/worksheet.ts';
import {
  climbsOf,
  heaviest,
  LIMIT_NAMES,
  meets,
  setBy,
  structuralLb,
  type LimitName,
  type Requirement,
} from './limits.ts';
import type { RunwayCase } from './runway-case.ts';
import { limitRow } from './what-can-i-take.ts';

const CLIMB_LIMITS = {
  climb: { code: 'aboveClimbLimit', name: 'climb-limited takeoff weight' },
  gradient: { code: 'gradientNotMet', name: 'gradient-limited weight' },
  obstacle: { code: 'obstacleNotCleared', name: 'obstacle-limited weight' },
  approachClimb: { code: 'aboveApproachClimbLimit', name: 'approach-climb limit' },
  balkedLanding: { code: 'aboveBalkedLandingLimit', name: 'balked-landing limit' },
} as const;

/** Flags a weight above the structural limit or above any climb limit. */
export function checkWeight(sheet: Worksheet, runway: RunwayCase, weightLb: number): void {
  (runway.use === 'takeoff' ? checkTakeoffWeight : checkLandingWeight)(sheet, weightLb);
  for (const requirement of climbsOf(runway)) {
    const { code, name } = CLIMB_LIMITS[requirement];
    const met = meets(sheet, runway, weightLb, requirement);
    if (met.success && met.data) continue;
    if (!met.success) {
      const message = `The ${name} is not charted for these conditions, so it may not be met.`;
      sheet.flag('danger', code, message);
      continue;
    }
    const limit = heaviest(sheet, runway, [requirement]);
    const { value = null, by = 'chart' } = limit.success ? limit.data : {};
    if (value === null) sheet.flag('danger', code, `Every charted weight is above the ${name}.`);
    else if (
      by === 'structural' ||
      !flagOverweight(sheet, weightLb, { code, name, limit: FIGURE.limitingWeight(value) })
    ) {
      sheet.flag('danger', code, `Weight is above the ${name}.`);
    }
  }
}

interface WeightLimit {
  maxWeightLb: number;
  limitedBy: LimitName;
  section: Section;
}

/** The least of all the limits, with each one beside it and the readings at that weight. */
export function weightLimit(sheet: Worksheet, runway: RunwayCase): Result<WeightLimit> {
  const hasLength = runway.availableFt !== undefined;
  const requirements: Requirement[] = climbsOf(runway);
  if (hasLength || runway.use === 'takeoff') requirements.push('field');
  const limit = heaviest(sheet, runway, requirements);
  if (!limit.success) return limit;
  const { value: maxWeightLb, by: limitedBy } = limit.data;
  if (maxWeightLb === null) {
    const name = LIMIT_NAMES[limitedBy].toLowerCase();
    return outsideChart(`Even the lightest charted weight is too heavy for the ${name}.`, {
      input: limitedBy === 'field' ? 'runwayLengthFt' : 'weightLb',
    });
  }

  // A takeoff's distances and gradients are shown, with their working, in sections of their own.
  const unshown: Requirement[] = runway.use === 'takeoff' ? ['climb'] : requirements;
  for (const requirement of unshown) meets(sheet, runway, maxWeightLb, requirement);
  sheet.step('Limiting weight', () => {
    const weight = sheet.show(FIGURE.weight(maxWeightLb));
    return `The tables are read at ${weight}, the heaviest weight that meets every limit.`;
  });
  if (!hasLength) sheet.flag('note', 'noRunwayLength', 'Runway length not assessed');

  const rows = requirements
    .filter((requirement) => hasLength || requirement !== 'field')
    .map((requirement) => {
      const own = heaviest(sheet, runway, [requirement]);
      const label = LIMIT_NAMES[requirement];
      if (own.success && own.data.by === 'structural') return row(label, 'Not limiting');
      const shown = limitRow(label, own, FIGURE.limitingWeight);
      return shown.note === setBy(requirement) ? { ...shown, note: undefined } : shown;
    });
  const structural = row(
    LIMIT_NAMES.structural,
    FIGURE.limitingWeight(structuralLb(sheet, runway)),
  );
  return ok({ maxWeightLb, limitedBy, section: { title: 'Limits', rows: [structural, ...rows] } });
}
