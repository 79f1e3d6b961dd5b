import { findCalculator, formatCell, savedAnswer, savedSubject } from '@turboprop/calculators';
import { formatInstant, type Calculation } from '@turboprop/domain';
import { useMemo } from 'react';
import { FlatList, View } from 'react-native';
import { Action } from '../../components/action.tsx';
import { Disclaimer } from '../../components/disclaimer.tsx';
import { Tag } from '../../components/figures.tsx';
import { Card } from '../../components/layout.tsx';
import { ListRow } from '../../components/list-row.tsx';
import { Screen, screenContent } from '../../components/screen.tsx';
import { Awaiting, EmptyState } from '../../components/states.tsx';
import { useRecord, useSummaries } from '../../hooks/use-records.ts';
import { useUnits } from '../../hooks/use-settings.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { SPACE } from '../../theme/theme.ts';

const ROW_HEIGHT = 96;

export const titleOf = ({ kind }: Calculation): string => findCalculator(kind)?.title ?? kind;

export const describeSaved = (calculation: Calculation): string =>
  [savedSubject(calculation), calculation.aircraft?.name, formatInstant(calculation.createdAt)]
    .filter(Boolean)
    .join(' · ');

function SavedRow({ calculation, onPress }: { calculation: Calculation; onPress: () => void }) {
  const units = useUnits();
  const read = useMemo(() => savedAnswer(calculation), [calculation]);
  const answer = read.success ? read.data : undefined;
  const main = answer?.headline[0];
  const lines = [
    main && `${main.label}: ${formatCell(main.cell, units)}`,
    describeSaved(calculation),
    answer?.modelled && 'Modelled data',
  ];
  const red = answer?.flags.some((flag) => flag.level === 'danger');
  return (
    <Card flush>
      <ListRow
        title={titleOf(calculation)}
        detail={lines.filter(Boolean).join('\n')}
        trailing={red && <Tag label="Over a limit" tone="danger" />}
        onPress={onPress}
      />
    </Card>
  );
}

/** Each row reads its own record, so that only those in sight are read. */
function HistoryRow({ id, onPress }: { id: string; onPress: () => void }) {
  const { result } = useRecord('calculation', id);
  if (!result?.success || !result.data) return <View style={{ height: ROW_HEIGHT }} />;
  return <SavedRow calculation={result.data} onPress={onPress} />;
}

export function HistoryScreen({ navigation }: ScreenProps<'History'>) {
  const history = useSummaries('calculation');
  const newestFirst = history.result?.success ? history.result.data : [];
  if (newestFirst.length === 0) {
    return (
      <Screen>
        <Awaiting state={history}>
          {() => (
            <EmptyState
              icon="history"
              title="Nothing saved yet"
              message="After Calculate, tap Save to history. The result is kept just as it was."
            >
              <Action label="Choose a calculator" onPress={() => navigation.popTo('Calculators')} />
            </EmptyState>
          )}
        </Awaiting>
      </Screen>
    );
  }
  return (
    <Screen scroll={false}>
      <FlatList
        data={newestFirst}
        initialNumToRender={8}
        windowSize={5}
        keyExtractor={({ id }) => id}
        contentContainerStyle={[screenContent, { gap: SPACE.sm }]}
        renderItem={({ item }) => (
          <HistoryRow
            id={item.id}
            onPress={() => navigation.navigate('SavedCalculation', { id: item.id })}
          />
        )}
        ListFooterComponent={<Disclaimer />}
      />
    </Screen>
  );
}
