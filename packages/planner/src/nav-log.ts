import { formatLevel, fromWindVector, toWindVector, windComponents } from '@turboprop/aero';
import type { PhaseName } from './flyer.ts';
import type { ProfilePoint } from './profile-point.ts';
import { courseAt, type Route } from './route.ts';

/** One line of a navigation log. Lines break at each waypoint, and wherever the phase changes. */
export interface NavLogLeg {
  from: string;
  to: string;
  phase: PhaseName;
  distanceNm: number;
  /** True, at the start. */
  courseDeg: number;
  /** At the end. */
  altitudeFt: number;
  fuelRemainingLb: number;
  timeMin: number;
  fuelLb: number;
  /** Means over the line's time. The wind is true. */
  groundSpeedKt: number;
  windDirDeg: number;
  windKt: number;
  headwindKt: number;
  oatC: number;
  isaDevC: number;
  /** The share of the line, 0 to 1, that has winds. */
  coverage: number;
}

function summariseLeg(route: Route, points: readonly ProfilePoint[], from: string, to: string) {
  const first = points[0]!;
  const last = points[points.length - 1]!;
  const timeMin = last.timeMin - first.timeMin;
  const distanceNm = last.nm - first.nm;
  const mean = (valueOf: (end: ProfilePoint, start: ProfilePoint) => number) => {
    let sum = 0;
    for (let index = 1; index < points.length; index++) {
      const [start, end] = [points[index - 1]!, points[index]!];
      sum += valueOf(end, start) * (end.timeMin - start.timeMin);
    }
    return timeMin > 0 ? sum / timeMin : valueOf(last, first);
  };
  return {
    from,
    to,
    phase: last.phase,
    distanceNm,
    courseDeg: first.courseDeg,
    altitudeFt: last.altitudeFt,
    fuelRemainingLb: last.fuelRemainingLb,
    timeMin,
    fuelLb: last.fuelLb - first.fuelLb,
    groundSpeedKt: timeMin > 0 ? (60 * distanceNm) / timeMin : 0,
    ...fromWindVector({
      eastKt: mean((end) => toWindVector(end.windDirDeg, end.windKt).eastKt),
      northKt: mean((end) => toWindVector(end.windDirDeg, end.windKt).northKt),
    }),
    headwindKt: mean((end, start) => {
      const courseDeg = courseAt(route, (start.nm + end.nm) / 2);
      return windComponents(courseDeg, end.windDirDeg, end.windKt).headwindKt;
    }),
    oatC: mean((end) => end.oatC),
    isaDevC: mean((end) => end.isaDevC),
    coverage: 1 - mean((end) => (end.covered ? 0 : 1)),
  };
}

function turningPointName(point: ProfilePoint, next: ProfilePoint, afterTop: boolean): string {
  if (next.phase === 'descent') return 'Top of descent';
  if (next.phase === 'climb') return 'Step climb';
  return afterTop ? `Level at ${formatLevel(point.altitudeFt)}` : 'Top of climb';
}

export function navLog(route: Route, points: readonly ProfilePoint[]): NavLogLeg[] {
  const lines: NavLogLeg[] = [];
  let from = route.legs[0]!.from.name ?? 'Departure';
  let start = 0;
  let leg = 0;
  let afterTop = false;
  for (let index = 1; index < points.length; index++) {
    const point = points[index]!;
    const next = points[index + 1];
    const following = route.legs[leg + 1];
    let to: string;
    if (!next) to = route.legs[route.legs.length - 1]!.to.name ?? 'Destination';
    else if (following && point.nm >= following.startNm) {
      leg++;
      to = following.from.name ?? `Waypoint ${leg}`;
    } else if (next.phase !== point.phase) to = turningPointName(point, next, afterTop);
    else continue;
    lines.push(summariseLeg(route, points.slice(start, index + 1), from, to));
    afterTop ||= next?.phase === 'cruise';
    from = to;
    start = index;
  }
  return lines;
}
