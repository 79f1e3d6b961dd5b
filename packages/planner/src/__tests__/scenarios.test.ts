import { isaTempC } from '@turboprop/aero';
import { dataOf, STORED_UNITS } from '@turboprop/domain';
import { describe, expect, it } from 'vitest';
import { describeExclusion, describeReserve, flyProfile, isFileable } from '../index.ts';
import { AIRCRAFT, altitudesOf, levelOf, rank, tripOf, wind } from './trips.ts';

const HEAVY = { zeroFuelWeightLb: 11_489, fuelLb: 3611 };
const westerly = (kt, isaDevC) => [wind(24_000, 270, kt, isaTempC(24_000) + isaDevC)];

describe('trips that pilots fly', () => {
  it('KASE–KTEB, hot and heavy: high above the Rockies, with the low levels short of fuel', () => {
    const ranking = rank(tripOf('KASE', 'KTEB', { ...HEAVY, levels: westerly(70, 25) }));
    const [best] = ranking.options;
    expect(ranking.highestElevationFt).toBeGreaterThan(13_000);
    expect(ranking.excluded[0]).toMatchObject({ kind: 'fuel' });
    expect(ranking.excluded[0].altitudeFt).toBeGreaterThanOrEqual(
      ranking.highestElevationFt + 1000,
    );
    expect(ranking.ceilingFt).toBeLessThan(35_000);
    expect(best.altitudeFt).toBeGreaterThanOrEqual(27_000);
    expect(Math.max(...altitudesOf(ranking.options))).toBeLessThanOrEqual(ranking.ceilingFt);
    expect(best.timeMin).toBeGreaterThan(240);
    expect(best.timeMin).toBeLessThan(320);
    expect(best.landingFuelLb).toBeGreaterThanOrEqual(ranking.reserve.fuelLb);
  });

  it.each([-38, 36])('a heavy aircraft of either variant has an answer at ISA %d', (isaDevC) => {
    for (const performance of Object.values(AIRCRAFT)) {
      const zeroFuelWeightLb = performance.airframe.limits.takeoffLb - 2900;
      for (const antiIce of [false, true]) {
        const settings = { performance, zeroFuelWeightLb, cruise: { antiIce } };
        const trip = tripOf('KTEB', 'KORD', { ...settings, levels: westerly(0, isaDevC) });
        expect(rank(trip).options.length).toBeGreaterThan(3);
      }
    }
  });

  it('KSNA–KLAS: clears the mountains, tags the first level and takes odd levels', () => {
    const ranking = rank(
      tripOf('KSNA', 'KLAS', { performance: AIRCRAFT.B, zeroFuelWeightLb: 9400 }),
    );
    const lowestFt = Math.min(...altitudesOf(ranking.options));
    expect(ranking.distanceNm).toBeCloseTo(197, -1);
    expect(ranking.highestElevationFt).toBeGreaterThan(6000);
    expect(lowestFt).toBe(Math.ceil((ranking.highestElevationFt + 1000) / 1000) * 1000);
    expect(levelOf(ranking, lowestFt).tags).toContain('terrain');
    expect(levelOf(ranking, 15_000).tags).not.toContain('terrain');
    expect(levelOf(ranking, 21_000).tags).not.toContain('direction');
    expect(levelOf(ranking, 22_000).tags).toContain('direction');
    expect(ranking.options[0].timeMin).toBeGreaterThan(40);
    expect(ranking.options[0].timeMin).toBeLessThan(55);
  });

  it('KHPN–KFRG, 24 nm: stays low, and every higher level is too high for the distance', () => {
    const { options, excluded, distanceNm } = rank(tripOf('KHPN', 'KFRG'));
    const topFt = Math.max(...altitudesOf(options));
    expect(distanceNm).toBeCloseTo(24, 0);
    expect(topFt).toBeLessThan(9000);
    expect(options.every((option) => option.cruise.distanceNm >= 0)).toBe(true);
    expect(options.find((option) => option.altitudeFt === topFt).tags).toContain('shortCruise');
    expect(excluded).toHaveLength((35_000 - topFt) / 1000);
    expect(new Set(excluded.map((level) => level.kind))).toEqual(new Set(['tooHigh']));
    expect(describeExclusion(excluded[0], tripOf('KHPN', 'KFRG'))).toMatch(
      /^Too high for this distance\./,
    );
  });

  it('KTEB–KSFZ, about 135 nm: offers no level where the climb and the descent overlap', () => {
    const { options, excluded, distanceNm } = rank(tripOf('KTEB', 'KSFZ', HEAVY));
    expect(distanceNm).toBeCloseTo(135, -1);
    for (const { climb, descent } of options) {
      expect(climb.distanceNm + descent.distanceNm).toBeLessThanOrEqual(distanceNm);
    }
    const overlapping = altitudesOf(excluded.filter(({ kind }) => kind === 'tooHigh'));
    expect(Math.min(...overlapping)).toBe(Math.max(...altitudesOf(options)) + 1000);
  });

  it('LSGG–EGLF in kg: the same ranking, with its words in kg', () => {
    const units = { ...STORED_UNITS, weight: 'kg' };
    const inKg = rank(tripOf('LSGG', 'EGLF', { fuelLb: 2100, units }));
    expect(inKg.options.length).toBeGreaterThan(0);
    expect(inKg.options).toEqual(rank(tripOf('LSGG', 'EGLF', { fuelLb: 2100 })).options);
    expect(describeExclusion(inKg.excluded[0], { units })).toMatch(/\d kg short/);
    expect(describeReserve(inKg.reserve, units)).toMatch(/5,443 kg: \d+ kg\/h/);
  });

  it('PADK–UHPP: flies the short way across 180°, into a westerly', () => {
    const trip = tripOf('PADK', 'UHPP', { fuelLb: 3600, levels: westerly(40, -5) });
    const { options, distanceNm } = rank(trip);
    const { points } = dataOf(flyProfile(trip, options[0]));
    expect(distanceNm).toBeCloseTo(908, -1);
    expect(options[0].headwindKt).toBeGreaterThan(38);
    expect(points.every((point) => Math.abs(point.lon) > 158)).toBe(true);
    expect(levelOf({ options }, 28_000).tags).not.toContain('direction');
  });

  it('too little fuel: no level, and the shortfall is exactly what is missing', () => {
    const ranking = rank(tripOf('KTEB', 'KORD', { fuelLb: 1200 }));
    const shortLb = -Math.max(...ranking.short.filter(isFileable).map((level) => level.marginLb));
    expect(ranking.options).toEqual([]);
    expect(ranking.noLevel.message).toContain(
      `${Math.ceil(shortLb).toLocaleString('en')} lb short`,
    );
    expect(rank(tripOf('KTEB', 'KORD', { fuelLb: 1200 + shortLb - 1 })).toFile).toBeUndefined();
    expect(rank(tripOf('KTEB', 'KORD', { fuelLb: 1200 + shortLb * 1.1 })).toFile).toBeDefined();
  });

  it('no winds: zero wind and ISA, and it says so', () => {
    const ranking = rank(tripOf('KTEB', 'KBOS'));
    const calm = rank(tripOf('KTEB', 'KBOS', { levels: westerly(0, 0) }));
    expect(ranking.zeroWind).toBe(true);
    expect(ranking.flags.map((flag) => flag.message)).toEqual(['Zero wind, ISA assumed']);
    const scores = ({ options }) => options.map(({ altitudeFt, score }) => [altitudeFt, score]);
    expect(scores(ranking)).toEqual(scores(calm));
    expect(calm.zeroWind).toBe(false);
  });

  it('a strong headwind aloft moves the best level down, and a tailwind does not', () => {
    const levels = [wind(12_000, 280, 10), wind(18_000, 280, 40), wind(28_000, 280, 130)];
    const bestFt = (from, to, options) =>
      rank(tripOf(from, to, { fuelLb: 3600, ...options })).options[0].altitudeFt;
    const calmFt = bestFt('KTEB', 'KCLE', {});
    expect(bestFt('KTEB', 'KCLE', { levels })).toBeLessThanOrEqual(calmFt - 8000);
    expect(bestFt('KCLE', 'KTEB', { levels })).toBeGreaterThanOrEqual(calmFt - 1000);
  });
});

it('says what to do when a hop is too short to climb over its mountains', () => {
  const { options, noLevel } = rank(tripOf('KASE', 'KEGE'));
  expect(options).toEqual([]);
  expect(noLevel.message).toMatch(
    /Too high for this distance\..* the route is 25 nm\. Add waypoints/,
  );
});
