import { formatNumber, formatQuantity } from '@turboprop/aero';
import {
  DEFAULT_FUEL_POLICY,
  invalid,
  ok,
  outsideChart,
  type FuelPolicy,
  type Result,
  type UnitPrefs,
} from '@turboprop/domain';
import { describeCorrection, type Chart, type Performance } from '@turboprop/tables';
import { ARRIVAL_FUEL_LB, type Trip } from './trip.ts';

const RESERVE_ALTITUDE_FT = 10_000;
/** Above the destination: the approach is flown here, and the reserve no lower. */
const CIRCUIT_HEIGHT_FT = 1500;

type Power = FuelPolicy['reservePower'];

const POWER_WORDS: Record<Power, string> = {
  normal: 'normal cruise power',
  holding: 'holding power',
};

/** Some minutes of flight at one power, and what their fuel was worked out from. */
export interface Allowance {
  fuelLb: number;
  minutes: number;
  power: Power;
  altitudeFt: number;
  weightLb: number;
  fuelFlowLbPerHr: number;
  /** Whether a learned flow above the table's raised it. */
  learned: boolean;
  /** Axes on which the manual's note stood in for a value below the chart. */
  heldAxes: string[];
}

/** One figure for all levels. */
export interface Reserve extends Allowance {
  /** Whether the policy's least landing fuel is the greater, and so is the reserve. */
  byLeastLanding: boolean;
}

export interface FuelBudget {
  reserve: Reserve;
  approach?: Allowance;
  /** What must be left at the destination: approach, alternate, reserve and extra fuel. */
  keptLb: number;
  /** Contingency as a share of the trip: 0.05 is 5 %. */
  contingencyShare: number;
  /** A trip may burn exactly this. */
  maxTripFuelLb: number;
}

/** What the policy's figures depend on. A load sheet has these, though it has no route. */
type PolicyCase = Pick<
  Trip,
  'performance' | 'zeroFuelWeightLb' | 'fuelPolicy' | 'factors' | 'units'
>;

export const policyOf = ({ fuelPolicy }: Pick<Trip, 'fuelPolicy'>): FuelPolicy =>
  fuelPolicy ?? DEFAULT_FUEL_POLICY;

/** Anti-ice lowers the flow at normal power, and must not shrink the reserve. */
export const allowanceChart = (performance: Performance, power: Power) =>
  power === 'holding'
    ? performance.chart('holding', { antiIce: false })
    : performance.chart('cruise', { mode: 'normal', antiIce: false });

/** The charts that a trip's policy reads. */
export function policyCharts(trip: PolicyCase) {
  const { reservePower, approachMin } = policyOf(trip);
  const powers: Power[] = approachMin > 0 ? [reservePower, 'holding'] : [reservePower];
  return powers.map((power) => allowanceChart(trip.performance, power));
}

/** The factor that undoes a correction which lowers this chart's fuel flow, or else 1. */
function undoThrift({ tail }: Performance, { corrections }: Chart): number {
  const by = tail.corrections?.fuelFlowPct?.by ?? 0;
  if (by >= 0) return 1;
  const lowering = describeCorrection('fuelFlowPct', by);
  return corrections.some(({ words, applied }) => applied && words === lowering)
    ? 1 / (1 + by / 100)
    : 1;
}

function allow(
  trip: PolicyCase,
  name: string,
  minutes: number,
  power: Power,
  altitudeFt: number,
): Result<Allowance> {
  const weightLb = trip.zeroFuelWeightLb + ARRIVAL_FUEL_LB;
  const chart = allowanceChart(trip.performance, power);
  const reading = chart.lookUp(
    { pressureAltitudeFt: altitudeFt, isaDevC: 0, weightLb },
    trip.units,
  );
  if (!reading.success) {
    const { error } = reading;
    return 'detail' in error
      ? outsideChart(`The ${name} cannot be worked out. ${error.detail}`)
      : reading;
  }
  // Neither a correction nor a learned flow takes an allowance under the tables' own.
  const least = undoThrift(trip.performance, chart);
  const factor = Math.max(least, trip.factors?.flow ?? 1);
  const fuelFlowLbPerHr = reading.data.values.fuelFlowLbPerHr * factor;
  return ok({
    fuelLb: (fuelFlowLbPerHr * minutes) / 60,
    minutes,
    power,
    altitudeFt,
    weightLb,
    fuelFlowLbPerHr,
    learned: factor > least,
    heldAxes: reading.data.heldAxes,
  });
}

