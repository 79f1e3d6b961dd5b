import {
  BRIEFING_ITEM_MS,
  BRIEFING_ITEMS,
  briefingRouteSchema,
  briefingSchema,
  type Briefing,
  type BriefingItem,
  type BriefingRequest,
  type BriefingRoute,
  type Failure,
  type Result,
} from '@turboprop/domain';
import { needsFetch, receiveWeather } from '@turboprop/flight-plan';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { z } from 'zod';
import { useAccount, useOnline } from '../../hooks/use-account.tsx';
import { useNow } from '../../hooks/use-now.ts';
import type { PlanProps } from '../../hooks/use-plan-editing.ts';
import type { Api } from '../../services/api-client.ts';

export type ItemResult = Briefing[BriefingItem];

/** Longer than the server waits for a feed, so that its reason arrives. */
const TIMEOUT_MS = BRIEFING_ITEM_MS + 10_000;

function fetchItem(
  api: Api,
  planId: string,
  request: BriefingRequest,
): Promise<Result<ItemResult>> {
  const item = request.items[0]!;
  const reply = z.object({ [item]: briefingSchema.shape[item] }).transform((items) => items[item]!);
  return api.call<ItemResult>(reply, 'POST', `/plans/${planId}/weather`, request, {
    timeout: TIMEOUT_MS,
  });
}

export type Fetching = ReturnType<typeof useBriefing>;

/**
 * While `active`, fetches a plan's weather when it has none or it is stale. Each item is its own
 * request and goes into the plan as it arrives, so that a slow feed holds up no other.
 */
export function useBriefing({ plan, onEdit }: PlanProps, active: boolean) {
  const { api } = useAccount();
  const online = useOnline();
  const due = needsFetch(plan, useNow());
  const [pending, setPending] = useState<readonly BriefingItem[]>([]);
  const [error, setError] = useState<Failure>();
  const running = useRef<{ routeKey: string }>(undefined);
  const routeKey = JSON.stringify(briefingRouteSchema.safeParse(plan).data);

  const fetchAll = useCallback(
    async (sample: boolean) => {
      const run = (running.current = { routeKey });
      const route: BriefingRoute = JSON.parse(routeKey);
      const keep = (item: BriefingItem, result: ItemResult) =>
        running.current === run && onEdit(receiveWeather({ route, sample, item, result }));
      setError(undefined);
      setPending(BRIEFING_ITEMS);
      const failures = await Promise.all(
        BRIEFING_ITEMS.map(async (item) => {
          const reply = await fetchItem(api, plan.id, { route, items: [item], sample });
          if (!reply.success) return [{ item, error: reply.error }];
          keep(item, reply.data);
          if (running.current === run) setPending((items) => items.filter((each) => each !== item));
          return [];
        }),
      ).then((each) => each.flat());
      if (running.current !== run) return;
      const unreached = failures.filter(({ error }) => error.kind === 'offline');
      if (unreached.length === BRIEFING_ITEMS.length) setError(unreached[0]!.error);
      else {
        for (const { item, error } of failures)
          keep(item, { status: 'unavailable', reason: error.message });
      }
      running.current = undefined;
      setPending([]);
    },
    [api, onEdit, plan.id, routeKey],
  );

  const catchUp = useEffectEvent(() => {
    if (running.current?.routeKey !== routeKey) void fetchAll(plan.fetched?.sample ?? false);
  });
  useEffect(() => {
    if (active && online && due && routeKey) catchUp();
  }, [active, online, due, routeKey]);
  // Once its screen has gone, a reply must not overwrite what another has stored since.
  useEffect(() => () => void (running.current = undefined), []);

  return { pending, error, fetchAll };
}
