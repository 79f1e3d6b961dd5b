import { KELVIN, M_PER_FT, MPS_PER_KT, PA_PER_INHG, PA_PER_PSI } from './constants.ts';

/** The ICAO standard atmosphere, up to 20 km. */
const SEA_LEVEL_K = 288.15;
const SEA_LEVEL_PA = 101_325;
const GRAVITY = 9.806_65;
const GAS_CONSTANT = 287.052_87;
const HEAT_RATIO = 1.4;
const LAPSE_K_PER_M = 0.0065;
const LAPSE_K_PER_FT = LAPSE_K_PER_M * M_PER_FT;
const TROPOPAUSE_FT = 11_000 / M_PER_FT;
const TROPOPAUSE_K = SEA_LEVEL_K - LAPSE_K_PER_FT * TROPOPAUSE_FT;
const EXPONENT = GRAVITY / (GAS_CONSTANT * LAPSE_K_PER_M);
const SCALE_HEIGHT_FT = (GAS_CONSTANT * TROPOPAUSE_K) / GRAVITY / M_PER_FT;

export const isaTempC = (pressureAltitudeFt: number): number =>
  15 - LAPSE_K_PER_FT * (pressureAltitudeFt < TROPOPAUSE_FT ? pressureAltitudeFt : TROPOPAUSE_FT);

export const isaDeviationC = (pressureAltitudeFt: number, oatC: number): number =>
  oatC - isaTempC(pressureAltitudeFt);

/** Absolute temperature as a share of the standard at sea level (θ). */
export const temperatureRatio = (oatC: number): number => (oatC + KELVIN) / SEA_LEVEL_K;

/** Static pressure as a share of the standard at sea level (δ). */
export function pressureRatio(pressureAltitudeFt: number): number {
  const aboveTropopauseFt = Math.max(0, pressureAltitudeFt - TROPOPAUSE_FT);
  return (
    temperatureRatio(isaTempC(pressureAltitudeFt)) ** EXPONENT *
    Math.exp(-aboveTropopauseFt / SCALE_HEIGHT_FT)
  );
}

/** Density as a share of the standard at sea level (σ). */
export const densityRatio = (pressureAltitudeFt: number, oatC: number): number =>
  pressureRatio(pressureAltitudeFt) / temperatureRatio(oatC);

export const pressurePa = (pressureAltitudeFt: number): number =>
  SEA_LEVEL_PA * pressureRatio(pressureAltitudeFt);

export const speedOfSoundKt = (oatC: number): number =>
  Math.sqrt(HEAT_RATIO * GAS_CONSTANT * (oatC + KELVIN)) / MPS_PER_KT;

/** The standard altitude of a ratio that goes with θ to the power `exponent`. */
function altitudeOfRatio(ratio: number, exponent: number): number {
  const atTropopause = (TROPOPAUSE_K / SEA_LEVEL_K) ** exponent;
  return ratio >= atTropopause
    ? (SEA_LEVEL_K * (1 - ratio ** (1 / exponent))) / LAPSE_K_PER_FT
    : TROPOPAUSE_FT + SCALE_HEIGHT_FT * Math.log(atTropopause / ratio);
}

export const altitudeOfPressureFt = (pa: number): number =>
  altitudeOfRatio(pa / SEA_LEVEL_PA, EXPONENT);

/** An altimeter's setting shifts its whole scale by the standard altitude of that pressure. */
export const fieldPressureAltitudeFt = (elevationFt: number, altimeterInHg: number): number =>
  elevationFt + altitudeOfPressureFt(altimeterInHg * PA_PER_INHG);

/** For dry air. */
export const densityAltitudeFt = (pressureAltitudeFt: number, oatC: number): number =>
  altitudeOfRatio(densityRatio(pressureAltitudeFt, oatC), EXPONENT - 1);

/** Negative where the differential could hold the cabin below sea level. */
export const cabinAltitudeFt = (pressureAltitudeFt: number, differentialPsi: number): number =>
  altitudeOfPressureFt(pressurePa(pressureAltitudeFt) + differentialPsi * PA_PER_PSI);
