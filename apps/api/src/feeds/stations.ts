import { airportsOf, pathOf, type Airport, type BriefingRoute } from '@turboprop/domain';
import type { Navdata } from '@turboprop/navdata';
import { routePoints } from '@turboprop/weather/feeds';

export type Station = BriefingRoute['departure']['airport'];

const SPACING_NM = 80;
const MOST_POINTS = 12;
const CORRIDOR_NM = 35;

const longestRunwayFt = ({ runways }: Airport) =>
  Math.max(0, ...runways.map(({ lengthFt }) => lengthFt));

/** Both ends and any alternate, and between the ends the largest airport near each of a few points, in order of flight. */
export function routeStations(route: BriefingRoute, navdata: Navdata): Station[] {
  const { points } = routePoints(pathOf(route), route.etd, SPACING_NM, MOST_POINTS);
  const ends = airportsOf(route);
  const between = points.slice(1, -1).flatMap((point) =>
    navdata
      .airportsNear(point, CORRIDOR_NM)
      .filter(({ icao }) => /^[A-Z]{4}$/.test(icao) && ends.every((end) => end.icao !== icao))
      .sort((a, b) => longestRunwayFt(b) - longestRunwayFt(a))
      .flatMap(({ icao, lat, lon, elevFt }) =>
        elevFt === null ? [] : [{ icao, lat, lon, elevFt }],
      )
      .slice(0, 1),
  );
  return [
    ...new Map([ends[0]!, ...between, ...ends.slice(1)].map((each) => [each.icao, each])).values(),
  ];
}
