import { fail, ok, type FieldConditions, type Result } from '@turboprop/domain';
import { RAD_PER_DEG } from './constants.ts';
import { wrapDeg } from './great-circle.ts';

/** The way that the air moves. Winds are averaged in this form, never as angles. */
interface WindVector {
  eastKt: number;
  northKt: number;
}

export const toWindVector = (fromDeg: number, kt: number): WindVector => ({
  eastKt: -kt * Math.sin(fromDeg * RAD_PER_DEG),
  northKt: -kt * Math.cos(fromDeg * RAD_PER_DEG),
});

export const fromWindVector = ({ eastKt, northKt }: WindVector) => ({
  windDirDeg: wrapDeg(Math.atan2(-eastKt, -northKt) / RAD_PER_DEG),
  windKt: Math.hypot(eastKt, northKt),
});

/** The cosine of 270° comes out a hair below zero, which would read as a tailwind. */
const withoutDust = (kt: number): number => (kt > -1e-9 && kt < 1e-9 ? 0 : kt);

/** Both directions must be true, or both magnetic. A crosswind from the right is positive. */
export function windComponents(headingDeg: number, fromDeg: number, kt: number) {
  const angle = (fromDeg - headingDeg) * RAD_PER_DEG;
  return {
    headwindKt: withoutDust(kt * Math.cos(angle)),
    crosswindKt: withoutDust(kt * Math.sin(angle)),
  };
}

export function windTriangle(
  courseDeg: number,
  tasKt: number,
  fromDeg: number,
  windKt: number,
): Result<{ correctionDeg: number; headingDeg: number; groundSpeedKt: number }> {
  const { headwindKt, crosswindKt } = windComponents(courseDeg, fromDeg, windKt);
  const correction = Math.asin(crosswindKt / tasKt);
  const groundSpeedKt = tasKt * Math.cos(correction) - headwindKt;
  if (!(groundSpeedKt > 0)) return fail({ kind: 'noSolution', message: 'No solution' });
  const correctionDeg = correction / RAD_PER_DEG;
  return ok({ correctionDeg, headingDeg: wrapDeg(courseDeg + correctionDeg), groundSpeedKt });
}

export type SurfaceWind = Pick<FieldConditions, 'windDirDeg' | 'windKt' | 'gustKt' | 'sectorDeg'>;

/**
 * The wind to plan a runway with: credit for the steady headwind only, the gust for tailwind and
 * crosswind, and the worst direction of a variable wind.
 */
export function planningWind(runwayDeg: number, wind: SurfaceWind) {
  const { windDirDeg, windKt, gustKt = windKt, sectorDeg } = wind;
  // A component is at its worst at an end of the sector, square to the runway or straight behind.
  const worstCases = [90, 180, 270].map((offset) => runwayDeg + offset);
  const inSector = (deg: number) =>
    sectorDeg && wrapDeg(deg - sectorDeg[0]) <= wrapDeg(sectorDeg[1] - sectorDeg[0]);
  const directions =
    windDirDeg === 'VRB'
      ? worstCases
      : [windDirDeg, ...(sectorDeg ?? []), ...worstCases.filter(inSector)];
  const shares = directions.map((deg) => windComponents(runwayDeg, deg, 1));
  const head = Math.min(...shares.map((share) => share.headwindKt));
  const cross = Math.max(...shares.map((share) => Math.abs(share.crosswindKt)));
  const peakKt = Math.max(windKt, gustKt);
  return {
    headwindKt: withoutDust(head * (head < 0 ? peakKt : windKt)),
    crosswindKt: cross * peakKt,
  };
}
