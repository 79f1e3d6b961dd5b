/**
 * Writes every output at `point` into `out`. Returns false, leaving `out` meaningless, when the
 * point is off the grid or a corner that has any weight is blank.
 */
export type Interpolator = (point: readonly number[], out: number[]) => boolean;

const BUCKETS_PER_VALUE = 8;

/**
 * An axis cut into equal buckets, each of which names the last value of any earlier bucket. The
 * search for an interval starts there, and seldom has a step to take.
 */
function indexAxis(values: readonly number[], stride: number) {
  const min = values[0]!;
  const max = values[values.length - 1]!;
  const buckets = values.length * BUCKETS_PER_VALUE;
  const scale = max > min ? buckets / (max - min) : 0;
  const starts: number[] = [];
  values.forEach((value, index) => {
    while (starts.length <= (((value - min) * scale) | 0)) starts.push(Math.max(0, index - 1));
  });
  // The endless last value stops the search without a test of the index.
  return { min, max, scale, starts, stride, values: [...values, Infinity] };
}

/**
 * Multi-linear interpolation over any number of uneven axes. `data` is row-major with the last
 * axis fastest and each cell's outputs side by side. A look-up allocates nothing.
 *
 * The last three axes on which the point lies between grid lines span a cube, whose eight corners
 * are blended in straight-line code. Each further such axis doubles a weighted list of cubes.
 */
export function createInterpolator(
  axes: readonly (readonly number[])[],
  outputCount: number,
  data: readonly (number | null)[],
): Interpolator {
  const axisCount = axes.length;
  const indexed = axes.map((values, axis) =>
    indexAxis(
      values,
      axes.slice(axis + 1).reduce((size, later) => size * later.length, outputCount),
    ),
  );
  // A blank is NaN inside, so that it spoils the sum without a test at each corner.
  const cells = new Array<number>(data.length).fill(NaN);
  for (let index = 0; index < data.length; index++) cells[index] = data[index] ?? NaN;
  const cubeWeights = [0.5];
  const cubeOffsets = [0];

  return (point, out) => {
    const grid = cells;
    const weights = cubeWeights;
    const offsets = cubeOffsets;
    let base = 0;
    let cubes = 1;
    // The fraction and the stride along each edge of the cube. An unused edge has no length.
    let fx = 0;
    let fy = 0;
    let fz = 0;
    let sx = 0;
    let sy = 0;
    let sz = 0;
    weights[0] = 1;

    for (let axis = 0; axis < axisCount; axis++) {
      const { min, max, scale, starts, stride, values } = indexed[axis]!;
      const x = point[axis]!;
      if (!(x >= min && x <= max)) return false;
      let low = starts[((x - min) * scale) | 0]!;
      let above = values[low + 1]!;
      while (above <= x) above = values[++low + 1]!;
      const below = values[low]!;
      base += low * stride;
      // On a grid line the cells beyond have no weight, so a blank there does not count.
      if (x === below) continue;
      if (sx !== 0) {
        for (let cube = 0; cube < cubes; cube++) {
          const weight = weights[cube]!;
          weights[cube] = weight - weight * fx;
          weights[cubes + cube] = weight * fx;
          offsets[cubes + cube] = offsets[cube]! + sx;
        }
        cubes *= 2;
      }
      fx = fy;
      sx = sy;
      fy = fz;
      sy = sz;
      fz = (x - below) / (above - below);
      sz = stride;
    }

    for (let output = 0; output < outputCount; output++, base++) {
      let sum = 0;
      for (let cube = 0; cube < cubes; cube++) {
        const near = base + offsets[cube]!;
        const far = near + sx;
        let a = grid[near]!;
        let b = grid[near + sy]!;
        let c = grid[far]!;
        let d = grid[far + sy]!;
        a += (grid[near + sz]! - a) * fz;
        b += (grid[near + sy + sz]! - b) * fz;
        c += (grid[far + sz]! - c) * fz;
        d += (grid[far + sy + sz]! - d) * fz;
        a += (b - a) * fy;
        c += (d - c) * fy;
        sum += (a + (c - a) * fx) * weights[cube]!;
      }
      if (sum !== sum) return false;
      out[output] = sum;
    }
    return true;
  };
}
