import { exceedancesOf } from '@turboprop/calculators';
import { dataOf, DEFAULT_FUEL_POLICY, STORED_UNITS } from '@turboprop/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  describePolicy,
  describeReserve,
  isFileable,
  leastFuelForBurn,
  mostFuel,
  planTankering,
  requiredFuel,
  routeEndOf,
  suggestAlternates,
  withAlternate,
} from '../index.ts';
import { AIRCRAFT, levelOf, navdata, NOW, rank, terrain, tripOf, wind } from './trips.ts';

const around = (levels = []) => ({ terrain, at: NOW, winds: { kind: 'typed', levels } });
const divert = (trip, code, levels) =>
  withAlternate(trip, routeEndOf(navdata.airport(code)), around(levels));
const policy = (changes) => ({ fuelPolicy: { ...DEFAULT_FUEL_POLICY, ...changes } });
const flightAt = (trip, fuelLb, altitudeFt) => {
  const { options, short } = rank({ ...trip, fuelLb });
  return [...options, ...short].find((each) => each.altitudeFt === altitudeFt);
};

const ROUTES = [
  ['KTEB', 'KBOS', 'KPVD'],
  ['KBOS', 'KORD', 'KMDW'],
  ['KAPA', 'KSAN', 'KLAX'],
  ['KSEA', 'KASE', 'KGJT'],
  ['EGLL', 'LFMN', 'LFML'],
  ['YSSY', 'YMML', 'YMEN'],
];

const anyTrip = fc
  .record({
    route: fc.constantFrom(...ROUTES),
    variant: fc.constantFrom('A', 'B'),
    payloadLb: fc.integer({ min: 200, max: 2000 }),
    mode: fc.constantFrom('normal', 'max', 'range'),
    extraFuelLb: fc.constantFrom(0, 0, 175),
    levels: fc
      .tuple(fc.nat(359), fc.nat(90), fc.integer({ min: -50, max: -20 }))
      .map(([deg, kt, tempC]) => [wind(6000, deg, kt / 4), wind(24_000, deg, kt, tempC)]),
    diverts: fc.boolean(),
    factors: fc.constantFrom(undefined, { speed: 0.97, flow: 1.04 }, { speed: 1.02, flow: 0.98 }),
    fuelPolicy: fc.record({
      reserveMin: fc.constantFrom(45, 60),
      reservePower: fc.constantFrom('normal', 'holding'),
      leastLandingLb: fc.constantFrom(0, 700),
      contingencyPct: fc.constantFrom(0, 5),
      approachMin: fc.constantFrom(0, 10),
    }),
  })
  .map(({ route, variant, payloadLb, mode, extraFuelLb, levels, diverts, ...rest }) => {
    const trip = tripOf(route[0], route[1], {
      performance: AIRCRAFT[variant],
      zeroFuelWeightLb: (variant === 'A' ? 10_000 : 8300) + payloadLb,
      cruise: { mode, extraFuelLb },
      levels,
      ...rest,
    });
    return diverts ? dataOf(divert(trip, route[2], levels)) : trip;
  });

describe('the fuel policy', () => {
  const trip = (changes) => tripOf('KTEB', 'KBOS', policy(changes));
  const at = { pressureAltitudeFt: 10_000, isaDevC: 0, weightLb: 12_000 };
  const holding = (point) =>
    dataOf(AIRCRAFT.A.chart('holding', { antiIce: false }).lookUp(point)).values.fuelFlowLbPerHr;

  it('flies the reserve for its time and at its power', () => {
    const { reserve } = rank(trip({ reserveMin: 60, reservePower: 'holding' }));
    expect(reserve.fuelLb).toBeCloseTo(holding(at), 9);
    expect(describeReserve(reserve, STORED_UNITS)).toMatch(/^60 min at holding power, ISA/);
  });

  it('takes the least landing fuel only where that is more', () => {
    const usual = rank(trip({})).reserve.fuelLb;
    expect(rank(trip({ leastLandingLb: 500 })).reserve.fuelLb).toBe(usual);
    expect(rank(trip({ leastLandingLb: 1000 })).reserve.fuelLb).toBe(1000);
  });

  it('takes contingency and the approach out of the fuel to spare', () => {
    const usual = rank(trip({})).toFile;
    const strict = rank(trip({ contingencyPct: 10, approachMin: 12 })).toFile;
    const circuitFt = navdata.airport('KBOS').elevFt + 1500;
    const approachLb = holding({ ...at, pressureAltitudeFt: circuitFt }) / 5;
    expect(usual.marginLb - strict.marginLb).toBeCloseTo(usual.fuelLb / 10 + approachLb, 6);
  });

  it('holds a load sheet to the same reserve as a plan, once its burn is typed', () => {
    const sheet = { ...trip({ contingencyPct: 5 }), tripFuelLb: 1000 };
    expect(leastFuelForBurn(sheet)).toBeCloseTo(100 + 1050 + rank(sheet).reserve.fuelLb, 9);
    expect(leastFuelForBurn({ ...sheet, tripFuelLb: 0 })).toBeUndefined();
  });

  it('is described by what it sets', () => {
    const { fuelPolicy } = policy({ leastLandingLb: 900, contingencyPct: 2.5, approachMin: 8 });
    expect(describePolicy(fuelPolicy, STORED_UNITS)).toBe(
      '45 min at normal cruise power, at least 900 lb, 2.5 % contingency, 8 min approach',
    );
  });
});

