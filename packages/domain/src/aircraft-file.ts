import { z } from 'zod';
import {
  aircraftConfigSchema,
  aircraftVersion,
  loadSheetSchema,
  type AircraftConfig,
  type LoadSheet,
} from './aircraft.ts';
import { parse } from './parse.ts';
import { invalid, ok, type Result } from './result.ts';
import { tableSetSchema, type TableSet } from './table-set.ts';

const FORMAT = 'turboprop-aircraft';
const VERSION = 2;

/** Room for about 40,000 configurations. */
export const MAX_AIRCRAFT_FILE_MB = 64;

/** Configurations, with the load sheets and table sets that go with them. */
export interface AircraftFile {
  aircraft: AircraftConfig[];
  loadSheets: LoadSheet[];
  tableSets: TableSet[];
}

const headerSchema = z.object({ format: z.literal(FORMAT), version: z.coerce.number() });
const listSchema = z.array(z.unknown());
const fileSchema = z.object({
  aircraft: listSchema.min(1),
  loadSheets: listSchema.default([]),
  tableSets: listSchema.default([]),
});

// The time of the last edit is not exchanged: an import is itself an edit.
export const aircraftEntrySchema = aircraftConfigSchema.omit({ updatedAt: true });
export const loadSheetEntrySchema = loadSheetSchema.omit({ updatedAt: true });

/**
 * A lone configuration is laid out for reading, and anything more is kept compact. A file that the
 * first version reads whole stays of that version.
 */
export function writeAircraftFile(
  aircraft: readonly AircraftConfig[],
  { loadSheets = [], tableSets = [] }: Partial<Omit<AircraftFile, 'aircraft'>> = {},
): string {
  const hasMore = loadSheets.length > 0 || tableSets.length > 0;
  const file = {
    format: FORMAT,
    version: hasMore || aircraft.some((each) => aircraftVersion(each) > 1) ? VERSION : 1,
    aircraft: aircraft.map(({ updatedAt, ...entry }) => ({ ...entry, version: undefined })),
    ...(hasMore && { loadSheets: loadSheets.map(({ updatedAt, ...entry }) => entry), tableSets }),
  };
  return `${JSON.stringify(file, null, aircraft.length === 1 && tableSets.length === 0 ? 2 : 0)}\n`;
}

const WORDS: Record<string, string> = {
  emptyWeightLb: 'basic empty weight',
  seatTemplate: 'seat layout',
};

/** "fixedItems.1.weightLb" is "fixed items, number 2, weight". */
const plainWords = (path: PropertyKey[]): string =>
  path
    .map((key) =>
      typeof key === 'number'
        ? `number ${key + 1}`
        : (WORDS[String(key)] ??
          String(key)
            .replace(/(Lb|In|LbIn|Kt|Pct|Id)$/, '')
            .replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`)),
    )
    .join(', ');

const WORDING: z.core.ParseContext<z.core.$ZodIssue> = {
  error: (issue) => {
    if (issue.input === undefined) return 'It is missing';
    return issue.code === 'invalid_type' && issue.expected === 'number'
      ? 'It is not a number'
      : 'This is not allowed';
  },
};

function readEntries<T extends { id: string }>(
  noun: string,
  schema: z.ZodType<T>,
  entries: unknown[],
): Result<T[]> {
  const byId = new Map<string, T>();
  for (const [index, entry] of entries.entries()) {
    const { data, error } = schema.safeParse(entry, WORDING);
    const where = `${noun} ${index + 1} in the file`;
    if (error) {
      const { path, message } = error.issues[0]!;
      return invalid(
        `${where} cannot be read${path.length > 0 ? ` at its ${plainWords(path)}` : ''}. ${message}.`,
      );
    }
    if (byId.has(data.id)) return invalid(`${where} has the same id as an earlier one.`);
    byId.set(data.id, data);
  }
  return ok([...byId.values()]);
}

/** Reads all of a file or none of it. */
export function readAircraftFile(bytes: Uint8Array, now: Date): Result<AircraftFile> {
  let json: unknown;
  try {
    json = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    return invalid(
      `This is not an aircraft file, or it is damaged. It should be JSON saved as UTF-8 (${(error as Error).message}).`,
    );
  }
  const header = parse(headerSchema, json);
  if (!header.success)
    return invalid('This is not an aircraft file. Choose one exported from the aircraft list.');
  if (header.data.version > VERSION)
    return invalid('This file is from a newer version of the app. Update the app to import it.');
  const file = fileSchema.safeParse(json).data;
  if (!file) return invalid('The file holds no aircraft, or its lists are damaged.');

  const aircraft = readEntries('Aircraft', aircraftEntrySchema, file.aircraft);
  if (!aircraft.success) return aircraft;
  const loadSheets = readEntries('Load sheet', loadSheetEntrySchema, file.loadSheets);
  if (!loadSheets.success) return loadSheets;
  const tableSets = readEntries('Table set', tableSetSchema, file.tableSets);
  if (!tableSets.success) return tableSets;
  const ids = new Set(aircraft.data.map(({ id }) => id));
  const stray = loadSheets.data.find(({ configId }) => !ids.has(configId));
  if (stray)
    return invalid(`The load sheet "${stray.name}" is for an aircraft that is not in the file.`);

  const stamped = <T>(entry: T) => ({ ...entry, updatedAt: now.toISOString() });
  return ok({
    aircraft: aircraft.data.map(stamped),
    loadSheets: loadSheets.data.map(stamped),
    tableSets: tableSets.data,
  });
}
