import {
  invalid,
  MODELLED_DATA,
  ok,
  unitPrefsSchema,
  type Calculation,
  type Result,
  type UnitPrefs,
} from '@turboprop/domain';
import { z } from 'zod';
import { findCalculator } from './catalogue.ts';
import { answerSchema, type Answer } from './core/answer.ts';
import { FILLED_FROM } from './core/calculate.ts';
import { everyField } from './core/form.ts';
import type { InputValues } from './core/input.ts';
import { fieldReportSchema, type FieldReport } from './fill/field-report.ts';

/** Version 1 has no `units` or `report`, and its working names fewer columns. */
const VERSION = 2;

interface Circumstances {
  /** Those that its sentences are worded in. */
  units: UnitPrefs;
  /** The report that filled it. */
  report?: FieldReport;
}

/** Freezes an answer as a record. Reopening it shows these figures, whatever the tables become. */
export function freezeCalculation(
  record: Pick<Calculation, 'id' | 'kind' | 'aircraft' | 'createdAt'>,
  inputs: InputValues,
  { outputs, ...shown }: Answer,
  { units, report }: Circumstances,
): Calculation {
  return { ...record, inputs, outputs, shown: { version: VERSION, ...shown, units, report } };
}

export function savedAnswer({ outputs, shown }: Calculation): Result<Answer> {
  // A result saved without the field says so among its sources.
  const modelled = Array.isArray(shown?.sources) && shown.sources.includes(MODELLED_DATA);
  const parsed = answerSchema.safeParse({ modelled, ...shown, outputs });
  return shown && shown.version <= VERSION && parsed.success
    ? ok(parsed.data)
    : invalid('This result was saved by another version of the app. Update the app to read it.');
}

export const savedReport = ({ shown }: Calculation): FieldReport | undefined =>
  fieldReportSchema.safeParse(shown?.report).data;

/** Every sentence of an answer that may hold a figure in the pilot's units. */
function sentencesOf({ headline, sections, flags, runway, runwayEnds = [], working = [] }: Answer) {
  const rows = [...headline, ...sections.flatMap((section) => section.rows)];
  return [
    ...rows.flatMap(({ label, note }) => [label, note]),
    ...flags.map(({ message }) => message),
    ...[runway, ...runwayEnds].map((bar) => bar?.note),
    ...working.map((step) => ('text' in step ? step.text : '')),
  ].join('\n');
}

/** The units to show a saved result in: those of its sentences, which cannot be converted. */
export function savedUnits(
  calculation: Calculation,
  answer: Answer,
  current: UnitPrefs,
): UnitPrefs {
  const stored = unitPrefsSchema.safeParse(calculation.shown?.units);
  if (stored.success) return stored.data;
  const text = sentencesOf(answer);
  const firstIn = <Unit extends string>(...units: Unit[]) =>
    units.find((unit) => new RegExp(`\\d\\s°?${unit}\\b`).test(text));
  return {
    weight: firstIn('kg', 'lb') ?? current.weight,
    temperature: firstIn('F', 'C') ?? current.temperature,
    pressure: firstIn('hPa', 'inHg') ?? current.pressure,
    length: firstIn('m', 'ft') ?? current.length,
  };
}

const givenSchema = z.array(z.object({ label: z.string(), cell: z.unknown() })).catch([]);

/** The airport and runway end that a saved result was filled from. */
export function savedPlace({ shown }: Calculation): { icao: string; ident?: string } | undefined {
  const cell = givenSchema.parse(shown?.given).find(({ label }) => label === FILLED_FROM)?.cell;
  if (typeof cell !== 'string') return undefined;
  const [icao, ident] = cell.split(' runway ');
  return { icao: icao!, ident };
}

/** What tells a saved result from others of its kind: "KASE runway 33", or a cruise mode. */
export function savedSubject(calculation: Calculation): string | undefined {
  const place = savedPlace(calculation);
  if (place) return place.ident ? `${place.icao} runway ${place.ident}` : place.icao;
  const calculator = findCalculator(calculation.kind);
  const mode = calculator && everyField(calculator).find(({ name }) => name === 'mode');
  if (mode?.type !== 'choice') return undefined;
  return mode.options.find(({ value }) => value === calculation.inputs.mode)?.label;
}
