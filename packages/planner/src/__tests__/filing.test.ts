import { pointAlong, tasToCas, isaTempC } from '@turboprop/aero';
import { dataOf, DEFAULT_CRUISE_OPTIONS } from '@turboprop/domain';
import { countryAt, magneticVariationDeg } from '@turboprop/navdata';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  assuredByDataFt,
  buildAirField,
  describeCourse,
  isFileable,
  levelName,
  surveyRoute,
} from '../index.ts';
import {
  AIRCRAFT,
  altitudesOf,
  levelOf,
  navdata,
  NOW,
  rank,
  terrain,
  tripOf,
  wind,
} from './trips.ts';

const BARS = ['direction', 'rvsm', 'terrain'];
const barred = ({ tags }) => tags.some((tag) => BARS.includes(tag));
const isOdd = ({ altitudeFt }) => altitudeFt % 2000 === 1000;

describe('the level to file', () => {
  it('has no direction, RVSM or terrain tag, and no better such level exists, on 1,000 trips worldwide', () => {
    const airports = navdata
      .airportsNear({ lat: 0, lon: 0 }, 11_000)
      .filter(({ elevFt }) => elevFt !== null);
    // One airport from each 5° square, so that the US does not have most of the trips.
    const starts = [
      ...new Map(
        airports.map((each) => [`${Math.floor(each.lat / 5)} ${Math.floor(each.lon / 5)}`, each]),
      ).values(),
    ];
    const base = tripOf('KTEB', 'KBOS');
    const draws = fc.noBias(
      fc.record({
        from: fc.constantFrom(...starts),
        courseDeg: fc.nat(359),
        nm: fc.integer({ min: 30, max: 900 }),
        variant: fc.constantFrom('A', 'B'),
        fuelLb: fc.integer({ min: 2000, max: 3500 }),
        rvsmApproved: fc.boolean(),
        mode: fc.constantFrom('normal', 'max', 'range'),
        jet: fc.tuple(fc.nat(359), fc.nat(130)),
      }),
    );
    let filed = 0;
    let checkedByCourse = 0;
    for (const { from, courseDeg, nm, variant, mode, jet, ...rest } of fc.sample(draws, 1000)) {
      const place = pointAlong(from, courseDeg, nm);
      const to = { ...place, elevFt: Math.min(9000, terrain.meanFt(place)) };
      const survey = dataOf(surveyRoute(from, [], to, terrain, NOW));
      const { toFile, options, noLevel } = rank({
        ...base,
        ...rest,
        survey,
        air: buildAirField(survey.route, {
          kind: 'typed',
          levels: [wind(0, 0, 0), wind(34_000, ...jet)],
        }),
        performance: AIRCRAFT[variant],
        zeroFuelWeightLb: variant === 'A' ? 11_000 : 8900,
        cruise: { ...DEFAULT_CRUISE_OPTIONS, mode },
      });
      expect(Boolean(noLevel)).toBe(!toFile);
      expect(
        options.filter((each) => !barred(each) && each.score < (toFile?.score ?? Infinity)),
      ).toEqual([]);
      if (!toFile) continue;
      filed++;
      expect(barred(toFile)).toBe(false);
      expect(toFile.marginLb).toBeGreaterThanOrEqual(0);
      expect(toFile.altitudeFt < 29_000 || rest.rvsmApproved).toBe(true);
      for (let along = 0; along <= nm; along += 10) {
        const groundFt = terrain.boundFt(pointAlong(from, courseDeg, along), 4);
        if (toFile.altitudeFt < groundFt + 1000)
          throw new Error(`${from.icao}: too low at ${along} nm`);
      }
      const magneticDeg = (courseDeg - magneticVariationDeg(from, NOW) + 360) % 360;
      if (
        survey.airspace.rule === 'eastOdd' &&
        Math.abs(from.lat) < 50 &&
        Math.abs((magneticDeg % 180) - 90) < 60
      ) {
        checkedByCourse++;
        expect(isOdd(toFile)).toBe(magneticDeg < 180);
      }
    }
    expect(filed).toBeGreaterThan(750);
    expect(checkedByCourse).toBeGreaterThan(300);
  }, 30_000);

  it('is red when only levels that cannot be filed keep the reserve', () => {
    const ample = rank(tripOf('KTEB', 'KORD', { fuelLb: 2500 }));
    const ranking = rank(
      tripOf('KTEB', 'KORD', { fuelLb: 2500, cruise: { extraFuelLb: ample.toFile.marginLb + 5 } }),
    );
    expect(ranking.options.length).toBeGreaterThan(0);
    expect(ranking.toFile).toBeUndefined();
    expect(ranking.noLevel).toMatchObject({ level: 'danger', code: 'reserve' });
    expect(ranking.noLevel.message).toMatch(/The closest, FL280, is [56] lb short/);
  });

  it('is red, and is not given, with more fuel than the tanks hold', () => {
    const { toFile, noLevel } = rank(tripOf('KTEB', 'KORD', { fuelLb: 3700 }));
    expect(toFile).toBeUndefined();
    expect(noLevel).toEqual({
      level: 'danger',
      code: 'tankCapacity',
      message: 'Tank capacity exceeded by 89 lb',
    });
  });
});

