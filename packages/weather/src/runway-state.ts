import type { Surface } from '@turboprop/domain';
import { ALL_RUNWAYS, endName } from './notices/runway-ends.ts';

/** A METAR's group on the state of one runway, such as "R24/451293" or "R/SNOCLO". */
export interface RunwayState {
  text: string;
  /** A runway end, or `ALL`. */
  ident: string;
  closed: boolean;
  /** `null` is not reported. */
  surface: Surface | null;
}

const STATE = /^R(\d\d[LRC]?)?\/(?:(SNOCLO)|CLRD[\d/]{2}|([\d/])([\d/])([\d/]{2})([\d/]{2}))$/;
/** Runway 88 is every runway, and 99 repeats the last report. */
const EVERY_RUNWAY = /^(?:88|99)/;
const NOT_OPERATIONAL = '99';
/** Deeper water than this is standing water. */
const WET_MM = 3;

function surfaceOf(
  deposit: string,
  extent: string,
  depth: string,
  braking: string,
): Surface | null {
  // A friction coefficient under 0.26, or braking estimated as poor or medium to poor.
  if (Number(braking) <= 25 || braking === '91' || braking === '92') return 'contaminated';
  if (deposit === '/') return null;
  if (deposit === '0') return 'dry';
  // An extent of 1 or 2 is up to a quarter of the runway, which does not make it contaminated.
  if (extent === '1' || extent === '2') return 'wet';
  return Number(deposit) > 2 || Number(depth) > WET_MM ? 'contaminated' : 'wet';
}

export function readRunwayState(text: string): RunwayState | undefined {
  const match = STATE.exec(text === 'SNOCLO' ? 'R/SNOCLO' : text);
  if (!match) return undefined;
  const [, number = '88', snowClosed, deposit, extent, depth, braking] = match;
  // The right one of two parallel runways was once given as its number plus 50.
  const end = Number(number) > 50 ? `${Number(number) - 50}R` : number;
  return {
    text,
    ident: EVERY_RUNWAY.test(number) ? ALL_RUNWAYS : endName(end),
    closed: Boolean(snowClosed) || depth === NOT_OPERATIONAL,
    surface: snowClosed
      ? 'contaminated'
      : deposit
        ? surfaceOf(deposit, extent!, depth!, braking!)
        : 'dry',
  };
}
