import {
  compareLevels,
  describeComparison,
  describeLead,
  levelName,
  neighboursOf,
  SCORE_PARTS,
  type ScorePart,
} from '@turboprop/planner';
import { DataTable } from '../../components/data-table.tsx';
import { Fold } from '../../components/list-row.tsx';
import { Words } from '../../components/words.tsx';
import { isSameChoice, scoreChange } from './figures.ts';
import type { LevelProps } from './tool-props.ts';

/** The level to file against its neighbours, and against the pilot's choice. */
export function WhyBest({ ranking, choice, trip }: LevelProps) {
  const best = ranking.toFile!;
  const neighbours = neighboursOf(ranking);
  const rivals = ranking.options
    .filter((flight) => flight.score > best.score)
    .filter((flight) => neighbours.includes(flight) || isSameChoice(flight, choice))
    .sort((a, b) => a.altitudeFt - b.altitudeFt);
  if (rivals.length === 0) return null;
  const comparisons = rivals.map((flight) => compareLevels(best, flight));

  return (
    <Fold
      detail={describeLead(ranking, trip)}
      title={`Why ${levelName(trip.survey, best.altitudeFt)} wins`}
    >
      <DataTable
        columns={[
          { title: 'Score added by', flex: 1.8 },
          ...rivals.map((flight) => ({ title: levelName(trip.survey, flight.altitudeFt) })),
        ]}
        rows={[
          ...(Object.keys(SCORE_PARTS) as ScorePart[]).map((part) => ({
            cells: [SCORE_PARTS[part], ...comparisons.map(({ parts }) => scoreChange(parts[part]))],
          })),
          {
            strong: true,
            cells: ['In all', ...comparisons.map(({ score }) => scoreChange(score))],
          },
        ]}
      />
      {rivals.map((flight) => (
        <Words key={flight.altitudeFt}>{describeComparison(best, flight, trip)}</Words>
      ))}
    </Fold>
  );
}
