import type { AircraftConfig } from './aircraft.ts';

type Searched = Pick<
  AircraftConfig,
  'id' | 'name' | 'registration' | 'variant' | 'seatTemplate' | 'favourite'
>;

/** A line of the aircraft list: a group's heading, or a configuration under it. */
export type AircraftRow<T> =
  { kind: 'heading'; key: string; title: string } | { kind: 'aircraft'; key: string; aircraft: T };

/** Drops case, accents and hyphens, so that "diabc" finds D-IABC. */
const fold = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f-]/g, '')
    .toLowerCase();

/** Puts "Layout 2" before "Layout 10". */
const padDigits = (text: string) => text.replace(/\d+/g, (digits) => digits.padStart(8, '0'));

const tailOf = ({ registration = '' }: Searched) => fold(registration).replace(/\s/g, '');

/** A group and a name, to sort by: favourites, then each registration, then those without one. */
export function aircraftOrder(aircraft: Searched): string {
  const tail = tailOf(aircraft);
  const group = aircraft.favourite ? '0' : tail ? `1${padDigits(tail)}` : '2';
  return `${group} ${padDigits(fold(aircraft.name))}`;
}

const titleOf = (group: string, { registration = '' }: Searched) =>
  group === '0' ? 'Favourites' : group === '2' ? 'No registration' : registration;

const textOf = (aircraft: Searched) =>
  `${fold(`${aircraft.name} ${aircraft.seatTemplate} variant${aircraft.variant}`)} ${tailOf(aircraft)}`;

/**
 * A search that keeps the rows whose name, registration or layout hold every word. `order` is
 * `aircraftOrder`, where that is known already.
 */
export function createAircraftSearch<T extends Searched & { order?: string }>(
  fleet: readonly T[],
): (query: string) => AircraftRow<T>[] {
  const sorted = fleet
    .map((aircraft) => ({ aircraft, order: aircraft.order ?? aircraftOrder(aircraft) }))
    .sort((a, b) => (a.order < b.order ? -1 : a.order > b.order ? 1 : 0));
  // Made in list order with one heading to a group, so that a search only reads, and reads in order.
  let heading: AircraftRow<T> | undefined;
  const listed = sorted.map(({ aircraft, order }) => {
    const group = order.slice(0, order.indexOf(' '));
    if (heading?.key !== group) {
      heading = { kind: 'heading', key: group, title: titleOf(group, aircraft) };
    }
    const row = { kind: 'aircraft' as const, key: aircraft.id, aircraft };
    return { row, heading, text: undefined as string | undefined };
  });
  return (query) => {
    const words = fold(query)
      .replace(/variant (?=[ab]\b)/, 'variant')
      .split(/\s+/)
      .filter(Boolean);
    let found = listed;
    for (const word of words) {
      found = found.filter((entry) => (entry.text ??= textOf(entry.row.aircraft)).includes(word));
    }

    const rows: AircraftRow<T>[] = [];
    let shown: AircraftRow<T> | undefined;
    for (let index = 0; index < found.length; index++) {
      const entry = found[index]!;
      if (entry.heading !== shown) rows.push((shown = entry.heading));
      rows.push(entry.row);
    }
    return rows;
  };
}