describe('the required fuel', () => {
  it('is enough for the level to file, and 10 lb less is not', () => {
    const outcomes = { solved: 0, outOfRange: 0 };
    fc.assert(
      fc.property(anyTrip, (trip) => {
        const need = requiredFuel(trip);
        outcomes[need.status]++;
        if (need.status === 'outOfRange') {
          expect(rank({ ...trip, fuelLb: need.capacity.fuelLb }).toFile).toBeUndefined();
          return;
        }
        const { requiredLb, ...parts } = need.parts;
        const { altitudeFt } = need.flight;
        expect(Object.values(parts).reduce((a, b) => a + b)).toBeCloseTo(requiredLb, 2);
        expect(rank({ ...trip, fuelLb: requiredLb }).toFile.altitudeFt).toBe(altitudeFt);
        expect(levelOf(rank({ ...trip, fuelLb: requiredLb - 10 }), altitudeFt)).toBeUndefined();
      }),
      { numRuns: 200 },
    );
    expect(outcomes.solved).toBeGreaterThan(100);
    expect(outcomes.outOfRange).toBeGreaterThan(5);
  });

  it('is enough for any level that is chosen, and 10 lb less is not', () => {
    fc.assert(
      fc.property(anyTrip, fc.integer({ min: 18, max: 30 }), (trip, thousands) => {
        const altitudeFt = thousands * 1000;
        const need = requiredFuel(trip, { altitudeFt, steps: [] });
        fc.pre(need.status === 'solved');
        const { requiredLb } = need.parts;
        expect(levelOf(rank({ ...trip, fuelLb: requiredLb }), altitudeFt)).toBeDefined();
        expect(levelOf(rank({ ...trip, fuelLb: requiredLb - 10 }), altitudeFt)).toBeUndefined();
      }),
    );
  });

  it('does not depend on the fuel on board', () => {
    const [blank, full] = [0, 3600].map((fuelLb) =>
      requiredFuel(tripOf('KBOS', 'KORD', { fuelLb })),
    );
    expect(blank.parts).toEqual(full.parts);
  });

  it('names what keeps a long trip out of range', () => {
    const need = requiredFuel(tripOf('KLAX', 'KJFK', { zeroFuelWeightLb: 12_400 }));
    expect(need.capacity).toEqual({ fuelLb: 2700, limit: 'Maximum takeoff weight' });
    expect(need.shortLb).toBeGreaterThan(2000);
  });
});

describe('the most fuel', () => {
  const most = (trip, limits) => mostFuel(trip, requiredFuel(trip), limits);
  const heavy = tripOf('KBOS', 'KORD', { zeroFuelWeightLb: 11_800 });

  it('is set by the tanks, the takeoff weight or a runway', () => {
    expect(most(tripOf('KBOS', 'KORD'))).toEqual({ fuelLb: 3611, limit: 'Tank capacity' });
    expect(most(heavy)).toEqual({ fuelLb: 3300, limit: 'Maximum takeoff weight' });
    const takeoff = { weightLb: 14_600, limit: 'Runway' };
    expect(most(heavy, { takeoff })).toEqual({ fuelLb: 2900, limit: 'Runway' });
  });

  it('lands at a landing limit, with the burn of that very fuel', () => {
    const { fuelLb, limit } = most(heavy, { landing: { weightLb: 12_750, limit: 'Runway' } });
    const { altitudeFt } = requiredFuel(heavy).flight;
    const landingLb = (lb) => 11_800 + flightAt(heavy, lb, altitudeFt).landingFuelLb;
    expect(limit).toBe('Runway');
    expect(landingLb(fuelLb)).toBeLessThanOrEqual(12_750);
    expect(landingLb(fuelLb + 1)).toBeGreaterThan(12_750);
  });

  it('stops where more fuel takes the CG out', () => {
    const trip = tripOf('KTEB', 'KBOS');
    const items = [{ kind: 'empty', id: 'empty', label: 'All', weightLb: 11_000, armIn: 194.5 }];
    const { fuelLb, limit } = most(trip, { items });
    const broken = (lb) =>
      exceedancesOf(AIRCRAFT.A.airframe, { items, fuelLb: lb, taxiFuelLb: 100, tripFuelLb: 500 });
    expect(limit).toBe('Forward CG limit');
    expect(broken(fuelLb)).toEqual([]);
    expect(broken(fuelLb + 1)).not.toEqual([]);
  });
});

