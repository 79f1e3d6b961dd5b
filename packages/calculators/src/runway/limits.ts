import { isaTempC } from '@turboprop/aero';
import { ok, type Result } from '@turboprop/domain';
import { exceeds, isaLimitC } from '../conditions/aircraft.ts';
import type { Worksheet } from '../core/worksheet.ts';
import { assess, demandsOf } from './climb-out.ts';
import { readDistance } from './distance.ts';
import { termsOf } from './required-length.ts';
import { conditionsOf, type RunwayCase } from './runway-case.ts';
import { highest, passes, type Highest } from './search.ts';

export const LEAST_GRADIENT_PCT = { approachClimb: 2.1, balkedLanding: 3.2 };

export const LIMIT_NAMES = {
  structural: 'Structural limit',
  climb: 'One-engine climb',
  gradient: 'Required gradient',
  obstacle: 'Obstacle clearance',
  approachClimb: 'Approach climb',
  balkedLanding: 'Balked landing',
  field: 'Runway length',
  temperature: 'Temperature limit',
  chart: 'Edge of the chart',
};
export type LimitName = keyof typeof LIMIT_NAMES;
export type Limit = Highest<LimitName>;

/** The note under a figure that a limit has set. */
export const setBy = (limit: LimitName): string => `Set by: ${LIMIT_NAMES[limit].toLowerCase()}`;

export type ClimbLimit = 'climb' | 'gradient' | 'obstacle' | 'approachClimb' | 'balkedLanding';
/** The limits that are read from the tables, as against those that are a single figure. */
export type Requirement = ClimbLimit | 'field';

export function climbsOf({ use, climb }: RunwayCase): ClimbLimit[] {
  if (use === 'landing') return ['approachClimb', 'balkedLanding'];
  const climbs: ClimbLimit[] = ['climb'];
  if (climb?.gradient) climbs.push('gradient');
  if (climb?.obstacles.length) climbs.push('obstacle');
  return climbs;
}

/** With no runway length the distance must still be on the chart, or there is no figure to fly. */
const requirementsOf = (runway: RunwayCase): Requirement[] => [...climbsOf(runway), 'field'];

export const structuralLb = ({ airframe }: Worksheet, { use }: RunwayCase): number =>
  airframe.limits[`${use}Lb`];

/** How far a case is inside one part of a requirement, in that part's own unit. */
type Slack = (runway: RunwayCase, weightLb: number) => Result<number>;

function slacksOf(sheet: Worksheet, given: RunwayCase, requirement: Requirement): Slack[] {
  if (requirement === 'field') {
    return termsOf(sheet, given).map(({ kind, factor }) => (runway, weightLb) => {
      const read = readDistance(sheet, kind, runway, weightLb);
      return read.success
        ? ok((runway.availableFt ?? Infinity) - factor * read.data.distanceFt)
        : read;
    });
  }
  if (requirement === 'gradient' || requirement === 'obstacle') {
    return demandsOf(given)
      .filter(({ limit }) => limit === requirement)
      .map((demand) => (runway, weightLb) => {
        const found = assess(sheet, runway, weightLb, demand);
        return found.success ? ok(found.data.slackFt) : found;
      });
  }
  return [
    (runway, weightLb) => {
      const conditions = conditionsOf(runway, weightLb);
      if (requirement === 'climb') {
        const read = sheet.read('takeoffClimbWeight', runway, conditions);
        return read.success ? ok(read.data.maxWeightLb - weightLb) : read;
      }
      const read = sheet.read(requirement, runway, conditions);
      return read.success ? ok(read.data.gradientPct - LEAST_GRADIENT_PCT[requirement]) : read;
    },
  ];
}

export function meets(
  sheet: Worksheet,
  runway: RunwayCase,
  weightLb: number,
  requirement: Requirement,
): Result<boolean> {
  for (const slackOf of slacksOf(sheet, runway, requirement)) {
    const slack = slackOf(runway, weightLb);
    if (!passes(slack)) return slack.success ? ok(false) : slack;
  }
  return ok(true);
}

function lowestCharted(sheet: Worksheet, runway: RunwayCase, name: 'weightLb' | 'oatC') {
  const { axes } = sheet.chart(termsOf(sheet, runway)[0]!.kind, runway).table;
  return axes.find((axis) => axis.name === name)?.values[0];
}

/** The modelled climb limit stops at the model's heaviest weight, which a modification may exceed. */
function isTopOfClimbTable(sheet: Worksheet, runway: RunwayCase, { value, by }: Limit): boolean {
  if (by !== 'climb' || value === null || !sheet.isModelled('takeoffClimbWeight', runway))
    return false;
  const { data } = sheet.chart('takeoffClimbWeight', runway).table;
  return data.every((lb) => lb === null || lb < value + 1);
}

/** The heaviest weight that meets the requirements, and the limit that sets it. */
export function heaviest(
  sheet: Worksheet,
  runway: RunwayCase,
  requirements: readonly Requirement[] = requirementsOf(runway),
): Result<Limit> {
  const mostLb = structuralLb(sheet, runway);
  const checks = requirements.flatMap((name) =>
    slacksOf(sheet.aside(), runway, name).map((slack) => ({
      name,
      slackAt: (weightLb: number) => slack(runway, weightLb),
    })),
  );
  const lightestLb = lowestCharted(sheet, runway, 'weightLb') ?? mostLb;
  const limit = highest<LimitName>([lightestLb, mostLb], 'structural', checks);
  return limit.success && isTopOfClimbTable(sheet, runway, limit.data)
    ? ok({ ...limit.data, by: 'chart' })
    : limit;
}

/** Below any runway chart, for one that is drawn by ISA deviation. */
const COLDEST_C = -60;

/** The highest OAT at which this weight meets every requirement, and the limit that sets it. */
export function hottest(sheet: Worksheet, runway: RunwayCase, weightLb: number): Result<Limit> {
  if (exceeds(weightLb, structuralLb(sheet, runway))) return ok({ value: null, by: 'structural' });
  const { pressureAltitudeFt } = runway;
  const limitC = isaTempC(pressureAltitudeFt) + isaLimitC(sheet, pressureAltitudeFt);
  const checks = requirementsOf(runway).flatMap((name) =>
    slacksOf(sheet.aside(), runway, name).map((slack) => ({
      name,
      slackAt: (oatC: number) => slack({ ...runway, oatC }, weightLb),
    })),
  );
  const coldestC = lowestCharted(sheet, runway, 'oatC') ?? COLDEST_C;
  return highest<LimitName>([coldestC, limitC], 'temperature', checks);
}
