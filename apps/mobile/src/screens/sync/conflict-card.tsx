import { formatInstant } from '@turboprop/domain';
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

const FIRST_ROWS = 5;

const stateOf = (version: Conflict['theirs']) =>
  version ? 'Edited' : version === null ? 'Deleted' : 'Cannot be read';

function savedTimes({ mine, theirs }: Conflict): Difference[] {
  if (!mine || !theirs || !('updatedAt' in mine) || !('updatedAt' in theirs)) return [];
  return [['Saved', formatInstant(mine.updatedAt), formatInstant(theirs.updatedAt)]];
}

export function ConflictCard({ conflict }: { conflict: Conflict }) {
  const { kind, mine, theirs, source } = conflict;
  const { records } = useAccount();
  const units = useUnits();
  const { busy, error, run } = useTask();
  const [all, setAll] = useState(false);
  const rows = useMemo<Difference[]>(
    () =>
      mine && theirs
        ? differences(kind, mine, theirs, units)
        : [['Record', stateOf(mine), stateOf(theirs)]],
    [kind, mine, theirs, units],
  );
  const title = describeRecord(kind, mine ?? theirs);
  // A copy of one of these would count a flight or a purchase twice.
  const canKeepBoth =
    mine !== null && theirs !== null && !['report', 'flightLog', 'receipt'].includes(kind);

  async function choose(choice: Choice) {
    const resolved = await run(() => records.resolve(conflict, choice));
    if (resolved.success)
      showToast(choice === 'both' ? 'Kept both. This edit is marked as a copy.' : 'Choice saved');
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
          : 'Another version reached this device while this one was open or unsent.'}
      </Words>
      <DataTable
        columns={[{ title: '' }, { title: 'This edit' }, { title: 'Other edit' }]}
        rows={[...(all ? rows : rows.slice(0, FIRST_ROWS)), ...savedTimes(conflict)].map(
          (cells) => ({ cells }),
        )}
      />
      {!all && rows.length > FIRST_ROWS && (
        <Action
          kind="quiet"
          label={`Show ${rows.length - FIRST_ROWS} more`}
          onPress={() => setAll(true)}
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
