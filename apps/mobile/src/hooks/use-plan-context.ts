import { ok, type AircraftConfig, type Result } from '@turboprop/domain';
import type { PlanContext } from '@turboprop/flight-plan';
import { useCallback, useMemo } from 'react';
import { useCycle } from './use-cycle.ts';
import { useAsync, type AsyncState } from './use-async.ts';
import { usePerformance } from './use-performance.ts';
import { useAircraftRecords } from './use-records.ts';
import { useUnits } from './use-settings.ts';

/** What the planner needs beside a plan: the aircraft's tables, the terrain and the flight log. */
export function usePlanContext(aircraft: AircraftConfig): AsyncState<Required<PlanContext>> {
  const cycle = useCycle();
  const units = useUnits();
  const states = [
    usePerformance(aircraft),
    useAsync(useCallback(() => cycle.terrain().then(ok), [cycle])),
    useAircraftRecords('flightLog', aircraft.id),
  ] as const;
  const [{ result: tables }, { result: terrain }, { result: logs }] = states;
  const result = useMemo((): Result<Required<PlanContext>> | undefined => {
    if (!tables?.success) return tables;
    if (!terrain?.success) return terrain;
    if (!logs?.success) return logs;
    return ok({ performance: tables.data, terrain: terrain.data, flightLogs: logs.data, units });
  }, [tables, terrain, logs, units]);
  return { result, retry: () => states.forEach((state) => state.retry()) };
}
