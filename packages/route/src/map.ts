import { distanceNm, EARTH_RADIUS_NM } from '@turboprop/aero';
import type { Waypoint } from '@turboprop/domain';
import { parseCoordinates } from '@turboprop/navdata';
import { geoCentroid, geoGraticule, geoPath, geoStereographic } from 'd3-geo';
import type { LineString } from 'geojson';
import type { Atlas, Outline } from './atlas.ts';

export { loadAtlas, type Atlas } from './atlas.ts';

export interface MapMark {
  x: number;
  y: number;
  isEnd: boolean;
  /** Absent where it has no room. `x` is its middle and `y` its baseline. */
  label?: { text: string; x: number; y: number };
}

/** SVG paths and marks, in points from the top left corner. */
export interface RouteMap {
  land: string;
  stateLines: string;
  graticule: string;
  route: string;
  marks: MapMark[];
  scaleBar: { nm: number; width: number };
}

export const LABEL_HEIGHT = 12;
const LETTER_WIDTH = 8;
const LONGEST_LABEL = 10;
const PADDING = 36;
/** The coasts are too coarse to be shown any closer. */
const LEAST_ACROSS_NM = 80;
const SCALE_BARS_NM = [2000, 1000, 500, 200, 100, 50, 20, 10, 5];
const GRATICULE_STEPS_DEG = [1, 2, 5, 10, 30];

/** Labels the ends first, then each point whose label covers no other label or point. */
function labelled(marks: MapMark[], points: readonly Waypoint[], width: number): MapMark[] {
  const taken = marks.map(({ x, y }) => ({ x, y, half: 4 }));
  const order = new Set([0, marks.length - 1, ...marks.keys()]);
  const result = [...marks];
  for (const index of order) {
    const { name = '' } = points[index]!;
    const mark = marks[index]!;
    if (!name || parseCoordinates(name)) continue;
    const text = name.split(' ')[0]!.slice(0, LONGEST_LABEL);
    const half = (text.length * LETTER_WIDTH) / 2 + 2;
    const x = Math.min(Math.max(mark.x, half), width - half);
    const places = [
      { x, y: mark.y - 14 },
      { x, y: mark.y + 14 },
      { x: mark.x + half + 7, y: mark.y },
      { x: mark.x - half - 7, y: mark.y },
    ].filter((place) => place.x >= half && place.x <= width - half);
    const clashes = (place: { x: number; y: number }) =>
      taken.some(
        (other) =>
          Math.abs(other.x - place.x) < other.half + half &&
          Math.abs(other.y - place.y) <= LABEL_HEIGHT,
      );
    const place = places.find((each) => !clashes(each)) ?? (mark.isEnd ? places[0] : undefined);
    if (!place) continue;
    taken.push({ ...place, half });
    result[index] = { ...mark, label: { text, x: place.x, y: place.y + LABEL_HEIGHT / 3 } };
  }
  return result;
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
  const corner = (inset: number): [[number, number], [number, number]] => [
    [inset, inset],
    [width - inset, height - inset],
  ];
  // At its centre this projection draws a radian as half of its scale.
  const closestScale = (2 * EARTH_RADIUS_NM * width) / LEAST_ACROSS_NM;
  if (!(projection.fitExtent(corner(PADDING), line).scale() < closestScale)) {
    projection.scale(closestScale).translate([width / 2, height / 2]);
  }
  // Beyond the edge, so that the lines along which land is cut off are not seen.
  projection.clipExtent(corner(-4));
  const path = geoPath(projection).digits(1);

  const nmPerPoint = (2 * EARTH_RADIUS_NM) / projection.scale();
  const seenNm = nmPerPoint * Math.hypot(width, height);
  const draw = (outlines: Outline[]) =>
    outlines
      .filter(({ radiusNm }) => radiusNm > nmPerPoint)
      .filter((each) => distanceNm(each, { lat, lon }) < each.radiusNm + seenNm)
      .map(({ shape }) => path(shape) ?? '')
      .join('');
  const stepDeg = GRATICULE_STEPS_DEG.find((deg) => deg * 60 > seenNm / 8) ?? 30;
  const barNm = SCALE_BARS_NM.find((nm) => nm / nmPerPoint < width / 3) ?? 5;
  const marks = coordinates.map((position, index) => {
    const [x, y] = projection(position)!;
    return { x, y, isEnd: index === 0 || index === points.length - 1 };
  });
  return {
    land: draw(atlas.land),
    stateLines: draw(atlas.stateLines),
    graticule: path(geoGraticule().stepMinor([stepDeg, stepDeg]).precision(10)()) ?? '',
    route: path(line) ?? '',
    marks: labelled(marks, points, width),
    scaleBar: { nm: barNm, width: barNm / nmPerPoint },
  };
}
