import type { AircraftConfig } from './aircraft.ts';

/** A line of the aircraft list: a group's heading, or a configuration under it. */
export type AircraftRow =
  | { kind: 'heading'; key: string; title: string }
  | { kind: 'aircraft'; key: string; aircraft: AircraftConfig };

interface Entry {
  row: AircraftRow;
  /** Favourites, then each registration, then those without one. */
  group: string;
  title: string;
  order: string;
  text: string;
}

/** Drops case, accents and hyphens, so that "diabc" finds D-IABC. */
const fold = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f-]/g, '')
    .toLowerCase();

/** Puts "Layout 2" before "Layout 10". */
const padDigits = (text: string) => text.replace(/\d+/g, (digits) => digits.padStart(8, '0'));

// Records never change in place, so after a save only the saved one is folded again.
const entries = new WeakMap<AircraftConfig, Entry>();

function entryOf(aircraft: AircraftConfig): Entry {
  let entry = entries.get(aircraft);
  if (entry) return entry;
  const { id, favourite, registration = '', variant, seatTemplate } = aircraft;
  const name = fold(aircraft.name);
  const tail = fold(registration).replace(/\s/g, '');
  const [group, title] = favourite
    ? ['0', 'Favourites']
    : tail
      ? [`1${padDigits(tail)}`, registration]
      : ['2', 'No registration'];
  entry = {
    row: { kind: 'aircraft', key: id, aircraft },
    group,
    title,
    order: `${group} ${padDigits(name)} ${id}`,
    text: `${name} ${tail} ${fold(`${seatTemplate} variant${variant}`)}`,
  };
  entries.set(aircraft, entry);
  return entry;
}

/** Sorts once. The search that it returns keeps the rows whose name, registration or layout hold every word. */
export function createAircraftSearch(
  fleet: readonly AircraftConfig[],
): (query: string) => AircraftRow[] {
  const sorted = fleet.map(entryOf).sort((a, b) => (a.order < b.order ? -1 : 1));
  // Made in list order with one heading to a group, so that a search only reads, and reads in order.
  let heading: AircraftRow | undefined;
  const listed = sorted.map(({ row, text, group, title }) => {
    if (heading?.key !== group) heading = { kind: 'heading', key: group, title };
    return { row, text, heading };
  });
  return (query) => {
    const words = fold(query)
      .replace(/variant (?=[ab]\b)/, 'variant')
      .split(/\s+/)
      .filter(Boolean);
    let found = listed;
    for (const word of words) found = found.filter((entry) => entry.text.includes(word));

    const rows: AircraftRow[] = [];
    let shown: AircraftRow | undefined;
    for (let index = 0; index < found.length; index++) {
      const entry = found[index]!;
      if (entry.heading !== shown) rows.push((shown = entry.heading));
      rows.push(entry.row);
    }
    return rows;
  };
}
