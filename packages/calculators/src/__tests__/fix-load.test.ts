import { dataOf, STORED_UNITS } from '@turboprop/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  BAGGAGE_IN_SEAT_LB,
  SEAT_TEMPLATES,
  fixLoad,
  weightAndBalance,
} from '../weight-balance/index.ts';
import { exceedancesOf } from '../weight-balance/limits.ts';
import { loadingOf } from '../weight-balance/loading.ts';
import { AIRFRAMES, aircraftOf, loadOf } from './loading-fixtures.ts';

const { A, B } = AIRFRAMES;
const fits = (airframe, aircraft, load) =>
  exceedancesOf(airframe, loadingOf(airframe, aircraft, load)).length === 0;
const payloadLb = ({ seats, baggage }) =>
  [...seats, ...baggage].reduce((sum, { weightLb }) => sum + weightLb, 0);
const leastOf = ({ taxiFuelLb, tripFuelLb }) => taxiFuelLb + tripFuelLb + 600;
const sum = (values) => values.reduce((a, b) => a + b, 0);

/** Every way to give `count` people different seats. */
const seatings = (count, seats) =>
  count === 0
    ? [[]]
    : seats.flatMap((seat) =>
        seatings(
          count - 1,
          seats.filter((other) => other !== seat),
        ).map((rest) => [seat, ...rest]),
      );

/** Every way to share `lb` among holds of these capacities, in whole steps. */
const shares = (lb, [capacity, ...rest], stepLb) =>
  capacity === undefined
    ? lb === 0
      ? [[]]
      : []
    : Array.from(
        { length: Math.floor(Math.min(lb, capacity) / stepLb) + 1 },
        (_, steps) => steps * stepLb,
      ).flatMap((here) => shares(lb - here, rest, stepLb).map((others) => [here, ...others]));

/** The least weight changed over every seating, every share of the bags and every fuel cut. */
function exhaustive(airframe, aircraft, seats, bags, fuel, stepLb) {
  const cabin = aircraft.seats
    .filter(({ role }) => role === 'passenger')
    .map(({ seatId }) => seatId);
  const people = cabin.filter((id) => seats[id] > 0);
  const mostCutLb = Math.max(0, fuel.fuelLb - leastOf(fuel));
  let best = Infinity;
  for (const seating of seatings(people.length, cabin)) {
    const peopleLb = sum(people.map((id, index) => (seating[index] === id ? 0 : seats[id])));
    const empty = cabin.filter((id) => !seating.includes(id));
    const capacities = [
      ...airframe.compartments.map(({ maxLb }) => maxLb),
      ...empty.map(() => BAGGAGE_IN_SEAT_LB),
    ];
    for (const share of shares(sum(bags), capacities, stepLb)) {
      const movedLb = peopleLb + sum(bags.map((lb, index) => Math.max(0, lb - share[index])));
      const weights = Object.fromEntries([
        ['pilot', seats.pilot],
        ...people.map((id, index) => [seating[index], seats[id]]),
        ...empty.map((id, index) => [id, share[bags.length + index]]),
      ]);
      for (let cutLb = 0; cutLb <= mostCutLb && movedLb + cutLb < best; cutLb += stepLb) {
        const load = loadOf(aircraft, weights, share, { ...fuel, fuelLb: fuel.fuelLb - cutLb });
        if (fits(airframe, aircraft, load)) best = movedLb + cutLb;
      }
    }
  }
  return best;
}