describe('an assured level', () => {
  it.each([
    ['Saba', 17.635, -63.239, 2910],
    ['Stromboli', 38.79, 15.21, 3031],
    ['Bora Bora', -16.5, -151.74, 2385],
    ['Lord Howe', -31.58, 159.08, 2871],
    ['Kao', -19.67, -175.03, 3380],
    ['Socorro', 18.79, -110.98, 3440],
    ['South Iwo Jima', 24.23, 141.46, 3005],
    ['Alejandro Selkirk', -33.76, -80.79, 4160],
    ['Tristan da Cunha', -37.09, -12.29, 6765],
  ])('is above the summit of %s', (_, lat, lon, summitFt) => {
    const [from, to] = [0, 180].map((deg) => ({ ...pointAlong({ lat, lon }, deg, 10), elevFt: 0 }));
    const survey = dataOf(surveyRoute(from, [], to, terrain, NOW));
    expect(assuredByDataFt({ survey, cruise: {} })).toBeGreaterThan(summitFt);
  });

  it('is asked of the chart where the data assures none, and the chart’s minimum then decides', () => {
    const overSaba = (cruise) =>
      rank(tripOf('TNCM', 'TNCE', { waypoints: [{ lat: 17.635, lon: -63.239 }], cruise }));
    const blind = overSaba({});
    expect(blind.noLevel).toMatchObject({ level: 'caution', code: 'terrain' });
    expect(levelOf(blind, 2000).tags).toContain('terrain');
    const charted = overSaba({ minimumAltitudeFt: 4000 });
    expect(levelOf(charted, 3000).tags).toContain('terrain');
    expect(levelOf(charted, 4000).tags).not.toContain('terrain');
    expect(charted.toFile.altitudeFt).toBeGreaterThanOrEqual(4000);
  });

  it('is never under the chart’s minimum, and says when that is close to mountains', () => {
    const at = (minimumAltitudeFt) =>
      rank(tripOf('KSNA', 'KLAS', { cruise: { minimumAltitudeFt } }));
    expect(Math.min(...altitudesOf(at(20_500).options.filter(isFileable)))).toBe(21_000);
    const low = at(5000);
    expect(levelOf(low, Math.min(...altitudesOf(low.options))).tags).toContain('mountains');
  });
});

