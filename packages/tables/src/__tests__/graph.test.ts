import { describe, expect, it } from 'vitest';
import { exportTable, followGraph, readCsv, readGraph, tableOfGraph } from '../own/index.ts';
import { chartFrom, gridFrom } from './own-helpers.ts';

// The figures are invented.
const PANELS = [
  'Pressure altitude (ft) \\ OAT (C),0,20,40\n0,1000,1100,1200\n4000,1200,1350,1500\n8000,1500,1700,-',
  '12500,11000,9000\n2000,1800,1500\n1200,1050,900\n800,720,600',
  '-10,-5,0,10,20\n2600,2300,2000,1850,1700\n900,750,600,540,480',
  '0,50\n400,1000\n1500,2500\n2600,3900',
];
const LANDING = { kind: 'landing', variant: 'B', selectors: { flaps: 'down' } };
const CHOSEN = { kind: 'landing', variant: 'B', flaps: 'down' };
const read = (texts, options) =>
  readGraph(
    texts.map((text) => readCsv(text).data),
    LANDING,
    { fullTorqueFtLb: 2000 },
    options,
  );
const graph = read(PANELS).data;
const { grid } = tableOfGraph(graph).data;
const chart = chartFrom(CHOSEN, grid);

describe('a graph', () => {
  it('is followed panel by panel, between the two nearest guide lines', () => {
    const at = { pressureAltitudeFt: 0, oatC: 0, weightLb: 11_000, headwindKt: -10 };
    // 1,000 is halfway between the lines at 800 and 1,200; 885 is 285/1,400 of the way up the next two.
    const roll = 900 + (285 / 1400) * 1700;
    const distance = 1000 + ((roll - 400) / 1100) * 1500;
    expect(followGraph(graph, at).data.map(({ value }) => value)).toEqual(
      [1000, 885, roll, distance].map((ft) => expect.closeTo(ft, 6)),
    );
    expect(chart.lookUp(at).data.values).toEqual({
      groundRollFt: expect.closeTo(roll, 0),
      distanceFt: expect.closeTo(distance, 0),
    });
  });

  it('makes a table that stays within 0.5 % of the traced figure, and is blank where the graph is', () => {
    let seed = 18;
    const between = (low, high) =>
      low + ((seed = (seed * 16_807) % 2_147_483_647) / 2_147_483_647) * (high - low);
    let answered = 0;
    for (let trial = 0; trial < 500; trial++) {
      const at = {
        pressureAltitudeFt: between(0, 8000),
        oatC: between(0, 40),
        weightLb: between(9000, 12_500),
        headwindKt: between(-10, 20),
      };
      const [traced, looked] = [followGraph(graph, at), chart.lookUp(at)];
      if (!looked.success) continue;
      answered++;
      expect(Math.abs(looked.data.values.distanceFt / traced.data.at(-1).value - 1)).toBeLessThan(
        0.005,
      );
    }
    expect(answered).toBeGreaterThan(300);
  });

  it('never follows a figure outside its guide lines', () => {
    const narrow = read(PANELS.with(1, '12500,9000\n1400,1050\n800,600')).data;
    const at = { pressureAltitudeFt: 8000, oatC: 0, weightLb: 11_000, headwindKt: 0 };
    expect(followGraph(narrow, at).error.detail).toMatch(/guide lines of panel 2/);
    expect(chartFrom(CHOSEN, tableOfGraph(narrow).data.grid).lookUp(at).success).toBe(false);
  });

  it('says how it was read, keeps only the columns that bend, and survives export', () => {
    expect(grid.conditions[0]).toMatch(
      /\(2\) weight from 12,500 lb; \(3\) wind from 0 kt; \(4\) over 50 ft/,
    );
    expect(grid.axes[3]).toEqual({ name: 'headwindKt', values: [-10, 0, 20] });
    expect(gridFrom(exportTable(LANDING, grid, { layout: 'grid' }))).toEqual(grid);
  });

  it('gives the distance alone when it has no obstacle panel, and takes another reference line', () => {
    const short = read(PANELS.slice(0, 2), { choices: { 1: { reference: 11_000 } } }).data;
    const table = tableOfGraph(short).data.grid;
    expect(table.outputs).toEqual(['distanceFt']);
    expect(
      chartFrom(CHOSEN, table).lookUp({ pressureAltitudeFt: 0, oatC: 0, weightLb: 11_000 }).data
        .values.distanceFt,
    ).toBe(1000);
  });

  it.each([
    [
      PANELS.with(1, PANELS[1].replace('12500', '#REF!')),
      /^Panel 2: Row 1, column A: .* not a number/,
    ],
    [PANELS.with(1, PANELS[1].replace('12500', '')), /^Panel 2: Row 1, column A: /],
    [PANELS.with(3, PANELS[3].replace('0,50', 'O,50')), /^Panel 4: Row 1: every value/],
    [PANELS.toReversed(), /first panel must be/],
    [[PANELS[0], PANELS[3], PANELS[1]], /^Panel 2: the obstacle panel comes last/],
    [[PANELS[0], PANELS[1], PANELS[1]], /^Panel 3: an earlier panel is for the same thing/],
    [PANELS.with(0, PANELS[0].replace('1100', '11O0')), /^Panel 1: Row 2, column C: /],
    [
      PANELS.with(1, PANELS[1].replace('720', '1100').replace('800,1100', '1150,1100')),
      /^Panel 2: Row 3, column B: .* meets the one in row 4/,
    ],
    [
      PANELS.with(1, PANELS[1].replace('1050', '')),
      /^Panel 2: Row 3, column B: .* a figure in every column/,
    ],
    [
      PANELS.with(2, PANELS[2].replace('-10,-5,0,10,20', '10,5,0,-10,-20')),
      /^Panel 3: .* A headwind is positive/,
    ],
    [
      PANELS.with(2, PANELS[2].replace(',0,', ',1,')),
      /^Panel 3: .* no column for the reference line/,
    ],
  ])('is refused with its panel and cause (%#)', (texts, message) => {
    expect(read(texts).error.message).toMatch(message);
  });
});
