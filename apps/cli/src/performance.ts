import { readFile, stat } from 'node:fs/promises';
import type { AircraftConfig, Result, TableSet, Variant } from '@turboprop/domain';
import type { Performance } from '@turboprop/tables';
import { Option } from 'commander';

export const tablesOption = new Option(
  '--tables <folder>',
  'use the CSV files and workbooks in this folder in place of the modelled tables',
);

export const aircraftOption = new Option(
  '--aircraft <file>',
  'use the modifications, corrections and tables of the one aircraft in this export',
);

export interface PerformanceOptions {
  tables?: string;
  aircraft?: string;
}

/** A file that is refused ends the command, so that no answer falls back to the model. */
function stop(message: string): never {
  console.error(message);
  process.exit(1);
}

const orStop = <T>(result: Result<T>, prefix = ''): T =>
  result.success ? result.data : stop(prefix + result.error.message);

async function readSets(folder: string) {
  const { openManual } = await import('./table-folder.ts');
  const { sets, cautions } = orStop(await openManual(folder));
  if (cautions.length > 0) console.error(cautions.join('\n'));
  return sets;
}

async function readTail(path: string): Promise<{ tail: AircraftConfig; set?: TableSet }> {
  const { MAX_AIRCRAFT_FILE_MB, readAircraftFile } = await import('@turboprop/domain');
  const failed = (error: Error) => stop(error.message);
  if ((await stat(path).catch(failed)).size > MAX_AIRCRAFT_FILE_MB * 2 ** 20) {
    stop(`${path} is larger than ${MAX_AIRCRAFT_FILE_MB} MB.`);
  }
  const file = orStop(
    readAircraftFile(await readFile(path).catch(failed), new Date()),
    `${path}: `,
  );
  const [tail, ...others] = file.aircraft;
  if (others.length > 0)
    stop(`${path} holds ${file.aircraft.length} aircraft. Export the one to use.`);
  const set = file.tableSets.find(
    ({ id, variant }) => id === tail!.tableSetId && variant === tail!.variant,
  );
  return { tail: tail!, set };
}

/** Gives each variant's performance, with the pilot's own tables and tail laid over the modelled ones. */
export async function openPerformance({
  tables,
  aircraft,
}: PerformanceOptions): Promise<(variant: Variant) => Promise<Performance>> {
  const [{ loadBundledPerformance }, { createPerformance, limitConflicts }] = await Promise.all([
    import('@turboprop/bundled-data'),
    import('@turboprop/tables'),
  ]);
  const sets = tables === undefined ? {} : await readSets(tables);
  const opened: Partial<Record<Variant, Promise<Performance>>> = {};
  if (aircraft !== undefined) {
    const { tail, set: own } = await readTail(aircraft);
    const set = sets[tail.variant] ?? own;
    if (tail.tableSetId && !set) {
      stop(
        `${aircraft}: the aircraft uses a table set. Export it with its tables, or give --tables.`,
      );
    }
    const performance = createPerformance(await loadBundledPerformance(tail.variant), set, tail);
    const [conflict] = tail.modifications ? limitConflicts(performance.airframe) : [];
    if (conflict) stop(`${aircraft}: ${conflict.message}`);
    return async (variant) =>
      variant === tail.variant
        ? performance
        : stop(
            `A request is for variant ${variant}, but the aircraft in ${aircraft} is of variant ${tail.variant}.`,
          );
  }
  return (variant) =>
    (opened[variant] ??= loadBundledPerformance(variant).then((data) =>
      createPerformance(data, sets[variant]),
    ));
}
