import { valueOf, type Conditions } from '../conditions.ts';
import { createInterpolator } from '../interpolator.ts';
import { pointsOf, type Grid } from './grid.ts';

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
  const out: number[] = [];
  return pointsOf(own.axes).flatMap((point) => {
    const conditions: Record<string, number | undefined> = { ...usual };
    own.axes.forEach(({ name }, axis) => (conditions[name] = point[axis]));
    const at = modelled.axes.map(({ name }) => valueOf(name, conditions) ?? NaN);
    return read(at, out) ? [...out] : own.outputs.map(() => null);
  });
}
