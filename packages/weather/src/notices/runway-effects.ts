import type { Notam, RunwayCondition } from '@turboprop/domain';
import { remembered } from '../remembered.ts';
import { declaredDistancesIn, type DeclaredDistances } from './declared-distances.ts';
import { gravest, onBoth, type Effect } from './effect.ts';
import { hasUnreadLanguage } from './language.ts';
import { restrictionsIn, type Restriction } from './restrictions.ts';
import { ALL_RUNWAYS } from './runway-ends.ts';
import { surfaceReportsIn } from './surface-report.ts';
import { plainWording } from './wording.ts';

/** What one notice does to one runway end, or to `ALL`. */
export interface RunwayEffect extends DeclaredDistances {
  ident: string;
  /** The gravest of all that follows. A surface that is not dry counts as `limited`. */
  effect: Effect;
  takeoff: Effect;
  landing: Effect;
  condition: RunwayCondition | null;
  /** The notice names the grass runway of this number. */
  grass: boolean;
}

type Worded = Pick<Notam, 'text' | 'location' | 'raw' | 'schedule'>;

const NO_DISTANCES: DeclaredDistances = { takeoffFt: null, landingFt: null, unitAssumed: false };
/** Item Q) codes for a closed airport, a closed or limited runway, a moved threshold, and declared distances. */
const GRAVE_CODE = /\/ ?Q(?:FALC|MR(?:L\w|AU)|MTCM|MD\w\w) ?\//;
/** Item Q) codes for lights, landing aids, navigation aids and procedures. */
const AID_CODE = /\/ ?Q[ILNP]\w{3} ?\//;
/** Item Q) codes for anything but the airport, its movement area or a runway. XX says nothing. */
const LESSER_CODE = /\/ ?Q(?!FA|M[ADRTW]|XX)\w{4} ?\//;

/**
 * A distance of nothing closes the runway. Any other shows that a closure is of a part, unless the
 * closure is to this movement alone.
 */
function withDistance(effect: Effect, other: Effect, ft: number | null): Effect {
  if (ft === null) return effect;
  return ft === 0 || (effect === 'closed' && other !== 'closed') ? 'closed' : 'limited';
}

function readEffects(notam: Worded): RunwayEffect[] {
  const { text, location, schedule } = notam;
  // The hours of a schedule are judged apart, and the airport's code stands for the airport.
  const words = plainWording(
    schedule ? text.replace(new RegExp(`${schedule.replace(/\W+/g, '\\W+')}\\W*$`), '') : text,
  );
  const [first = ''] = words.split(' ', 1);
  const plain =
    first.length > 2 && location.endsWith(first)
      ? words.slice(first.length).replace(/^ (?=CLSD)/, 'AD ')
      : words;

  const { reports, rest } = surfaceReportsIn(plain);
  const distances = declaredDistancesIn(rest, location);
  const closes = rest.includes('CLSD');
  // Words that are not understood are excused where the issuer files them under an aid, and in the
  // remarks of a surface report, which name its runways again to tell of sand or snowbanks.
  const excused = ({ ends }: Restriction) =>
    reports.length > 0
      ? !(closes && ends.includes(ALL_RUNWAYS))
      : !closes && AID_CODE.test(notam.raw);
  const restrictions = restrictionsIn(rest).filter(
    (each) => gravest([each.takeoff, each.landing]) !== 'unread' || !excused(each),
  );
  for (const { ends, condition, patchy } of reports) {
    const effect = !condition ? 'unread' : patchy ? 'limited' : 'harmless';
    restrictions.push({ ends, ...onBoth(effect) });
  }
  // A table's heading names no runway, but its rows do.
  for (const each of distances.size > 0 ? restrictions : []) {
    const vague =
      each.ends.includes(ALL_RUNWAYS) && gravest([each.takeoff, each.landing]) !== 'closed';
    if (vague) each.ends = [...distances.keys()];
  }
  for (const [ident, { takeoffFt, landingFt }] of distances) {
    if ((takeoffFt ?? landingFt) === null)
      restrictions.push({ ends: [ident], ...onBoth('limited') });
  }
  if (reports.length === 0 && !LESSER_CODE.test(notam.raw) && hasUnreadLanguage(text, rest)) {
    restrictions.push({ ends: [ALL_RUNWAYS], ...onBoth('unread') });
  }
  // Where the issuer's code says that something is wrong, wording that seems harmless was misread.
  const quiet =
    distances.size + reports.length === 0 &&
    restrictions.every((each) => gravest([each.takeoff, each.landing]) === 'harmless');
  if (quiet && (GRAVE_CODE.test(notam.raw) || /\bSNOWTAM\b/.test(notam.raw))) {
    const named = restrictions.flatMap(({ ends }) => ends);
    restrictions.push({ ends: named.length > 0 ? named : [ALL_RUNWAYS], ...onBoth('unread') });
  }

  const idents = new Set([...restrictions.flatMap(({ ends }) => ends), ...distances.keys()]);
  return [...idents].map((ident) => {
    const here = restrictions.filter(({ ends }) => ends.includes(ident));
    const declared = distances.get(ident) ?? NO_DISTANCES;
    const toTakeoff = gravest(here.map((each) => each.takeoff));
    const toLanding = gravest(here.map((each) => each.landing));
    const takeoff = withDistance(toTakeoff, toLanding, declared.takeoffFt);
    const landing = withDistance(toLanding, toTakeoff, declared.landingFt);
    const condition = worstCondition(
      reports.flatMap((each) => (each.ends.includes(ident) && each.condition) || []),
    );
    const slippery = condition && condition.surface !== 'dry';
    return {
      ident,
      effect: gravest([takeoff, landing, slippery ? 'limited' : 'harmless']),
      takeoff,
      landing,
      ...declared,
      condition,
      grass: here.some(({ grass }) => grass),
    };
  });
}

const effectsOfWords = remembered(readEffects, ({ location, raw, text, schedule }) =>
  [location, raw, text, schedule].join('\n'),
);
/** Spares joining and hashing a notice's words for each runway end that is tried. */
const effectsOfNotice = new WeakMap<Worded, RunwayEffect[]>();

/** What a notice does to each runway end that it names. One that touches no runway gives none. */
export function runwayEffects(notam: Worded): RunwayEffect[] {
  if (!effectsOfNotice.has(notam)) effectsOfNotice.set(notam, effectsOfWords(notam));
  return effectsOfNotice.get(notam)!;
}

/** Contamination without a code could be anything, so only code 0 is worse. */
const grip = ({ surface, conditionCode }: RunwayCondition): number =>
  conditionCode ?? (surface === 'contaminated' ? 0.5 : surface.startsWith('wet') ? 5 : 6);

export const isWorse = (one: RunwayCondition, other: RunwayCondition): boolean =>
  grip(one) < grip(other);

export const worstCondition = (conditions: RunwayCondition[]): RunwayCondition | null =>
  [...conditions].sort((a, b) => grip(a) - grip(b))[0] ?? null;
