import { formatLevel, fromWindVector, toWindVector, windComponents } from '@turboprop/aero';
import type { LatLon } from '@turboprop/domain';
import type { PhaseName } from './flyer.ts';
import type { ProfilePoint } from './profile-point.ts';
import { courseAt, type Route } from './route.ts';

/** One line of a navigation log. Lines break at each waypoint, and wherever the phase changes. */
export interface NavLogLeg {
  from: string;
  to: string;
  /** `to` in a few letters: its code, TOC, STEP or TOD, or else WP and its number. */
  ident: string;
  start: LatLon;
  end: LatLon;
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

type Names = [name: string, ident: string];

function summariseLeg(
  route: Route,
  points: readonly ProfilePoint[],
  from: string,
  [to, ident]: Names,
) {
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
    ident,
    start: { lat: first.lat, lon: first.lon },
    end: { lat: last.lat, lon: last.lon },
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

function turningPointNames(point: ProfilePoint, next: ProfilePoint, afterTop: boolean): Names {
  if (next.phase === 'descent') return ['Top of descent', 'TOD'];
  if (next.phase === 'climb') return ['Step climb', 'STEP'];
  return [afterTop ? `Level at ${formatLevel(point.altitudeFt)}` : 'Top of climb', 'TOC'];
}

/** The name of a navaid or an airport begins with its code. */
const CODE = /^(?=\d*[A-Z])[A-Z\d-]{1,7}(?= |$)/;

const placeNames = (name: string, number: number): Names => [
  name,
  CODE.exec(name)?.[0] ?? `WP${number}`,
];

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
    let to: Names;
    if (!next)
      to = placeNames(route.legs[route.legs.length - 1]!.to.name ?? 'Destination', leg + 1);
    else if (following && point.nm >= following.startNm) {
      leg++;
      to = placeNames(following.from.name ?? `Waypoint ${leg}`, leg);
    } else if (next.phase !== point.phase) to = turningPointNames(point, next, afterTop);
    else continue;
    lines.push(summariseLeg(route, points.slice(start, index + 1), from, to));
    afterTop ||= next?.phase === 'cruise';
    from = to[0];
    start = index;
  }
  return lines;
}
