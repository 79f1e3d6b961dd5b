import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import examples from '../../../../test-data/vectors.json';
import { createInterpolator } from '../index.ts';

function readAt({ axes, outputs, data }, point) {
  const out = [];
  return createInterpolator(axes, outputs, data)(point, out) ? out : undefined;
}

/** The definition, one axis at a time. Undefined when a cell that counts is blank. */
function byDefinition(axes, data, point) {
  if (axes.length === 0) return data.includes(null) ? undefined : data;
  const [values, ...rest] = axes;
  const size = data.length / values.length;
  const slice = (i) => byDefinition(rest, data.slice(i * size, (i + 1) * size), point.slice(1));
  const high = values.findIndex((value) => value >= point[0]);
  if (values[high] === point[0]) return slice(high);
  const fraction = (point[0] - values[high - 1]) / (values[high] - values[high - 1]);
  const [a, b] = [slice(high - 1), slice(high)];
  return a && b && a.map((value, i) => value * (1 - fraction) + b[i] * fraction);
}

const figure = fc.integer({ min: -50_000, max: 50_000 }).map((n) => n / 10);
const grids = (cell, { maxAxes = 6, maxValues = 3 } = {}) =>
  fc
    .record({
      axes: fc.array(
        fc
          .uniqueArray(figure, { minLength: 1, maxLength: maxValues, size: 'max' })
          .map((values) => values.sort((a, b) => a - b)),
        { minLength: 1, maxLength: maxAxes },
      ),
      outputs: fc.integer({ min: 1, max: 3 }),
    })
    .chain(({ axes, outputs }) => {
      const length = axes.reduce((count, values) => count * values.length, outputs);
      const data = fc.array(cell, { minLength: length, maxLength: length });
      return data.map((data) => ({ axes, outputs, data }));
    });
const onLine = (values) => fc.constantFrom(...values);
const inside = (values) =>
  fc.integer({ min: 1, max: 999 }).map((n) => values[0] + ((values.at(-1) - values[0]) * n) / 1000);
const anywhere = (values) => fc.oneof(onLine(values), inside(values));
const withPoint = (grid, pick) =>
  grid.chain((made) => fc.tuple(fc.constant(made), fc.tuple(...made.axes.map(pick))));
const holds = (cases, check) =>
  fc.assert(
    fc.property(cases, ([grid, point]) => check(grid, point)),
    { numRuns: 300 },
  );

function agreesWithDefinition(grid, point) {
  const expected = byDefinition(grid.axes, grid.data, point);
  expect(readAt(grid, point)).toEqual(expected?.map((value) => expect.closeTo(value, 8)));
}

describe('the interpolator', () => {
  it('gives a grid point exactly, whatever is blank beside it', () =>
    holds(withPoint(grids(fc.option(figure)), onLine), (grid, point) => {
      expect(readAt(grid, point)).toEqual(byDefinition(grid.axes, grid.data, point));
    }));

  it('is multi-linear on up to six axes', () =>
    holds(withPoint(grids(figure), inside), agreesWithDefinition));

  it('finds the interval on long, uneven axes', () =>
    holds(withPoint(grids(figure, { maxAxes: 1, maxValues: 80 }), anywhere), agreesWithDefinition));

  it('refuses exactly when a corner with weight is blank', () =>
    holds(withPoint(grids(fc.option(figure, { freq: 20 })), anywhere), agreesWithDefinition));

  it('stays between the least and the greatest cell', () =>
    holds(withPoint(grids(figure), anywhere), (grid, point) => {
      for (const value of readAt(grid, point)) {
        expect(value).toBeGreaterThanOrEqual(Math.min(...grid.data) - 1e-9);
        expect(value).toBeLessThanOrEqual(Math.max(...grid.data) + 1e-9);
      }
    }));

  it('never answers past an edge, or for something that is not a number', () =>
    holds(withPoint(grids(figure), anywhere), (grid, point) => {
      grid.axes.forEach((values, axis) => {
        for (const off of [values[0] - 1e-6, values.at(-1) + 1e-6, NaN, Infinity, undefined]) {
          expect(readAt(grid, point.with(axis, off))).toBeUndefined();
        }
      });
    }));

  it('keeps nothing from one look-up to the next', () => {
    const axes = Array(5).fill([0, 1]);
    const data = Array.from({ length: 32 }, (_, index) => index * index);
    const read = createInterpolator(axes, 1, data);
    for (const point of [Array(5).fill(0.3), [1, 0.5, 0, 1, 0], [0.2, 0.4, 1, 0.6, 0.8]]) {
      const out = [];
      read(point, out);
      expect(out[0]).toBeCloseTo(byDefinition(axes, data, point)[0], 9);
    }
  });
});

describe('worked examples', () => {
  const casesOf = (fn) => examples.vectors.filter((v) => v.fn === fn).flatMap(({ cases }) => cases);
  const lookUp = (name, point) => {
    const { axes, data } = examples.fixtures[name];
    return readAt({ axes: axes.map(({ values }) => values), outputs: 1, data }, point)?.[0];
  };

  it.each(casesOf('interpolate'))('$inputs.point', ({ inputs, expected }) => {
    const value = lookUp(inputs.table, inputs.point);
    expect(value).toEqual(expected.error ? undefined : expect.closeTo(expected.value, 2));
  });

  it.each(casesOf('climb'))('a climb of $inputs', ({ inputs, expected }) => {
    const segment = (name) => lookUp(name, [inputs.toPaFt]) - lookUp(name, [inputs.fromPaFt]);
    expect(segment('climbTime')).toBeCloseTo(expected.timeMin, 2);
    expect(segment('climbFuel')).toBeCloseTo(expected.fuelLb, 2);
    expect(segment('climbDist')).toBeCloseTo(expected.distanceNm, 2);
  });
});
