import { dataOf } from '@turboprop/domain';
import { describe, expect, it } from 'vitest';
import { flyProfile } from '../index.ts';
import { rank, tripOf, wind } from './trips.ts';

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
