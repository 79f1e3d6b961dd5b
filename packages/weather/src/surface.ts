import { formatNumber } from '@turboprop/aero';
import type { Flag, RunwayCondition } from '@turboprop/domain';
import type { Metar } from './metar.ts';
import { ALL_RUNWAYS, endName, reciprocal } from './notices/runway-ends.ts';
import type { RunwayState } from './runway-state.ts';
import type { Sky, WeatherGroup } from './sky.ts';

/** Ice can form in an engine's inlet up to this temperature. */
const ICING_MAX_C = 5;
/** A takeoff or an approach is in cloud below this height. */
const LOW_CLOUD_FT = 1500;

const FROZEN = ['SN', 'SG', 'PL', 'GR', 'GS'];
/** UP is precipitation that an automatic station cannot name. */
const LIQUID = ['RA', 'DZ', 'UP'];
const MOISTURE = [...FROZEN, ...LIQUID, 'IC', 'FG', 'BR'];

const has = ({ nearby, codes }: WeatherGroup, wanted: string[]) =>
  !nearby && codes.some((code) => wanted.includes(code));

const textOf = (groups: { text: string }[]) =>
  [...new Set(groups.map(({ text }) => text))].join(' ');

/** A surface, and the groups that say so. */
export interface ReportedSurface {
  condition: RunwayCondition;
  groups: string;
}

/** Those of a METAR's runway states that hold for a runway, or all of them if none is named. */
export function statesOf(states: RunwayState[], ident?: string): RunwayState[] {
  if (!ident) return states;
  const ends = [ALL_RUNWAYS, endName(ident), reciprocal(ident)];
  // Of two parallel runways, the left one may be given without its letter.
  return states.filter((state) => ends.includes(state.ident) || ends.includes(`${state.ident}L`));
}

/** Snow, ice pellets and freezing precipitation contaminate a runway. Rain and drizzle wet it. */
export function surfaceUnder(
  weather: WeatherGroup[],
  states: RunwayState[],
  tempC: number | null,
): ReportedSurface {
  const freezing = (group: WeatherGroup) =>
    (has(group, ['FZ']) && has(group, LIQUID)) ||
    (has(group, ['UP']) && (tempC === null || tempC <= ICING_MAX_C));
  const frozen = [
    ...weather.filter((group) => has(group, FROZEN) || freezing(group)),
    ...states.filter(({ surface }) => surface === 'contaminated'),
  ];
  if (frozen.length > 0) return { condition: { surface: 'contaminated' }, groups: textOf(frozen) };
  const wet = [
    ...weather.filter((group) => has(group, LIQUID)),
    ...states.filter(({ surface }) => surface === 'wet'),
  ];
  return { condition: { surface: wet.length > 0 ? 'wet' : 'dry' }, groups: textOf(wet) };
}

/** The amber flag for taking off or landing in icing conditions with the anti-ice off. */
export function antiIceFlag({ weather, ceilingFt }: Sky, tempC: number): Flag | undefined {
  const seen = textOf(
    weather.filter((group) => has(group, MOISTURE) && !group.text.startsWith('RE')),
  );
  const low = typeof ceilingFt === 'number' && ceilingFt <= LOW_CLOUD_FT;
  const moisture = seen || (low && `cloud at ${formatNumber(ceilingFt)} ft`);
  if (tempC > ICING_MAX_C || !moisture) return undefined;
  return {
    level: 'caution',
    code: 'antiIce',
    message: `Anti-ice is off in visible moisture (${moisture}) at +${ICING_MAX_C} °C or below.`,
  };
}

export const snowClosureFlag = (place: string, states: RunwayState[]): Flag | undefined => {
  const closed = states.filter((state) => state.closed);
  if (closed.length === 0) return undefined;
  const message = `${place} is closed by snow. METAR: ${textOf(closed)}`;
  return { level: 'danger', code: 'runwayClosed', message };
};

/**
 * What one METAR says of a paved runway. Without `ident` it is the worst of any runway. `antiIce`
 * is for the caller to raise while the anti-ice is off.
 */
export function metarRunway(metar: Metar, ident?: string) {
  const states = statesOf(metar.runwayStates, ident);
  return {
    ...surfaceUnder(metar.weather, states, metar.tempC),
    closed: snowClosureFlag(metar.station, states),
    antiIce: metar.tempC === null ? undefined : antiIceFlag(metar, metar.tempC),
  };
}
