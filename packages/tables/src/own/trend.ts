import { strideOf, type Grid } from './grid.ts';
import { isTemperature } from './shapes.ts';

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
function alongLine({ x, offset }: Line, neighbour: Neighbour, knee: number): number[] {
  const y = (steps: number) => neighbour(offset(steps));
  const through = (a: number, b: number) => y(a) + ((y(b) - y(a)) * (x(0) - x(a))) / (x(b) - x(a));
  const sides = known([through(-2, -1), through(2, 1)]);
  const beside = known([y(-1), y(1)]);
  if (beside.length === 2) return [through(-1, 1), ...(sides.length > 0 ? sides : beside)];
  const [onward, last] = [sides[0], beside[0]!];
  if (onward === last) return [last, last * knee];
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

/** A digit too many or too few puts a cell this many times beyond all the cells beside it. */
const GROSS = 3;

interface TrendOptions {
  /** The modelled figure for each cell. A kink that the model has too is no slip. */
  modelled?: Grid['data'];
  /** False for a cell that was worked out from those beside it. */
  isTyped?: boolean[];
}

/** The lines through a cell. They step over cells that were not typed, which prove nothing. */
function linesThrough(
  { axes }: Grid,
  strides: number[],
  index: number,
  isTyped?: boolean[],
): Line[] {
  return axes.map(({ name, values }, axis) => {
    const stride = strides[axis]!;
    const at = Math.floor(index / stride) % values.length;
    const stepTo = (steps: number) => {
      if (!isTyped || !isTemperature(name)) return at + steps;
      let step = at;
      for (let left = Math.abs(steps); left > 0 && step in values;) {
        step += Math.sign(steps);
        if (isTyped[index + (step - at) * stride] !== false) left--;
      }
      return step;
    };
    return {
      x: (steps) => values[stepTo(steps)]!,
      offset: (steps) => (stepTo(steps) in values ? (stepTo(steps) - at) * stride : NaN),
    };
  });
}

/** A line through two close cells magnifies their rounding by this much at a far one. */
const leverageOf = ({ x }: Line) => [-1, 1].map((way) => (x(0) - x(way)) / (x(way) - x(2 * way)));

/** Judges cells against their neighbours in `trusted`, where NaN is a cell to leave aside. */
function createJudge(grid: Grid, trusted: number[], isShares: boolean, isTyped?: boolean[]) {
  const count = grid.outputs.length;
  const strides = grid.axes.map((_, axis) => strideOf(grid.axes, axis) * count);
  const typical = grid.outputs.map((_, output) =>
    upperMedian(known(trusted.filter((_, index) => index % count === output)).map(Math.abs)),
  );
  const isWhole = grid.outputs.map(
    (_, output) =>
      !isShares && trusted.every((cell, index) => index % count !== output || !(cell % 1)),
  );

  return (index: number) => {
    const value = trusted[index]!;
    const lines = linesThrough(grid, strides, index, isTyped);
    const neighbour: Neighbour = (offset) =>
      Number.isNaN(offset) ? NaN : trusted[index + offset]!;
    const size = typical[index % count]!;
    const rounding = isWhole[index % count]
      ? 1 + Math.max(0, ...known(lines.flatMap(leverageOf)))
      : 0;
    const misses = (suggested: number[]) =>
      Math.max(Math.min(...suggested) - value, value - Math.max(...suggested)) >
      TOLERANCE * (Math.abs(suggested[0]!) + size / 2) + rounding;

    const along = lines.map((line) => alongLine(line, neighbour, isShares ? 1 : PAST_A_KNEE));
    const views = [...along, acrossLines(lines, neighbour)].filter(({ length }) => length > 0);
    const against = views.filter(misses).length;
    if (views.length === 0) return undefined;
    const expected = upperMedian(views.map(([guess]) => guess!))!;
    // A real knee shows on one axis and repeats along the others. A slip shows on most.
    if (against * 2 < views.length || !misses([expected])) return { isBreak: false } as const;
    const beside = known(
      lines.flatMap(({ offset }) => [neighbour(offset(-1)), neighbour(offset(1))]),
    );
    const isGross =
      beside.length > 0 &&
      beside.every((cell) => cell > 0) &&
      (value > GROSS * Math.max(...beside) || value * GROSS < Math.min(...beside));
    const excess = (Math.abs(value - expected) / size) * (against / views.length);
    return { isBreak: true, index, isGross, excess, expected } as const;
  };
}

/** The cells that break the trend of their neighbours, worst first. */
export function findTrendBreaks(
  grid: Grid,
  limit: number,
  { modelled = [], isTyped }: TrendOptions = {},
): TrendBreak[] {
  const figures = grid.data.map((cell) => cell ?? NaN);
  const shares = figures.map((cell, index) =>
    cell === modelled[index] ? 1 : cell / (modelled[index] || NaN),
  );
  const [byFigure, byShare] = [figures, shares].map((cells) =>
    createJudge(grid, cells, cells === shares, isTyped),
  );
  function judge(index: number) {
    if (
      Number.isNaN(figures[index]) ||
      isTyped?.[index] === false ||
      figures[index] === modelled[index]
    )
      return undefined;
    const verdict = byFigure!(index);
    if (!verdict?.isBreak) return undefined;
    return Number.isNaN(shares[index]) || byShare!(index)?.isBreak !== false ? verdict : undefined;
  }

  const suspects = figures
    .flatMap((_, index) => judge(index) ?? [])
    .sort((a, b) => Number(b.isGross) - Number(a.isGross) || b.excess - a.excess);
  const breaks: TrendBreak[] = [];
  for (const { index } of suspects) {
    // A slip makes its neighbours look wrong too, so each is judged again without the worse ones.
    const again = judge(index);
    if (!again) continue;
    figures[index] = shares[index] = NaN;
    if (breaks.push({ index, expected: again.expected }) === limit) break;
  }
  return breaks;
}
