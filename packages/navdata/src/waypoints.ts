import { LONGEST_WAYPOINT_NAME, type Airport, type LatLon, type Waypoint } from '@turboprop/domain';
import { formatCoordinates } from './coordinates.ts';
import type { Navaid } from './rows.ts';

const waypointAt = ({ lat, lon }: LatLon, name: string): Waypoint => ({
  lat,
  lon,
  name: name.slice(0, LONGEST_WAYPOINT_NAME),
});

export const airportWaypoint = (airport: Airport): Waypoint =>
  waypointAt(airport, `${airport.icao} ${airport.name}`);

export const navaidWaypoint = (navaid: Navaid): Waypoint =>
  waypointAt(navaid, `${navaid.ident} ${navaid.name} ${navaid.type}`);

export const positionWaypoint = (position: LatLon): Waypoint =>
  waypointAt(position, formatCoordinates(position));
