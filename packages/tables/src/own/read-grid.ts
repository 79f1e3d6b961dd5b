import { tasToCas } from '@turboprop/aero';
import { invalid, ok, STORED_UNITS, type Result } from '@turboprop/domain';
import { valueOf } from '../conditions.ts';
import { readEntries, type Entries, type Entry } from './entries.ts';
import { FIELDS, type FieldName } from './fields.ts';
import {
  caution,
  MAX_CELLS,
  note,
  pointCount,
  showPoint,
  type Finding,
  type Grid,
} from './grid.ts';
import type { UnitContext } from './headings.ts';
import { readLayout, type Layout } from './layout.ts';
import { valuesUnder } from './page-values.ts';
import type { Spreadsheet } from './pages.ts';
import { alignedByIsa, fillAlongAltitudes } from './ragged.ts';
import {
  capitalised,
  cellName,
  quote,
  refuseCell,
  rowName,
  textOf,
  TOO_MANY_CELLS,
} from './sheet.ts';
import { OWN_CORRECTIONS, type Shape } from './shapes.ts';

/** The flow for one engine is rounded before it is doubled. */
const FLOWS_AGREE = 0.015;

export interface ReadGrid extends Pick<Grid, 'axes' | 'outputs' | 'data'> {
  findings: Finding[];
  /** The columns that named no unit. */
  assumed: FieldName[];
  /** Where each figure of `data` stood in the file: "row 12, column D". */
  placeOf(index: number): string | undefined;
}

function readLayouts(sheets: Spreadsheet[], shape: Shape): Result<Layout[]> {
  const pages = sheets.flatMap(({ pages, remarks }) => {
    let values = valuesUnder(remarks.filter(({ number }) => number === 0));
    return pages.map((page) => {
      values = valuesUnder(page.titles, values);
      return { page, remarks, values };
    });
  });
  const all = pages.flatMap(({ values }) => values);
  const varying = all
    .filter(
      ({ name, row }) => all.find((each) => each.name === name)!.row.cells[0] !== row.cells[0],
    )
    .map(({ name }) => name);
  const layouts: Layout[] = [];
  for (const { page, ...context } of pages) {
    const layout = readLayout(page, shape, { ...context, varying });
    if (!layout.success) return layout;
    layouts.push(layout.data);
  }
  return ok(layouts);
}

/** A column of calm winds or level runways only says what a table without it means. */
function withoutIdleAxes(read: Entries, { usualAxes }: Shape): Entries {
  const isIdle = (name: FieldName, axis: number) =>
    OWN_CORRECTIONS.includes(name) &&
    !usualAxes.includes(name) &&
    read.entries.every(({ point }) => point[axis] === 0);
  const kept = read.axes.map((name, axis) => !isIdle(name, axis));
  if (!kept.includes(false)) return read;
  const keep = (_: unknown, axis: number) => kept[axis];
  const entries = read.entries.map((entry) => ({ ...entry, point: entry.point.filter(keep) }));
  return { ...read, axes: read.axes.filter(keep), entries };
}

/** A page that gives only the true airspeed gives the indicated one too, but for instrument error. */
function withIndicatedSpeeds(read: Entries): Entries {
  const speeds = (name: FieldName) =>
    read.entries.filter(({ output, value }) => output === name && value !== null);
  if (speeds('iasKt').length > 0 || speeds('tasKt').length === 0) return read;
  const derived = read.entries.flatMap((entry): Entry[] => {
    if (entry.output !== 'tasKt') return [];
    const at = Object.fromEntries(read.axes.map((name, axis) => [name, entry.point[axis]]));
    const value =
      entry.value &&
      Number(tasToCas(entry.value, at.pressureAltitudeFt!, valueOf('oatC', at)!).toFixed(1));
    return [{ ...entry, output: 'iasKt', value }];
  });
  return {
    ...read,
    entries: [...read.entries.filter(({ output }) => output !== 'iasKt'), ...derived],
    findings: [
      ...read.findings,
      note('There is no indicated airspeed, so it was worked out from the true one.'),
    ],
  };
}

