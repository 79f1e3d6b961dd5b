import type { Airport, LatLon, PerformanceData, Variant, Waypoint } from '@turboprop/domain';

export interface CycleInfo {
  version: string;
  /** The date of the data, as YYYY-MM-DD. */
  effectiveDate: string;
}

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

/** One edition of the aviation database. Each part is loaded and parsed on first use. */
export interface Cycle {
  info: CycleInfo;
  performance(variant: Variant): Promise<PerformanceData>;
  navdata(): Promise<Navdata>;
  terrain(): Promise<Terrain>;
}
