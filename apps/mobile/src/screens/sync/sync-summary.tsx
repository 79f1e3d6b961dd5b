import { useNavigation } from '@react-navigation/native';
import { formatNumber } from '@turboprop/aero';
import { formatInstant } from '@turboprop/domain';
import { Banner, FailureBanner } from '../../components/banner.tsx';
import { Card } from '../../components/layout.tsx';
import { Words } from '../../components/words.tsx';
import { useOnline } from '../../hooks/use-account.tsx';
import { useSyncStatus } from '../../hooks/use-records.ts';
import { useAppSelector } from '../../store/store.ts';
import { describeProgress } from './sync-progress.tsx';

export function SyncSummary() {
  const { navigate } = useNavigation();
  const online = useOnline();
  const expired = useAppSelector((state) => state.session.token === null);
  const { running, progress, error, succeededAt } = useAppSelector((state) => state.status.sync);
  const { unsynced } = useSyncStatus();

  function headline(): string {
    if (progress) return describeProgress(progress);
    if (unsynced === 1) return 'One edit is only on this device';
    if (unsynced > 1) return `${formatNumber(unsynced)} edits are only on this device`;
    if (succeededAt && !error) return 'Everything is synced';
    return running ? 'Syncing…' : 'No edits are waiting';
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
    </>
  );
}