function place({ axes: names, entries, findings }: Entries, outputs: readonly FieldName[]) {
  const axes = names.map((name, axis) => {
    const values = new Set<number>();
    for (const { point } of entries) values.add(point[axis]!);
    return { name, values: [...values].sort((a, b) => a - b) };
  });
  const size = pointCount(axes) * outputs.length;
  if (size > MAX_CELLS) {
    const counts = axes.map(
      ({ name, values }) => `${values.length} values of ${FIELDS[name].label}`,
    );
    return invalid(`${TOO_MANY_CELLS} This one has ${counts.join(' by ')}.`);
  }
  const steps = axes.map(({ values }) => new Map(values.map((value, step) => [value, step])));
  const indexOf = ({ point, output }: Entry) => {
    let index = 0;
    for (let axis = 0; axis < steps.length; axis++) {
      index = index * steps[axis]!.size + steps[axis]!.get(point[axis]!)!;
    }
    return index * outputs.length + outputs.indexOf(output);
  };

  const placed = new Array<Entry | undefined>(size).fill(undefined);
  for (const entry of entries) {
    const { row, column, point, output, value, isSecond } = entry;
    if (isSecond || !outputs.includes(output)) continue;
    const index = indexOf(entry);
    const earlier = placed[index];
    if (earlier && earlier.value !== value) {
      const at = point.length > 0 ? ` at ${showPoint(axes, point, STORED_UNITS)}` : '';
      const cause = `a second value for ${FIELDS[output].label}${at}. The first is in ${cellName(earlier.row, earlier.column)}.`;
      const leftOut = findings.find(({ level }) => level === 'caution');
      return refuseCell(row, column, leftOut ? `${cause} ${leftOut.message}` : cause);
    }
    placed[index] = entry;
  }
  const atOdds = entries.filter((entry) => {
    const total = entry.isSecond ? placed[indexOf(entry)]?.value : undefined;
    return total && entry.value && Math.abs(entry.value / total - 1) > FLOWS_AGREE;
  });
  const cautions = atOdds
    .slice(0, 3)
    .map(({ row }) =>
      caution(`${capitalised(rowName(row))}: the two fuel flows do not agree. The total is used.`),
    );
  return ok({ axes, placed, cautions });
}

/** Gathers the pages' rows, in whatever order they come, into a grid on the pilot's own axes. */
export function readGrid(
  sheets: Spreadsheet[],
  shape: Shape,
  context: UnitContext,
): Result<ReadGrid> {
  const layouts = readLayouts(sheets, shape);
  if (!layouts.success) return layouts;
  const typed = readEntries(layouts.data, shape, context);
  if (!typed.success) return typed;
  const complete = withIndicatedSpeeds(withoutIdleAxes(typed.data, shape));
  const aligned = alignedByIsa(complete, shape);
  const read = aligned ?? complete;

  const outputs = shape.outputs.filter((name) =>
    read.entries.some(({ output, value }) => output === name && value !== null),
  );
  const empty = shape.outputs.find(
    (name) =>
      !outputs.includes(name) && (shape.requiredOutputs.includes(name) || outputs.length === 0),
  );
  if (empty)
    return invalid(`There are no figures for ${FIELDS[empty].label}: every cell is blank.`);
  const grid = place(read, outputs);
  if (!grid.success) return grid;
  const { axes, placed, cautions } = grid.data;
  const data = placed.map((entry) => entry?.value ?? null);
  const filled = fillAlongAltitudes(
    { axes, outputs, data },
    (index) => placed[index] !== undefined,
  );

  const findings = [
    ...read.findings,
    ...cautions,
    ...(aligned
      ? [note('The temperatures follow the ISA lapse rate, so they are read as ISA pages.')]
      : []),
    ...(filled > 0
      ? [
          note(
            'Each altitude has temperatures of its own, so the chart is read along each altitude first.',
          ),
        ]
      : []),
    ...shape.outputs
      .filter((name) => !outputs.includes(name))
      .map((name) => note(`There is no ${FIELDS[name].label}, so results will leave it out.`)),
    ...sheets
      .flatMap(({ footnotes }) => footnotes)
      .slice(0, 3)
      .map((row) =>
        note(
          `${capitalised(rowName(row))}, ${quote(textOf(row))}, holds no figures and was left out.`,
        ),
      ),
  ];
  return ok({
    axes,
    outputs,
    data,
    findings,
    assumed: read.assumed,
    placeOf: (index) => placed[index] && cellName(placed[index].row, placed[index].column),
  });
}
