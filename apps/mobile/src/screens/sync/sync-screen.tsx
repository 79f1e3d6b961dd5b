import { type ReactNode } from 'react';
import { Action } from '../../components/action.tsx';
import { Banner } from '../../components/banner.tsx';
import { SectionLabel, Stack } from '../../components/layout.tsx';
import { Screen } from '../../components/screen.tsx';
import { Awaiting } from '../../components/states.tsx';
import { Words } from '../../components/words.tsx';
import { useAccount, useOnline } from '../../hooks/use-account.tsx';
import { useAsync } from '../../hooks/use-async.ts';
import { useSyncStatus } from '../../hooks/use-records.ts';
import { useAppSelector } from '../../store/store.ts';
import { ConflictCard } from './conflict-card.tsx';
import { EarlierAccountCard } from './earlier-account-card.tsx';
import { describeRecord } from './record-names.ts';
import { SyncSummary } from './sync-summary.tsx';
import { UnreadableCard } from './unreadable-card.tsx';

const MOST_SHOWN = 20;

function Troubles<T>({
  label,
  items,
  children,
}: {
  label: string;
  items: T[];
  children: (item: T) => ReactNode;
}) {
  if (items.length === 0) return null;
  return (
    <Stack gap="sm">
      <SectionLabel>{label}</SectionLabel>
      {items.slice(0, MOST_SHOWN).map(children)}
      {items.length > MOST_SHOWN && (
        <Words size="small">{`${items.length - MOST_SHOWN} more will show as you deal with these.`}</Words>
      )}
    </Stack>
  );
}

export function SyncScreen() {
  const { records, syncNow } = useAccount();
  const { conflicts, refused, unreadable } = useSyncStatus();
  const running = useAppSelector((state) => state.status.sync.running);
  const signedIn = useAppSelector((state) => state.session.token !== null);
  const earlier = useAppSelector((state) => state.status.earlier);
  const online = useOnline();
  // A record is known to be unreadable only once it has been read.
  const checked = useAsync(records.tidy);

  return (
    <Screen
      footer={
        <Action
          kind="primary"
          label="Sync now"
          busy={running}
          disabled={!online || !signedIn}
          onPress={syncNow}
        />
      }
    >
      <SyncSummary />
      <Troubles label="Left on this device" items={earlier}>
        {(account) => <EarlierAccountCard key={account.id} earlier={account} />}
      </Troubles>
      <Troubles label="Changed in two places" items={conflicts}>
        {(conflict) => <ConflictCard key={conflict.kind + conflict.id} conflict={conflict} />}
      </Troubles>
      <Awaiting state={checked} label="Checking your records">
        {() => (
          <>
            <Troubles label="Refused by the server" items={refused}>
              {({ kind, id, message }) => (
                <Banner
                  key={kind + id}
                  tone="caution"
                  message={describeRecord(kind, records.get(kind, id))}
                  detail={`It stays on this device and is offered again at each sync. The server said: ${message}`}
                />
              )}
            </Troubles>
            <Troubles label="Cannot be read" items={unreadable}>
              {(record) => <UnreadableCard key={record.key} record={record} />}
            </Troubles>
          </>
        )}
      </Awaiting>
    </Screen>
  );
}
