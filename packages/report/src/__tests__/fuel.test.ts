import { randomUUID } from 'node:crypto';
import { finish, formatCell } from '@turboprop/calculators';
import { dataOf, DEFAULT_FUEL_POLICY, flightPlanSchema, STORED_UNITS } from '@turboprop/domain';
import {
  chooseLevel,
  followOn,
  fuelByLevel,
  fuellingOf,
  furthestStep,
  loadFuel,
  missingAt,
  planFuel,
  planLimits,
  planSurroundings,
  setCruise,
  setFuelInTanks,
  setFuelPolicy,
  setFuelPrices,
  setLoad,
  setRoute,
  setRunway,
  splitAtStop,
  stepIndex,
  tripOfPlan,
} from '@turboprop/flight-plan';
import { rankAltitudes, searchForStops } from '@turboprop/planner';
import { describe, expect, it } from 'vitest';
import {
  airport,
  hoursOn,
  LOAD,
  metar,
  navdata,
  pilotWith,
  START,
  taf,
  time,
} from '../../../flight-plan/src/__tests__/pilot.ts';
import { plannedTrip } from '../../../flight-plan/src/__tests__/plans.ts';
import { buildReport, renderReport, showLog } from '../index.ts';

const { context } = await plannedTrip();
const BLANK = setLoad({ ...LOAD, fuelLb: 0, taxiFuelLb: 0 });
const HFD = { name: 'HFD Hartford VOR-DME', lat: 41.64, lon: -72.55 };
const start = (now = START) => ({ id: randomUUID(), now, units: STORED_UNITS });

function fuelOf({ plan }, units = STORED_UNITS) {
  const trip = dataOf(tripOfPlan(plan, { ...context, units }));
  const choice = plan.choice ?? dataOf(rankAltitudes(trip)).toFile;
  return { trip, ...planFuel(plan, trip, choice, planLimits(plan, context.performance)) };
}

function loadThis(pilot, units = STORED_UNITS) {
  const fuel = fuelOf(pilot, units);
  return pilot.edit(loadFuel(fuellingOf(fuel.trip, fuel, fuel.toLoadLb)));
}

const reportOf = ({ plan, now }) =>
  dataOf(buildReport(plan, context, { id: randomUUID(), generatedAt: now.toISOString() }));
const reds = (report) => report.flags.filter(({ level }) => level === 'danger');
const rowsOf = ({ groups }) =>
  Object.fromEntries(groups[0].rows.map(({ label, cell }) => [label, cell.value ?? cell]));

