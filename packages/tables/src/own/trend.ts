import { strideOf, type Grid } from './grid.ts';

/** A cell may miss what its neighbours suggest by this share of the figure, and more near zero. */
const TOLERANCE = 0.04;
/** The last cell of a line may rise by this many times the step before it. */
const STEEPEST_END = 2.5;
/** After a level run, such as torque at its limit, the last cell may fall to this share. */
const PAST_A_KNEE = 0.75;
/** A line may rise by this many times as much as the line beside it. */
const STEEPEST_BESIDE = 2;

interface TrendBreak {
  /** In the grid's data. */
  index: number;
  expected: number;
}

export function upperMedian(values: readonly number[]): number | undefined {
  return [...values].sort((a, b) => a - b)[values.length >> 1];
}

/** One line through a cell. `offset(n)` leads to the cell `n` steps along it, or is NaN past its end. */
interface Line {
  x(steps: number): number;
  offset(steps: number): number;
}

/** The figure at an offset from the cell in question. NaN where there is none to trust. */
type Neighbour = (offset: number) => number;

const known = (values: number[]) => values.filter((value) => !Number.isNaN(value));

/**
 * What the cells of one line suggest, best guess first. A curve, even one with a knee, passes
 * between the chord of its neighbours and the lines through the pairs on either side.
 */
function alongLine({ x, offset }: Line, neighbour: Neighbour): number[] {
  const y = (steps: number) => neighbour(offset(steps));
  const through = (a: number, b: number) => y(a) + ((y(b) - y(a)) * (x(0) - x(a))) / (x(b) - x(a));
  const sides = known([through(-2, -1), through(2, 1)]);
  const beside = known([y(-1), y(1)]);
  if (beside.length === 2) return [through(-1, 1), ...(sides.length > 0 ? sides : beside)];
  const [onward, last] = [sides[0], beside[0]!];
  if (onward === last) return [last, last * PAST_A_KNEE];
  return onward === undefined ? [] : [onward, last, last + (onward - last) * STEEPEST_END];
}

/** What the steps of the lines beside it suggest, which pins down a cell at an edge. */
function acrossLines(lines: Line[], neighbour: Neighbour): number[] {
  const guesses: number[] = [];
  const plays: number[] = [];
  lines.forEach((first, index) => {
    for (const second of lines.slice(index + 1)) {
      for (const a of [first.offset(-1), first.offset(1)]) {
        for (const b of [second.offset(-1), second.offset(1)]) {
          const [ya, yb, corner] = [neighbour(a), neighbour(b), neighbour(a + b)];
          if (Number.isNaN(ya + yb + corner)) continue;
          const step = Math.min(Math.abs(ya - corner), Math.abs(yb - corner));
          guesses.push(ya + yb - corner);
          plays.push(step * (STEEPEST_BESIDE - 1));
        }
      }
    }
  });
  if (guesses.length === 0) return [];
  const [guess, play] = [upperMedian(guesses)!, upperMedian(plays)!];
  return [guess, guess - play, guess + play];
}

/** The cells that break the trend of their neighbours, worst first. */
export function findTrendBreaks({ axes, outputs, data }: Grid, limit: number): TrendBreak[] {
  const count = outputs.length;
  const strides = axes.map((_, axis) => strideOf(axes, axis) * count);
  const typical = outputs.map((_, output) =>
    upperMedian(
      data.filter((v, i): v is number => i % count === output && v !== null).map(Math.abs),
    ),
  );
  const trusted = data.map((cell) => cell ?? NaN);

  function judge(index: number) {
    const value = data[index];
    if (value == null) return undefined;
    const lines = axes.map(({ values }, axis): Line => {
      const at = Math.floor(index / strides[axis]!) % values.length;
      return {
        x: (steps) => values[at + steps]!,
        offset: (steps) => (at + steps in values ? steps * strides[axis]! : NaN),
      };
    });
    const neighbour: Neighbour = (offset) =>
      Number.isNaN(offset) ? NaN : trusted[index + offset]!;
    const size = typical[index % count]!;
    const misses = (suggested: number[]) =>
      Math.max(Math.min(...suggested) - value, value - Math.max(...suggested)) >
      TOLERANCE * (Math.abs(suggested[0]!) + size / 2);

    const views = [
      ...lines.map((line) => alongLine(line, neighbour)),
      acrossLines(lines, neighbour),
    ].filter((suggested) => suggested.length > 0);
    const against = views.filter(misses).length;
    // A real knee shows on one axis and repeats along the others. A slip shows on most.
    if (against === 0 || against * 2 < views.length) return undefined;
    const expected = upperMedian(views.map(([guess]) => guess!))!;
    const excess = (Math.abs(value - expected) / size) * (against / views.length);
    return misses([expected]) ? { index, excess, expected } : undefined;
  }

  const suspects = data
    .flatMap((_, index) => judge(index) ?? [])
    .sort((a, b) => b.excess - a.excess);
  const breaks: TrendBreak[] = [];
  for (const { index } of suspects) {
    // A slip makes its neighbours look wrong too, so each is judged again without the worse ones.
    const again = judge(index);
    if (!again) continue;
    trusted[index] = NaN;
    if (breaks.push({ index, expected: again.expected }) === limit) break;
  }
  return breaks;
}
