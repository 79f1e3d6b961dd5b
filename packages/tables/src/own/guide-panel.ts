import { formatNumber, parseTypedNumber } from '@turboprop/aero';
import { invalid, ok, STORED_UNITS, type Result } from '@turboprop/domain';
import { isWithin } from '../conditions.ts';
import { createCellReader } from './cells.ts';
import { FIELDS, type FieldName } from './fields.ts';
import { showField } from './grid.ts';
import { namedColumns, startsAsValue } from './header.ts';
import type { UnitContext } from './headings.ts';
import {
  filledCells,
  isComment,
  isPlainNumber,
  refuseCell,
  refuseRow,
  rowName,
  textOf,
  type Row,
  type Sheet,
} from './sheet.ts';

export const PANEL_ROLES = ['weightLb', 'slopePct', 'headwindKt', 'obstacle'] as const;
export type PanelRole = (typeof PANEL_ROLES)[number];

export const PANEL_LABELS: Record<PanelRole, string> = {
  weightLb: 'Weight',
  slopePct: 'Slope',
  headwindKt: 'Wind',
  obstacle: 'Obstacle',
};

/** A panel of guide lines. A figure enters at the reference line and keeps its place between them. */
export interface Panel {
  role: PanelRole;
  /** Rising, and only those at which a guide line bends. */
  values: number[];
  /** All of the values across its top, any of which may be the reference. */
  columns: number[];
  reference: number;
  /** Each guide line's figure at `values`, the lowest line first. */
  lines: number[][];
}

export type PanelChoice = Partial<Pick<Panel, 'role' | 'reference'>>;

const MOST_COLUMNS = 200;
const MOST_LINES = 100;

const isLine = (row: Row) =>
  !isComment(row.cells) &&
  row.cells.filter(startsAsValue).length > 1 &&
  !/[a-z]{3}.*\d,\d{3}\b/i.test(row.text ?? '');

/** A panel of guide lines has at most a word in its corner. The first panel has headings for two axes. */
export const isGuidePanel = ({ rows }: Sheet): boolean =>
  rows.every(({ cells }) => namedColumns(cells) === 0) && rows.every(isLine);

const IN_A_NAME: Record<PanelRole, RegExp> = {
  weightLb: /weight|mass/i,
  slopePct: /slope/i,
  headwindKt: /wind/i,
  obstacle: /obstacle/i,
};

/** The panel's name or title says what it is, or else the values across its top do. */
export function guessRole({ name = '', rows }: Sheet): PanelRole {
  const top = rows.find(isLine);
  const words = [name, ...rows.filter((row) => row === top || !isLine(row)).map(textOf)].join(' ');
  const named = PANEL_ROLES.filter((role) => IN_A_NAME[role].test(words));
  if (named.length === 1) return named[0]!;
  const values = (top ? filledCells(top) : []).flatMap((cell) => {
    const number = parseTypedNumber(cell.replace(/[^\d]*$/, ''), 'large');
    return number.success ? [number.data] : [];
  });
  const [least, most] = [Math.min(...values), Math.max(...values)];
  if (least >= 1000) return 'weightLb';
  if (least === 0 && (most === 35 || most === 50) && values.length <= 3) return 'obstacle';
  return least >= -4 && most <= 4 ? 'slopePct' : 'headwindKt';
}

/** Leaves out the columns at which no guide line bends, which would only make the table larger. */
function withoutStraights(panel: Panel): Panel {
  const { values, lines, reference } = panel;
  const bends = values.map((value, at) => {
    const [before, after] = [values[at - 1], values[at + 1]];
    if (before === undefined || after === undefined || value === reference) return true;
    const share = (value - before) / (after - before);
    return lines.some(
      (line) =>
        !isWithin(line[at - 1]! + share * (line[at + 1]! - line[at - 1]!), line[at], line[at]),
    );
  });
  const kept = (list: number[]) => list.filter((_, at) => bends[at]);
  return { ...panel, values: kept(values), lines: lines.map(kept) };
}