describe('loading a plan', () => {
  it('lets blank fuel through to the level, and settles it there in one edit', () => {
    const pilot = pilotWith('KTEB', 'KBOS').edit(BLANK).fetch();
    pilot.edit(chooseLevel(fuelOf(pilot).flight));
    expect(furthestStep(pilot.plan)).toBe(stepIndex('cruise'));
    expect(missingAt(pilot.plan, stepIndex('cruise')).at).toBe('fuel');
    expect(pilot.plan.load.tripFuelLb).toBe(0);

    const { load } = loadThis(pilot).plan;
    expect(furthestStep(pilot.plan)).toBe(stepIndex('summary'));
    expect([load.fuelLb % 10, load.taxiFuelLb]).toEqual([0, 100]);
    const report = reportOf(pilot);
    expect(reds(report)).toEqual([]);
    expect(rowsOf(report.kneeboard.fuel)['Fuel to spare']).toSatisfy((lb) => lb >= 0 && lb < 10);
  });

  it('orders round kilograms, and never takes fuel off', () => {
    const pilot = pilotWith('KTEB', 'KBOS').fetch();
    const kg = loadThis(pilot, { ...STORED_UNITS, weight: 'kg' }).plan.load.fuelLb * 0.45359237;
    expect(kg / 5).toBeCloseTo(Math.round(kg / 5), 6);
    expect(loadThis(pilot.edit(setFuelInTanks(1900))).plan.load.fuelLb).toBe(1900);
    expect(rowsOf(reportOf(pilot).kneeboard.fuel).Uplift).toBe('None');
  });

  it('gives the uplift by weight and volume', () => {
    const pilot = pilotWith('KTEB', 'KBOS').fetch().edit(setFuelInTanks(2530));
    pilot.edit(chooseLevel(fuelOf(pilot).flight));
    expect(rowsOf(reportOf(pilot).kneeboard.fuel).Uplift).toBe('670 lb · 100 US gal');
  });

  it('offers a load for each level that can be filed', () => {
    const pilot = pilotWith('KBOS', 'KPIT').edit(BLANK).fetch();
    const levels = fuelByLevel(pilot.plan, fuelOf(pilot).trip);
    expect(levels.map(({ flight }) => flight.altitudeFt).slice(0, 2)).toEqual([28_000, 26_000]);
    expect(reds(reportOf(pilot.edit(loadFuel(levels.at(-1)))))).toEqual([]);
  });

  it('tankers up to what a short runway takes, and no further', () => {
    const pilot = pilotWith('KTEB', 'KBOS');
    pilot.edit(setRunway('departure', { ...pilot.plan.departure.runway, lengthFt: 2750 })).fetch();
    const fuel = fuelOf(pilot.edit(setFuelPrices({ departure: 5, arrival: 8 })));
    expect(fuel.most.limit).toBe('Runway length at KTEB');
    expect(fuel.check.map(({ code }) => code)).toEqual(['aboveMostFuel']);

    const load = (lb) => pilot.edit(loadFuel(fuellingOf(fuel.trip, fuel, lb)));
    const tankeredLb = fuel.toLoadLb + fuel.tankering.best.addedLb;
    expect(reds(reportOf(load(tankeredLb)))).toEqual([]);
    expect(reds(reportOf(load(tankeredLb + 10)))).toHaveLength(1);
  });

  it('says which runway it could not check', () => {
    const pilot = pilotWith('KTEB', 'KBOS').fetch({ reports: [metar('KTEB', START)] });
    expect(fuelOf(pilot).check[0].message).toMatch(/^The runway at KBOS is not checked/);
  });

  it('does not pass an overloaded hold, or more in the tanks than the plan weighs', () => {
    const baggage = [{ ...context.performance.airframe.compartments[0], weightLb: 560 }];
    const pilot = pilotWith('KTEB', 'KBOS').edit(setLoad({ ...LOAD, baggage }));
    const { check } = fuelOf(pilot.fetch().edit(setFuelInTanks(3400)));
    expect(check[0].message).toMatch(/^Aft baggage limit/);
    expect(check.at(-1).code).toBe('moreInTanks');
  });

  it('keeps the fuel in the tanks overnight, and no longer', () => {
    const pilot = pilotWith('KTEB', 'KBOS').edit(setFuelInTanks(900));
    expect(pilot.edit(time(hoursOn(20))).plan.inTanksLb).toBe(900);
    expect(pilot.moveOn().edit(time(hoursOn(30))).cleared).toEqual(['the fuel in the tanks']);
  });

  it('drops a price and the fuel in the tanks with their airport', () => {
    const pilot = pilotWith('KTEB', 'KBOS');
    pilot.edit(setFuelPrices({ departure: 5, arrival: 8 }), setFuelInTanks(900));
    pilot.edit(airport('departure', 'KHPN'));
    expect(pilot.cleared).toEqual(['the fuel price at KTEB', 'the fuel in the tanks']);
    expect(pilot.plan.arrival.fuelPricePerGal).toBe(8);
  });
});

describe('a report', () => {
  const planned = (...edits) =>
    pilotWith('KTEB', 'KBOS').edit(
      setRoute({ waypoints: [HFD, { lat: 42, lon: -71.8 }] }),
      airport('alternate', 'KPVD'),
      ...edits,
    );
  const report = reportOf(loadThis(planned().fetch()));

  it('has a log whose columns add up, with magnetic courses and an ETA', () => {
    const { columns, rows } = showLog(report.kneeboard.log.table, STORED_UNITS);
    const lines = rows.map(({ cells }) => cells);
    expect(columns.at(-1)).toBe('Fuel\nlb');
    expect(lines.map(([ident]) => ident.split('\n')[0]).sort()).toEqual(
      ['KTEB', 'TOC', 'HFD', 'TOD', 'WP2', 'KBOS', 'Total', 'KPVD'].sort(),
    );
    const [total, legs] = [lines.at(-2), lines.slice(1, -2)];
    for (const column of [2, 5]) {
      expect(legs.reduce((sum, cells) => sum + Number(cells[column]), 0)).toBe(+total[column]);
    }
    // 055° true, and 12° of westerly variation.
    expect(legs[0][1]).toBe('067');
    expect(legs.at(-1)[6]).toBe(report.eta.slice(11, 16));
    expect(report.kneeboard.log.sources.join()).toMatch(/WP2: N42/);
  });

  it('lands at the alternate with the reserve', () => {
    const fuel = rowsOf(report.kneeboard.fuel);
    const leftLb = report.kneeboard.log.table.rows.at(-1).cells.at(-1).value;
    expect(fuel.Taxi + fuel.Trip + fuel.Alternate + fuel.Reserve).toBeCloseTo(fuel.Required, 6);
    expect(leftLb).toBeCloseTo(fuel.Reserve + fuel['Fuel to spare'], 6);
  });

  it('checks the landing at the alternate, and its weather', () => {
    const pilot = planned();
    pilot.edit(setRunway('alternate', { ...pilot.plan.alternate.runway, landingFt: 1500 }));
    const low = {
      ...taf('KPVD', START),
      raw: taf('KPVD', START).raw.replace('P6SM', '1SM OVC003'),
    };
    const reports = [...['KTEB', 'KBOS', 'KPVD'].map((icao) => metar(icao, START)), low];
    pilot.fetch({ reports });
    const { flags, sections } = reportOf(pilot.edit(chooseLevel(fuelOf(pilot).flight)));
    expect(sections.map(({ title }) => title).slice(4, 6)).toEqual(['Landing', 'Alternate']);
    expect(flags[0].message).toMatch(/^Alternate landing: Landing distance exceeds the 1,500 ft/);
    expect(flags.map(({ code }) => code)).toContain('alternateMinima');
  });

  it('has the speeds and runway figures on its kneeboard page', () => {
    const [takeoff, landing, alternate] = report.kneeboard.figures;
    expect(Object.keys(rowsOf(takeoff))).toEqual(expect.arrayContaining(['V1', 'VR', 'V2']));
    expect(rowsOf(landing)).toHaveProperty('VREF');
    expect(alternate.title).toMatch(/^Alternate: KPVD runway/);
    const page = renderReport(report, { now: START }).match(/class="card kneeboard".*?<nav>/s)[0];
    expect(page).toContain(formatCell(takeoff.groups[0].rows[0].cell, STORED_UNITS));
  });
});

