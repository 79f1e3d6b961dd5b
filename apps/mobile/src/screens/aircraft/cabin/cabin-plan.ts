import { clamp } from '@turboprop/aero';
import type { Compartment } from '@turboprop/calculators';
import type { Seat, Variant } from '@turboprop/domain';

/** The least scale at which rows 30 in apart are each a thumb's width. The cabin's width is not to scale. */
const PX_PER_IN = 1.6;
/** The nose is drawn short, since nothing is loaded there. */
const NOSE_IN = 62;
const AFT_BULKHEAD_IN: Record<Variant, number> = { A: 380, B: 346 };
const FIRST_HOLD_IN = 95;
const FLIGHT_DECK_IN = 110;
const GAP = 3;

/** The one compartment that is drawn in the wings. */
export const WING_LOCKERS = 'wingLockers';
export const HALF_WIDTH = 70;
export const NACELLE_X = 112;

/** A rectangle by its centre: `x` from the centre line, `y` from the nose. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface CabinPlan {
  seats: (Box & { seat: Seat })[];
  /** Wing lockers appear twice, once in each nacelle. */
  holds: (Box & { compartment: Compartment; inWing: boolean })[];
  bulkheadY: number;
  length: number;
}

export const stationY = (armIn: number): number => (armIn - NOSE_IN) * PX_PER_IN;

function boxOf({ role, side, armIn }: Seat, lastIn: number): Box {
  const width = role === 'cargo' && side === 'centre' ? 112 : 50;
  const height = { cargo: 54, stretcher: 106 }[role as string] ?? 44;
  const x = { left: -34, centre: 0, right: 34 }[side];
  return { x, y: stationY(Math.min(Math.max(armIn, 125), lastIn)), width, height };
}

/** Puts everything at its station, then slides aft whatever would overlap, so that all can be tapped. */
export function planCabin(
  variant: Variant,
  seats: readonly Seat[],
  compartments: readonly Compartment[] = [],
): CabinPlan {
  const lastIn = AFT_BULKHEAD_IN[variant];
  const placed = seats.map((seat) => ({ seat, ...boxOf(seat, lastIn) })).sort((a, b) => a.y - b.y);
  const holds = compartments.flatMap((compartment): CabinPlan['holds'] => {
    const inWing = compartment.zone === WING_LOCKERS;
    const y = stationY(clamp(compartment.armIn, FIRST_HOLD_IN, lastIn));
    return inWing
      ? [-NACELLE_X, NACELLE_X].map((x) => ({ compartment, inWing, x, y, width: 44, height: 62 }))
      : [
          {
            compartment,
            inWing,
            x: 0,
            y,
            width: compartment.armIn < FLIGHT_DECK_IN ? 78 : 104,
            height: 48,
          },
        ];
  });

  const inside: Box[] = [...placed, ...holds.filter(({ inWing }) => !inWing)].sort(
    (a, b) => a.y - b.y,
  );
  inside.forEach((box, index) => {
    for (const ahead of inside.slice(0, index)) {
      if (Math.abs(ahead.x - box.x) >= (ahead.width + box.width) / 2) continue;
      box.y = Math.max(box.y, ahead.y + (ahead.height + box.height) / 2 + GAP);
    }
  });
  const bulkheadY = Math.max(
    stationY(lastIn),
    ...inside.map(({ y, height }) => y + height / 2 + 8),
  );
  return { seats: placed, holds, bulkheadY, length: bulkheadY + 34 };
}
