import { formatBearing, formatLevel, wrapDeg } from '@turboprop/aero';
import type { DirectionRule } from '@turboprop/domain';
import { countryAt, magneticVariationDeg } from '@turboprop/navdata';
import { courseAt, positionAt, type Route } from './route.ts';

/** Each rule's name, and the first of the 180 magnetic degrees that take the odd thousands. */
export const DIRECTION_RULES: Record<DirectionRule, { name: string; oddFromDeg: number }> = {
  eastOdd: { name: 'Eastbound odd', oddFromDeg: 0 },
  westOdd: { name: 'Westbound odd', oddFromDeg: 180 },
  southOdd: { name: 'Southbound odd', oddFromDeg: 90 },
  northOdd: { name: 'Northbound odd', oddFromDeg: 270 },
};

/** The countries that do not take odd levels eastbound. These are second-hand, not from an AIP. */
const OWN_RULES: Record<string, { name: string; rule: DirectionRule }> = {
  FR: { name: 'France', rule: 'southOdd' },
  IT: { name: 'Italy', rule: 'southOdd' },
  PT: { name: 'Portugal', rule: 'southOdd' },
  ES: { name: 'Spain', rule: 'southOdd' },
  NZ: { name: 'New Zealand', rule: 'northOdd' },
};

const METRIC: Record<string, string> = { CN: 'China', MN: 'Mongolia', KP: 'North Korea' };

/** Where flight levels begin at 18,000 ft: the US with its territories, and Canada. */
const HIGH_TRANSITION = ['US', 'PR', 'VI', 'GU', 'MP', 'CA'];

/** Odd, so that one half of the compass always has the majority. */
const COURSE_SAMPLES = 7;
const COUNTRY_SAMPLES = 25;

/** The rules of the air along a route. The country that holds most of it decides. */
export interface Airspace {
  rule: DirectionRule;
  /** The country's name, where it has a rule of its own. */
  ruleOf?: string;
  /** Whether low levels too are written as flight levels. */
  flightLevels: boolean;
  /** The countries on the route whose levels are metric. */
  metric: string[];
  /** Magnetic courses at even steps along the route. */
  coursesDeg: number[];
}

const along = <T>(route: Route, count: number, valueAt: (nm: number) => T): T[] =>
  Array.from({ length: count }, (_, index) => valueAt((route.distanceNm * (index + 0.5)) / count));

/** `at` dates the magnetic variation. */
export function airspaceOf(route: Route, at: Date): Airspace {
  const shares = new Map<string, number>();
  for (const code of along(route, COUNTRY_SAMPLES, (nm) => countryAt(positionAt(route, nm)))) {
    if (code) shares.set(code, (shares.get(code) ?? 0) + 1);
  }
  const codes = [...shares.keys()];
  const most = Math.max(...shares.values());
  const country = codes.find((code) => shares.get(code) === most) ?? '';
  return {
    rule: OWN_RULES[country]?.rule ?? 'eastOdd',
    ruleOf: OWN_RULES[country]?.name,
    flightLevels: !HIGH_TRANSITION.includes(country),
    metric: codes.flatMap((code) => METRIC[code] ?? []),
    coursesDeg: along(route, COURSE_SAMPLES, (nm) =>
      wrapDeg(Math.round(courseAt(route, nm) - magneticVariationDeg(positionAt(route, nm), at))),
    ),
  };
}

const isOddCourse = (courseDeg: number, rule: DirectionRule): boolean =>
  (courseDeg + 360 - DIRECTION_RULES[rule].oddFromDeg) % 360 < 180;

/** Whether most of the route lies in the half of the compass that takes the odd thousands. */
export function takesOddLevels({ coursesDeg }: Airspace, rule: DirectionRule): boolean {
  return coursesDeg.filter((course) => isOddCourse(course, rule)).length * 2 > coursesDeg.length;
}

/** What a rule means for this route, and whose it is: "Course 162° magnetic: odd levels. Set by you." */
export function describeCourse(airspace: Airspace, chosen?: DirectionRule): string {
  const rule = chosen ?? airspace.rule;
  const odd = takesOddLevels(airspace, rule);
  const most = airspace.coursesDeg.filter((course) => isOddCourse(course, rule) === odd);
  const mixed = most.length < airspace.coursesDeg.length;
  const country = airspace.ruleOf && `The rule of ${airspace.ruleOf}, second-hand: check the AIP.`;
  return [
    `${mixed ? 'Mostly' : 'Course'} ${formatBearing(most[most.length >> 1]!)} magnetic: ${odd ? 'odd' : 'even'} levels.`,
    mixed && 'Part of the route runs the other way.',
    chosen ? 'Set by you.' : country,
  ]
    .filter(Boolean)
    .join(' ');
}

/** "9,000 ft" in the US and Canada, and "FL090" elsewhere. */
export const levelName = ({ airspace }: { airspace: Airspace }, altitudeFt: number): string =>
  formatLevel(altitudeFt, airspace.flightLevels);
