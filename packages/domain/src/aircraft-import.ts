import { aircraftEntrySchema, loadSheetEntrySchema, type AircraftFile } from './aircraft-file.ts';
import type { AircraftConfig, LoadSheet } from './aircraft.ts';
import { tableSetSchema, type TableSet } from './table-set.ts';

/** How a file's records of one kind stand to the pilot's own. */
export interface Compared<T> {
  added: T[];
  /** These have the id of one of the pilot's own and differ from it, so the pilot must choose. */
  changed: { theirs: T; mine: T }[];
  unchanged: T[];
}

export interface AircraftImport {
  aircraft: Compared<AircraftConfig>;
  loadSheets: Compared<LoadSheet>;
  tableSets: Compared<TableSet>;
  /** Those that name manual tables which neither the file nor this pilot has. */
  withoutTables: AircraftConfig[];
}

type Own = { [K in keyof AircraftFile]: Readonly<AircraftFile[K]> };

function compare<T extends { id: string }>(
  incoming: T[],
  own: readonly T[],
  substance: (record: T) => unknown,
): Compared<T> {
  const byId = new Map(own.map((record) => [record.id, record]));
  const text = (record: T) => JSON.stringify(substance(record));
  const compared: Compared<T> = { added: [], changed: [], unchanged: [] };
  for (const theirs of incoming) {
    const mine = byId.get(theirs.id);
    if (!mine) compared.added.push(theirs);
    else if (text(mine) === text(theirs)) compared.unchanged.push(theirs);
    else compared.changed.push({ theirs, mine });
  }
  return compared;
}

/** Sorts a file against the pilot's own records. Favourites stay theirs, and so do tables that the file lacks. */
export function planAircraftImport(file: AircraftFile, own: Own): AircraftImport {
  const byId = new Map(own.aircraft.map((aircraft) => [aircraft.id, aircraft]));
  const sets = [...file.tableSets, ...own.tableSets];
  const withoutTables: AircraftConfig[] = [];
  const aircraft = file.aircraft.map((entry) => {
    const mine = byId.get(entry.id);
    const tableSetId = [entry.tableSetId, mine?.tableSetId].find((id) =>
      sets.some((set) => set.id === id && set.variant === entry.variant),
    );
    const settled = { ...entry, tableSetId, favourite: mine?.favourite ?? entry.favourite };
    if (entry.tableSetId && !tableSetId) withoutTables.push(settled);
    return settled;
  });
  const compared = compare(aircraft, own.aircraft, (each) => aircraftEntrySchema.parse(each));
  const unchanged = new Set(compared.unchanged);
  return {
    aircraft: compared,
    loadSheets: compare(file.loadSheets, own.loadSheets, (each) =>
      loadSheetEntrySchema.parse(each),
    ),
    tableSets: compare(file.tableSets, own.tableSets, (each) => tableSetSchema.parse(each)),
    withoutTables: withoutTables.filter((each) => !unchanged.has(each)),
  };
}

const incomingOf = <T>({ added, changed }: Compared<T>) => [
  ...added,
  ...changed.map(({ theirs }) => theirs),
];

/** What to save when the file's versions replace the pilot's. */
export const replacingMine = (plan: AircraftImport): AircraftFile => ({
  aircraft: incomingOf(plan.aircraft),
  loadSheets: incomingOf(plan.loadSheets),
  tableSets: incomingOf(plan.tableSets),
});

/** A name with "copy" after it, in no more than `most` characters. */
export const copyName = (name: string, most = 40): string =>
  `${name.slice(0, most - 5).trimEnd()} copy`;

/** What to save when the pilot's own stay as they are: whatever differs comes in as a copy. */
export function keepingBoth(plan: AircraftImport, newId: () => string): AircraftFile {
  const newIds = (records: { id: string }[]) => new Map(records.map(({ id }) => [id, newId()]));
  const changedSets = plan.tableSets.changed.map(({ theirs }) => theirs);
  const setIds = newIds(changedSets);
  // The same aircraft on other tables gives other figures.
  const copied = [
    ...plan.aircraft.changed.map(({ theirs }) => theirs),
    ...plan.aircraft.unchanged.filter(({ tableSetId = '' }) => setIds.has(tableSetId)),
  ];
  const aircraftIds = newIds(copied);
  const onItsTables = (aircraft: AircraftConfig) => ({
    ...aircraft,
    tableSetId: setIds.get(aircraft.tableSetId ?? '') ?? aircraft.tableSetId,
  });
  const { added, changed, unchanged } = plan.loadSheets;
  const ofCopy = ({ configId }: LoadSheet) => aircraftIds.has(configId);
  const differing = changed.map(({ theirs }) => theirs);

  return {
    tableSets: [
      ...plan.tableSets.added,
      ...changedSets.map((set) => ({
        ...set,
        id: setIds.get(set.id)!,
        name: copyName(set.name, 60),
      })),
    ],
    aircraft: [
      ...plan.aircraft.added,
      ...copied.map((each) => ({
        ...each,
        id: aircraftIds.get(each.id)!,
        name: copyName(each.name),
        favourite: false,
      })),
    ].map(onItsTables),
    loadSheets: [
      ...added.filter((sheet) => !ofCopy(sheet)),
      ...differing
        .filter((sheet) => !ofCopy(sheet))
        .map((sheet) => ({ ...sheet, id: newId(), name: copyName(sheet.name) })),
      ...[...added, ...differing, ...unchanged]
        .filter(ofCopy)
        .map((sheet) => ({ ...sheet, id: newId(), configId: aircraftIds.get(sheet.configId)! })),
    ],
  };
}
