import { ok, type Refusal, type Result } from '@turboprop/domain';
import { exceeds } from '../conditions/aircraft.ts';

/** One condition on a value. Its slack is negative where it fails, and falls as the value rises. */
export interface Check<Name> {
  name: Name;
  slackAt(value: number): Result<number>;
}

export interface Highest<Name> {
  /** Null where even the lowest charted value fails. */
  value: number | null;
  by: Name | 'chart';
}

export const passes = (slack: Result<number>): boolean => slack.success && !exceeds(0, slack.data);

const HUNDREDTHS = 100;
const COARSE_STEPS = 24;
/** Tables are straight between their grid lines, so the secant seldom needs more. */
const SECANT_STEPS = 10;

/** The highest hundredth from `least` to below `top` that passes a check which `top` does not. */
function lower<Name>(
  { name, slackAt }: Check<Name>,
  least: number,
  top: number,
  atTop: Result<number>,
): Result<Highest<Name>> {
  let [high, atHigh] = [Math.ceil(top * HUNDREDTHS), atTop];
  let low: number | undefined;
  // The last two readings that gave a figure.
  let [x0, y0, x1, y1] = [NaN, NaN, high, atTop.success ? atTop.data : NaN];
  function probe(x: number) {
    const slack = slackAt(x / HUNDREDTHS);
    if (slack.success) {
      x0 = x1;
      y0 = y1;
      x1 = x;
      y1 = slack.data;
    }
    if (passes(slack)) low = x;
    else if (low !== undefined || x > least) {
      high = x;
      atHigh = slack;
    }
    return slack;
  }

  if (probe(least).success && low === undefined) return ok({ value: null, by: name });
  // A chart can be blank at its low end too.
  const stride = Math.max(1, Math.ceil((high - least) / COARSE_STEPS));
  while (low === undefined && high - stride > least) probe(high - stride);
  if (low === undefined)
    return Number.isNaN(y1) ? (atTop as Refusal) : ok({ value: null, by: name });

  for (let step = 0; high - low > 1; step++) {
    const root = x1 - (y1 * (x1 - x0)) / (y1 - y0);
    const usable = step < SECANT_STEPS && root > low - 1 && root <= high;
    probe(Math.min(high - 1, Math.max(low + 1, Math.floor(usable ? root : (low + high) / 2))));
  }
  return ok({ value: low / HUNDREDTHS, by: atHigh.success ? name : 'chart' });
}

/** The highest value, to 0.01, that passes every check. What it returns has itself been checked. */
export function highest<Name>(
  [lowest, top]: [number, number],
  atTop: Name,
  checks: readonly Check<Name>[],
): Result<Highest<Name>> {
  const least = Math.ceil(lowest * HUNDREDTHS);
  let found: Highest<Name> = { value: top, by: atTop };
  for (let index = 0, passed = 0; passed < checks.length && found.value !== null; index++) {
    const check = checks[index % checks.length]!;
    const slack = check.slackAt(found.value);
    if (passes(slack)) {
      passed++;
      continue;
    }
    if (found.value * HUNDREDTHS <= least) {
      return slack.success ? ok({ value: null, by: check.name }) : slack;
    }
    const lowered = lower(check, least, found.value, slack);
    if (!lowered.success) return lowered;
    found = lowered.data;
    passed = 1;
  }
  return ok(found);
}
