import type { Result, TableSet } from '@turboprop/domain';
import {
  conflictOf,
  gridOf,
  isPart,
  lostNotes,
  overflowOf,
  reviewTable,
  slotKey,
  slotTitle,
  withGrid,
  withNotesOf,
  type Grid,
  type Imported,
  type Sheet,
  type Slot,
} from '@turboprop/tables/own';
import { useMemo, useState, type ReactNode } from 'react';
import { Action } from '../../../components/action.tsx';
import { Banner, FailureBanner } from '../../../components/banner.tsx';
import { Tag } from '../../../components/figures.tsx';
import { Grow, Row, Section, Stack } from '../../../components/layout.tsx';
import { ListRow } from '../../../components/list-row.tsx';
import { Panes } from '../../../components/panes.tsx';
import { Screen } from '../../../components/screen.tsx';
import { Words } from '../../../components/words.tsx';
import { useAccount } from '../../../hooks/use-account.tsx';
import { useUnits } from '../../../hooks/use-settings.ts';
import { useTask } from '../../../hooks/use-task.ts';
import type { OpenedSet } from '../open-set.tsx';
import { TableFigures, TableFindings, TableNotes } from '../table-preview.tsx';

export interface ReviewProps extends OpenedSet {
  sheets: Sheet[];
  onBack: () => void;
  onSaved: (count: number) => void;
}

export interface ReadTable {
  slot: Slot;
  imported: Result<Imported>;
}

interface ReviewScreenProps extends Omit<ReviewProps, 'sheets'> {
  tables: ReadTable[];
  /** What stops the whole import, if anything does. */
  refusal?: string;
  /** What the pilot can say of the file. It is told which table is on show. */
  children: (shown: ReadTable | undefined) => ReactNode;
}

/** The preview of what was read, or the reason that it is refused. Nothing is stored until Save. */
export function ReviewScreen({
  set,
  modelled,
  tables,
  refusal,
  children,
  onBack,
  onSaved,
}: ReviewScreenProps) {
  const { records } = useAccount();
  const units = useUnits();
  const { busy, error, run } = useTask();
  const [shownKey, setShownKey] = useState<string>();
  /** The axes on which the pilot has turned a note of the manual on or off, by table. */
  const [noted, setNoted] = useState<Record<string, Grid['axes']>>({});

  const reviewed = useMemo(
    () =>
      tables.map(({ slot, imported }) => {
        if (!imported.success) return undefined;
        const before = gridOf(set, slot);
        const axes = noted[slotKey(slot)];
        const kept = withNotesOf(imported.data.grid, before);
        const withNote = (axis: Grid['axes'][number]) => ({
          ...axis,
          useFirstBelow: axes!.find(({ name }) => name === axis.name)?.useFirstBelow,
        });
        const grid = axes ? { ...kept, axes: kept.axes.map(withNote) } : kept;
        const findings = [
          ...imported.data.findings,
          ...(axes ? [] : lostNotes(grid, before, units)),
        ];
        return {
          grid,
          review: reviewTable(slot, { ...imported.data, grid, findings }, modelled, units),
        };
      }),
    [tables, set, modelled, noted, units],
  );
  const next = useMemo(
    () =>
      reviewed.reduce<TableSet | undefined>(
        (sum, each, index) => sum && each && withGrid(sum, tables[index]!.slot, each.grid),
        tables.length > 0 ? set : undefined,
      ),
    [reviewed, tables, set],
  );
  const setRefusal = useMemo(() => {
    const hasPart = tables.some(({ slot }) => isPart(slot.kind) && slot.kind !== 'fuelMoments');
    return next && ((hasPart && conflictOf(next, modelled.airframe, units)) || overflowOf(next));
  }, [next, tables, modelled, units]);

  const chosenAt = tables.findIndex(({ slot }) => slotKey(slot) === shownKey);
  const shownAt = chosenAt >= 0 ? chosenAt : Math.max(0, reviewed.indexOf(undefined));
  const [shown, preview] = [tables[shownAt], reviewed[shownAt]];
  const cause =
    refusal ?? (shown?.imported.success === false ? shown.imported.error.message : setRefusal);
  const canSave = next && !refusal && !setRefusal;

  async function save() {
    if ((await run(() => records.save('tableSet', next!))).success) onSaved(tables.length);
  }

  return (
    <Screen
      footer={
        <>
          {error && <FailureBanner error={error} />}
          <Row>
            <Grow>
              <Action label="Change the input" onPress={onBack} />
            </Grow>
            {canSave && (
              <Grow>
                <Action
                  kind="primary"
                  label={tables.length > 1 ? `Save ${tables.length} tables` : 'Save table'}
                  busy={busy}
                  onPress={save}
                />
              </Grow>
            )}
          </Row>
        </>
      }
    >
      <Panes aside={preview && <TableFigures key={slotKey(shown!.slot)} {...preview} />}>
        {tables.length > 1 && (
          <Section label="Tables in this workbook" flush>
            {tables.map(({ slot }, index) => {
              const doubts = reviewed[index]?.review.findings.filter(
                ({ level }) => level === 'caution',
              ).length;
              const tag =
                doubts === undefined ? (
                  <Tag tone="danger" label="Refused" />
                ) : (
                  doubts > 0 && <Tag tone="caution" label={`${doubts} to check`} />
                );
              return (
                <ListRow
                  key={slotKey(slot)}
                  icon={index === shownAt ? 'eye-outline' : 'table'}
                  title={slotTitle(slot)}
                  trailing={tag}
                  onPress={() => setShownKey(slotKey(slot))}
                />
              );
            })}
          </Section>
        )}
        {shown && (
          <Stack gap="xs">
            <Words size="heading">{slotTitle(shown.slot)}</Words>
            <Words size="small">
              {gridOf(set, shown.slot)
                ? `Replaces the table in ${set.name}`
                : `Goes into ${set.name}`}
            </Words>
          </Stack>
        )}
        {cause && <Banner tone="danger" message={cause} detail="Nothing was changed." />}
        {preview && <TableFindings review={preview.review} isRefused={Boolean(cause)} />}
        {children(shown)}
        {preview && (
          <TableNotes
            slot={shown!.slot}
            grid={preview.grid}
            onChange={({ axes }) => setNoted({ ...noted, [slotKey(shown!.slot)]: axes })}
          />
        )}
      </Panes>
    </Screen>
  );
}
