import type { UnknownAction } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS, fail, ok, SETTINGS_ID, type Result, type User } from '@turboprop/domain';
import { createTransport, openRecordStore, type RecordStore } from '@turboprop/sync';
import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';
import { tokenRejected } from './session-slice.ts';
import { entitlementRead, syncChanged } from './status-slice.ts';
import type { AppStore } from './store.ts';
import { CONNECTION_NEEDED, createApi, type Api } from '../services/api-client.ts';
import {
  createLocalEntitlementService,
  type LocalEntitlementService,
} from '../services/entitlement.ts';
import { recordStorage } from '../services/record-storage';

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
  /** Keeps the account in step in the background, until the returned function is called. */
  start(): () => void;
}

const SYNC_AFTER_EDIT_MS = 800;
const SYNC_EVERY_MS = 60_000;

export function openAccount(user: User, store: AppStore): Account {
  const records = openRecordStore({ storage: recordStorage, userId: user.id, newId: randomUUID });
  const subscription = createLocalEntitlementService(user.id);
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

  const api = createApi({
    token,
    onReply: (serverTime) => running && void checkEntitlement(subscription.noteContact(serverTime)),
    onRejected: (rejected) => dispatch(tokenRejected(rejected)),
  });
  const transport = createTransport(api.request);

  /** The account keeps the first time that the pilot accepted the notice, on any device. */
  async function noteAcceptance(): Promise<boolean> {
    const stored = await records.fetchOne('settings', SETTINGS_ID);
    const disclaimerAcceptedAt = store.getState().session.disclaimerAcceptedAt;
    if (!stored.success || stored.data?.disclaimerAcceptedAt || !disclaimerAcceptedAt) return false;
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
    if (result.success && (await noteAcceptance())) return syncNow();
    const outcome = result.success
      ? { succeededAt: new Date().toISOString() }
      : { error: result.error };
    dispatch(syncChanged({ running: false, ...outcome }));
    void records.tidy();
    return result.success ? ok(undefined) : result;
  }

  function start(): () => void {
    running = true;
    let editTimer: ReturnType<typeof setTimeout> | undefined;
    const connection = () => store.getState().status.online && token();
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

  return { user, api, records, subscription, checkEntitlement, syncNow, start };
}
