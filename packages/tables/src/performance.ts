import {
  MODELLED_DATA,
  weightLimitsSchema,
  type Airframe,
  type Flag,
  type FlagCode,
  type Modifications,
  type PerfTable,
  type PerformanceData,
  type Selectors,
  type TableKind,
  type TableSet,
  type TableSource,
  type Tail,
  type Variant,
} from '@turboprop/domain';
import { describeKind, isCorrection, tableKey, type OutputOf } from './catalogue.ts';
import { createChart, type Chart } from './chart.ts';
import { correctTable } from './corrections.ts';

/** One aircraft's limits and charts: the cycle's, with any of the pilot's own laid over them. */
export interface Performance {
  variant: Variant;
  airframe: Airframe;
  /** The pilot's own tables, when the aircraft has them. */
  tableSet?: TableSet;
  tail: Tail;
  /** The table in use for each slot, before any correction. */
  tables: readonly PerfTable[];
  chart<K extends TableKind>(kind: K, selectors?: Selectors): Chart<OutputOf<K>>;
}

/** The variant's limits, under those of the table set, under the tail's own modifications. */
export function airframeOf(
  published: Airframe,
  tableSet?: Pick<TableSet, 'limits' | 'envelope' | 'fuelMoments'>,
  modified: Modifications = {},
): Airframe {
  const limits = { ...(tableSet?.limits ?? published.limits) };
  for (const name of weightLimitsSchema.keyof().options) {
    limits[name] = modified.limits?.[name] ?? limits[name];
  }
  return {
    ...published,
    limits,
    envelope: modified.envelope ?? tableSet?.envelope ?? published.envelope,
    fuelMoments: modified.fuelMoments ?? tableSet?.fuelMoments ?? published.fuelMoments,
    compartments: modified.compartments ?? published.compartments,
    demonstratedCrosswindKt: modified.demonstratedCrosswindKt ?? published.demonstratedCrosswindKt,
  };
}

/** The one way to an aircraft's figures: its table set, modifications and corrections are all in. */
export function createPerformance(
  data: PerformanceData,
  tableSet?: TableSet,
  tail: Tail = {},
): Performance {
  const airframe = airframeOf(data.airframe, tableSet, tail.modifications);
  const { variant, limits } = airframe;
  const tables = new Map<string, PerfTable>();
  for (const table of [...data.tables, ...(tableSet?.tables ?? [])]) {
    tables.set(tableKey(table.kind, table.selectors), table);
  }
  const charts = new Map<string, Chart>();

  return {
    variant,
    tableSet,
    tail,
    tables: [...tables.values()],
    airframe,
    chart(kind, selectors = {}) {
      const key = tableKey(kind, selectors);
      let chart = charts.get(key);
      if (!chart) {
        const found = tables.get(key);
        if (!found) throw new Error(`Variant ${variant} has no table ${key}`);
        const { table, corrections } = correctTable(found, tail.corrections);
        charts.set(key, (chart = createChart(table, { corrections, rampLb: limits.rampLb })));
      }
      return chart;
    },
  };
}

/** The words that go with every figure from this source. */
export const sourceLabel = ({ kind, name, revision }: TableSource): string =>
  kind === 'modelled' ? MODELLED_DATA : revision ? `${name}, revision ${revision}` : name;

/** Past this many tables, only the shorter of the two lists is given. */
const MOST_LISTED = 3;

/** When one result rests on both a manual and the model, says which table came from which. */
function mixedSourceFlags(charts: readonly Chart[]): Flag[] {
  const modelled = charts.filter(({ table }) => table.source.kind === 'modelled');
  const own = charts.filter((chart) => !modelled.includes(chart));
  if (modelled.length === 0 || own.length === 0) return [];
  const list = (names: string[]) => [...new Set(names)];
  const nameOf = ({ table: { kind }, title }: Chart, others: Chart[]) =>
    others.some(({ table }) => table.kind === kind) ? title : describeKind(kind).title;
  const fromManual = list(own.map((chart) => nameOf(chart, modelled)));
  const fromModel = list(modelled.map((chart) => nameOf(chart, own)));
  const manual = `From your manual: ${fromManual.join('; ')}.`;
  const model = `Still modelled: ${fromModel.join('; ')}.`;
  const message =
    Math.max(fromManual.length, fromModel.length) <= MOST_LISTED
      ? `${manual} ${model}`
      : fromManual.length <= fromModel.length
        ? `${manual} The rest is modelled.`
        : `${model} The rest is from your manual.`;
  return [{ level: 'note', code: 'mixedSources', message }];
}

function correctionFlags(charts: readonly Chart[]): Flag[] {
  const all = charts.flatMap((chart) => chart.corrections);
  const wordsOf = (applied: boolean) => [
    ...new Set(all.filter((each) => each.applied === applied).map(({ words }) => words)),
  ];
  const [applied, leftOut] = [wordsOf(true), wordsOf(false)];
  const note = (code: FlagCode, lead: string, words: string[]): Flag[] =>
    words.length > 0 ? [{ level: 'note', code, message: `${lead}: ${words.join('; ')}.` }] : [];
  return [
    ...note(
      'corrected',
      'Corrected for this aircraft',
      applied.map((words) =>
        leftOut.includes(words) ? `${words}, on the modelled tables only` : words,
      ),
    ),
    ...note(
      'correctionLeftOut',
      "Not applied to your manual's own tables",
      leftOut.filter((words) => !applied.includes(words)),
    ),
  ];
}

/** What every result must say of the charts that it read: whose they are, and how they were corrected. */
export const sourceFlags = (charts: readonly Chart[]): Flag[] => [
  ...correctionFlags(charts),
  ...mixedSourceFlags(charts),
];

/**
 * The titles of the kinds of table that stop below this weight. A slope or wind table is listed once
 * its distance reaches the weight, and has no such axis of its own.
 */
export function tablesShortOf({ tables, airframe }: Performance, weightLb: number): string[] {
  const isShort = ({ kind, axes, source }: PerfTable) =>
    kind === 'takeoffClimbWeight'
      ? source.kind === 'modelled' && weightLb > airframe.limits.rampLb
      : weightLb > (axes.find(({ name }) => name === 'weightLb')?.values.at(-1) ?? Infinity);
  const isWanted = ({ kind, selectors }: PerfTable) => {
    if (!isCorrection(kind)) return true;
    const axis = kind.endsWith('Slope') ? 'slopePct' : 'headwindKt';
    return tables.some(
      (distance) =>
        distance.kind === kind.replace(/(Slope|Wind)$/, '') &&
        distance.selectors.flaps === selectors.flaps &&
        !isShort(distance) &&
        !distance.axes.some(({ name }) => name === axis),
    );
  };
  const short = tables.filter(isShort).filter(isWanted);
  return [...new Set(short.map(({ kind }) => describeKind(kind).title))];
}
