const BISECTIONS = 22;

/**
 * The highest value from `low` to `high` at which `holds` is true, for a test that is true up to
 * some value and false beyond it. Gives `low` if it is true nowhere.
 */
export function highestWhere(holds: (x: number) => boolean, low: number, high: number): number {
  if (holds(high)) return high;
  for (let step = 0; step < BISECTIONS; step++) {
    const middle = (low + high) / 2;
    if (holds(middle)) low = middle;
    else high = middle;
  }
  return low;
}

/** Simpson's rule, which is ample for the smooth runs of a takeoff or a landing. */
export function integrate(from: number, to: number, f: (x: number) => number): number {
  const step = (to - from) / 4;
  const inner = 4 * f(from + step) + 2 * f(from + 2 * step) + 4 * f(to - step);
  return ((f(from) + inner + f(to)) * step) / 3;
}
