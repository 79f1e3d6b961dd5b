import { pressureRatio, speedOfSoundKt } from './atmosphere.ts';
import { KELVIN } from './constants.ts';

const SEA_LEVEL_SOUND_KT = speedOfSoundKt(15);

/** Subsonic impact pressure over static pressure, and its inverse. */
const impactRatio = (mach: number): number => (1 + 0.2 * mach * mach) ** 3.5 - 1;
const machOfImpact = (ratio: number): number => Math.sqrt(5 * ((ratio + 1) ** (1 / 3.5) - 1));

export const casToMach = (casKt: number, pressureAltitudeFt: number): number =>
  machOfImpact(impactRatio(casKt / SEA_LEVEL_SOUND_KT) / pressureRatio(pressureAltitudeFt));

export const machToCas = (mach: number, pressureAltitudeFt: number): number =>
  SEA_LEVEL_SOUND_KT * machOfImpact(impactRatio(mach) * pressureRatio(pressureAltitudeFt));

export const machToEas = (mach: number, pressureAltitudeFt: number): number =>
  SEA_LEVEL_SOUND_KT * mach * Math.sqrt(pressureRatio(pressureAltitudeFt));

export const casToTas = (casKt: number, pressureAltitudeFt: number, oatC: number): number =>
  casToMach(casKt, pressureAltitudeFt) * speedOfSoundKt(oatC);

export const tasToCas = (tasKt: number, pressureAltitudeFt: number, oatC: number): number =>
  machToCas(tasKt / speedOfSoundKt(oatC), pressureAltitudeFt);

/** Takes the ram rise out of a probe's reading. `recovery` is the share of it that the probe feels. */
export const staticTempC = (indicatedC: number, mach: number, recovery: number): number =>
  (indicatedC + KELVIN) / (1 + 0.2 * recovery * mach * mach) - KELVIN;
