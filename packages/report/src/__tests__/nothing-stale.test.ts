import { HOUR_MS } from '@turboprop/aero';
import { dataOf, flightPlanSchema } from '@turboprop/domain';
import * as plans from '@turboprop/flight-plan';
import { rankAltitudes } from '@turboprop/planner';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  AIRCRAFT,
  airport,
  down,
  hoursOn,
  LOAD,
  metar,
  pilotWith,
  taf,
  time,
} from '../../../flight-plan/src/__tests__/pilot.ts';
import { AIRCRAFT as TABLES, terrain } from '../../../planner/src/__tests__/trips.ts';
import { buildReport, isReportStale } from '../index.ts';

const context = { performance: TABLES.A, terrain, flightLogs: [] };
const SIDES = ['departure', 'arrival'];
const CONDITIONS = { altimeterInHg: 29.9, windDirDeg: 20, windKt: 5 };
const ALTERNATES = ['KBDL', 'KMHT'];
const CODES = { departure: ['KTEB', 'KALB', 'KPHL'], arrival: ['KBOS', 'KBTV', 'KPWM'] };

/** The weather is a function of place and hour, so a value from another shows in the figures. */
function weatherOf({ plan, now }) {
  const hour = now.getUTCHours();
  const ends = plans.sidesOf(plan).map((side) => plan[side].airport);
  const tempOf = (icao) => String((hour * 3 + icao.charCodeAt(2)) % 30).padStart(2, '0');
  const validAt = `${plan.etd.slice(0, 13)}:00:00.000Z`;
  const levels = [{ altitudeFt: 24_000, windDirDeg: (hour * 70) % 360, windKt: 50, tempC: -33 }];
  return {
    reports: ends.flatMap(({ icao }) => [
      metar(icao, now, `34008KT 10SM ${tempOf(icao)}/M05 A3020`),
      taf(icao, now),
    ]),
    winds: ends.map(({ lat, lon }) => ({ lat, lon, reachNm: 900, validAt, levels })),
  };
}

const ends = (plan) => SIDES.map((side) => plan[side].airport.icao).join();
const route = (plan) => ends(plan) + JSON.stringify(plan.waypoints);
const metarAt = (plan, side) =>
  plan.fetched?.reports.items?.find(
    ({ station, kind }) => station === plan[side].airport.icao && kind === 'METAR',
  )?.raw;

/**
 * What the pilot can type, and what each is for, stated here apart from the package's own rules.
 * `own` marks what takes the place of no report or database, and so is not listed as entered.
 */
const TYPED = {
  waypoints: {
    give: (n) => plans.setRoute({ waypoints: [{ lat: 42 + n / 10, lon: -72.5 }] }),
    held: ({ waypoints }) => waypoints[0],
    place: ends,
    own: true,
  },
  skipped: {
    give: (n, { waypoints }) =>
      plans.setRoute({ waypoints, skipped: [{ word: `V${n}`, reason: 'airway' }] }),
    held: ({ skipped }) => skipped,
    place: ends,
    own: true,
  },
  alternate: {
    give: (n) => airport('alternate', ALTERNATES[n % 2]),
    held: ({ alternate }) => alternate,
    place: ({ arrival }) => arrival.airport.icao,
    own: true,
  },
  'alternate.conditions': {
    needs: 'alternate',
    give: (n) => plans.setConditions('alternate', { ...CONDITIONS, oatC: n }),
    held: ({ alternate }) => alternate?.conditions,
    place: ({ alternate }) => alternate.airport.icao,
    timed: 1,
    at: (plan) => plans.endTime(plan, 'alternate'),
    report: (plan) => metarAt(plan, 'alternate'),
  },
  'departure.climb': {
    give: (n) =>
      plans.setClimb({ gradient: { ftPerNm: 200 + n * 40, engines: 'one' }, obstacles: [] }),
    held: ({ departure }) => departure.climb,
    place: ({ departure }) => departure.airport.icao + departure.runway.ident,
  },
  extraFuel: {
    give: (n) => plans.setCruise({ extraFuelLb: n * 20 }),
    held: ({ cruise }) => cruise.extraFuelLb,
    place: ends,
    own: true,
  },
  inTanks: {
    give: (n) => plans.setFuelInTanks(n * 300),
    held: ({ inTanksLb }) => inTanksLb,
    place: ({ aircraft, departure }) => aircraft.id + departure.airport.icao,
    timed: 24,
    own: true,
  },
  minimumAltitude: {
    give: (n) => plans.setCruise({ minimumAltitudeFt: 8000 + n * 500 }),
    held: ({ cruise }) => cruise.minimumAltitudeFt,
    place: route,
  },
  typedWinds: {
    give: (n) =>
      plans.setCruise({ winds: [{ altitudeFt: 20_000, windDirDeg: 90, windKt: n * 9 }] }),
    held: ({ cruise }) => cruise.winds,
    place: route,
    timed: 1,
  },
  terrain: {
    give: (n) => plans.setCruise({ terrainFt: 6000 + n * 100 }),
    held: ({ cruise }) => cruise.terrainFt,
    place: route,
  },
  directionRule: {
    give: () => plans.setCruise({ directionRule: 'westOdd' }),
    held: ({ cruise }) => cruise.directionRule,
    place: route,
  },
  ...Object.fromEntries(
    SIDES.flatMap((side) => {
      const code = (plan) => plan[side].airport.icao;
      const at = (plan) => plans.endTime(plan, side);
      const weather = { place: code, timed: 1, at, report: (plan) => metarAt(plan, side) };
      return Object.entries({
        conditions: {
          give: (n) => plans.setConditions(side, { ...CONDITIONS, oatC: n - 10 }),
          held: (plan) => plan[side].conditions,
          ...weather,
        },
        condition: {
          give: () => plans.setSurface(side, { surface: 'wet' }),
          held: (plan) => plan[side].condition,
          ...weather,
        },
        fuelPrice: {
          give: (n, { departure, arrival }) =>
            plans.setFuelPrices({
              departure: departure.fuelPricePerGal,
              arrival: arrival.fuelPricePerGal,
              [side]: 4 + n,
            }),
          held: (plan) => plan[side].fuelPricePerGal,
          place: code,
          own: true,
        },
        runway: {
          give: (n, plan) =>
            plans.setRunway(side, { ...plan[side].runway, slopePct: 0.31 + n / 10 }),
          held: (plan) => plan[side].runway.slopePct !== plans.listedRunway(plan[side]).slopePct,
          place: (plan) => code(plan) + plan[side].runway.ident,
        },
      }).map(([name, value]) => [`${side}.${name}`, value]);
    }),
  ),
};

