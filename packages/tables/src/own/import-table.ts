import { scaleOf } from '@turboprop/aero';
import { ok, STORED_UNITS, type Airframe, type Result, type UnitPrefs } from '@turboprop/domain';
import { withAnswers, type Answers } from './answers.ts';
import { FIELDS, type FieldName } from './fields.ts';
import { note, type Finding, type Grid } from './grid.ts';
import type { TableFile } from './open-tables.ts';
import { readGrid, type ReadGrid } from './read-grid.ts';
import { applyRemarks } from './remarks.ts';
import { checkRules } from './rules.ts';
import { shapeOf, type Shape } from './shapes.ts';

export interface Imported {
  grid: Grid;
  /** What was assumed or left out in reading the file. */
  findings: Finding[];
  /** The choices of unit that bear on columns which name none. */
  openUnits: OpenUnit[];
  placeOf: ReadGrid['placeOf'];
}

const OTHER_UNITS = { weight: 'kg', temperature: 'F', length: 'm', arm: 'mm' } as const;
export type OpenUnit = keyof typeof OTHER_UNITS;

const unitOf = (name: FieldName, units: UnitPrefs) => scaleOf(FIELDS[name].quantity, units).unit;

const choicesFor = (name: FieldName) =>
  (Object.keys(OTHER_UNITS) as OpenUnit[]).filter(
    (choice) =>
      unitOf(name, { ...STORED_UNITS, [choice]: OTHER_UNITS[choice] }) !==
      unitOf(name, STORED_UNITS),
  );

export interface ImportOptions {
  /** For a column that names no unit. */
  assumed?: UnitPrefs;
  answers?: Answers;
  /** In place of the kind's own, for a panel that is only a part of a table. */
  shape?: Shape;
}

/** Reads the figures into stored units. */
export function importTable(
  file: TableFile,
  { fullTorqueFtLb }: Pick<Airframe, 'fullTorqueFtLb'>,
  { assumed = STORED_UNITS, answers = {}, shape = shapeOf(file.kind) }: ImportOptions = {},
): Result<Imported> {
  const { kind, selectors } = file;
  const sheets = withAnswers(file.sheets, answers);
  const context = { assumed, fullTorqueFtLb, engines: selectors.mode === 'singleEngine' ? 1 : 2 };
  const read = readGrid(sheets, shape, context);
  if (!read.success) return read;
  const refusal = checkRules(kind, read.data);
  if (refusal) return refusal;
  const grid = applyRemarks(
    read.data,
    sheets.flatMap(({ remarks }) => remarks),
    kind,
    context,
  );
  if (!grid.success) return grid;

  const { placeOf } = read.data;
  const all = [...file.findings, ...read.data.findings];
  const findings = [...new Map(all.map((finding) => [finding.message, finding])).values()];
  const unitless = read.data.assumed.filter((name) => choicesFor(name).length > 0);
  if (unitless.length > 0) {
    const readings = unitless.map((name) => `${FIELDS[name].label} in ${unitOf(name, assumed)}`);
    const message = `With no unit in the file, it was read with ${readings.join(', ')}.`;
    findings.push(note(message));
  }
  const openUnits = [...new Set(unitless.flatMap(choicesFor))];
  return ok({ grid: grid.data, findings, openUnits, placeOf });
}
