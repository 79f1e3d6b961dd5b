import { distanceNm, NM_PER_DEG, wrapSignedDeg } from '@turboprop/aero';
import { airportSchema, type Airport, type LatLon } from '@turboprop/domain';
import { z } from 'zod';
import { parseCoordinates } from './coordinates.ts';
import type { AirportPin, Box, Navdata } from './sources.ts';
import { once } from './once.ts';
import { decodeAirport, decodeNavaid, decodeLongitude } from './rows.ts';
import { searchRows, type SearchSource } from './search.ts';
import { openTermIndex } from './term-index.ts';
import { airportWaypoint, navaidWaypoint, positionWaypoint } from './waypoints.ts';
import { codeKey, searchableWords } from './words.ts';

/** Tables of text, one line per entry: see rows.ts and term-index.ts. */
export const navdataFileSchema = z.object({
  airports: z.string().min(1),
  airportCodes: z.string().min(1),
  airportWords: z.string().min(1),
  navaids: z.string(),
  /** Idents and whole names. */
  navaidKeys: z.string(),
});
export type NavdataFile = z.infer<typeof navdataFileSchema>;

const ROWS_AT_A_TIME = 1000;
const DEFAULT_LIMIT = 20;
const MOST_WAYPOINTS = 12;
/** In a route, HFD means the VOR and not the nearby airport that shares its code. */
const NAVAID_HEAD_START_NM = 50;

/** The words that find an airport: those of its name and its place, less the country. */
export const airportWords = ({ name, place }: Airport): string[] =>
  searchableWords(`${name} ${place.replace(/,?[^,]*$/, '')}`);

function nearestFirst<T extends LatLon>(
  places: T[],
  point: LatLon,
  headStartNm = (_place: T): number => 0,
): T[] {
  return places
    .map((place) => ({ place, nm: distanceNm(point, place) - headStartNm(place) }))
    .sort((a, b) => a.nm - b.nm)
    .map(({ place }) => place);
}

export function openNavdata(file: NavdataFile): Navdata {
  const lines = file.airports.split('\n');
  const airports = new Array<Airport | undefined>(lines.length);
  const wordLists = new Array<string | undefined>(lines.length);
  const airportAt = (row: number) => (airports[row] ??= decodeAirport(lines[row]!));

  const codes = openTermIndex(file.airportCodes);
  const source = once((): SearchSource => ({
    codes,
    words: openTermIndex(file.airportWords),
    wordsOf: (row) => (wordLists[row] ??= ` ${airportWords(airportAt(row)).join(' ')} `),
  }));
  const latitudes = new Array<number | undefined>(lines.length);
  const longitudes = new Array<number | undefined>(lines.length);
  const navaidLines = once(() => file.navaids.split('\n'));
  const navaidKeys = once(() => openTermIndex(file.navaidKeys));

  function pinsAmong(fromRow: number, toRow: number, box: Box): AirportPin[] {
    const pins: AirportPin[] = [];
    const pin = (row: number, lat: number, lon: number) => ({
      lat,
      lon,
      read: () => airportAt(row),
    });
    for (let row = fromRow; row < toRow; row++) {
      const lat = (latitudes[row] ??= parseFloat(lines[row]!));
      if (lat - box.lat > box.latSpanDeg || box.lat - lat > box.latSpanDeg) continue;
      const lon = (longitudes[row] ??= decodeLongitude(lines[row]!));
      if (Math.abs(wrapSignedDeg(lon - box.lon)) <= box.lonSpanDeg) pins.push(pin(row, lat, lon));
    }
    return pins;
  }

  const search = (query: string, limit = DEFAULT_LIMIT) =>
    searchRows(source(), query, limit).map(airportAt);

  const navaidsKeyed = (key: string) =>
    navaidKeys()
      .span(key)
      .exact.map((row) => decodeNavaid(navaidLines()[row]!));

  return {
    search,

    airport(code) {
      const key = codeKey(code);
      const matches = codes.span(key).exact.map(airportAt);
      return matches.find(({ icao }) => codeKey(icao) === key) ?? matches[0];
    },

    airportsNear(point, nm) {
      const band = { lat: point.lat, lon: point.lon, latSpanDeg: nm / NM_PER_DEG, lonSpanDeg: 180 };
      const near = pinsAmong(0, lines.length, band).filter((pin) => distanceNm(point, pin) <= nm);
      return nearestFirst(near, point).map((pin) => pin.read());
    },

    *pinsIn(box) {
      for (let row = 0; row < lines.length; row += ROWS_AT_A_TIME) {
        yield pinsAmong(row, Math.min(lines.length, row + ROWS_AT_A_TIME), box);
      }
    },

    navaids: (ident) => navaidsKeyed(codeKey(ident)).filter((navaid) => navaid.ident === ident),

    findWaypoints(text, near) {
      const typed = parseCoordinates(text);
      if (typed) return [positionWaypoint(typed)];

      const key = codeKey(text);
      const named = codes.span(key).exact.map(airportAt);
      const navaids = navaidsKeyed(key).map(navaidWaypoint);
      const exact = nearestFirst([...navaids, ...named.map(airportWaypoint)], near, (each) =>
        navaids.includes(each) ? NAVAID_HEAD_START_NM : 0,
      );
      const alike = search(text, MOST_WAYPOINTS).filter((airport) => !named.includes(airport));
      return [...exact, ...alike.map(airportWaypoint)].slice(0, MOST_WAYPOINTS);
    },
  };
}

const SAMPLED_AIRPORTS = 200;

/** The row of an airport that cannot be read, or -1. It takes a sample, to be quick on a phone. */
export function findUnreadableAirport({ airports }: NavdataFile): number {
  const lines = airports.split('\n');
  const every = Math.ceil(lines.length / SAMPLED_AIRPORTS);
  return lines.findIndex(
    (line, row) => row % every === 0 && !airportSchema.safeParse(decodeAirport(line)).success,
  );
}