describe('the alternate', () => {
  const trip = tripOf('KTEB', 'KBOS');

  it('is flown from the destination as a trip of its own', () => {
    const { alternate } = dataOf(divert(trip, 'KALB'));
    const own = requiredFuel(tripOf('KBOS', 'KALB', { taxiFuelLb: 0 }));
    expect(isFileable(own.flight)).toBe(true);
    expect(alternate).toMatchObject({
      altitudeFt: own.flight.altitudeFt,
      fuelLb: own.parts.tripLb,
    });
    expect(rank(trip).maxTripFuelLb - rank({ ...trip, alternate }).maxTripFuelLb).toBeCloseTo(
      alternate.fuelLb,
      9,
    );
  });

  it('takes more fuel into a headwind', () => {
    const fuelIn = (kt) => dataOf(divert(trip, 'KALB', [wind(10_000, 285, kt)])).alternate.fuelLb;
    expect(fuelIn(50)).toBeGreaterThan(fuelIn(0) * 1.1);
  });

  it.each([
    ['KBOS', 'KTEB', 'KLGA'],
    ['KAPA', 'KASE', 'KEGE'],
  ])('from %s to %s flies the miles that a climb needs to reach %s', (from, to, code) => {
    const { alternate } = dataOf(divert(tripOf(from, to), code));
    expect(alternate.flownNm).toBeGreaterThan(alternate.distanceNm);
    expect(alternate.fuelLb).toBeGreaterThan(40);
  });

  it('is not refused in a wind that makes its climb only just fit', () => {
    const levels = [{ altitudeFt: 20_000, windDirDeg: 180, windKt: 60 }];
    expect(divert(tripOf('KCLE', 'KSAN'), 'KSNA', levels).success).toBe(true);
  });

  it('is refused when it is the destination, or out of range', () => {
    expect(divert(trip, 'KBOS').error.message).toMatch(/another airport/);
    expect(divert(trip, 'KLAX').error.message).toMatch(/^KLAX cannot be the alternate/);
  });

  it('is suggested from the nearest civil airports that fit', () => {
    const codes = (at) =>
      suggestAlternates(navdata.airport(at), 12_000, AIRCRAFT.A, navdata).map(
        ({ airport }) => airport.icao,
      );
    expect(codes('KBOS')).toEqual(['KOWD', 'KBVY', 'KBED', 'KGHG']);
    expect(codes('KSAN')).not.toContain('KNZY');
    expect(codes('TXKF')).toEqual([]);
  });
});

describe('tankering', () => {
  it('agrees with trying every load', () => {
    const outcomes = { none: 0, all: 0, some: 0 };
    fc.assert(
      fc.property(anyTrip, fc.double({ min: -0.3, max: 0.3, noNaN: true }), (trip, aboveEven) => {
        const need = requiredFuel(trip);
        fc.pre(need.status === 'solved');
        const baseLb = Math.ceil(need.parts.requiredLb);
        const range = { baseLb, mostLb: mostFuel(trip, need).fuelLb, stepLb: 20 };
        const even = planTankering(trip, need, range, { departure: 1, arrival: 1 });
        fc.pre(even !== undefined);
        // Near the break-even price the best amount can lie anywhere.
        const prices = { departure: 1, arrival: 1 + (even.breakEvenPerLb - 1) * (1 + aboveEven) };
        const { best, most } = planTankering(trip, need, range, prices);

        const left = (lb) => flightAt(trip, lb, need.flight.altitudeFt).landingFuelLb;
        let mostSaving = 0;
        for (let lb = baseLb + 20; lb <= range.mostLb; lb += 20) {
          const saving = (left(lb) - left(baseLb)) * prices.arrival - (lb - baseLb);
          mostSaving = Math.max(mostSaving, saving);
        }
        expect(best?.saving ?? 0).toBeCloseTo(mostSaving, 1);
        outcomes[!best ? 'none' : best.addedLb === most.addedLb ? 'all' : 'some']++;
      }),
      { numRuns: 60 },
    );
    for (const count of Object.values(outcomes)) expect(count).toBeGreaterThan(3);
  });

  it('never pays when fuel costs the same at both ends', () => {
    const trip = tripOf('KBOS', 'KORD');
    const range = { baseLb: 3000, mostLb: 3611, stepLb: 10 };
    const { best, most } = planTankering(trip, requiredFuel(trip), range, {
      departure: 1,
      arrival: 1,
    });
    expect(best).toBeUndefined();
    expect(most.addedLb).toBe(610);
    expect(most.saving).toBeCloseTo(-most.burnLb, 9);
  });
});
