import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@turboprop/aero';
import { bundledCycle } from '@turboprop/bundled-data';
import { createAircraft, withSeat } from '@turboprop/calculators';
import { BRIEFING_ITEMS, briefingRouteSchema, EMPTY_LOAD } from '@turboprop/domain';
import {
  chooseAirport,
  editPlan,
  newPlan,
  receiveWeather,
  setTime,
  sidesOf,
  undoDrop,
} from '../index.ts';

export const navdata = await bundledCycle.navdata();
export const START = new Date('2027-01-06T12:00:00.000Z');
export const hoursOn = (hours, from = START) => new Date(from.getTime() + hours * HOUR_MS);

export const AIRCRAFT = createAircraft(
  {
    name: 'Test aircraft',
    variant: 'A',
    emptyWeightLb: 9800,
    emptyArmIn: 198,
    updatedAt: START.toISOString(),
  },
  randomUUID,
);
export const LOAD = withSeat(
  { ...EMPTY_LOAD, fuelLb: 3200, taxiFuelLb: 100 },
  AIRCRAFT.seats[0],
  200,
);

const dayHour = (at) => at.toISOString().slice(8, 13).replace('T', '');

export const metar = (station, at, body = '34008KT 10SM 08/02 A3020') => ({
  station,
  kind: 'METAR',
  raw: `${station} ${dayHour(at)}00Z ${body}`,
  observedAt: `${at.toISOString().slice(0, 13)}:00:00.000Z`,
});

export const taf = (station, at) => ({
  ...metar(station, at, `${dayHour(at)}/${dayHour(hoursOn(24, at))} 33010KT P6SM`),
  kind: 'TAF',
});

export const down = { status: 'unavailable', reason: 'The feed answered 503' };

/** A pilot with a plan open. The clock is `now`, and stands until a test moves it. */
export function pilotWith(from, to, etd = START) {
  const pilot = {
    now: START,
    editing: { plan: newPlan({ id: randomUUID(), aircraft: AIRCRAFT, load: LOAD, now: START }) },
    get plan() {
      return pilot.editing.plan;
    },
    get cleared() {
      return pilot.editing.notice?.labels ?? [];
    },
    edit(...edits) {
      for (const edit of edits) pilot.editing = editPlan(pilot.editing, edit, pilot.now);
      return pilot;
    },
    undo() {
      pilot.editing = undoDrop(pilot.editing, pilot.now);
    },
    /** Goes to another step, which ends any notice. */
    moveOn() {
      pilot.editing = { plan: pilot.plan };
      return pilot;
    },
    /** Each of `answers` is an item's result, or its list. The others are those of a plain day. */
    fetch(answers = {}, sample = false) {
      const { plan, now } = pilot;
      const route = briefingRouteSchema.parse(plan);
      const airports = sidesOf(plan).map((side) => plan[side].airport);
      const levels = [{ altitudeFt: 24_000, windDirDeg: 270, windKt: 60, tempC: -33 }];
      const validAt = `${plan.etd.slice(0, 13)}:00:00.000Z`;
      const all = {
        reports: airports.flatMap(({ icao }) => [metar(icao, now), taf(icao, now)]),
        notams: [],
        winds: airports.map(({ lat, lon }) => ({ lat, lon, reachNm: 900, validAt, levels })),
        frequencies: [],
        ...answers,
      };
      for (const item of BRIEFING_ITEMS) {
        const answer = Array.isArray(all[item]) ? { items: all[item] } : all[item];
        const result = answer.items
          ? { status: 'fetched', fetchedAt: now.toISOString(), ...answer }
          : answer;
        pilot.edit(receiveWeather({ route, sample, item, result }));
      }
      return pilot;
    },
  };
  return pilot.edit(airport('departure', from), airport('arrival', to), time(etd)).moveOn();
}

export const airport = (side, code) => chooseAirport(side, navdata.airport(code));
export const time = (at) => setTime(at?.toISOString());
