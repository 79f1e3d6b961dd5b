import { formatNumber } from '@turboprop/aero';
import { MAX_BATCH_RECORDS } from '@turboprop/domain';
import type { SyncProgress } from '@turboprop/sync';
import { Banner } from '../../components/banner.tsx';
import { useAppSelector } from '../../store/store.ts';
import { KIND_NAMES } from './record-names.ts';

export function describeProgress({ direction, kind, done, total }: SyncProgress): string {
  const verb = direction === 'up' ? 'Sending' : 'Fetching';
  return `${verb} ${KIND_NAMES[kind].many}: ${formatNumber(done)} of ${formatNumber(total)}`;
}

/** Shows only during a long sync, such as a new device's first, so that an edit moves nothing. */
export function SyncProgressNotice() {
  const progress = useAppSelector((state) => state.status.sync.progress);
  if (!progress || progress.total <= MAX_BATCH_RECORDS) return null;
  return <Banner tone="accent" message={describeProgress(progress)} />;
}
