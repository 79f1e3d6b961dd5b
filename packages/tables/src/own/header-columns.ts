import { ok, type Result } from '@turboprop/domain';
import type { FieldName } from './fields.ts';
import { startsAsValue, type Header } from './header.ts';
import { findUnit, isUnit, readHeading, squash, type Heading } from './headings.ts';
import { refuseCell, type Row } from './sheet.ts';
import type { Shape } from './shapes.ts';

/** Heads the column that says, in a grid of several figures, which one each row holds. */
export const FIGURE = 'Figure';
/** The pilot's answer for a column that is no part of the table. */
export const LEAVE_OUT = 'Leave out';

/** What the header says of one column. */
export interface HeaderColumn {
  index: number;
  /** Its heading as the pilot sees it, from the top. */
  text: string;
  /** The axis or the figure that it holds. */
  heading?: Heading;
  /** In a grid, the value of the axis across the top. */
  value?: { row: Row; text: string };
  /** Words that could name the axis across the top. */
  captions: string[];
  /** Words of its own that were not understood. */
  unread?: string;
}

interface Part {
  row: Row;
  text: string;
  /** It stands in a column to the left, and is merged across this one. */
  spread: boolean;
}

function partsOf(stack: Row[], index: number): Part[] {
  const lowest = stack.map(({ cells }) => Boolean(cells[index])).lastIndexOf(true);
  return stack
    .slice(0, lowest + 1)
    .flatMap((row) => {
      const text = row.cells
        .slice(0, index + 1)
        .filter(Boolean)
        .pop();
      return text ? [{ row, text, spread: !row.cells[index] }] : [];
    })
    .filter(({ text }, at, all) => text !== all[at + 1]?.text);
}

/** A name may run over several rows and have its unit below it. A caption above it is left off. */
function headingOf(words: string[], names: readonly FieldName[]): Heading | undefined {
  for (let start = 0; start < words.length; start++) {
    const [name, last] = [words.slice(start, -1).join(' '), words[words.length - 1]!];
    const whole = readHeading(`${name} ${last}`, names);
    if (whole?.unit || (whole && !name)) {
      // A caption such as "Metres" or "Per engine" may be the unit of the names under it.
      const captioned =
        start > 0 && !whole.unit && readHeading(`${last} ${words[start - 1]}`, names);
      return captioned && captioned.unit ? captioned : whole;
    }
    if (whole && !whole.unknownUnit) return whole;
    const above = name ? readHeading(name, names) : undefined;
    if (!above || readHeading(last, names)) continue;
    if (above.unit && (!squash(last) || findUnit(above.name, last) === above.unit)) return above;
    return { name: above.name, unknownUnit: last };
  }
  return undefined;
}

const VALUE = /^(?:[-−–+]? ?\d[\d\s.,]*|isa ?[-−–+] ?\d+|s\.?l\.?|sea level)(.*)$/i;

function isWholeValue(text: string): boolean {
  const rest = VALUE.exec(text)?.[1];
  return rest !== undefined && (/^\s*°?$/.test(rest) || isUnit(rest));
}

/** Parts "0 °C roll" and "Roll at 0 °C" into the value and the figure's name. */
function splitValue(text: string, { outputs }: Shape): [value: string, rest: string] | undefined {
  if (readHeading(text, outputs)) return undefined;
  const words = text.split(/\s+/).slice(0, 12);
  const cuts = words
    .map(
      (_, at) =>
        [words.slice(0, at + 1).join(' '), words.slice(at + 1).join(' ')] as [string, string],
    )
    .reverse();
  const leading = cuts.filter(([value]) => isWholeValue(value));
  const trailing = cuts
    .map(([rest, value]): [string, string] => [value, rest.replace(/\s(at|@)$/i, '')])
    .find(([value, rest]) => isWholeValue(value) && readHeading(rest, outputs));
  const named = leading.find(([, rest]) => readHeading(rest, outputs));
  return named ?? trailing ?? leading[0] ?? (startsAsValue(text) ? [text, ''] : undefined);
}

function readColumn(
  parts: Part[],
  index: number,
  shape: Shape,
  isGrid: boolean,
): Result<HeaderColumn> {
  const names = [...shape.outputs, ...shape.allowedAxes];
  const text = parts
    .filter(({ spread }) => !spread)
    .map((part) => part.text)
    .join(' ');
  const captions = parts.flatMap((part) => part.text.split('\\').slice(1));
  const column: HeaderColumn = { index, text, captions };
  const words: Part[] = [];
  for (const part of parts) {
    const own = part.text.split('\\')[0]!.trim();
    const split = isGrid && squash(own) === 'isa' ? [own, ''] : splitValue(own, shape);
    if (split && column.value) {
      return refuseCell(
        part.row,
        index,
        'two rows of values stand across the top. Put one of them down the page, or give each value a page of its own.',
      );
    }
    if (split) column.value = { row: part.row, text: split[0]! };
    if (!split || split[1]) words.push({ ...part, text: split?.[1] ?? own });
  }

  const plain = headingOf(
    words.map((word) => word.text),
    names,
  );
  const lowest = parts[parts.length - 1];
  const isAxis =
    plain &&
    shape.allowedAxes.includes(plain.name) &&
    column.value?.row !== lowest?.row &&
    !isUnit(lowest!.text);
  if (!column.value || isAxis) {
    return ok({ ...column, value: undefined, heading: plain, unread: plain ? undefined : text });
  }
  const rest = words.filter((word) => {
    if (readHeading(word.text, shape.allowedAxes)) captions.push(word.text);
    else if (
      word.row.number > column.value!.row.number &&
      /^\(?(°?\s*[cf]|lbs?|kg)\)?$/i.test(word.text)
    ) {
      column.value!.text += ` ${word.text}`;
    } else return true;
    return false;
  });
  column.heading = headingOf(
    rest.map((word) => word.text),
    shape.outputs,
  );
  const beside = rest.filter((word) => word.row.number >= column.value!.row.number);
  if (!column.heading && beside.length > 0)
    column.unread = beside.map((word) => word.text).join(' ');
  return ok(column);
}

/** Reads each column of a header. `told` has the pilot's own heading for any of them. */
export function readColumns(
  { row, stack }: Header,
  shape: Shape,
  told: ReadonlyMap<number, string>,
): Result<HeaderColumn[]> {
  const width = Math.max(...stack.map(({ cells }) => cells.length));
  const isGrid = stack.some(({ cells }) => cells.some((cell) => splitValue(cell, shape)));
  const columns: HeaderColumn[] = [];
  for (let index = 0; index < width; index++) {
    const read = readColumn(partsOf(stack, index), index, shape, isGrid);
    if (!read.success) return read;
    const answer = told.get(index);
    const heading = answer && readHeading(answer, [...shape.outputs, ...shape.allowedAxes]);
    const { text, captions, value } = read.data;
    if (!answer) columns.push(read.data);
    else if (heading) {
      const isAxis = shape.allowedAxes.includes(heading.name);
      columns.push({ index, text, captions, heading, value: isAxis ? undefined : value });
    } else if (squash(answer) === squash(LEAVE_OUT)) columns.push({ index, text, captions: [] });
    else if (squash(answer) === squash(FIGURE)) {
      columns.push({ index, text: FIGURE, captions, unread: FIGURE });
    } else return refuseCell(row, index, `"${answer}" is not a column of this table.`);
  }
  return ok(columns);
}
