import type { AlertLevel, Diagram, PathDiagram, RunwayDiagram } from '@turboprop/domain';
import type { Palette } from './palette.ts';
import { layOutPlot } from './plot.ts';
import type { Canvas, Shape } from './shape.ts';

const LANE = 32;
const BAR = 8;
const END_LABEL = 16;
const PATH_HEIGHT = 220;

const box = (x: number, y: number, width: number, height: number) =>
  `M${x} ${y}h${width}v${height}h${-width}z`;

const colourOf = (palette: Palette, level: AlertLevel | undefined, plain: string) =>
  level ? palette[level] : plain;

function drawRunway({ availableFt, bars }: RunwayDiagram, { width, palette }: Canvas): Shape[] {
  const longestFt = Math.max(availableFt ?? 0, ...bars.map(({ lengthFt }) => lengthFt));
  const x = (ft: number) => (ft / longestFt) * (width - 2);
  const bottom = bars.length * LANE + BAR;
  const end = x(availableFt ?? longestFt);
  const endMark: Shape[] = [
    { tag: 'line', x1: end, x2: end, y1: 0, y2: bottom + 4, stroke: palette.text, strokeWidth: 2 },
    {
      tag: 'text',
      text: 'Runway end',
      x: end,
      y: bottom + END_LABEL,
      textAnchor: end < 80 ? 'start' : 'end',
    },
  ];
  return [
    { tag: 'path', d: box(0, 0, end, bottom), fill: palette.raised },
    ...(availableFt === undefined ? [] : endMark),
    ...bars.flatMap(({ label, lengthFt, governs, level }, lane): Shape[] => [
      {
        tag: 'path',
        d: box(0, (lane + 1) * LANE - BAR - 2, x(lengthFt), BAR),
        fill: colourOf(palette, level, governs ? palette.accent : palette.outline),
      },
      {
        tag: 'text',
        text: governs ? `${label}: governs` : label,
        x: 6,
        y: (lane + 1) * LANE - BAR - 7,
        fill: palette.text,
        fontWeight: governs ? 'bold' : 'normal',
      },
    ]),
  ];
}

const DASHES = { main: undefined, other: undefined, required: '6 4', ground: undefined };
/** The legend is centred under the plot. */
const LEGEND = { letter: 5.8, key: 14, gap: 10 };

function drawPaths({ xTitle, yTitle, lines, obstacles }: PathDiagram, canvas: Canvas): Shape[] {
  const { palette, width } = canvas;
  const all = [...lines.flatMap(({ points }) => points), ...obstacles.map(({ top }) => top)];
  const floorFt = Math.min(0, ...all.map(([, ft]) => ft));
  const { frame, scales } = layOutPlot(
    { title: xTitle, values: [0, ...all.map(([nm]) => nm)] },
    { title: yTitle, values: [floorFt, ...all.map(([, ft]) => ft)] },
    { ...canvas, height: canvas.height - END_LABEL },
  );
  const { x, y } = scales;
  const plain = {
    main: palette.accent,
    other: palette.muted,
    required: palette.text,
    ground: palette.terrain,
  };
  const strokeOf = ({ role, level }: PathDiagram['lines'][number]) => ({
    stroke: colourOf(palette, level, plain[role]),
    strokeWidth: role === 'main' ? 2.5 : role === 'ground' ? 6 : 1.5,
    ...(DASHES[role] && { strokeDasharray: DASHES[role] }),
  });
  const widths = lines.map(
    ({ label }) => LEGEND.key + 4 + label.length * LEGEND.letter + LEGEND.gap,
  );
  const startOf = (index: number) =>
    widths.reduce((left, each, at) => left + (at < index ? each : 0) - each / 2, width / 2);
  const legendY = canvas.height - 3;

  return [
    ...frame,
    ...lines.flatMap(({ role, points }): Shape[] =>
      role === 'ground'
        ? [
            {
              tag: 'polygon',
              points: scales.points([
                [points[0]![0], floorFt],
                ...points,
                [points.at(-1)![0], floorFt],
              ]),
              fill: palette.terrain,
            },
          ]
        : [],
    ),
    ...obstacles.map(({ top: [nm, ft], level }): Shape => ({
      tag: 'polygon',
      points: `${x(nm) - 6},${y(floorFt)} ${x(nm)},${y(ft)} ${x(nm) + 6},${y(floorFt)}`,
      fill: colourOf(palette, level, palette.outline),
    })),
    ...lines.flatMap((line, index): Shape[] => {
      const left = startOf(index);
      const key: Shape[] = [
        {
          tag: 'line',
          x1: left,
          x2: left + LEGEND.key,
          y1: legendY - 4,
          y2: legendY - 4,
          ...strokeOf(line),
        },
        { tag: 'text', text: line.label, x: left + LEGEND.key + 4, y: legendY, fill: palette.text },
      ];
      if (line.role === 'ground') return key;
      return [
        { tag: 'polyline', points: scales.points(line.points), fill: 'none', ...strokeOf(line) },
        ...key,
      ];
    }),
  ];
}

export const diagramHeight = (diagram: Diagram): number =>
  diagram.kind === 'path'
    ? PATH_HEIGHT
    : diagram.bars.length * LANE + BAR + (diagram.availableFt === undefined ? 0 : END_LABEL + 4);

/** For a screen reader. The figures are in the rows beneath. */
export function describeDiagram(diagram: Diagram): string {
  const parts = diagram.kind === 'path' ? diagram.lines : diagram.bars;
  const lead = diagram.kind === 'path' ? 'Side view' : 'Distances along the runway';
  return `${lead}: ${parts.map(({ label }) => label).join('; ')}`;
}

export const drawDiagram = (diagram: Diagram, canvas: Canvas): Shape[] =>
  diagram.kind === 'path' ? drawPaths(diagram, canvas) : drawRunway(diagram, canvas);
