import { convert, JET_A_LB_PER_US_GAL, roundNumber, scaleOf } from '@turboprop/aero';
import type { Figure, UnitPrefs } from '@turboprop/domain';

/** A plan's fuel may be left blank until its level is known. */
export const isFuelBlank = ({ fuelLb }: { fuelLb: number }): boolean => fuelLb === 0;

const STEPS = { lb: 10, kg: 5 };

/** Fuel is ordered in steps of 10 lb or 5 kg. */
export const fuelStepLb = (units: UnitPrefs): number =>
  scaleOf('weight', units).store(STEPS[units.weight]);

export function roundFuel(fuelLb: number, round: 'up' | 'down', units: UnitPrefs): number {
  const { show, store } = scaleOf('weight', units);
  return store(roundNumber(show(fuelLb), { round, step: STEPS[units.weight] }));
}

/** The next step up, unless only the last step breaks the limit. It is never less than `fuelLb`. */
export function roundFuelUp(fuelLb: number, mostLb: number, units: UnitPrefs): number {
  const stepLb = Math.max(fuelLb, roundFuel(fuelLb, 'up', units));
  return fuelLb <= mostLb ? Math.min(stepLb, mostLb) : stepLb;
}

/** Pounds go with US gallons, and kilograms with litres. */
export const volumeUnit = ({ weight }: UnitPrefs) => (weight === 'kg' ? 'L' : 'US gal');

/** As Jet A of standard density, rounded up. */
export const fuelVolume = (fuelLb: number, units: UnitPrefs): Figure => ({
  value: convert('volume', fuelLb / JET_A_LB_PER_US_GAL, 'US gal', volumeUnit(units)),
  quantity: volumeUnit(units) === 'L' ? 'litres' : 'gallons',
  round: 'up',
});

/** How many of the pilot's units of volume a US gallon is, to show or store a price. */
export const volumesPerGal = (units: UnitPrefs): number =>
  convert('volume', 1, 'US gal', volumeUnit(units));
