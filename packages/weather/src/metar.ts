import { convert } from '@turboprop/aero';
import { invalid, ok, type FieldConditions, type Result } from '@turboprop/domain';
import {
  firstMatch,
  knownWind,
  MAX_REPORT_CHARS,
  plausible,
  readWind,
  signedTemp,
  tidyReport,
  withoutHeading,
  type ReportedWind,
} from './groups.ts';
import { readRunwayState, type RunwayState } from './runway-state.ts';
import { flightCategory, readSky, type FlightCategory, type Sky } from './sky.ts';
import { groupsOf } from './split-groups.ts';
import { issueTime, toIso } from './time.ts';

/** What an observation says about runway performance. `null` is unknown. */
export interface Metar extends ReportedWind, Sky {
  station: string;
  observedAt: string | null;
  category: FlightCategory | null;
  tempC: number | null;
  altimeterInHg: number | null;
  runwayStates: RunwayState[];
  raw: string;
}

const HEADER =
  /^(?:[\d/-]{10} \d\d:\d\d )?(?:(?:METAR|SPECI|COR) )*([A-Z][A-Z\d]{2,3}) (?:COR )?(?:(\d{6})Z|\d{4}Z)? ?/;
const ANOTHER_REPORT = / [A-Z][A-Z\d]{3} \d{6}Z /;
const TAF_VALIDITY = /^\d{4}\/\d{4}\b/;
/** What follows these is a forecast or a remark, not the observation. */
const END_OF_OBSERVATION = / (?:RMK|NOSIG|BECMG|TEMPO|INTER|FM\d{4})\b/;

function readTempC(groups: string[], remarks: string): number | null {
  const main = firstMatch(groups, /^(M?\d\d)\/(?:M?\d\d?|M|\/\/|XX)?(?:[AQ]\d{4})?$/);
  // An M by itself may be the minus sign, or may stand for a missing cloud group.
  const ambiguous = main && !main[0].startsWith('M') && groups[groups.indexOf(main[0]) - 1] === 'M';
  const whole = main && !ambiguous ? signedTemp(main[1]!) : null;
  // North American remarks repeat the temperature in tenths of a degree.
  const remark = / T([01])(\d{3})(?:[01]\d{3}|\/{4})?(?= |$)/.exec(remarks);
  const tenths = remark ? (remark[1] === '1' ? -1 : 1) * (Number(remark[2]) / 10) + 0 : null;
  const tempC =
    tenths !== null && (whole === null || Math.abs(tenths - whole) <= 1) ? tenths : whole;
  return tempC === null ? null : plausible('tempC', tempC);
}

function readAltimeterInHg(groups: string[]): number | null {
  const [, unit, digits] = firstMatch(groups, /(?:^|\/M?\d\d)([AQ])(\d{4})$/) ?? [];
  const value = Number(digits);
  return plausible(
    'altimeterInHg',
    unit === 'A' ? value / 100 : convert('pressure', value, 'hPa', 'inHg'),
  );
}

/** Reads one METAR or SPECI. `now` supplies the month and year, which the report lacks. */
export function readMetar(text: string, now: Date): Result<Metar> {
  if (text.length > MAX_REPORT_CHARS) return invalid('This is too long to be one METAR');
  const raw = tidyReport(text);
  const report = withoutHeading(raw);
  const header = HEADER.exec(report);
  const rest = report.slice(header?.[0].length);
  if (raw.startsWith('TAF ') || TAF_VALIDITY.test(rest)) {
    return invalid('This is a forecast (TAF), not a METAR');
  }
  if (ANOTHER_REPORT.test(` ${rest}`)) return invalid('This holds several reports. Give one METAR');
  const observation = ` ${rest}`.split(END_OF_OBSERVATION)[0]!;
  const groups = groupsOf(observation);
  const sky = readSky(groups);
  const wind = readWind(groups);
  const tempC = readTempC(groups, rest.slice(observation.length - 1));
  const altimeterInHg = readAltimeterInHg(groups);
  const observedMs = header?.[2] ? issueTime(header[2], now.getTime()) : null;
  if (!header || (observedMs ?? wind.windKt ?? tempC ?? altimeterInHg) === null) {
    return invalid('This is not a METAR. One starts like "KTEB 061551Z 27010KT"');
  }
  return ok({
    station: header[1]!,
    observedAt: observedMs === null ? null : toIso(observedMs),
    ...wind,
    ...sky,
    category: flightCategory(sky),
    tempC,
    altimeterInHg,
    // Some countries put these after the trend.
    runwayStates: [...groups, ...rest.slice(observation.length).split(' ')].flatMap(
      (group) => readRunwayState(group) ?? [],
    ),
    raw,
  });
}

/** The runway conditions that a METAR gives, leaving out what it lacks. The wind is true. */
export const metarConditions = (metar: Metar): Partial<FieldConditions> => ({
  ...knownWind(metar),
  ...(metar.tempC !== null && { oatC: metar.tempC }),
  ...(metar.altimeterInHg !== null && { altimeterInHg: metar.altimeterInHg }),
});
