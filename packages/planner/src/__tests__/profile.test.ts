import { randomUUID } from 'node:crypto';
import { createAircraft } from '@turboprop/calculators';
import {
  dataOf,
  DEFAULT_CRUISE_OPTIONS,
  EMPTY_LOAD,
  flightPredictionSchema,
} from '@turboprop/domain';
import { describe, expect, it } from 'vitest';
import { flyPlan, flyProfile } from '../index.ts';
import { AIRCRAFT, navdata, NOW, rank, terrain, tripOf, wind } from './trips.ts';

const sum = (items, name) => items.reduce((total, item) => total + item[name], 0);

describe('a flown profile', () => {
  const waypoints = [
    { lat: 39.4, lon: -106.6 },
    { name: 'OBH', lat: 41.38, lon: -98.35 },
  ];
  const trip = tripOf('KASE', 'KORD', { waypoints, levels: [wind(24_000, 270, 60, -30)] });

  it('agrees with the ranking at every level', () => {
    for (const option of rank(trip).options) {
      const { flight } = dataOf(flyProfile(trip, option));
      expect(flight.fuelLb).toBeCloseTo(option.fuelLb, 9);
      expect(flight.timeMin).toBeCloseTo(option.timeMin, 9);
      expect(flight.tags).toEqual(option.tags);
    }
  });

  it('runs from field to field through each step, and its legs add up', () => {
    const choice = { altitudeFt: 27_000, steps: [{ atNm: 500, altitudeFt: 31_000 }] };
    const learned = { ...trip, factors: { speed: 0.98, flow: 1.03 } };
    const { flight, points, legs, topOfClimb, topOfDescent, distanceNm } = dataOf(
      flyProfile(learned, choice),
    );
    expect(points[0]).toMatchObject({
      nm: 0,
      altitudeFt: trip.survey.departureFt,
      weightLb: 13_900,
    });
    expect(points.at(-1)).toMatchObject({ nm: distanceNm, altitudeFt: trip.survey.arrivalFt });
    expect(points.at(-1).fuelRemainingLb).toBeCloseTo(flight.landingFuelLb, 6);
    expect(points.every((point, i) => i === 0 || point.timeMin > points[i - 1].timeMin)).toBe(true);
    expect(topOfClimb).toMatchObject({ nm: flight.climb.distanceNm, altitudeFt: 27_000 });
    expect(topOfDescent.altitudeFt).toBe(31_000);
    expect(topOfDescent.nm).toBeCloseTo(distanceNm - flight.descent.distanceNm, 6);
    expect(legs.map((leg) => leg.to)).toEqual([
      'Waypoint 1',
      'Top of climb',
      'OBH',
      'Step climb',
      'Level at FL310',
      'Top of descent',
      'KORD',
    ]);
    expect(sum(legs, 'distanceNm')).toBeCloseTo(distanceNm, 6);
    expect(sum(legs, 'timeMin')).toBeCloseTo(flight.timeMin, 6);
    expect(sum(legs, 'fuelLb')).toBeCloseTo(flight.fuelLb, 6);
    expect(legs[5]).toMatchObject({ windDirDeg: expect.closeTo(270), windKt: expect.closeTo(60) });
  });

  it('refuses a level that cannot be flown, and flags one that breaks the reserve', () => {
    const at = (altitudeFt, on = trip) => flyProfile(on, { altitudeFt, steps: [] });
    expect(at(9000).error.message).toMatch(/Too low for the terrain/);
    expect(at(36_000).error.message).toMatch(/Above the service ceiling/);
    expect(at(20_000, tripOf('KHPN', 'KFRG')).error.message).toMatch(/Too high for this distance/);
    const [flag] = dataOf(at(27_000, { ...trip, fuelLb: 2000 })).flags;
    expect(flag).toMatchObject({ level: 'danger', code: 'reserve' });
  });
});

describe('a plan', () => {
  const updatedAt = NOW.toISOString();
  const basics = { name: 'Test', variant: 'A', emptyWeightLb: 10_000, emptyArmIn: 198, updatedAt };
  const column = { lat: 35, lon: -116.5, reachNm: 200, validAt: updatedAt };
  const plan = {
    id: randomUUID(),
    aircraft: createAircraft(basics, randomUUID),
    load: { ...EMPTY_LOAD, fuelLb: 2000, taxiFuelLb: 100 },
    departure: { airport: navdata.airport('KSNA') },
    arrival: { airport: navdata.airport('KLAS') },
    waypoints: [],
    etd: updatedAt,
    briefing: {
      sample: true,
      winds: { status: 'fetched', items: [{ ...column, levels: [wind(9000, 220, 50, 0)] }] },
    },
    cruise: DEFAULT_CRUISE_OPTIONS,
    choice: { altitudeFt: 21_000, steps: [] },
  };
  const flyIt = (changes = {}, flightLogs = []) =>
    dataOf(flyPlan({ ...plan, ...changes }, { performance: AIRCRAFT.A, terrain, flightLogs }));

  it('is flown in its forecast over its terrain, as plain data', () => {
    const flown = flyIt();
    expect(flown.points[0].weightLb).toBe(11_900);
    expect(flown.winds).toEqual({ source: 'sample', coverage: 1 });
    expect(flown.flags.map((flag) => flag.message)).toEqual(['Sample weather']);
    expect(Math.max(...flown.terrain.map((point) => point.highestFt))).toBe(
      flown.highestElevationFt,
    );
    expect(flightPredictionSchema.parse(flown.prediction).route).toBe('KSNA–KLAS');
    expect(JSON.stringify(flown)).not.toContain('null');
  });

  it('prefers typed winds, and takes zero wind when the fetch failed', () => {
    const cruise = { ...plan.cruise, winds: [wind(9000, 40, 50, 0)] };
    expect(flyIt({ cruise }).flight.headwindKt).toBeGreaterThan(45);
    expect(flyIt({ briefing: { winds: { status: 'unavailable' } } }).winds.source).toBe('none');
  });

  it('uses logged flights only once the pilot turns them on, and never in the prediction', () => {
    const { prediction, flight } = flyIt();
    const actual = { actualTimeMin: flight.timeMin, actualFuelLb: flight.fuelLb * 1.1 };
    const logs = [{ ...prediction, ...actual }];
    const learned = flyIt({ aircraft: { ...plan.aircraft, useLearnedFactors: true } }, logs);
    expect(flyIt({}, logs).flight).toEqual(flight);
    expect(learned.flight.fuelLb).toBeGreaterThan(flight.fuelLb);
    expect(learned.prediction).toEqual(prediction);
  });
});
