import { formatNumber, scaleOf } from '@turboprop/aero';
import type { Envelope, UnitPrefs } from '@turboprop/domain';
import type { Balance } from './balance.ts';
import { POINT_LABELS, POINT_NAMES, type PointName } from './limits.ts';

export interface ChartMarker {
  name: PointName;
  label: string;
  x: number;
  y: number;
  /** SVG path data. Each point has its own shape, so that none depends on colour. */
  path: string;
  withinLimits: boolean;
}

/** Everything needed to draw the envelope in SVG, in the chart's own pixels. */
export interface EnvelopeChart {
  width: number;
  height: number;
  plot: { left: number; right: number; top: number; bottom: number };
  xTicks: { at: number; label: string }[];
  yTicks: { at: number; label: string }[];
  xTitle: string;
  yTitle: string;
  /** The `points` attributes of the envelope's polygon and of the burn path's polyline. */
  polygon: string;
  burnPath: string;
  /** The zero-fuel limit, across the plot. */
  zeroFuelLimit: { y: number; label: string };
  markers: ChartMarker[];
}

const MARKER_SHAPES: Record<PointName, string> = {
  zeroFuel: 'm-5,-5h10v10h-10z',
  ramp: 'm-6,0a6,6 0 1 0 12,0a6,6 0 1 0 -12,0z',
  takeoff: 'm0,-7l6.5,11.5h-13z',
  landing: 'm0,7l6.5,-11.5h-13z',
};

/** A point's marker around any centre, such as one in a legend. */
export const markerPath = (name: PointName, x: number, y: number): string =>
  `M${x},${y}${MARKER_SHAPES[name]}`;

/** An axis that holds every value with a margin, and round ticks inside it. */
function axis(values: number[], fromPx: number, toPx: number) {
  const [least, most] = [Math.min(...values), Math.max(...values)];
  const margin = (most - least) * 0.08;
  const [low, high] = [least - margin, most + margin];
  const rough = (high - low) / 6;
  const decade = 10 ** Math.floor(Math.log10(rough));
  const step = Math.max(1, decade * [1, 2, 5, 10].find((size) => size * decade >= rough)!);
  const place = (value: number) =>
    Math.round((fromPx + ((value - low) / (high - low)) * (toPx - fromPx)) * 10) / 10;
  const first = Math.ceil(low / step);
  const ticks = Array.from({ length: Math.floor(high / step) - first + 1 }, (_, index) => {
    const value = (first + index) * step;
    return { at: place(value), label: formatNumber(value) };
  });
  return { place, ticks };
}

/** The chart's scales stretch to keep a point that is far outside in view. */
export function envelopeChart(
  envelope: Envelope,
  { points, burnPath }: Pick<Balance, 'points' | 'burnPath'>,
  units: UnitPrefs,
  {
    width,
    height,
    bare,
  }: { width: number; height: number; /** With no room for scales. */ bare?: boolean },
): EnvelopeChart {
  const { show, unit } = scaleOf('weight', units);
  const arm = scaleOf('arm', units);
  const plot = bare
    ? { left: 0, right: width, top: 0, bottom: height }
    : { left: 48, right: width - 6, top: 22, bottom: height - 38 };
  const corners = envelope.map(({ weightLb, armIn }) => ({ weightLb, cgIn: armIn }));
  const charted = POINT_NAMES.flatMap((name) => {
    const { cgIn, ...point } = points[name];
    return cgIn === null ? [] : [{ ...point, cgIn }];
  });
  const all = [...corners, ...charted, ...burnPath];
  const x = axis(
    all.map(({ cgIn }) => arm.show(cgIn)),
    plot.left,
    plot.right,
  );
  const y = axis(
    all.map(({ weightLb }) => show(weightLb)),
    plot.bottom,
    plot.top,
  );
  const line = (list: Balance['burnPath']) =>
    list
      .map(({ weightLb, cgIn }) => `${x.place(arm.show(cgIn))},${y.place(show(weightLb))}`)
      .join(' ');

  return {
    width,
    height,
    plot,
    xTicks: x.ticks,
    yTicks: y.ticks,
    xTitle: `CG (${arm.unit} aft of datum)`,
    yTitle: `Weight (${unit})`,
    polygon: line(corners),
    burnPath: line(burnPath),
    zeroFuelLimit: { y: y.place(show(points.zeroFuel.maxLb)), label: 'Max zero fuel' },
    markers: charted.map(({ name, weightLb, cgIn, withinLimits }) => {
      const [atX, atY] = [x.place(arm.show(cgIn)), y.place(show(weightLb))];
      return {
        name,
        label: POINT_LABELS[name],
        x: atX,
        y: atY,
        path: markerPath(name, atX, atY),
        withinLimits,
      };
    }),
  };
}
