import { formatNumber } from '@turboprop/aero';
import { createAircraftSearch, type SummaryOf, type TableSet } from '@turboprop/domain';
import { useMemo, useState } from 'react';
import { Action } from '../../components/action.tsx';
import { FailureBanner } from '../../components/banner.tsx';
import { Toggle } from '../../components/choice.tsx';
import { TextField } from '../../components/text-field.tsx';
import { Words } from '../../components/words.tsx';
import { useTask } from '../../hooks/use-task.ts';
import { useFleet } from '../aircraft/use-fleet.ts';

const PAGE = 8;

/** The aircraft that use a set, and then those that could. */
export function UsedBy({ set, fleet }: { set: TableSet; fleet: readonly SummaryOf<'aircraft'>[] }) {
  const { setTables } = useFleet();
  const { error, run } = useTask();
  const [query, setQuery] = useState('');
  const [most, setMost] = useState(PAGE);
  const suitable = useMemo(
    () => fleet.filter(({ variant }) => variant === set.variant),
    [fleet, set.variant],
  );
  const search = useMemo(() => createAircraftSearch(suitable), [suitable]);
  const users = suitable.filter(({ tableSetId }) => tableSetId === set.id);
  // A row that is turned off stays where it is, under the finger.
  const [first, setFirst] = useState<ReadonlySet<string>>(new Set());
  if (users.some(({ id }) => !first.has(id)) && (first.size === 0 || query !== '')) {
    setFirst(new Set([...first, ...users.map(({ id }) => id)]));
  }
  if (suitable.length === 0) {
    return <Words tone="note">Add an aircraft of variant {set.variant} to use these tables.</Words>;
  }

  const found = search(query)
    .flatMap((row) => (row.kind === 'aircraft' ? row.aircraft : []))
    .sort((a, b) => Number(first.has(b.id)) - Number(first.has(a.id)));
  return (
    <>
      {error && <FailureBanner error={error} />}
      {suitable.length > PAGE && (
        <TextField
          label="Search aircraft"
          placeholder="Name or registration"
          hint={`${formatNumber(users.length)} of ${formatNumber(suitable.length)} use this set`}
          autoCapitalize="none"
          autoCorrect={false}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {found.slice(0, most).map(({ id, name, registration, tableSetId }) => (
        <Toggle
          key={id}
          label={name}
          detail={[registration, tableSetId && tableSetId !== set.id && 'Uses another set']
            .filter(Boolean)
            .join(' · ')}
          value={tableSetId === set.id}
          onChange={(on) => run(() => setTables((each) => each.id === id, on ? set.id : undefined))}
        />
      ))}
      {found.length === 0 && <Words tone="note">No aircraft match.</Words>}
      {found.length > most && (
        <Action kind="quiet" label="Show more" onPress={() => setMost(most + 3 * PAGE)} />
      )}
    </>
  );
}
