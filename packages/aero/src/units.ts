import {
  KG_PER_LB,
  L_PER_US_GAL,
  M_PER_FT,
  M_PER_NM,
  PA_PER_INHG,
  PA_PER_PSI,
} from './constants.ts';

/** The size of each unit in the base unit of its dimension. */
export const UNIT_SIZES = {
  weight: { lb: 1, kg: 1 / KG_PER_LB },
  length: {
    ft: 1,
    m: 1 / M_PER_FT,
    in: 1 / 12,
    cm: 0.01 / M_PER_FT,
    nm: M_PER_NM / M_PER_FT,
    sm: 5280,
    km: 1000 / M_PER_FT,
  },
  speed: {
    kt: 1,
    mph: (5280 * M_PER_FT) / M_PER_NM,
    'km/h': 1000 / M_PER_NM,
    'm/s': 3600 / M_PER_NM,
    'ft/min': (60 * M_PER_FT) / M_PER_NM,
  },
  pressure: { inHg: 1, hPa: 100 / PA_PER_INHG, psi: PA_PER_PSI / PA_PER_INHG },
  volume: { 'US gal': 1, L: 1 / L_PER_US_GAL, 'imp gal': 4.546_09 / L_PER_US_GAL },
  time: { min: 1, h: 60, s: 1 / 60 },
  temperature: { C: 1, F: 5 / 9 },
  temperatureDifference: { C: 1, F: 5 / 9 },
} as const;

export type Dimension = keyof typeof UNIT_SIZES;
export type UnitOf<D extends Dimension> = keyof (typeof UNIT_SIZES)[D] & string;

export function convert<D extends Dimension>(
  dimension: D,
  value: number,
  from: UnitOf<D>,
  to: UnitOf<D>,
): number {
  if (from === to) return value;
  const sizes: Record<string, number> = UNIT_SIZES[dimension];
  const zero = (unit: string) => (dimension === 'temperature' && unit === 'F' ? 32 : 0);
  return ((value - zero(from)) * sizes[from]!) / sizes[to]! + zero(to);
}
