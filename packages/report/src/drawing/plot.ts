import { formatNumber } from '@turboprop/aero';
import type { EnvelopeChart } from '@turboprop/calculators';
import { extent, nice, ticks } from 'd3-array';
import type { Canvas, Shape } from './shape.ts';

type Frame = Pick<EnvelopeChart, 'plot' | 'xTicks' | 'yTicks' | 'xTitle' | 'yTitle'>;

/** A chart's grid, with the figures and titles of its axes. */
export function drawFrame(
  { plot: { left, right, top, bottom }, xTicks, yTicks, xTitle, yTitle }: Frame,
  { height, palette: { raised } }: Canvas,
): Shape[] {
  return [
    ...yTicks.flatMap(({ at, label }): Shape[] => [
      { tag: 'line', x1: left, x2: right, y1: at, y2: at, stroke: raised },
      { tag: 'text', text: label, x: left - 6, y: at + 4, textAnchor: 'end' },
    ]),
    ...xTicks.flatMap(({ at, label }): Shape[] => [
      { tag: 'line', x1: at, x2: at, y1: top, y2: bottom, stroke: raised },
      { tag: 'text', text: label, x: at, y: bottom + 15, textAnchor: 'middle' },
    ]),
    { tag: 'text', text: yTitle, x: 0, y: 11 },
    { tag: 'text', text: xTitle, x: (left + right) / 2, y: height - 3, textAnchor: 'middle' },
  ];
}

export interface PlotAxis {
  title: string;
  /** The axis grows to round figures that hold all of these. */
  values: readonly number[];
  format?: (value: number) => string;
}

export interface PlotScales {
  x: (value: number) => number;
  y: (value: number) => number;
  /** Pairs of values as an SVG `points` attribute. */
  points: (pairs: readonly (readonly [number, number])[]) => string;
}

const MARGIN = { left: 48, right: 18, top: 24, bottom: 36 };

function layOutAxis({ values, format }: PlotAxis, from: number, to: number) {
  const [least = 0, most = 1] = extent(values);
  const count = 4;
  const [low, high] = least === most ? [least - 1, most + 1] : nice(least, most, count * 2);
  const marks = ticks(low, high, count);
  const digits = Math.max(0, -Math.floor(Math.log10((marks[1] ?? 1) - (marks[0] ?? 0)) + 1e-9));
  const scale = (value: number) => from + ((value - low) / (high - low)) * (to - from);
  const text = format ?? ((value: number) => formatNumber(value, { digits }));
  return { scale, marks: marks.map((value) => ({ at: scale(value), label: text(value) })) };
}

export function layOutPlot(
  x: PlotAxis,
  y: PlotAxis,
  canvas: Canvas,
): { frame: Shape[]; scales: PlotScales } {
  const plot = {
    ...MARGIN,
    right: canvas.width - MARGIN.right,
    bottom: canvas.height - MARGIN.bottom,
  };
  const across = layOutAxis(x, plot.left, plot.right);
  const up = layOutAxis(y, plot.bottom, plot.top);
  return {
    frame: drawFrame(
      { plot, xTicks: across.marks, yTicks: up.marks, xTitle: x.title, yTitle: y.title },
      canvas,
    ),
    scales: {
      x: across.scale,
      y: up.scale,
      points: (pairs) => pairs.map(([a, b]) => `${across.scale(a)},${up.scale(b)}`).join(' '),
    },
  };
}
