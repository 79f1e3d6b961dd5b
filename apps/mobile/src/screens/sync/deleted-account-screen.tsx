import { writeAircraftFile, type Result } from '@turboprop/domain';
import type { RecordStore } from '@turboprop/sync';
import { useCallback } from 'react';
import { Action } from '../../components/action.tsx';
import { FailureBanner } from '../../components/banner.tsx';
import { useConfirm } from '../../components/confirm.tsx';
import { Section, Stack } from '../../components/layout.tsx';
import { Screen } from '../../components/screen.tsx';
import { Awaiting } from '../../components/states.tsx';
import { Words } from '../../components/words.tsx';
import { useAccount } from '../../hooks/use-account.tsx';
import { useAsync } from '../../hooks/use-async.ts';
import { useTask } from '../../hooks/use-task.ts';
import { countRecords } from '../../services/earlier-accounts.ts';
import { saveFile, saveFileInParts } from '../../services/files.ts';
import { changeSession } from '../../store/session-actions.ts';
import { useAppDispatch } from '../../store/store.ts';
import { describeCounts } from './record-names.ts';

const exportEverything = (records: RecordStore) =>
  saveFileInParts('All records.json', records.exportAll, 'application/json');

async function exportAircraft(records: RecordStore): Promise<Result<unknown>> {
  const fleet = await records.select('aircraft', () => true);
  if (!fleet.success) return fleet;
  return saveFile('All aircraft.json', writeAircraftFile(fleet.data), 'application/json');
}

/** Stands in place of the app once the server has said that the account is gone. */
export function DeletedAccountScreen() {
  const { user, records, removeFromDevice } = useAccount();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { busy, error, run } = useTask();
  const counts = useAsync(useCallback(() => countRecords(records), [records]));

  async function remove() {
    const sure = await confirm({
      title: 'Remove this copy?',
      message: 'The server no longer has these records. This cannot be undone.',
      confirmLabel: 'Remove everything',
      destructive: true,
    });
    if (sure) await run(removeFromDevice);
  }

  return (
    <Screen
      footer={
        <>
          {error && <FailureBanner error={error} />}
          <Action
            label="Keep for a new account"
            disabled={busy}
            onPress={() => run(() => dispatch(changeSession(null)))}
          />
          <Action kind="danger" label="Remove from this device" disabled={busy} onPress={remove} />
        </>
      }
    >
      <Stack gap="xl" style={{ flexGrow: 1, justifyContent: 'center' }}>
        <Stack gap="xs">
          <Words size="title" role="heading" aria-level={1}>
            This account has been deleted
          </Words>
          <Words tone="note">
            {`The server has nothing of ${user.email} now. A copy that you keep is offered again when this address signs in here.`}
          </Words>
        </Stack>
        <Section label="Still on this device">
          <Awaiting state={counts}>
            {(list) => (
              <>
                <Words size="strong">{describeCounts(list) || 'Only your settings'}</Words>
                <Action
                  icon="download"
                  label="Export everything"
                  disabled={busy}
                  onPress={() => run(() => exportEverything(records))}
                />
                {list.some(([kind]) => kind === 'aircraft') && (
                  <Action
                    icon="airplane"
                    label="Export aircraft, to import elsewhere"
                    disabled={busy}
                    onPress={() => run(() => exportAircraft(records))}
                  />
                )}
              </>
            )}
          </Awaiting>
        </Section>
      </Stack>
    </Screen>
  );
}
