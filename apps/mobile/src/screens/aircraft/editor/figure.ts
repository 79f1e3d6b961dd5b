import { quantityText, readQuantity, scaleOf } from '@turboprop/aero';
import type { Quantity, UnitPrefs } from '@turboprop/domain';

/** A figure in the form. Until it is edited it keeps its stored value, so that no unit makes it drift. */
export interface Figure {
  /** Undefined while the field is blank or unreadable. */
  stored?: number;
  typed?: { text: string; unit: string };
  unreadable?: string;
}

/** A record whose named numbers are figures of the form. */
export type Typed<T, K extends keyof T> = Omit<T, K> & Record<K, Figure>;

export const BLANK: Figure = {};

export const figureOf = (stored: number | undefined): Figure => ({ stored });

export function retyped(text: string, quantity: Quantity, units: UnitPrefs): Figure {
  if (text === '') return BLANK;
  const typed = { text, unit: scaleOf(quantity, units).unit };
  const read = readQuantity(text, quantity, units);
  return read.success ? { typed, stored: read.data } : { typed, unreadable: read.error.message };
}

/** The text as it was typed, until the unit is changed. */
export const figureText = ({ stored, typed }: Figure, quantity: Quantity, units: UnitPrefs) =>
  typed && (stored === undefined || typed.unit === scaleOf(quantity, units).unit)
    ? typed.text
    : quantityText(stored, quantity, units);

/** By the path of the field, such as "seats.2.armIn". */
export type FormErrors = Record<string, string>;

/** Reads figures, and notes by its path each that is unreadable or missing. */
export function figureReader(errors: FormErrors) {
  const optional = (path: string, { stored, unreadable }: Figure) => {
    if (unreadable) errors[path] = unreadable;
    return stored;
  };
  const required = (path: string, figure: Figure) => {
    if (figure.stored === undefined) errors[path] = figure.unreadable ?? 'Enter a number';
    return figure.stored;
  };
  /** Every figure of each row is required. */
  const rows = <T extends object>(
    path: string,
    list: T[] | undefined,
    ...names: (keyof T & string)[]
  ) =>
    list?.map((row, index) => ({
      ...row,
      ...Object.fromEntries(
        names.map((name) => [name, required(`${path}.${index}.${name}`, row[name] as Figure)]),
      ),
    }));
  return { optional, required, rows };
}
export type FigureReader = ReturnType<typeof figureReader>;

export const typedRows = <T, K extends keyof T>(list: readonly T[], ...names: K[]): Typed<T, K>[] =>
  list.map((row) => ({
    ...row,
    ...(Object.fromEntries(
      names.map((name) => [name, figureOf(row[name] as number | undefined)]),
    ) as Record<K, Figure>),
  }));