/** The first row has the values across the panel, and each further row is one guide line. */
export function readPanel(
  sheet: Sheet,
  output: FieldName,
  roles: readonly PanelRole[],
  context: UnitContext,
  { role = guessRole(sheet), reference }: PanelChoice = {},
): Result<Panel> {
  if (!roles.includes(role))
    return invalid(`this table has no ${PANEL_LABELS[role].toLowerCase()} panel.`);
  const start = sheet.rows.findIndex(isLine);
  const [top, ...rows] = sheet.rows
    .slice(start)
    .filter(
      (row) =>
        !isComment(row.cells) &&
        (filledCells(row).length > 1 || startsAsValue(filledCells(row)[0]!)),
    );
  if (rows.length > MOST_LINES)
    return invalid(`a panel may have at most ${MOST_LINES} guide lines.`);
  if (start < 0 || !top || rows.length < 2) {
    return invalid(
      'give the values across the top, and then a row for each of at least two guide lines.',
    );
  }
  const stray = sheet.rows
    .slice(0, start)
    .find(
      (row) =>
        !isComment(row.cells) &&
        filledCells(row).length === filledCells(top).length &&
        row.cells.some(isPlainNumber),
    );
  if (stray) return refuseRow(stray, 'every value across the top must be a number.');
  // Any column that holds a figure needs its value, or the reference line could be lost with it.
  const width = Math.max(top.cells.length, ...rows.map(({ cells }) => cells.length));
  const columns = Array.from({ length: width }, (_, index) => index).filter((index) =>
    [top, ...rows].some(({ cells }) => startsAsValue(cells[index] ?? '')),
  );
  if (columns.length > MOST_COLUMNS)
    return invalid(`a panel may have at most ${MOST_COLUMNS} columns.`);
  const cells = createCellReader([top], rows, columns, context);
  function readRow(row: Row, name: FieldName): Result<number[]> {
    const figures: number[] = [];
    for (const column of columns) {
      const cell = cells.read(row, column, { name });
      if (!cell.success) return cell;
      if (cell.data === null)
        return refuseCell(row, column, 'the panel needs a figure in every column.');
      figures.push(cell.data);
    }
    return ok(figures);
  }

  const across = readRow(top, role === 'obstacle' ? 'pressureAltitudeFt' : role);
  if (!across.success) return across;
  if (new Set(across.data).size < columns.length)
    return refuseRow(top, 'a value stands twice across the top.');
  const order = [...across.data.keys()].sort((a, b) => across.data[a]! - across.data[b]!);
  const values = order.map((at) => across.data[at]!);
  const entry = reference ?? (role === 'weightLb' ? values[values.length - 1]! : 0);
  const at = values.findIndex((value) => Math.abs(value - entry) <= (role === 'weightLb' ? 1 : 0));
  if (at < 0)
    return refuseRow(top, `there is no column for the reference line, ${formatNumber(entry)}.`);

  const lines: { row: Row; figures: number[] }[] = [];
  for (const row of rows) {
    const figures = readRow(row, output);
    if (!figures.success) return figures;
    lines.push({ row, figures: order.map((each) => figures.data[each]!) });
  }
  lines.sort((a, b) => a.figures[at]! - b.figures[at]!);
  for (const [index, { row, figures }] of lines.entries()) {
    const below = lines[index - 1];
    const crossing = figures.findIndex((figure, step) => below && figure <= below.figures[step]!);
    if (crossing >= 0)
      return refuseCell(
        row,
        columns[order[crossing]!]!,
        `this guide line meets the one in ${rowName(below!.row)}.`,
      );
    if (FIELDS[output].quantity !== 'runwayLength' || role === 'slopePct') continue;
    const sign = role === 'headwindKt' ? -1 : 1;
    const turn = figures.findIndex(
      (figure, step) => sign * (figure - (figures[step - 1] ?? figure)) < 0,
    );
    if (turn < 0) continue;
    const rule =
      role === 'headwindKt'
        ? 'A headwind is positive, and shortens the distance'
        : 'The distance grows with this value';
    return refuseCell(
      row,
      columns[order[turn]!]!,
      `the guide line turns the wrong way here. ${rule}.`,
    );
  }
  return ok(
    withoutStraights({
      role,
      values,
      columns: values,
      reference: values[at]!,
      lines: lines.map(({ figures }) => figures),
    }),
  );
}

/** Where `x` lies along a rising list, in steps of it. */
function positionIn(list: number[], x: number): number | undefined {
  if (!isWithin(x, list[0], list[list.length - 1])) return undefined;
  const high = Math.max(
    1,
    list.findIndex((each) => isWithin(x, undefined, each)),
  );
  return high - 1 + (x - list[high - 1]!) / (list[high]! - list[high - 1]!);
}

function valueAt(list: number[], position: number): number {
  const low = Math.max(0, Math.min(Math.floor(position), list.length - 2));
  return list[low]! + (position - low) * (list[low + 1]! - list[low]!);
}

/** Follows the two nearest guide lines in proportion. Outside them there is nothing to follow. */
export function followPanel(
  { values, reference, lines }: Panel,
  figure: number,
  value: number,
): number | undefined {
  if (value === reference) return figure;
  const entry = values.indexOf(reference);
  const between = positionIn(
    lines.map((line) => line[entry]!),
    figure,
  );
  const across = positionIn(values, value);
  if (between === undefined || across === undefined) return undefined;
  return valueAt(
    lines.map((line) => valueAt(line, across)),
    between,
  );
}

export function describePanel({ role, reference, values }: Panel): string {
  if (role === 'obstacle') return `over ${formatNumber(values[values.length - 1]!)} ft`;
  return `${PANEL_LABELS[role].toLowerCase()} from ${showField(role, reference, STORED_UNITS)}`;
}
