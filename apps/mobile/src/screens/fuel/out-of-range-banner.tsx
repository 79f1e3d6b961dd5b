import { setCruise } from '@turboprop/flight-plan';
import { describeOutOfRange, requiredFuel, type OutOfRange } from '@turboprop/planner';
import { useMemo } from 'react';
import { Banner } from '../../components/banner.tsx';
import type { FuelProps } from './fuel-props.ts';

export function OutOfRangeBanner({ plan, onEdit, trip, need }: FuelProps & { need: OutOfRange }) {
  const reachesSlowly = useMemo(
    () => requiredFuel({ ...trip, cruise: { ...trip.cruise, mode: 'range' } }).status === 'solved',
    [trip],
  );
  const slowDown = {
    label: 'Use maximum range power',
    onPress: () => onEdit(setCruise({ mode: 'range' })),
  };
  return (
    <Banner
      tone="danger"
      {...describeOutOfRange(need, trip.units)}
      action={reachesSlowly && plan.cruise.mode !== 'range' ? slowDown : undefined}
    />
  );
}
