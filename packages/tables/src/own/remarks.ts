import { parseTypedNumber } from '@turboprop/aero';
import { ok, type Result } from '@turboprop/domain';
import { FIELDS } from './fields.ts';
import type { Grid } from './grid.ts';
import {
  isLarge,
  readHeading,
  squash,
  toStored,
  writeHeading,
  type UnitContext,
} from './headings.ts';
import { servesLighter } from './page-values.ts';
import type { Remark } from './pages.ts';
import { quote, refuseRow } from './sheet.ts';
import { mayUseFirstBelow, shapeOf } from './shapes.ts';
import type { SlotKind } from './slots.ts';

/** Exports name the version of this format. A file that names none is read as the first. */
export const FORMAT = { label: 'CSV format', version: 1 };

export const USE_FIRST = 'Below the chart use first';
const EDGES = { min: 'Lowest', max: 'Highest' } as const;

/** The remarks that `applyRemarks` reads back. */
export const remarksOf = ({ axes, bounds, conditions }: Grid): string[] => [
  ...conditions.map((condition) => `Condition: ${condition}`),
  ...bounds.flatMap((bound) =>
    (['min', 'max'] as const)
      .filter((edge) => bound[edge] !== undefined)
      .map((edge) => `${EDGES[edge]} ${writeHeading(bound.name)}: ${bound[edge]}`),
  ),
  ...axes
    .filter(({ useFirstBelow }) => useFirstBelow)
    .map(({ name }) => `${USE_FIRST}: ${FIELDS[name].label}`),
];

/** Gives a grid the conditions, the bounds and the manual's notes that its file states. */
export function applyRemarks(
  { axes, outputs, data }: Pick<Grid, 'axes' | 'outputs' | 'data'>,
  remarks: Remark[],
  kind: SlotKind,
  context: UnitContext,
): Result<Grid> {
  const grid: Grid = { axes, outputs, data, bounds: [], conditions: [] };
  const { allowedAxes } = shapeOf(kind);
  const useFirstBelow = (index: number) =>
    (grid.axes = grid.axes.map((axis, i) =>
      i === index ? { ...axis, useFirstBelow: true } : axis,
    ));
  if (mayUseFirstBelow(kind, 'weightLb') && servesLighter(remarks)) {
    useFirstBelow(axes.findIndex(({ name, values }) => name === 'weightLb' && values.length === 1));
  }
  for (const row of remarks) {
    const { label, key, value } = row;
    if (value === '') continue;
    const refuse = (cause: string) => refuseRow(row, `${quote(value)} ${cause}.`);
    if (key === 'condition' && !grid.conditions.includes(value)) grid.conditions.push(value);
    if (key === squash(USE_FIRST)) {
      const name = readHeading(value, allowedAxes)?.name;
      const index = axes.findIndex((axis) => axis.name === name && mayUseFirstBelow(kind, name));
      if (index < 0) return refuse('is not an altitude, temperature or weight axis of this table');
      useFirstBelow(index);
    }
    const edge = (['min', 'max'] as const).find((each) => key.startsWith(squash(EDGES[each])));
    if (edge) {
      const heading = readHeading(label.replace(new RegExp(EDGES[edge], 'i'), ''), allowedAxes);
      if (!heading || heading.unknownUnit) {
        return refuseRow(row, `${quote(label)} names no condition of this table.`);
      }
      const number = parseTypedNumber(value, isLarge(heading) ? 'large' : 'small');
      if (!number.success) return refuse('is not a number');
      let bound = grid.bounds.find(({ name }) => name === heading.name);
      if (!bound) grid.bounds.push((bound = { name: heading.name }));
      bound[edge] = toStored(heading, number.data, context);
    }
  }
  return ok(grid);
}
