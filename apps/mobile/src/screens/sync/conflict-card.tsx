import type { Choice, Conflict } from '@turboprop/sync';
import { useMemo, useState } from 'react';
import { Action } from '../../components/action.tsx';
import { FailureBanner } from '../../components/banner.tsx';
import { DataTable } from '../../components/data-table.tsx';
import { Card, Grow, Row } from '../../components/layout.tsx';
import { showToast } from '../../components/toast.tsx';
import { Words } from '../../components/words.tsx';
import { useAccount } from '../../hooks/use-account.tsx';
import { useUnits } from '../../hooks/use-settings.ts';
import { useTask } from '../../hooks/use-task.ts';
import { differences, type Difference } from './differences.ts';
import { describeRecord } from './record-names.ts';

const ROWS_AT_A_TIME = 12;

const stateOf = (version: Conflict['theirs']) =>
  version ? 'Edited' : version === null ? 'Deleted' : 'Cannot be read';

export function ConflictCard({ conflict }: { conflict: Conflict }) {
  const { kind, mine, theirs, source } = conflict;
  const { records } = useAccount();
  const units = useUnits();
  const { busy, error, run } = useTask();
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  const rows = useMemo<Difference[]>(
    () =>
      mine && theirs
        ? differences(mine, theirs, units)
        : [['Record', stateOf(mine), stateOf(theirs)]],
    [mine, theirs, units],
  );
  const title = describeRecord(kind, mine ?? theirs);
  // Two versions of a report differ only in their link, which cannot be shared by a copy.
  const canKeepBoth = mine !== null && theirs !== null && kind !== 'report';

  async function choose(choice: Choice) {
    const resolved = await run(() => records.resolve(conflict, choice));
    if (resolved.success) showToast(choice === 'both' ? 'Kept as two records' : 'Choice saved');
  }
  const choice = (value: Choice, label: string) => (
    <Action
      label={label}
      spokenLabel={`${label}: ${title}`}
      disabled={busy}
      onPress={() => choose(value)}
    />
  );

  return (
    <Card>
      <Words size="heading">{title}</Words>
      <Words size="small">
        {source === 'account'
          ? 'This was changed on another device before your edit here was synced.'
          : 'This was changed in another window, or by a sync, while you were editing it.'}
      </Words>
      <DataTable
        columns={[{ title: 'Difference' }, { title: 'This edit' }, { title: 'Other edit' }]}
        rows={rows.slice(0, shown).map((cells) => ({ cells }))}
      />
      {rows.length > shown && (
        <Action
          kind="quiet"
          label={`Show more (${rows.length - shown} left)`}
          onPress={() => setShown(shown * 2)}
        />
      )}
      {error && <FailureBanner error={error} />}
      <Row gap="sm">
        <Grow>{choice('mine', mine ? 'Keep this edit' : 'Keep it deleted')}</Grow>
        <Grow>{choice('theirs', theirs === null ? 'Keep it deleted' : 'Keep other edit')}</Grow>
      </Row>
      {canKeepBoth && choice('both', 'Keep both')}
    </Card>
  );
}
