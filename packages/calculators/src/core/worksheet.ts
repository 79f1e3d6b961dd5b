import {
  ok,
  selectorsSchema,
  type Airframe,
  type Flag,
  type FlagCode,
  type Result,
  type Selectors,
  type TableKind,
  type UnitPrefs,
} from '@turboprop/domain';
import {
  explainReading,
  heldAxisNotes,
  sourceLabel,
  type Chart,
  type Conditions,
  type OutputOf,
  type Performance,
  type WorkingOptions,
} from '@turboprop/tables';
import { formatCell, type Cell, type Step } from './answer.ts';

/** What a calculation leaves behind besides its figures. */
export interface Trail {
  flags: Flag[];
  /** The name of each source, and whether it is modelled. */
  sources: Map<string, boolean>;
  charts: Set<Chart>;
  /** Left out unless the working is wanted. */
  working?: Step[];
}

export interface Notes {
  units: UnitPrefs;
  show(cell: Cell): string;
  flag(level: Flag['level'], code: FlagCode, message: string): void;
  /** Names something that the figures rest on, other than a table. */
  cite(source: string, options?: { modelled: boolean }): void;
  /** `text` is called only when the working is wanted. */
  step(title: string, text: () => string): void;
}

/** Reads an aircraft's tables, and keeps each one's source and working. */
export interface Worksheet extends Notes {
  performance: Performance;
  airframe: Airframe;
  chart: Performance['chart'];
  read<K extends TableKind>(
    kind: K,
    selectors: Selectors,
    conditions: Conditions,
    curve?: WorkingOptions,
  ): Result<Record<OutputOf<K>, number>>;
  isModelled(kind: TableKind, selectors: Selectors): boolean;
  /** For other cases than the pilot's own: it keeps their sources, but no flags and no working. */
  aside(): Worksheet;
}

export const createNotes = ({ flags, sources, working }: Trail, units: UnitPrefs): Notes => ({
  units,
  show: (cell) => formatCell(cell, units),
  flag(level, code, message) {
    if (!flags.some((flag) => flag.message === message)) flags.push({ level, code, message });
  },
  cite: (source, options) => sources.set(source, options?.modelled ?? false),
  step(title, text) {
    working?.push({ title, text: text() });
  },
});

export const newTrail = (explain = false): Trail => ({
  flags: [],
  sources: new Map(),
  charts: new Set(),
  working: explain ? [] : undefined,
});

const SELECTOR_NAMES = selectorsSchema.keyof().options;

/** A search reads the same few charts under the same selectors hundreds of times. */
function chartFinder(performance: Performance): Worksheet['chart'] {
  let latest: Selectors = {};
  let found = new Map<TableKind, Chart>();
  return (kind, selectors = {}) => {
    if (selectors !== latest) {
      if (SELECTOR_NAMES.some((name) => selectors[name] !== latest[name])) found = new Map();
      latest = selectors;
    }
    let chart = found.get(kind);
    if (!chart) found.set(kind, (chart = performance.chart(kind, selectors)));
    return chart;
  };
}

export function createWorksheet(
  performance: Performance,
  trail: Trail,
  units: UnitPrefs,
): Worksheet {
  const chart = chartFinder(performance);
  const sheetOf = (notes: Notes, working?: Step[]): Worksheet => ({
    ...notes,
    performance,
    airframe: performance.airframe,
    chart,
    read(kind, selectors, conditions, curve) {
      const found = chart(kind, selectors);
      const reading = found.lookUp(conditions, units);
      if (!reading.success) return reading;
      if (!trail.charts.has(found)) {
        const { source } = found.table;
        notes.cite(sourceLabel(source), { modelled: source.kind === 'modelled' });
        trail.charts.add(found);
      }
      const { values, heldAxes } = reading.data;
      if (heldAxes.length > 0) {
        for (const note of heldAxisNotes(found, heldAxes, units))
          notes.flag('note', 'chartNote', note);
      }
      working?.push({ table: explainReading(found, reading.data, { ...curve, units }) });
      return ok(values);
    },
    isModelled: (kind, selectors) => chart(kind, selectors).table.source.kind === 'modelled',
    aside: () => aside,
  });
  const notes = createNotes(trail, units);
  const aside = sheetOf({ ...notes, flag() {}, step() {} });
  return sheetOf(notes, trail.working);
}
