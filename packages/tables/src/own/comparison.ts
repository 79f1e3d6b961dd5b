import { valueOf, type Conditions } from '../conditions.ts';
import { createInterpolator } from '../interpolator.ts';
import { pointCount, strideOf, type Grid } from './grid.ts';
import { OWN_CORRECTIONS } from './shapes.ts';

/**
 * The modelled figure for each cell of the pilot's grid, or null where the model has none. An axis
 * that only the model has is taken at ISA, sea level, no slope and its middle weight.
 */
export function modelledCells(own: Grid, modelled: Grid): (number | null)[] {
  const read = createInterpolator(
    modelled.axes.map(({ values }) => values),
    modelled.outputs.length,
    modelled.data,
  );
  const weights = modelled.axes.find(({ name }) => name === 'weightLb')?.values;
  const hasOat = own.axes.some(({ name }) => name === 'oatC');
  const usual: Conditions = {
    pressureAltitudeFt: 0,
    slopePct: 0,
    isaDevC: hasOat ? undefined : 0,
    weightLb: weights && (weights[0]! + weights[weights.length - 1]!) / 2,
  };
  const places = own.outputs.map((name) => modelled.outputs.indexOf(name));
  // The modelled table is for a level runway in still air.
  const corrects = own.axes.map(
    ({ name }) =>
      OWN_CORRECTIONS.includes(name) && !modelled.axes.some((axis) => axis.name === name),
  );
  const out: number[] = [];
  const at: number[] = [];
  const conditions: Record<string, number | undefined> = usual;
  const strides = own.axes.map((_, axis) => strideOf(own.axes, axis));
  const cells: (number | null)[] = [];
  for (let point = 0, count = pointCount(own.axes); point < count; point++) {
    let isLike = true;
    for (let axis = 0; axis < own.axes.length; axis++) {
      const { name, values } = own.axes[axis]!;
      const value = (conditions[name] = values[Math.floor(point / strides[axis]!) % values.length]);
      if (corrects[axis] && value !== 0) isLike = false;
    }
    for (let axis = 0; axis < modelled.axes.length; axis++) {
      at[axis] = valueOf(modelled.axes[axis]!.name, conditions) ?? NaN;
    }
    isLike &&= read(at, out);
    for (const place of places) cells.push(isLike ? (out[place] ?? null) : null);
  }
  return cells;
}
