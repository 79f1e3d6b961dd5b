import type { Airport, LatLon, Waypoint } from '@turboprop/domain';

export interface Navdata {
  /** Matches by any code, name or town, best first. */
  search(query: string, limit?: number): Airport[];
  /** The airport with exactly this ICAO, local or IATA code, in that order of preference. */
  airport(code: string): Airport | undefined;
  /** Nearest first. */
  airportsNear(point: LatLon, nm: number): Airport[];
  /** Typed coordinates, or the navaids and airports that match. Like codes come nearest first. */
  findWaypoints(text: string, near: LatLon): Waypoint[];
}

/** An estimate of the ground, without obstacles. */
export interface Terrain {
  /** The estimated top of the ground within a distance. It reads high in valleys. */
  highestFt(point: LatLon, withinNm: number): number;
  /** The average ground level, for drawing. It reads low at summits. */
  meanFt(point: LatLon): number;
}
