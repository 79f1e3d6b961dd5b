import {
  MODELLED_DATA,
  type Airframe,
  type Flag,
  type PerfTable,
  type PerformanceData,
  type Selectors,
  type TableKind,
  type TableSet,
  type TableSource,
  type Variant,
} from '@turboprop/domain';
import { describeKind, tableKey, type OutputOf } from './catalogue.ts';
import { createChart, type Chart } from './chart.ts';

/** One aircraft's limits and charts: the cycle's, with any of the pilot's own laid over them. */
export interface Performance {
  variant: Variant;
  airframe: Airframe;
  /** The pilot's own tables, when the aircraft has them. */
  tableSet?: TableSet;
  chart<K extends TableKind>(kind: K, selectors?: Selectors): Chart<OutputOf<K>>;
}

export function createPerformance(data: PerformanceData, tableSet?: TableSet): Performance {
  const { variant, limits, envelope, fuelMoments } = data.airframe;
  const tables = new Map<string, PerfTable>();
  for (const table of [...data.tables, ...(tableSet?.tables ?? [])]) {
    tables.set(tableKey(table.kind, table.selectors), table);
  }
  const charts = new Map<string, Chart>();

  return {
    variant,
    tableSet,
    airframe: {
      ...data.airframe,
      limits: tableSet?.limits ?? limits,
      envelope: tableSet?.envelope ?? envelope,
      fuelMoments: tableSet?.fuelMoments ?? fuelMoments,
    },
    chart(kind, selectors = {}) {
      const key = tableKey(kind, selectors);
      let chart = charts.get(key);
      if (!chart) {
        const table = tables.get(key);
        if (!table) throw new Error(`Variant ${variant} has no table ${key}`);
        charts.set(key, (chart = createChart(table)));
      }
      return chart;
    },
  };
}

/** The words that go with every figure from this source. */
export const sourceLabel = ({ kind, name, revision }: TableSource): string =>
  kind === 'modelled' ? MODELLED_DATA : revision ? `${name}, revision ${revision}` : name;

/** When one result rests on both a manual and the model, says which table came from which. */
export function mixedSourceFlags(charts: readonly Chart[]): Flag[] {
  const modelled = charts.filter(({ table }) => table.source.kind === 'modelled');
  const own = charts.filter((chart) => !modelled.includes(chart));
  if (modelled.length === 0 || own.length === 0) return [];
  const list = (names: string[]) => [...new Set(names)].join('; ');
  const nameOf = ({ table: { kind }, title }: Chart, others: Chart[]) =>
    others.some(({ table }) => table.kind === kind) ? title : describeKind(kind).title;
  const fromManual = list(own.map((chart) => nameOf(chart, modelled)));
  const fromModel = list(modelled.map((chart) => nameOf(chart, own)));
  const message = `From your manual: ${fromManual}. Still modelled: ${fromModel}.`;
  return [{ level: 'note', code: 'mixedSources', message }];
}
