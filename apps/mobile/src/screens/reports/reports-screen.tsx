import { formatInstant, SAMPLE_WEATHER, type SummaryOf } from '@turboprop/domain';
import { isReportStale, LEVEL_WORDS } from '@turboprop/report';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Action } from '../../components/action.tsx';
import { Tag } from '../../components/figures.tsx';
import { Card, Stack } from '../../components/layout.tsx';
import { ListRow } from '../../components/list-row.tsx';
import { Panes } from '../../components/panes.tsx';
import { Screen, screenContent } from '../../components/screen.tsx';
import { Awaiting, EmptyState } from '../../components/states.tsx';
import { useNow } from '../../hooks/use-now.ts';
import { useRecord, useSummaries } from '../../hooks/use-records.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { SPACE, useWide } from '../../theme/theme.ts';
import { OwnReport, ReportButtons } from './own-report.tsx';

interface ReportRowProps {
  report: SummaryOf<'report'>;
  current: boolean;
  onPress: () => void;
}

function ReportRow({ report, ...row }: ReportRowProps) {
  const { title, aircraft, etd, fetchedAt, at, danger, sampleWeather, shared } = report;
  const stale = isReportStale({ fetchedAt, generatedAt: at }, useNow());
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
        {...row}
      />
    </Card>
  );
}

export function ReportsScreen({ navigation }: ScreenProps<'Reports'>) {
  const state = useSummaries('report');
  const reports = state.result?.success ? state.result.data : [];
  const [chosenId, setChosenId] = useState<string>();
  const shownId = useWide()
    ? (reports.find(({ id }) => id === chosenId) ?? reports[0])?.id
    : undefined;
  const shown = useRecord('report', shownId);
  const open = (id: string) => (shownId ? setChosenId(id) : navigation.navigate('Report', { id }));
  const list = (
    <FlatList
      data={reports}
      initialNumToRender={6}
      windowSize={5}
      contentContainerStyle={[shownId ? styles.pane : screenContent, styles.list]}
      extraData={shownId}
      renderItem={({ item }) => (
        <ReportRow report={item} current={item.id === shownId} onPress={() => open(item.id)} />
      )}
      ListEmptyComponent={
        <Awaiting state={state}>
          {() => (
            <EmptyState
              icon="file-document-outline"
              title="No reports yet"
              message="Each flight that you plan is kept here, and opens offline."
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
  );
  if (!shownId) return <Screen scroll={false}>{list}</Screen>;

  const report = shown.result?.success ? shown.result.data : undefined;
  return (
    <Screen scroll={false}>
      <Panes
        scroll={false}
        share={0.38}
        asideKey={shownId}
        aside={
          <Awaiting state={shown}>{() => report && <OwnReport column report={report} />}</Awaiting>
        }
        asideFooter={report && <ReportButtons report={report} />}
      >
        {list}
      </Panes>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pane: { paddingBottom: SPACE.lg },
  list: { gap: SPACE.sm },
  tags: { alignItems: 'flex-end' },
});
