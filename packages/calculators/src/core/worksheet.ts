import {
  ok,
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

export function createWorksheet(
  performance: Performance,
  trail: Trail,
  units: UnitPrefs,
): Worksheet {
  const notes = createNotes(trail, units);
  return {
    ...notes,
    performance,
    airframe: performance.airframe,
    read(kind, selectors, conditions, curve) {
      const chart = performance.chart(kind, selectors);
      const reading = chart.lookUp(conditions, units);
      if (!reading.success) return reading;
      const { values, heldAxes } = reading.data;
      const { source } = chart.table;
      notes.cite(sourceLabel(source), { modelled: source.kind === 'modelled' });
      trail.charts.add(chart);
      for (const note of heldAxisNotes(chart, heldAxes, units)) {
        notes.flag('note', 'chartNote', note);
      }
      trail.working?.push({ table: explainReading(chart, reading.data, { ...curve, units }) });
      return ok(values);
    },
    isModelled: (kind, selectors) =>
      performance.chart(kind, selectors).table.source.kind === 'modelled',
    aside: () => createWorksheet(performance, { ...trail, flags: [], working: undefined }, units),
  };
}