describe('fixLoad', () => {
  it('moves what an overloaded compartment cannot hold to a hold with room', () => {
    const aircraft = aircraftOf('A', 9000, 195);
    const load = loadOf(aircraft, { pilot: 200 }, [900]);
    expect(dataOf(fixLoad(A, aircraft, load)).steps).toEqual([
      'Move 350 lb from Aft baggage to Wing lockers',
    ]);
  });

  it('swaps seats in a full cabin', () => {
    const aircraft = aircraftOf('B', 8300, 193);
    const seats = {
      pilot: 180,
      '1L': 60,
      '1R': 160,
      '2L': 160,
      '2R': 160,
      '3L': 160,
      '3R': 160,
      toilet: 220,
    };
    expect(dataOf(fixLoad(B, aircraft, loadOf(aircraft, seats))).steps).toEqual([
      'Swap Seat 1L (60 lb) with Seat 3R (160 lb)',
    ]);
  });

  it('cuts fuel in round kilograms, but never into the required fuel', () => {
    const aircraft = aircraftOf('B', 9400, 190);
    const fuel = { fuelLb: 3200, taxiFuelLb: 90, tripFuelLb: 1500 };
    const load = loadOf(aircraft, { pilot: 200 }, [], fuel);
    const units = { ...STORED_UNITS, weight: 'kg' };
    expect(dataOf(fixLoad(B, aircraft, load, { units, leastFuelLb: 2400 })).steps).toEqual([
      'Take 100 kg less fuel, leaving 1,351 kg on board',
    ]);
    expect(fixLoad(B, aircraft, load, { leastFuelLb: 2991 }).error.message).toMatch(
      /^The fuel cannot be cut enough while leaving the 2,991 lb required/,
    );
    expect(fixLoad(B, aircraft, load).error.message).toMatch(/until the trip's burn is known/);
  });

  it('keeps baggage that it straps into a seat as baggage', () => {
    const aircraft = aircraftOf('B', 8300, 186);
    const first = dataOf(fixLoad(B, aircraft, loadOf(aircraft, { pilot: 200 }, [700])));
    expect(first.steps[0]).toMatch(/strapped in$/);
    const { items } = loadingOf(B, aircraft, first.load);
    expect(items.map(({ label }) => label)).toContainEqual(expect.stringMatching(/^Baggage in /));

    const { steps } = dataOf(fixLoad(B, { ...aircraft, emptyArmIn: 190.5 }, first.load));
    expect(steps.length).toBeGreaterThan(0);
    for (const step of steps) expect(step).toMatch(/^Move \d+ lb from .*, strapped in$/);
  });

  it('says how much must come off when no rearrangement can help', () => {
    const aircraft = aircraftOf('B', 10_900, 190);
    expect(fixLoad(B, aircraft, loadOf(aircraft, { pilot: 250 })).error.message).toContain(
      'Take at least 150 lb off to meet the maximum zero-fuel weight',
    );
  });

  it('does not advise taking payload off an aircraft that is too light', () => {
    const aircraft = aircraftOf('B', 3800, 186);
    expect(fixLoad(B, aircraft, loadOf(aircraft, { pilot: 200 })).error.message).toContain(
      'too light for the envelope: check the empty weight',
    );
  });

  it.each([
    ['lb', 550.3, 1, 'Move 1 lb from Aft baggage to Wing lockers'],
    ['kg', 299.9, 1 / 0.45359237, 'Move 51 kg from Aft baggage to Wing lockers'],
  ])(
    'moves whole %s, enough to empty an overload as the step reads',
    (weight, bags, lbEach, step) => {
      const aircraft = aircraftOf('A', 9000, 195);
      const load = loadOf(aircraft, { pilot: 200 }, [bags * lbEach]);
      const units = { ...STORED_UNITS, weight };
      expect(dataOf(fixLoad(A, aircraft, load, { units })).steps).toEqual([step]);
    },
  );

  describe('in a cabin of 18 rows', () => {
    const cabin = Array.from({ length: 18 }, (_, row) => ({
      seatId: `s${row}`,
      label: `Seat ${row}`,
      armIn: 165 + 8 * row,
      side: 'left',
      role: 'passenger',
    }));
    const fixAt = (emptyArmIn, weights, bagsLb) => {
      const aircraft = { ...aircraftOf('A', 8900, emptyArmIn), seats: cabin };
      const seats = Object.fromEntries(weights.map((lb, row) => [`s${row}`, lb]));
      return fixLoad(A, aircraft, loadOf(aircraft, seats, [bagsLb]));
    };
    /** The empty arm that puts these weights, front row first, on the aft limit. */
    const armOnLimit = (weights) =>
      (208 * (8900 + sum(weights)) - sum(weights.map((lb, row) => lb * cabin[row].armIn))) / 8900;

    it('finds a fix that needs nearly everyone to move', () => {
      const weights = cabin.map((_, row) => 70 + 8 * row);
      const fix = fixAt(armOnLimit([...weights].reverse()) - 0.3, weights, 0);
      expect(dataOf(fix).changedLb).toBeGreaterThan(1000);
    });

    it('says that no fix exists only when it has ruled every seating out', () => {
      const weights = cabin.map((_, row) => (row % 4 === 0 ? 0 : 70 + 8 * row));
      expect(fixAt(209, weights, 400).error.message).toMatch(/^No fix was found, though/);
      expect(fixAt(215, weights, 400).error.message).toMatch(/^No move of passengers/);
    });
  });

  it('changes as little weight as an exhaustive search, and finds a fix whenever one exists', () => {
    // Each step divides the capacities, so both searches can reach the same loads.
    const stepLb = 85;
    const steps = (max) => fc.integer({ min: 0, max }).map((count) => count * stepLb);
    const person = fc.oneof(
      { arbitrary: fc.constant(0), weight: 1 },
      { arbitrary: fc.integer({ min: 40, max: 330 }), weight: 3 },
    );
    const outcomes = { fixed: 0, impossible: 0, reseated: 0, defuelled: 0 };
    fc.assert(
      fc.property(
        fc.constantFrom(
          ['A', 10_300, 194],
          ['A', 10_800, 198],
          ['A', 9500, 205],
          ['B', 8600, 180],
          ['B', 8900, 193],
        ),
        fc.integer({ min: -20, max: 20 }),
        fc.tuple(person, person, person, person),
        fc.tuple(steps(5), steps(3)),
        fc.integer({ min: 1500, max: 3700 }),
        fc.integer({ min: 600, max: 1300 }),
        ([variant, emptyLb, armIn], tenths, people, allBags, fuelLb, spareLb) => {
          const compartments = AIRFRAMES[variant].compartments.map((hold) => ({
            ...hold,
            maxLb: 4 * stepLb,
          }));
          const airframe = { ...AIRFRAMES[variant], compartments };
          const ids = ['1L', '2L', '2R', 'toilet'];
          const aircraft = aircraftOf(variant, emptyLb, armIn + tenths / 10);
          aircraft.seats = aircraft.seats.filter(({ seatId }) =>
            ['pilot', ...ids].includes(seatId),
          );
          const seats = {
            pilot: 190,
            ...Object.fromEntries(ids.map((id, index) => [id, people[index]])),
          };
          const bags = allBags.slice(0, compartments.length);
          const fuel = { fuelLb, taxiFuelLb: 100, tripFuelLb: fuelLb - 100 - spareLb };
          const load = loadOf(aircraft, seats, bags, fuel);
          fc.pre(!fits(airframe, aircraft, load));

          const fix = fixLoad(airframe, aircraft, load, { stepLb, leastFuelLb: leastOf(fuel) });
          expect(fix.success ? fix.data.changedLb : Infinity).toBe(
            exhaustive(airframe, aircraft, seats, bags, fuel, stepLb),
          );
          outcomes[fix.success ? 'fixed' : 'impossible']++;
          if (fix.data?.steps.some((step) => /^(Swap|Move \D)/.test(step))) outcomes.reseated++;
          if (fix.data?.load.fuelLb < fuelLb) outcomes.defuelled++;
        },
      ),
      { numRuns: 150 },
    );
    for (const count of Object.values(outcomes)) expect(count).toBeGreaterThan(5);
  });

  it('keeps the payload and the crew, and ends within limits, on every template', () => {
    const layouts = ['A', 'B'].flatMap((variant) =>
      SEAT_TEMPLATES[variant].map(({ seats }) => ({ variant, seats })),
    );
    fc.assert(
      fc.property(
        fc.constantFrom(...layouts),
        fc.integer({ min: -8, max: 10 }),
        fc.array(
          fc.double({ min: 0, max: 220, noNaN: true }).map((lb) => (lb < 30 ? 0 : lb)),
          { minLength: 13, maxLength: 13 },
        ),
        fc.integer({ min: 0, max: 700 }),
        fc.integer({ min: 800, max: 3600 }),
        ({ variant, seats }, shiftIn, weights, bagsLb, fuelLb) => {
          const aircraft = {
            ...(variant === 'A'
              ? aircraftOf('A', 9700, 197 + shiftIn)
              : aircraftOf('B', 8300, 186 + shiftIn)),
            seats,
          };
          const byId = Object.fromEntries(
            seats.map(({ seatId }, index) => [seatId, weights[index]]),
          );
          const load = loadOf(aircraft, { ...byId, pilot: 200 }, [bagsLb], { fuelLb });
          const fix = fixLoad(AIRFRAMES[variant], aircraft, load, { leastFuelLb: leastOf(load) });
          fc.pre(fix.success && fix.data.steps.length > 0);
          expect(
            dataOf(weightAndBalance(AIRFRAMES[variant], aircraft, fix.data.load)).flags,
          ).toEqual([]);
          expect(payloadLb(fix.data.load)).toBeCloseTo(payloadLb(load), 6);
          expect(fix.data.load.seats.find(({ seatId }) => seatId === 'pilot').weightLb).toBe(200);
        },
      ),
    );
  });
});
