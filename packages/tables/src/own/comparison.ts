import { valueOf, type Conditions } from '../conditions.ts';
import { createInterpolator } from '../interpolator.ts';
import { pointsOf, type Grid } from './grid.ts';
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
  return pointsOf(own.axes).flatMap((point) => {
    const conditions: Record<string, number | undefined> = { ...usual };
    own.axes.forEach(({ name }, axis) => (conditions[name] = point[axis]));
    const at = modelled.axes.map(({ name }) => valueOf(name, conditions) ?? NaN);
    const isLike = point.every((value, axis) => value === 0 || !corrects[axis]) && read(at, out);
    return places.map((place) => (isLike ? (out[place] ?? null) : null));
  });
}
