import { MODELLED_DATA, type TableSet } from '@turboprop/domain';
import { sourceLabel } from '@turboprop/tables';
import {
  gridOf,
  kindTitle,
  reviewTable,
  slotKey,
  withGrid,
  withoutSlot,
  type Slot,
} from '@turboprop/tables/own';
import { useMemo, useState } from 'react';
import { Action } from '../../components/action.tsx';
import { Banner, FailureBanner } from '../../components/banner.tsx';
import { useConfirm } from '../../components/confirm.tsx';
import { Tag } from '../../components/figures.tsx';
import { Card, Row } from '../../components/layout.tsx';
import { Screen } from '../../components/screen.tsx';
import { Words } from '../../components/words.tsx';
import { useAccount } from '../../hooks/use-account.tsx';
import { useUnits } from '../../hooks/use-settings.ts';
import { useTask } from '../../hooks/use-task.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { ExportSection } from './export-section.tsx';
import { LimitsSheet } from './limits-sheet.tsx';
import { OpenSet, type OpenedSet } from './open-set.tsx';
import { SlotSelectors } from './slot-chooser.tsx';
import { findSlot } from './slots.ts';
import { TableFigures, TableFindings, TableNotes } from './table-preview.tsx';

type Props = OpenedSet & Pick<ScreenProps<'SetTable'>, 'navigation'> & { slot: Slot };

function TableDetail({ set, modelled, slot, navigation }: Props) {
  const { records } = useAccount();
  const units = useUnits();
  const confirm = useConfirm();
  const { error, run } = useTask();
  const [typing, setTyping] = useState(false);
  const own = useMemo(() => {
    const grid = gridOf(set, slot);
    return grid && { grid, review: reviewTable(slot, { grid }, modelled, units) };
  }, [set, slot, modelled, units]);
  const save = (next: TableSet) => run(() => records.save('tableSet', next, { basedOn: set }));
  const isLimits = slot.kind === 'limits';

  async function remove() {
    const confirmed = await confirm({
      title: 'Remove this table?',
      message: 'Aircraft that use this set will go back to the modelled one.',
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (confirmed) await save(withoutSlot(set, slot));
  }

  return (
    <Screen
      footer={
        <>
          {error && <FailureBanner error={error} />}
          {isLimits && (
            <Action kind="primary" label="Type the limits" onPress={() => setTyping(true)} />
          )}
          <Action
            kind={isLimits ? 'secondary' : 'primary'}
            icon="tray-arrow-down"
            label={own ? 'Import a replacement' : 'Import from your manual'}
            onPress={() => navigation.navigate('TableImport', { id: set.id, slot: slotKey(slot) })}
          />
        </>
      }
    >
      <Card>
        <Words size="heading">{kindTitle(slot.kind)}</Words>
        <SlotSelectors
          slot={slot}
          onChange={(next) => navigation.setParams({ slot: slotKey(next) })}
        />
        <Row>
          <Tag
            tone={own ? 'good' : 'note'}
            label={own ? sourceLabel({ ...set, kind: 'imported' }) : MODELLED_DATA}
          />
        </Row>
      </Card>
      {own && <TableFindings review={own.review} />}
      {own && <TableFigures key={slotKey(slot)} {...own} />}
      {own && (
        <TableNotes
          slot={slot}
          grid={own.grid}
          onChange={(grid) => save(withGrid(set, slot, grid))}
        />
      )}
      <ExportSection set={set} modelled={modelled} slot={slot} />
      {own && <Action kind="danger" label="Remove from this set" onPress={remove} />}
      {typing && <LimitsSheet set={set} modelled={modelled} onClose={() => setTyping(false)} />}
    </Screen>
  );
}

export function TableScreen({ route: { params }, navigation }: ScreenProps<'SetTable'>) {
  const slot = findSlot(params.slot);
  if (!slot) {
    return (
      <Screen>
        <Banner tone="danger" message="There is no such table." />
      </Screen>
    );
  }
  return (
    <OpenSet id={params.id}>
      {(opened) => <TableDetail {...opened} slot={slot} navigation={navigation} />}
    </OpenSet>
  );
}
