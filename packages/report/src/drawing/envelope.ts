import {
  envelopeChart,
  markerPath,
  POINT_LABELS,
  POINT_NAMES,
  pointFigures,
  type Balance,
} from '@turboprop/calculators';
import type { Envelope, UnitPrefs } from '@turboprop/domain';
import type { Palette } from './palette.ts';
import { drawFrame } from './plot.ts';
import type { Canvas, Shape } from './shape.ts';

export const ENVELOPE_LABEL = 'The CG envelope, with the loading points listed below';

const colourOf = (withinLimits: boolean, { good, danger }: Palette) =>
  withinLimits ? good : danger;

/** The CG envelope with the four loading points and the burn path. */
export function drawEnvelope(
  envelope: Envelope,
  balance: Pick<Balance, 'points' | 'burnPath'>,
  units: UnitPrefs,
  canvas: Canvas,
): Shape[] {
  const { palette } = canvas;
  const chart = envelopeChart(envelope, balance, units, canvas);
  const { left, right } = chart.plot;
  const { y, label } = chart.zeroFuelLimit;
  return [
    ...drawFrame(chart, canvas),
    {
      tag: 'polygon',
      points: chart.polygon,
      fill: palette.accentSoft,
      fillOpacity: 0.6,
      stroke: palette.accent,
      strokeWidth: 2,
      strokeLinejoin: 'round',
    },
    {
      tag: 'line',
      x1: left,
      x2: right,
      y1: y,
      y2: y,
      stroke: palette.outline,
      strokeDasharray: '4 4',
    },
    {
      tag: 'text',
      text: label,
      x: (left + right) / 2,
      y: y - 4,
      textAnchor: 'middle',
      fontSize: 10,
    },
    {
      tag: 'polyline',
      points: chart.burnPath,
      fill: 'none',
      stroke: palette.text,
      strokeWidth: 1.5,
      strokeLinejoin: 'round',
    },
    ...chart.markers.map(({ name, path, withinLimits }): Shape => ({
      tag: 'path',
      testID: `marker-${name}`,
      d: path,
      fill: colourOf(withinLimits, palette),
      stroke: palette.card,
    })),
  ];
}

/** Each loading point's figures, with its marker drawn in a square of 16. */
export const envelopeKey = (
  { points }: Pick<Balance, 'points'>,
  units: UnitPrefs,
  palette: Palette,
) =>
  POINT_NAMES.map((name) => {
    const { withinLimits } = points[name];
    const { weight, cg, cgUnit, macPct } = pointFigures(points[name], units);
    const marker: Shape = {
      tag: 'path',
      d: markerPath(name, 8, 8),
      fill: colourOf(withinLimits, palette),
    };
    return {
      label: POINT_LABELS[name],
      figures: `${weight} ${units.weight} at ${cg} ${cgUnit}`,
      mac: `${macPct} % MAC`,
      withinLimits,
      marker,
    };
  });
