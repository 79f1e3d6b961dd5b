import { distanceNm } from '@turboprop/aero';
import type { LatLon } from '@turboprop/domain';
import { loadOnce } from '@turboprop/navdata';
import type { FeatureCollection, MultiLineString, MultiPolygon, Polygon, Position } from 'geojson';
import { feature, mesh } from 'topojson-client';

/** A piece of land or a border, and a circle that holds it. */
export interface Outline extends LatLon {
  radiusNm: number;
  shape: Polygon | MultiLineString;
}

export interface Atlas {
  /** Each country's own, so their edges are the coasts and the borders. */
  land: Outline[];
  /** Between the states of the US. */
  stateLines: Outline[];
}

/** The circle is drawn through a sample of the points, so it is made a little wider. */
const SAMPLED_POINTS = 40;
const CIRCLE_MARGIN = 1.3;

function outline(shape: Outline['shape']): Outline {
  const toLatLon = ([lon, lat]: Position) => ({ lat: lat!, lon: lon! });
  const ring = shape.coordinates[0]!;
  const centre = toLatLon(ring[0]!);
  let radiusNm = 0;
  for (let at = 0; at < ring.length; at += Math.ceil(ring.length / SAMPLED_POINTS)) {
    radiusNm = Math.max(radiusNm, distanceNm(centre, toLatLon(ring[at]!)));
  }
  return { ...centre, radiusNm: radiusNm * CIRCLE_MARGIN, shape };
}

type Topology = Parameters<typeof feature>[0];
type Shapes = Parameters<typeof mesh>[1];

/** Natural Earth at 1:50 million, and the US Census Bureau's states. */
export const loadAtlas = loadOnce(async (): Promise<Atlas> => {
  const [world, us] = [
    (await import('world-atlas/countries-50m.json')).default,
    (await import('us-atlas/states-10m.json')).default,
  ] as unknown as [Topology, Topology];
  const countries = feature(world, 'countries') as unknown as FeatureCollection<
    Polygon | MultiPolygon
  >;
  const states = mesh(us, us.objects.states as Shapes, (one, other) => one !== other);
  return {
    land: countries.features
      .flatMap(({ geometry: { type, coordinates } }) =>
        type === 'Polygon' ? [coordinates] : coordinates,
      )
      // The longest ring is the coast or border. It is not the first in Antarctica.
      .map((rings) => rings.reduce((a, b) => (b.length > a.length ? b : a)))
      .map((ring) => outline({ type: 'Polygon', coordinates: [ring] })),
    stateLines: states.coordinates.map((line) =>
      outline({ type: 'MultiLineString', coordinates: [line] }),
    ),
  };
});
