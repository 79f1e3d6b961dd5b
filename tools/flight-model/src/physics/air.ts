import {
  casToTas,
  FT_PER_NM,
  isaTempC,
  pressureRatio,
  speedOfSoundKt,
  tasToCas,
  temperatureRatio,
} from '@turboprop/aero';

export const FPS_PER_KT = FT_PER_NM / 3600;
export const GRAVITY_FPS2 = 32.174;
export const SEA_LEVEL_SLUG_PER_CU_FT = 0.002_376_9;

export interface Air {
  altitudeFt: number;
  oatC: number;
  /** Pressure, temperature and density as shares of the standard at sea level. */
  delta: number;
  theta: number;
  sigma: number;
  soundKt: number;
}

export function airAt(altitudeFt: number, oatC: number): Air {
  const delta = pressureRatio(altitudeFt);
  const theta = temperatureRatio(oatC);
  return { altitudeFt, oatC, delta, theta, sigma: delta / theta, soundKt: speedOfSoundKt(oatC) };
}

export const isaAir = (altitudeFt: number, isaDevC: number): Air =>
  airAt(altitudeFt, isaTempC(altitudeFt) + isaDevC);

export const warmer = (air: Air, byC: number): Air =>
  byC === 0 ? air : airAt(air.altitudeFt, air.oatC + byC);

export const trueKt = (air: Air, casKt: number): number =>
  casToTas(casKt, air.altitudeFt, air.oatC);

export const calibratedKt = (air: Air, tasKt: number): number =>
  tasToCas(tasKt, air.altitudeFt, air.oatC);

export const dynamicPressurePsf = (air: Air, tasKt: number): number =>
  0.5 * SEA_LEVEL_SLUG_PER_CU_FT * air.sigma * (tasKt * FPS_PER_KT) ** 2;
