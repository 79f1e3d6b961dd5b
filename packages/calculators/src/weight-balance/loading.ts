import {
  loadSchema,
  type AircraftConfig,
  type Airframe,
  type Load,
  type Seat,
} from '@turboprop/domain';

/** A seat weight above this needs confirming. */
export const CONFIRM_SEAT_ABOVE_LB = 400;

export interface LoadItem {
  kind: 'empty' | 'fixed' | 'seat' | 'baggage';
  id: string;
  label: string;
  weightLb: number;
  armIn: number;
  /** The compartment that this counts toward. */
  zone?: string;
  maxLb?: number;
  /** Its seat or compartment is no longer fitted. It counts until the pilot takes it off. */
  unplaced?: boolean;
}

export type Fuel = Pick<Load, 'fuelLb' | 'taxiFuelLb' | 'tripFuelLb'>;

/** Everything on board. */
export interface Loading extends Fuel {
  items: LoadItem[];
}

export type Compartment = Airframe['compartments'][number];

export const emptyAircraftItem = (weightLb: number, armIn: number): LoadItem => ({
  kind: 'empty',
  id: 'empty',
  label: 'Basic empty weight',
  weightLb,
  armIn,
});

/** What is in a seat, and where: at the arm typed with it, unless the seat has moved since. */
export function seatLoad(load: Load, seat: Seat): { weightLb: number; armIn: number } {
  const entry = load.seats.find(({ seatId }) => seatId === seat.seatId);
  if (!entry) return { weightLb: 0, armIn: seat.armIn };
  const hasMoved = entry.stationIn !== undefined && entry.stationIn !== seat.armIn;
  return { weightLb: entry.weightLb, armIn: hasMoved ? seat.armIn : entry.armIn };
}

/** Whether a seat's weight is baggage that is strapped in, and not a person. */
export const holdsBaggage = (load: Load, seat: Seat): boolean =>
  load.seats.some(({ seatId, baggage }) => seatId === seat.seatId && baggage === true);

export const baggageLb = (load: Load, zone: string): number =>
  load.baggage.find((entry) => entry.zone === zone)?.weightLb ?? 0;

export const hasPilot = (aircraft: AircraftConfig, load: Load): boolean =>
  aircraft.seats.some((seat) => seat.role === 'pilot' && seatLoad(load, seat).weightLb > 0);

export function loadingOf(airframe: Airframe, aircraft: AircraftConfig, load: Load): Loading {
  const { compartments } = airframe;
  const items = [emptyAircraftItem(aircraft.emptyWeightLb, aircraft.emptyArmIn)];

  for (const item of aircraft.fixedItems) {
    const zone = compartments.find(({ armIn }) => armIn === item.armIn)?.zone;
    items.push({ kind: 'fixed', ...item, zone });
  }
  for (const seat of aircraft.seats) {
    const label = holdsBaggage(load, seat) ? `Baggage in ${seat.label}` : seat.label;
    items.push({ kind: 'seat', id: seat.seatId, label, ...seatLoad(load, seat) });
  }
  for (const { zone, label, armIn } of compartments) {
    items.push({ kind: 'baggage', id: zone, label, weightLb: baggageLb(load, zone), armIn, zone });
  }
  for (const { seatId: id, weightLb, armIn } of load.seats) {
    if (aircraft.seats.some((seat) => seat.seatId === id)) continue;
    items.push({ kind: 'seat', id, label: 'Removed seat', weightLb, armIn, unplaced: true });
  }
  for (const { zone: id, weightLb, armIn } of load.baggage) {
    if (compartments.some(({ zone }) => zone === id)) continue;
    const label = 'Removed compartment';
    items.push({ kind: 'baggage', id, label, weightLb, armIn, unplaced: true });
  }

  const { fuelLb, taxiFuelLb, tripFuelLb } = load;
  return { items: items.filter((item) => item.weightLb > 0), fuelLb, taxiFuelLb, tripFuelLb };
}

export const totalLb = (items: readonly { weightLb: number }[]): number =>
  items.reduce((sum, item) => sum + item.weightLb, 0);

export const totalMomentLbIn = (items: readonly LoadItem[]): number =>
  items.reduce((sum, item) => sum + item.weightLb * item.armIn, 0);

export const zoneLb = (items: readonly LoadItem[], zone: string): number =>
  totalLb(items.filter((item) => item.zone === zone));

export function withSeat(
  load: Load,
  seat: Seat,
  weightLb: number,
  armIn = seat.armIn,
  baggage = false,
): Load {
  const seats = load.seats.filter(({ seatId }) => seatId !== seat.seatId);
  if (weightLb > 0 || armIn !== seat.armIn) {
    const entry = { seatId: seat.seatId, weightLb, armIn, stationIn: seat.armIn };
    seats.push(baggage && weightLb > 0 ? { ...entry, baggage } : entry);
  }
  return { ...load, seats };
}

export function withBaggage(load: Load, { zone, armIn }: Compartment, weightLb: number): Load {
  const baggage = load.baggage.filter((entry) => entry.zone !== zone);
  if (weightLb > 0) baggage.push({ zone, armIn, weightLb });
  return { ...load, baggage };
}

/** The usual taxi allowance comes with the first fuel and goes with the last. */
export function withFuel(airframe: Airframe, load: Load, fuelLb: number): Load {
  let { taxiFuelLb } = load;
  if (load.fuelLb === 0 && fuelLb > 0 && taxiFuelLb === 0) taxiFuelLb = airframe.taxiFuelLb;
  if (fuelLb === 0 && taxiFuelLb === airframe.taxiFuelLb) taxiFuelLb = 0;
  return { ...load, fuelLb, taxiFuelLb };
}

export const withoutItem = (load: Load, { kind, id }: LoadItem): Load => ({
  ...load,
  seats: load.seats.filter(({ seatId }) => kind !== 'seat' || seatId !== id),
  baggage: load.baggage.filter(({ zone }) => kind !== 'baggage' || zone !== id),
});

/** Parsing puts the fields in one order and drops those that a load sheet adds. */
export const sameLoad = (a: Load, b: Load): boolean =>
  JSON.stringify(loadSchema.parse(a)) === JSON.stringify(loadSchema.parse(b));
