import { formatQuantity } from '@turboprop/aero';
import {
  calculate,
  CALCULATORS,
  type Answer,
  type CalculateOptions,
  type CalculatorKind,
  type InputValues,
  type Step,
} from '@turboprop/calculators';
import type {
  Cell,
  Failure,
  Flag,
  AlertLevel,
  Quantity,
  ReportPart,
  ReportSection,
  Row,
  UnitPrefs,
} from '@turboprop/domain';
import { COLUMNS, sourceLabel, type ColumnName } from '@turboprop/tables';

export const UNAVAILABLE = 'unavailable';
export const NONE_FOUND = 'none found';

export const unavailablePart = (title: string, reason: string): ReportPart => ({
  title,
  missing: { message: UNAVAILABLE, detail: reason, level: 'caution' },
});

export const noneFoundPart = (title: string): ReportPart => ({
  title,
  missing: { message: NONE_FOUND },
});

export const refusalOf = (error: Failure, level?: AlertLevel): ReportPart['missing'] => ({
  message: error.message,
  detail: 'detail' in error ? error.detail : undefined,
  level,
});

/** A look-up in words: where each input falls on the chart, and what is read there. */
function describeStep(step: Step, units: UnitPrefs) {
  if (!('table' in step)) return step;
  const { title, source, conditions, axes, outputs } = step.table;
  const show = (name: ColumnName, value: number) =>
    formatQuantity(value, COLUMNS[name].quantity, units);
  const lines = [
    ...axes.map(({ name, value, low, high }) => {
      const between = low === high ? '' : `, between ${show(name, low)} and ${show(name, high)}`;
      return `${COLUMNS[name].label} ${show(name, value)}${between}`;
    }),
    ...outputs.map(({ name, value }) => `→ ${COLUMNS[name].label} ${show(name, value)}`),
    [`Source: ${sourceLabel(source)}`, ...conditions].join('. '),
  ];
  return { title, text: lines.join('\n') };
}

/** In a report, red is kept for the flight as planned. Rows that are not drawn are what-ifs. */
const atMostAmber = (row: Row): Row => (row.level ? { ...row, level: 'caution' } : row);

const WHOLE: Quantity[] = ['weight', 'altitude', 'runwayLength', 'angle'];

/** A calculator echoes decimals as if they had been typed, but a plan's come from its sums. */
function withoutFractions({ cell, ...row }: Row): Row {
  if (typeof cell === 'string' || !WHOLE.includes(cell.quantity)) return { ...row, cell };
  const round = cell.quantity === 'runwayLength' ? 'down' : cell.round;
  return { ...row, cell: { ...cell, digits: 0, round } };
}

function partOf(answer: Answer, units: UnitPrefs): Omit<ReportPart, 'title'> {
  const { headline, sections, comparison, given, working, sources, modelled } = answer;
  return {
    headline,
    groups: sections.map(({ title, diagram, rows }) =>
      diagram ? { title, diagram, rows } : { title, rows: rows.map(atMostAmber) },
    ),
    table: comparison && {
      columns: ['', ...comparison.columns],
      rows: comparison.rows.map(({ label, cells, chosen }) => ({
        cells: [label, ...cells],
        strong: chosen,
      })),
    },
    given: given.map(withoutFractions),
    working: working?.map((step) => describeStep(step, units)),
    sources,
    modelled,
  };
}

interface PartOptions extends CalculateOptions {
  units: UnitPrefs;
  /** How grave it is to have no answer. */
  ifRefused?: AlertLevel;
  /** What the inputs rest on, such as sample weather. */
  labels?: string[];
}

/** Runs one calculator. A refusal takes the place of this part's figures, and of no other's. */
export function calculatorPart(
  title: string,
  kind: CalculatorKind,
  inputs: InputValues,
  { ifRefused, labels = [], ...options }: PartOptions,
): ReportPart {
  const answer = calculate(CALCULATORS[kind], inputs, { ...options, explain: true });
  if (!answer.success) {
    return { title, missing: refusalOf(answer.error, ifRefused), sources: labels };
  }

  // Every calculator checks the takeoff weight, but only the takeoff need say so.
  const flags = answer.data.flags.filter(
    ({ code }) => kind === 'takeoff' || code !== 'aboveMaxTakeoffWeight',
  );
  return {
    title,
    ...partOf(answer.data, options.units),
    flags,
    sources: [...answer.data.sources, ...labels],
  };
}

/** A part's flags, with the lack of an answer counted as one. */
export function flagsOf({ missing, flags = [] }: ReportPart): Flag[] {
  if (!missing?.level) return flags;
  const message = [missing.message, missing.detail].filter(Boolean).join('. ');
  return [{ level: missing.level, code: 'missing', message }, ...flags];
}

const SHARED_GROUPS = ['Atmosphere', 'Wind'];

/** Calculators that share their conditions repeat one another: each thing is said once. */
function withoutRepeats(parts: ReportPart[]): ReportPart[] {
  const said = new Set<string>();
  const isNew = (item: unknown) => said.size < said.add(JSON.stringify(item)).size;
  return parts.map((part) =>
    part.given
      ? {
          ...part,
          flags: part.flags?.filter(isNew),
          groups: part.groups?.filter(
            (group) => !SHARED_GROUPS.includes(group.title!) || isNew(group),
          ),
        }
      : part,
  );
}

const SPEED_NAME = /^V[A-Z\d]+$/;

/** A part's leading figures, or why it has none. Units tell them apart, except for the V-speeds. */
export const gistOf = ({ missing, headline }: ReportPart): Cell[][] =>
  headline?.map(({ label, cell }) => (SPEED_NAME.test(label) ? [label, cell] : [cell])) ?? [
    [missing!.message],
  ];

export function section(title: string, gist: Cell[][], parts: ReportPart[]): ReportSection {
  const levels = parts.flatMap(flagsOf).map(({ level }) => level);
  const level = (['danger', 'caution'] as const).find((each) => levels.includes(each));
  return { title, gist, level, parts: withoutRepeats(parts) };
}