/** What the policy alone asks for. */
function applyPolicy(
  trip: PolicyCase,
  arrivalFt: number,
): Result<Omit<FuelBudget, 'maxTripFuelLb'>> {
  const { reserveMin, reservePower, leastLandingLb, contingencyPct, approachMin } = policyOf(trip);
  const circuitFt = arrivalFt + CIRCUIT_HEIGHT_FT;
  const reserveFt = Math.max(RESERVE_ALTITUDE_FT, circuitFt);
  const flown = allow(trip, 'reserve', reserveMin, reservePower, reserveFt);
  if (!flown.success) return flown;
  const approach =
    approachMin > 0 ? allow(trip, 'approach fuel', approachMin, 'holding', circuitFt) : undefined;
  if (approach && !approach.success) return approach;
  const fuelLb = Math.max(flown.data.fuelLb, leastLandingLb);
  return ok({
    reserve: { ...flown.data, fuelLb, byLeastLanding: fuelLb > flown.data.fuelLb },
    approach: approach?.data,
    keptLb: fuelLb + (approach?.data.fuelLb ?? 0),
    contingencyShare: contingencyPct / 100,
  });
}

/** Only the most that the trip may burn depends on the fuel on board. */
export const budgetWith = (
  { fuelLb, taxiFuelLb }: Trip,
  { reserve, approach, keptLb, contingencyShare }: Omit<FuelBudget, 'maxTripFuelLb'>,
): FuelBudget => ({
  reserve,
  approach,
  keptLb,
  contingencyShare,
  maxTripFuelLb: (fuelLb - taxiFuelLb - keptLb) / (1 + contingencyShare),
});

export function budgetFuel(trip: Trip): Result<FuelBudget> {
  if (trip.taxiFuelLb > trip.fuelLb) {
    return invalid('Taxi fuel is more than the fuel on board.', 'taxiFuelLb');
  }
  const policy = applyPolicy(trip, trip.survey.arrivalFt);
  if (!policy.success) return policy;
  const { reserve, approach, contingencyShare } = policy.data;
  const keptLb = policy.data.keptLb + (trip.alternate?.fuelLb ?? 0) + trip.cruise.extraFuelLb;
  return ok(budgetWith(trip, { reserve, approach, keptLb, contingencyShare }));
}

/** The fuel on board that a trip which burns this does not need. Negative when it is short. */
export const marginLb = (budget: FuelBudget, burnLb: number): number =>
  (budget.maxTripFuelLb - burnLb) * (1 + budget.contingencyShare);

/**
 * The least ramp fuel for a load sheet's typed burn, unless that is blank or the policy is off the
 * charts. A sheet names no airport, so it lands at sea level.
 */
export function leastFuelForBurn(
  load: PolicyCase & { taxiFuelLb: number; tripFuelLb: number },
): number | undefined {
  const policy = applyPolicy(load, 0);
  if (!policy.success || load.tripFuelLb === 0) return undefined;
  const { keptLb, contingencyShare } = policy.data;
  return load.taxiFuelLb + load.tripFuelLb * (1 + contingencyShare) + keptLb;
}

/** "45 min at normal cruise power, ISA, 10,000 ft and 12,000 lb: 880 lb/h". */
export function describeAllowance(allowance: Allowance, units: UnitPrefs): string {
  const altitude = formatQuantity(allowance.altitudeFt, 'altitude', units);
  const weight = formatQuantity(allowance.weightLb, 'weight', units);
  const flow = formatQuantity(allowance.fuelFlowLbPerHr, 'fuelFlow', units);
  const learned = allowance.learned ? ', with the learned flow' : '';
  return `${formatNumber(allowance.minutes)} min at ${POWER_WORDS[allowance.power]}, ISA, ${altitude} and ${weight}: ${flow}${learned}`;
}

export const describeReserve = (reserve: Reserve, units: UnitPrefs): string =>
  reserve.byLeastLanding
    ? `The policy's least landing fuel, which is more than ${describeAllowance(reserve, units)}`
    : describeAllowance(reserve, units);

/** "45 min at normal cruise power, 5 % contingency". */
export function describePolicy(policy: FuelPolicy, units: UnitPrefs): string {
  const { reserveMin, reservePower, leastLandingLb, contingencyPct, approachMin } = policy;
  return [
    `${formatNumber(reserveMin)} min at ${POWER_WORDS[reservePower]}`,
    leastLandingLb > 0 && `at least ${formatQuantity(leastLandingLb, 'weight', units)}`,
    contingencyPct > 0 && `${Number(contingencyPct.toFixed(1))} % contingency`,
    approachMin > 0 && `${formatNumber(approachMin)} min approach`,
  ]
    .filter(Boolean)
    .join(', ');
}
