import { formatQuantity } from '@turboprop/aero';
import { describeHeldLow, fallbacksOf, findHeldLow, levelName } from '@turboprop/planner';
import { useMemo } from 'react';
import { DataTable } from '../../components/data-table.tsx';
import { Fold } from '../../components/list-row.tsx';
import type { LevelProps } from './tool-props.ts';

/** What it costs if ATC does not give the level to file, which the ranking must have. */
export function Fallbacks({ trip, ranking }: LevelProps) {
  const { survey, units } = trip;
  const best = ranking.toFile!;
  const held = useMemo(() => findHeldLow(trip, ranking), [trip, ranking]);
  return (
    <Fold title="If ATC says no" detail={describeHeldLow(held, trip)}>
      <DataTable
        columns={['Level', 'Time', 'Fuel', 'To spare'].map((title) => ({ title }))}
        rows={[best, ...fallbacksOf(ranking)].map((flight) => ({
          strong: flight === best,
          cells: [
            levelName(survey, flight.altitudeFt),
            formatQuantity(flight.timeMin - best.timeMin, 'time', units, { signed: true }),
            formatQuantity(flight.fuelLb - best.fuelLb, 'weight', units, { signed: true }),
            formatQuantity(flight.marginLb, 'weight', units, { round: 'down' }),
          ],
        }))}
      />
    </Fold>
  );
}
