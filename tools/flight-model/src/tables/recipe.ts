import type { PerfTable, Selectors, TableKind } from '@turboprop/domain';
import type { CATALOGUE, ColumnName, OutputOf } from '@turboprop/tables';
import type { Aircraft } from '../aircraft/aircraft.ts';

type Entry<K extends TableKind> = (typeof CATALOGUE)[K];
type AxisOf<K extends TableKind> = Entry<K>['axes'][number];
type SelectorsOf<K extends TableKind> = {
  [S in keyof Entry<K>['selectors']]: Entry<K>['selectors'][S] extends readonly (infer Value)[]
    ? Value
    : never;
};

/** How the model fills one table. */
export interface Recipe<Axis extends string = ColumnName, Output extends string = ColumnName> {
  grid: Record<Axis, number[]>;
  /** The model's answer. It runs on a little past the chart's edge, and is infinite where it cannot. */
  at(point: Record<Axis, number>): Record<Output, number>;
  /** Whether the aircraft can do this. Raising any axis never turns false into true. */
  charted?(point: Record<Axis, number>): boolean;
  bounds?: PerfTable['bounds'];
  /** What the table assumes, in a pilot's words. */
  conditions: string[];
}

export type Recipes = {
  [K in TableKind]: (
    aircraft: Aircraft,
    selectors: SelectorsOf<K>,
  ) => Recipe<AxisOf<K>, OutputOf<K>>;
};

export type AnyRecipe = (aircraft: Aircraft, selectors: Selectors) => Recipe;

/** Says what anti-ice does to a table, and that A's figure is borrowed. */
export const antiIceNote = ({ airframe }: Aircraft, antiIce: boolean, effect: string): string[] =>
  antiIce
    ? [
        `Engine anti-ice on: ${effect}${airframe.variant === 'A' ? ' (assumed from variant B)' : ''}`,
      ]
    : ['Engine anti-ice off'];
