import { casToTas, isaTempC, KELVIN } from '@turboprop/aero';

const LIMIT_KT = 250;
export const SPEED_LIMIT_BELOW_FT = 10_000;

/** 250 KIAS at one altitude, as a true airspeed by ISA deviation. Indicated is taken as calibrated. */
export function speedLimitAt(altitudeFt: number): (isaDevC: number) => number {
  const standardC = isaTempC(altitudeFt);
  const standardKt = casToTas(LIMIT_KT, altitudeFt, standardC);
  return (isaDevC) => standardKt * Math.sqrt(1 + isaDevC / (standardC + KELVIN));
}

/**
 * The fuel flow at `limitKt`, on the straight line from the planned power down to maximum range
 * power. The true curve sags under that line, so this errs high.
 */
export function flowAtLimit(
  limitKt: number,
  tasKt: number,
  flow: number,
  rangeKt: number,
  rangeFlow: number,
): number {
  if (rangeKt > limitKt || rangeFlow > flow) return flow;
  return flow - ((flow - rangeFlow) * (tasKt - limitKt)) / (tasKt - rangeKt);
}
