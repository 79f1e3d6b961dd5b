import { describe, expect, it } from 'vitest';
import { openTableFile, reviewTable, withGrid } from '../own/index.ts';
import { findTrendBreaks } from '../own/trend.ts';
import { gridFrom, read, TAKEOFF_CSV } from './own-helpers.ts';

const slot = openTableFile(TAKEOFF_CSV).data;
const clean = gridFrom(TAKEOFF_CSV);
const { tables } = withGrid({ name: 'Model', revision: '', variant: 'B', tables: [] }, slot, {
  ...clean,
  data: clean.data.map((cell) => cell && cell / 1.1),
});
const reviewOf = (imported) => reviewTable(slot, imported, { airframe: {}, tables });
const messages = (text) => reviewOf(read(text).data).findings.map(({ message }) => message);

describe('the review of an import', () => {
  it('finds nothing in a clean table, and gives its blanks and its difference from the model', () => {
    const { findings, blanks, differences } = reviewOf({ grid: clean });
    expect({ findings, blanks }).toEqual({ findings: [], blanks: 4 });
    expect(differences[0].typicalPct).toBeCloseTo(10, 9);
  });

  it('names a cell that breaks the trend, and not its neighbours', () => {
    expect(messages(TAKEOFF_CSV.replace('3290,3490', '3920,3490'))).toEqual([
      expect.stringMatching(
        /^Field length 3,920 ft breaks the trend at .*2,000 ft, OAT 10 °C, Weight 11,500 lb \(row 17, column E\).* about 3,3\d\d ft/,
      ),
    ]);
  });

  it.each([
    ['an extra digit', (cell) => cell * 10],
    ['a lost digit', (cell) => cell / 10],
    ['a first digit too low', (cell) => cell - 1000],
    ['a first digit too high', (cell) => cell + 1000],
  ])('catches %s in nearly every cell, naming that cell first', (_, slip) => {
    const filled = clean.data.flatMap((cell, index) => (cell === null ? [] : [index]));
    const missed = filled.filter((index) => {
      const grid = { ...clean, data: clean.data.with(index, slip(clean.data[index])) };
      const { findings } = reviewOf({ grid, placeOf: (at) => `cell ${at}` });
      return !findings[0]?.message.includes(`(cell ${index})`);
    });
    expect(missed.length / filled.length).toBeLessThan(0.05);
  });

  it('takes the fall of torque past its limit for a knee', () => {
    const axes = [{ name: 'pressureAltitudeFt', values: [0, 10_000, 20_000] }];
    const breaks = (data) => findTrendBreaks({ axes, outputs: ['torquePct'], data }, 1);
    expect(breaks([100, 100, 85])).toEqual([]);
    expect(breaks([100, 100, 8.5])).toHaveLength(1);
  });

  it('suspects the unit of a column', () => {
    expect(messages(TAKEOFF_CSV.replace('length (ft)', 'length (m)'))[0]).toMatch(
      /^Field length is about 3.61 times .* ft or m/,
    );
    expect(messages(TAKEOFF_CSV.replace('(lb)', '(kg)'))[0]).toMatch(
      /^Weight is about 2.20 times .* lb or kg/,
    );
    expect(messages(TAKEOFF_CSV.replace('-10,0,10,20,30,40', '14,32,50,68,86,104'))[0]).toMatch(
      /^OAT reaches 104 °C/,
    );
  });

  it('suspects a field length that is short enough to be the distance on all engines', () => {
    const { findings } = reviewOf({
      grid: { ...clean, data: clean.data.map((c) => c && c * 0.55) },
    });
    expect(findings[0].message).toMatch(
      /^Field length is about (39|40) % shorter .* on all engines/,
    );
  });

  it('notices an axis that runs backwards', () => {
    const backwards = TAKEOFF_CSV.replace('-10,0,10,20,30,40', '40,30,20,10,0,-10');
    expect(messages(backwards)).toEqual([
      expect.stringMatching(/changes with OAT the opposite way/),
    ]);
  });

  it('notices a mistyped axis value', () => {
    expect(messages(TAKEOFF_CSV.replace('2000,11500', '2000,11050'))[0]).toMatch(
      /^Weight 11,050 lb is mostly blank/,
    );
  });

  it('notices altitudes typed in thousands', () => {
    expect(messages(TAKEOFF_CSV.replaceAll(/^(\d)000,/gm, '$1,'))[0]).toMatch(
      /^Pressure altitude reaches only 6 ft/,
    );
  });

  it('notices an envelope that stops at the weight which the manual marks "or less"', () => {
    const part = { kind: 'envelope', selectors: {}, variant: 'B' };
    const grid = gridFrom('Weight (lb),Fwd,Aft\n11279,181,196\n12500,185,196', part);
    const airframe = withGrid({ tables: [] }, part, grid);
    expect(reviewTable(part, { grid }, { airframe, tables: [] }).findings[0].message).toMatch(
      /^Any load under 11,279 lb will be outside/,
    );
  });

  it('warns when the figures are those of the model', () => {
    const { findings } = reviewOf({ grid: { ...clean, data: tables[0].data } });
    expect(findings[0].message).toMatch(/^These are the modelled figures/);
  });
});
