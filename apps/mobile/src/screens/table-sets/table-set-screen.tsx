import { MODELLED_DATA, type TableSet } from '@turboprop/domain';
import { gridOf, kindTitle, slotKey, slotsOf, slotTitle } from '@turboprop/tables/own';
import { useState } from 'react';
import { Action, IconAction } from '../../components/action.tsx';
import { FailureBanner } from '../../components/banner.tsx';
import { useConfirm } from '../../components/confirm.tsx';
import { Card, Grow, Row, Section, SectionLabel, Stack } from '../../components/layout.tsx';
import { Fold, ListRow } from '../../components/list-row.tsx';
import { Screen } from '../../components/screen.tsx';
import { Awaiting } from '../../components/states.tsx';
import { Words } from '../../components/words.tsx';
import { useAccount } from '../../hooks/use-account.tsx';
import { useSummaries } from '../../hooks/use-records.ts';
import { useTask } from '../../hooks/use-task.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useFleet } from '../aircraft/use-fleet.ts';
import { OpenSet } from './open-set.tsx';
import { SetSheet } from './set-sheet.tsx';
import { describeSet, filledSlots, GROUPS } from './slots.ts';
import { UsedBy } from './used-by.tsx';

function SetContents({
  set,
  navigation,
}: { set: TableSet } & Pick<ScreenProps<'TableSet'>, 'navigation'>) {
  const { records } = useAccount();
  const fleet = useSummaries('aircraft');
  const { setTables } = useFleet();
  const confirm = useConfirm();
  const { busy, error, run } = useTask();
  const [naming, setNaming] = useState(false);
  const { id } = set;
  const filled = filledSlots(set);

  async function remove() {
    const isUser = ({ tableSetId }: { tableSetId?: string }) => tableSetId === id;
    const { length } = records.summaries('aircraft').filter(isUser);
    const fallback =
      length > 0 ? `${length} of your aircraft will go back to the modelled tables. ` : '';
    const confirmed = await confirm({
      title: `Delete ${set.name}?`,
      message: `${fallback}Reports and saved calculations stay as they are.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!confirmed) return;
    const removed = await run(async () => {
      const freed = await setTables(isUser, undefined);
      return freed.success ? records.remove('tableSet', id) : freed;
    });
    if (removed.success) navigation.popTo('TableSets');
  }

  return (
    <Screen
      footer={
        <Action
          kind="primary"
          icon="tray-arrow-down"
          label="Import a table"
          onPress={() => navigation.navigate('TableImport', { id })}
        />
      }
    >
      <Card>
        <Row>
          <Grow>
            <Words size="heading">{set.name}</Words>
            <Words size="small">{describeSet(set)}</Words>
          </Grow>
          <IconAction
            label="Edit name and revision"
            icon="pencil-outline"
            onPress={() => setNaming(true)}
          />
        </Row>
      </Card>
      <Section label="Used by">
        <Awaiting state={fleet}>{(list) => <UsedBy set={set} fleet={list} />}</Awaiting>
      </Section>
      {filled.length > 0 && (
        <Section label="From your manual" flush>
          {filled.map((slot) => (
            <ListRow
              key={slotKey(slot)}
              icon="check-circle-outline"
              title={slotTitle(slot)}
              onPress={() => navigation.navigate('SetTable', { id, slot: slotKey(slot) })}
            />
          ))}
        </Section>
      )}
      <Stack gap="sm">
        <SectionLabel>Still modelled</SectionLabel>
        <Words size="small">Their figures read “{MODELLED_DATA}”. Open one for its template.</Words>
        {GROUPS.map(({ title, kinds }) => {
          const open = kinds
            .map((kind) => slotsOf(kind).filter((slot) => !gridOf(set, slot)))
            .filter((slots) => slots.length > 0);
          if (open.length === 0) return null;
          return (
            <Fold key={title} flush title={title} detail={`Tables: ${open.flat().length}`}>
              {open.map(([first]) => (
                <ListRow
                  key={first!.kind}
                  icon="table"
                  title={kindTitle(first!.kind)}
                  onPress={() => navigation.navigate('SetTable', { id, slot: slotKey(first!) })}
                />
              ))}
            </Fold>
          );
        })}
      </Stack>
      {error && <FailureBanner error={error} />}
      <Action
        kind="danger"
        label="Delete set"
        busy={busy}
        disabled={!fleet.result?.success}
        onPress={remove}
      />
      {naming && <SetSheet set={set} onClose={() => setNaming(false)} />}
    </Screen>
  );
}

export function TableSetScreen({ route, navigation }: ScreenProps<'TableSet'>) {
  return (
    <OpenSet id={route.params.id}>
      {({ set }) => <SetContents set={set} navigation={navigation} />}
    </OpenSet>
  );
}
