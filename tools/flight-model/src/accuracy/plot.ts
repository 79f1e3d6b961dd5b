import { TARGETS } from '../evidence/figure.ts';
import type { Comparison } from './compare.ts';

const WIDTH = 820;
const ROW = 28;
const TOP = 56;
const ZERO_X = 545;
/** Pixels from no error to a target's wider edge. */
const REACH = 190;

const MARKS = {
  fitted: { offset: -5, style: 'fill="none" stroke="#5b6b7f"' },
  'held out': { offset: 5, style: 'fill="#1665d8" fill-opacity="0.75"' },
};

const dot = (x: number, y: number, use: keyof typeof MARKS) =>
  `<circle cx="${x.toFixed(1)}" cy="${y}" r="3.5" ${MARKS[use].style}/>`;

const text = (x: number, y: number, words: string, anchor = 'start') =>
  `<text x="${x.toFixed(1)}" y="${y + 4}" text-anchor="${anchor}">${words}</text>`;

function strip(comparisons: Comparison[], y: number): string[] {
  const { target, unit } = comparisons[0]!;
  const { title, below, above, absolute } = TARGETS[target];
  const x = (error: number) => ZERO_X + (REACH * error) / Math.max(below, above);
  const suffix = absolute ? unit : '%';
  return [
    text(12, y, title),
    `<rect x="${x(-below).toFixed(1)}" y="${y - 11}" width="${(x(above) - x(-below)).toFixed(1)}" height="22" fill="#e4efe4"/>`,
    text(ZERO_X - REACH - 48, y, `−${below}`, 'end'),
    text(ZERO_X + REACH + 10, y, `+${above} ${suffix}`),
    ...comparisons.map(({ error, use }) => {
      const mark = use === 'held out' ? use : 'fitted';
      return dot(x(error), y + MARKS[mark].offset, mark);
    }),
  ];
}

/** One strip for each target: every figure's error against the band that the target allows. */
export function errorPlot(groups: Comparison[][]): string {
  const height = TOP + groups.length * ROW;
  const legend = (['fitted', 'held out'] as const).flatMap((use, index) => [
    dot(420 + 100 * index, 20, use),
    text(430 + 100 * index, 20, use),
  ]);
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${WIDTH} ${height}" font-family="sans-serif" font-size="12" fill="#1c2733">`,
    `<rect width="${WIDTH}" height="${height}" fill="#fff"/>`,
    text(12, 20, 'Error against each published figure; the band is the target'),
    ...legend,
    ...groups.flatMap((group, index) => strip(group, TOP + index * ROW)),
    `<path d="M${ZERO_X} ${TOP - 16}V${height - 12}" stroke="#1c2733" stroke-width="0.6"/>`,
    '</svg>\n',
  ].join('\n');
}
