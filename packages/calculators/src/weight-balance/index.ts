export * from './balance-table.ts';
export * from './balance.ts';
export * from './envelope-chart.ts';
export { POINT_LABELS, POINT_NAMES } from './limits.ts';
export {
  CONFIRM_SEAT_ABOVE_LB,
  baggageLb,
  hasPilot,
  loadingOf,
  sameLoad,
  seatLoad,
  totalLb,
  withBaggage,
  withFuel,
  withSeat,
  withoutItem,
  type Compartment,
} from './loading.ts';
export * from './request.ts';
export * from './templates.ts';
export * from './configuration.ts';
export * from './fix/fix-load.ts';
export * from './room.ts';
