import { invalid, ok, type Result } from '@turboprop/domain';
import { createCellReader, type CellReader } from './cells.ts';
import { FIELDS, type FieldName } from './fields.ts';
import { MAX_CELLS, note, type Finding } from './grid.ts';
import { readHeading, writeHeading, type Heading, type UnitContext } from './headings.ts';
import { refuseUnit, type Column, type Layout } from './layout.ts';
import { quote, refuseCell, refuseRow, rowName, TOO_MANY_CELLS, type Row } from './sheet.ts';
import type { Shape } from './shapes.ts';

/** One figure, or one blank, and where it stood. */
export interface Entry {
  row: Row;
  column: number;
  /** In the order of the table's axes. Entries of one row share it. */
  point: number[];
  output: FieldName;
  value: number | null;
  /** A fuel flow for one engine, beside the total. It only checks that one. */
  isSecond?: boolean;
}

export interface Entries {
  axes: FieldName[];
  entries: Entry[];
  findings: Finding[];
  /** The columns that named no unit. */
  assumed: FieldName[];
}

const axesOf = ({ axes, across, fixed }: Layout): FieldName[] =>
  [...axes, ...(across ? [across] : []), ...fixed].map(({ name }) => name);

const numberColumns = ({ axes, figures }: Layout) =>
  [...axes, ...figures].map(({ index }) => index);

/** A row of another length has had a cell dropped or split, and what follows it has moved. */
function checkLength(row: Row, { axes, across, headed }: Layout, lastUsed: number) {
  const { cells } = row;
  for (let index = lastUsed + 1; index < cells.length; index++) {
    if (cells[index] === '' || headed[index]) continue;
    const cause = 'this cell has no heading. Is a comma inside a number splitting it in two?';
    return refuseCell(row, index, cause);
  }
  const isAxesOnly = !across && cells.length === axes.length;
  if (cells.length > lastUsed || isAxesOnly) return undefined;
  return refuseCell(row, cells.length, 'the row ends early. Type a dash for a blank cell.');
}

function readAxisValue(cells: CellReader, row: Row, axis: Column): Result<number> {
  const value = cells.read(row, axis.index, axis);
  if (!value.success || value.data !== null) return value as Result<number>;
  return refuseCell(row, axis.index, `${FIELDS[axis.name].label} is empty. Every row needs it.`);
}

function readFigureName(row: Row, index: number, { outputs }: Shape): Result<Heading> {
  const text = row.cells[index] ?? '';
  const heading = readHeading(text, outputs);
  if (heading) return heading.unknownUnit ? refuseUnit(row, index, heading) : ok(heading);
  const names = outputs.map(writeHeading).join(', ');
  return refuseCell(row, index, `${quote(text)} is not one of ${names}.`);
}

/** Cells merged down the left of a page are saved as one value above empty cells. */
function mergedCount({ cells }: Row, { axes, namedIn }: Layout): number {
  const count = axes.findIndex(({ index }) => cells[index] !== '');
  return count >= 0 ? count : namedIn === undefined ? 0 : axes.length;
}

function readPage(layout: Layout, cells: CellReader, shape: Shape, into: Entries) {
  const { page, axes, across, fixed, figures, namedIn } = layout;
  const base: number[] = [];
  for (const given of fixed) {
    const value = readAxisValue(cells, given.row, { ...given, index: 0 });
    if (!value.success) return value;
    base[into.axes.indexOf(given.name)] = value.data;
    const { label } = FIELDS[given.name];
    into.findings.push(
      note(`${label} ${quote(given.row.cells[0]!)} was taken from ${rowName(given.row)}.`),
    );
  }
  const acrossValues: number[] = [];
  for (const { index, valueRow } of across ? figures : []) {
    const value = readAxisValue(cells, valueRow!, { ...across!, index });
    if (!value.success) return value;
    acrossValues.push(value.data);
  }
  const places = axes.map(({ name }) => into.axes.indexOf(name));
  const acrossPlace = across ? into.axes.indexOf(across.name) : -1;
  const flows = figures.filter(
    ({ heading, isShared }) => (!across || isShared) && heading!.name === 'fuelFlowLbPerHr',
  );
  const other = flows.find(({ index }) => index !== flows[0]!.index);
  const second = other && (flows.find(({ heading }) => heading!.unit?.perEngine) ?? other);
  const lastUsed = Math.max(...numberColumns(layout));

  let above: number[] | undefined;
  let hasMerged = false;
  for (const row of page.body) {
    const uneven = checkLength(row, layout, lastUsed);
    if (uneven) return uneven;
    const merged = above ? mergedCount(row, layout) : 0;
    hasMerged ||= merged > 0;
    const down = (above ?? base).slice();
    for (let axis = merged; axis < axes.length; axis++) {
      const value = readAxisValue(cells, row, axes[axis]!);
      if (!value.success) return value;
      down[places[axis]!] = value.data;
    }
    above = down;
    const named = namedIn === undefined ? undefined : readFigureName(row, namedIn, shape);
    if (named && !named.success) return named;
    for (let at = 0; at < figures.length; at++) {
      const figure = figures[at]!;
      const heading = named?.data ?? figure.heading!;
      const value = cells.read(row, figure.index, heading);
      if (!value.success) return value;
      const point = across ? down.slice() : down;
      if (across) point[acrossPlace] = acrossValues[at]!;
      const isSecond = figure.index === second?.index;
      into.entries.push({
        row,
        column: figure.index,
        point,
        output: heading.name,
        value: value.data,
        isSecond,
      });
    }
  }
  if (hasMerged)
    into.findings.push(note('An empty cell at the start of a row took the value above it.'));
  return undefined;
}

/** Every figure of a table's pages, in stored units. */
export function readEntries(
  layouts: Layout[],
  shape: Shape,
  context: UnitContext,
): Result<Entries> {
  const size = layouts.reduce(
    (sum, { page, figures }) => sum + page.body.length * figures.length,
    0,
  );
  if (size > MAX_CELLS) return invalid(TOO_MANY_CELLS);
  const axes = shape.allowedAxes.filter((name) =>
    layouts.some((each) => axesOf(each).includes(name)),
  );
  const cells = createCellReader(
    layouts.flatMap(({ figures, fixed }) => [
      ...figures.flatMap(({ valueRow }) => valueRow ?? []),
      ...fixed.map(({ row }) => row),
    ]),
    layouts.flatMap(({ page }) => page.body),
    [...new Set(layouts.flatMap(numberColumns))],
    context,
  );
  const read: Entries = { axes, entries: [], findings: [], assumed: [] };
  for (const layout of layouts) {
    const lacking = axes.find((name) => !axesOf(layout).includes(name));
    if (lacking) {
      const { label } = FIELDS[lacking];
      return refuseRow(
        layout.page.body[0]!,
        `this page does not give its ${label}, as the other pages do.`,
      );
    }
    read.findings.push(...layout.findings);
    const refusal = readPage(layout, cells, shape, read);
    if (refusal) return refusal;
  }
  return ok({ ...read, assumed: [...cells.assumed] });
}
