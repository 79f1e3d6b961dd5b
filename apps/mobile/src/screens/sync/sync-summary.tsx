import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@turboprop/aero';
import { formatInstant } from '@turboprop/domain';
import { Banner, FailureBanner } from '../../components/banner.tsx';
import { Card } from '../../components/layout.tsx';
import { Words } from '../../components/words.tsx';
import { useOnline } from '../../hooks/use-account.tsx';
import { useSyncStatus } from '../../hooks/use-records.ts';
import { useAppSelector } from '../../store/store.ts';
import { describeProgress } from './sync-progress.tsx';
import { describeRevoking, describeUnsynced } from './use-sync-state.ts';

export function SyncSummary() {
  const { navigate } = useNavigation();
  const online = useOnline();
  const expired = useAppSelector((state) => state.session.token === null);
  const { progress, error, succeededAt, healed } = useAppSelector((state) => state.status.sync);
  const { unsynced, revoking } = useSyncStatus();

  function headline(): string {
    if (progress) return describeProgress(progress);
    if (unsynced > 0) return describeUnsynced(unsynced);
    if (error) return 'The last sync failed';
    if (!online || expired) return 'No edits are waiting';
    return succeededAt ? 'Everything is synced' : 'Syncing…';
  }

  function obstacle() {
    const detail = 'Your edits are safe on this device.';
    if (!online) return <Banner tone="caution" message="You are offline" detail={detail} />;
    if (!expired) return error && <FailureBanner error={error} />;
    const action = { label: 'Sign in again', onPress: () => navigate('SignIn') };
    return (
      <Banner tone="caution" message="Your session has ended" detail={detail} action={action} />
    );
  }

  return (
    <>
      <Card>
        <Words size="heading" aria-live="polite">
          {headline()}
        </Words>
        <Words size="small">
          {succeededAt
            ? `Last synced ${formatInstant(succeededAt)}`
            : 'Edits are saved on this device first, and synced whenever there is a connection.'}
        </Words>
      </Card>
      {obstacle()}
      {revoking.length > 0 && <Banner tone="caution" message={describeRevoking(revoking.length)} />}
      {healed !== undefined && (
        <Banner
          tone="note"
          message={`The server had lost ${formatCount(healed, 'change', 'changes')}, which this device has sent back.`}
        />
      )}
    </>
  );
}