describe('a plan that follows another', () => {
  const fuelPolicy = { ...DEFAULT_FUEL_POLICY, approachMin: 10 };
  const winds = [{ altitudeFt: 20_000, windDirDeg: 270, windKt: 50 }];
  const pilot = pilotWith('KTEB', 'KBOS')
    .edit(setRoute({ waypoints: [HFD, { lat: 42, lon: -71.8 }] }), airport('alternate', 'KPVD'))
    .edit(setFuelPolicy(fuelPolicy), setFuelPrices({ departure: 5, arrival: 8 }))
    .fetch()
    .edit(setCruise({ winds, antiIce: true, mode: 'max' }));
  const last = pilot.edit(chooseLevel(fuelOf(pilot).flight)).plan;
  const report = reportOf(pilot);

  it.each(['next', 'return', 'again'])(
    '%s: keeps the people and policy, and no weather',
    (kind) => {
      const plan = flightPlanSchema.parse(followOn(kind, last, report, start()));
      expect(plan).toMatchObject({ aircraft: last.aircraft, fuelPolicy, status: 'draft' });
      expect(plan.load.seats).toEqual(last.load.seats);
      expect([plan.fetched, plan.choice, plan.cruise.winds]).toEqual(Array(3).fill(undefined));
      expect(plan.cruise).toMatchObject({ antiIce: false, mode: 'max' });
    },
  );

  it('starts where and after the last one lands, with the fuel that is left', () => {
    const plan = followOn('next', last, report, start());
    const leftLb = report.profile.points.at(-1).fuelRemainingLb - report.kneeboard.approachLb;
    expect(plan.departure).toMatchObject({ airport: { icao: 'KBOS' }, fuelPricePerGal: 8 });
    expect(plan.arrival).toBeUndefined();
    expect(Date.parse(plan.etd) - Date.parse(report.eta)).toBe(45 * 60_000);
    expect(plan.load.fuelLb).toBe(Math.floor(leftLb / 10) * 10);
    expect(plan.inTanksLb).toBe(plan.load.fuelLb);
  });

  it('never leaves in the past', () => {
    expect(followOn('next', last, report, start(hoursOn(9))).etd).toBe(hoursOn(9.5).toISOString());
  });

  it('returns by the same waypoints, or flies the same trip again', () => {
    const back = followOn('return', last, report, start());
    expect(back.arrival.airport.icao).toBe('KTEB');
    expect(back.waypoints).toEqual([...last.waypoints].reverse());
    expect(back.alternate).toBeUndefined();

    const again = followOn('again', last, report, start(hoursOn(24)));
    expect(again).toMatchObject({ waypoints: last.waypoints, load: { fuelLb: 3200 } });
    expect(again.alternate.airport.icao).toBe('KPVD');
    expect(again.departure.fuelPricePerGal).toBeUndefined();
    expect(furthestStep(again)).toBe(stepIndex('weather'));
  });

  it('makes two plans of a stop, each of which can be loaded and flown', () => {
    const whole = pilotWith('KVNY', 'KTEB').edit(airport('alternate', 'KHPN')).fetch();
    const { trip, status } = fuelOf(whole);
    expect(status).toBe('outOfRange');
    const around = { ...planSurroundings(whole.plan, context.terrain), navdata };
    const [stop] = finish(searchForStops(trip, around));
    const { shorten, onward } = splitAtStop(whole.plan, stop, start());

    const first = whole.edit(shorten).plan;
    expect([first.arrival.airport, onward.departure.airport]).toEqual([stop.airport, stop.airport]);
    expect([first.alternate, onward.alternate.airport.icao]).toEqual([undefined, 'KHPN']);
    expect(Date.parse(onward.etd)).toBeGreaterThan(hoursOn(3).getTime());
    for (const plan of [first, onward]) {
      whole.editing = { plan };
      expect(reds(reportOf(loadThis(whole.fetch())))).toEqual([]);
    }
  });
});
