import { casToTas, FT_PER_NM, isaDeviationC } from '@turboprop/aero';
import { ok, type Result } from '@turboprop/domain';
import type { Worksheet } from '../core/worksheet.ts';
import { readDistance, UNKNOWN_SLOPE_PCT } from './distance.ts';
import { hasOwnFieldLength } from './required-length.ts';
import { conditionsOf, type RunwayCase } from './runway-case.ts';

/** The net path starts this high, and must clear an obstacle by as much. */
export const SCREEN_FT = 35;
export const TAILWIND_FACTOR = 1.5;
const STEP_FT = 1000;

export const GRADIENT_TABLES = { one: 'netGradient', all: 'allEngineGradient' } as const;
export type Engines = keyof typeof GRADIENT_TABLES;

/** One thing that the climb must do: gain a height by some distance past the runway's end. */
export interface Demand {
  limit: 'gradient' | 'obstacle';
  engines: Engines;
  heightFt: number;
  distanceFt: number;
}

/** A gradient with no altitude is checked at the airfield, over a token height. */
const TOKEN_FT = 1;

export function demandsOf({ climb, elevationFt }: RunwayCase): Demand[] {
  const obstacles = (climb?.obstacles ?? []).map((obstacle): Demand => ({
    limit: 'obstacle',
    engines: 'one',
    ...obstacle,
  }));
  if (!climb?.gradient) return obstacles;
  const { ftPerNm, toAltitudeFt, engines } = climb.gradient;
  const heightFt = toAltitudeFt === undefined ? TOKEN_FT : toAltitudeFt - elevationFt;
  const distanceFt = (heightFt / ftPerNm) * FT_PER_NM;
  return [{ limit: 'gradient', engines, heightFt, distanceFt }, ...obstacles];
}

/** What a tailwind leaves of a gradient over the ground. A headwind earns no credit. */
export function windShare(sheet: Worksheet, runway: RunwayCase, weightLb: number): Result<number> {
  if (runway.headwindKt >= 0) return ok(1);
  const speeds = sheet.aside().read('takeoffSpeeds', runway, conditionsOf(runway, weightLb));
  if (!speeds.success) return speeds;
  const tasKt = casToTas(speeds.data.v2Kt, runway.pressureAltitudeFt, runway.oatC);
  return ok(tasKt / (tasKt - TAILWIND_FACTOR * runway.headwindKt));
}

/**
 * The mean gradient over the ground, in per cent, of a climb through `heightFt` at the airfield's
 * ISA deviation. Where the climb stops short, it is the gradient there, which is not above zero.
 */
export function meanGradientPct(
  sheet: Worksheet,
  runway: RunwayCase,
  weightLb: number,
  engines: Engines,
  heightFt: number,
): Result<number> {
  const share = windShare(sheet, runway, weightLb);
  if (!share.success) return share;
  const fieldFt = runway.pressureAltitudeFt;
  const isaDevC = isaDeviationC(fieldFt, runway.oatC);
  const steps = heightFt <= TOKEN_FT ? 0 : Math.ceil(heightFt / STEP_FT);
  let inverseSum = 0;
  for (let step = 0; step <= steps; step++) {
    const pressureAltitudeFt = fieldFt + (steps && (heightFt * step) / steps);
    const at = { pressureAltitudeFt, isaDevC, weightLb };
    const read = sheet.aside().read(GRADIENT_TABLES[engines], runway, at);
    if (!read.success) return read;
    const pct = read.data.gradientPct * share.data;
    if (pct <= 0 || steps === 0) return ok(pct);
    // The trapezoid rule on the distance, which it overstates.
    inverseSum += (step === 0 || step === steps ? 0.5 : 1) / pct;
  }
  return ok(steps / inverseSum);
}

/** The runway that is left when the aircraft passes its screen. Negative is past the end. */
export function spareFt(
  sheet: Worksheet,
  runway: RunwayCase,
  weightLb: number,
  engines: Engines,
): Result<number> {
  if (runway.availableFt === undefined) return ok(0);
  const kind = engines === 'one' ? 'accelerateGo' : 'takeoffDistance';
  const byFieldLength = sheet.isModelled(kind, runway) && hasOwnFieldLength(sheet, runway);
  const used = readDistance(sheet.aside(), byFieldLength ? 'takeoff' : kind, runway, weightLb);
  return used.success ? ok(runway.availableFt - used.data.distanceFt) : used;
}

/** How much higher the runway's end stands than the point where the climb starts. */
export const riseFt = ({ slopePct }: RunwayCase, spare: number): number =>
  (Math.max(0, slopePct ?? UNKNOWN_SLOPE_PCT) / 100) * Math.max(0, spare);

export interface Assessment {
  /** The height to gain, and the distance that there is to gain it in. */
  heightFt: number;
  runFt: number;
  achievedPct: number;
  /** Negative where the demand is not met. */
  slackFt: number;
}

/** A procedure's gradient starts at the runway's end, so only an obstacle gains from spare runway. */
export function assess(
  sheet: Worksheet,
  runway: RunwayCase,
  weightLb: number,
  { limit, engines, ...demand }: Demand,
): Result<Assessment> {
  let { heightFt, distanceFt: runFt } = demand;
  // Under the field length rule, a screen past the runway's end is refused by the runway limit.
  if (limit === 'obstacle' || (runway.rule !== 'fieldLength' && heightFt > TOKEN_FT)) {
    const spare = spareFt(sheet, runway, weightLb, engines);
    if (!spare.success) return spare;
    const credited = limit === 'obstacle' ? spare.data : Math.min(0, spare.data);
    runFt += credited;
    heightFt += riseFt(runway, credited);
  }
  const mean = meanGradientPct(sheet, runway, weightLb, engines, heightFt);
  if (!mean.success) return mean;
  const slackFt = (Math.max(0, mean.data) / 100) * runFt - heightFt;
  return ok({ heightFt, runFt, achievedPct: mean.data, slackFt });
}
