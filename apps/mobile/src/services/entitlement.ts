import AsyncStorage from '@react-native-async-storage/async-storage';
import { fail, formatDate, ok, type RecordOf, type Result } from '@turboprop/domain';
import { createQueue, type RecordStore } from '@turboprop/sync';
import dayjs from 'dayjs';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { openRecords } from './account-records.ts';
import { PLANS, TRIAL_DAYS, TRIAL_ID, type SubscriptionPlan } from './subscription-plans.ts';

export interface Entitlement {
  active: boolean;
  productId: string | null;
  expiresAt: string | null;
  inTrial: boolean;
  trialAvailable: boolean;
  /** Why an entitlement that the pilot had is not active. */
  lapse: 'expired' | 'offline' | null;
  /** How long an active one lasts from now, if the app stays offline. */
  validForMs: number;
}

export interface EntitlementService {
  getEntitlement(): Promise<Result<Entitlement>>;
  listPlans(): Promise<readonly SubscriptionPlan[]>;
  /** `TRIAL_ID` starts the trial. */
  purchase(productId: string): Promise<Result<Entitlement>>;
  /** Looks among the account's receipts, so sync first. */
  restore(): Promise<Result<Entitlement>>;
}

/** The store is simulated, and nothing is charged. Its receipts are records of the account. */
export interface LocalEntitlementService extends EntitlementService {
  /** Records a successful signed-in reply from the API, with the server's time if it gave one. */
  noteContact(serverTime?: number): Promise<Result<Entitlement>>;
  simulateRefusal(refuse: boolean): void;
  simulateExpiry(): Promise<Result<Entitlement>>;
}

const OFFLINE_TRUST_MS = 72 * 60 * 60 * 1000;

type Receipt = RecordOf<'receipt'>;

/** This device's account of the time. */
const ledgerSchema = z.object({
  version: z.int().min(1),
  /** Version 1 kept the purchase here. It stays until it has been stored as a receipt. */
  held: z.object({ productId: z.string(), expiresAt: z.number() }).nullish(),
  contactAt: z.number(),
  /** The latest time seen, and how far the device's clock is behind it; negative when ahead. */
  seenAt: z.number(),
  clockBehindMs: z.number(),
});
type Ledger = z.infer<typeof ledgerSchema>;

const EMPTY: Ledger = { version: 2, contactAt: 0, seenAt: 0, clockBehindMs: 0 };

const receiptFor = (productId: string, endsAt: number): Receipt => ({
  id: randomUUID(),
  productId,
  expiresAt: new Date(endsAt).toISOString(),
});

const endOf = (receipt: Receipt | undefined) => (receipt ? Date.parse(receipt.expiresAt) : 0);
const longest = (receipts: readonly Receipt[]): Receipt | undefined =>
  [...receipts].sort((a, b) => endOf(b) - endOf(a))[0];

function entitlementOf({ contactAt, seenAt }: Ledger, receipts: readonly Receipt[]): Entitlement {
  const held = longest(receipts);
  const untilExpiry = endOf(held) - seenAt;
  const validForMs = Math.max(0, Math.min(untilExpiry, contactAt + OFFLINE_TRUST_MS - seenAt));
  const active = validForMs > 0;
  return {
    active,
    productId: held?.productId ?? null,
    expiresAt: held?.expiresAt ?? null,
    inTrial: active && held?.productId === TRIAL_ID,
    trialAvailable: !held,
    lapse: !held || active ? null : untilExpiry > 0 ? 'offline' : 'expired',
    validForMs,
  };
}

const refusal = (message: string) => fail({ kind: 'server', message });

/** Succeeds only on a current purchase, and otherwise says what the account has in its place. */
function findPurchase({ seenAt }: Ledger, receipts: readonly Receipt[]): Result<Change> {
  const bought = longest(receipts.filter(({ productId }) => productId !== TRIAL_ID));
  if (endOf(bought) > seenAt) return ok({});
  const trial = longest(receipts);
  const message = bought
    ? `This account’s last purchase ended on ${formatDate(bought.expiresAt)}.`
    : trial
      ? `This account has no purchase. Its free trial ${endOf(trial) > seenAt ? 'runs until' : 'ended on'} ${formatDate(trial.expiresAt)}.`
      : 'This account has no purchase.';
  return fail({ kind: 'notFound', message });
}

