import { scaleOf } from '@turboprop/aero';
import {
  STORED_UNITS,
  tableKindSchema,
  type PerformanceData,
  type PerfTable,
  type Selectors,
  type TableKind,
} from '@turboprop/domain';
import {
  COLUMNS,
  describeKind,
  selectorCombinations,
  tableKey,
  type ColumnName,
} from '@turboprop/tables';
import type { Aircraft } from '../aircraft/aircraft.ts';
import { CORRECTION_RECIPES } from './correction-recipes.ts';
import { EN_ROUTE_RECIPES } from './en-route-recipes.ts';
import type { AnyRecipe, Recipe, Recipes } from './recipe.ts';
import { RUNWAY_RECIPES } from './runway-recipes.ts';

const RECIPES: Recipes = { ...RUNWAY_RECIPES, ...CORRECTION_RECIPES, ...EN_ROUTE_RECIPES };

const SOURCE = { kind: 'modelled', name: 'Turboprop Planner flight model', revision: '2' } as const;

/** Decimal places kept. Cumulative figures keep more, since segments are their differences. */
const DECIMALS: Partial<Record<ColumnName, number>> = {
  timeMin: 3,
  fuelLb: 1,
  distanceNm: 2,
  gradientPct: 2,
  torquePct: 1,
  tasKt: 1,
  v1Kt: 1,
  vrKt: 1,
  v2Kt: 1,
  vrefKt: 1,
  stallKcas: 1,
};

export const recipeFor = (aircraft: Aircraft, kind: TableKind, selectors: Selectors): Recipe =>
  (RECIPES[kind] as unknown as AnyRecipe)(aircraft, selectors);

const column = (name: ColumnName) => ({
  name,
  unit: scaleOf(COLUMNS[name].quantity, STORED_UNITS).unit,
});

function generateTable(aircraft: Aircraft, kind: TableKind, selectors: Selectors): PerfTable {
  const { variant } = aircraft.airframe;
  const { axes, outputs } = describeKind(kind);
  const { grid, at, charted, bounds = [], conditions } = recipeFor(aircraft, kind, selectors);
  const pointAt = (indices: number[]) =>
    Object.fromEntries(axes.map((name, axis) => [name, grid[name][indices[axis]!]])) as Record<
      ColumnName,
      number
    >;
  const nodes = axes.reduce<number[][]>(
    (partial, name) => partial.flatMap((indices) => grid[name].map((_, i) => [...indices, i])),
    [[]],
  );

  // Interpolation needs every corner around a point, so a node is kept while the node one step
  // easier on each axis is charted. Without that row, flyable points near the edge would be refused.
  const data = nodes.flatMap((indices) => {
    const kept = charted?.(pointAt(indices.map((index) => Math.max(0, index - 1)))) ?? true;
    const values = kept ? at(pointAt(indices)) : undefined;
    return outputs.map((name) =>
      values && Number.isFinite(values[name]) ? Number(values[name].toFixed(DECIMALS[name])) : null,
    );
  });

  return {
    id: `${variant}/${tableKey(kind, selectors)}`,
    variant,
    kind,
    selectors,
    axes: axes.map((name) => ({ ...column(name), values: grid[name] })),
    outputs: outputs.map(column),
    bounds,
    conditions,
    source: SOURCE,
    data,
  };
}

export const generatePerformance = (aircraft: Aircraft): PerformanceData => ({
  airframe: aircraft.airframe,
  tables: tableKindSchema.options.flatMap((kind) =>
    selectorCombinations(kind).map((selectors) => generateTable(aircraft, kind, selectors)),
  ),
});
