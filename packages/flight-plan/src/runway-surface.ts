import {
  conditionOfCode,
  describeCondition,
  DRY_RUNWAY,
  isPaved,
  type Flag,
  type PlanEnd,
  type Runway,
  type RunwayCondition,
} from '@turboprop/domain';
import {
  isWorse,
  notamName,
  surfaceUnder,
  worstCondition,
  type RunwayStatus,
} from '@turboprop/weather';
import type { RunwaySky } from './runway-sky.ts';

export interface RunwaySurface {
  condition: RunwayCondition;
  /** Where it came from, in words. */
  source: string;
  flags: Flag[];
}

interface Evidence {
  reports: RunwaySky | undefined;
  notice: RunwayStatus['surface'];
  tempC: number | null;
}

const doubt = (message: string): Flag => ({ level: 'caution', code: 'surfaceDoubt', message });

/** Snow or ice of which no code is known: nothing can be worked out for it. */
export const lacksCode = ({ surface, conditionCode }: RunwayCondition): boolean =>
  surface === 'contaminated' && conditionCode === undefined;

function fromWeather(place: string, { reports, tempC }: Evidence): RunwaySurface {
  if (!reports) return { condition: DRY_RUNWAY, source: 'Assumed: there is no report', flags: [] };
  const found = reports.falling.map(({ weather, states, source }) => {
    const { condition, groups } = surfaceUnder(weather, states, tempC);
    return { condition, source: groups ? `${groups} in the ${source}` : source };
  });
  const worst = worstCondition(found.map(({ condition }) => condition));
  const { condition, source } = found.find((each) => each.condition === worst)!;
  const lately = surfaceUnder(reports.lately.weather, reports.lately.states, tempC);
  const lingers = lacksCode(lately.condition) && !lacksCode(condition);
  const message = `Snow or ice may lie on ${place}: ${lately.groups} is reported or forecast near this time.`;
  return { condition, source, flags: lingers ? [doubt(message)] : [] };
}

/** A notice has measured the runway, so it stands unless the weather has since made it worse. */
function fromReports(place: string, evidence: Evidence): RunwaySurface {
  const weather = fromWeather(place, evidence);
  const { notice } = evidence;
  if (!notice) return weather;
  const { condition } = notice;
  const measured = { condition, source: notamName(notice.notam), flags: [] };
  if (!isWorse(weather.condition, condition)) return measured;
  if (condition.conditionCode === undefined || condition.surface === 'dry') return weather;
  const message = `The code for ${place} may have fallen since ${measured.source}: ${weather.source}.`;
  return { ...measured, flags: [doubt(message)] };
}

/** The surface of one end's runway: the pilot's word, or else what the reports make it. */
export function runwaySurface(end: PlanEnd, evidence: Evidence): RunwaySurface {
  const place = `${end.airport.icao} runway ${end.runway.ident}`;
  const reported = fromReports(place, evidence);
  // A released plan could call an unpaved runway wet, which does not pave it.
  if (end.condition && !(end.runway.surface === 'unpaved' && isPaved(end.condition.surface))) {
    const kinder = isWorse(reported.condition, end.condition);
    // Saying what uncoded snow amounts to is what was asked, unless the answer is that there is none.
    const answers = lacksCode(reported.condition) && end.condition.conditionCode !== undefined;
    const message = `You gave ${place} as ${describeCondition(end.condition).toLowerCase()}, but the reports make it ${describeCondition(reported.condition).toLowerCase()} (${reported.source}).`;
    return {
      condition: end.condition,
      source: 'Entered by the pilot',
      flags: kinder && !answers ? [{ level: 'caution', code: 'typedOverReport', message }] : [],
    };
  }
  if (lacksCode(reported.condition)) {
    const message = `Snow or ice is reported for ${place}, with no runway condition code (${reported.source}). There is no distance until you say what the surface is.`;
    return { ...reported, flags: [{ level: 'danger', code: 'surfaceNeeded', message }] };
  }
  if (end.runway.surface !== 'unpaved') return reported;
  return { ...reported, condition: { surface: 'unpaved' }, source: 'The database' };
}

/** What each runway condition code below 6 stands for, after ICAO's assessment matrix. */
const CODES: [code: number, detail: string][] = [
  [5, 'Frost, or up to 3 mm of slush or snow. Braking good.'],
  [4, 'Compacted snow at −15 °C or colder. Braking good to medium.'],
  [3, 'Over 3 mm of snow, warmer compacted snow, or slippery wet. Braking medium.'],
  [2, 'Over 3 mm of water or slush. Braking medium to poor.'],
  [1, 'Ice. Braking poor.'],
  [0, 'Wet ice, or snow over ice. Braking nil.'],
];

interface SurfaceChoice {
  name: string;
  detail?: string;
  condition: RunwayCondition;
}

/** What a pilot can say that a runway's surface is. */
export function surfaceChoices({ surface }: Runway): SurfaceChoice[] {
  const named = (...conditions: RunwayCondition[]) =>
    conditions.map((condition) => ({ name: describeCondition(condition), condition }));
  const paved = [
    ...named(DRY_RUNWAY, { surface: 'wet' }),
    ...CODES.map(([code, detail]) => ({
      name: `Code ${code}`,
      detail,
      condition: conditionOfCode(code),
    })),
  ];
  const grass = named({ surface: 'dryGrass' }, { surface: 'wetGrass' });
  return { paved, unpaved: grass, unknown: [...paved, ...grass] }[surface];
}
