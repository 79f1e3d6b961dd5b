import { formatNumber } from '@turboprop/aero';
import type { Compartment } from '@turboprop/calculators';
import {
  CORRECTION_NAMES,
  CORRECTION_RANGES,
  weightLimitsSchema,
  type CorrectionName,
  type Corrections,
  type Envelope,
  type FuelMoments,
  type Modifications,
  type WeightLimits,
} from '@turboprop/domain';
import {
  figureOf,
  typedRows,
  type Figure,
  type FigureReader,
  type FormErrors,
  type Typed,
} from './figure.ts';

export const LIMIT_NAMES = weightLimitsSchema.keyof().options;

export type CornerRow = Typed<Envelope[number], 'weightLb' | 'armIn'>;
export type FuelRow = Typed<FuelMoments[number], 'fuelLb' | 'momentLbIn'>;
export type CompartmentRow = Typed<Compartment, 'armIn' | 'maxLb'>;

/** A blank figure or an absent list leaves the variant's own. */
export interface ModificationsForm {
  limits: Record<keyof WeightLimits, Figure>;
  demonstratedCrosswindKt: Figure;
  envelope?: CornerRow[];
  fuelMoments?: FuelRow[];
  compartments?: CompartmentRow[];
}

export type CorrectionsForm = Record<CorrectionName, { by: Figure; onOwnTables: boolean }>;

const byName = <K extends string, V>(names: readonly K[], valueOf: (name: K) => V) =>
  Object.fromEntries(names.map((name) => [name, valueOf(name)])) as Record<K, V>;

/** Leaves out what is not set, and is itself left out when nothing is. */
function compact<T extends object>(record: T): Partial<T> | undefined {
  const set = Object.entries(record).filter(([, value]) => value !== undefined);
  return set.length > 0 ? (Object.fromEntries(set) as Partial<T>) : undefined;
}

export const cornerRows = (envelope: Envelope) => typedRows(envelope, 'weightLb', 'armIn');
export const fuelRows = (rows: FuelMoments) => typedRows(rows, 'fuelLb', 'momentLbIn');
export const compartmentRows = (rows: Compartment[]) => typedRows(rows, 'armIn', 'maxLb');

export const modificationsForm = (stored: Modifications = {}): ModificationsForm => ({
  limits: byName(LIMIT_NAMES, (name) => figureOf(stored.limits?.[name])),
  demonstratedCrosswindKt: figureOf(stored.demonstratedCrosswindKt),
  envelope: stored.envelope && cornerRows(stored.envelope),
  fuelMoments: stored.fuelMoments && fuelRows(stored.fuelMoments),
  compartments: stored.compartments && compartmentRows(stored.compartments),
});

export const correctionsForm = (stored: Corrections = {}): CorrectionsForm =>
  byName(CORRECTION_NAMES, (name) => ({
    by: figureOf(stored[name]?.by),
    onOwnTables: stored[name]?.onOwnTables ?? false,
  }));

export function readModifications(
  form: ModificationsForm,
  { optional, rows }: FigureReader,
  errors: FormErrors,
) {
  const at = (path: string) => `modifications.${path}`;
  form.compartments?.forEach(({ label }, index, all) => {
    const isRepeated = all.slice(0, index).some((other) => other.label.trim() === label.trim());
    if (isRepeated) errors[at(`compartments.${index}.label`)] = 'Two compartments have this name';
  });
  return compact({
    limits: compact(
      byName(LIMIT_NAMES, (name) => optional(at(`limits.${name}`), form.limits[name])),
    ),
    envelope: rows(at('envelope'), form.envelope, 'weightLb', 'armIn'),
    fuelMoments: rows(at('fuelMoments'), form.fuelMoments, 'fuelLb', 'momentLbIn'),
    compartments: rows(at('compartments'), form.compartments, 'armIn', 'maxLb'),
    demonstratedCrosswindKt: optional(at('demonstratedCrosswindKt'), form.demonstratedCrosswindKt),
  });
}

export const readCorrections = (
  form: CorrectionsForm,
  { optional }: FigureReader,
  errors: FormErrors,
) =>
  compact(
    byName(CORRECTION_NAMES, (name) => {
      const path = `corrections.${name}.by`;
      const by = optional(path, form[name].by);
      if (!by) return undefined;
      const [least, most] = CORRECTION_RANGES[name];
      if (by < least || by > most) {
        errors[path] = `From ${formatNumber(least)} to +${most}. For more, import the table.`;
      }
      return { by, onOwnTables: form[name].onOwnTables };
    }),
  );

/** Whether anything in a part of the form is set. */
export const isSet = (part: object): boolean =>
  Object.entries(part).some(([key, value]) =>
    key === 'stored'
      ? value !== undefined
      : Array.isArray(value) || (typeof value === 'object' && isSet(value)),
  );
