import type { Result } from '@turboprop/domain';
import { ACROSS, CELLS } from './across.ts';
import { FIELDS, type FieldName } from './fields.ts';
import { FIGURE, LEAVE_OUT } from './header-columns.ts';
import type { Grid } from './grid.ts';
import { headingChoices, writeHeading } from './headings.ts';
import { columnLabel, columnsOf } from './layout.ts';
import type { TableFile } from './open-tables.ts';
import { toRemark, type Spreadsheet } from './pages.ts';
import { shapeOf } from './shapes.ts';
import type { SlotKind } from './slots.ts';

/** What the pilot says beside a file, as the lines that could stand in it: "Column C" is "OAT (F)". */
export type Answers = Record<string, string>;

export const withAnswers = (sheets: Spreadsheet[], answers: Answers): Spreadsheet[] =>
  sheets.map((sheet) => ({
    ...sheet,
    remarks: [
      ...sheet.remarks,
      ...Object.entries(answers).map(([label, value]) =>
        toRemark({ number: 0, cells: [`${label}: ${value}`] }),
      ),
    ],
  }));

/** Something about a file that the pilot can say, with what it was taken for meanwhile. */
export interface Question {
  /** The key of its answer. */
  label: string;
  /** The file's own words for it, and its first cells. */
  heading?: string;
  samples: string[];
  readAs?: string;
  choices: string[];
}

const MOST_COLUMNS_ASKED = 60;

/** A question for each column of the table's first page, and for what a grid leaves unsaid. */
export function questionsOf({ kind, sheets: [sheet] }: TableFile): Question[] {
  const shape = shapeOf(kind);
  const page = sheet!.pages[0]!;
  const read = columnsOf(page, sheet!.remarks, shape);
  if (!read.success) return [];
  const choicesOf = (names: readonly FieldName[]) => names.flatMap(headingChoices);
  const [axes, figures] = [choicesOf(shape.allowedAxes), choicesOf(shape.outputs)];
  const isGrid = read.data.some(({ value }) => value);
  const isBare = read.data.every(({ value, heading, unread }) => !value || !(heading || unread));
  const columns = read.data
    .filter(({ value }) => !value || !isBare)
    .map(({ index, text, heading, value }): Question => ({
      label: columnLabel(index),
      heading: text,
      samples: [
        ...new Set(page.body.slice(0, 200).flatMap(({ cells }) => cells[index] || [])),
      ].slice(0, 3),
      readAs: heading && !heading.unknownUnit ? FIELDS[heading.name].label : undefined,
      choices: [
        ...(value ? figures : isGrid ? [...axes, FIGURE] : [...axes, ...figures]),
        LEAVE_OUT,
      ],
    }))
    .filter(({ samples }) => samples.length > 0)
    .slice(0, MOST_COLUMNS_ASKED);
  if (!isGrid) return columns;
  const values = [...new Set(read.data.flatMap(({ value }) => value?.text ?? []))].slice(0, 3);
  const across = { label: ACROSS, samples: values, choices: axes };
  return [...columns, across, ...(isBare ? [{ label: CELLS, samples: [], choices: figures }] : [])];
}

/** The answer that gives the one weight of a page. */
export const pageWeightLabel = writeHeading('weightLb');

/** Whether a table that could have a weight was read, or refused, without one. */
export const lacksWeight = (kind: SlotKind, imported: Result<{ grid: Grid }>): boolean =>
  imported.success
    ? shapeOf(kind).usualAxes.includes('weightLb') &&
      !imported.data.grid.axes.some(({ name }) => name === 'weightLb')
    : imported.error.message.includes(`no column "${pageWeightLabel}"`);
