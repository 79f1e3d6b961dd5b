import {
  fail,
  ok,
  type Failure,
  type Flaps,
  type Refusal,
  type Result,
  type RunwayUse,
} from '@turboprop/domain';
import type { Air } from '../conditions/atmosphere.ts';
import type { RunwayState } from '../conditions/runway.ts';
import { figure } from '../core/answer.ts';
import { FIGURE } from '../core/figures.ts';
import type { Worksheet } from '../core/worksheet.ts';

const WET_FACTOR = 1.15;
const UNKNOWN_SLOPE_PCT = 1;

/** Everything that decides a takeoff or a landing, but for the weight. */
export interface RunwayCase extends Air, RunwayState {
  use: RunwayUse;
  flaps: Flaps;
  antiIce: boolean;
}

/** The conditions for every table in the chain: a manual's may use any of them. */
export const conditionsOf = (runway: RunwayCase, weightLb: number) => ({
  pressureAltitudeFt: runway.pressureAltitudeFt,
  oatC: runway.oatC,
  weightLb,
});

function worseSlopePct(sheet: Worksheet, runway: RunwayCase, weightLb: number, levelFt: number) {
  const [down, up] = [-UNKNOWN_SLOPE_PCT, UNKNOWN_SLOPE_PCT].map((slopePct) => {
    const conditions = { ...conditionsOf(runway, weightLb), referenceFt: levelFt, slopePct };
    const corrected = sheet.aside().read(`${runway.use}Slope`, runway, conditions);
    // A slope that the chart refuses is the worse one, and the reading proper will say so.
    return corrected.success ? corrected.data.correctedFt : Infinity;
  });
  const uphill = up! >= down!;
  const taken = `${UNKNOWN_SLOPE_PCT} % ${uphill ? 'uphill' : 'downhill'}`;
  const message = `Slope unknown: ${taken} is assumed, the worse case for ${runway.use}.`;
  sheet.flag('caution', 'slopeUnknown', message);
  return uphill ? UNKNOWN_SLOPE_PCT : -UNKNOWN_SLOPE_PCT;
}

export function chartedHeadwindKt(sheet: Worksheet, runway: RunwayCase): number {
  const { axes } = sheet.performance.chart(`${runway.use}Wind`, runway).table;
  return axes.find((axis) => axis.name === 'headwindKt')?.values.at(-1) ?? Infinity;
}

function creditedHeadwindKt(sheet: Worksheet, runway: RunwayCase): number {
  const { headwindKt, capHeadwind } = runway;
  const mostKt = capHeadwind ? chartedHeadwindKt(sheet, runway) : Infinity;
  if (headwindKt <= mostKt) return headwindKt;
  const most = sheet.show(FIGURE.speed(mostKt));
  sheet.flag('note', 'headwindCapped', `Headwind is credited up to the charted maximum, ${most}.`);
  return mostKt;
}

const CAP_HINT = 'Less headwind is on the safe side, so the charted maximum may be used.';

/** Whether a refusal is of a headwind beyond the chart, which `capHeadwind` gets past. */
export const isStrongHeadwind = (error: Failure): boolean =>
  error.kind === 'outsideChart' && error.detail.endsWith(CAP_HINT);

/** A correction table's refusal, in the pilot's terms. */
function reword(
  sheet: Worksheet,
  refusal: Refusal,
  distanceFt: number,
  headwindKt: number,
): Refusal {
  const { error } = refusal;
  if (error.kind !== 'outsideChart') return refusal;
  const { input, min = 0, max = Infinity } = error;
  if (input === 'referenceFt' && distanceFt > max) {
    const longest = sheet.show(FIGURE.runwayAvailable(max));
    return fail({ ...error, detail: `The distance needed is beyond the charted ${longest}.` });
  }
  if (input !== 'headwindKt') return refusal;
  if (headwindKt > max) return fail({ ...error, detail: `${error.detail} ${CAP_HINT}` });
  if (headwindKt >= 0) return refusal;
  const tailwind = sheet.show(figure(-headwindKt, 'speed', { round: 'up' }));
  const most = sheet.show(FIGURE.speed(Math.max(0, -min)));
  return fail({ ...error, detail: `Tailwind is ${tailwind}; the chart runs up to ${most}.` });
}

