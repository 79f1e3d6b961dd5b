import type { Airport, LatLon, Waypoint } from '@turboprop/domain';
import type { Navaid } from './rows.ts';

/** So many degrees to each side of a place. It may cross the antimeridian. */
export interface Box extends LatLon {
  latSpanDeg: number;
  lonSpanDeg: number;
}

/** Where an airport is. Reading the rest of it takes far longer. */
export interface AirportPin extends LatLon {
  read(): Airport;
}

export interface Navdata {
  /** Matches by any code, name or town, best first. */
  search(query: string, limit?: number): Airport[];
  /** The airport with exactly this ICAO, local or IATA code, in that order of preference. */
  airport(code: string): Airport | undefined;
  /** Nearest first. */
  airportsNear(point: LatLon, nm: number): Airport[];
  /** In no order, and a few at a time, so that a wide search can pause. */
  pinsIn(box: Box): Iterable<AirportPin[]>;
  /** Every navaid in the world with exactly this ident. */
  navaids(ident: string): Navaid[];
  /** Typed coordinates, or the navaids and airports that match. Like codes come nearest first. */
  findWaypoints(text: string, near: LatLon): Waypoint[];
}

/** An estimate of the ground, without obstacles. */
export interface Terrain {
  /** The estimated top of the ground within a distance. It reads high in valleys. */
  highestFt(point: LatLon, withinNm: number): number;
  /** The top of every terrain square within a distance. It is coarse, but it knows steep peaks. */
  boundFt(point: LatLon, withinNm: number): number;
  /** The average ground level, for drawing. It reads low at summits. */
  meanFt(point: LatLon): number;
}
