import { formatNumber, quantityParts } from '@turboprop/aero';
import type { CruiseChoice, PlanningMode, UnitPrefs } from '@turboprop/domain';

export const MODE_LABELS: Record<PlanningMode, string> = {
  normal: 'Normal',
  max: 'Maximum',
  range: 'Range',
};

export const fuelUsed = (lb: number, units: UnitPrefs) =>
  quantityParts(lb, 'weight', units, { round: 'up' });

export const fuelLeft = (lb: number, units: UnitPrefs) =>
  quantityParts(lb, 'weight', units, { round: 'down' });

/** "1:05". */
export function hoursAndMinutes(minutes: number): string {
  const whole = Math.round(minutes);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

/** "H45" for a column, and "45 kt headwind" for a screen reader. */
export function windWords(headwindKt: number): { brief: string; full: string } {
  const knots = Math.round(Math.abs(headwindKt));
  if (knots === 0) return { brief: '0', full: 'no wind' };
  const [letter, word] = headwindKt > 0 ? ['H', 'headwind'] : ['T', 'tailwind'];
  return { brief: `${letter}${knots}`, full: `${knots} kt ${word}` };
}

/** A difference in score. Small ones keep a decimal, so that the order can be seen. */
export const scoreChange = (points: number): string =>
  formatNumber(points, {
    signed: true,
    digits: Math.abs(points) < 0.95 && Math.abs(points) >= 0.05 ? 1 : 0,
  });

export const isSameChoice = (a: CruiseChoice, b: CruiseChoice | undefined): boolean =>
  a.altitudeFt === b?.altitudeFt &&
  a.steps.length === b.steps.length &&
  a.steps.every(
    ({ atNm, altitudeFt }, index) =>
      atNm === b.steps[index]!.atNm && altitudeFt === b.steps[index]!.altitudeFt,
  );
