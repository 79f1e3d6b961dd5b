import { formatNumber } from '@turboprop/aero';
import type { UnitPrefs } from '@turboprop/domain';
import { FIELDS } from './fields.ts';
import {
  caution,
  pointAt,
  pointCount,
  showField,
  showPoint,
  strideOf,
  type Finding,
  type Grid,
} from './grid.ts';

/** Which points of a grid have every figure, and which are blank where the aircraft cannot fly. */
function pointsState({ axes, outputs, data }: Grid, modelled: Grid['data']) {
  const count = outputs.length;
  const points = Array.from({ length: pointCount(axes) }, (_, point) => point);
  const filled = points.map(
    (point) => !data.slice(point * count, (point + 1) * count).includes(null),
  );
  const hasModel = modelled.some((cell) => cell !== null);
  const excused = points.map(
    (point) => !filled[point] && hasModel && modelled[point * count] === null,
  );
  return { filled, excused };
}

/** The share of the grid's range that lies in boxes whose corners all have the mark. */
function shareWhere({ axes }: Grid, marks: boolean[]): number {
  let shares = marks.map(Number);
  axes.forEach(({ values }, axis) => {
    if (values.length === 1) return;
    const stride = strideOf(axes, axis);
    const range = values[values.length - 1]! - values[0]!;
    const before = shares;
    shares = before.map((share, point) => {
      const step = Math.floor(point / stride) % values.length;
      if (step === values.length - 1 || !before[point + stride]) return 0;
      return (share * (values[step + 1]! - values[step]!)) / range;
    });
  });
  return shares.reduce((sum, share) => sum + share, 0);
}

const countOf = (marks: boolean[]) => marks.filter(Boolean).length;

/** A mistyped axis value makes a line of its own, whose blanks shut off the lines on either side. */
function emptyLines({ axes }: Grid, filled: boolean[], units: UnitPrefs): Finding[] {
  return axes.flatMap(({ name, values }, axis) => {
    const stride = strideOf(axes, axis);
    const counts = values.map(() => 0);
    filled.forEach(
      (isFilled, point) => isFilled && counts[Math.floor(point / stride) % values.length]!++,
    );
    return values
      .filter((_, at) => counts[at]! * 2 < Math.min(counts[at - 1] ?? 0, counts[at + 1] ?? 0))
      .slice(0, 3)
      .map((value) =>
        caution(
          `${FIELDS[name].label} ${showField(name, value, units)} is mostly blank, so the chart cannot be read on either side of it. If it is mistyped or not in your manual, correct or delete it.`,
        ),
      );
  });
}

/** A chart ends in blanks. One with figures on both sides of it is more likely a cell left out. */
function holes({ axes }: Grid, filled: boolean[], excused: boolean[], units: UnitPrefs): Finding[] {
  const strides = axes.map((_, axis) => strideOf(axes, axis));
  const hole = filled.findIndex(
    (isFilled, point) =>
      !isFilled &&
      !excused[point] &&
      axes.some(({ values }, axis) => {
        const stride = strides[axis]!;
        const step = Math.floor(point / stride) % values.length;
        return (
          step > 0 && step < values.length - 1 && filled[point - stride] && filled[point + stride]
        );
      }),
  );
  if (hole < 0) return [];
  return [
    caution(
      `There is no figure at ${showPoint(axes, pointAt(axes, hole), units)}, so the chart cannot be read around it.`,
    ),
  ];
}

/** Says where a table cannot answer inside its own range. */
export function coverageFindings(grid: Grid, modelled: Grid['data'], units: UnitPrefs): Finding[] {
  const { filled, excused } = pointsState(grid, modelled);
  if (!filled.includes(false)) return [];
  const lines = emptyLines(grid, filled, units);
  const blanks = filled.length - countOf(filled) - countOf(excused);
  const readable = shareWhere(grid, filled);
  const flyable = shareWhere(
    grid,
    excused.map((each) => !each),
  );
  if (readable === 0 || readable * 2 < flyable) {
    const where =
      readable === 0
        ? 'anywhere between its points'
        : `in ${formatNumber(100 - (100 * readable) / flyable)} % of its own range`;
    const mostly =
      blanks > countOf(filled)
        ? 'The table is mostly blank, and'
        : 'Because of its blanks, the table';
    return [
      ...lines,
      caution(
        `${mostly} cannot answer ${where}. Check that every page has the same altitudes and weights.`,
      ),
    ];
  }
  if (blanks > countOf(filled)) return [...lines, caution('The table is mostly blank.')];
  return lines.length > 0 ? lines : holes(grid, filled, excused, units);
}
