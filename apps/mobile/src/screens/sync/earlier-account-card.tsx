import { Action } from '../../components/action.tsx';
import { FailureBanner } from '../../components/banner.tsx';
import { useConfirm } from '../../components/confirm.tsx';
import { Card } from '../../components/layout.tsx';
import { showToast } from '../../components/toast.tsx';
import { Words } from '../../components/words.tsx';
import { useAccount } from '../../hooks/use-account.tsx';
import { useTask } from '../../hooks/use-task.ts';
import { settleEarlierAccount, type EarlierAccount } from '../../services/earlier-accounts.ts';
import { describeCounts } from './record-names.ts';

export function EarlierAccountCard({ earlier: { id, counts } }: { earlier: EarlierAccount }) {
  const { user, records, checkEarlierAccounts } = useAccount();
  const confirm = useConfirm();
  const { busy, error, run } = useTask();

  async function settle(adopt: boolean) {
    const settled = await run(() => settleEarlierAccount(id, adopt ? records : undefined));
    if (!settled.success) return;
    showToast(adopt ? 'Added to this account' : 'Removed from this device');
    await checkEarlierAccounts();
  }

  async function remove() {
    const sure = await confirm({
      title: 'Remove these records?',
      message: `This may be the only copy of ${describeCounts(counts)}.`,
      confirmLabel: 'Remove records',
      destructive: true,
    });
    if (sure) await settle(false);
  }

  return (
    <Card>
      <Words size="heading">{describeCounts(counts)}</Words>
      <Words size="small">
        {`From an earlier account of ${user.email}, which was deleted or which the server lost. They are on this device, and not in this account.`}
      </Words>
      {error && <FailureBanner error={error} />}
      <Action label="Add to this account" busy={busy} onPress={() => settle(true)} />
      <Action kind="danger" label="Remove from this device" disabled={busy} onPress={remove} />
    </Card>
  );
}
