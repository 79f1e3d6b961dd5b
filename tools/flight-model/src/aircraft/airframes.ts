import { variantSchema, type Airframe, type Variant } from '@turboprop/domain';
import { z } from 'zod';
import { readCsv } from '../csv.ts';

const FUEL_MOMENTS = readCsv(
  new URL('fuel-moments.csv', import.meta.url),
  z.object({ variant: variantSchema, fuel_lb: z.number(), moment_lb_in: z.number() }),
);

const fuelMoments = (variant: Variant) =>
  FUEL_MOMENTS.filter((row) => row.variant === variant).map((row) => ({
    fuelLb: row.fuel_lb,
    momentLbIn: row.moment_lb_in,
  }));

const CEILING_FT = 35_000;
const TEMPERATURE_LIMITS = [
  { upToFt: 25_000, isaDevC: 37 },
  { upToFt: CEILING_FT, isaDevC: 31 },
];

/**
 * Published limits and loading data. A's ramp weight, taxi fuel, temperature limits, cabin limit,
 * icing speed and demonstrated crosswind are assumed.
 */
export const AIRFRAMES: Record<Variant, Airframe> = {
  A: {
    variant: 'A',
    limits: {
      rampLb: 15_100,
      takeoffLb: 15_000,
      landingLb: 15_000,
      zeroFuelLb: 12_500,
      usableFuelLb: 3611,
    },
    envelope: [
      { weightLb: 7000, armIn: 191.4 },
      { weightLb: 11_800, armIn: 191.4 },
      { weightLb: 15_000, armIn: 199.4 },
      { weightLb: 15_000, armIn: 208 },
      { weightLb: 7000, armIn: 208 },
    ],
    fuelMoments: fuelMoments('A'),
    compartments: [
      { zone: 'aftBaggage', label: 'Aft baggage', armIn: 359, maxLb: 550 },
      { zone: 'wingLockers', label: 'Wing lockers', armIn: 220, maxLb: 600 },
    ],
    mac: { leadingEdgeIn: 186.01, lengthIn: 69.43 },
    taxiFuelLb: 100,
    ceilingFt: CEILING_FT,
    temperatureLimits: TEMPERATURE_LIMITS,
    cabin: { differentialPsi: 6.5, limitPsi: 6.6 },
    fullTorqueFtLb: 3200,
    speeds: { vmoKt: 263, mmo: 0.58, vmcaKt: 94, vyseKt: 125, leastIcingKt: 140 },
    demonstratedCrosswindKt: 20,
    climbSchedule: [
      { upToFt: 10_000, iasKt: 170 },
      { upToFt: 15_000, iasKt: 160 },
      { upToFt: 20_000, iasKt: 150 },
      { upToFt: 25_000, iasKt: 140 },
      { upToFt: 30_000, iasKt: 130 },
      { upToFt: CEILING_FT, iasKt: 120 },
    ],
  },
  B: {
    variant: 'B',
    limits: {
      rampLb: 12_590,
      takeoffLb: 12_500,
      landingLb: 12_500,
      zeroFuelLb: 11_000,
      usableFuelLb: 3645,
    },
    envelope: [
      { weightLb: 7000, armIn: 181 },
      { weightLb: 11_279, armIn: 181 },
      { weightLb: 12_500, armIn: 185 },
      { weightLb: 12_500, armIn: 196.4 },
      { weightLb: 7000, armIn: 196.4 },
    ],
    fuelMoments: fuelMoments('B'),
    compartments: [{ zone: 'aftBaggage', label: 'Aft baggage', armIn: 325, maxLb: 550 }],
    mac: { leadingEdgeIn: 171.23, lengthIn: 70.41 },
    taxiFuelLb: 90,
    ceilingFt: CEILING_FT,
    temperatureLimits: TEMPERATURE_LIMITS,
    cabin: { differentialPsi: 6.5, limitPsi: 6.6 },
    fullTorqueFtLb: 2230,
    speeds: { vmoKt: 259, mmo: 0.52, vmcaKt: 86, vyseKt: 121, leastIcingKt: 140 },
    demonstratedCrosswindKt: 25,
    climbSchedule: [
      { upToFt: 10_000, iasKt: 160 },
      { upToFt: 20_000, iasKt: 140 },
      { upToFt: 25_000, iasKt: 130 },
      { upToFt: CEILING_FT, iasKt: 120 },
    ],
  },
};
