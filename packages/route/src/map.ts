import { clamp, distanceNm, EARTH_RADIUS_NM, NM_PER_DEG } from '@turboprop/aero';
import type { Waypoint } from '@turboprop/domain';
import { geoCentroid, geoContains, geoPath, geoStereographic, type GeoProjection } from 'd3-geo';
import type { LineString, Position } from 'geojson';
import type { Atlas, Outline } from './atlas.ts';
import { labelled, type MapMark } from './map-labels.ts';

export { loadAtlas, type Atlas } from './atlas.ts';
export { LABEL_HEIGHT } from './map-labels.ts';

/** SVG paths and marks, in points from the top left corner. */
export interface RouteMap {
  land: string;
  stateLines: string;
  route: string;
  marks: MapMark[];
  scaleBar: { nm: number; width: number };
}

const PADDING = 36;
/** The coasts are too coarse to be shown any closer. */
const LEAST_ACROSS_NM = 80;
const SCALE_BARS_NM = [2000, 1000, 500, 200, 100, 50, 20, 10, 5];

/** Far enough beyond any screen. */
const FARTHEST = 20_000;

/**
 * One ring or line as an SVG path. It leaves out the points that could not be told from the last
 * one drawn, and nearly all of those that are far out of sight.
 */
function tracePath(
  line: Position[],
  project: GeoProjection,
  reach: number,
  pointDeg: number,
): string {
  const [middleX, middleY] = project.translate();
  let [path, lastLon, lastLat, leastDeg] = ['', Infinity, Infinity, 0];
  for (let at = 0; at < line.length; at++) {
    const [lon, lat] = line[at] as [number, number];
    if (at < line.length - 1 && Math.abs(lon - lastLon) + Math.abs(lat - lastLat) < leastDeg)
      continue;
    const [x, y] = project([lon, lat])!.map((each) => clamp(each, -FARTHEST, FARTHEST)) as [
      number,
      number,
    ];
    path += `${path ? 'L' : 'M'}${Math.round(x * 10) / 10},${Math.round(y * 10) / 10}`;
    const outOfSight = Math.hypot(x - middleX, y - middleY) - reach;
    [lastLon, lastLat, leastDeg] = [
      lon,
      lat,
      Math.min(pointDeg * Math.max(1.5, outOfSight / 4), 5),
    ];
  }
  return path;
}

/** A conformal map centred on the route, so that it holds across the antimeridian and the poles. */
export function drawRouteMap(
  points: readonly Waypoint[],
  atlas: Atlas,
  { width, height }: { width: number; height: number },
): RouteMap {
  const coordinates = points.map(({ lat, lon }): [number, number] => [lon, lat]);
  const line: LineString = { type: 'LineString', coordinates };
  const middle = geoCentroid(line);
  const [lon, lat] = middle.every(Number.isFinite) ? middle : coordinates[0]!;
  const projection = geoStereographic().rotate([-lon, -lat]);
  const frame: [[number, number], [number, number]] = [
    [PADDING, PADDING],
    [width - PADDING, height - PADDING],
  ];
  // At its centre this projection draws a radian as half of its scale.
  const closestScale = (2 * EARTH_RADIUS_NM * width) / LEAST_ACROSS_NM;
  if (!(projection.fitExtent(frame, line).scale() < closestScale)) {
    projection.scale(closestScale).translate([width / 2, height / 2]);
  }

  const nmPerPoint = (2 * EARTH_RADIUS_NM) / projection.scale();
  const reach = Math.hypot(width, height);
  const antipode = { lat: -lat, lon: lon + 180 };
  const draw = (outlines: Outline[], closing: string) =>
    outlines
      .filter(({ radiusNm }) => radiusNm > nmPerPoint)
      .filter((each) => distanceNm(each, { lat, lon }) < each.radiusNm + reach * nmPerPoint)
      // Land around the far side of the Earth would be turned inside out.
      .filter(
        (each) =>
          distanceNm(each, antipode) > each.radiusNm ||
          !geoContains(each.shape, [antipode.lon, antipode.lat]),
      )
      .map(
        ({ shape }) =>
          tracePath(shape.coordinates[0]!, projection, reach, nmPerPoint / NM_PER_DEG) + closing,
      )
      .join('');
  const barNm = SCALE_BARS_NM.find((nm) => nm / nmPerPoint < width / 3) ?? 5;
  const marks = coordinates.map((position, index) => {
    const [x, y] = projection(position)!;
    return { x, y, isEnd: index === 0 || index === points.length - 1 };
  });
  return {
    land: draw(atlas.land, 'Z'),
    stateLines: draw(atlas.stateLines, ''),
    route: geoPath(projection).digits(1)(line) ?? '',
    marks: labelled(marks, points, width),
    scaleBar: { nm: barNm, width: barNm / nmPerPoint },
  };
}
