import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../components/banner.tsx';
import { useOnline } from '../../hooks/use-account.tsx';
import { useSyncStatus } from '../../hooks/use-records.ts';
import { useAppSelector } from '../../store/store.ts';
import { SyncProgressNotice } from '../sync/sync-progress.tsx';

/** Whatever about the connection or the pilot's records needs their attention. */
export function HomeNotices() {
  const { navigate } = useNavigation();
  const online = useOnline();
  const expired = useAppSelector((state) => state.session.token === null);
  const { conflicts, refused, unreadable } = useSyncStatus();
  const troubled = conflicts.length + refused.length + unreadable.length;
  return (
    <>
      {!online && (
        <Banner
          tone="note"
          message="Offline"
          detail="Calculators, loading and saved reports still work."
        />
      )}
      {expired && (
        <Banner
          tone="caution"
          message="Your session has ended"
          detail="Your records are safe on this device. Sign in again to sync them."
          action={{ label: 'Sign in again', onPress: () => navigate('SignIn') }}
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
