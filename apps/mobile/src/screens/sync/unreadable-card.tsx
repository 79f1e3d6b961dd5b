import type { UnreadableRecord } from '@turboprop/sync';
import { Action } from '../../components/action.tsx';
import { FailureBanner } from '../../components/banner.tsx';
import { useConfirm } from '../../components/confirm.tsx';
import { Card, Grow, Row } from '../../components/layout.tsx';
import { Words } from '../../components/words.tsx';
import { useAccount } from '../../hooks/use-account.tsx';
import { useTask } from '../../hooks/use-task.ts';
import { saveFile } from '../../services/files.ts';
import { describeRecord } from './record-names.ts';

export function UnreadableCard({ record }: { record: UnreadableRecord }) {
  const { records } = useAccount();
  const confirm = useConfirm();
  const { busy, error, run } = useTask();

  async function discard() {
    const sure = await confirm({
      title: 'Discard this record?',
      message:
        'It is removed from this device. If the server has a copy, the next sync brings that back.',
      confirmLabel: 'Discard record',
      destructive: true,
    });
    if (sure) await run(() => records.discard(record));
  }
  const save = () =>
    run(() => saveFile(`unreadable-${record.kind}.txt`, record.text, 'text/plain'));

  return (
    <Card>
      <Words size="heading">{describeRecord(record.kind)}</Words>
      <Words>
        It is damaged, or was saved by a newer version of the app. It has been kept as it is.
      </Words>
      <Words size="small">{record.reason}</Words>
      {error && <FailureBanner error={error} />}
      <Row gap="sm">
        <Grow>
          <Action label="Save as a file" disabled={busy} onPress={save} />
        </Grow>
        <Grow>
          <Action kind="danger" label="Discard" disabled={busy} onPress={discard} />
        </Grow>
      </Row>
    </Card>
  );
}
