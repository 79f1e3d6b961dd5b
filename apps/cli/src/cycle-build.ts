import { readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { bundledParts } from '@turboprop/bundled-data';
import { assembleCycleFile, cycleInfoFor, cycleInfoSchema, parseCycleFile } from '@turboprop/cycle';
import {
  dataOf,
  parse,
  performanceDataSchema,
  type PerformanceData,
  type PerfTable,
} from '@turboprop/domain';
import type { TerrainFile } from '@turboprop/navdata';
import {
  buildNavdata,
  buildTerrain,
  nasrSchema,
  OUR_AIRPORTS_FILES,
  tileHeightsSchema,
  type OurAirportsFiles,
} from '@turboprop/navdata/build';
import { tableKey } from '@turboprop/tables';
import { File as Hdf5File } from 'jsfive';
import { z } from 'zod';

export interface CycleBuildOptions {
  ourairports: string;
  nasr?: string;
  date?: string;
  revision: number;
  altitudes?: string;
  tileHeights?: string;
  performance?: string[];
  out: string;
  bundle?: string;
}

/** A table's cells are an array, or the JSON text of one as in the bundled files. */
const cellsSchema = z
  .unknown()
  .transform((cells) => (typeof cells === 'string' ? JSON.parse(cells) : cells));
const performanceFileSchema = z
  .looseObject({ tables: z.array(z.looseObject({ data: cellsSchema })) })
  .transform((file): unknown => file)
  .pipe(performanceDataSchema);

/** The calculators need every table, so those that a file leaves out are the bundled ones. */
function overlay(bundled: PerformanceData, own: PerformanceData | undefined): PerformanceData {
  if (!own) return bundled;
  const keyOf = ({ kind, selectors }: PerfTable) => tableKey(kind, selectors);
  const given = new Set(own.tables.map(keyOf));
  return {
    ...own,
    tables: [...own.tables, ...bundled.tables.filter((table) => !given.has(keyOf(table)))],
  };
}

/** Any failure names the file. */
async function readSource<T>(path: string, read: (bytes: Buffer) => T): Promise<T> {
  try {
    const bytes = await readFile(path);
    return read(path.endsWith('.gz') ? gunzipSync(bytes) : bytes);
  } catch (error) {
    throw new Error(`Cannot read ${path}: ${(error as Error).message ?? error}`, { cause: error });
  }
}

const utf8 = (bytes: Buffer) => new TextDecoder('utf-8', { fatal: true }).decode(bytes);

const readJson = <T>(path: string, schema: z.ZodType<T>) =>
  readSource(path, (bytes) => dataOf(parse(schema, JSON.parse(utf8(bytes)))));

async function readOurAirports(folder: string): Promise<OurAirportsFiles> {
  const files = {} as OurAirportsFiles;
  for (const name of OUR_AIRPORTS_FILES) files[name] = await readSource(join(folder, name), utf8);
  return files;
}

async function readTerrain({ altitudes, tileHeights }: CycleBuildOptions): Promise<TerrainFile> {
  if (!altitudes && !tileHeights) return bundledParts.terrain();
  if (!altitudes || !tileHeights) throw new Error('Give --altitudes and --tile-heights together.');
  return dataOf(
    buildTerrain({
      altitudes: await readSource(
        altitudes,
        (bytes) => new Hdf5File(new Uint8Array(bytes).buffer).get('Altitude').value,
      ),
      tileHeights: await readJson(tileHeights, tileHeightsSchema),
    }),
  );
}

/** A server that is publishing the file never sees half of it. */
async function replaceFile(path: string, text: string): Promise<void> {
  await writeFile(`${path}.partial`, text);
  await rename(`${path}.partial`, path);
}

export async function buildCycle(options: CycleBuildOptions) {
  const nasr = options.nasr ? await readJson(options.nasr, nasrSchema) : undefined;
  const date = options.date ?? nasr?.meta.nasrCycleDate ?? '';
  const info = cycleInfoFor(date, options.revision);
  if (!cycleInfoSchema.safeParse(info).success) {
    throw new Error('Give the date of the data, as --date YYYY-MM-DD.');
  }

  const ownTables = await Promise.all(
    (options.performance ?? []).map((path) => readJson(path, performanceFileSchema)),
  );
  const ourAirports = await readOurAirports(options.ourairports);
  const navdata = dataOf(buildNavdata({ ourAirports, nasr, date: new Date(date) }));
  const terrain = await readTerrain(options);

  if (options.bundle) {
    for (const [name, part] of Object.entries({ 'cycle-info': info, navdata, terrain })) {
      await replaceFile(join(options.bundle, `${name}.json`), JSON.stringify(part));
    }
  } else {
    const file = await assembleCycleFile(info, {
      navdata: async () => navdata,
      terrain: async () => terrain,
      performance: async (variant) =>
        overlay(
          await bundledParts.performance(variant),
          ownTables.find(({ airframe }) => airframe.variant === variant),
        ),
    });
    const text = JSON.stringify(file);
    dataOf(parseCycleFile(text));
    await replaceFile(options.out, text);
  }
  const airports = navdata.airports.split('\n').length;
  return { ...info, airports, path: options.bundle ?? options.out };
}
