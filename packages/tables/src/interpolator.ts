/**
 * Writes every output at `point` into `out`. Returns false, leaving `out` meaningless, when the
 * point is off the grid or a corner that has any weight is blank.
 */
export type Interpolator = (point: readonly number[], out: number[]) => boolean;

/**
 * Multi-linear interpolation over any number of uneven axes. `data` is row-major with the last
 * axis fastest and each cell's outputs side by side. A look-up allocates nothing.
 */
export function createInterpolator(
  axes: readonly (readonly number[])[],
  outputCount: number,
  data: readonly (number | null)[],
): Interpolator {
  const axisCount = axes.length;
  // A blank is NaN inside, so that it spoils the sum without a test at each corner.
  const cells = data.map((cell) => cell ?? NaN);
  const strides = axes.map((_, index) =>
    axes.slice(index + 1).reduce((size, values) => size * values.length, outputCount),
  );
  const weights = new Array<number>(2 ** axisCount).fill(0.5);
  const offsets = new Array<number>(2 ** axisCount).fill(0);

  return (point, out) => {
    let base = 0;
    let corners = 1;
    weights[0] = 1;
    for (let axis = 0; axis < axisCount; axis++) {
      const values = axes[axis]!;
      const x = point[axis]!;
      let low = 0;
      let high = values.length - 1;
      if (!(x >= values[0]! && x <= values[high]!)) return false;
      while (low < high) {
        const middle = (low + high + 1) >> 1;
        if (values[middle]! <= x) low = middle;
        else high = middle - 1;
      }
      const stride = strides[axis]!;
      const below = values[low]!;
      base += low * stride;
      // On a grid line the cells beyond have no weight, so a blank there does not count.
      if (x === below) continue;
      const fraction = (x - below) / (values[low + 1]! - below);
      for (let corner = 0; corner < corners; corner++) {
        const share = weights[corner]! * fraction;
        weights[corner]! -= share;
        weights[corners + corner] = share;
        offsets[corners + corner] = offsets[corner]! + stride;
      }
      corners *= 2;
    }
    for (let output = 0; output < outputCount; output++, base++) {
      let sum = 0;
      for (let corner = 0; corner < corners; corner++) {
        sum += weights[corner]! * cells[base + offsets[corner]!]!;
      }
      if (sum !== sum) return false;
      out[output] = sum;
    }
    return true;
  };
}
