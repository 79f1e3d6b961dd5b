import { formatNumber } from '@turboprop/aero';
import type { UnitPrefs } from '@turboprop/domain';
import {
  describeModes,
  isFileable,
  levelName,
  type Advice,
  type Ranking,
  type Trip,
} from '@turboprop/planner';
import { DataTable } from '../../components/data-table.tsx';
import { Fold } from '../../components/list-row.tsx';
import { Words } from '../../components/words.tsx';
import { fuelUsed, hoursAndMinutes, MODE_LABELS } from './figures.ts';

function cellOf(
  { options, excluded, toFile }: Ranking,
  altitudeFt: number,
  units: UnitPrefs,
): string {
  const flight = options.find((each) => each.altitudeFt === altitudeFt);
  if (!flight) {
    const { kind } = excluded.find((level) => level.altitudeFt === altitudeFt) ?? {};
    return kind === 'fuel' ? 'Short of fuel' : 'Excluded';
  }
  const mark = flight === toFile ? 'File ' : '';
  return `${hoursAndMinutes(flight.timeMin)} · ${fuelUsed(flight.fuelLb, units).value}\n${mark}${formatNumber(flight.score)}`;
}

function ModeTable({ modes, trip }: { modes: Advice['modes']; trip: Trip }) {
  const { units } = trip;
  const flights = modes.flatMap(({ ranking }) => ranking.options.filter(isFileable));
  const altitudes = [...new Set(flights.map((flight) => flight.altitudeFt))].sort((a, b) => b - a);
  if (altitudes.length === 0) return null;
  return (
    <>
      <Words size="small">{`Each level shows its time (h:min) and fuel (${units.weight}), with its score under them.`}</Words>
      <DataTable
        columns={[
          { title: 'Level', flex: 0.72 },
          ...modes.map(({ mode }) => ({ title: MODE_LABELS[mode] })),
        ]}
        rows={altitudes.map((altitudeFt) => ({
          strong: modes.some(({ ranking }) => ranking.toFile?.altitudeFt === altitudeFt),
          cells: [
            levelName(trip.survey, altitudeFt),
            ...modes.map(({ ranking }) => cellOf(ranking, altitudeFt, units)),
          ],
        }))}
      />
    </>
  );
}

/** Every level that can be filed, in all three power modes. */
export function ModeComparison({ modes, trip }: { modes?: Advice['modes']; trip: Trip }) {
  return (
    <Fold title="All three power modes" detail={modes ? describeModes(modes, trip) : 'Comparing…'}>
      {modes && <ModeTable modes={modes} trip={trip} />}
    </Fold>
  );
}
