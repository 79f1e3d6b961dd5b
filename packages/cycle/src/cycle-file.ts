import {
  invalid,
  ok,
  parse,
  performanceDataSchema,
  VARIANTS,
  type PerformanceData,
  type Result,
  type Variant,
} from '@turboprop/domain';
import {
  findUnreadableAirport,
  loadOnce,
  navdataFileSchema,
  openNavdata,
  openTerrain,
  terrainFileSchema,
  type NavdataFile,
  type TerrainFile,
} from '@turboprop/navdata';
import { z } from 'zod';
import type { Cycle, CycleInfo } from './cycle.ts';

/** Raised whenever an older app could misread a cycle file. */
export const CYCLE_FORMAT = 2;

/** Format 1 lacks tables that the calculators need. Its airports and terrain are still good. */
export const hasCurrentTables = (format: number): boolean => format >= 2;

/** Every format that has been released. */
export const cycleFormatSchema = z.int().min(1).max(CYCLE_FORMAT);

export const cycleInfoSchema = z.object({
  /** The effective date's digits and a revision: 20260903.1. */
  version: z.string().regex(/^\d{8}\.\d{1,4}$/),
  effectiveDate: z.iso.date(),
});

const cycleFileSchema = z.object({
  format: cycleFormatSchema,
  info: cycleInfoSchema,
  navdata: navdataFileSchema,
  terrain: terrainFileSchema,
  performance: z.object({ A: performanceDataSchema, B: performanceDataSchema }),
});
export type CycleFile = z.infer<typeof cycleFileSchema>;

const newerFileSchema = z.object({ format: z.number().gt(CYCLE_FORMAT) });

/** What `GET /db/cycle` says of the file at `GET /db/download`. */
export const cycleManifestSchema = cycleInfoSchema.extend({
  format: z.int(),
  bytes: z.int().positive(),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
});
export type CycleManifest = z.infer<typeof cycleManifestSchema>;

export const cycleInfoFor = (effectiveDate: string, revision: number): CycleInfo => ({
  version: `${effectiveDate.replace(/-/g, '')}.${revision}`,
  effectiveDate,
});

const revisionOf = ({ version }: CycleInfo) => Number(version.split('.')[1]);

export const isNewerCycle = (cycle: CycleInfo, than: CycleInfo): boolean =>
  cycle.effectiveDate === than.effectiveDate
    ? revisionOf(cycle) > revisionOf(than)
    : cycle.effectiveDate > than.effectiveDate;

/** A cycle comes into force at the start of its date, in UTC. */
export const isInForce = ({ effectiveDate }: CycleInfo, now: Date): boolean =>
  effectiveDate <= now.toISOString().slice(0, 10);

export function parseCycleFile(text: string): Result<CycleFile> {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return invalid('The cycle is not complete JSON.');
  }
  if (newerFileSchema.safeParse(json).success) {
    return invalid('The cycle is in a newer format. Update Turboprop Planner to use it.');
  }
  const file = parse(cycleFileSchema, json);
  if (!file.success) return file;

  const { navdata, performance } = file.data;
  for (const variant of VARIANTS) {
    const { airframe, tables } = performance[variant];
    if (tables.length === 0 || [airframe, ...tables].some((part) => part.variant !== variant)) {
      return invalid(`The cycle lacks the tables of variant ${variant}, or mixes in others.`);
    }
  }
  // A checksum catches damage. This catches another layout.
  const unreadable = findUnreadableAirport(navdata);
  return unreadable < 0 ? ok(file.data) : invalid(`Airport ${unreadable + 1} cannot be read.`);
}

/** Where the parts of a cycle are kept. */
export interface CycleParts {
  navdata(): Promise<NavdataFile>;
  terrain(): Promise<TerrainFile>;
  performance(variant: Variant): Promise<PerformanceData>;
}

export function openCycle(info: CycleInfo, parts: CycleParts): Cycle {
  const performance = {
    A: loadOnce(() => parts.performance('A')),
    B: loadOnce(() => parts.performance('B')),
  };
  return {
    info,
    performance: (variant) => performance[variant](),
    navdata: loadOnce(() => parts.navdata().then(openNavdata)),
    terrain: loadOnce(() => parts.terrain().then(openTerrain)),
  };
}

export async function assembleCycleFile(info: CycleInfo, parts: CycleParts): Promise<CycleFile> {
  return {
    format: CYCLE_FORMAT,
    info,
    navdata: await parts.navdata(),
    terrain: await parts.terrain(),
    performance: { A: await parts.performance('A'), B: await parts.performance('B') },
  };
}