/** A day of going back and forth, with a ledger of what each typed value was given for. */
function startDay() {
  const pilot = pilotWith('KTEB', 'KBOS', hoursOn(1));
  const ledger = new Map();
  const timeOf = (name) => TYPED[name].at?.(pilot.plan) ?? new Date(pilot.plan.etd);
  const enter = (name, n = ledger.get(name)?.n) =>
    ledger.set(name, {
      n,
      place: TYPED[name].place(pilot.plan),
      at: timeOf(name),
      report: TYPED[name].report?.(pilot.plan),
    });
  const day = {
    pilot,
    ledger,
    saved: AIRCRAFT,
    enter,
    held: () => Object.keys(TYPED).filter((name) => TYPED[name].held(pilot.plan)),
    isForNow(name) {
      const { place, at, report } = ledger.get(name);
      return (
        place === TYPED[name].place(pilot.plan) &&
        (!TYPED[name].timed || Math.abs(at - timeOf(name)) <= TYPED[name].timed * HOUR_MS) &&
        (!report || report === (TYPED[name].report(pilot.plan) ?? report))
      );
    },
    type(name, n) {
      if (TYPED[name].needs && !pilot.plan[TYPED[name].needs]) return;
      pilot.edit(TYPED[name].give(n, pilot.plan));
      enter(name, n);
    },
    fetch: (failures = {}) => pilot.fetch({ ...weatherOf(pilot), ...failures }),
    chooseLevel() {
      const { toFile } = dataOf(rankAltitudes(dataOf(plans.tripOfPlan(pilot.plan, context))));
      pilot.edit(plans.chooseLevel(toFile));
    },
  };
  return day;
}

const side = fc.constantFrom(...SIDES);
const small = fc.integer({ min: 1, max: 5 });
const act = (name, args, run) => fc.tuple(...args).map((values) => ({ name, values, run }));

const ACTS = fc.oneof(
  {
    weight: 7,
    arbitrary: act('type', [fc.constantFrom(...Object.keys(TYPED)), small], (day, name, n) =>
      day.type(name, n),
    ),
  },
  act('airport', [side, fc.nat(2)], ({ pilot }, end, n) => pilot.edit(airport(end, CODES[end][n]))),
  act('runway', [side, fc.nat(1)], ({ pilot }, end, n) => {
    const runway = pilot.plan[end].airport.runways[n];
    if (runway.ident !== pilot.plan[end].runway.ident) pilot.edit(plans.setRunway(end, runway));
  }),
  act('time', [fc.constantFrom(0, 0.5, 0.75, 1, 1.5, 3, 6, 30)], ({ pilot }, hours) =>
    pilot.edit(time(hoursOn(hours, pilot.now))),
  ),
  act('fuel', [small], ({ pilot }, n) =>
    pilot.edit(plans.setLoad({ ...LOAD, fuelLb: 2400 + n * 100 })),
  ),
  act(
    'clock',
    [fc.constantFrom(0.25, 1, 3)],
    ({ pilot }, hours) => (pilot.now = hoursOn(hours, pilot.now)),
  ),
  { weight: 2, arbitrary: act('fetch', [], (day) => day.fetch()) },
  act('fail', [fc.constantFrom('reports', 'notams', 'winds')], (day, item) =>
    day.fetch({ [item]: down }),
  ),
  act('level', [], (day) => day.chooseLevel()),
  act('aircraft', [small], (day, n) => {
    const updatedAt = new Date(Date.parse(day.saved.updatedAt) + 1000).toISOString();
    day.saved = { ...AIRCRAFT, emptyWeightLb: 9800 + n * 150, updatedAt };
  }),
  act('reopen', [], ({ pilot }) => {
    pilot.editing = { plan: flightPlanSchema.parse(JSON.parse(JSON.stringify(pilot.plan))) };
  }),
);

