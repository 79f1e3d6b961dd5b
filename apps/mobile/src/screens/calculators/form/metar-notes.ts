import { distanceNm } from '@turboprop/aero';
import { formatInstant, type Airport, type Flag } from '@turboprop/domain';
import { metarConditions, type Metar } from '@turboprop/weather';
import dayjs from 'dayjs';

const NEARBY_NM = 25;
const CURRENT_MIN = 90;

/** Whether a station's report may stand in for the weather at an airport. */
export const servesAirport = (station: Airport, airport: Airport): boolean =>
  distanceNm(station, airport) <= NEARBY_NM;

/** What the pilot should know about a METAR that has filled the form for `airport`. */
export function describeMetar(metar: Metar, airport: Airport | undefined, now: Date): Flag[] {
  const { station, observedAt } = metar;
  const { windKt, oatC, altimeterInHg } = metarConditions(metar);
  const lacks = Object.entries({ wind: windKt, temperature: oatC, altimeter: altimeterInHg })
    .filter(([, value]) => value === undefined)
    .map(([name]) => name);
  const old = !observedAt || Math.abs(dayjs(now).diff(observedAt, 'minute')) > CURRENT_MIN;
  const cautions = [
    old && (observedAt ? `It is not from the last ${CURRENT_MIN} minutes.` : 'It has no date.'),
    airport && airport.icao !== station && `It is not from ${airport.icao}.`,
    lacks.length > 0 && `It has no ${lacks.join(' or ')}.`,
  ].filter(Boolean);
  const time = observedAt ? `, ${formatInstant(observedAt)}` : '';
  const message = [`METAR for ${station}${time}.`, ...cautions].join(' ');
  return [{ level: cautions.length > 0 ? 'caution' : 'note', code: 'metar', message }];
}
