import type { UnknownAction } from '@reduxjs/toolkit';
import {
  DEFAULT_SETTINGS,
  fail,
  ok,
  refusedAs,
  SETTINGS_ID,
  type Refusal,
  type Result,
  type User,
} from '@turboprop/domain';
import { createTransport, type RecordStore } from '@turboprop/sync';
import { AppState } from 'react-native';
import { noteChanged, tokenRejected } from './session-slice.ts';
import { changeSession } from './session-actions.ts';
import { earlierAccountsFound, entitlementRead, syncChanged } from './status-slice.ts';
import type { AppStore } from './store.ts';
import { forgetAccount, noteAccount, type AccountNote } from '../services/account-notes.ts';
import { openRecords } from '../services/account-records.ts';
import { findEarlierAccounts } from '../services/earlier-accounts.ts';
import { CONNECTION_NEEDED, createApi, type Api } from '../services/api-client.ts';
import {
  createLocalEntitlementService,
  type LocalEntitlementService,
} from '../services/entitlement.ts';
import { retireToken } from '../services/old-tokens.ts';

/** Everything that belongs to the signed-in pilot. */
export interface Account {
  user: User;
  api: Api;
  records: RecordStore;
  subscription: LocalEntitlementService;
  /** Reads the entitlement again, into the app's state. */
  checkEntitlement(): Promise<void>;
  /** Resolves once everything saved before the call has been offered to the server. */
  syncNow(): Promise<Result<void>>;
  /** Looks again for records that an earlier account of this address has left on the device. */
  checkEarlierAccounts(): Promise<void>;
  /** Removes a deleted account from this device, and signs out. */
  removeFromDevice(): Promise<Result<unknown>>;
  /** Keeps the account in step in the background, until the returned function is called. */
  start(): () => void;
}

const SYNC_AFTER_EDIT_MS = 800;
const SYNC_EVERY_MS = 60_000;

export function openAccount(user: User, store: AppStore): Account {
  const records = openRecords(user.id);
  const subscription = createLocalEntitlementService(user.id, records);
  let running = false;
  let entitlementTimer: ReturnType<typeof setTimeout> | undefined;

  // A reply that arrives after a sign-out must not reach the next account's state.
  const dispatch = (action: UnknownAction) => running && store.dispatch(action);

  // Nor may a request of this account carry the next one's token.
  function token(): string | null {
    const { session } = store.getState();
    return session.user?.id === user.id ? session.token : null;
  }

  async function checkEntitlement(read = subscription.getEntitlement()): Promise<void> {
    const result = await read;
    clearTimeout(entitlementTimer);
    dispatch(entitlementRead(result));
    if (running && result.success && result.data.active) {
      entitlementTimer = setTimeout(
        () => checkEntitlement(),
        Math.min(result.data.validForMs, SYNC_EVERY_MS),
      );
    }
  }

  /** What a full device cannot note is learned again at the next start. */
  async function note(patch: Partial<AccountNote>): Promise<void> {
    dispatch(noteChanged(patch));
    await noteAccount(user, patch).catch(() => {});
  }

  async function onRejected(rejected: string | null, refusal: Refusal): Promise<void> {
    if (running && rejected && refusedAs(refusal, 'accountDeleted')) {
      await Promise.all([note({ deleted: true }), retireToken(rejected).catch(() => {})]);
    }
    dispatch(tokenRejected(rejected));
  }

  const api = createApi({
    token,
    onReply: (serverTime) => running && void checkEntitlement(subscription.noteContact(serverTime)),
    onRejected,
  });
  const transport = createTransport(api.request);

  /** The account keeps the first time that the pilot accepted the notice, on any device. */
  async function noteAcceptance(): Promise<boolean> {
    const stored = await records.fetchOne('settings', SETTINGS_ID);
    const { session } = store.getState();
    const disclaimerAcceptedAt = session.note?.disclaimerAcceptedAt;
    if (!running || !stored.success || !disclaimerAcceptedAt) return false;
    const recorded = stored.data?.disclaimerAcceptedAt;
    // The first release gave a device's second pilot the time of its first.
    const borrowed = recorded === session.disclaimerAcceptedAt && recorded !== disclaimerAcceptedAt;
    if (recorded && !borrowed) return false;
    // Settings that only a newer app can read must not be replaced with the defaults.
    if (records.status().unreadable.some(({ kind }) => kind === 'settings')) return false;
    const settings = { ...(stored.data ?? DEFAULT_SETTINGS), disclaimerAcceptedAt };
    return (await records.save('settings', settings)).success;
  }

  async function syncNow(): Promise<Result<void>> {
    if (!store.getState().status.online)
      return fail({ kind: 'offline', message: CONNECTION_NEEDED });
    if (!token()) return fail({ kind: 'unauthorized', message: 'Sign in again to sync.' });
    dispatch(syncChanged({ running: true }));
    const result = await records.sync(transport, (progress) =>
      dispatch(syncChanged({ running: true, progress })),
    );
    if (result.success) {
      const { healed } = result.data;
      if (healed > 0) dispatch(syncChanged({ running: true, healed }));
      if (running && !store.getState().session.note?.fetched) await note({ fetched: true });
      if (await noteAcceptance()) return syncNow();
    }
    const outcome = result.success
      ? { succeededAt: new Date().toISOString(), error: undefined }
      : { error: result.error };
    dispatch(syncChanged({ running: false, ...outcome }));
    if (running) void Promise.all([checkEntitlement(), records.tidy()]);
    return result.success ? ok(undefined) : result;
  }

  async function checkEarlierAccounts(): Promise<void> {
    dispatch(earlierAccountsFound(await findEarlierAccounts(user).catch(() => [])));
  }

  async function removeFromDevice(): Promise<Result<unknown>> {
    const last = token();
    if (last) await retireToken(last).catch(() => {});
    const wiped = await records.wipe();
    if (!wiped.success) return wiped;
    const signedOut = await store.dispatch(changeSession(null));
    await forgetAccount(user.id);
    return signedOut;
  }

  function start(): () => void {
    running = true;
    let editTimer: ReturnType<typeof setTimeout> | undefined;
    // A sync follows a new connection, a new token, and the pilot's acceptance of the notice.
    function connection() {
      const { status, session } = store.getState();
      return status.online && token() && token()! + session.note?.disclaimerAcceptedAt;
    }
    let known = connection();
    const catchUp = () => void Promise.all([checkEntitlement(), records.tidy(), syncNow()]);
    const interval = setInterval(catchUp, SYNC_EVERY_MS);
    const foreground = AppState.addEventListener(
      'change',
      (state) => state === 'active' && catchUp(),
    );
    const stopEdits = records.subscribe((cause) => {
      if (cause !== 'edit') return;
      clearTimeout(editTimer);
      editTimer = setTimeout(syncNow, SYNC_AFTER_EDIT_MS);
    });
    const stopConnection = store.subscribe(() => {
      const before = known;
      known = connection();
      if (known && known !== before) catchUp();
    });
    catchUp();
    void checkEarlierAccounts();
    return () => {
      running = false;
      clearInterval(interval);
      clearTimeout(editTimer);
      clearTimeout(entitlementTimer);
      foreground.remove();
      stopEdits();
      stopConnection();
    };
  }

  return {
    user,
    api,
    records,
    subscription,
    checkEntitlement,
    checkEarlierAccounts,
    removeFromDevice,
    syncNow,
    start,
  };
}