/** Does what each step asks for, as the wizard would have it, and no more. */
function goToSummary(day, { agrees, online }) {
  const { pilot } = day;
  if (!pilot.plan.fetched || (online && plans.needsFetch(pilot.plan, pilot.now))) day.fetch();
  const confirmed = [];
  for (let turn = 0; plans.furthestStep(pilot.plan, day.saved) < plans.STEPS.length - 1; turn++) {
    expect(turn).toBeLessThan(12);
    const step = plans.furthestStep(pilot.plan, day.saved);
    const { at } = plans.missingAt(pilot.plan, step, day.saved);
    const [doubtful] = plans.unconfirmedValues(pilot.plan);
    if (step === 0) {
      pilot.edit((agrees ? plans.updateAircraft : plans.leaveOutAircraftEdit)(day.saved));
    } else if (at === 'question') {
      pilot.edit((agrees ? plans.confirmValue : plans.removeValue)(doubtful));
      confirmed.push(doubtful.name);
    } else if (at === 'level') day.chooseLevel();
    else day.type(`${at}.conditions`, 3);
  }
  for (const name of confirmed) day.enter(name);
}

const reportOf = ({ pilot, saved }) =>
  dataOf(
    buildReport(
      pilot.plan,
      { ...context, saved },
      { id: AIRCRAFT.id, generatedAt: pilot.now.toISOString() },
    ),
  );

/** A new plan, given what the old one shows, on the aircraft and in the weather of this moment. */
function freshDay(day) {
  const { plan, now } = day.pilot;
  const fresh = startDay();
  Object.assign(fresh, { saved: day.saved }).pilot.now = now;
  fresh.pilot.edit(
    plans.updateAircraft(day.saved),
    plans.setLoad(plan.load),
    ...SIDES.map((end) => airport(end, plan[end].airport.icao)),
    ...SIDES.map((end) => plans.setRunway(end, plans.listedRunway(plan[end]))),
    plans.setRoute({ waypoints: plan.waypoints }),
    ...(plan.alternate ? [airport('alternate', plan.alternate.airport.icao)] : []),
    time(new Date(plan.etd)),
  );
  fresh.fetch();
  for (const name of day.held()) fresh.type(name, day.ledger.get(name).n);
  fresh.chooseLevel();
  return fresh;
}

const figuresOf = ({ planId, prediction, fetchedAt, ...figures }) => figures;
const lessThanWhole = /Not updated|unavailable/;

it('never lets a value from another route, hour, report or aircraft into a report unflagged', () => {
  const outcomes = { equal: 0, flagged: 0 };
  const ending = fc.record({ agrees: fc.boolean(), online: fc.boolean() });
  const property = fc.property(
    fc.array(ACTS, { minLength: 4, maxLength: 16 }),
    ending,
    (acts, end) => {
      const day = startDay();
      for (const { run, values } of acts) {
        const before = day.held();
        day.pilot.moveOn();
        run(day, ...values);
        // Nothing goes without a notice.
        const gone = before.filter((name) => !day.held().includes(name));
        expect(day.pilot.cleared.length).toBeGreaterThanOrEqual(gone.length);
      }
      goToSummary(day, end);
      const report = reportOf(day);
      expect(day.held().filter((name) => !day.isForNow(name))).toEqual([]);
      const named = report.summary.groups.find(({ title }) => title === 'Entered by the pilot');
      expect(named?.rows ?? []).toHaveLength(day.held().filter((name) => !TYPED[name].own).length);

      const flagged =
        report.flags.some(
          ({ code, message }) =>
            ['aircraftEdited', 'briefingTime'].includes(code) ||
            (/^(METAR|NOTAM|Winds)/.test(message) && lessThanWhole.test(message)),
        ) ||
        named?.rows.some(({ note }) => note === 'No forecast was available') ||
        isReportStale(report, day.pilot.now);
      if (flagged) return void outcomes.flagged++;
      // Weather under an hour old is current by the spec, so the new plan gets that of the same moment.
      day.pilot.now = new Date(report.fetchedAt);
      const fresh = freshDay(day);
      expect(figuresOf(reportOf(day))).toEqual(figuresOf(reportOf(fresh)));
      outcomes.equal++;
    },
  );
  fc.assert(property, { numRuns: 150 });
  expect(outcomes.equal).toBeGreaterThan(50);
  expect(outcomes.flagged).toBeGreaterThan(10);
});
