import { invalid, ok, type Refusal, type Result } from '@turboprop/domain';
import { FIELDS, type FieldName } from './fields.ts';
import type { Finding } from './grid.ts';
import { findUnit, readHeading, squash, writeHeading, type Heading } from './headings.ts';
import { isIdentityColumn } from './identity.ts';
import { columnLetter, quote, refuseCell, type Row, type Spreadsheet } from './sheet.ts';
import { isTemperature, type Shape } from './slots.ts';

/** Heads the column that says, in a grid of several figures, which one each row holds. */
export const FIGURE = 'Figure';
/** The remark that says which figure fills a grid. */
export const CELLS = 'Cells';

export interface Column extends Heading {
  index: number;
}

/** What each column of a sheet holds. */
export interface Layout {
  /** The axes that run down the page. */
  axes: Column[];
  /** In a grid, the axis whose values head the columns in `indices`. */
  across?: Heading & { indices: number[] };
  /** The figures: a column each or, in a grid, named by a column of their own or once for all. */
  outputs: Column[] | { namedIn: number } | Heading;
  /** The rows that hold figures. */
  body: Row[];
  findings: Finding[];
}

const isAcrossValue = (cell: string) =>
  /^([-−–+]? ?\d|isa ?[-−–+] ?\d|(s\.?l\.?|sea level)$)/i.test(cell);

export const refuseUnit = (row: Row, index: number, { name, unknownUnit }: Heading): Refusal =>
  refuseCell(row, index, `${quote(unknownUnit!)} is not a unit of ${FIELDS[name].label}.`);

/** Many spreadsheets keep the units in a row of their own, under the names. */
function mergeUnitRow({ header, body }: Spreadsheet, names: readonly FieldName[]) {
  const [next, ...rest] = body;
  if (!next || next.cells.some((cell) => /\d/.test(cell))) return { header, body };
  const cells = header.cells.map((cell, index) => {
    const unit = squash(next.cells[index] ?? '') && next.cells[index]!;
    return unit && !readHeading(cell, names)?.unit ? `${cell} (${unit})` : cell;
  });
  const isUnitRow = cells.some((cell, index) => {
    const heading = readHeading(cell, names);
    return heading?.unit && heading.unit === findUnit(heading.name, next.cells[index] ?? '');
  });
  return isUnitRow ? { header: { ...header, cells }, body: rest } : { header, body };
}

/** The across axis is named after a backslash, or in the row above its values. */
function findAcross({ header, remarks }: Spreadsheet, unused: FieldName[]): Heading | undefined {
  const above = remarks.find(({ number }) => number === header.number - 1)?.cells ?? [];
  const texts = [...header.cells.flatMap((cell) => cell.split('\\').slice(1)), ...above];
  if (header.cells.some((cell) => /^isa ?[-−–+] ?\d/i.test(cell))) texts.push('ISA');
  return texts.map((text) => readHeading(text, unused)).find(Boolean);
}

/** The unit of a grid's one figure is stated in a remark, or in a title that names the figure. */
function findFilling({ remarks }: Spreadsheet, name: FieldName): Result<Heading> {
  let stated: { heading: Heading; number: number } | undefined;
  for (const { key, label, value, number } of remarks) {
    const isCells = key === squash(CELLS);
    const heading = readHeading(isCells ? value : label, [name]);
    if (isCells && (!heading || heading.unknownUnit)) {
      return invalid(
        `Row ${number}: ${quote(value)} is not a figure of this table, such as "${writeHeading(name)}".`,
      );
    }
    if (!heading?.unit) continue;
    if (stated && stated.heading.unit !== heading.unit) {
      return invalid(
        `Row ${number}: ${FIELDS[name].label} has another unit here than in row ${stated.number}.`,
      );
    }
    stated = { heading, number };
  }
  return ok(stated?.heading ?? { name });
}

function missingAxes({ requiredAxes, allowedAxes }: Shape, found: FieldName[]): FieldName[] {
  const has = (name: FieldName) =>
    found.some((each) => each === name || (isTemperature(name) && isTemperature(each)));
  // An OAT and an ISA deviation mean the same only at a known altitude.
  const needsAltitude = found.some(isTemperature) && allowedAxes.includes('pressureAltitudeFt');
  return [...requiredAxes, ...(needsAltitude ? (['pressureAltitudeFt'] as const) : [])].filter(
    (name) => !has(name),
  );
}

