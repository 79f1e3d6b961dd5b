import { formatQuantity, roundNumber, scaleOf } from '@turboprop/aero';
import {
  STORED_UNITS,
  fail,
  ok,
  type AircraftConfig,
  type Airframe,
  type Load,
  type Result,
  type UnitPrefs,
} from '@turboprop/domain';
import { finish, type Stepwise } from '../../core/stepwise.ts';
import { balanceLoading } from '../balance.ts';
import { DUST } from '../envelope.ts';
import { exceedancesOf } from '../limits.ts';
import {
  CONFIRM_SEAT_ABOVE_LB,
  baggageLb,
  holdsBaggage,
  loadingOf,
  seatLoad,
  totalLb,
  totalMomentLbIn,
  withBaggage,
  withSeat,
  zoneLb,
} from '../loading.ts';
import type { Hold } from './bag-moves.ts';
import { fuelCuts } from './fuel-cuts.ts';
import type { Place } from './reseating.ts';
import { smallestChange, type Change } from './search.ts';

/** The weight of a standard occupant: the most baggage that a fix straps into an empty seat. */
export const BAGGAGE_IN_SEAT_LB = 170;

const NO_CUT = "Fuel is not cut until the trip's burn is known.";

export interface LoadFix {
  load: Load;
  /** What to do, in the pilot's units. */
  steps: string[];
  /** The weight moved or left behind, which is what a fix keeps least. */
  changedLb: number;
}

interface FixOptions {
  units?: UnitPrefs;
  /** Baggage and fuel change in steps of this: 10 lb or 5 kg by default. */
  stepLb?: number;
  /** The required fuel, which a fix never cuts into. While it is not known, no fuel is cut. */
  leastFuelLb?: number;
}

function applyChange(
  airframe: Airframe,
  aircraft: AircraftConfig,
  load: Load,
  change: Change,
): Load {
  let next = { ...load, fuelLb: load.fuelLb - change.cutLb };
  for (const { from } of change.seatMoves) next = withSeat(next, from.seat, 0, from.armIn);
  for (const { from, to } of change.seatMoves)
    next = withSeat(next, to.seat, from.weightLb, to.armIn);

  const add = ({ kind, id }: Hold, addedLb: number) => {
    const plus = (lb: number) => (lb + addedLb > DUST ? lb + addedLb : 0);
    if (kind === 'compartment') {
      const compartment = airframe.compartments.find(({ zone }) => zone === id)!;
      return withBaggage(next, compartment, plus(baggageLb(next, id)));
    }
    const seat = aircraft.seats.find(({ seatId }) => seatId === id)!;
    const { weightLb, armIn } = seatLoad(next, seat);
    return withSeat(next, seat, plus(weightLb), armIn, kind === 'seat');
  };
  for (const { from, to, weightLb } of change.bagMoves) {
    next = add(from, -weightLb);
    next = add(to, weightLb);
  }
  return next;
}

function describeChange(
  { seatMoves, bagMoves, cutLb }: Change,
  fuelLb: number,
  units: UnitPrefs,
): string[] {
  const weight = (lb: number) => formatQuantity(lb, 'weight', units);
  const named = ({ seat, weightLb }: Place) => `${seat.label} (${weight(weightLb)})`;
  const steps = seatMoves.flatMap(({ from, to }, index) => {
    const back = seatMoves.findIndex((other) => other.from === to && other.to === from);
    if (back < 0) return [`Move ${named(from)} to ${to.seat.label}`];
    return back > index ? [`Swap ${named(from)} with ${named(to)}`] : [];
  });
  for (const { from, to, weightLb } of bagMoves) {
    const strapped = to.kind === 'seat' ? ', strapped in' : '';
    steps.push(`Move ${weight(weightLb)} from ${from.label} to ${to.label}${strapped}`);
  }
  if (cutLb > 0)
    steps.push(`Take ${weight(cutLb)} less fuel, leaving ${weight(fuelLb - cutLb)} on board`);
  return steps;
}

/**
 * The change that brings a load within every limit while moving or leaving behind the least weight.
 * Passengers change seats, baggage changes holds and fuel is cut. Crew, stretchers and fixed items
 * stay where they are, and nobody and nothing but fuel is taken off.
 */
