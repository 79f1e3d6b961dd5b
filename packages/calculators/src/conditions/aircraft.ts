import { isaDeviationC } from '@turboprop/aero';
import type { FlagCode } from '@turboprop/domain';
import { asShown, type Figure } from '../core/answer.ts';
import { FIGURE } from '../core/figures.ts';
import { choice, ifCharted, number, toggle } from '../core/input.ts';
import type { Worksheet } from '../core/worksheet.ts';
import type { Air } from './atmosphere.ts';

export const WEIGHT = number('weightLb', 'Weight', 'weight', { positive: true, carry: 'weight' });
/** A takeoff never starts from the lighter weight of a later phase. */
export const TAKEOFF_WEIGHT = {
  ...WEIGHT,
  carry: 'takeoff.weight',
  passesTo: ['takeoff.weight', 'weight'],
};
export const WEIGHT_IF_CHARTED = ifCharted(WEIGHT);
export const ANTI_ICE = toggle('antiIce', 'Engine anti-ice', { carry: 'antiIce' });

export const FLAP_LABELS = { up: 'Up', approach: 'Approach', down: 'Down' };
export const FLAP_WORDS = { up: 'flaps up', approach: 'approach flap', down: 'flaps down' };

export const TAKEOFF_FLAPS = choice(
  'flaps',
  'Flaps',
  { approach: FLAP_LABELS.approach, up: FLAP_LABELS.up },
  { carry: 'takeoff.flaps' },
);
export const LANDING_FLAPS = choice(
  'flaps',
  'Flaps',
  { down: FLAP_LABELS.down, up: FLAP_LABELS.up },
  { carry: 'landing.flaps' },
);

/** A unit conversion can leave a figure this far past the limit that it stands on. */
const DUST = 1e-6;

export const exceeds = (value: number, limit: number): boolean => value > limit + DUST;

/** Raises a red flag, and returns true, when the weight is above the named limit. */
export function flagOverweight(
  sheet: Worksheet,
  weightLb: number,
  { code, name, limit }: { code: FlagCode; name: string; limit: Figure },
): boolean {
  if (!exceeds(weightLb, limit.value)) return false;
  const excess = sheet.show(FIGURE.excessWeight(weightLb - asShown(limit, sheet.units)));
  sheet.flag('danger', code, `Weight is ${excess} above the ${name} of ${sheet.show(limit)}.`);
  return true;
}

export const checkTakeoffWeight = (sheet: Worksheet, weightLb: number) =>
  flagOverweight(sheet, weightLb, {
    code: 'aboveMaxTakeoffWeight',
    name: 'maximum takeoff weight',
    limit: FIGURE.structuralWeight(sheet.airframe.limits.takeoffLb),
  });

export const checkLandingWeight = (sheet: Worksheet, weightLb: number) =>
  flagOverweight(sheet, weightLb, {
    code: 'aboveMaxLandingWeight',
    name: 'maximum landing weight',
    limit: FIGURE.structuralWeight(sheet.airframe.limits.landingLb),
  });

/** The highest ISA deviation that the aircraft may be flown in at this altitude. */
export function isaLimitC({ airframe }: Worksheet, pressureAltitudeFt: number): number {
  const bands = airframe.temperatureLimits;
  return (bands.find((band) => pressureAltitudeFt <= band.upToFt) ?? bands.at(-1)!).isaDevC;
}

/** A chart may run past the aircraft's operating limits. */
export function checkOperatingLimits(sheet: Worksheet, { pressureAltitudeFt, oatC }: Air): void {
  const limitC = isaLimitC(sheet, pressureAltitudeFt);
  if (exceeds(isaDeviationC(pressureAltitudeFt, oatC), limitC)) {
    const limit = sheet.show(FIGURE.isaDeviation(limitC));
    sheet.flag('danger', 'tooHot', `Hotter than the limit of ISA ${limit} at this altitude.`);
  }
  const { ceilingFt } = sheet.airframe;
  if (pressureAltitudeFt > ceilingFt) {
    const limit = sheet.show(FIGURE.altitude(ceilingFt));
    sheet.flag('danger', 'tooHigh', `Above the maximum operating altitude of ${limit}.`);
  }
}

export function checkIcingSpeed(sheet: Worksheet, iasKt: number, antiIce: boolean): void {
  const { leastIcingKt } = sheet.airframe.speeds;
  if (!antiIce || !exceeds(leastIcingKt, iasKt)) return;
  const [speed, least] = [iasKt, leastIcingKt].map(FIGURE.speed).map(sheet.show);
  sheet.flag(
    'caution',
    'belowIcingSpeed',
    `${speed} is below the least speed for sustained icing, ${least}.`,
  );
}
