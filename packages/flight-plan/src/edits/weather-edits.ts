import {
  briefingRouteSchema,
  MAX_PASTED_BRIEFINGS,
  type Briefing,
  type BriefingItem,
  type BriefingRoute,
  type FieldConditions,
  type PastedBriefing,
  type PlanSide,
  type RunwayCondition,
} from '@turboprop/domain';
import { awaitedBriefing, withItem } from '../briefing.ts';
import { endValueName, withEnd } from '../given/end-values.ts';
import { isSame } from '../same.ts';
import type { PlanEdit } from './plan-edit.ts';

interface Reply {
  /** What was asked for. A reply for a route or a time that the plan has left is ignored. */
  route: BriefingRoute;
  sample: boolean;
  item: BriefingItem;
  result: Briefing[BriefingItem];
}

export const receiveWeather = ({ route, sample, item, result }: Reply): PlanEdit => ({
  changes: 'weather',
  isWeather: true,
  apply(plan) {
    if (!isSame(briefingRouteSchema.safeParse(plan).data, route)) return plan;
    const earlier = plan.fetched?.sample === sample ? plan.fetched : awaitedBriefing(sample);
    return { ...plan, fetched: withItem(earlier, item, result) };
  },
});

export const canPaste = ({ pasted }: { pasted: readonly unknown[] }): boolean =>
  pasted.length < MAX_PASTED_BRIEFINGS;

/** Adds a page to those pasted before. It is real weather, so it ends a practice flight. */
export const addPasted = (page: PastedBriefing): PlanEdit => ({
  changes: 'weather',
  isWeather: true,
  apply: (plan) => ({
    ...plan,
    fetched: plan.fetched?.sample ? undefined : plan.fetched,
    pasted: [...plan.pasted.filter(({ text }) => text !== page.text), page],
  }),
});

export const removePasted = (page: PastedBriefing): PlanEdit => ({
  changes: 'weather',
  replaces: 'the pasted briefing',
  apply: (plan) => ({ ...plan, pasted: plan.pasted.filter(({ text }) => text !== page.text) }),
});

/** The pilot's wind, temperature and altimeter setting. Undefined goes back to the reports. */
export const setConditions = (side: PlanSide, conditions?: FieldConditions): PlanEdit => ({
  changes: 'conditions',
  gives: [endValueName(side, 'conditions')],
  apply: (plan) => withEnd(plan, side, { conditions }),
});

/** The pilot's word on the state of the runway. Undefined takes it back. */
export const setSurface = (side: PlanSide, condition?: RunwayCondition): PlanEdit => ({
  changes: 'surface',
  gives: [endValueName(side, 'condition')],
  apply: (plan) => withEnd(plan, side, { condition }),
});
