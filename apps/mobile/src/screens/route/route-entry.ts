import { ok, type FlightPlan, type Result } from '@turboprop/domain';
import type { RouteEnds } from '@turboprop/flight-plan';
import type { Navdata } from '@turboprop/navdata';
import {
  MAX_ROUTE_FILE_MB,
  readRouteFile,
  readRouteText,
  type ReadRoute,
  type RouteFile,
} from '@turboprop/route';
import { useMemo } from 'react';
import { useSettings } from '../../hooks/use-settings.ts';
import { trueNow } from '../../services/clock.ts';
import { pickFile } from '../../services/files.ts';

/** What the pilot has typed, opened and picked on the way to a route. */
export interface RouteEntry {
  text: string;
  file?: RouteFile & { name: string };
  picked?: RouteEnds;
}

/** The route that an entry stands for. Ends that it does not name are the plan's. */
export function useReadRoute(plan: FlightPlan, entry: RouteEntry, navdata: Navdata | undefined) {
  const { fixes } = useSettings();
  const { text, file, picked } = entry;
  const departure = picked?.departure ?? plan.departure?.airport;
  const arrival = picked?.arrival ?? plan.arrival?.airport;
  const read = useMemo((): Result<ReadRoute> | undefined => {
    if (file) {
      return ok({
        ...file,
        departure: file.departure ?? departure,
        arrival: file.arrival ?? arrival,
      });
    }
    if (!navdata || text.trim() === '') return undefined;
    return readRouteText(text, { navdata, fixes, departure, arrival, now: trueNow() });
  }, [file, text, navdata, fixes, departure, arrival]);
  return { read, chosen: { departure, arrival } };
}

/** `null` when the pilot backs out. */
export async function openRouteFile(navdata: Navdata): Promise<Result<RouteEntry['file'] | null>> {
  const picked = await pickFile(MAX_ROUTE_FILE_MB);
  if (!picked.success) return picked;
  if (!picked.data) return ok(null);
  const read = readRouteFile(picked.data.bytes, navdata);
  return read.success ? ok({ ...read.data, name: picked.data.name }) : read;
}
