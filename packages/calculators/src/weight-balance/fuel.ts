import type { Airframe, FuelMoments } from '@turboprop/domain';
import { DUST } from './envelope.ts';

/** The moment of the fuel on board. Beyond the table there is none: it is never extrapolated. */
export function fuelMomentLbIn(table: FuelMoments, fuelLb: number): number | undefined {
  let below = { fuelLb: 0, momentLbIn: 0 };
  if (fuelLb <= DUST) return 0;
  for (const row of table) {
    if (fuelLb <= row.fuelLb + DUST) {
      const share = (fuelLb - below.fuelLb) / (row.fuelLb - below.fuelLb);
      return below.momentLbIn + share * (row.momentLbIn - below.momentLbIn);
    }
    below = row;
  }
  return undefined;
}

export interface FuelState {
  fuelLb: number;
  momentLbIn: number;
}

/**
 * The fuel states, fullest first, that decide whether a burn stays in the envelope. The margin to a
 * limit, as a moment, is a parabola between rows of the table and corners of the envelope, so it is
 * least at one of those or at the parabola's turning point.
 */
export function burnStates(
  { fuelMoments, envelope }: Airframe,
  zeroFuelLb: number,
  fromFuelLb: number,
  toFuelLb: number,
): FuelState[] {
  const fuels = new Set([fromFuelLb, toFuelLb]);
  const consider = (fuelLb: number) =>
    fuelLb < fromFuelLb && fuelLb > toFuelLb && fuels.add(fuelLb);

  for (const row of fuelMoments) consider(row.fuelLb);
  envelope.forEach((a, index) => {
    consider(a.weightLb - zeroFuelLb);
    const b = envelope[(index + 1) % envelope.length]!;
    if (a.weightLb === b.weightLb || a.armIn === b.armIn) return;
    const slope = (b.armIn - a.armIn) / (b.weightLb - a.weightLb);
    let below = { fuelLb: 0, momentLbIn: 0 };
    for (const row of fuelMoments) {
      const fuelArmIn = (row.momentLbIn - below.momentLbIn) / (row.fuelLb - below.fuelLb);
      const turningLb = (fuelArmIn - a.armIn + slope * a.weightLb) / (2 * slope) - zeroFuelLb;
      if (turningLb > below.fuelLb && turningLb < row.fuelLb) consider(turningLb);
      below = row;
    }
  });

  return [...fuels]
    .sort((a, b) => b - a)
    .flatMap((fuelLb) => {
      const momentLbIn = fuelMomentLbIn(fuelMoments, fuelLb);
      return momentLbIn === undefined ? [] : [{ fuelLb, momentLbIn }];
    });
}
