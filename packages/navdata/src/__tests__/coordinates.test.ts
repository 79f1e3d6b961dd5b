import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatCoordinates, magneticVariationDeg, parseCoordinates } from '../index.ts';

describe('typed coordinates', () => {
  it.each([
    '41.5, -72.9',
    '41.5 -72.9',
    '41.5/−72.9',
    '(41.5°, -72.9°)',
    '41,5 -72,9',
    '41,5; -72,9',
    '41.5N 72.9W',
    '41.5° N, 72.9° W',
    'n41.5 w72.9',
    "N41°30.0' W072°54.0'",
    'N41 30,0 W072 54,0',
    'N41-30.0 W072-54.0',
    `41°30'00"N 72°54'00"W`,
    '41°30′00″N, 72°54′00″W',
    '41-30-00.0000N / 072-54-00.0000W',
    '41:30:00N 72:54:00W',
    '4130N07254W',
    '4130N/07254W',
    '413000N0725400W',
    'N4130.0W07254.0',
    'N41300W072540',
    '41300N/072540W',
    'N041.30.00;W072.54.00',
    'N041.30.00.000W072.54.00.000',
    '41.30.00N 72.54.00W',
    '\u00a0N41 30\tW72 54\n',
  ])('reads %j', (text) => {
    expect(parseCoordinates(text)).toEqual({
      lat: expect.closeTo(41.5, 9),
      lon: expect.closeTo(-72.9, 9),
    });
  });

  it.each([
    ['46N078W', 46, -78],
    ['S3330E15115', -33.5, 151.25],
    ['S33125E151042', -(33 + 12.5 / 60), 151 + 4.2 / 60],
    ['N048.30.15;E002.10.30', 48 + 30 / 60 + 15 / 3600, 2 + 10 / 60 + 30 / 3600],
    ['5020N', 50, -20],
    ['50N20', 50, -120],
    ['5020E', 50, 20],
    ['5020S', -50, 20],
    ['50W20', -50, -120],
    ['S00 W000', 0, 0],
  ])('reads %s', (text, lat, lon) => expect(parseCoordinates(text)).toEqual({ lat, lon }));

  it.each([
    '',
    'KTEB',
    '1E2',
    '41.5',
    '91, 10',
    '41, 181',
    'N41 60 W72 00',
    'N41.5 30 W72 54',
    'N-41.5 W72.9',
    '4130N7254W',
    'N413000W015400',
    'N48.30.5 E2.10.3',
    'N48.61.00 E2.10.30',
    '41,5,72,9',
    'N41 30',
    `N${'1 '.repeat(5000)}`,
  ])('does not guess at case %#', (text) => expect(parseCoordinates(text)).toBeUndefined());

  it('reads back what it writes, to a tenth of a minute', () => {
    const angle = (max) => fc.double({ min: -max, max, noNaN: true });
    fc.assert(
      fc.property(angle(90), angle(180), (lat, lon) => {
        const read = parseCoordinates(formatCoordinates({ lat, lon }));
        expect(Math.abs(read.lat - lat)).toBeLessThan(0.051 / 60);
        expect(Math.abs(read.lon - lon)).toBeLessThan(0.051 / 60);
      }),
    );
    expect(formatCoordinates({ lat: 41.99999, lon: -7.05 })).toBe('N42°00.0′ W007°03.0′');
  });
});

it('gives variation east positive', () => {
  const at = new Date('2026-09-03');
  expect(magneticVariationDeg({ lat: 47.45, lon: -122.31 }, at)).toBeCloseTo(15, 0);
  expect(magneticVariationDeg({ lat: 42.36, lon: -71.01 }, at)).toBeCloseTo(-14, 0);
});