export function* searchForFix(
  airframe: Airframe,
  aircraft: AircraftConfig,
  load: Load,
  {
    units = STORED_UNITS,
    stepLb = units.weight === 'kg' ? scaleOf('weight', units).store(5) : 10,
    leastFuelLb,
  }: FixOptions = {},
): Stepwise<Result<LoadFix>> {
  const loading = loadingOf(airframe, aircraft, load);
  const balance = balanceLoading(airframe, loading, units);
  if (!balance.success) return balance;
  if (balance.data.withinLimits) return ok({ load, steps: [], changedLb: 0 });

  const refuse = (message: string) => fail({ kind: 'noSolution', message });
  const none = (advice: string) =>
    refuse(`No change of seats, baggage or fuel brings this load within limits. ${advice}`);
  const exceedances = exceedancesOf(airframe, loading);
  if (exceedances.some(({ code }) => code === 'lowestWeight')) {
    return none('It is too light for the envelope: check the empty weight.');
  }
  const stuck = exceedances.find(
    ({ code }) => code === 'zeroFuelWeight' || code.startsWith('item:'),
  );
  if (stuck) {
    const excess = formatQuantity(stuck.by, 'weight', units, { round: 'up' });
    return none(`Take at least ${excess} off to meet the ${stuck.name.toLowerCase()}.`);
  }

  const { items } = loading;
  const cuts = fuelCuts(airframe, totalLb(items), load, {
    stepLb,
    leastFuelLb: leastFuelLb ?? Infinity,
  });
  const required =
    leastFuelLb === undefined
      ? undefined
      : `the ${formatQuantity(leastFuelLb, 'weight', units, { round: 'up' })} required`;
  if (cuts.length === 0) {
    return refuse(
      required
        ? `The fuel cannot be cut enough while leaving ${required}. Take some payload off, or plan a fuel stop.`
        : `No move of passengers or baggage can help. ${NO_CUT}`,
    );
  }

  // The pilot moves what the steps say, so no step may rest on a fraction that they do not show.
  const { show, store } = scaleOf('weight', units);
  const whole = (lb: number) => store(roundNumber(show(lb), { round: 'down' }));

  const places = aircraft.seats.map((seat) => ({ seat, ...seatLoad(load, seat) }));
  const cabin = places.filter(({ seat }) => seat.role === 'passenger');
  const holdOf =
    (kind: Hold['kind'], mostLb: number) =>
    ({ seat, armIn, weightLb }: Place): Hold => ({
      kind,
      id: seat.seatId,
      label: seat.label,
      armIn,
      baggageLb: weightLb,
      roomLb: whole(Math.max(0, mostLb - weightLb)),
    });
  const holds = [
    ...airframe.compartments.map(({ zone, label, armIn, maxLb }): Hold => ({
      kind: 'compartment',
      id: zone,
      label,
      armIn,
      baggageLb: baggageLb(load, zone),
      roomLb: whole(maxLb - zoneLb(items, zone)),
    })),
    ...places.filter(({ seat }) => seat.role === 'cargo').map(holdOf('bay', CONFIRM_SEAT_ABOVE_LB)),
    ...cabin.filter(({ seat }) => holdsBaggage(load, seat)).map(holdOf('seat', BAGGAGE_IN_SEAT_LB)),
  ];

  const { best, complete } = yield* smallestChange({
    momentLbIn: totalMomentLbIn(items),
    places: cabin.filter(({ seat }) => !holdsBaggage(load, seat)),
    holds,
    cuts,
    stepLb,
    seatRoomLb: whole(BAGGAGE_IN_SEAT_LB),
  });
  const advice = 'Take some payload off, or add ballast.';
  if (!best && complete) {
    return refuse(
      required
        ? `No move of passengers or baggage, and no fuel cut that leaves ${required}, brings this load within limits. ${advice}`
        : `No move of passengers or baggage brings this load within limits. ${advice}${load.fuelLb > 0 ? ` ${NO_CUT}` : ''}`,
    );
  }
  const fixed = best && applyChange(airframe, aircraft, load, best);
  // The search assumes an envelope without notches, so its answer faces the full check.
  if (!best || !fixed || exceedancesOf(airframe, loadingOf(airframe, aircraft, fixed)).length > 0) {
    return refuse(`No fix was found, though not every seating could be tried. ${advice}`);
  }
  return ok({
    load: fixed,
    steps: describeChange(best, load.fuelLb, units),
    changedLb: best.changedLb,
  });
}

/** `searchForFix`, without its pauses. */
export const fixLoad = (...problem: Parameters<typeof searchForFix>): Result<LoadFix> =>
  finish(searchForFix(...problem));
