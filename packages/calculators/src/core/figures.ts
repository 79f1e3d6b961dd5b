import { formatBearing, type Rounding } from '@turboprop/aero';
import type { Quantity } from '@turboprop/domain';
import { figure } from './answer.ts';

const shown = (quantity: Quantity, rounding?: Rounding) => (value: number) =>
  figure(value, quantity, rounding);

/** How each kind of figure is rounded for display: once, and toward the safe side. */
export const FIGURE = {
  runwayRequired: shown('runwayLength', { round: 'up', step: 10 }),
  runwayAvailable: shown('runwayLength', { round: 'down' }),
  limitingWeight: shown('weight', { round: 'down', step: 10 }),
  structuralWeight: shown('weight', { round: 'down' }),
  excessWeight: shown('weight', { round: 'up' }),
  fuelRequired: shown('weight', { round: 'up' }),
  /** VREF and stall speeds. */
  leastSpeed: shown('speed', { round: 'up' }),
  gradient: shown('percent', { round: 'down' }),
  gradientPerNm: shown('climbGradient', { round: 'down' }),
  climbRate: shown('verticalSpeed', { round: 'down', step: 10 }),
  ceiling: shown('altitude', { round: 'down', step: 100 }),
  torqueLimit: shown('percent', { round: 'down' }),
  torqueLimitFtLb: shown('torque', { round: 'down', step: 10 }),
  hottest: shown('temperature', { round: 'down' }),
  endurance: shown('time', { round: 'down' }),

  weight: shown('weight'),
  speed: shown('speed'),
  altitude: shown('altitude'),
  distance: shown('distance'),
  time: shown('time'),
  percent: shown('percent'),
  fuelFlow: shown('fuelFlow'),
  temperature: shown('temperature'),
  isaDeviation: shown('temperatureDifference', { signed: true }),
  mach: shown('number', { digits: 3 }),
  /** Three digits, with north as 360. */
  bearing: formatBearing,
};

/** Stands for a side figure that the charts have no answer for. */
export const NOT_CHARTED = 'Not charted';
