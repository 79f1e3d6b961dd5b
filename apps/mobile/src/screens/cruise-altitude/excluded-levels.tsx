import { formatCount } from '@turboprop/aero';
import {
  EXCLUSION_REASONS,
  exclusionDetail,
  levelName,
  type ExcludedLevel,
  type Trip,
} from '@turboprop/planner';
import { StyleSheet } from 'react-native';
import { Grow, Row, Stack } from '../../components/layout.tsx';
import { Fold } from '../../components/list-row.tsx';
import { Words } from '../../components/words.tsx';

interface ExcludedLevelsProps {
  excluded: readonly ExcludedLevel[];
  trip: Trip;
}

export function ExcludedLevels({ excluded, trip }: ExcludedLevelsProps) {
  if (excluded.length === 0) return null;
  const kinds = [...new Set(excluded.map((level) => level.kind))];
  return (
    <Fold
      title={formatCount(excluded.length, 'excluded level', 'excluded levels')}
      detail={kinds.map((kind) => EXCLUSION_REASONS[kind]).join(' · ')}
    >
      {kinds.map((kind) => (
        <Stack key={kind} gap="xs">
          {kinds.length > 1 && <Words size="strong">{EXCLUSION_REASONS[kind]}</Words>}
          {excluded
            .filter((level) => level.kind === kind)
            .map((level) => (
              <Row key={level.altitudeFt} accessible style={styles.row}>
                <Words style={styles.level}>{levelName(trip.survey, level.altitudeFt)}</Words>
                <Grow>
                  <Words tone="note">{exclusionDetail(level, trip)}</Words>
                </Grow>
              </Row>
            ))}
        </Stack>
      ))}
    </Fold>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' }, level: { minWidth: 68 } });
