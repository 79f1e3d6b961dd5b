import { formatLevel } from '@turboprop/aero';
import type { CruiseChoice, UnitPrefs } from '@turboprop/domain';
import {
  compareLevels,
  describeComparison,
  neighboursOf,
  SCORE_PARTS,
  type Ranking,
  type ScorePart,
} from '@turboprop/planner';
import { DataTable } from '../../components/data-table.tsx';
import { Section } from '../../components/layout.tsx';
import { Words } from '../../components/words.tsx';
import { isSameChoice, scoreChange } from './figures.ts';
import { ScoreChart } from './score-chart.tsx';

interface WhyBestProps {
  ranking: Ranking;
  choice: CruiseChoice | undefined;
  units: UnitPrefs;
}

/** The best level against its neighbours, and against the pilot's choice. */
export function WhyBest({ ranking, choice, units }: WhyBestProps) {
  const [best, ...others] = ranking.options;
  if (!best || others.length === 0) return null;
  const neighbours = neighboursOf(ranking);
  const rivals = others
    .filter((flight) => neighbours.includes(flight) || isSameChoice(flight, choice))
    .sort((a, b) => a.altitudeFt - b.altitudeFt);
  const comparisons = rivals.map((flight) => compareLevels(best, flight));

  return (
    <Section label={`Why ${formatLevel(best.altitudeFt)} wins`}>
      <ScoreChart options={ranking.options} choice={choice} />
      <Words size="small">Hollow points are in the wrong direction or need RVSM.</Words>
      <DataTable
        columns={[
          { title: 'Score added by', flex: 1.8 },
          ...rivals.map((flight) => ({ title: formatLevel(flight.altitudeFt) })),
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
        <Words key={flight.altitudeFt}>{describeComparison(best, flight, units)}</Words>
      ))}
    </Section>
  );
}
