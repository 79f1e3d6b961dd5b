import { formatInstant, SAMPLE_WEATHER, type FlightReport } from '@turboprop/domain';
import { LEVEL_WORDS } from '@turboprop/report';
import { FlatList, StyleSheet } from 'react-native';
import { Action } from '../../components/action.tsx';
import { Tag } from '../../components/figures.tsx';
import { Card, Stack } from '../../components/layout.tsx';
import { ListRow } from '../../components/list-row.tsx';
import { Screen, screenContent } from '../../components/screen.tsx';
import { Awaiting, EmptyState } from '../../components/states.tsx';
import { useRecords } from '../../hooks/use-records.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { SPACE } from '../../theme/theme.ts';
import { useStale } from './use-stale.ts';

function ReportRow({ report, onPress }: { report: FlightReport; onPress: () => void }) {
  const { title, aircraft, etd, flags, labels, shared } = report;
  const stale = useStale(report);
  const lines = [
    `Departs ${formatInstant(etd)}`,
    aircraft,
    ...labels.filter((label) => label === SAMPLE_WEATHER),
  ];
  return (
    <Card flush>
      <ListRow
        title={title}
        detail={lines.join('\n')}
        trailing={
          <Stack gap="xs" style={styles.tags}>
            {flags.some(({ level }) => level === 'danger') && (
              <Tag tone="danger" label={LEVEL_WORDS.danger} />
            )}
            {stale && <Tag tone="caution" label="Stale" />}
            {shared && <Tag tone="accent" label="Shared" />}
          </Stack>
        }
        onPress={onPress}
      />
    </Card>
  );
}

export function ReportsScreen({ navigation }: ScreenProps<'Reports'>) {
  const state = useRecords('report');
  const reports = state.result?.success ? state.result.data : [];
  return (
    <Screen scroll={false}>
      <FlatList
        data={[...reports].sort((a, b) => b.generatedAt.localeCompare(a.generatedAt))}
        contentContainerStyle={[screenContent, styles.list]}
        renderItem={({ item }) => (
          <ReportRow report={item} onPress={() => navigation.navigate('Report', { id: item.id })} />
        )}
        ListEmptyComponent={
          <Awaiting state={state}>
            {() => (
              <EmptyState
                icon="file-document-outline"
                title="No reports yet"
                message="Each flight that you plan ends in a report. It is kept here, and opens without a connection."
              >
                <Action
                  kind="primary"
                  label="Plan a flight"
                  onPress={() => navigation.navigate('Plans')}
                />
              </EmptyState>
            )}
          </Awaiting>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACE.sm }, tags: { alignItems: 'flex-end' } });