/** Corrects a distance for a dry, level runway in still air: slope, then wind, then wet. */
function correct(
  sheet: Worksheet,
  runway: RunwayCase,
  weightLb: number,
  levelFt: number,
): Result<number> {
  const slopePct = runway.slopePct ?? worseSlopePct(sheet, runway, weightLb, levelFt);
  const corrections = [
    ['Slope', 'slopePct', slopePct],
    ['Wind', 'headwindKt', creditedHeadwindKt(sheet, runway)],
  ] as const;
  const stages: [string, number][] = [['Level, dry, no wind', levelFt]];
  let distanceFt = levelFt;
  for (const [name, axis, value] of corrections) {
    const kind = `${runway.use}${name}` as const;
    // A correction of nothing still bounds the distance, but a modelled one must not bound a manual's.
    const idle = value === 0;
    if (idle && sheet.isModelled(kind, runway) && !sheet.isModelled(runway.use, runway)) continue;
    const conditions = {
      ...conditionsOf(runway, weightLb),
      referenceFt: distanceFt,
      slopePct,
      [axis]: value,
    };
    const corrected = (idle ? sheet.aside() : sheet).read(kind, runway, conditions, {
      along: axis,
    });
    if (!corrected.success) return reword(sheet, corrected, distanceFt, runway.headwindKt);
    if (idle) continue;
    distanceFt = corrected.data.correctedFt;
    stages.push([`After ${name.toLowerCase()}`, distanceFt]);
  }
  if (runway.wet) {
    distanceFt *= WET_FACTOR;
    stages.push([`Wet, × ${WET_FACTOR}`, distanceFt]);
    sheet.flag('caution', 'wetRunway', `Wet runway: the dry distance × ${WET_FACTOR}.`);
  }
  if (stages.length > 1) {
    sheet.step('Corrections, in order', () =>
      stages.map(([name, ft]) => `${name}: ${sheet.show(figure(ft, 'runwayLength'))}`).join('\n'),
    );
  }
  return ok(distanceFt);
}

export function landingDistances(sheet: Worksheet, runway: RunwayCase, weightLb: number) {
  const level = sheet.read('landing', runway, conditionsOf(runway, weightLb), { along: 'oatC' });
  if (!level.success) return level;
  const corrected = correct(sheet, runway, weightLb, level.data.distanceFt);
  if (!corrected.success) return corrected;
  const distanceFt = corrected.data;
  const addedFt = distanceFt - level.data.distanceFt;
  // The corrections are charted for the whole distance. Either way, this errs on the long side.
  const groundRollFt =
    addedFt > 0
      ? level.data.groundRollFt + addedFt
      : level.data.groundRollFt * (distanceFt / level.data.distanceFt);
  if (addedFt !== 0) {
    sheet.step('Ground roll', () => {
      const [roll, before, after, result] = [
        level.data.groundRollFt,
        level.data.distanceFt,
        distanceFt,
        groundRollFt,
      ].map((ft) => sheet.show(figure(ft, 'runwayLength')));
      return addedFt > 0
        ? `It takes the whole increase: ${roll} + ${after} − ${before} = ${result}`
        : `It shortens in proportion: ${roll} × ${after} ÷ ${before} = ${result}`;
    });
  }
  return ok({ distanceFt, groundRollFt });
}

/** The takeoff field length, or the landing distance from 50 ft, with every correction. */
export function requiredFt(sheet: Worksheet, runway: RunwayCase, weightLb: number): Result<number> {
  if (runway.use === 'landing') {
    const landing = landingDistances(sheet, runway, weightLb);
    return landing.success ? ok(landing.data.distanceFt) : landing;
  }
  const level = sheet.read('takeoff', runway, conditionsOf(runway, weightLb), { along: 'oatC' });
  return level.success ? correct(sheet, runway, weightLb, level.data.fieldLengthFt) : level;
}
