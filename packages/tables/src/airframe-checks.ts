import { formatQuantity } from '@turboprop/aero';
import {
  STORED_UNITS,
  type Airframe,
  type Envelope,
  type UnitPrefs,
  type WeightLimits,
} from '@turboprop/domain';

/** A unit conversion can leave one limit this far above another that it equals. */
const DUST_LB = 1e-6;

/** No supplement moves a CG limit this far beyond the published ones. */
const FURTHEST_CG_IN = 6;

export const LIMIT_LABELS: Record<keyof WeightLimits, string> = {
  rampLb: 'Ramp weight',
  takeoffLb: 'Takeoff weight',
  landingLb: 'Landing weight',
  zeroFuelLb: 'Zero-fuel weight',
  usableFuelLb: 'Usable fuel',
};

/** Pairs of limits, of which the first can never be the greater. */
export const ORDERED_LIMITS: [keyof WeightLimits, keyof WeightLimits][] = [
  ['takeoffLb', 'rampLb'],
  ['landingLb', 'takeoffLb'],
  ['zeroFuelLb', 'takeoffLb'],
  ['usableFuelLb', 'zeroFuelLb'],
];

/** Two limits that cannot both hold. */
export interface LimitConflict {
  /** The one to correct first. */
  at: keyof WeightLimits | 'envelope' | 'fuelMoments';
  message: string;
}

type Corner = Envelope[number];

const turn = (a: Corner, b: Corner, c: Corner) =>
  Math.sign(
    (b.armIn - a.armIn) * (c.weightLb - a.weightLb) -
      (b.weightLb - a.weightLb) * (c.armIn - a.armIn),
  );

function envelopeFault(envelope: Envelope): string | undefined {
  const sides = envelope.map(
    (from, index) => [from, envelope[(index + 1) % envelope.length]!] as const,
  );
  for (const [first, [a, b]] of sides.entries()) {
    const second = sides.findIndex(
      ([c, d]) => turn(a, b, c) * turn(a, b, d) < 0 && turn(c, d, a) * turn(c, d, b) < 0,
    );
    if (second < 0) continue;
    return `The envelope's line from point ${first + 1} crosses the one from point ${second + 1}. List the points in order around it.`;
  }
  const hasArea = sides.some(([a, b]) => envelope.some((c) => turn(a, b, c) !== 0));
  return hasArea ? undefined : "The envelope's points lie on one line.";
}

/** The takeoff limit would be cut to the top of the envelope. */
export function aboveEnvelope(
  { limits, envelope }: Pick<Airframe, 'limits' | 'envelope'>,
  units: UnitPrefs = STORED_UNITS,
): string | undefined {
  const topLb = Math.max(...envelope.map(({ weightLb }) => weightLb));
  if (limits.takeoffLb <= topLb + DUST_LB) return undefined;
  const [takeoff, top] = [limits.takeoffLb, topLb].map((lb) => formatQuantity(lb, 'weight', units));
  return `The takeoff weight, ${takeoff}, is above the CG envelope, which ends at ${top}. Give the envelope that goes with this weight.`;
}

/** Every way in which an aircraft's limits disagree with each other. */
export function limitConflicts(
  airframe: Airframe,
  units: UnitPrefs = STORED_UNITS,
): LimitConflict[] {
  const { limits, envelope, fuelMoments } = airframe;
  const weight = (lb: number) => formatQuantity(lb, 'weight', units);
  const named = (name: keyof WeightLimits) =>
    `${LIMIT_LABELS[name].toLowerCase()}, ${weight(limits[name])}`;
  const conflicts: LimitConflict[] = [];
  const add = (at: LimitConflict['at'], message?: string) =>
    message && conflicts.push({ at, message });

  for (const [lesser, greater] of ORDERED_LIMITS) {
    if (limits[lesser] <= limits[greater] + DUST_LB) continue;
    add(lesser, `The ${named(lesser)}, is above the ${named(greater)}.`);
  }
  add('envelope', envelopeFault(envelope));
  add('takeoffLb', aboveEnvelope(airframe, units));
  const falls = fuelMoments.find((row, index) => {
    const below = fuelMoments[index - 1];
    return below && (row.fuelLb <= below.fuelLb || row.momentLbIn <= below.momentLbIn);
  });
  if (falls)
    add(
      'fuelMoments',
      `The row for ${weight(falls.fuelLb)} of fuel must have more fuel and more moment than the one before it.`,
    );
  const lastLb = fuelMoments[fuelMoments.length - 1]!.fuelLb;
  if (limits.usableFuelLb > lastLb + DUST_LB) {
    add(
      'usableFuelLb',
      `The ${named('usableFuelLb')}, is beyond the fuel moments, which end at ${weight(lastLb)}. Add rows up to full tanks.`,
    );
  }
  return conflicts;
}

/** CG limits and fuel arms that are allowed but far from the variant's, each as a sentence. */
export function unlikelyLimits(
  { envelope, fuelMoments }: Partial<Pick<Airframe, 'envelope' | 'fuelMoments'>>,
  published: Pick<Airframe, 'envelope' | 'fuelMoments'>,
  units: UnitPrefs = STORED_UNITS,
): string[] {
  const arm = (inches: number) => formatQuantity(inches, 'arm', units);
  const outside = (
    arms: number[],
    usual: number[],
    byIn: number,
    say: (shown: string) => string,
  ) => {
    const [least, most] = [Math.min(...usual), Math.max(...usual)];
    return [...new Set(arms)]
      .filter((inches) => inches < least - byIn || inches > most + byIn)
      .slice(0, 2)
      .map(
        (inches) =>
          `${say(arm(inches))} The published ones run from ${arm(least)} to ${arm(most)}.`,
      );
  };
  const corners = (list: Envelope) => list.map(({ armIn }) => armIn);
  const fuelArms = (rows: Airframe['fuelMoments']) =>
    rows.flatMap(({ fuelLb, momentLbIn }) => (fuelLb > 0 ? [momentLbIn / fuelLb] : []));
  return [
    ...(envelope
      ? outside(
          corners(envelope),
          corners(published.envelope),
          FURTHEST_CG_IN,
          (shown) => `A CG limit is ${shown}.`,
        )
      : []),
    ...(fuelMoments
      ? outside(
          fuelArms(fuelMoments),
          fuelArms(published.fuelMoments),
          4 * FURTHEST_CG_IN,
          (shown) => `A fuel moment puts the fuel at an arm of ${shown}.`,
        )
      : []),
  ];
}
