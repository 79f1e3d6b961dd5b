import { fail } from '@turboprop/domain';
import { Action } from '../../components/action.tsx';
import { FailureBanner } from '../../components/banner.tsx';
import { useConfirm } from '../../components/confirm.tsx';
import { Section } from '../../components/layout.tsx';
import { Words } from '../../components/words.tsx';
import { useAccount, useOnline } from '../../hooks/use-account.tsx';
import { useTask } from '../../hooks/use-task.ts';
import { changeSession } from '../../store/session-actions.ts';
import { useAppDispatch } from '../../store/store.ts';
import { describeRevoking, describeUnsynced } from '../sync/use-sync-state.ts';

const NO_ANSWER =
  'No answer came, so the account may or may not be deleted. This device will say so if it is, once it reaches the server.';

export function AccountSection() {
  const { user, api, records, removeFromDevice, syncNow } = useAccount();
  const dispatch = useAppDispatch();
  const online = useOnline();
  const confirm = useConfirm();
  const { busy, error, run } = useTask();

  async function signOut() {
    if (records.status().unsynced > 0) await run(syncNow);
    const { unsynced, revoking } = records.status();
    const links =
      revoking.length > 0
        ? `${describeRevoking(revoking.length)}, until this device reaches the server. `
        : '';
    const sure =
      unsynced === 0 ||
      (await confirm({
        title: 'Sign out with unsynced edits?',
        message: `${links}${describeUnsynced(unsynced)}. Signing in here again will sync what is left.`,
        confirmLabel: 'Sign out anyway',
        destructive: true,
      }));
    if (sure) await run(() => dispatch(changeSession(null)));
  }

  async function deleteAccount() {
    const sure = await confirm({
      title: 'Delete your account?',
      message:
        'Every aircraft, load sheet, calculation, plan, report, table set and shared link is removed from the server and from this device. This cannot be undone.',
      confirmLabel: 'Delete everything',
      destructive: true,
    });
    if (!sure) return;
    await run(async () => {
      const deleted = await api.request('DELETE', '/account');
      if (deleted.success) return removeFromDevice();
      if (!online || deleted.error.kind !== 'offline') return deleted;
      // If it was only the reply that got lost, the server says so to this call or a later one.
      const exists = await api.request('GET', '/account');
      return exists.success ? deleted : fail({ kind: 'offline', message: NO_ANSWER });
    });
  }

  return (
    <Section label="Account">
      <Words size="strong">{user.email}</Words>
      {error && <FailureBanner error={error} />}
      <Action label="Sign out" disabled={busy} onPress={signOut} />
      <Action kind="danger" label="Delete account" disabled={busy} onPress={deleteAccount} />
    </Section>
  );
}
