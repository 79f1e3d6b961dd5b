import { z } from 'zod';
import { aircraftConfigSchema, type AircraftConfig } from './aircraft.ts';
import { parse } from './parse.ts';
import { invalid, ok, type Result } from './result.ts';

const FORMAT = 'turboprop-aircraft';
const VERSION = 1;

/** Room for about 40,000 configurations. */
export const MAX_AIRCRAFT_FILE_MB = 64;

const headerSchema = z.object({ format: z.literal(FORMAT), version: z.coerce.number() });
// The time of the last edit is not exchanged: an import is itself an edit.
const entrySchema = aircraftConfigSchema.omit({ updatedAt: true });
const fileSchema = z.object({
  aircraft: z.array(z.unknown()).min(1, 'The file holds no aircraft'),
});

/** A single configuration is laid out for reading, and a fleet is kept compact. */
export const writeAircraftFile = (aircraft: readonly AircraftConfig[]): string =>
  JSON.stringify(
    {
      format: FORMAT,
      version: VERSION,
      aircraft: aircraft.map(({ updatedAt, ...entry }) => entry),
    },
    null,
    aircraft.length === 1 ? 2 : 0,
  ) + '\n';

/** Reads all of a file or none of it. */
export function readAircraftFile(bytes: Uint8Array, now: Date): Result<AircraftConfig[]> {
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
  const file = parse(fileSchema, json);
  if (!file.success) return file;

  const fleet = new Map<string, AircraftConfig>();
  for (const [index, entry] of file.data.aircraft.entries()) {
    const aircraft = parse(entrySchema, entry);
    const where = `Aircraft ${index + 1} in the file`;
    if (!aircraft.success) return invalid(`${where} cannot be read. ${aircraft.error.message}`);
    if (fleet.has(aircraft.data.id)) return invalid(`${where} has the same id as an earlier one.`);
    fleet.set(aircraft.data.id, { ...aircraft.data, updatedAt: now.toISOString() });
  }
  return ok([...fleet.values()]);
}

interface AircraftImport {
  added: AircraftConfig[];
  /** These have the id of one of the pilot's own and differ from it, so the pilot must choose. */
  changed: AircraftConfig[];
  unchangedCount: number;
  /** How many name manual tables that this pilot does not have. */
  withoutTablesCount: number;
}

const substance = (aircraft: AircraftConfig) => JSON.stringify(entrySchema.parse(aircraft));

/** Sorts a file's configurations against the pilot's own, whose favourites and table sets stay theirs. */
export function planAircraftImport(
  incoming: readonly AircraftConfig[],
  own: readonly AircraftConfig[],
  tableSets: readonly { id: string; variant: string }[],
): AircraftImport {
  const byId = new Map(own.map((aircraft) => [aircraft.id, aircraft]));
  const plan: AircraftImport = { added: [], changed: [], unchangedCount: 0, withoutTablesCount: 0 };
  for (const entry of incoming) {
    const mine = byId.get(entry.id);
    const tableSetId = [entry.tableSetId, mine?.tableSetId].find((id) =>
      tableSets.some((set) => set.id === id && set.variant === entry.variant),
    );
    const aircraft = { ...entry, tableSetId, favourite: mine?.favourite ?? entry.favourite };
    if (mine && substance(mine) === substance(aircraft)) {
      plan.unchangedCount++;
      continue;
    }
    (mine ? plan.changed : plan.added).push(aircraft);
    if (entry.tableSetId && !tableSetId) plan.withoutTablesCount++;
  }
  return plan;
}
