export * from './balance-table.ts';
export * from './balance.ts';
export * from './envelope-chart.ts';
export {
  exceedancesOf,
  fuelLimitName,
  maxFuelLb,
  maxWeights,
  POINT_LABELS,
  POINT_NAMES,
  weightLimitName,
} from './limits.ts';
export {
  CONFIRM_SEAT_ABOVE_LB,
  baggageLb,
  hasPilot,
  holdsBaggage,
  loadingOf,
  sameLoad,
  seatLoad,
  totalLb,
  withBaggage,
  withFuel,
  withSeat,
  withoutItem,
  type Compartment,
  type LoadItem,
} from './loading.ts';
export * from './request.ts';
export * from './templates.ts';
export * from './configuration.ts';
export * from './differences.ts';
export * from './fix/fix-load.ts';
export * from './room.ts';
export * from '../core/stepwise.ts';
