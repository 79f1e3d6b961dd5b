import { clamp, distanceNm, initialCourseDeg, pointAlong } from '@turboprop/aero';
import type { ReportProfile } from '@turboprop/domain';
import { bisector } from 'd3-array';

export type PathPoint = ReportProfile['points'][number];

/** What the map and the relief both draw. */
export interface FlightViewProps {
  profile: ReportProfile;
  aircraft: PathPoint;
  height: number;
}

export const mix = (from: number, to: number, share: number): number => from + (to - from) * share;

export const landingOf = ({ points }: ReportProfile): PathPoint => points[points.length - 1]!;

/** The flight at a time or a distance, on the great circle between the planned points. */
export function pointAt({ points }: ReportProfile, by: 'timeMin' | 'nm', value: number): PathPoint {
  const index = bisector((point: PathPoint) => point[by]).left(points, value, 1, points.length - 1);
  const from = points[index - 1]!;
  const to = points[index]!;
  const share = clamp((value - from[by]) / (to[by] - from[by]) || 0, 0, 1);
  const between = (key: 'nm' | 'altitudeFt' | 'timeMin' | 'fuelRemainingLb') =>
    mix(from[key], to[key], share);
  const stretchNm = distanceNm(from, to);
  const courseDeg = stretchNm > 0 ? initialCourseDeg(from, to) : from.courseDeg;
  return {
    ...pointAlong(from, courseDeg, stretchNm * share),
    nm: between('nm'),
    altitudeFt: between('altitudeFt'),
    timeMin: between('timeMin'),
    fuelRemainingLb: between('fuelRemainingLb'),
    phase: to.phase,
    courseDeg,
  };
}
