import { clamp, formatLevel, formatNumber } from '@turboprop/aero';
import type { ReportProfile } from '@turboprop/domain';
import { layOutPlot } from './plot.ts';
import type { Canvas, Shape } from './shape.ts';

export interface Place {
  nm: number;
  altitudeFt: number;
}

/** A planned flight and a report's profile both fit. */
export interface SideView {
  points: readonly Place[];
  topOfClimb: Place;
  topOfDescent: Place;
  terrain: Readonly<ReportProfile['terrain']>;
}

/** Leaves room above the cruise for the labels. */
const HEADROOM = 1.12;

export function describeSideProfile({ topOfClimb, topOfDescent, terrain }: SideView): string {
  const where = ({ nm, altitudeFt }: Place) => `${formatLevel(altitudeFt)}, ${formatNumber(nm)} nm`;
  const highestFt = terrain.reduce((most, point) => Math.max(most, point.highestFt), -Infinity);
  return `Side profile. Top of climb at ${where(topOfClimb)}. Top of descent at ${where(topOfDescent)}. Terrain up to about ${formatNumber(highestFt, { round: 'up', step: 100 })} ft.`;
}

function layOut({ points, topOfDescent, terrain }: SideView, canvas: Canvas) {
  const routeNm = points[points.length - 1]!.nm;
  const floorFt = terrain.reduce((least, point) => Math.min(least, point.groundFt), 0);
  const plot = layOutPlot(
    { title: 'Distance (nm)', values: [0, routeNm] },
    { title: 'Altitude (ft)', values: [floorFt, topOfDescent.altitudeFt * HEADROOM] },
    canvas,
  );
  return { routeNm, floorFt, ...plot };
}

/** The distance from departure that is drawn at `x`, held to the ends of the route. */
export function distanceAt(view: SideView, canvas: Canvas, x: number): number {
  const { routeNm, scales } = layOut(view, canvas);
  const [left, right] = [scales.x(0), scales.x(routeNm)];
  return routeNm * clamp((x - left) / (right - left), 0, 1);
}

/** A flight seen from the side, over the mean ground and the highest ground within 4 nm. */
export function drawSideProfile(view: SideView, canvas: Canvas, position?: Place): Shape[] {
  const { palette } = canvas;
  const { points, topOfClimb, topOfDescent, terrain } = view;
  const { routeNm, floorFt, frame, scales } = layOut(view, canvas);
  const { x, y } = scales;
  const ground = (surface: 'groundFt' | 'highestFt') =>
    scales.points([
      [0, floorFt],
      ...terrain.map((point) => [point.nm, point[surface]] as const),
      [routeNm, floorFt],
    ]);
  const crowded = x(topOfDescent.nm) - x(topOfClimb.nm) < 32;
  const mark = ({ nm, altitudeFt }: Place, text: string, leaning: string): Shape[] => [
    {
      tag: 'circle',
      cx: x(nm),
      cy: y(altitudeFt),
      r: 4,
      fill: palette.card,
      stroke: palette.accent,
      strokeWidth: 2,
    },
    {
      tag: 'text',
      text,
      x: x(nm),
      y: y(altitudeFt) - 9,
      textAnchor: crowded ? leaning : 'middle',
      fill: palette.text,
    },
  ];
  const aircraft = ({ nm, altitudeFt }: Place): Shape[] => [
    {
      tag: 'line',
      x1: x(nm),
      x2: x(nm),
      y1: y(floorFt),
      y2: y(altitudeFt),
      stroke: palette.text,
      strokeDasharray: '3 3',
    },
    { tag: 'circle', cx: x(nm), cy: y(altitudeFt), r: 6, fill: palette.text },
  ];
  return [
    ...frame,
    { tag: 'polygon', points: ground('highestFt'), fill: palette.terrain, fillOpacity: 0.45 },
    { tag: 'polygon', points: ground('groundFt'), fill: palette.terrain },
    {
      tag: 'polyline',
      points: scales.points(points.map((point) => [point.nm, point.altitudeFt])),
      fill: 'none',
      stroke: palette.accent,
      strokeWidth: 2.5,
      strokeLinejoin: 'round',
    },
    ...mark(topOfClimb, 'TOC', 'end'),
    ...mark(topOfDescent, 'TOD', 'start'),
    ...(position ? aircraft(position) : []),
  ];
}
