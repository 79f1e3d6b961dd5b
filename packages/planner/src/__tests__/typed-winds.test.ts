import { dataOf } from '@turboprop/domain';
import fc from 'fast-check';
import { isaTempC } from '@turboprop/aero';
import { expect, it } from 'vitest';
import { readTypedWinds, writeTypedWinds } from '../index.ts';
import { wind } from './trips.ts';

const TWO = [wind(9000, 250, 30, 2), wind(24_000, 270, 60, -33)];

it.each([
  '9000 250/30 +2, FL240 270/60 -33',
  'fl240 270/60 −33; 9,000 ft 250/30 2',
  '9000: 25030KT P02 FL 240: 27060KT M33',
  ' 9000 250 / 30 kt 2°C\n24.000 270@60/-33C \n',
  'F090 250/30+2 24000 270/60-33,',
])('reads %j', (text) => {
  expect(dataOf(readTypedWinds(text))).toEqual({ levels: TWO, doubtful: [] });
});

it('does not take the next altitude for a temperature', () => {
  const { levels } = dataOf(readTypedWinds('9000 250/30 24000 270/60'));
  expect(levels).toEqual([wind(9000, 250, 30), wind(24_000, 270, 60)]);
});

it('reads six figures as a direction and a speed only before KT', () => {
  expect(dataOf(readTypedWinds('FL300 270105KT')).levels).toEqual([wind(30_000, 270, 105)]);
});

it('questions an altitude of 100 or 300, unless it is said to be feet', () => {
  const text = '100 250/30, 300 270/60';
  const altitudes = (as) => dataOf(readTypedWinds(text, as)).levels.map((each) => each.altitudeFt);
  expect(dataOf(readTypedWinds(text)).doubtful).toEqual([100, 300]);
  expect(altitudes('flightLevels')).toEqual([10_000, 30_000]);
  expect(altitudes('feet')).toEqual([100, 300]);
  expect(dataOf(readTypedWinds('300ft 270/10, 0 270/5')).doubtful).toEqual([]);
});

it.each([
  ['270/60', /“270\/60” is not an altitude and a wind/],
  ['FL240 270/60 gusty', /“GUSTY”/],
  ['FL300 278044', /“278044” can be read in two ways/],
  ['FL240 370/60', /360°/],
  ['FL300 270/60 45', /45 °C at FL300 is ISA\+89/],
  ['FL240 270/60, 24000 280/70', /same altitude/],
  ['FL240 270/60, '.repeat(500), /too long/],
])('refuses case %#', (text, message) => {
  expect(readTypedWinds(text).error.message).toMatch(message);
});

it('reads back what it writes', () => {
  const level = fc
    .tuple(fc.nat(450), fc.nat(360), fc.nat(300), fc.option(fc.integer({ min: -40, max: 40 })))
    .map(([hundreds, from, kt, dev]) =>
      wind(
        hundreds * 100,
        from,
        kt,
        dev === null ? undefined : Math.round(isaTempC(hundreds * 100) + dev) + 0,
      ),
    );
  const levels = fc.uniqueArray(level, { selector: (each) => each.altitudeFt, maxLength: 8 });
  fc.assert(
    fc.property(levels, (typed) => {
      const sorted = [...typed].sort((a, b) => a.altitudeFt - b.altitudeFt);
      expect(dataOf(readTypedWinds(writeTypedWinds(typed)))).toEqual({
        levels: sorted,
        doubtful: [],
      });
    }),
  );
});
