import { STORED_UNITS } from '@turboprop/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  formatDuration,
  formatLevel,
  formatNumber,
  formatQuantity,
  parseTypedNumber,
  quantityParts,
  scaleOf,
} from '../index.ts';

const OTHER_UNITS = { weight: 'kg', temperature: 'F', pressure: 'hPa', length: 'm' };
const read = (text, scale) => parseTypedNumber(text, scale).data;

describe('a typed number', () => {
  it.each([
    '12,500',
    '12500',
    ' 12 500 ',
    '12.500',
    '12\u202f500',
    "12'500",
    '+12,500.0',
    '12.500,0',
  ])('%j is a weight of 12,500', (text) => expect(read(text, 'large')).toBe(12_500));

  it.each([
    ['29,92', 29.92],
    ['29.921', 29.921],
    ['1,500', 1.5],
    [',5', 0.5],
    ['−5', -5],
    ['– 5', -5],
    ['-0', 0],
    ['5.', 5],
  ])('%j is a small quantity of %d', (text, value) => expect(read(text, 'small')).toBe(value));

  it('with no scale reads a comma as thousands and a point as a decimal', () => {
    expect([read('12,500'), read('12.500'), read('0,500')]).toEqual([12_500, 12.5, 0.5]);
  });

  it.each([
    '',
    ' ',
    '-',
    '.',
    'abc',
    '12 lb',
    '1e3',
    '0x10',
    'Infinity',
    '1,2,3',
    '12 50',
    '--5',
    '1\u00002',
    '\u0007',
    '9'.repeat(400),
  ])('%j is refused', (text) => expect(parseTypedNumber(text).error.kind).toBe('invalidInput'));

  it('is refused for its length before it is read', () =>
    expect(parseTypedNumber(`${'1'.repeat(200_000)}x`).error.message).toMatch(/at most 40/));

  it('reads back whatever was formatted', () =>
    fc.assert(
      fc.property(fc.integer({ min: -1e9, max: 1e9 }), fc.nat(2), (whole, digits) => {
        const value = whole / 10 ** digits;
        expect(read(formatNumber(value, { digits }), 'large')).toBe(value);
      }),
    ));
});

describe('a shown figure', () => {
  it('rounds toward the safe side, by less than one step, in either set of units', () =>
    fc.assert(
      fc.property(
        fc.integer({ min: -2e7, max: 2e7 }).map((n) => n / 1000),
        fc.constantFrom('weight', 'runwayLength', 'temperature', 'percent', 'speed'),
        fc.constantFrom(STORED_UNITS, OTHER_UNITS),
        fc.constantFrom(0.1, 0.5, 1, 10, 100),
        (stored, quantity, units, step) => {
          const exact = scaleOf(quantity, units).show(stored);
          const shown = (round) =>
            read(quantityParts(stored, quantity, units, { round, step }).value);
          for (const gap of [shown('up') - exact, exact - shown('down')]) {
            expect(gap).toBeGreaterThan(-1e-5);
            expect(gap).toBeLessThan(step);
          }
        },
      ),
    ));

  it('is what the pilot typed, whichever way it rounds', () =>
    fc.assert(
      fc.property(
        fc.integer({ min: -100, max: 20_000 }),
        fc.constantFrom(
          'weight',
          'runwayLength',
          'temperature',
          'temperatureDifference',
          'altimeter',
        ),
        fc.constantFrom('up', 'down'),
        (typed, quantity, round) => {
          const stored = scaleOf(quantity, OTHER_UNITS).store(typed);
          expect(read(quantityParts(stored, quantity, OTHER_UNITS, { round }).value)).toBe(typed);
        },
      ),
    ));

  it('has one sign, and rounds halves away from zero', () => {
    expect([-0.2, -2.5, 2.5].map((value) => formatNumber(value))).toEqual(['0', '−3', '3']);
    expect(formatNumber(10, { signed: true })).toBe('+10');
  });

  it('carries its unit', () => {
    expect(formatQuantity(12_500, 'weight', OTHER_UNITS)).toBe('5,670 kg');
    expect(formatQuantity(20, 'temperatureDifference', OTHER_UNITS)).toBe('36 °F');
    expect(formatQuantity(270, 'angle', STORED_UNITS)).toBe('270°');
    expect([59.4, 59.6, 125].map(formatDuration)).toEqual(['59 min', '1 h 00 min', '2 h 05 min']);
    expect([17_000, 18_000].map(formatLevel)).toEqual(['17,000 ft', 'FL180']);
  });
});