export function readLayout(sheet: Spreadsheet, shape: Shape): Result<Layout> {
  const names = [...shape.outputs, ...shape.allowedAxes];
  const { header, body } = mergeUnitRow(sheet, names);
  const isGrid = header.cells.some(isAcrossValue);
  const columns: Column[] = [];
  const indices: number[] = [];
  const ignored: number[] = [];
  let namedIn: number | undefined;

  for (const [index, cell] of header.cells.entries()) {
    const text = cell.split('\\')[0]!;
    const heading = readHeading(text, names);
    if (isAcrossValue(cell) || (isGrid && squash(cell) === 'isa')) indices.push(index);
    else if (squash(text) === squash(FIGURE)) namedIn = index;
    else if (!heading) ignored.push(index);
    else if (heading.unknownUnit) return refuseUnit(header, index, heading);
    else if (columns.some(({ name }) => name === heading.name)) {
      return refuseCell(
        header,
        index,
        `there is already a column for ${FIELDS[heading.name].label}.`,
      );
    } else columns.push({ ...heading, index });
  }

  let axes = columns.filter(({ name }) => shape.allowedAxes.includes(name));
  const outputs = columns.filter(({ name }) => shape.outputs.includes(name));
  const findings: Finding[] = [];
  const refuseMissing = (name: FieldName) => {
    const unread = ignored
      .map((index) => header.cells[index]!)
      .filter(Boolean)
      .slice(0, 5);
    const hint = unread.length > 0 ? ` Not understood: ${unread.map(quote).join(', ')}.` : '';
    return invalid(`Row ${header.number}: there is no column "${writeHeading(name)}".${hint}`);
  };

  let across: Heading | undefined;
  if (isGrid) {
    const down = axes.map(({ name }) => name);
    across = findAcross(
      sheet,
      shape.allowedAxes.filter((name) => !down.includes(name)),
    );
    if (across?.unknownUnit) return refuseUnit(header, indices[0]!, across);
    const [only, ...others] = missingAxes(shape, down);
    const isNamed = header.cells.some((cell) => cell.includes('\\'));
    // A row of temperatures over a cruise table could be either kind.
    if (!across && !isNamed && only && only !== 'isaDevC' && others.length === 0) {
      across = { name: only };
      const message = `The values across the top were read as ${FIELDS[only].label}.`;
      findings.push({ level: 'note', message });
    }
    if (!across) {
      const cause = 'say what the values across the top are, as in "Weight (lb) \\ OAT (C)".';
      return refuseCell(header, indices[0]!, cause);
    }
  }

  // Manuals print both temperatures, of which one is the axis and the other follows from it.
  const temperatures = [...axes, ...(across ? [across] : [])].filter(({ name }) =>
    isTemperature(name),
  );
  if (temperatures.length > 1) {
    const kept = temperatures.includes(across!)
      ? across!.name
      : shape.allowedAxes.find(isTemperature);
    const dropped = axes.find(({ name }) => isTemperature(name) && name !== kept)!;
    ignored.push(dropped.index);
    axes = axes.filter((axis) => axis !== dropped);
  }

  const found = [...axes, ...(across ? [across] : [])].map(({ name }) => name);
  const [missing] = missingAxes(shape, found);
  if (missing) return refuseMissing(missing);

  for (const index of ignored) {
    const cell = header.cells[index]!;
    if (!body.some(({ cells }) => cells[index]) || isIdentityColumn(cell)) continue;
    // In a grid, figures under a heading that is not understood are those of a mistyped value.
    const holdsFigures = body.some(({ cells }) => isAcrossValue(cells[index] ?? ''));
    if (across && index > 0 && holdsFigures && !readHeading(cell, names)) {
      return refuseCell(
        header,
        index,
        `${quote(cell)} is not a value of ${FIELDS[across.name].label}.`,
      );
    }
    const message = `Column ${columnLetter(index)}, ${quote(cell)}, is not part of this table and was left out.`;
    findings.push({ level: 'caution', message });
  }

  if (!across) {
    const absent = shape.outputs.find((name) => !outputs.some((output) => output.name === name));
    return absent ? refuseMissing(absent) : ok({ axes, outputs, body, findings });
  }
  const grid = { axes, across: { ...across, indices }, body, findings };
  if (outputs[0]) {
    return refuseCell(
      header,
      outputs[0].index,
      'a grid has its figures under the values across the top.',
    );
  }
  if (namedIn !== undefined) return ok({ ...grid, outputs: { namedIn } });
  if (shape.outputs.length > 1) {
    return invalid(
      `Row ${header.number}: this grid needs a column "${FIGURE}" that names each row's figure: ${shape.outputs.map(writeHeading).join(', ')}.`,
    );
  }
  const output = findFilling(sheet, shape.outputs[0]!);
  return output.success ? ok({ ...grid, outputs: output.data }) : output;
}
