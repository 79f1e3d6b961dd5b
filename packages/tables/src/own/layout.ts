import { invalid, ok, type Refusal, type Result } from '@turboprop/domain';
import { ACROSS, covers, findAcross, findFilling, missingAxes } from './across.ts';
import { FIELDS, type FieldName } from './fields.ts';
import { caution, note, type Finding } from './grid.ts';
import { FIGURE, readColumns, type HeaderColumn } from './header-columns.ts';
import { startsAsValue } from './header.ts';
import { squash, writeHeading, type Heading } from './headings.ts';
import { isIdentityColumn } from './identity.ts';
import type { PageValue } from './page-values.ts';
import { NO_HEADER, type Page, type Remark } from './pages.ts';
import { columnLetter, quote, refuseCell, refuseRow, type Row } from './sheet.ts';
import { isTemperature, type Shape } from './shapes.ts';

/** The remark that says what a column holds. */
export const columnLabel = (index: number): string => `Column ${columnLetter(index)}`;

export interface Column extends Heading {
  index: number;
}

export interface FigureColumn {
  index: number;
  /** Left out where each row names its figure. */
  heading?: Heading;
  /** In a grid, the row that has this column's value of the axis across the top. */
  valueRow?: Row;
  /** One column for all the weights across the top, as a cruise page gives its torque and fuel flow. */
  isShared?: boolean;
}

/** What each column of a page holds. */
export interface Layout {
  page: Page;
  /** The axes that run down the page. */
  axes: Column[];
  across?: Heading;
  /** The axes that the page's title gives. */
  fixed: PageValue[];
  figures: FigureColumn[];
  /** The column that names each row's figure. */
  namedIn?: number;
  /** Whether each column has a heading, of its own or from the pilot. */
  headed: boolean[];
  findings: Finding[];
}

export const refuseUnit = (row: Row, index: number, { name, unknownUnit }: Heading): Refusal =>
  refuseCell(row, index, `${quote(unknownUnit!)} is not a unit of ${FIELDS[name].label}.`);

const stated = (remarks: Remark[], label: string) =>
  remarks.filter(({ key }) => key === squash(label)).pop()?.value;

/** The header's columns, with what lines such as "# Column C: Weight (kg)" say of them. */
export function columnsOf({ header }: Page, remarks: Remark[], shape: Shape) {
  const told = new Map<number, string>();
  for (let index = 0; index < Math.min(header.row.cells.length, 200); index++) {
    const answer = stated(remarks, columnLabel(index));
    if (answer) told.set(index, answer);
  }
  return readColumns(header, shape, told);
}

const isFigureColumn = ({ unread = '' }: HeaderColumn) =>
  squash(unread.split('\\')[0]!) === squash(FIGURE);

const leftOut = ({ index, text }: HeaderColumn) =>
  `${columnLabel(index)}, ${quote(text)}, is not part of this table and was left out.`;

/** On the page for one ISA deviation, the OAT column only repeats what the title says. */
function hasOneOatToAnAltitude({ body }: Page, axes: Column[]): boolean {
  const [altitude, oat] = ['pressureAltitudeFt', 'oatC'].map(
    (name) => axes.find((axis) => axis.name === name)?.index,
  );
  if (altitude === undefined || oat === undefined) return false;
  const oats = new Map(body.map(({ cells }) => [cells[altitude], cells[oat]]));
  return body.every(({ cells }) => oats.get(cells[altitude]) === cells[oat]);
}

const valueRowAt = (index: number, { row, text }: NonNullable<HeaderColumn['value']>): Row => ({
  ...row,
  cells: [...new Array<string>(index).fill(''), text],
});

interface PageContext {
  remarks: Remark[];
  /** What this page's title gives, or that of a page above it. */
  values: PageValue[];
  /** The axes for which the table's pages give different values. */
  varying: FieldName[];
}