describe('the direction of flight', () => {
  it.each([
    ['LFPB', 'LFBO', 'southOdd', true],
    ['LFBO', 'LFPB', 'southOdd', false],
    ['LIRA', 'LIML', 'southOdd', false],
    ['LEMD', 'LPPT', 'southOdd', true],
    ['LEBL', 'LEPA', 'southOdd', true],
    ['NZCH', 'NZAA', 'northOdd', true],
    ['NZAA', 'NZCH', 'northOdd', false],
    ['EGLF', 'LFBO', 'southOdd', true],
    ['EDDB', 'LFSB', 'eastOdd', false],
    ['TFFR', 'TFFF', 'eastOdd', true],
  ])('%s to %s is %s', (from, to, rule, odd) => {
    const trip = tripOf(from, to);
    expect(trip.survey.airspace.rule).toBe(rule);
    expect(isOdd(rank(trip).toFile)).toBe(odd);
  });

  it('is shown with its source, and the pilot can change it', () => {
    const { survey } = tripOf('LFPB', 'LFBO');
    expect(describeCourse(survey.airspace)).toMatch(
      /^Course 18\d° magnetic: odd levels\. The rule of France, second-hand/,
    );
    expect(describeCourse(survey.airspace, 'eastOdd')).toMatch(/even levels\. Set by you\.$/);
    expect(
      isOdd(rank(tripOf('LFPB', 'LFBO', { cruise: { directionRule: 'eastOdd' } })).toFile),
    ).toBe(false);
  });

  it('says that metric levels are not covered', () => {
    expect(rank(tripOf('ZBAA', 'ZSSS')).flags).toContainEqual({
      level: 'caution',
      code: 'metricLevels',
      message: 'China uses metric levels, which are not covered.',
    });
  });

  it('writes flight levels outside the US and Canada', () => {
    const name = (from, to) => levelName(tripOf(from, to).survey, 9000);
    expect([name('KTEB', 'CYUL'), name('CYVR', 'CYYC'), name('EDDB', 'EDDM')]).toEqual([
      '9,000 ft',
      '9,000 ft',
      'FL090',
    ]);
  });

  it('knows the country at both edges of the map', () => {
    const places = [
      [-16.5, 179.99],
      [-16.8, -179.99],
      [30, -40],
      [90, 180],
    ];
    expect(places.map(([lat, lon]) => countryAt({ lat, lon }))).toEqual([
      'FJ',
      'FJ',
      undefined,
      undefined,
    ]);
  });
});

describe('below 10,000 ft', () => {
  const casAt = (flight, isaDevC = 0) =>
    tasToCas(flight.tasKt, flight.altitudeFt, isaTempC(flight.altitudeFt) + isaDevC);

  it.each([-20, 0, 15])(
    'the cruise holds 250 KIAS at ISA %d, and burns less an hour for it',
    (isaDevC) => {
      const trip = tripOf('KMIA', 'KJAX', {
        levels: [wind(8000, 0, 0, isaTempC(8000) + isaDevC)],
        cruise: { mode: 'max' },
      });
      const ranking = rank(trip);
      const low = levelOf(ranking, 6000);
      const table = dataOf(
        AIRCRAFT.A.chart('cruise', trip.cruise).lookUp({
          pressureAltitudeFt: 6000,
          isaDevC,
          weightLb: 13_300,
        }),
      ).values;
      expect(casAt(low, isaDevC)).toBeCloseTo(250, 6);
      expect(low.tags).toContain('speedLimit');
      expect(low.fuelFlowLbPerHr).toBeLessThan(table.fuelFlowLbPerHr);
      expect(low.fuelFlowLbPerHr).toBeGreaterThan(0.88 * table.fuelFlowLbPerHr);
      expect(levelOf(ranking, 10_000).tags).not.toContain('speedLimit');
    },
  );

  it('a learned speed does not break the limit, and a slower aircraft is left alone', () => {
    const fast = tripOf('KMIA', 'KJAX', { factors: { speed: 1.04, flow: 1 } });
    expect(casAt(levelOf(rank(fast), 6000))).toBeCloseTo(250, 6);
    const b = tripOf('KMIA', 'KJAX', { performance: AIRCRAFT.B, zeroFuelWeightLb: 9000 });
    expect(levelOf(rank(b), 6000).tags).not.toContain('speedLimit');
  });
});
