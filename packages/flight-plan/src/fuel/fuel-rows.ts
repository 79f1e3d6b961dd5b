import { formatDuration, formatNumber, formatQuantity, JET_A_LB_PER_US_GAL } from '@turboprop/aero';
import { FIGURE, figure, formatCell, row } from '@turboprop/calculators';
import type { Row, UnitPrefs } from '@turboprop/domain';
import {
  describeAllowance,
  describeChoice,
  describeReserve,
  levelName,
  type Carry,
  type FuelLimit,
  type RequiredFuel,
  type Tankering,
  type Trip,
} from '@turboprop/planner';
import { fuelVolume, volumesPerGal, volumeUnit } from './amounts.ts';

/** "KPVD, 43 nm at 8,000 ft, 12 min". */
export function describeDiversion({ alternate, survey, units }: Trip): string | undefined {
  if (!alternate) return undefined;
  const { icao, distanceNm, flownNm, altitudeFt, timeMin, winds } = alternate;
  const calm = winds.coverage < 1 ? `, ${winds.coverage > 0 ? 'partly ' : ''}zero wind` : '';
  const miles = (nm: number) => formatQuantity(nm, 'distance', units);
  const flown = flownNm > distanceNm + 0.5 ? ` (${miles(flownNm)} flown)` : '';
  return `${icao}, ${miles(distanceNm)}${flown} at ${levelName(survey, altitudeFt)}, ${formatDuration(timeMin)}${calm}`;
}

/** The parts of the required fuel. Those that a flight does not have are left out. */
export function fuelPartRows(trip: Trip, { parts, flight, budget }: RequiredFuel): Row[] {
  const { units } = trip;
  const part = (label: string, fuelLb: number, note?: string) =>
    fuelLb > 0 ? [row(label, FIGURE.fuelRequired(fuelLb), { note })] : [];
  const entered = (label: string, fuelLb: number) =>
    fuelLb > 0 ? [row(label, FIGURE.weight(fuelLb))] : [];
  const share = formatNumber(budget.contingencyShare * 100, { digits: 1 });
  const byTables = parts.tripLb > flight.fuelLb ? ', by the tables' : '';
  return [
    ...entered('Taxi', parts.taxiLb),
    ...part(
      'Trip',
      parts.tripLb,
      `${describeChoice(flight, trip.survey)}, ${formatDuration(flight.timeMin)}${byTables}`,
    ),
    ...part('Contingency', parts.contingencyLb, `${share} % of the trip`),
    ...part(
      'Approach',
      parts.approachLb,
      budget.approach && describeAllowance(budget.approach, units),
    ),
    ...part('Alternate', parts.alternateLb, describeDiversion(trip)),
    ...part('Reserve', parts.reserveLb, describeReserve(budget.reserve, units)),
    ...entered('Extra', parts.extraLb),
    ...part('Required', parts.requiredLb),
  ];
}

/** `unchecked` are the airports whose runway played no part. */
export const mostFuelRow = ({ fuelLb, limit }: FuelLimit, unchecked: readonly string[] = []): Row =>
  row('Most that can be loaded', figure(fuelLb, 'weight', { round: 'down' }), {
    note: unchecked.length ? `${limit}. Runway not checked at ${unchecked.join(', ')}` : limit,
  });

/** "1,360 lb · 203 US gal". */
export const describeAmount = (fuelLb: number, units: UnitPrefs): string =>
  [FIGURE.fuelRequired(fuelLb), fuelVolume(fuelLb, units)]
    .map((cell) => formatCell(cell, units))
    .join(' · ');

/** What is in the tanks is never taken to be nothing: without it, this is the whole load. */
export function upliftRow(fuelLb: number, inTanksLb: number | undefined, units: UnitPrefs): Row {
  if (inTanksLb === undefined) return row('Uplift from empty tanks', describeAmount(fuelLb, units));
  const note = `${formatQuantity(inTanksLb, 'weight', units)} in the tanks`;
  const cell = fuelLb > inTanksLb ? describeAmount(fuelLb - inTanksLb, units) : 'None';
  return row('Uplift', cell, { note });
}

export const carryRows = ({ addedLb, burnLb, saving }: Carry, units: UnitPrefs): Row[] => [
  row('Carry more', describeAmount(addedLb, units)),
  row('Burned to carry it', FIGURE.fuelRequired(burnLb)),
  row(saving > 0 ? 'Saves' : 'Costs', figure(Math.abs(saving), 'number'), {
    note: 'In the currency of the prices',
  }),
];

export function describeBreakEvenPrice(
  { breakEvenPerLb }: Tankering,
  icao: string,
  units: UnitPrefs,
): string {
  const price = (breakEvenPerLb * JET_A_LB_PER_US_GAL) / volumesPerGal(units);
  const shown = formatNumber(price, { digits: 2, round: 'up' });
  return `A full load pays from ${shown} per ${volumeUnit(units)} at ${icao}, if the next flight needs all that arrives.`;
}
