import fc from 'fast-check';
import { expect, it } from 'vitest';
import { runwayEffects } from '../notices/runway-effects.ts';

const read = (text) => runwayEffects({ text, location: 'LFPB', raw: text, schedule: null });
const on24 = (text) => read(text).find(({ ident }) => ident === '24');

const asides = fc.array(
  fc.constantFrom(
    'PAPI RWY 24 U/S',
    'TWY A BTN RWY 06/24 AND TWY B CLSD',
    'OBST CRANE 1200M FM THR 24, 150FT AGL',
    'RWY 01/19 CLSD',
    'REF AIP AD 2 LFPB 2-1',
    'CTC TWR 118.925',
  ),
  { maxLength: 3 },
);

/** A notice with some sentences around it, wrapped at any word. */
const amid = (sentence) =>
  fc
    .tuple(asides, sentence, asides, fc.integer({ min: 12, max: 69 }))
    .map(([before, { text, ...facts }, after, width]) => ({
      ...facts,
      text: [...before, text, ...after]
        .join('. ')
        .replace(new RegExp(`(.{${width},}?) `, 'g'), '$1\n'),
    }));

it('finds a closure among any other sentences, however the lines are broken', () => {
  const closure = fc.record({
    text: fc.constantFrom('RWY 06/24 CLSD', 'DUE WIP RWY 24 NOT AVBL', 'RWY 06/24-CLSD DUE TO SN'),
  });
  fc.assert(fc.property(amid(closure), ({ text }) => on24(text).effect === 'closed'));
});

it('reads a table’s landing distance, in any order of columns and with any cell lost', () => {
  const metres = fc.integer({ min: 400, max: 4500 });
  const table = fc
    .record({
      names: fc.shuffledSubarray(['TORA', 'TODA', 'ASDA', 'LDA'], { minLength: 4 }),
      rows: fc.array(fc.tuple(metres, metres, metres, metres), { minLength: 2, maxLength: 2 }),
      unit: fc.constantFrom('', 'M', ' M'),
      lost: fc.option(fc.integer({ min: 0, max: 3 }), { freq: 2 }),
    })
    .map(({ names, rows: [other, own], unit, lost }) => {
      const cells = (row) => row.map((figure) => figure + unit).join(' ');
      const kept = own.filter((_, at) => at !== lost);
      return {
        text: `DECLARED DIST: RWY ${names.join(' ')} 06 ${cells(other)} 24 ${cells(kept)}`,
        landingM: lost === null ? own[names.indexOf('LDA')] : null,
      };
    });
  fc.assert(
    fc.property(amid(table), ({ text, landingM }) => {
      const effects = read(text).filter(({ ident }) => ident === '24' || ident === 'ALL');
      const ft = effects.find(({ ident }) => ident === '24')?.landingFt ?? null;
      expect(ft && Math.round(ft * 0.3048)).toBe(landingM);
      expect(effects.some(({ effect }) => effect === 'limited')).toBe(true);
    }),
  );
});
