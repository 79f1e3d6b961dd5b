import { formatQuantity } from '@turboprop/aero';
import { invalid, ok, outsideChart, type Result, type UnitPrefs } from '@turboprop/domain';
import type { Performance } from '@turboprop/tables';
import { ARRIVAL_FUEL_LB, type Trip } from './trip.ts';

const RESERVE_MIN = 45;
const RESERVE_ALTITUDE_FT = 10_000;
const RESERVE_HEIGHT_FT = 1500;

/** One figure for all levels, and what it was worked out from. */
export interface Reserve {
  fuelLb: number;
  altitudeFt: number;
  weightLb: number;
  fuelFlowLbPerHr: number;
  /** Whether a learned flow above the table's raised it. */
  learned: boolean;
  /** Axes on which the manual's note stood in for a value below the chart. */
  heldAxes: string[];
}

export interface FuelBudget {
  reserve: Reserve;
  /** On board, less taxi, reserve and extra fuel. A trip may burn exactly this. */
  maxTripFuelLb: number;
}

/** Anti-ice lowers the flow at normal power, and must not shrink the reserve. */
export const reserveChart = (performance: Performance) =>
  performance.chart('cruise', { mode: 'normal', antiIce: false });

export function budgetFuel(trip: Trip): Result<FuelBudget> {
  if (trip.taxiFuelLb > trip.fuelLb) {
    return invalid('Taxi fuel is more than the fuel on board.', 'taxiFuelLb');
  }
  const altitudeFt = Math.max(RESERVE_ALTITUDE_FT, trip.survey.arrivalFt + RESERVE_HEIGHT_FT);
  const weightLb = trip.zeroFuelWeightLb + ARRIVAL_FUEL_LB;
  const reading = reserveChart(trip.performance).lookUp(
    { pressureAltitudeFt: altitudeFt, isaDevC: 0, weightLb },
    trip.units,
  );
  if (!reading.success) {
    const { error } = reading;
    return 'detail' in error
      ? outsideChart(`The reserve cannot be worked out. ${error.detail}`)
      : reading;
  }
  const factor = Math.max(1, trip.factors?.flow ?? 1);
  const fuelFlowLbPerHr = reading.data.values.fuelFlowLbPerHr * factor;
  const fuelLb = (fuelFlowLbPerHr * RESERVE_MIN) / 60;
  const { heldAxes } = reading.data;
  return ok({
    reserve: { fuelLb, altitudeFt, weightLb, fuelFlowLbPerHr, learned: factor > 1, heldAxes },
    maxTripFuelLb: trip.fuelLb - trip.taxiFuelLb - fuelLb - trip.cruise.extraFuelLb,
  });
}

/** "45 min at normal cruise power, ISA, 10,000 ft and 12,000 lb: 880 lb/h". */
export function describeReserve(reserve: Reserve, units: UnitPrefs): string {
  const altitude = formatQuantity(reserve.altitudeFt, 'altitude', units);
  const weight = formatQuantity(reserve.weightLb, 'weight', units);
  const flow = formatQuantity(reserve.fuelFlowLbPerHr, 'fuelFlow', units);
  const learned = reserve.learned ? ', with the learned flow' : '';
  return `${RESERVE_MIN} min at normal cruise power, ISA, ${altitude} and ${weight}: ${flow}${learned}`;
}
