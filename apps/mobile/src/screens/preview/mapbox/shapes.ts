import { M_PER_FT, pointAlong, wrapSignedDeg } from '@turboprop/aero';
import type { LatLon, ReportProfile } from '@turboprop/domain';
import type { PathPoint } from '../flight-path.ts';

type Place = LatLon & { altitudeFt: number };

const collection = <Feature>(features: Feature[]) => ({
  type: 'FeatureCollection' as const,
  features,
});

/** A line that rises evenly. Its end may lie past ±180°, so that it never goes round the world. */
const stretch = (from: Place, to: Place) => ({
  type: 'Feature' as const,
  properties: { fromM: from.altitudeFt * M_PER_FT, toM: to.altitudeFt * M_PER_FT },
  geometry: {
    type: 'LineString' as const,
    coordinates: [
      [from.lon, from.lat],
      [from.lon + wrapSignedDeg(to.lon - from.lon), to.lat],
    ],
  },
});

export const routeShape = ({ points }: ReportProfile) =>
  collection(points.slice(1).map((to, index) => stretch(points[index]!, to)));

export const stopsShape = ({ stops }: ReportProfile) =>
  collection(
    stops.map(({ name, lat, lon }) => ({
      type: 'Feature' as const,
      properties: { name },
      geometry: { type: 'Point' as const, coordinates: [lon, lat] },
    })),
  );

/** A fuselage, wings and a tail, large enough to see from the camera's distance. */
export function aircraftShape(aircraft: PathPoint) {
  const { courseDeg, altitudeFt } = aircraft;
  const at = (aheadNm: number, rightNm: number) => ({
    ...pointAlong(pointAlong(aircraft, courseDeg, aheadNm), courseDeg + 90, rightNm),
    altitudeFt,
  });
  return collection([
    stretch(at(1.6, 0), at(-2.2, 0)),
    stretch(at(0.2, -2.3), at(0.2, 2.3)),
    stretch(at(-2, -0.8), at(-2, 0.8)),
  ]);
}