export function readLayout(
  page: Page,
  shape: Shape,
  { remarks, values, varying }: PageContext,
): Result<Layout> {
  const { header, body } = page;
  if (body.length === 0) return invalid('There are no figures under the header.');
  const read = columnsOf(page, remarks, shape);
  if (!read.success) return read;
  const columns = read.data;
  const refuse = (index: number, cause: string) => refuseCell(header.row, index, cause);
  const isUsed = ({ index }: HeaderColumn) => body.some(({ cells }) => cells[index]);
  const inGrid = columns.filter(({ value }) => value);
  if (columns.every(({ heading, value }) => !heading && !value)) return invalid(NO_HEADER);
  const wrongUnit = columns.find(({ heading }) => heading?.unknownUnit);
  if (wrongUnit) return refuseUnit(header.row, wrongUnit.index, wrongUnit.heading!);

  const findings: Finding[] = [];
  const plain = columns.flatMap(({ index, heading, value }) =>
    heading && !value ? [{ ...heading, index }] : [],
  );
  // The name of the axis across the top may stand in the corner, over no figures.
  const corners = plain.filter(({ index }) => inGrid.length > 0 && !isUsed(columns[index]!));
  const named = plain.filter((column) => !corners.includes(column));
  const twice = named.find((column, at) =>
    named
      .slice(0, at)
      .some(
        ({ name, unit }) =>
          name === column.name && (name !== 'fuelFlowLbPerHr' || unit === column.unit),
      ),
  );
  if (twice)
    return refuse(twice.index, `there is already a column for ${FIELDS[twice.name].label}.`);
  let axes = named.filter(({ name }) => shape.allowedAxes.includes(name));
  const outputs = named.filter(({ name }) => shape.outputs.includes(name));

  let across: Heading | undefined;
  if (inGrid.length > 0) {
    const names = [
      stated(remarks, ACROSS) ?? '',
      ...corners.map(({ index }) => columns[index]!.text),
    ];
    const above = page.titles.find(({ number }) => number === header.stack[0]!.number - 1);
    const down = axes.map(({ name }) => name);
    const found = findAcross(
      columns,
      [...names, ...(above?.cells.filter(Boolean).length === 1 ? above.cells : [])],
      { down, titled: values.map(({ name }) => name) },
      shape,
    );
    const { index } = inGrid[0]!;
    if (!found)
      return refuse(
        index,
        'say what the values across the top are, as in "Weight (lb) \\ OAT (C)".',
      );
    if (found.unknownUnit) return refuseUnit(header.row, index, found);
    if (found.guessed)
      findings.push(note(`The values across the top were read as ${FIELDS[found.name].label}.`));
    across = found;
  }

  // Manuals give both temperatures, of which one is the axis and the other follows from it.
  const isIsaPage =
    shape.usualAxes.includes('isaDevC') &&
    values.some(({ name }) => name === 'isaDevC') &&
    hasOneOatToAnAltitude(page, axes);
  const temperatures = [...(across ? [across] : []), ...axes]
    .map(({ name }) => name)
    .filter(isTemperature);
  if (temperatures.length > 1 || isIsaPage) {
    const kept =
      across && isTemperature(across.name) ? across.name : shape.allowedAxes.find(isTemperature);
    const dropped = axes.find(({ name }) => isTemperature(name) && name !== kept)!;
    findings.push(note(leftOut(columns[dropped.index]!)));
    axes = axes.filter((axis) => axis !== dropped);
  }

  const inColumns = [...axes, ...(across ? [across] : [])].map(({ name }) => name);
  const fixed: PageValue[] = [];
  for (const value of values) {
    const { name } = value;
    const known = [...inColumns, ...fixed.map((each) => each.name)];
    if (!shape.allowedAxes.includes(name) || covers(known, name)) continue;
    // A title that says "ISA" may serve for any temperature. One that gives a weight never serves for more.
    const isWanted =
      value.stated ||
      name === 'weightLb' ||
      varying.includes(name) ||
      covers(missingAxes(shape, known), name);
    if (isWanted) fixed.push(value);
  }

  const unread = columns.filter(
    (column) => column.unread && !isFigureColumn(column) && !isIdentityColumn(column.text),
  );
  const refuseMissing = (name: FieldName) => {
    const texts = unread.slice(0, 5).map(({ text }) => quote(text));
    const hint =
      texts.length > 0
        ? ` Not understood: ${texts.join(', ')}.`
        : name === 'weightLb'
          ? ' If the page is for one weight, say which.'
          : '';
    return refuseRow(header.row, `there is no column "${writeHeading(name)}".${hint}`);
  };
  const [missing] = missingAxes(shape, [...inColumns, ...fixed.map(({ name }) => name)]);
  if (missing) return refuseMissing(missing);

  const namesFigures = inGrid.some(({ heading }) => heading);
  const headed = columns.map(({ text, index }) =>
    Boolean(text || stated(remarks, columnLabel(index))),
  );
  const lastInGrid = inGrid[inGrid.length - 1]?.index ?? 0;
  const gap = columns.find(
    (column) =>
      !headed[column.index] && isUsed(column) && column.index > 0 && column.index < lastInGrid,
  );
  if (gap) return refuse(gap.index, 'the figures in this column have no heading.');
  for (const column of unread.filter(isUsed)) {
    const { index, text, value } = column;
    // In a grid, figures under a heading that is not understood are those of a mistyped value.
    const holdsFigures = body.some(({ cells }) => startsAsValue(cells[index] ?? ''));
    if (across && index > 0 && holdsFigures && !(value && namesFigures)) {
      const what =
        value && shape.outputs.length > 1
          ? 'names no figure of this table'
          : `is not a value of ${FIELDS[across.name].label}`;
      return refuse(index, `${quote(text)} ${what}.`);
    }
    findings.push(caution(leftOut(column)));
  }

  for (const { index } of columns.filter((column) => !headed[column.index] && isUsed(column))) {
    findings.push(caution(`${columnLabel(index)} has no heading and was left out.`));
  }
  const layout = { page, headed, axes, across, fixed, findings };
  if (!across) {
    const absent = shape.requiredOutputs.find(
      (name) => !outputs.some((each) => each.name === name),
    );
    if (absent) return refuseMissing(absent);
    return ok({ ...layout, figures: outputs.map(({ index, ...heading }) => ({ index, heading })) });
  }
  const isShared = ({ name }: Column) =>
    across.name === 'weightLb' && inGrid.every(({ heading }) => heading && heading.name !== name);
  const stray = outputs.find((column) => !isShared(column));
  if (stray) return refuse(stray.index, 'a grid has its figures under the values across the top.');
  const namedIn = columns.find(isFigureColumn)?.index;
  const filling = findFilling(page, remarks, shape);
  if (!filling.success) return filling;
  const common = filling.data;
  const figures: FigureColumn[] = [];
  for (const { index, heading, value, unread } of inGrid) {
    if (unread) continue;
    const valueRow = valueRowAt(index, value!);
    const own = heading && (heading.unit || heading.name !== common?.name) ? heading : common;
    if (namedIn === undefined && !own) {
      return refuseRow(
        header.row,
        `this grid needs a column "${FIGURE}" that names each row's figure: ${shape.outputs.map(writeHeading).join(', ')}.`,
      );
    }
    figures.push({ index, heading: namedIn === undefined ? own : undefined, valueRow });
  }
  for (const value of new Map(inGrid.map(({ value }) => [value!.text, value!])).values()) {
    for (const { index, ...heading } of outputs) {
      figures.push({ index, heading, valueRow: valueRowAt(index, value), isShared: true });
    }
  }
  return ok({ ...layout, figures, namedIn });
}
