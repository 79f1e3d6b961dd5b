import { climbInputs, trueWindInputs } from '@turboprop/calculators';
import {
  gravestFirst,
  type Flag,
  type Notam,
  type PlanSide,
  type RoutedPlan,
} from '@turboprop/domain';
import {
  antiIceFlag,
  flightCategory,
  notamName,
  runwayStatus,
  snowClosureFlag,
  type FlightCategory,
  type RunwayMovement,
  type Sky,
} from '@turboprop/weather';
import { briefingOf } from './briefing.ts';
import { availableFt, endTime, listedRunway, runwayUseOf } from './ends.ts';
import { runwaySky } from './runway-sky.ts';
import { runwaySurface, type RunwaySurface } from './runway-surface.ts';
import { runwayWeather } from './runway-weather.ts';

/** One end's runway as the briefing says it will be. */
export interface RunwayToday {
  availableFt: number;
  /** The notice that gives `availableFt`, where one does. */
  lengthSource?: string;
  condition: RunwaySurface['condition'];
  conditionSource: string;
  closed: boolean;
  sky?: Sky & { category: FlightCategory | null; source: string };
  /** From the notices, each of which quotes its own. */
  noticeFlags: Flag[];
  /** From the METAR, the TAF and the surface. */
  weatherFlags: Flag[];
}

export function notamsOfPlan(plan: RoutedPlan): readonly Notam[] {
  const notams = briefingOf(plan)?.notams;
  return notams?.status === 'fetched' ? notams.items : [];
}

export const movementOf = (
  plan: RoutedPlan,
  side: PlanSide,
  at: Date = endTime(plan, side),
): RunwayMovement => ({
  icao: plan[side]!.airport.icao,
  runway: listedRunway(plan[side]!),
  movement: runwayUseOf(side),
  at,
});

export function runwayToday(
  plan: RoutedPlan,
  side: PlanSide,
  at: Date = endTime(plan, side),
): RunwayToday {
  const end = plan[side]!;
  const place = `${end.airport.icao} runway ${end.runway.ident}`;
  const status = runwayStatus(notamsOfPlan(plan), movementOf(plan, side, at));
  const reports = runwaySky(plan, side, at);
  const weather = runwayWeather(plan, side, at);
  const tempC = (weather.status === 'ready' ? weather.conditions : weather.prefill).oatC ?? null;
  const surface = runwaySurface(end, { reports, notice: status.surface, tempC });

  // A declared distance replaces the database's, but a shorter one from the pilot stands.
  const ownFt = availableFt(end.runway, side);
  const typed = ownFt !== availableFt(listedRunway(end), side);
  const declared = typed && ownFt < (status.declared?.ft ?? 0) ? undefined : status.declared;

  const snowClosure = snowClosureFlag(
    place,
    reports?.falling.flatMap(({ states }) => states) ?? [],
  );
  const icing =
    reports && tempC !== null && !plan.cruise.antiIce && antiIceFlag(reports.sky, tempC);
  return {
    availableFt: declared?.ft ?? ownFt,
    lengthSource: declared && notamName(declared.notam),
    condition: surface.condition,
    conditionSource: surface.source,
    closed: status.closed || snowClosure !== undefined,
    sky: reports && {
      ...reports.sky,
      category: flightCategory(reports.sky),
      source: reports.source,
    },
    noticeFlags: gravestFirst(status.flags.map(({ flag }) => flag)),
    weatherFlags: gravestFirst([
      ...(snowClosure ? [snowClosure] : []),
      ...surface.flags,
      ...(icing ? [icing] : []),
    ]),
  };
}

/** All that the runway calculators need for one end, but the weight. None without conditions. */
export function runwayInputs(plan: RoutedPlan, side: PlanSide, at: Date = endTime(plan, side)) {
  const weather = runwayWeather(plan, side, at);
  if (weather.status !== 'ready') return undefined;
  const { airport, runway, flaps, climb } = plan[side]!;
  const { availableFt, condition } = runwayToday(plan, side, at);
  return {
    elevationFt: airport.elevFt,
    altimeterInHg: weather.conditions.altimeterInHg,
    oatC: weather.conditions.oatC,
    ...trueWindInputs(weather.conditions),
    runwayHeadingDeg: runway.headingDeg,
    runwayNorth: 'true',
    runwayLengthFt: availableFt,
    slopePct: runway.slopePct,
    ...condition,
    ...(side === 'departure' && climb && climbInputs(climb)),
    capHeadwind: true,
    flaps,
    antiIce: plan.cruise.antiIce,
  };
}
