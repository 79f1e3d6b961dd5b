import { formatNumber, pointAlong } from '@turboprop/aero';
import {
  invalid,
  MAX_WAYPOINTS,
  ok,
  type Airport,
  type Fix,
  type LatLon,
  type Result,
  type SkippedWord,
  type Waypoint,
} from '@turboprop/domain';
import {
  airportWaypoint,
  magneticVariationDeg,
  navaidWaypoint,
  positionWaypoint,
  type Navdata,
} from '@turboprop/navdata';
import { choosePlaces, type Candidate } from './choose-places.ts';
import { tooManyWaypoints, type ReadRoute } from './read-route.ts';
import { isAirway, isProcedure, routeWords, type Word } from './words.ts';

export interface RouteTextSources {
  navdata: Navdata;
  /** Those remembered from files. */
  fixes?: readonly Fix[];
  /** Dates the magnetic variation. */
  now: Date;
  /** The ends that are already chosen. The text may repeat them, or leave them out. */
  departure?: Airport;
  arrival?: Airport;
  /** In flight, where the aircraft is. */
  aloft?: LatLon;
  /** Without this, text that both begins and ends with an airport gives the route new ends. */
  keepEnds?: boolean;
}

export const MAX_ROUTE_CHARACTERS = 5000;
const MAX_ROUTE_WORDS = 2 * MAX_WAYPOINTS + 4;
const LONGEST_WORD = 40;

/** The idents of VORs and fixes are seldom repeated within a continent. Short codes often are. */
const FAR_REACH_NM = 1000;
const NEAR_REACH_NM = 300;
/** Where a VOR and a beacon share an ident, the airway runs over the VOR. */
const BEACON_HANDICAP_NM = 30;

/** DUB180040 is 40 nm from DUB on a magnetic bearing of 180°. */
const BEARING_AND_DISTANCE = /^([A-Z]{2,5})([0-2]\d\d|3[0-5]\d|360)(\d{3})$/;

const candidate = (waypoint: Waypoint, reachNm: number, handicapNm = 0): Candidate => ({
  waypoint,
  reachNm,
  handicapNm,
});

/** The navaids and remembered fixes with exactly this ident. */
function fixesNamed(ident: string, { navdata, fixes = [] }: RouteTextSources): Candidate[] {
  return [
    ...navdata
      .navaids(ident)
      .map((navaid) =>
        navaid.type.startsWith('NDB')
          ? candidate(navaidWaypoint(navaid), NEAR_REACH_NM, BEACON_HANDICAP_NM)
          : candidate(navaidWaypoint(navaid), FAR_REACH_NM),
      ),
    ...fixes
      .filter(({ name }) => name === ident)
      .map((fix) => candidate(fix, /^[A-Z]{3,}$/.test(ident) ? FAR_REACH_NM : NEAR_REACH_NM)),
  ];
}

/** Not by another of its codes: those of three or five letters are the names of navaids and fixes. */
function airportCoded(text: string, navdata: Navdata): Airport | undefined {
  const airport = /^([A-Z]{1,3}|[A-Z]{5})$/.test(text) ? undefined : navdata.airport(text);
  return airport?.icao === text ? airport : undefined;
}

function candidatesOf({ text, position, direct }: Word, sources: RouteTextSources): Candidate[] {
  if (position) return [candidate(positionWaypoint(position), Infinity)];
  if (isAirway(text) && !direct) return [];
  const [, ident, bearing, nm] = BEARING_AND_DISTANCE.exec(text) ?? [];
  if (ident) {
    return fixesNamed(ident, sources).map(({ waypoint, ...rest }) => {
      const courseDeg = Number(bearing) + magneticVariationDeg(waypoint, sources.now);
      return { ...rest, waypoint: { ...pointAlong(waypoint, courseDeg, Number(nm)), name: text } };
    });
  }
  const airport = isProcedure(text) && !direct ? undefined : airportCoded(text, sources.navdata);
  const reachNm = /^[A-Z]{4}$/.test(text) ? Infinity : NEAR_REACH_NM;
  return [
    ...fixesNamed(text, sources),
    ...(airport ? [candidate(airportWaypoint(airport), reachNm)] : []),
  ];
}

/** The airports that the first and the last word name as ends of the route. */
function namedEnds(words: Word[], sources: RouteTextSources): (Airport | undefined)[] {
  const { navdata, departure, arrival, aloft, keepEnds } = sources;
  const ends = [
    { text: words[0]!.text, chosen: departure },
    { text: words.at(-1)!.text, chosen: arrival },
  ];
  const coded = ends.map(({ text }) => (isAirway(text) ? undefined : airportCoded(text, navdata)));
  if (!keepEnds && words.length > 1 && coded.every(Boolean)) return coded;
  return ends.map(({ text, chosen }, index) => {
    if (text === chosen?.icao) return chosen;
    if (!chosen && index === 0 && aloft) return coded[0];
    const airport = navdata.airport(text);
    if (!airport || !(chosen ? [chosen.icao] : [text, `K${text}`]).includes(airport.icao)) return;
    // BOS is the VOR at Boston. A short code means its airport only where no navaid has it.
    const [navaid] = choosePlaces([fixesNamed(text, sources)], airport, airport);
    return navaid && text !== airport.icao ? undefined : (chosen ?? airport);
  });
}

function skippedWord({ text, direct }: Word, hasNamesake: boolean): SkippedWord {
  const word = text.slice(0, LONGEST_WORD);
  if (hasNamesake) return { word, reason: 'far' };
  if (isAirway(text) && !direct) return { word, reason: 'airway' };
  return { word, reason: isProcedure(text) && !direct ? 'procedure' : 'unknown' };
}

/** Reads a route string, ICAO field 15 or a whole ICAO flight plan. No word is guessed at. */
export function readRouteText(text: string, sources: RouteTextSources): Result<ReadRoute> {
  if (text.length > MAX_ROUTE_CHARACTERS) {
    return invalid(`A route can be at most ${formatNumber(MAX_ROUTE_CHARACTERS)} characters long.`);
  }
  const words = routeWords(text);
  if (words.length > MAX_ROUTE_WORDS) {
    return invalid(`A route can have at most ${MAX_WAYPOINTS} waypoints.`);
  }
  if (words.some((word) => /^(ALTN|ALTERNATE)$/.test(word.text))) {
    return invalid('Leave the alternate out of the route, or it would become the destination.');
  }
  const [first, end] = words.length > 0 ? namedEnds(words, sources) : [];
  const last = first && words.length === 1 ? undefined : end;
  const departure = first ?? sources.departure;
  const arrival = last ?? sources.arrival;

  const between = words.slice(first ? 1 : 0, last ? -1 : undefined);
  const candidates = between.map((word) => candidatesOf(word, sources));
  const places = choosePlaces(candidates, departure ?? sources.aloft, arrival);
  const waypoints = places.filter((place) => place !== undefined);
  if (waypoints.length > MAX_WAYPOINTS) return tooManyWaypoints(waypoints.length);
  const skipped = between.flatMap((word, index) =>
    places[index] ? [] : skippedWord(word, candidates[index]!.length > 0),
  );
  return ok({ departure, arrival, waypoints, skipped });
}
