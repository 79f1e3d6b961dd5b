import { DAY_MS } from '@turboprop/aero';
import type { Flag, FlagCode, Notam, Runway, RunwayCondition } from '@turboprop/domain';
import { oneLine } from '../notam.ts';
import { clockZ } from '../time.ts';
import { gravest, type Effect, type Movement } from './effect.ts';
import { timingOf, type Timing } from './in-force.ts';
import { isWorse, runwayEffects, worstCondition, type RunwayEffect } from './runway-effects.ts';
import { ALL_RUNWAYS, endName, reciprocal } from './runway-ends.ts';

/** One takeoff or landing. */
export interface RunwayMovement {
  icao: string;
  runway: Pick<Runway, 'ident' | 'surface' | 'lengthFt' | 'landingFt'>;
  movement: Movement;
  at: Date;
}

/** What the notices together say of one takeoff or landing. */
export interface RunwayStatus {
  /** Red for a closure in force; amber for a limit, an unread notice, or a closure near the time. */
  flags: { notam: Notam; flag: Flag }[];
  closed: boolean;
  /** The least declared distance in force for this movement. */
  declared?: { ft: number; notam: Notam };
  /** The worst surface that a FICON, RSC or SNOWTAM in force reports. */
  surface?: { condition: RunwayCondition; notam: Notam };
}

const QUOTED_CHARS = 160;

/** "NOTAM A0012/25" */
export const notamName = ({ id }: Notam): string =>
  id.startsWith('SNOWTAM') ? id : oneLine(`NOTAM ${id}`);

function quoteNotam(notam: Notam): string {
  const text = oneLine(notam.text);
  return `${notamName(notam)}: ${text.length > QUOTED_CHARS ? `${text.slice(0, QUOTED_CHARS)}…` : text}`;
}

/** A notice's entries for a runway end, and its effect on one movement there. */
function effectOn(notam: Notam, { icao, runway, movement }: RunwayMovement) {
  const effects = notam.location === icao ? runwayEffects(notam) : [];
  const ident = endName(runway.ident);
  // "RWY 09" at an airport with 09L and 09R may mean either.
  const loosely = (each: RunwayEffect) =>
    each.ident !== ident &&
    (each.ident === ident.replace(/\D+$/, '') || each.ident.replace(/[LRC]$/, '') === ident);
  const doubtful = (each: RunwayEffect) =>
    loosely(each) || (each.grass && runway.surface === 'paved');
  const named = effects.filter(
    (each) => [ident, ALL_RUNWAYS].includes(each.ident) || loosely(each),
  );
  const own = named.filter((each) => !doubtful(each));
  // What is done to the whole of the other end is done to the same pavement.
  const opposite = effects.filter(
    (each) =>
      each.ident === reciprocal(ident) &&
      ![each.takeoff, each.landing].includes('harmless') &&
      !named.some((entry) => entry.ident === ident && entry.effect !== 'harmless'),
  );
  const indirect = gravest([...named.filter(doubtful), ...opposite].map((each) => each[movement]));
  const effect = gravest([
    ...own.map((each) => each[movement]),
    indirect === 'closed' ? 'limited' : indirect,
  ]);
  return {
    own,
    effect,
    everyRunway: own.some((each) => each.ident === ALL_RUNWAYS && each[movement] === effect),
  };
}

/** Whether a notice, at any of its times, does anything to a takeoff or landing. */
export function touches(notam: Notam, use: RunwayMovement): boolean {
  const { own, effect } = effectOn(notam, use);
  return effect !== 'harmless' || own.some(({ condition }) => condition);
}

function flagFor(
  notam: Notam,
  use: RunwayMovement,
  effect: Exclude<Effect, 'harmless'>,
  everyRunway: boolean,
  timing: Timing,
): Flag {
  const place = everyRunway ? use.icao : `${use.icao} runway ${use.runway.ident}`;
  const time = clockZ(use.at.toISOString());
  const [code, state] = (
    {
      closed: ['runwayClosed', `closed for ${use.movement}`],
      limited: ['runwayLimited', 'restricted'],
      unread: ['notamUnread', 'named in a notice that the app could not read'],
    } satisfies Record<string, [FlagCode, string]>
  )[effect];
  const when =
    effect === 'unread'
      ? `is ${state}`
      : timing === 'perhaps'
        ? `may be ${state} at ${time}: check the NOTAM’s times`
        : `is ${state} ${timing === 'then' ? 'at' : 'within an hour of'} ${time}`;
  return {
    level: effect === 'closed' && timing === 'then' ? 'danger' : 'caution',
    code,
    message: `${place} ${when}. ${quoteNotam(notam)}`,
  };
}

/** A figure whose unit, runway or hours are a guess may shorten a runway, but not lengthen it. */
function declaredFt(
  each: RunwayEffect,
  { runway, movement }: RunwayMovement,
  timing: Timing,
): number[] {
  const [ft, databaseFt] =
    movement === 'takeoff' ? [each.takeoffFt, runway.lengthFt] : [each.landingFt, runway.landingFt];
  const uncertain = each.unitAssumed || each.ident === ALL_RUNWAYS || timing !== 'then';
  return ft === null || (uncertain && ft > databaseFt) ? [] : [ft];
}

const isQuiet = ({ effect, condition }: RunwayEffect) => effect === 'harmless' && !condition;

/** Judges a takeoff or landing at any airport and time by a briefing's NOTAMs. */
export function runwayStatus(notams: readonly Notam[], use: RunwayMovement): RunwayStatus {
  const status: RunwayStatus = { flags: [], closed: false };
  let lapsed: Notam | undefined;
  for (const notam of notams) {
    // Most of a large airport's notices are harmless to every runway.
    if (notam.location !== use.icao || runwayEffects(notam).every(isQuiet)) continue;
    const { own, effect, everyRunway } = effectOn(notam, use);
    const condition = worstCondition(own.flatMap((each) => each.condition ?? []));
    if (effect === 'harmless' && !condition) continue;
    const timing = timingOf(notam, use.at);
    if (effect !== 'harmless' && timing !== 'never') {
      status.flags.push({ notam, flag: flagFor(notam, use, effect, everyRunway, timing) });
      status.closed ||= effect === 'closed' && timing === 'then';
    }
    if (timing === 'never' || timing === 'near') {
      const sinceMs = use.at.getTime() - Date.parse(notam.validTo ?? '');
      if (
        condition?.surface === 'contaminated' &&
        (timing === 'near' || (sinceMs > 0 && sinceMs < DAY_MS))
      )
        lapsed = notam;
      continue;
    }
    for (const ft of own.flatMap((each) => declaredFt(each, use, timing))) {
      if (ft > 0 && ft < (status.declared?.ft ?? Infinity)) status.declared = { ft, notam };
    }
    if (condition && !(status.surface && isWorse(status.surface.condition, condition))) {
      status.surface = { condition, notam };
    }
  }
  if (lapsed && !status.surface) {
    const message = `The report of snow or ice on ${use.icao} runway ${use.runway.ident} does not reach ${clockZ(use.at.toISOString())}. Get a newer one. ${quoteNotam(lapsed)}`;
    status.flags.push({ notam: lapsed, flag: { level: 'caution', code: 'surfaceDoubt', message } });
  }
  return status;
}
