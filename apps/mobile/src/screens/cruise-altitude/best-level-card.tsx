import { formatDuration, formatQuantity } from '@turboprop/aero';
import type { CruiseChoice } from '@turboprop/domain';
import {
  describeBadge,
  levelName,
  describeHeldLow,
  describeLead,
  fallbacksOf,
  findHeldLow,
  tripSources,
  type Flight,
  type Ranking,
  type Trip,
} from '@turboprop/planner';
import { sourceLabel } from '@turboprop/tables';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { DataTable } from '../../components/data-table.tsx';
import { Stat } from '../../components/figures.tsx';
import { Card, Row, Stack } from '../../components/layout.tsx';
import { Words } from '../../components/words.tsx';
import { ChooseAction } from './choose-action.tsx';
import { fuelLeft, fuelUsed, isSameChoice } from './figures.ts';
import { LevelTags } from './level-tags.tsx';

interface BestLevelCardProps {
  trip: Trip;
  ranking: Ranking;
  best: Flight;
  choice: CruiseChoice | undefined;
  onChoose: (flight: Flight) => void;
}

/** The best level, why it is best, and what it costs if ATC says no. */
export function BestLevelCard({ trip, ranking, best, choice, onChoose }: BestLevelCardProps) {
  const badge = describeBadge(ranking, trip);
  const { units } = trip;
  const held = useMemo(() => findHeldLow(trip, ranking), [trip, ranking]);
  const fallbacks = fallbacksOf(ranking);
  const burn = fuelUsed(best.fuelLb, units);
  const left = fuelLeft(best.landingFuelLb, units);
  const chooser = (flight: Flight) => (
    <ChooseAction
      name={levelName(trip.survey, flight.altitudeFt)}
      chosen={isSameChoice(flight, choice)}
      onPress={() => onChoose(flight)}
    />
  );

  return (
    <Card>
      <Row wrap style={styles.spread}>
        <Stat hero label="Level to file" value={levelName(trip.survey, best.altitudeFt)} />
        <Stack gap="xs" style={styles.figures}>
          <Words size="heading">
            {formatDuration(best.timeMin)} · {burn.value} {burn.unit}
          </Words>
          <Words size="small">
            Lands with {left.value} {left.unit}
          </Words>
        </Stack>
      </Row>
      {best.tags.length > 0 && (
        <Row wrap gap="xs">
          <LevelTags trip={trip} flight={best} />
        </Row>
      )}
      <Words>{describeLead(ranking, trip)}</Words>
      {chooser(best)}
      {badge && <Words>{badge}</Words>}
      <Stack gap="xs">
        {fallbacks.length > 0 && (
          <DataTable
            columns={[
              { title: 'If ATC says no', flex: 1.4 },
              ...['Time', 'Fuel', 'To spare'].map((title) => ({ title })),
            ]}
            rows={fallbacks.map((flight) => ({
              cells: [
                levelName(trip.survey, flight.altitudeFt),
                formatQuantity(flight.timeMin - best.timeMin, 'time', units, { signed: true }),
                formatQuantity(flight.fuelLb - best.fuelLb, 'weight', units, { signed: true }),
                formatQuantity(flight.marginLb, 'weight', units, { round: 'down' }),
              ],
            }))}
          />
        )}
        <Words size="small">{describeHeldLow(held, trip)}</Words>
        <Words size="small" tone="caution">
          {tripSources(trip).map(sourceLabel).join(' · ')}
        </Words>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  spread: { justifyContent: 'space-between', alignItems: 'flex-end' },
  figures: { flexShrink: 1 },
});
