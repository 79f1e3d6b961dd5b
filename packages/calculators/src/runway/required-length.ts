import { ok, type Result, type TakeoffRule } from '@turboprop/domain';
import type { Worksheet } from '../core/worksheet.ts';
import { readDistance, type Distance, type DistanceKind } from './distance.ts';
import type { RunwayCase } from './runway-case.ts';

/** A field length holds this much of the all-engine distance. */
export const ALL_ENGINE_FACTOR = 1.15;

/** One distance that must fit the runway, after its factor. */
export interface Term {
  kind: DistanceKind;
  name: string;
  factor: number;
}

const OWN_FIELD_LENGTH: Term = { kind: 'takeoff', name: 'the field length table', factor: 1 };
const STOP: Term = { kind: 'accelerateStop', name: 'accelerate-stop', factor: 1 };
const TERMS: Record<TakeoffRule, Term[]> = {
  fieldLength: [
    { kind: 'accelerateGo', name: 'accelerate-go', factor: 1 },
    STOP,
    {
      kind: 'takeoffDistance',
      name: '115 % of the all-engine distance',
      factor: ALL_ENGINE_FACTOR,
    },
  ],
  accelerateStop: [STOP, { kind: 'takeoffDistance', name: 'the all-engine distance', factor: 1 }],
};

/** Whether the pilot has imported the field length, or either of its corrections. */
export const hasOwnFieldLength = (sheet: Worksheet, runway: RunwayCase): boolean =>
  !sheet.isModelled('takeoff', runway) ||
  !sheet.isModelled('takeoffSlope', runway) ||
  !sheet.isModelled('takeoffWind', runway);

/** The rule in force. Modelled distances never displace a manual's field length. */
export function ruleOf(sheet: Worksheet, runway: RunwayCase): TakeoffRule {
  const { rule } = runway;
  if (rule === 'fieldLength' || !hasOwnFieldLength(sheet, runway)) return rule;
  return TERMS[rule].some(({ kind }) => sheet.isModelled(kind, runway)) ? 'fieldLength' : rule;
}

/**
 * The operator's factor, over the distance with the surface's. A runway condition code has a margin
 * of its own, so the two are never multiplied: the larger holds.
 */
export const landingMargin = ({ landingFactor, surface }: RunwayCase): number =>
  Math.max(1, landingFactor * (surface ? surface.bareFactor / surface.factor : 1));

export function describeLandingFactor(runway: RunwayCase): string | undefined {
  if (runway.landingFactor === 1) return undefined;
  const named = `Landing factor × ${Number(runway.landingFactor.toFixed(2))}`;
  return landingMargin(runway) > 1 ? named : `${named} is within the code’s own`;
}

/** The distances of which the longest must fit the runway. */
export function termsOf(sheet: Worksheet, runway: RunwayCase): Term[] {
  if (runway.use === 'landing') {
    return [{ kind: 'landing', name: 'the landing distance', factor: landingMargin(runway) }];
  }
  const rule = ruleOf(sheet, runway);
  if (rule !== 'fieldLength' || !hasOwnFieldLength(sheet, runway)) return TERMS[rule];
  return [OWN_FIELD_LENGTH, ...TERMS[rule].filter(({ kind }) => !sheet.isModelled(kind, runway))];
}

export interface RequiredLength {
  requiredFt: number;
  governing: Term;
  distances: Partial<Record<DistanceKind, Distance>>;
}

/** What the runway must hold under the aircraft's takeoff rule or landing factor. */
export function requiredLength(
  sheet: Worksheet,
  runway: RunwayCase,
  weightLb: number,
): Result<RequiredLength> {
  const terms = termsOf(sheet, runway);
  const required: RequiredLength = { requiredFt: 0, governing: terms[0]!, distances: {} };
  for (const term of terms) {
    const read = readDistance(sheet, term.kind, runway, weightLb);
    if (!read.success) return read;
    required.distances[term.kind] = read.data;
    const ft = read.data.distanceFt * term.factor;
    if (ft <= required.requiredFt) continue;
    required.requiredFt = ft;
    required.governing = term;
  }
  return ok(required);
}

/** What that length is called. */
export function requiredName(sheet: Worksheet, runway: RunwayCase): string {
  if (runway.use === 'landing') {
    return landingMargin(runway) > 1 ? 'Factored landing distance' : 'Landing distance';
  }
  return ruleOf(sheet, runway) === 'fieldLength' ? 'Takeoff field length' : 'Takeoff runway needed';
}
