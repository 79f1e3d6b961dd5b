import {
  BRIEFING_ITEM_MS,
  BRIEFING_ITEMS,
  briefingRouteSchema,
  briefingSchema,
  type Briefing,
  type BriefingItem,
  type BriefingRequest,
  type Failure,
  type Result,
  type RoutedPlan,
} from '@turboprop/domain';
import { briefingTime, isStale } from '@turboprop/weather';
import { useCallback, useEffect, useRef, useState } from 'react';
import { z } from 'zod';
import { useAccount, useOnline } from '../../hooks/use-account.tsx';
import type { Api } from '../../services/api-client.ts';

export type ItemResult = Briefing[BriefingItem];
type ItemResults = Partial<Record<BriefingItem, ItemResult>>;

/** Longer than the server waits for a feed, so that its reason arrives. */
const TIMEOUT_MS = BRIEFING_ITEM_MS + 10_000;

function fetchItem(
  api: Api,
  plan: RoutedPlan,
  item: BriefingItem,
  sample: boolean,
): Promise<Result<ItemResult>> {
  const request: BriefingRequest = {
    route: briefingRouteSchema.parse(plan),
    items: [item],
    sample,
  };
  const reply = z.object({ [item]: briefingSchema.shape[item] }).transform((items) => items[item]!);
  return api.call<ItemResult>(reply, 'POST', `/plans/${plan.id}/weather`, request, {
    timeout: TIMEOUT_MS,
  });
}

/** A failed update leaves the earlier result in place, with its own time. */
function settle(reply: Result<ItemResult>, earlier: ItemResult | undefined): ItemResult {
  const result = reply.success
    ? reply.data
    : ({ status: 'unavailable', reason: reply.error.message } as const);
  return result.status === 'unavailable' && earlier?.status === 'fetched'
    ? { ...earlier, note: `Not updated: ${result.reason}` }
    : result;
}

/**
 * Fetches a plan's weather when it has none or it is stale. Each item is its own request, so that
 * a slow feed holds up no other.
 */
export function useBriefing(plan: RoutedPlan, onFetched: (briefing: Briefing) => void) {
  const { api } = useAccount();
  const online = useOnline();
  const [arrived, setArrived] = useState<ItemResults>();
  const [error, setError] = useState<Failure>();
  const latest = useRef({ plan, onFetched });
  const currentRun = useRef<object>(undefined);
  useEffect(() => {
    latest.current = { plan, onFetched };
  });

  const fetchItems = useCallback(
    async (sample: boolean, items: readonly BriefingItem[] = BRIEFING_ITEMS) => {
      const run = (currentRun.current = {});
      const { plan } = latest.current;
      const earlier = plan.briefing?.sample === sample ? plan.briefing : undefined;
      const results: ItemResults = { ...earlier };
      for (const item of items) delete results[item];
      setError(undefined);
      setArrived({ ...results });
      const replies = await Promise.all(
        items.map(async (item) => {
          const reply = await fetchItem(api, plan, item, sample);
          results[item] = settle(reply, earlier?.[item]);
          if (currentRun.current === run) setArrived({ ...results });
          return reply;
        }),
      );
      if (currentRun.current !== run) return;
      const unreached = replies.flatMap((reply) =>
        !reply.success && reply.error.kind === 'offline' ? [reply.error] : [],
      );
      if (unreached.length === items.length) setError(unreached[0]);
      else latest.current.onFetched(briefingSchema.parse({ ...results, sample }));
      setArrived(undefined);
    },
    [api],
  );

  const routeKey = JSON.stringify(briefingRouteSchema.parse(plan));
  useEffect(() => {
    const { briefing } = latest.current.plan;
    const fetchedAt = briefing && briefingTime(briefing);
    if (online && (!fetchedAt || isStale(fetchedAt, new Date())))
      void fetchItems(briefing?.sample ?? false);
    return () => {
      currentRun.current = undefined;
      setArrived(undefined);
    };
  }, [online, routeKey, fetchItems]);

  return { results: arrived ?? plan.briefing, busy: arrived !== undefined, error, fetchItems };
}
