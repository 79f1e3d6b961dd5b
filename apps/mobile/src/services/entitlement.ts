import AsyncStorage from '@react-native-async-storage/async-storage';
import { fail, ok, type Result } from '@turboprop/domain';
import { createQueue } from '@turboprop/sync';
import dayjs from 'dayjs';
import { z } from 'zod';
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
  restore(): Promise<Result<Entitlement>>;
}

/** The store is simulated on the device, and nothing is charged. */
export interface LocalEntitlementService extends EntitlementService {
  /** Records a successful signed-in reply from the API, with the server's time if it gave one. */
  noteContact(serverTime?: number): Promise<Result<Entitlement>>;
  simulateRefusal(refuse: boolean): void;
  simulateExpiry(): Promise<Result<Entitlement>>;
  /** Removes a deleted account's entitlement from the device. */
  forget(): Promise<void>;
}

const OFFLINE_TRUST_MS = 72 * 60 * 60 * 1000;

const ledgerSchema = z.object({
  version: z.literal(1),
  held: z.object({ productId: z.string(), expiresAt: z.number() }).nullable(),
  trialUsed: z.boolean(),
  contactAt: z.number(),
  /** The latest time seen, and how far the device's clock is behind it; negative when ahead. */
  seenAt: z.number(),
  clockBehindMs: z.number(),
});
type Ledger = z.infer<typeof ledgerSchema>;

const EMPTY: Ledger = {
  version: 1,
  held: null,
  trialUsed: false,
  contactAt: 0,
  seenAt: 0,
  clockBehindMs: 0,
};

function entitlementOf({ held, trialUsed, contactAt, seenAt }: Ledger): Entitlement {
  const untilExpiry = (held?.expiresAt ?? 0) - seenAt;
  const validForMs = Math.max(0, Math.min(untilExpiry, contactAt + OFFLINE_TRUST_MS - seenAt));
  const active = validForMs > 0;
  return {
    active,
    productId: held?.productId ?? null,
    expiresAt: held && new Date(held.expiresAt).toISOString(),
    inTrial: active && held?.productId === TRIAL_ID,
    trialAvailable: !trialUsed && !held,
    lapse: !held || active ? null : untilExpiry > 0 ? 'offline' : 'expired',
    validForMs,
  };
}

const refusal = (message: string) => fail({ kind: 'server', message });

export function createLocalEntitlementService(userId: string): LocalEntitlementService {
  const key = `entitlement/${userId}`;
  let refusing = false;
  const queue = createQueue();

  /** Brings the ledger's time forward, applies a change and stores it, one caller at a time. */
  function update(change: (ledger: Ledger) => Result<Partial<Ledger>>) {
    const run = async (): Promise<Result<Entitlement>> => {
      const text = await AsyncStorage.getItem(key);
      const found = text === null ? EMPTY : JSON.parse(text);
      if (found.version > EMPTY.version) {
        const message = 'A newer version of the app saved your subscription. Update the app.';
        return fail({ kind: 'storage', message });
      }
      const stored = ledgerSchema.parse(found);
      const clockBehindMs = Math.max(stored.clockBehindMs, stored.seenAt - Date.now());
      const current = { ...stored, clockBehindMs, seenAt: Date.now() + clockBehindMs };
      const changed = change(current);
      if (!changed.success) return changed;
      const next = { ...current, ...changed.data };
      await AsyncStorage.setItem(key, JSON.stringify(next)).catch((error: unknown) => {
        // A full device cannot buy, but what it holds stays open.
        if (next.held !== stored.held) throw error;
      });
      return ok(entitlementOf(next));
    };
    return queue(run).catch(() =>
      fail({
        kind: 'storage',
        message: 'Your subscription could not be read or saved on this device.',
      }),
    );
  }

  function buy(
    { held, trialUsed, seenAt, contactAt }: Ledger,
    productId: string,
  ): Result<Partial<Ledger>> {
    if (seenAt - contactAt >= OFFLINE_TRUST_MS) {
      return fail({ kind: 'offline', message: 'Connection needed: go online, then try again.' });
    }
    if (productId === TRIAL_ID) {
      if (trialUsed || held) return refusal('This account has already had its trial.');
      const expiresAt = seenAt + TRIAL_DAYS * 24 * 60 * 60 * 1000;
      return ok({ held: { productId, expiresAt }, trialUsed: true });
    }
    const plan = PLANS.find((candidate) => candidate.productId === productId);
    if (!plan) return fail({ kind: 'notFound', message: 'That plan is not on offer.' });
    if (refusing) return refusal('The purchase was declined. Nothing has changed.');
    // Time that is left is kept: the new period starts where the current one ends.
    const from = Math.max(seenAt, held?.expiresAt ?? 0);
    return ok({ held: { productId, expiresAt: dayjs(from).add(plan.months, 'month').valueOf() } });
  }

  return {
    getEntitlement: () => update(() => ok({})),
    listPlans: async () => PLANS,
    purchase: (productId) => update((ledger) => buy(ledger, productId)),
    restore: () =>
      update(({ held, seenAt }) =>
        held && held.expiresAt > seenAt
          ? ok({})
          : fail({ kind: 'notFound', message: 'There is no current purchase to restore.' }),
      ),
    noteContact: (serverTime) =>
      update(({ seenAt }) => {
        // The server settles the time, so a wrong clock neither costs nor adds anything.
        const now = serverTime ?? seenAt;
        return ok({ contactAt: now, seenAt: now, clockBehindMs: now - Date.now() });
      }),
    forget: () => queue(() => AsyncStorage.removeItem(key)),
    simulateRefusal: (refuse) => {
      refusing = refuse;
    },
    simulateExpiry: () =>
      // A minute back, so that the server's whole-second time cannot revive it.
      update(({ held, seenAt }) => ok({ held: held && { ...held, expiresAt: seenAt - 60_000 } })),
  };
}
