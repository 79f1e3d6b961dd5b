import { distanceNm } from '@turboprop/aero';
import { finish } from '@turboprop/calculators';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { flyVia } from '../fuel/stop-legs.ts';
import { isUsable } from '../fuel/suitable-airport.ts';
import { requiredFuel, searchForStops } from '../index.ts';
import { AIRCRAFT, navdata, NOW, rank, terrain, tripOf, wind } from './trips.ts';

const around = (levels = []) => ({ terrain, navdata, at: NOW, winds: { kind: 'typed', levels } });
const stopsOf = (trip, limits = {}, where = around()) =>
  finish(searchForStops(trip, where, limits));
const codesOf = (stops) => stops.map(({ airport }) => airport.icao);

describe('a fuel stop', () => {
  it('gives two legs that can each be filed and flown on their required fuel', () => {
    const load = { zeroFuelWeightLb: 10_800 };
    const stops = stopsOf(tripOf('KVNY', 'KTEB', load));
    expect(stops).toHaveLength(3);
    for (const { airport, runway, legs, addedNm, addedMin, addedFuelLb } of stops) {
      const ends = [
        ['KVNY', airport.icao],
        [airport.icao, 'KTEB'],
      ];
      legs.forEach(({ requiredLb, altitudeFt }, index) => {
        const { toFile } = rank(tripOf(...ends[index], { ...load, fuelLb: requiredLb }));
        expect(toFile.altitudeFt).toBe(altitudeFt);
        expect(requiredLb).toBeLessThanOrEqual(3611);
      });
      expect(runway.surface).toBe('paved');
      expect(addedNm).toBeLessThan(20);
      expect(addedMin).toBeGreaterThan(0);
      expect(addedFuelLb).toBeGreaterThan(100);
    }
  });

  it('agrees with flying by way of every airport, among a dozen', () => {
    const routes = [
      ['KBOS', 'KMSP'],
      ['KSEA', 'KABQ'],
      ['KMIA', 'KORD'],
      ['EGLL', 'LIRN'],
    ];
    const outcomes = { none: 0, some: 0 };
    fc.assert(
      fc.property(
        fc.constantFrom(...routes),
        fc.constantFrom(['A', 12_400], ['B', 10_300], ['B', 10_500]),
        fc.tuple(fc.nat(359), fc.nat(70)),
        fc.array(fc.nat(), { minLength: 1, maxLength: 12, size: 'max' }),
        ([from, to], [variant, zeroFuelWeightLb], [deg, kt], picks) => {
          const levels = [wind(5000, deg, kt / 4), wind(24_000, deg, kt)];
          const trip = tripOf(from, to, {
            performance: AIRCRAFT[variant],
            zeroFuelWeightLb,
            levels,
          });
          fc.pre(requiredFuel(trip).status === 'outOfRange');
          const [start, end] = [navdata.airport(from), navdata.airport(to)];
          const near = navdata
            .airportsNear(start, distanceNm(start, end))
            .filter((each) => isUsable(each) && each !== start && each !== end)
            .filter(
              (each) =>
                distanceNm(start, each) + distanceNm(each, end) < 1.1 * distanceNm(start, end),
            );
          const airports = [...new Set(picks.map((pick) => near[pick % near.length]))];
          const pins = airports.map((each) => ({ ...each, read: () => each }));
          const where = { ...around(levels), navdata: { pinsIn: () => [pins] } };

          const every = airports
            .flatMap((airport) => finish(flyVia(trip, airport, 0, where, {})) ?? [])
            .sort((a, b) => a.score - b.score);
          expect(codesOf(stopsOf(trip, {}, where))).toEqual(codesOf(every.slice(0, 3)));
          outcomes[every.length > 0 ? 'some' : 'none']++;
        },
      ),
      { numRuns: 40 },
    );
    expect(outcomes.some).toBeGreaterThan(15);
    expect(outcomes.none).toBeGreaterThan(0);
  });

  it('keeps the waypoints on each side of it', () => {
    const waypoints = ['KABQ', 'KSTL', 'KPIT'].map((name) => ({ ...navdata.airport(name), name }));
    const [{ legs }] = stopsOf(tripOf('KVNY', 'KTEB', { waypoints, zeroFuelWeightLb: 10_800 }));
    expect(legs.map((leg) => leg.waypoints.map(({ name }) => name))).toEqual([
      ['KABQ'],
      ['KSTL', 'KPIT'],
    ]);
  });

  it('comes sooner when the departure runway limits the fuel', () => {
    const takeoff = { weightLb: 13_000, limit: 'Runway' };
    const stops = stopsOf(tripOf('KASE', 'KTEB'), { takeoff });
    expect(stops).toHaveLength(3);
    for (const { legs } of stops) expect(legs[0].requiredLb).toBeLessThanOrEqual(2100);
  });

  it('is not offered where one cannot be enough, or there is no airport', () => {
    expect(stopsOf(tripOf('KLAX', 'EGLL'))).toEqual([]);
    expect(stopsOf(tripOf('KSFO', 'PHNL'))).toEqual([]);
  });
});
