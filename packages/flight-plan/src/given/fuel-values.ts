import { DAY_MS } from '@turboprop/aero';
import { withEnd } from './end-values.ts';
import { givenValue, type GivenValue } from './given-value.ts';

const priceAt = (side: 'departure' | 'arrival') =>
  givenValue<number>({
    name: `${side}.fuelPrice`,
    step: 'cruise',
    label: (plan) => `the fuel price at ${plan[side]?.airport.icao}`,
    read: (plan) => plan[side]?.fuelPricePerGal,
    write: (plan, fuelPricePerGal) => withEnd(plan, side, { fuelPricePerGal }),
    subject: (plan) => ({ place: plan[side]?.airport.icao }),
  });

export const FUEL_VALUES: GivenValue[] = [
  priceAt('departure'),
  priceAt('arrival'),
  givenValue<number>({
    name: 'inTanks',
    step: 'cruise',
    label: () => 'the fuel in the tanks',
    read: ({ inTanksLb }) => inTanksLb,
    write: (plan, inTanksLb) => ({ ...plan, inTanksLb }),
    subject: ({ aircraft, departure, etd }) => ({
      place: `${aircraft.id} ${departure?.airport.icao}`,
      at: etd,
    }),
    // It outlasts a night stop. After longer, the aircraft may have flown.
    holdsMs: DAY_MS,
  }),
];
