import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../components/banner.tsx';
import { useAccount, useOnline } from '../../hooks/use-account.tsx';
import { useSyncStatus } from '../../hooks/use-records.ts';
import { useAppSelector } from '../../store/store.ts';
import { describeCounts } from '../sync/record-names.ts';
import { SyncProgressNotice } from '../sync/sync-progress.tsx';
import { describeRevoking, describeUnsynced, useFirstSyncFailed } from '../sync/use-sync-state.ts';

/** What has not reached the server, or not come from it, and why. */
function ConnectionNotice() {
  const { navigate } = useNavigation();
  const { syncNow } = useAccount();
  const online = useOnline();
  const expired = useAppSelector((state) => state.session.token === null);
  const error = useAppSelector((state) => state.status.sync.error);
  const unfetched = useFirstSyncFailed();
  const { unsynced, revoking } = useSyncStatus();
  const waiting = [
    unsynced > 0 && `${describeUnsynced(unsynced)}.`,
    revoking.length > 0 && `${describeRevoking(revoking.length)}.`,
  ].filter(Boolean);

  if (expired) {
    return (
      <Banner
        tone="caution"
        message="Your session has ended"
        detail={['Nothing syncs until you sign in again.', ...waiting].join(' ')}
        action={{ label: 'Sign in again', onPress: () => navigate('SignIn') }}
      />
    );
  }
  if (!online && !unfetched) {
    const detail = ['Calculators, loading and saved reports still work.', ...waiting].join(' ');
    return (
      <Banner tone={revoking.length > 0 ? 'caution' : 'note'} message="Offline" detail={detail} />
    );
  }
  if (!unfetched && !(error && unsynced > 0)) return null;
  const cause = !online
    ? 'You are offline.'
    : error?.kind === 'offline'
      ? 'The server is out of reach.'
      : error?.message;
  return (
    <Banner
      tone="caution"
      message={
        unfetched ? 'Your records have not been fetched yet' : 'Your edits are not getting through'
      }
      detail={[cause, ...waiting].join(' ')}
      action={online ? { label: 'Retry', onPress: syncNow } : undefined}
    />
  );
}

/** Whatever about the connection or the pilot's records needs their attention. */
export function HomeNotices() {
  const { navigate } = useNavigation();
  const earlier = useAppSelector((state) => state.status.earlier[0]);
  const { conflicts, refused, unreadable } = useSyncStatus();
  const troubled = conflicts.length + refused.length + unreadable.length;
  return (
    <>
      <ConnectionNotice />
      {earlier && (
        <Banner
          tone="caution"
          message="Records of your earlier account are on this device"
          detail={describeCounts(earlier.counts)}
          action={{ label: 'Add or remove', onPress: () => navigate('Sync') }}
        />
      )}
      <SyncProgressNotice />
      {troubled > 0 && (
        <Banner
          tone="caution"
          message={
            troubled === 1
              ? 'One record needs your attention'
              : `${troubled} records need your attention`
          }
          action={{ label: 'Review', onPress: () => navigate('Sync') }}
        />
      )}
    </>
  );
}
