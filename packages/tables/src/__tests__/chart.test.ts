import { STORED_UNITS } from '@turboprop/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import examples from '../../../../test-data/vectors.json';
import { createChart, explainReading, tableWorkingSchema } from '../index.ts';

const { axes, data } = examples.fixtures.field;
const TABLE = {
  id: 'example',
  variant: 'A',
  kind: 'takeoff',
  selectors: { flaps: 'up', antiIce: false },
  axes: [{ ...axes[0], name: 'pressureAltitudeFt' }, axes[1], axes[2]],
  outputs: [{ name: 'fieldLengthFt', unit: 'ft' }],
  bounds: [],
  data,
  conditions: ['Dry, level runway'],
  source: { kind: 'imported', name: 'Example manual', revision: '3' },
};
const chart = createChart(TABLE);
const bounded = createChart({ ...TABLE, bounds: [{ name: 'isaDevC', unit: '°C', max: 20 }] });
const noted = createChart({
  ...TABLE,
  axes: TABLE.axes.with(0, { ...TABLE.axes[0], useFirstBelow: true }),
});
const at = (pressureAltitudeFt, oatC, weightLb) => ({ pressureAltitudeFt, oatC, weightLb });
const length = (result) => result.data?.values.fieldLengthFt;

describe('a chart', () => {
  it('takes the temperature either way', () => {
    expect(length(chart.lookUp(at(0, 20, 13_000)))).toBe(3150);
    expect(length(chart.lookUp({ pressureAltitudeFt: 0, isaDevC: 5, weightLb: 13_000 }))).toBe(
      3150,
    );
  });

  it('names the input and its range, in the units of the pilot', () => {
    expect(chart.lookUp(at(0, 40, 13_000)).error).toEqual({
      kind: 'outsideChart',
      message: 'Outside charted data',
      detail: 'OAT is 40 °C; the chart runs from 10 °C up to 30 °C.',
      input: 'oatC',
      min: 10,
      max: 30,
    });
    const { error } = chart.lookUp(at(0, 20, 15_000.3), { ...STORED_UNITS, weight: 'kg' });
    expect(error.detail).toBe('Weight is 6,805 kg; the chart runs from 5,897 kg up to 6,803 kg.');
  });

  it.each([undefined, NaN])('refuses a weight of %s', (weightLb) => {
    expect(chart.lookUp(at(0, 20, weightLb)).error.detail).toMatch(/needs Weight/);
  });

  it('refuses a blank, but not for rounding dust beside it or past an edge', () => {
    expect(chart.lookUp(at(7516, 30, 14_000)).error.detail).toMatch(/blank/);
    expect(length(chart.lookUp(at(4000 + 1e-11, 30, 15_000 + 1e-11)))).toBe(5500);
  });

  it('keeps to a bound that cuts across the grid', () => {
    expect(length(bounded.lookUp(at(0, 30, 13_000)))).toBe(3400);
    expect(bounded.lookUp(at(4000, 30, 13_000)).error).toMatchObject({ input: 'isaDevC', max: 20 });
  });

  it('uses the first value of an axis only under the note of the manual, and only below it', () => {
    expect(chart.lookUp(at(-450, 10, 13_000)).success).toBe(false);
    const { data: reading } = noted.lookUp(at(-450, 10, 13_000));
    expect(reading).toMatchObject({
      values: { fieldLengthFt: 2900 },
      heldAxes: ['pressureAltitudeFt'],
    });
    expect(explainReading(noted, reading).notes).toEqual([expect.stringContaining('for 0 ft')]);
    expect(noted.lookUp(at(8001, 10, 13_000)).success).toBe(false);
    expect(noted.lookUp(at(0, 10, 12_000)).success).toBe(false);
  });

  it('answers exactly inside its axes and its bound', () =>
    fc.assert(
      fc.property(
        fc.integer({ min: -500, max: 4000 }),
        fc.integer({ min: 8, max: 32 }),
        fc.integer({ min: 12_900, max: 15_100 }),
        (ft, oatC, lb) => {
          const onAxes = ft >= 0 && oatC >= 10 && oatC <= 30 && lb >= 13_000 && lb <= 15_000;
          const inBound = oatC - (15 - 0.0019812 * ft) <= 20;
          expect(bounded.lookUp(at(ft, oatC, lb)).success).toBe(onAxes && inBound);
        },
      ),
      { numRuns: 500 },
    ));

  it('gives inner loops the answers and refusals of a look-up, in any order of inputs', () =>
    fc.assert(
      fc.property(
        fc.constantFrom(chart, bounded, noted),
        fc.constantFrom(
          ['pressureAltitudeFt', 'oatC', 'weightLb'],
          ['weightLb', 'isaDevC', 'pressureAltitudeFt'],
        ),
        fc.record({
          pressureAltitudeFt: fc.integer({ min: -1500, max: 8500 }),
          oatC: fc.integer({ min: 8, max: 32 }),
          isaDevC: fc.integer({ min: 0, max: 25 }),
          weightLb: fc.integer({ min: 12_900, max: 15_100 }),
        }),
        (each, inputs, all) => {
          const out = [];
          const found = each.reader(inputs)(
            inputs.map((name) => all[name]),
            out,
          );
          const conditions = Object.fromEntries(inputs.map((name) => [name, all[name]]));
          expect(found ? out[0] : undefined).toBe(length(each.lookUp(conditions)));
        },
      ),
      { numRuns: 500 },
    ));
});

describe('the working of a look-up', () => {
  const explain = (each, conditions, options) =>
    explainReading(each, each.lookUp(conditions).data, options);

  it('shows the brackets, and corners that add up to the answer', () => {
    const working = explain(chart, at(1500, 24, 14_200));
    expect(working.axes.map(({ low, high, fraction }) => [low, high, fraction])).toEqual([
      [0, 4000, 0.375],
      [10, 30, 0.7],
      [13_000, 15_000, 0.6],
    ]);
    const sum = working.corners.reduce(
      (total, { weight, values }) => total + weight * values[0],
      0,
    );
    expect(sum).toBeCloseTo(4014.25, 9);
    expect(tableWorkingSchema.parse(JSON.parse(JSON.stringify(working)))).toEqual(working);
  });

  it('leaves out corners that have no weight', () => {
    expect(explain(chart, at(6000, 30, 13_000)).corners).toEqual([
      { at: [4000, 30, 13_000], weight: 0.5, values: [4400] },
      { at: [8000, 30, 13_000], weight: 0.5, values: [6100] },
    ]);
  });

  it('draws the curve through the point, with gaps where the chart gives no answer', () => {
    const { curve } = explain(chart, at(2000, 30, 15_000));
    expect(curve.points.map(({ y }) => y)).toEqual([4000, 5500, null]);
    expect(curve.at).toEqual({ x: 2000, y: 4750 });
    expect(explain(bounded, at(4000, 20, 13_000), { along: 'oatC' }).curve.points).toEqual([
      { x: 10, y: 3600 },
      { x: 30, y: null },
    ]);
  });
});
