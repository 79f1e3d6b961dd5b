import { formatNumber } from '@turboprop/aero';
import { useAppSelector } from '../../store/store.ts';

/** "One edit is only on this device". */
export const describeUnsynced = (count: number): string =>
  `${count === 1 ? 'One edit is' : `${formatNumber(count)} edits are`} only on this device`;

/** "A link that you revoked is still public". */
export const describeRevoking = (count: number): string =>
  `${count === 1 ? 'A link that you revoked is' : `${count} links that you revoked are`} still public`;

/** Whether this device has yet to learn what the account holds, and cannot at the moment. */
export const useFirstSyncFailed = (): boolean =>
  useAppSelector(
    ({ session, status }) =>
      !session.note?.fetched && (!status.online || status.sync.error !== undefined),
  );
