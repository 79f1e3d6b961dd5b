import { Action } from '../../components/action.tsx';
import { FailureBanner } from '../../components/banner.tsx';
import { useConfirm } from '../../components/confirm.tsx';
import { Section } from '../../components/layout.tsx';
import { Words } from '../../components/words.tsx';
import { useAccount } from '../../hooks/use-account.tsx';
import { useTask } from '../../hooks/use-task.ts';
import { changeSession } from '../../store/session-actions.ts';
import { useAppDispatch } from '../../store/store.ts';

export function AccountSection() {
  const { user, api, records, subscription, syncNow } = useAccount();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { busy, error, run } = useTask();

  async function signOut() {
    if (records.status().unsynced > 0) await run(syncNow);
    const { unsynced } = records.status();
    const sure =
      unsynced === 0 ||
      (await confirm({
        title: 'Sign out with unsynced edits?',
        message: `${unsynced === 1 ? 'One edit is' : `${unsynced} edits are`} only on this device. Signing in here again will sync what is left.`,
        confirmLabel: 'Sign out anyway',
        destructive: true,
      }));
    if (!sure) return;
    // Offline, the server's copy of the session simply runs out.
    void api.request('POST', '/auth/sign-out');
    await run(() => dispatch(changeSession(null)));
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
      if (!deleted.success) return deleted;
      const wiped = await records.wipe();
      if (!wiped.success) return wiped;
      const signedOut = await dispatch(changeSession(null));
      await subscription.forget();
      return signedOut;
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
