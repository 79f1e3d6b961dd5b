import { invalid, ok, STORED_UNITS, type Result } from '@turboprop/domain';
import { createCellReader, type CellReader } from './cells.ts';
import { FIELDS, type FieldName } from './fields.ts';
import { MAX_CELLS, pointCount, showPoint, type Finding, type Grid } from './grid.ts';
import { readHeading, writeHeading, type Heading, type UnitContext } from './headings.ts';
import { readLayout, refuseUnit, type Column, type Layout } from './layout.ts';
import {
  columnLetter,
  quote,
  refuseCell,
  TOO_MANY_CELLS,
  type Row,
  type Spreadsheet,
} from './sheet.ts';
import type { Shape } from './slots.ts';

/** One figure, or one blank, and where it stood. */
interface Entry {
  row: Row;
  column: number;
  /** In the order of the layout: the axes down the page, then the one across. */
  point: number[];
  output: FieldName;
  value: number | null;
}

/** Leaves out the header where a second page repeats it, and lines of prose such as a footnote. */
function figureRows({ body, findings }: Layout, header: Row): Row[] {
  const headerText = header.cells.join();
  const prose: Row[] = [];
  const rows = body.filter((row) => {
    if (row.cells[0] === header.cells[0] && row.cells.join() === headerText) return false;
    const isProse = /^[*(`]|^[a-z]{3}/i.test(row.cells[0]!) && !row.cells.slice(1).some(Boolean);
    if (isProse) prose.push(row);
    return !isProse;
  });
  for (const { number, cells } of prose.slice(0, 3)) {
    const message = `Row ${number}, ${quote(cells[0]!)}, holds no figures and was left out.`;
    findings.push({ level: 'note', message });
  }
  return rows;
}

/** A row of another length has had a cell dropped or split, and what follows it has moved. */
function checkLength(row: Row, { axes, across }: Layout, header: Row, lastUsed: number) {
  const { cells } = row;
  const extra = cells.findIndex(
    (cell, index) => cell !== '' && !header.cells[index] && index > lastUsed,
  );
  if (extra >= 0) {
    const cause = 'this cell has no heading. Is a comma inside a number splitting it in two?';
    return refuseCell(row, extra, cause);
  }
  const isAxesOnly = !across && cells.length === axes.length;
  if (cells.length > lastUsed || isAxesOnly) return undefined;
  return refuseCell(row, cells.length, 'the row ends early. Type a dash for a blank cell.');
}

const refuseOtherHeader = (row: Row, header: Row) =>
  invalid(
    `Row ${row.number}: this header differs from the one in row ${header.number}. Give every page the same columns, with a dash where it has no figure.`,
  );

function readAxisValue(cells: CellReader, row: Row, axis: Column): Result<number> {
  const value = cells.read(row, axis.index, axis);
  if (!value.success) return value;
  if (value.data !== null) return ok(value.data);
  return refuseCell(row, axis.index, `${FIELDS[axis.name].label} is empty. Every row needs it.`);
}

function readFigureName(row: Row, index: number, { outputs }: Shape): Result<Heading> {
  const text = row.cells[index] ?? '';
  const heading = readHeading(text, outputs);
  if (heading) return heading.unknownUnit ? refuseUnit(row, index, heading) : ok(heading);
  return refuseCell(
    row,
    index,
    `${quote(text)} is not one of ${outputs.map(writeHeading).join(', ')}.`,
  );
}

function readEntries(
  layout: Layout,
  rows: Row[],
  header: Row,
  shape: Shape,
  context: UnitContext,
): Result<{ entries: Entry[]; assumed: CellReader['assumed'] }> {
  const { axes, across, outputs } = layout;
  const figureColumns = Array.isArray(outputs)
    ? outputs.map(({ index }) => index)
    : across!.indices;
  if (rows.length * figureColumns.length > MAX_CELLS) return invalid(TOO_MANY_CELLS);
  const numberColumns = [...axes.map(({ index }) => index), ...figureColumns];
  const lastUsed = numberColumns.reduce((a, b) => Math.max(a, b));
  const cells = createCellReader([header, ...rows], numberColumns, context);

  const acrossValues: number[] = [];
  for (const index of across?.indices ?? []) {
    const value = readAxisValue(cells, header, { ...across!, index });
    if (!value.success) return value;
    acrossValues.push(value.data);
  }

  const entries: Entry[] = [];
  for (const row of rows) {
    const uneven = checkLength(row, layout, header, lastUsed);
    if (uneven) return uneven;
    const down: number[] = [];
    for (const axis of axes) {
      const value = readAxisValue(cells, row, axis);
      if (!value.success) {
        const isHeader = row.cells[axis.index] === header.cells[axis.index];
        return isHeader ? refuseOtherHeader(row, header) : value;
      }
      down.push(value.data);
    }
    const named = 'namedIn' in outputs ? readFigureName(row, outputs.namedIn, shape) : ok(outputs);
    if (!named.success) return named;
    for (const [position, column] of figureColumns.entries()) {
      const heading = Array.isArray(named.data) ? named.data[position]! : named.data;
      const value = cells.read(row, column, heading);
      if (!value.success) return value;
      const point = across ? [...down, acrossValues[position]!] : down;
      entries.push({ row, column, point, output: heading.name, value: value.data });
    }
  }
  return ok({ entries, assumed: cells.assumed });
}

export interface ReadGrid extends Pick<Grid, 'axes' | 'outputs' | 'data'> {
  findings: Finding[];
  /** The columns that named no unit. */
  assumed: FieldName[];
  /** Where each figure of `data` stood in the file: "row 12, column D". */
  placeOf(index: number): string | undefined;
}

/** Gathers a sheet's rows, in whatever order they come, into a grid on the pilot's own axes. */
export function readGrid(sheet: Spreadsheet, shape: Shape, context: UnitContext): Result<ReadGrid> {
  const layout = readLayout(sheet, shape);
  if (!layout.success) return layout;
  const rows = figureRows(layout.data, sheet.header);
  const read = readEntries(layout.data, rows, sheet.header, shape, context);
  if (!read.success) return read;
  const { entries, assumed } = read.data;
  const { across, findings } = layout.data;
  const { outputs } = shape;

  const inFile = [...layout.data.axes, ...(across ? [across] : [])];
  const sorted = inFile
    .map(({ name }, from) => {
      const values = [...new Set(entries.map(({ point }) => point[from]!))].sort((a, b) => a - b);
      return { name, values, from, indexOf: new Map(values.map((value, index) => [value, index])) };
    })
    .sort((a, b) => shape.allowedAxes.indexOf(a.name) - shape.allowedAxes.indexOf(b.name));
  const axes = sorted.map(({ name, values }) => ({ name, values }));
  const size = pointCount(axes) * outputs.length;
  if (size > MAX_CELLS) {
    const counts = axes.map(
      ({ name, values }) => `${values.length} values of ${FIELDS[name].label}`,
    );
    return invalid(`${TOO_MANY_CELLS} This one has ${counts.join(' by ')}.`);
  }

  const placed = new Array<Entry | undefined>(size).fill(undefined);
  const placeOf = (entry: Entry) => `row ${entry.row.number}, column ${columnLetter(entry.column)}`;
  for (const entry of entries) {
    const { row, column, point, output, value } = entry;
    const pointIndex = sorted.reduce(
      (index, { values, from, indexOf }) => index * values.length + indexOf.get(point[from]!)!,
      0,
    );
    const index = pointIndex * outputs.length + outputs.indexOf(output);
    const earlier = placed[index];
    if (earlier && earlier.value !== value) {
      const at = point.length > 0 ? ` at ${showPoint(inFile, point, STORED_UNITS)}` : '';
      const cause = `a second value for ${FIELDS[output].label}${at}. The first is in ${placeOf(earlier)}.`;
      const leftOut = findings.find(({ level }) => level === 'caution');
      return refuseCell(row, column, leftOut ? `${cause} ${leftOut.message}` : cause);
    }
    placed[index] = entry;
  }

  const data = placed.map((entry) => entry?.value ?? null);
  const empty = outputs.find((name) => !entries.some((e) => e.output === name && e.value !== null));
  if (empty)
    return invalid(`There are no figures for ${FIELDS[empty].label}: every cell is blank.`);
  return ok({
    axes,
    outputs,
    data,
    findings,
    assumed: [...assumed],
    placeOf: (index) => placed[index] && placeOf(placed[index]),
  });
}
