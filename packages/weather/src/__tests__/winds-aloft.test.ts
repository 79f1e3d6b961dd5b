import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readFbBulletins, readGrib2, routePoints, windColumns } from '../feeds/index.ts';

// Both files were written by ecCodes 2.48 from invented values, for the run of 6 January 2027, 00Z.
const fixture = (name) => readFileSync(new URL(`fixtures/${name}.grib2`, import.meta.url));
/** u = latitude / 2 + longitude / 10 on a 30° grid, with another layout on each level. */
const LAYOUTS = fixture('layouts');
/** At 500 hPa over 0–60°N, 60°W–30°E: −20 °C, and a westerly of 12 m/s at 06Z and 24 m/s at 12Z. */
const FORECAST = fixture('forecast');

const NOW = new Date('2027-01-06T02:00:00Z');
const bulletin = (name, times, ...rows) =>
  [name, 'DATA BASED ON 060000Z', times, ...rows].join('\r\n');
const LOW = bulletin(
  'FD1US1',
  'VALID 060600Z   FOR USE 0200-0900Z. TEMPS NEG ABV 24000',
  'FT  3000    6000    9000   24000  30000',
  'BOS 9900 2723+01 3221-00 7503-31 750350',
  'DEN      3613    ////-05 2930-31 293647',
  'ALB 0126 0215-11 2459-27 226555 215957 226157',
);
const LATER = bulletin('FD5US5', 'VALID 070000Z   FOR USE 1800-0600Z.', 'FT  3000', 'BOS 0910');
const HIGH = bulletin('FD8US7', 'VALID 060600Z   FOR USE 0200-0900Z.', 'FT   45000', 'BOS 268060');

describe('readFbBulletins', () => {
  const [{ stations, region }] = readFbBulletins(`\ufeff${LOW}`, NOW).data;
  const cells = (name) => stations.get(name).map(Object.values);

  it('reads light winds, winds over 100 kt and unsigned temperatures', () => {
    expect(region).toBe('US');
    expect(cells('BOS')).toEqual([
      [3000, 0, 0, null],
      [6000, 270, 23, 1],
      [9000, 320, 21, 0],
      [24_000, 250, 103, -31],
      [30_000, 250, 103, -50],
    ]);
  });

  it('leaves out blank and garbled levels, and a row that is out of line', () => {
    expect(cells('DEN').map(([altitudeFt]) => altitudeFt)).toEqual([6000, 24_000, 30_000]);
    expect(stations.has('ALB')).toBe(false);
  });

  it('dates a window that crosses midnight', () => {
    expect(readFbBulletins(LATER, NOW).data).toMatchObject([
      { useFrom: Date.parse('2027-01-06T18:00Z'), useTo: Date.parse('2027-01-07T06:00Z') },
    ]);
  });
});

describe('readGrib2', () => {
  const level = (hPa) => readGrib2(LAYOUTS).data.find(({ pressurePa }) => pressurePa === hPa * 100);

  it.each([
    ['simple packing', 900],
    ['complex packing', 800],
    ['spatial differencing', 700],
    ['a scan to the north and west', 600],
    ['a scan by columns', 500],
    ['a bitmap', 400],
    ['missing-value codes', 300],
    ['a region across 0°', 200],
  ])('reads %s', (_layout, hPa) => {
    expect(level(hPa).valueAt({ lat: 40, lon: -50 })).toBeCloseTo(51, 2);
    expect(level(hPa).valueAt({ lat: 10, lon: 20 })).toBeCloseTo(7, 2);
    expect(level(hPa).valueAt({ lat: 30, lon: -15 })).toBeCloseTo(31.5, 2);
  });

  it.each([400, 300, 200])('has no value where the field at %d hPa has none', (hPa) => {
    expect(level(hPa).valueAt({ lat: -55, lon: 125 })).toBeNaN();
  });

  it('names what it cannot read', () => {
    expect(readGrib2(LAYOUTS.subarray(0, 500)).error.message).toContain('cut short');
    const jpeg = Buffer.from(FORECAST);
    jpeg[jpeg.indexOf(Buffer.from([0, 0, 0, 21, 5])) + 10] = 40;
    expect(readGrib2(jpeg).error.message).toContain('5.40 is not supported');
  });

  it('never throws on a damaged file', () => {
    fc.assert(
      fc.property(fc.nat(LAYOUTS.length - 1), fc.nat(255), (at, byte) => {
        expect(readGrib2(Buffer.from(LAYOUTS).fill(byte, at, at + 1))).toHaveProperty('success');
      }),
      { numRuns: 500 },
    );
  });
});

describe('windColumns', () => {
  const PLACES = { BOS: { lat: 42.4, lon: -71 }, DEN: { lat: 39.8, lon: -104.7 } };
  const forecasts = {
    fields: readGrib2(FORECAST).data,
    bulletins: readFbBulletins([LATER, LOW, HIGH].join('\r\n'), NOW).data,
    locate: (name) => PLACES[name],
  };
  const columns = (route, time) => windColumns(forecasts, route, `2027-01-${time}:00Z`);
  const ALPS = [
    { lat: 46.2, lon: 6.1 },
    { lat: 51.3, lon: -0.8 },
  ];
  const NEW_ENGLAND = [{ lat: 40.9, lon: -74.1 }, PLACES.BOS];

  it('gives knots, Celsius and standard altitudes from the forecast nearest in time', () => {
    const along = columns(ALPS, '06T08:00');
    expect(along[0].levels).toEqual([
      {
        altitudeFt: expect.closeTo(18_289, 0),
        windDirDeg: 270,
        windKt: expect.closeTo(23.33, 2),
        tempC: expect.closeTo(-20, 3),
      },
    ]);
    expect(along.at(-1)).toMatchObject({
      lat: expect.closeTo(51.3),
      validAt: '2027-01-06T12:00:00.000Z',
    });
    expect(columns(ALPS, '06T15:00')).toEqual([]);
  });

  it('uses the nearby stations of the bulletins in force where the grid ends', () => {
    const heights = (time) =>
      columns(NEW_ENGLAND, time).map(({ name, levels }) => [name, levels.length]);
    expect(heights('06T03:00')).toEqual([['BOS', 6]]);
    expect(heights('06T08:30')).toEqual([]);
    expect(heights('06T23:00')).toEqual([['BOS', 1]]);
  });

  it('follows a route across 180°', () => {
    const { points } = routePoints(
      [
        { lat: 52, lon: -176 },
        { lat: 53, lon: 174 },
        { lat: 53, lon: 158 },
      ],
      NOW.toISOString(),
      50,
      80,
    );
    expect(points.every(({ lon }) => Math.abs(lon) > 157.9)).toBe(true);
    expect(points.at(-1).lon).toBeCloseTo(158);
  });
});
