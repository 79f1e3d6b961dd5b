import { useState } from 'react';
import { Action } from '../../components/action.tsx';
import { Card } from '../../components/layout.tsx';
import { ListRow } from '../../components/list-row.tsx';
import { Screen } from '../../components/screen.tsx';
import { Awaiting, EmptyState } from '../../components/states.tsx';
import { useRecords } from '../../hooks/use-records.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { SetSheet } from './set-sheet.tsx';
import { describeSet, filledSlots, SLOTS } from './slots.ts';

export function TableSetsScreen({ navigation }: ScreenProps<'TableSets'>) {
  const sets = useRecords('tableSet');
  const [adding, setAdding] = useState(false);
  const open = (id: string) => navigation.navigate('TableSet', { id });

  return (
    <Screen
      footer={
        <Action kind="primary" icon="plus" label="New table set" onPress={() => setAdding(true)} />
      }
    >
      <Awaiting state={sets}>
        {(list) =>
          list.length === 0 ? (
            <EmptyState
              icon="book-open-variant"
              title="Calculate from your own manual"
              message="Replace the modelled tables with your manual’s, from a spreadsheet. Only your account sees them."
            />
          ) : (
            <Card flush>
              {[...list]
                .sort((a, b) => a.name.localeCompare(b.name))
                .map((set) => (
                  <ListRow
                    key={set.id}
                    icon="book-open-variant"
                    title={set.name}
                    detail={`${describeSet(set)} · ${filledSlots(set).length} of ${SLOTS.length} tables`}
                    onPress={() => open(set.id)}
                  />
                ))}
            </Card>
          )
        }
      </Awaiting>
      {adding && <SetSheet onClose={() => setAdding(false)} onSaved={open} />}
    </Screen>
  );
}
