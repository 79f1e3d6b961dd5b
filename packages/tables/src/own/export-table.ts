import { DISCLAIMER, MODELLED_DATA, type Airframe, type TableSet } from '@turboprop/domain';
import Papa from 'papaparse';
import type { FieldName } from './fields.ts';
import { pointCount, pointsOf, strideOf, type Grid } from './grid.ts';
import { writeHeading } from './headings.ts';
import { identityRemarks, type Identity } from './identity.ts';
import { CELLS } from './across.ts';
import { FIGURE } from './header-columns.ts';
import { FORMAT, remarksOf } from './remarks.ts';
import { isTemperature, shapeOf } from './shapes.ts';
import { slotKey, type SlotKind } from './slots.ts';

/** One row per point, or a grid with one axis across the top. */
export const CSV_LAYOUTS = ['rows', 'grid'] as const;
export type CsvLayout = (typeof CSV_LAYOUTS)[number];

type Cells = (string | number | null)[];

function asRows({ axes, outputs, data }: Grid): Cells[] {
  const count = outputs.length;
  return [
    [...axes.map(({ name }) => name), ...outputs].map(writeHeading),
    ...pointsOf(axes).map((point, i) => [...point, ...data.slice(i * count, (i + 1) * count)]),
  ];
}

function asGrid({ axes, outputs, data }: Grid): Cells[] {
  // Manuals run the temperature across the top, and a correction's wind or slope.
  const top = Math.max(
    axes.findIndex(({ name }) => isTemperature(name)),
    1,
  );
  const across = axes[top]!;
  const down = axes.filter((axis) => axis !== across);
  const stride = strideOf(axes, top);
  const isSingle = outputs.length === 1;
  const headings = [...down.map(({ name }) => writeHeading(name)), ...(isSingle ? [] : [FIGURE])];
  const corner = `${headings.pop()} \\ ${writeHeading(across.name)}`;
  const body = pointsOf(down).flatMap((point, row) => {
    const first = Math.floor(row / stride) * stride * across.values.length + (row % stride);
    return outputs.map((name, output) => [
      ...point,
      ...(isSingle ? [] : [writeHeading(name)]),
      ...across.values.map((_, i) => data[(first + i * stride) * outputs.length + output] ?? null),
    ]);
  });
  return [[...headings, corner, ...across.values], ...body];
}

interface ExportOptions {
  layout?: CsvLayout;
  /** The set that the figures come from. Without one they are labelled as modelled. */
  set?: Pick<TableSet, 'name' | 'revision'>;
}

function originOf({ data }: Grid, set: ExportOptions['set']): string[] {
  if (data.every((cell) => cell === null)) {
    return ['Use the values and units of your manual. Add or delete rows and columns to match it.'];
  }
  if (!set) return [MODELLED_DATA, DISCLAIMER];
  return [`Source: ${set.name}`, `Revision: ${set.revision}`, DISCLAIMER];
}

/**
 * The pilot's words stay text in a spreadsheet: they follow a #, on one line, and are quoted
 * wherever a delimiter could cut off a cell that starts like a formula.
 */
function remarkLine(text: string): string {
  const line = `# ${text.replace(/\s+/g, ' ').trim()}`;
  return /[,;|] ?[-=+@]|"/.test(line) ? Papa.unparse([[line]], { quotes: true }) : line;
}

export function exportTable(
  identity: Identity,
  grid: Grid,
  { layout, set }: ExportOptions = {},
): string {
  const remarks = [
    ...identityRemarks(identity),
    `${FORMAT.label}: ${FORMAT.version}`,
    ...originOf(grid, set),
    ...remarksOf(grid),
  ];
  const isGrid = layout === 'grid' && grid.axes.length > 1;
  if (isGrid && grid.outputs.length === 1)
    remarks.push(`${CELLS}: ${writeHeading(grid.outputs[0]!)}`);
  const table = Papa.unparse(isGrid ? asGrid(grid) : asRows(grid), { newline: '\n' });
  return `${[...remarks.map(remarkLine), table].join('\n')}\n`;
}

/** "takeoff-flaps-up-anti-ice-off-B.csv". */
export const exportFileName = (identity: Identity): string =>
  `${slotKey(identity)
    .replace('antiIce:true', 'anti-ice-on')
    .replace('antiIce:false', 'anti-ice-off')
    .replace(/[/:]/g, '-')}-${identity.variant}.csv`;

const steps = (from: number, to: number, step: number): number[] =>
  Array.from({ length: Math.floor((to - from) / step) + 1 }, (_, index) => from + index * step);

/** An empty table at the round values that manuals print. */
export function templateOf(kind: SlotKind, { limits, ceilingFt }: Airframe): Grid {
  const { usualAxes, requiredAxes, outputs } = shapeOf(kind);
  const values: Partial<Record<FieldName, number[]>> = {
    pressureAltitudeFt: usualAxes.includes('oatC')
      ? steps(0, 10_000, 2000)
      : steps(0, ceilingFt, 5000),
    oatC: steps(-20, 40, 10),
    isaDevC: steps(-20, 30, 10),
    weightLb: [...steps(9000, limits.takeoffLb - 1, 1000), limits.takeoffLb],
    referenceFt: steps(2000, 10_000, 2000),
    slopePct: steps(-2, 2, 1),
    headwindKt: steps(-10, 30, 10),
    fuelLb: [...steps(0, limits.usableFuelLb - 1, 500), limits.usableFuelLb],
  };
  const names = usualAxes.includes('referenceFt') ? requiredAxes : usualAxes;
  const axes = names.map((name) => ({ name, values: values[name]! }));
  const data = new Array<null>(pointCount(axes) * outputs.length).fill(null);
  return { axes, outputs, data, bounds: [], conditions: [] };
}