interface Change {
  ledger?: Partial<Ledger>;
  receipts?: Receipt[];
}

export function createLocalEntitlementService(
  userId: string,
  records: RecordStore = openRecords(userId),
): LocalEntitlementService {
  const key = `entitlement/${userId}`;
  let refusing = false;
  const queue = createQueue();

  /** Brings the ledger's time forward, applies a change and stores it, one caller at a time. */
  function update(change: (ledger: Ledger, receipts: readonly Receipt[]) => Result<Change>) {
    const run = async (): Promise<Result<Entitlement>> => {
      const text = await AsyncStorage.getItem(key);
      const found = text === null ? EMPTY : JSON.parse(text);
      if (found.version > EMPTY.version) {
        const message = 'A newer version of the app saved your subscription. Update the app.';
        return fail({ kind: 'storage', message });
      }
      const loaded = await records.load('receipt');
      if (!loaded.success) return loaded;
      const { held, ...stored } = ledgerSchema.parse(found);
      const old = held && receiptFor(held.productId, held.expiresAt);
      const unmoved = old && !(await records.save('receipt', old)).success;
      const receipts = () => [...records.list('receipt'), ...(unmoved ? [old] : [])];

      const clockBehindMs = Math.max(stored.clockBehindMs, stored.seenAt - Date.now());
      const current = { ...stored, clockBehindMs, seenAt: Date.now() + clockBehindMs };
      const changed = change(current, receipts());
      if (!changed.success) return changed;
      const saved =
        changed.data.receipts && (await records.saveMany('receipt', changed.data.receipts));
      if (saved && !saved.success) return saved;
      const next = {
        ...current,
        ...changed.data.ledger,
        version: EMPTY.version,
        ...(unmoved && { held }),
      };
      // A full device cannot buy, but what it holds stays open.
      await AsyncStorage.setItem(key, JSON.stringify(next)).catch(() => {});
      return ok(entitlementOf(next, receipts()));
    };
    return queue(run).catch(() =>
      fail({
        kind: 'storage',
        message: 'Your subscription could not be read or saved on this device.',
      }),
    );
  }

  function buy(
    { seenAt, contactAt }: Ledger,
    receipts: readonly Receipt[],
    productId: string,
  ): Result<Change> {
    if (seenAt - contactAt >= OFFLINE_TRUST_MS) {
      return fail({ kind: 'offline', message: 'Connection needed: go online, then try again.' });
    }
    if (productId === TRIAL_ID) {
      if (receipts.length > 0) return refusal('This account has already had its trial.');
      return ok({ receipts: [receiptFor(productId, seenAt + TRIAL_DAYS * 24 * 60 * 60 * 1000)] });
    }
    const plan = PLANS.find((candidate) => candidate.productId === productId);
    if (!plan) return fail({ kind: 'notFound', message: 'That plan is not on offer.' });
    if (refusing) return refusal('The purchase was declined. Nothing has changed.');
    // Time that is left is kept: the new period starts where the current one ends.
    const from = Math.max(seenAt, endOf(longest(receipts)));
    return ok({
      receipts: [receiptFor(productId, dayjs(from).add(plan.months, 'month').valueOf())],
    });
  }

  let buying: Promise<Result<Entitlement>> | undefined;

  return {
    getEntitlement: () => update(() => ok({})),
    listPlans: async () => PLANS,
    // A second call while one is under way is the same purchase.
    purchase: (productId) =>
      (buying ??= update((ledger, receipts) => buy(ledger, receipts, productId)).finally(() => {
        buying = undefined;
      })),
    restore: () => update(findPurchase),
    noteContact: (serverTime) =>
      update(({ seenAt }) => {
        // The server settles the time, so a wrong clock neither costs nor adds anything.
        const now = serverTime ?? seenAt;
        return ok({ ledger: { contactAt: now, seenAt: now, clockBehindMs: now - Date.now() } });
      }),
    simulateRefusal: (refuse) => {
      refusing = refuse;
    },
    simulateExpiry: () =>
      update(({ seenAt }, receipts) => {
        // A minute back, so that the server's whole-second time cannot revive it.
        const expiresAt = new Date(seenAt - 60_000).toISOString();
        const current = receipts.filter((receipt) => receipt.expiresAt > expiresAt);
        return ok({ receipts: current.map((receipt) => ({ ...receipt, expiresAt })) });
      }),
  };
}
