import type { FlightPlan } from '@turboprop/domain';
import { routeKey, type Present } from '@turboprop/flight-plan';
import { useState } from 'react';

/** The present position and fuel. They hold only for the route and the aircraft that they were given for. */
export function usePresent(plan: FlightPlan) {
  const [given, setGiven] = useState<{ present: Present; subject: string }>();
  const subject = `${plan.aircraft.id} ${routeKey(plan)}`;
  return {
    present: given?.subject === subject ? given.present : undefined,
    earlier: given?.present,
    give: (present: Present) => setGiven({ present, subject }),
  };
}
