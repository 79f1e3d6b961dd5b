import { convert } from '@turboprop/aero';
import { distanceWording, UNIT } from './distance-wording.ts';
import { ALL_RUNWAYS, END, endName, endsIn, MENTION } from './runway-ends.ts';

export interface DeclaredDistances {
  /** The least of TORA, TODA and ASDA. TODA alone counts the clearway, and so gives none. */
  takeoffFt: number | null;
  landingFt: number | null;
  /** The notice gave no unit, so the country's was taken. */
  unitAssumed: boolean;
}

type Name = 'TORA' | 'TODA' | 'ASDA' | 'LDA';
type Unit = 'm' | 'ft';

interface Figure {
  ends: string[];
  name: Name;
  /** NaN stands for a row that could not be read. */
  value: number;
  unit: Unit | undefined;
  fromIntersection: boolean;
}

type Cell = Pick<Figure, 'value' | 'unit'> | null;
type Column = Pick<Figure, 'name' | 'unit'>;

/** No runway is longer, so a greater figure without a unit is in feet. */
const LONGEST_M = 5500;
const SHORTEST_FT = 300;
/** Canada, and the United States with its territories. A code of three signs is a US one. */
const USES_FEET = /^(?:[KCP]...|T[IJ]..|NSTU|\w{3})$/;

/** "1 500 M" or "LDA 12 000FT". In a table, "12 900M" is a runway and its distance. */
const SPACED = String.raw`(?:[1-9]|(?<=(?:TORA|TODA|ASDA|LDA) )1\d(?= \d{3} ?F)) \d{3}(?= ?${UNIT})`;
const TOKEN = new RegExp(
  [
    String.raw`(?<thr>\bD?THR (?!${MENTION}:? (?:TORA|LDA|\d{3})))?(?<mention>${MENTION})`,
    String.raw`\bD?THR\b`,
    String.raw`\b(?<name>TORA|TODA|ASDA|LDA)\b(?: ?\(?(?<heading>${UNIT}))?`,
    // After a distance may come a gradient or the same in another unit, and then hours.
    String.raw`(?<=\d ?[A-Z]* ?|\))\(\d+(?:\.\d+)? ?(?:%|${UNIT})?\)|\b\d{4}-\d{4}\b(?! ?${UNIT})`,
    String.raw`\b(?<number>${SPACED}|\d{1,2},\d{3}(?!\d)|\d{3,5}(?:\.\d+)?|0(?![\d.]))(?: ?\(?(?<unit>${UNIT})\)?|\b)`,
    String.raw`\b(?<end>${END}(?:/${END})?)`,
    String.raw`\b(?<none>NU|NOTAVBL|CLSD)\b`,
    String.raw`(?<blank>\b(?:NIL|N/A|NA)\b|(?<= )-+(?= [\d-]|$))`,
    String.raw`(?<word>[A-Z][A-Z\d]*|\d+[A-Z]*)`,
  ].join('|'),
  'g',
);
/** Words that may stand between a distance's name and its figure. */
const LINK =
  /^(?:AND|IS|ARE|NOW|TO|OF|FOR|AT|IN|READ|AS|FLW|WILL|BE|REMAINS|UNCHANGED|AVBL|NEW|CHG|CHANGED?|AMENDED|REDUCED|DECREASED|INCREASED|LTD|SHORTENED|TEMPO|TEMPORAR(?:IL)?Y|DIST|RMK|REMARKS?|DESIGNATOR|M|FT|METERS|METRES|FEET)$/;

const unitOf = (word: string | undefined): Unit | undefined =>
  word ? (word.startsWith('F') ? 'ft' : 'm') : undefined;

/**
 * Names that come together are headings, and the figures after them fill those columns, one row for
 * each runway end. So "LDA 900M" is a table of one cell, and line breaks do not matter.
 */
