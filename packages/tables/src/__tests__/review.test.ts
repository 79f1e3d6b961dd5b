import { STORED_UNITS } from '@turboprop/domain';
import { describe, expect, it } from 'vitest';
import { coverageFindings } from '../own/coverage.ts';
import { pointsOf } from '../own/grid.ts';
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

  it('measures what a table can answer by its range, so a sliver of blanks raises no alarm', () => {
    const page = 'Altitude \\ OAT,0,1,39,40\n0,-,2810,3540,3560\n4000,3500,3520,4750,-';
    const grid = gridFrom(`12500 lb\n${page}`, { ...slot, ...slot.selectors });
    expect(coverageFindings(grid, [], STORED_UNITS)).toEqual([]);
  });

  it('blames 31000 for 3100 on that cell alone, wherever it stands in a small page', () => {
    const page =
      'Altitude,Weight \\ OAT,0,20,40\n0,11500,2790,3100,3560\n0,12500,3110,3470,4020\n4000,11500,3500,3960,4770\n4000,12500,3950,4510,-';
    for (const cell of page.match(/(?<=,)[234]\d{3}\b/g)) {
      const imported = read(page.replace(`,${cell}`, `,${cell}0`), {
        ...slot,
        ...slot.selectors,
      }).data;
      const blamed = reviewOf(imported).findings.filter(({ message }) =>
        /breaks the trend|opposite way/.test(message),
      );
      expect(blamed.map(({ message }) => message.replace(',', '').match(/\d+/)[0])).toEqual([
        `${cell}0`,
      ]);
    }
  });

  it('raises no alarm on straight lines, however uneven their steps', () => {
    let seed = 5;
    const random = () => (seed = (seed * 16_807) % 2_147_483_647) / 2_147_483_647;
    for (let trial = 0; trial < 400; trial++) {
      const axes = ['pressureAltitudeFt', 'oatC', 'weightLb']
        .slice(0, 1 + (trial % 3))
        .map((name) => {
          let value = 0;
          const values = Array.from(
            { length: 2 + Math.floor(random() * 4) },
            (_, step) => (value += step && 10 ** (2 * random())),
          );
          return { name, values, slope: (random() - 0.3) * 20 };
        });
      const start = trial % 2 ? 3000 : 0;
      const figureAt = (point) =>
        trial % 4 === 1
          ? point.reduce((product, x, axis) => product * (1 + (x * axes[axis].slope) / 4000), start)
          : point.reduce((sum, x, axis) => sum + x * axes[axis].slope, start);
      const data = pointsOf(axes).map(figureAt).map(Math.round);
      expect(
        findTrendBreaks({ axes, outputs: ['fieldLengthFt'], data }, 1),
        `trial ${trial}`,
      ).toEqual([]);
    }
  });

  const reviewAlone = (text, chosen) => {
    const file = openTableFile(text, { variant: 'B', antiIce: false, ...chosen }).data;
    const imported = read(text, { variant: 'B', antiIce: false, ...chosen }).data;
    const model = withGrid({ name: '', revision: '', variant: 'B', tables: [] }, file, {
      ...imported.grid,
      data: imported.grid.data.map(() => null),
    });
    const { findings } = reviewTable(file, imported, { airframe: {}, tables: model.tables });
    return findings
      .filter(({ level }) => level === 'caution')
      .map(({ message }) => message)
      .join('\n');
  };

  it('notices true and indicated airspeed swapped', () => {
    const rows =
      '\n10000,0,260,225,800\n10000,10,258,219,780\n20000,0,280,207,700\n20000,10,277,201,680';
    const cruise = { kind: 'cruise', mode: 'normal' };
    expect(reviewAlone(`Altitude,ISA,TAS,IAS,Fuel flow${rows}`, cruise)).toBe('');
    expect(reviewAlone(`Altitude,ISA,IAS,TAS,Fuel flow${rows}`, cruise)).toMatch(/look swapped/);
  });

  it.each([
    [
      '0,11000,3000,-,-\n0,12500,-,3600,-\n4000,11000,-,-,4200\n4000,12500,-,-,-',
      /mostly blank, and cannot answer anywhere/,
    ],
    [
      '0,11000,3000,3200,3400\n0,12500,3400,3600,3800\n4000,11000,3800,-,4200\n4000,12500,4200,4400,4600',
      /cannot answer anywhere/,
    ],
  ])('notices a table that cannot answer inside its own range (%#)', (rows, message) => {
    expect(
      reviewAlone(`Altitude,Weight \\ OAT,0,20,40\n${rows}`, { kind: 'takeoff', flaps: 'up' }),
    ).toMatch(message);
  });

  it('notices a single cell left out', () => {
    expect(messages(TAKEOFF_CSV.replace('3290,3490', ',3490'))).toEqual([
      expect.stringMatching(/^There is no figure at .*2,000 ft, OAT 10 °C/),
    ]);
  });

  it('notices an aft limit of 280 for 208', () => {
    const part = { kind: 'envelope', selectors: {}, variant: 'A' };
    const text = 'Weight (lb),Fwd,Aft\n7000,191.4,208\n15000,199.4,208';
    const airframe = withGrid({ tables: [] }, part, gridFrom(text, part));
    const grid = gridFrom(text.replaceAll('208', '280'), part);
    expect(reviewTable(part, { grid }, { airframe, tables: [] }).findings[0].message).toMatch(
      /^A CG limit is 280.00 in. .* to 208.00 in/,
    );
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
