import { clamp, formatNumber } from '@turboprop/aero';
import type { AirSlice, TerrainPoint } from '@turboprop/planner';
import type { Canvas, Place, Shape } from '@turboprop/report/drawing';
import { windWords } from './figures.ts';

export interface RouteView {
  slices: readonly AirSlice[];
  ground: readonly TerrainPoint[];
  /** Empty when no level can be flown. */
  path: readonly Place[];
  /** Written over the cruise. */
  label?: Place & { text: string };
  /** Drawn when the path is under it, or there is none: the ground shown may miss a peak this high. */
  unassuredFt?: number;
  from: string;
  to: string;
}

const MARGIN = { left: 30, right: 34, top: 4, bottom: 17 };
const BAND_FT = 1000;
const TOP_FT = 35_000;
/** The colour deepens with each of these, up to the last shade. */
const SHADE_KT = 10;
const SHADES = 10;
const DEEPEST = 0.6;
const HATCH_GAP = 7;

const tenth = (value: number) => Math.round(value * 10) / 10;

/** A route from the side: wind as colour, the icing band hatched, the one-engine ceiling dashed. */
export function drawRouteView(view: RouteView, { width, height, palette }: Canvas): Shape[] {
  const { slices, ground, path, label, unassuredFt } = view;
  const routeNm = slices[slices.length - 1]!.toNm;
  const highestFt = Math.max(
    unassuredFt ?? 0,
    ...path.map((place) => place.altitudeFt),
    ...ground.map((point) => point.highestFt),
  );
  const topFt = clamp(Math.ceil((highestFt * 1.25 + 3000) / 5000) * 5000, 10_000, TOP_FT + 3000);
  const [left, right, bottom] = [MARGIN.left, width - MARGIN.right, height - MARGIN.bottom];
  const x = (nm: number) => tenth(left + ((right - left) * nm) / routeNm);
  const y = (ft: number) => tenth(bottom - ((bottom - MARGIN.top) * clamp(ft, 0, topFt)) / topFt);
  const points = (pairs: [number, number][]) =>
    pairs.map(([nm, ft]) => `${x(nm)},${y(ft)}`).join(' ');
  const box = ({ fromNm, toNm }: AirSlice, lowFt: number, highFt: number) =>
    `M${x(fromNm)} ${y(lowFt)}H${x(toNm)}V${y(highFt)}H${x(fromNm)}Z`;

  // One path for each shade keeps the drawing to a few dozen elements.
  const shades = new Map<number, string>();
  for (const slice of slices) {
    slice.headwindsKt?.forEach((kt, level, all) => {
      const shade = clamp(Math.round(kt / SHADE_KT), -SHADES, SHADES);
      const lowFt = (level - 0.5) * BAND_FT;
      if (shade === 0 || lowFt >= topFt) return;
      const highFt = level === all.length - 1 ? topFt : lowFt + BAND_FT;
      shades.set(shade, (shades.get(shade) ?? '') + box(slice, lowFt, highFt));
    });
  }
  const wind = [...shades].map(([shade, d]): Shape => ({
    tag: 'path',
    d,
    fill: shade > 0 ? palette.headwind : palette.tailwind,
    fillOpacity: (DEEPEST * Math.abs(shade)) / SHADES,
  }));

  let hatch = '';
  for (let at = left + HATCH_GAP / 2; at < right; at += HATCH_GAP) {
    const band = slices.find((slice) => x(slice.toNm) >= at)?.icingFt;
    if (band && band[0] < topFt) hatch += `M${at} ${y(band[0])}V${y(band[1])}`;
  }

  const ceiling = slices
    .map(({ fromNm, toNm, oneEngineCeilingFt: ft }) =>
      ft === undefined || ft > topFt ? undefined : { fromNm, toNm, ft },
    )
    .map((step, index, all) => {
      if (!step) return '';
      const start = all[index - 1] ? '' : `M${x(step.fromNm)} ${y(step.ft)}`;
      return `${start}L${x(all[index + 1] ? (step.fromNm + step.toNm) / 2 : step.toNm)} ${y(step.ft)}`;
    })
    .join('');

  const terrain = (surface: 'groundFt' | 'highestFt') =>
    points([
      [0, 0],
      ...ground.map((point): [number, number] => [point.nm, point[surface]]),
      [routeNm, 0],
    ]);

  const known = slices.filter((slice) => slice.headwindsKt);
  const lengthOf = (slice: AirSlice) => slice.toNm - slice.fromNm;
  const meanKt = (ft: number) =>
    known.reduce((sum, slice) => sum + slice.headwindsKt![ft / BAND_FT]! * lengthOf(slice), 0) /
    known.reduce((sum, slice) => sum + lengthOf(slice), 0);
  const stepFt = topFt > 15_000 ? 5000 : 2000;
  const marks = Array.from(
    { length: Math.ceil(topFt / stepFt) - 1 },
    (_, index) => (index + 1) * stepFt,
  );
  const text = (words: string, atX: number, atY: number, textAnchor: string): Shape => ({
    tag: 'text',
    text: words,
    x: atX,
    y: atY,
    textAnchor,
  });
  const line = points(path.map(({ nm, altitudeFt }) => [nm, altitudeFt]));
  const whole = { ...slices[0]!, toNm: routeNm };
  const stroke = { fill: 'none', strokeLinejoin: 'round', strokeLinecap: 'round' };

  return [
    { tag: 'path', d: box(whole, 0, topFt), fill: palette.ground },
    ...wind,
    { tag: 'path', d: hatch, stroke: palette.text, strokeOpacity: 0.4, strokeDasharray: '1.5 4' },
    ...(unassuredFt === undefined
      ? []
      : [
          {
            tag: 'path' as const,
            d: box(whole, 0, unassuredFt),
            fill: palette.terrain,
            fillOpacity: 0.3,
          },
          {
            ...text('Terrain not assured', left + 6, y(unassuredFt) + 14, 'start'),
            fill: palette.text,
          },
        ]),
    { tag: 'polygon', points: terrain('highestFt'), fill: palette.terrain, fillOpacity: 0.6 },
    { tag: 'polygon', points: terrain('groundFt'), fill: palette.terrain },
    {
      tag: 'path',
      d: ceiling,
      fill: 'none',
      stroke: palette.muted,
      strokeWidth: 1.5,
      strokeDasharray: '6 4',
    },
    { tag: 'polyline', points: line, ...stroke, stroke: palette.card, strokeWidth: 5.5 },
    { tag: 'polyline', points: line, ...stroke, stroke: palette.accent, strokeWidth: 3 },
    ...(label
      ? [
          {
            ...text(
              label.text,
              clamp(x(label.nm), left + 30, right - 30),
              y(label.altitudeFt) - 7,
              'middle',
            ),
            fill: palette.text,
            fontWeight: '700',
            fontSize: 12,
          },
        ]
      : []),
    ...marks.flatMap((ft) => [
      text(`${ft / 1000}k`, left - 5, y(ft) + 4, 'end'),
      ...(known.length > 0
        ? [text(windWords(meanKt(ft)).brief, right + 4, y(ft) + 4, 'start')]
        : []),
    ]),
    text(view.from, left, height - 3, 'start'),
    text(`${formatNumber(routeNm)} nm`, (left + right) / 2, height - 3, 'middle'),
    text(view.to, right, height - 3, 'end'),
  ];
}