function figuresIn(plain: string): Figure[] {
  const figures: Figure[] = [];
  let ends: string[] = [];
  let columns: Column[] = [];
  let row: Cell[] = [];
  let previous: Record<string, string> | undefined;
  let filled = false;
  let expecting = false;
  let fromIntersection = false;

  const endRow = () => {
    const shared = row.findLast((cell) => cell?.unit)?.unit;
    const add = (cell: Cell | undefined, { name, unit }: Column, to: string[]) =>
      cell &&
      figures.push({
        ...cell,
        unit: cell.unit ?? unit ?? shared,
        ends: to,
        name,
        fromIntersection,
      });
    if (columns.length === 1 && ends.length > 1 && row.length === ends.length) {
      // The table is on its side, with a column for each runway end.
      ends.forEach((end, at) => add(row[at], columns[0]!, [end]));
    } else if (columns.length === 1 || (row.length === 1 && !filled)) {
      // One figure after several names, as in "TORA/ASDA/LDA 900M", is that of each.
      // Further lengths after one name are for other conditions, and the least will be taken.
      const cells = row.filter((cell, at) => at === 0 || cell?.unit);
      for (const column of columns) for (const cell of cells) add(cell, column, ends);
    } else if (row.length === columns.length) {
      columns.forEach((column, at) => add(row[at], column, ends));
    } else if (row.length > 1) {
      // With a cell missing or one too many, no column is certain.
      add({ value: NaN, unit: undefined }, { name: 'LDA', unit: undefined }, ends);
    }
    filled ||= row.length > 0;
    row = [];
  };

  for (const { groups, index } of plain.matchAll(TOKEN)) {
    const { thr, mention, name, heading, number, unit, end, none, blank, word } = groups ?? {};
    const open = expecting && row.length < columns.length;
    const afterEnd =
      Boolean(previous?.mention ?? previous?.end) &&
      !previous?.thr &&
      previous?.mention !== 'RWY<>';
    previous = groups;
    if (name) {
      endRow();
      // A table may give each distance twice, in feet and in metres.
      const column = { name: name as Name, unit: unitOf(heading) };
      const repeated = columns.some((each) => each.name === name && each.unit === column.unit);
      columns = filled || !expecting || repeated ? [column] : [...columns, column];
      [filled, expecting] = [false, true];
    } else if (mention || (end && (filled || expecting || row.length > 0))) {
      const named = mention ? endsIn(mention) : end!.split('/').map(endName);
      if (named.length === 0 || (thr && ends.length > 0)) continue;
      endRow();
      // Single ends side by side head the columns of a table.
      const beside = afterEnd && !expecting && named.length === 1 && plain[index - 2] !== '.';
      [ends, fromIntersection] = [beside ? [...ends, ...named] : named, false];
      expecting ||= filled && columns.length > 1;
    } else if (end) {
      ends = [...(afterEnd ? ends : []), ...end.split('/').map(endName)];
    } else if (number && expecting) {
      row.push({ value: Number(number.replace(/[, ]/, '')), unit: unitOf(unit) });
    } else if (none && open) {
      row.push({ value: 0, unit: undefined });
    } else if (blank && open && columns.length > 1 && (row.length > 0 || blank !== '-')) {
      row.push(null);
    } else if (word && !(LINK.test(word) && row.length === 0)) {
      endRow();
      const intersection = /^(?:INT|TWY)$/.test(word);
      fromIntersection ||= intersection;
      // A row may start with the name of a taxiway.
      if (/^[A-Z]\d{0,2}$/.test(word) && columns.length > 1) fromIntersection = true;
      else if (!intersection) expecting = false;
    }
  }
  endRow();
  // LDA is also the name of an approach aid, which can be out of service.
  return figures.some(({ value, unit }) => value !== 0 || unit) ? figures : [];
}

/** The declared distances that a notice, in plain wording, gives for each runway end. */
export function declaredDistancesIn(
  plain: string,
  location: string,
): Map<string, DeclaredDistances> {
  if (!/\b(?:TORA|TODA|ASDA|LDA|DIST|RUN)\b/.test(plain)) return new Map();
  const text = distanceWording(plain);
  const figures = figuresIn(text);
  const heading = new RegExp(String.raw`(?:\(|\bIN |(?:TORA|LDA|DIST) )(${UNIT})`).exec(text)?.[1];
  const stated = unitOf(heading) ?? figures.find(({ unit }) => unit)?.unit;
  const inFeet =
    USES_FEET.test(location) ||
    /\bDISPLACED (?:BY )?\d+ ?FT/.test(text) ||
    figures.some(({ value }) => value > LONGEST_M);
  const all = figures.map((figure) => ({
    ...figure,
    ends: figure.ends.length > 0 ? figure.ends : [ALL_RUNWAYS],
    ft: convert('length', figure.value, figure.unit ?? stated ?? (inFeet ? 'ft' : 'm'), 'ft'),
  }));
  const lengths = all.filter(
    ({ ft }) => ft === 0 || (ft >= SHORTEST_FT && ft <= convert('length', LONGEST_M, 'm', 'ft')),
  );

  // Where an end has several figures, the least is never too long.
  const least = (some: typeof lengths) =>
    some.length > 0 ? Math.min(...some.map(({ ft }) => ft)) : null;
  return new Map(
    [...new Set(all.flatMap(({ ends }) => ends))].map((end) => {
      const here = lengths.filter(({ ends }) => ends.includes(end));
      const runs = here.filter(({ name }) => name !== 'LDA');
      const whole = runs.filter(({ fromIntersection }) => !fromIntersection);
      const used = whole.length > 0 ? whole : runs;
      return [
        end,
        {
          takeoffFt: used.some(({ name }) => name !== 'TODA') ? least(used) : null,
          landingFt: least(here.filter(({ name }) => name === 'LDA')),
          unitAssumed: !stated,
        },
      ];
    }),
  );
}
