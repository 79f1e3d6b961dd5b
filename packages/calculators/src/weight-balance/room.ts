import type { AircraftConfig, Airframe, Load } from '@turboprop/domain';
import {
  POINT_NAMES,
  fuelLimitName,
  maxFuelLb,
  exceedancesOf,
  fuelAtPoints,
  maxWeights,
  weightLimitName,
  type PointName,
} from './limits.ts';
import { loadingOf, totalLb, zoneLb, type Loading } from './loading.ts';

/** How much more fits, and the limit that stops it. Negative when that limit is exceeded. */
export interface Room {
  weightLb: number;
  limit: string;
  /** When the CG is already out, nothing fits, and this is what the weight limits would allow. */
  onceBalancedLb?: number;
}

interface RoomLeft {
  /** In the best place for it. */
  payload: Room;
  /** With the same taxi and trip fuel, so that it is all still on board at landing. */
  fuel: Room;
  compartments: Record<string, Room>;
}

const least = (rooms: Room[]) => rooms.reduce((a, b) => (b.weightLb < a.weightLb ? b : a));

/** Each figure stands alone: taking one uses up the others. */
export function roomLeft(airframe: Airframe, aircraft: AircraftConfig, load: Load): RoomLeft {
  const loading = loadingOf(airframe, aircraft, load);
  const fuelAt = fuelAtPoints(loading);
  const maxAt = maxWeights(airframe);
  const marginAt = (point: PointName): Room => ({
    weightLb: maxAt[point] - totalLb(loading.items) - fuelAt[point],
    limit: weightLimitName(point),
  });
  const cgLimitOf = (tried: Loading) =>
    exceedancesOf(airframe, tried).find(({ measure }) => measure === 'arm')?.name;
  const cgLimitNow = cgLimitOf(loading);

  /** The weight limits allow `most`. Halving finds, to the pound, whether a CG limit comes first. */
  const withinCg = (most: Room, adding: (lb: number) => Loading): Room => {
    if (most.weightLb <= 0) return most;
    if (cgLimitNow) return { weightLb: 0, limit: cgLimitNow, onceBalancedLb: most.weightLb };
    let limit = cgLimitOf(adding(most.weightLb));
    if (!limit) return most;
    let [fits, fails] = [0, Math.ceil(most.weightLb)];
    while (fails - fits > 1) {
      const middle = Math.floor((fits + fails) / 2);
      const passed = cgLimitOf(adding(middle));
      if (passed) [fails, limit] = [middle, passed];
      else fits = middle;
    }
    return { weightLb: fits, limit };
  };
  const addingAt =
    (armIn: number) =>
    (weightLb: number): Loading => ({
      ...loading,
      items: [...loading.items, { kind: 'baggage', id: 'added', label: 'Added', weightLb, armIn }],
    });

  const byWeight = least(POINT_NAMES.map(marginAt));
  const compartments = Object.fromEntries(
    airframe.compartments.map(({ zone, label, armIn, maxLb }) => {
      const own = { weightLb: maxLb - zoneLb(loading.items, zone), limit: `${label} limit` };
      return [zone, withinCg(least([own, byWeight]), addingAt(armIn))];
    }),
  );

  // The cabin is tried from the middle outward, since the first station usually takes it all.
  const middleIn = airframe.mac.leadingEdgeIn + airframe.mac.lengthIn / 2;
  const stations = [...new Set(aircraft.seats.map(({ armIn }) => armIn))].sort(
    (a, b) => Math.abs(a - middleIn) - Math.abs(b - middleIn),
  );
  let payload = Object.values(compartments).reduce<Room | undefined>(
    (a, b) => (a && a.weightLb >= b.weightLb ? a : b),
    undefined,
  );
  for (const armIn of stations) {
    if (payload === byWeight) break;
    const room = withinCg(byWeight, addingAt(armIn));
    if (!payload || room.weightLb >= payload.weightLb) payload = room;
  }

  const tanks = { weightLb: maxFuelLb(airframe) - load.fuelLb, limit: fuelLimitName(airframe) };
  const fuel = withinCg(
    least([tanks, marginAt('ramp'), marginAt('takeoff'), marginAt('landing')]),
    (lb) => ({ ...loading, fuelLb: load.fuelLb + lb }),
  );
  return { payload: payload ?? byWeight, fuel, compartments };
}
