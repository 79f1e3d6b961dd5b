import { formatGap, formatQuantity, MINUTE_MS, planningWind } from '@turboprop/aero';
import {
  formatInstant,
  type AircraftConfig,
  type Flag,
  type FlagCode,
  type FlightPlan,
  type PlanSide,
  type RoutedPlan,
  type Row,
  type UnitPrefs,
} from '@turboprop/domain';
import { skippedFlags } from '@turboprop/route/skipped';
import { pageOf } from '@turboprop/weather';
import { aircraftChanges } from './aircraft-changes.ts';
import { sidesOf } from './ends.ts';
import { GIVEN_VALUES, unconfirmedValues } from './given/values.ts';
import { reportedWeather, runwayWeather } from './runway-weather.ts';

export interface PlanSetting {
  now: Date;
  units: UnitPrefs;
  /** The plan's aircraft as it is now stored. */
  saved?: AircraftConfig;
}

/** A flight that leaves a little late is still the flight that was planned. */
const LATE_AFTER_MS = 30 * MINUTE_MS;
const QUOTED_CHARS = 120;

/** A typed figure this much kinder than the report's changes a runway distance by about 5 %. */
const KINDER = { oatC: 5, altimeterInHg: 0.3, headwindKt: 8 };

const caution = (code: FlagCode, message: string): Flag => ({ level: 'caution', code, message });

const capitalised = (text: string) => text[0]!.toUpperCase() + text.slice(1);

export function departurePassedFlag(etd: string | undefined, now: Date): Flag | undefined {
  const lateMs = etd ? now.getTime() - Date.parse(etd) : 0;
  if (lateMs <= LATE_AFTER_MS) return undefined;
  const message = `The departure time, ${formatInstant(etd!)}, passed ${formatGap(lateMs)} ago. The weather and NOTAMs are checked for that time, not for now.`;
  return { level: 'danger', code: 'departurePassed', message };
}

/** What the pasted pages hold that looks like weather or a notice, and could not be read. */
export const unreadFlags = ({ pasted, fetched }: FlightPlan): Flag[] =>
  (fetched?.sample ? [] : pasted)
    .flatMap((page) => pageOf(page).unread)
    .map((text) => (text.length > QUOTED_CHARS ? `${text.slice(0, QUOTED_CHARS)}…` : text))
    .map((text) => caution('pastedUnread', `Pasted, and not understood: ${text}`));

function kinderFlags(plan: RoutedPlan, side: PlanSide): Flag[] {
  const { airport, runway, conditions } = plan[side]!;
  const [used, reported] = [runwayWeather(plan, side), reportedWeather(plan, side)];
  if (!conditions || used.status !== 'ready' || reported.status !== 'ready') return [];
  const [own, theirs] = [used.conditions, reported.conditions];
  const headwindKt = (wind: typeof own) => planningWind(runway.headingDeg, wind).headwindKt;
  const kinder = [
    theirs.oatC - own.oatC >= KINDER.oatC && 'colder',
    own.altimeterInHg - theirs.altimeterInHg >= KINDER.altimeterInHg && 'higher in pressure',
    headwindKt(own) - headwindKt(theirs) >= KINDER.headwindKt && 'better in wind',
  ].filter(Boolean);
  if (kinder.length === 0) return [];
  const message = `Your conditions at ${airport.icao} are ${kinder.join(' and ')} than reported (${reported.source}).`;
  return [caution('typedOverReport', message)];
}

/** What a pilot must be told about the plan itself, whatever its figures come to. */
export function planFlags(plan: RoutedPlan, { now, units, saved }: PlanSetting): Flag[] {
  const changes = aircraftChanges(plan, saved, units);
  const fetchedFor = (plan.fetched && plan.givenFor.fetched?.at) ?? plan.etd;
  return [
    departurePassedFlag(plan.etd, now),
    changes.length > 0 &&
      caution(
        'aircraftEdited',
        `This plan leaves out a later edit to the aircraft: ${changes.join('; ')}.`,
      ),
    fetchedFor !== plan.etd &&
      caution(
        'briefingTime',
        `The weather was fetched for a departure at ${formatInstant(fetchedFor)}.`,
      ),
    ...unconfirmedValues(plan).map((value) =>
      caution('unconfirmed', `Not confirmed for the latest reports: ${value.label(plan)}.`),
    ),
    ...sidesOf(plan).flatMap((side) => kinderFlags(plan, side)),
    ...unreadFlags(plan),
    ...skippedFlags(plan.skipped ?? []),
  ].filter((flag): flag is Flag => Boolean(flag));
}

/** Everything that the pilot typed in place of a report, the database or the aircraft's own figure. */
export function typedRows(plan: FlightPlan, { units, saved }: Omit<PlanSetting, 'now'>): Row[] {
  const values = GIVEN_VALUES.flatMap((value) => {
    const held = value.read(plan);
    if (held === undefined || !value.describe) return [];
    const { text, instead } = value.describe(held, plan, units);
    const label = capitalised(value.label(plan).replace(/^(the|your) /, ''));
    return [{ label, cell: text, note: instead }];
  });
  const weight = (lb: number) => formatQuantity(lb, 'weight', units);
  const items = plan.aircraft.fixedItems.flatMap(({ id, label, weightLb }) => {
    const own = saved?.fixedItems.find((item) => item.id === id)?.weightLb;
    if (!plan.typedItemIds.includes(id) || own === weightLb) return [];
    const note = own === undefined ? undefined : `The aircraft has ${weight(own)}`;
    return [{ label, cell: weight(weightLb), note }];
  });
  return [...values, ...items];
}
