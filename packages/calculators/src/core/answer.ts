import {
  formatDuration,
  quantityParts,
  roundNumber,
  scaleOf,
  type Rounding,
} from '@turboprop/aero';
import {
  cellSchema,
  diagramSchema,
  flagSchema,
  alertLevelSchema,
  rowSchema,
  type Cell,
  type Figure,
  type AlertLevel,
  type Quantity,
  type Row,
  type UnitPrefs,
} from '@turboprop/domain';
import { tableWorkingSchema } from '@turboprop/tables';
import { z } from 'zod';

export type { Cell, Figure, AlertLevel, Row };

const sectionSchema = z.object({
  title: z.string(),
  diagram: diagramSchema.optional(),
  rows: z.array(rowSchema),
});
export type Section = z.infer<typeof sectionSchema>;

const comparisonSchema = z.object({
  title: z.string(),
  columns: z.array(z.string()),
  /** A row with no figures holds one cell: the reason. */
  rows: z.array(z.object({ label: z.string(), cells: z.array(cellSchema), chosen: z.boolean() })),
});
export type Comparison = z.infer<typeof comparisonSchema>;

/** Distance required against distance available. */
const runwayBarSchema = z.object({
  label: z.string(),
  /** Null where the charts give no answer. */
  requiredFt: z.number().nullable(),
  availableFt: z.number(),
  level: alertLevelSchema.optional(),
  note: z.string().optional(),
});
export type RunwayBar = z.infer<typeof runwayBarSchema>;

const stepSchema = z.union([
  z.object({ table: tableWorkingSchema }),
  z.object({ title: z.string(), text: z.string() }),
]);
export type Step = z.infer<typeof stepSchema>;

/** What every calculator returns: plain JSON, unrounded, in stored units. */
export const answerSchema = z.object({
  outputs: z.record(z.string(), z.union([z.number(), z.string(), z.boolean(), z.null()])),
  /** The figures that the pilot asked for. */
  headline: z.array(rowSchema),
  sections: z.array(sectionSchema),
  comparison: comparisonSchema.optional(),
  runway: runwayBarSchema.optional(),
  runwayEnds: z.array(runwayBarSchema).optional(),
  /** The inputs, in words. */
  given: z.array(rowSchema),
  /** Most serious first. */
  flags: z.array(flagSchema),
  sources: z.array(z.string()),
  /** Whether any figure rests on modelled data. */
  modelled: z.boolean(),
  /** The aircraft has tables of its own, but the first figure does not rest on them alone. */
  besideManual: z.boolean().optional(),
  /** In the order that it was done. Present only when asked for. */
  working: z.array(stepSchema).optional(),
});
export type Answer = z.infer<typeof answerSchema>;

export const figure = (
  value: number,
  quantity: Quantity,
  options?: Rounding & { unit?: string },
): Figure => ({ value, quantity, ...options });

export const row = (label: string, cell: Cell, more?: Pick<Row, 'note' | 'level'>): Row => ({
  label,
  cell,
  ...more,
});

/** A cell in the pilot's units, with the figure and its unit apart. */
export function cellParts(cell: Cell, units: UnitPrefs): { value: string; unit: string } {
  if (typeof cell === 'string') return { value: cell, unit: '' };
  const { value, quantity, unit, round } = cell;
  if (quantity === 'time' && value >= 60) {
    return { value: formatDuration(round === 'down' ? Math.floor(value) : value), unit: '' };
  }
  const parts = quantityParts(value, quantity, units, cell);
  return { value: parts.value, unit: unit ?? parts.unit };
}

/** A figure after its rounding for display, back in stored units. */
export function asShown(shown: Figure, units: UnitPrefs): number {
  const scale = scaleOf(shown.quantity, units);
  return scale.store(roundNumber(scale.show(shown.value), { digits: scale.digits, ...shown }));
}

/** How many decimals show a figure as it was typed, up to `most`. */
export const decimalsOf = (value: number, most: number): number =>
  String(Number(value.toFixed(most))).split('.')[1]?.length ?? 0;

export function formatCell(cell: Cell, units: UnitPrefs): string {
  const { value, unit } = cellParts(cell, units);
  return unit === '' || unit === '°' ? value + unit : `${value} ${unit}`;
}
