import {
  isGrass,
  ok,
  outsideChart,
  SURFACE_FACTORS,
  SURFACE_NAMES,
  surfaceFactor,
  wetted,
  type Result,
  type RunwayCondition,
  type RunwayPolicy,
  type RunwayUse,
  type SurfaceFactorName,
} from '@turboprop/domain';
import type { Notes } from '../core/worksheet.ts';

/** What a surface does to the distance on a dry, paved runway. */
export interface SurfaceEffect {
  name: string;
  factor: number;
  raised: boolean;
  /** A runway condition code's factor has a margin in it. This is the factor without one. */
  bareFactor: number;
}

const WET_CODE = 5;
const FACTOR_NAMES = { wet: 'Wet', dryGrass: 'DryGrass', wetGrass: 'WetGrass' } as const;

/** Nothing for a dry, paved runway, and a refusal where there is no factor. */
export function surfaceEffectOf(
  use: RunwayUse,
  { surface: given, conditionCode: code }: RunwayCondition,
  policy: RunwayPolicy | undefined,
): Result<SurfaceEffect | undefined> {
  const refuse = (detail: string, input = 'surface') => outsideChart(detail, { input });
  if (given === 'unpaved') {
    return refuse('The runway is unpaved. If it is grass, choose dry or wet grass.');
  }
  if (code === 0) return refuse('Runway condition code 0 means no braking.', 'conditionCode');
  const contaminated = given === 'contaminated' || (code ?? 6) < WET_CODE;
  if (contaminated && use === 'takeoff') {
    const input = given === 'contaminated' ? 'surface' : 'conditionCode';
    return refuse('The runway is contaminated; no takeoff is charted for that.', input);
  }
  if (contaminated && code === undefined) {
    return refuse('The runway is contaminated: give its runway condition code.', 'conditionCode');
  }

  const effect = (factorName: SurfaceFactorName, name: string): SurfaceEffect => {
    const factor = surfaceFactor(factorName, policy);
    return { name, factor, bareFactor: factor, raised: factor > SURFACE_FACTORS[factorName] };
  };
  const surface = given === 'contaminated' ? 'wet' : (code ?? 6) < 6 ? wetted(given) : given;
  const own =
    surface === 'wet' || isGrass(surface)
      ? effect(
          `${use}${FACTOR_NAMES[surface as keyof typeof FACTOR_NAMES]}`,
          SURFACE_NAMES[surface],
        )
      : undefined;
  if (use === 'takeoff' || code === undefined) return ok(own);
  const coded = effect(`landingCode${code}` as SurfaceFactorName, `Runway condition code ${code}`);
  const bareFactor = own?.factor ?? 1;
  return ok(own && bareFactor > coded.factor ? own : { ...coded, bareFactor });
}

export function flagSurface(notes: Notes, effect: SurfaceEffect | undefined): void {
  if (!effect) return;
  const { name, factor, bareFactor, raised } = effect;
  const basis = raised ? 'as raised for this aircraft' : 'an advisory factor';
  if (name === SURFACE_NAMES.wet) {
    notes.flag('caution', 'wetRunway', `Wet runway: the dry distance × ${factor}, ${basis}.`);
    return;
  }
  const margin = bareFactor === factor ? '' : ', margin included';
  const source = raised ? basis : `${basis} from a second-hand source`;
  const message = `${name}: the dry, paved distance × ${factor}${margin}, ${source}.`;
  notes.flag('caution', 'surfaceFactor', message);
}
