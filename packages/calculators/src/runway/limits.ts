import { isaTempC } from '@turboprop/aero';
import { ok, type Refusal, type Result } from '@turboprop/domain';
import { exceeds, isaLimitC } from '../conditions/aircraft.ts';
import type { Worksheet } from '../core/worksheet.ts';
import { conditionsOf, requiredFt, type RunwayCase } from './distance.ts';

export const LEAST_GRADIENT_PCT = { approachClimb: 2.1, balkedLanding: 3.2 };

export const LIMIT_NAMES = {
  structural: 'Structural limit',
  climb: 'One-engine climb',
  approachClimb: 'Approach climb',
  balkedLanding: 'Balked landing',
  field: 'Runway length',
  temperature: 'Temperature limit',
  chart: 'Edge of the chart',
};
export type LimitName = keyof typeof LIMIT_NAMES;

/** The note under a figure that a limit has set. */
export const setBy = (limit: LimitName): string => `Set by: ${LIMIT_NAMES[limit].toLowerCase()}`;

/** The limits that are read from the tables, as against those that are a single figure. */
export type Requirement = 'climb' | 'approachClimb' | 'balkedLanding' | 'field';

export const CLIMBS = { takeoff: ['climb'], landing: ['approachClimb', 'balkedLanding'] } as const;

/** With no runway length the distance must still be on the chart, or there is no figure to fly. */
const requirementsOf = ({ use }: RunwayCase): Requirement[] => [...CLIMBS[use], 'field'];

export const structuralLb = ({ airframe }: Worksheet, { use }: RunwayCase): number =>
  airframe.limits[`${use}Lb`];

export function meets(
  sheet: Worksheet,
  runway: RunwayCase,
  weightLb: number,
  requirement: Requirement,
): Result<boolean> {
  const conditions = conditionsOf(runway, weightLb);
  if (requirement === 'field') {
    const required = requiredFt(sheet, runway, weightLb);
    return required.success
      ? ok(!exceeds(required.data, runway.availableFt ?? Infinity))
      : required;
  }
  if (requirement === 'climb') {
    const climb = sheet.read('takeoffClimbWeight', runway, conditions);
    return climb.success ? ok(!exceeds(weightLb, climb.data.maxWeightLb)) : climb;
  }
  const climb = sheet.read(requirement, runway, conditions);
  if (!climb.success) return climb;
  return ok(!exceeds(LEAST_GRADIENT_PCT[requirement], climb.data.gradientPct));
}

/** What stands in the way: a limit, or the charts having no answer. */
type Obstacle = LimitName | Refusal;

function obstacleOf(
  sheet: Worksheet,
  runway: RunwayCase,
  weightLb: number,
  requirements: readonly Requirement[],
): Obstacle | undefined {
  let refusal: Refusal | undefined;
  for (const requirement of requirements) {
    const met = meets(sheet, runway, weightLb, requirement);
    if (!met.success) refusal ??= met;
    else if (!met.data) return requirement;
  }
  return refusal;
}

export interface Limit {
  /** Null where even the lowest charted value fails. */
  value: number | null;
  by: LimitName;
}

const COARSE_STEPS = 24;
const HUNDREDTHS = 100;

/**
 * The highest value that nothing stands in the way of, to 0.01. It steps down from the top before
 * it bisects, since a chart can be blank at either end. What it returns has itself been checked.
 */
function highest(
  [lowest, top]: [number, number],
  atTop: LimitName,
  obstacleAt: (value: number) => Obstacle | undefined,
): Result<Limit> {
  let above = obstacleAt(top);
  if (!above) return ok({ value: top, by: atTop });
  let named = typeof above === 'string' ? above : undefined;
  const least = Math.ceil(lowest * HUNDREDTHS);
  let high = Math.ceil(top * HUNDREDTHS);
  const stride = Math.max(1, Math.ceil((high - least) / COARSE_STEPS));
  let low: number | undefined;
  while (low === undefined ? high > least : high - low > 1) {
    const probe: number =
      low === undefined ? Math.max(least, high - stride) : Math.floor((low + high) / 2);
    const obstacle = obstacleAt(probe / HUNDREDTHS);
    if (!obstacle) low = probe;
    else [high, above] = [probe, obstacle];
    if (typeof obstacle === 'string') named = obstacle;
  }
  if (low !== undefined) {
    return ok({ value: low / HUNDREDTHS, by: typeof above === 'string' ? above : 'chart' });
  }
  return named ? ok({ value: null, by: named }) : (above as Refusal);
}

function lowestCharted(sheet: Worksheet, runway: RunwayCase, name: 'weightLb' | 'oatC') {
  const { axes } = sheet.performance.chart(runway.use, runway).table;
  return axes.find((axis) => axis.name === name)?.values[0];
}

/** The heaviest weight that meets the requirements, and the limit that sets it. */
export function heaviest(
  sheet: Worksheet,
  runway: RunwayCase,
  requirements: readonly Requirement[] = requirementsOf(runway),
): Result<Limit> {
  const aside = sheet.aside();
  const mostLb = structuralLb(sheet, runway);
  return highest(
    [lowestCharted(sheet, runway, 'weightLb') ?? mostLb, mostLb],
    'structural',
    (weightLb) => obstacleOf(aside, runway, weightLb, requirements),
  );
}

/** Below any runway chart, for one that is drawn by ISA deviation. */
const COLDEST_C = -60;

/** The highest OAT at which this weight meets every requirement, and the limit that sets it. */
export function hottest(sheet: Worksheet, runway: RunwayCase, weightLb: number): Result<Limit> {
  if (exceeds(weightLb, structuralLb(sheet, runway))) return ok({ value: null, by: 'structural' });
  const aside = sheet.aside();
  const { pressureAltitudeFt } = runway;
  const limitC = isaTempC(pressureAltitudeFt) + isaLimitC(sheet, pressureAltitudeFt);
  const requirements = requirementsOf(runway);
  const coldestC = lowestCharted(sheet, runway, 'oatC') ?? COLDEST_C;
  return highest([coldestC, limitC], 'temperature', (oatC) =>
    obstacleOf(aside, { ...runway, oatC }, weightLb, requirements),
  );
}
