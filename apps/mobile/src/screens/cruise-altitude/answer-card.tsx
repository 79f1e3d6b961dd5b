import { formatDuration, formatQuantity } from '@turboprop/aero';
import { gravestFirst } from '@turboprop/domain';
import {
  describeBadge,
  describeChange,
  describeChoice,
  levelName,
  tripSources,
  type Flight,
  type Trip,
} from '@turboprop/planner';
import { sourceLabel } from '@turboprop/tables';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Stat } from '../../components/figures.tsx';
import { Card, Row, Stack } from '../../components/layout.tsx';
import { Words } from '../../components/words.tsx';
import { isSameChoice } from './figures.ts';
import { LevelTags } from './level-tags.tsx';
import type { LevelProps } from './tool-props.ts';

function labelOf({ survey }: Trip, { altitudeFt }: Flight): string {
  if (!survey.aloft) return survey.airspace.metric.length > 0 ? 'Best level' : 'Level to file';
  if (altitudeFt === survey.departureFt) return 'Stay at';
  return altitudeFt > survey.departureFt ? 'Climb to' : 'Descend to';
}

/** What the figures rest on, in a line or two. Red flags stand above the card. */
export function Footnotes({ trip, ranking }: Pick<LevelProps, 'trip' | 'ranking'>) {
  const flags = gravestFirst(ranking.flags);
  const notes = flags.filter(({ level }) => level === 'note').map(({ message }) => message);
  return (
    <Stack style={styles.footnotes}>
      {flags
        .filter(({ level }) => level === 'caution')
        .map(({ message }) => (
          <Words key={message} size="small" tone="caution">
            {message}
          </Words>
        ))}
      <Words size="small">{[...notes, ...tripSources(trip).map(sourceLabel)].join(' · ')}</Words>
    </Stack>
  );
}

interface AnswerCardProps extends LevelProps {
  lead: Flight;
  action?: ReactNode;
}

/** The level to file or, in flight, the level to ask for. */
export function AnswerCard({ trip, ranking, choice, lead, action }: AnswerCardProps) {
  const { survey, units } = trip;
  const fuel = (lb: number, round: 'up' | 'down') => formatQuantity(lb, 'weight', units, { round });
  const why = useMemo(
    () => (survey.aloft ? describeChange(trip, ranking) : describeBadge(ranking, trip)),
    [survey, trip, ranking],
  );
  return (
    <Card>
      <Stack gap="sm">
        <Row wrap style={styles.spread}>
          <Stat hero label={labelOf(trip, lead)} value={levelName(survey, lead.altitudeFt)} />
          <Stack style={styles.figures}>
            <Words size="heading">{`${formatDuration(lead.timeMin)} · ${fuel(lead.fuelLb, 'up')}`}</Words>
            <Words size="small">{`Lands with ${fuel(lead.landingFuelLb, 'down')}`}</Words>
            <Words size="small">{`${fuel(lead.marginLb, 'down')} to spare`}</Words>
          </Stack>
        </Row>
        {lead.tags.length > 0 && (
          <Row wrap gap="xs">
            <LevelTags flight={lead} trip={trip} />
          </Row>
        )}
        {why && <Words>{why}</Words>}
        {choice && !isSameChoice(lead, choice) && (
          <Words size="strong">{`You chose ${describeChoice(choice, survey)}.`}</Words>
        )}
        {action}
        <Footnotes trip={trip} ranking={ranking} />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  spread: { justifyContent: 'space-between', alignItems: 'flex-end', rowGap: 0 },
  figures: { flexShrink: 1, gap: 0, paddingBottom: 4 },
  footnotes: { gap: 0 },
});
