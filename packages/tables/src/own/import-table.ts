import { scaleOf } from '@turboprop/aero';
import {
  invalid,
  ok,
  STORED_UNITS,
  type Airframe,
  type Result,
  type UnitPrefs,
} from '@turboprop/domain';
import { FIELDS, type FieldName } from './fields.ts';
import type { Finding, Grid } from './grid.ts';
import { squash } from './headings.ts';
import { identify, titleCautions, type Chosen, type Identity } from './identity.ts';
import { readGrid, type ReadGrid } from './read-grid.ts';
import { applyRemarks, FORMAT } from './remarks.ts';
import { checkRules } from './rules.ts';
import { readSheet, type Spreadsheet } from './sheet.ts';
import { shapeOf } from './slots.ts';

/** A file that is cut into cells, and known to be for one table of one variant. */
export interface TableFile extends Identity {
  sheet: Spreadsheet;
  /** The manual and its revision, where the file names them. */
  manual?: { name: string; revision: string };
}

export function openTableFile(text: string, chosen: Chosen = {}): Result<TableFile> {
  const sheet = readSheet(text);
  if (!sheet.success) return sheet;
  const { remarks } = sheet.data;
  const stated = (wanted: string) => remarks.find(({ key }) => key === wanted)?.value;
  if (Number(stated(squash(FORMAT.label))) > FORMAT.version) {
    return invalid('This file is from a newer version of the app. Update the app to read it.');
  }
  const identity = identify(chosen, sheet.data);
  if (!identity.success) return identity;
  const name = stated('source');
  const manual = name ? { name, revision: stated('revision') ?? '' } : undefined;
  return ok({ ...identity.data, sheet: sheet.data, manual });
}

export interface Imported {
  grid: Grid;
  /** What was assumed or left out in reading the file. */
  findings: Finding[];
  /** The choices of unit that bear on columns which name none. */
  openUnits: OpenUnit[];
  placeOf: ReadGrid['placeOf'];
}

const OTHER_UNITS = { weight: 'kg', temperature: 'F', length: 'm' } as const;
type OpenUnit = keyof typeof OTHER_UNITS;

const unitOf = (name: FieldName, units: UnitPrefs) => scaleOf(FIELDS[name].quantity, units).unit;

const choicesFor = (name: FieldName) =>
  (Object.keys(OTHER_UNITS) as OpenUnit[]).filter(
    (choice) =>
      unitOf(name, { ...STORED_UNITS, [choice]: OTHER_UNITS[choice] }) !==
      unitOf(name, STORED_UNITS),
  );

/** Reads the figures into stored units. A column that names no unit is in the `assumed` one. */
export function importTable(
  { sheet, kind, selectors }: TableFile,
  { fullTorqueFtLb }: Airframe,
  assumed: UnitPrefs = STORED_UNITS,
): Result<Imported> {
  const context = { assumed, fullTorqueFtLb, engines: selectors.mode === 'singleEngine' ? 1 : 2 };
  const read = readGrid(sheet, shapeOf(kind), context);
  if (!read.success) return read;
  const refusal = checkRules(kind, read.data);
  if (refusal) return refusal;
  const grid = applyRemarks(read.data, sheet.remarks, kind, context);
  if (!grid.success) return grid;

  const { placeOf } = read.data;
  const findings = [...titleCautions(sheet, selectors), ...read.data.findings];
  const unitless = read.data.assumed.filter((name) => choicesFor(name).length > 0);
  if (unitless.length > 0) {
    const readings = unitless.map((name) => `${FIELDS[name].label} in ${unitOf(name, assumed)}`);
    const message = `With no unit in the file, it was read with ${readings.join(', ')}.`;
    findings.push({ level: 'note', message });
  }
  const openUnits = [...new Set(unitless.flatMap(choicesFor))];
  return ok({ grid: grid.data, findings, openUnits, placeOf });
}
