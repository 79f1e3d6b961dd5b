import { formatInstant, SAMPLE_WEATHER, type SummaryOf } from '@turboprop/domain';
import { LEVEL_WORDS } from '@turboprop/report';
import { FlatList, StyleSheet } from 'react-native';
import { Action } from '../../components/action.tsx';
import { Tag } from '../../components/figures.tsx';
import { Card, Stack } from '../../components/layout.tsx';
import { ListRow } from '../../components/list-row.tsx';
import { Screen, screenContent } from '../../components/screen.tsx';
import { Awaiting, EmptyState } from '../../components/states.tsx';
import { useSummaries } from '../../hooks/use-records.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { SPACE } from '../../theme/theme.ts';
import { useStale } from './use-stale.ts';

function ReportRow({ report, onPress }: { report: SummaryOf<'report'>; onPress: () => void }) {
  const { title, aircraft, etd, fetchedAt, at, danger, sampleWeather, shared } = report;
  const stale = useStale({ fetchedAt, generatedAt: at });
  const lines = [
    `Departs ${formatInstant(etd)}`,
    aircraft,
    ...(sampleWeather ? [SAMPLE_WEATHER] : []),
  ];
  return (
    <Card flush>
      <ListRow
        title={title}
        detail={lines.join('\n')}
        trailing={
          <Stack gap="xs" style={styles.tags}>
            {danger && <Tag tone="danger" label={LEVEL_WORDS.danger} />}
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
  const state = useSummaries('report');
  const reports = state.result?.success ? state.result.data : [];
  return (
    <Screen scroll={false}>
      <FlatList
        data={reports}
        initialNumToRender={6}
        windowSize={5}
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
