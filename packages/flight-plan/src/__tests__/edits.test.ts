import { briefingRouteSchema, flightPlanSchema, STORED_UNITS } from '@turboprop/domain';
import { describe, expect, it } from 'vitest';
import {
  aircraftChanges,
  briefingOf,
  chooseAircraft,
  chooseLevel,
  confirmValue,
  describeDrop,
  furthestStep,
  leaveOutAircraftEdit,
  missingAt,
  needsFetch,
  planFlags,
  receiveWeather,
  runwayWeather,
  setConditions,
  setCruise,
  setFixedItems,
  setLoad,
  setRoute,
  setRunway,
  setSurface,
  stepIndex,
  typedRows,
  unconfirmedValues,
  updateAircraft,
} from '../index.ts';
import {
  AIRCRAFT,
  airport,
  down,
  hoursOn,
  LOAD,
  metar,
  pilotWith,
  START,
  taf,
  time,
} from './pilot.ts';

const LEVEL = chooseLevel({ altitudeFt: 24_000, steps: [], tableFuelLb: 1500 });
const WINDS = [{ altitudeFt: 24_000, windDirDeg: 60, windKt: 80 }];
const COLD = { oatC: -7, altimeterInHg: 30.2, windDirDeg: 340, windKt: 8 };
const units = STORED_UNITS;

/** Denver to San Diego, with everything that a pilot can give, and a level chosen. */
function fullPlan() {
  const pilot = pilotWith('KAPA', 'KSAN').edit(setRoute({ waypoints: [{ lat: 36, lon: -111 }] }));
  const runway = { ...pilot.plan.departure.airport.runways.at(-1), lengthFt: 4000 };
  return pilot
    .edit(setRunway('departure', runway))
    .fetch()
    .edit(
      setConditions('departure', COLD),
      setSurface('departure', { surface: 'wet' }),
      setCruise({ winds: WINDS, terrainFt: 15_000, minimumAltitudeFt: 16_000 }),
      setCruise({ directionRule: 'westOdd', extraFuelLb: 200 }),
      LEVEL,
    )
    .moveOn();
}

const inputsOf = ({ id, givenFor, updatedAt, ...inputs }) => JSON.parse(JSON.stringify(inputs));

describe('a value knows its subject', () => {
  it('is a fresh plan once both airports have changed, and says what went', () => {
    const pilot = fullPlan().edit(airport('departure', 'KBOS'), airport('arrival', 'KORD'));
    expect(describeDrop(pilot.editing.notice)).toBe(
      'Cleared for the new airport: the waypoints, the fetched weather, your figures for KAPA runway 28, your conditions at KAPA, the surface at KAPA, the typed winds aloft, the highest elevation, the chart’s minimum altitude, the direction rule, the extra fuel and the cruise level',
    );
    expect(inputsOf(pilot.fetch().plan)).toEqual(inputsOf(pilotWith('KBOS', 'KORD').fetch().plan));
  });

  it('puts everything back on one undo', () => {
    const pilot = fullPlan();
    const { plan } = pilot;
    pilot.edit(airport('departure', 'KBOS'), airport('arrival', 'KORD')).undo();
    expect(pilot.editing).toEqual({ plan });
  });

  it('drops the weather of another hour, and keeps what is about the ground', () => {
    const pilot = fullPlan().edit(time(hoursOn(6 * 7 * 24)));
    expect(pilot.cleared).toEqual([
      'the fetched weather',
      'your conditions at KAPA',
      'the surface at KAPA',
      'the typed winds aloft',
      'the cruise level',
    ]);
    expect(pilot.plan.cruise.terrainFt).toBe(15_000);
  });

  it('cannot be walked away from its hour in small steps', () => {
    const pilot = fullPlan().edit(time(hoursOn(0.75)));
    expect(pilot.cleared).toEqual(['the cruise level']);
    expect(needsFetch(pilot.plan, START)).toBe(true);
    expect(planFlags(pilot.plan, { now: START, units })).toContainEqual(
      expect.objectContaining({ code: 'briefingTime' }),
    );
    expect(pilot.moveOn().edit(time(hoursOn(1.5))).plan.cruise.winds).toBeUndefined();
  });

  it('gives way to a newer METAR that serves, unless the pilot keeps it', () => {
    const pilot = pilotWith('KASE', 'KDEN', hoursOn(3)).fetch();
    pilot.edit(setConditions('departure', COLD)).moveOn().now = hoursOn(2.5);
    pilot.fetch({ reports: [metar('KASE', hoursOn(2), '34008KT 10SM 22/02 A3020')] });
    expect(runwayWeather(pilot.plan, 'departure').conditions.oatC).toBe(22);
    expect(pilot.cleared).toEqual(['your conditions at KASE']);

    pilot.undo();
    expect(runwayWeather(pilot.plan, 'departure').conditions.oatC).toBe(-7);
    expect(unconfirmedValues(pilot.plan)).toEqual([]);
    expect(typedRows(pilot.plan, { units })[0].note).toMatch(/^In place of 22\s°C.*METAR of 1400Z/);
    expect(planFlags(pilot.plan, { now: pilot.now, units })).toMatchObject([
      { code: 'typedOverReport', message: expect.stringContaining('KASE are colder') },
    ]);
  });

  it('is confirmed again when a newer METAR cannot take its place', () => {
    const pilot = pilotWith('KASE', 'KDEN', hoursOn(8)).fetch();
    pilot.edit(setConditions('departure', COLD), setConditions('arrival', COLD)).now = hoursOn(1);
    pilot.fetch({ reports: [metar('KASE', hoursOn(1)), metar('KDEN', START), taf('KDEN', START)] });
    expect(missingAt(pilot.plan, stepIndex('weather')).message).toBe(
      'Keep or remove your conditions at KASE.',
    );
    pilot.edit(...unconfirmedValues(pilot.plan).map(confirmValue));
    expect(furthestStep(pilot.plan)).toBe(stepIndex('cruise'));
  });

  it('keeps a wet surface for another runway, once it is confirmed', () => {
    const pilot = fullPlan();
    pilot.edit(setRunway('departure', pilot.plan.departure.airport.runways[0]));
    expect(pilot.cleared).toEqual(['your figures for KAPA runway 28']);
    expect(unconfirmedValues(pilot.plan).map(({ name }) => name)).toEqual(['departure.condition']);
  });

  it('never lets a figure from sample weather pass for a real one', () => {
    const pilot = pilotWith('KASE', 'KDEN', hoursOn(8)).fetch({}, true);
    pilot.edit(
      setConditions('departure', COLD),
      setRoute({ waypoints: [{ lat: 39.6, lon: -106 }] }),
    );
    expect(pilot.fetch({ reports: down }).plan.departure.conditions).toBeUndefined();
  });

  it('ignores weather that arrives for a route that the plan has left', () => {
    const pilot = pilotWith('KAPA', 'KSAN');
    const route = briefingRouteSchema.parse(pilot.plan);
    const { plan } = pilot.edit(airport('arrival', 'KLAX'));
    expect(
      pilot.edit(receiveWeather({ route, sample: false, item: 'winds', result: down })).plan,
    ).toBe(plan);
  });

  it('names everything that was typed', () => {
    expect(typedRows(fullPlan().plan, { units }).map(({ label }) => label)).toEqual([
      'Figures for KAPA runway 28',
      'Conditions at KAPA',
      'Surface at KAPA',
      'Typed winds aloft',
      'Highest elevation',
      'Chart’s minimum altitude',
      'Direction rule',
    ]);
  });
});

describe('an edit that changes nothing outdates nothing', () => {
  it.each([
    ['the same airport', () => [airport('departure', 'KAPA'), airport('arrival', 'KSAN')]],
    ['a digit of the time, retyped', () => [time(undefined), time(hoursOn(-10)), time(START)]],
    ['a digit of the fuel, retyped', () => [setLoad({ ...LOAD, fuelLb: 320 }), setLoad(LOAD)]],
    ['the same waypoints', ({ waypoints }) => [setRoute({ waypoints: [...waypoints] })]],
    ['the same power', () => [setCruise({ mode: 'normal' })]],
    ['the same aircraft', () => [chooseAircraft(AIRCRAFT, { ...LOAD, fuelLb: 500 })]],
  ])('%s', (_name, editsOf) => {
    const pilot = fullPlan();
    // As it is after being stored and opened.
    const plan = (pilot.editing.plan = flightPlanSchema.parse(
      JSON.parse(JSON.stringify(pilot.plan)),
    ));
    pilot.edit(...editsOf(plan));
    expect(pilot.plan).toBe(plan);
    expect(pilot.cleared).toEqual([]);
  });

  it('a refresh that brings the same weather', () => {
    const pilot = pilotWith('KASE', 'KDEN').fetch().edit(setConditions('departure', COLD), LEVEL);
    pilot.now = hoursOn(0.5);
    expect(pilot.fetch().plan).toMatchObject({
      status: 'planned',
      departure: { conditions: COLD },
    });
    expect(pilot.cleared).toEqual([]);
  });
});

describe('the chosen level', () => {
  it.each([
    ['load', setLoad({ ...LOAD, fuelLb: 2500 })],
    ['power', setCruise({ mode: 'max' })],
    ['aircraft', updateAircraft({ ...AIRCRAFT, emptyWeightLb: 9900 })],
  ])('goes with its trip fuel on a change of %s', (_name, edit) => {
    const { plan, cleared } = fullPlan().edit(edit);
    expect(plan).toMatchObject({ status: 'weatherFetched', load: { tripFuelLb: 0 } });
    expect([plan.choice, cleared]).toEqual([undefined, ['the cruise level']]);
  });

  it('goes when the winds change, and stays for other runway conditions or a new name', () => {
    const pilot = pilotWith('KASE', 'KDEN').fetch().edit(LEVEL);
    pilot.edit(setConditions('arrival', COLD), updateAircraft({ ...AIRCRAFT, name: 'Renamed' }));
    expect(pilot.plan).toMatchObject({ status: 'planned', load: { tripFuelLb: 1500 } });
    const [column] = pilot.plan.fetched.winds.items;
    expect(pilot.fetch({ winds: [{ ...column, levels: WINDS }] }).plan.choice).toBeUndefined();
  });
});

describe('an aircraft edited since the plan copied it', () => {
  const [chartCases, cabinet, ...others] = AIRCRAFT.fixedItems;
  const saved = {
    ...AIRCRAFT,
    emptyWeightLb: 10_600,
    fixedItems: [{ ...chartCases, weightLb: 5 }, { ...cabinet, weightLb: 40 }, ...others],
    updatedAt: hoursOn(1).toISOString(),
  };
  const typed = () =>
    fullPlan().edit(
      setConditions('arrival', COLD),
      setFixedItems([{ ...chartCases, weightLb: 30 }, cabinet, ...others]),
      LEVEL,
    );

  it('is asked about first, and the figures typed in the plan survive the update', () => {
    const pilot = typed();
    expect([furthestStep(pilot.plan, AIRCRAFT), furthestStep(pilot.plan, saved)]).toEqual([6, 0]);
    const { aircraft, load } = pilot.edit(updateAircraft(saved)).plan;
    expect(aircraft).toMatchObject({ emptyWeightLb: 10_600 });
    expect(aircraft.fixedItems.slice(0, 2).map(({ weightLb }) => weightLb)).toEqual([30, 40]);
    expect(load).toEqual(LOAD);
    expect(aircraftChanges(pilot.plan, saved, units)).toEqual([]);
    expect(typedRows(pilot.plan, { units, saved }).at(-1).note).toMatch(/^The aircraft has 5\slb/);
  });

  it('is flagged where the pilot keeps the old figures, and asked about after another edit', () => {
    const { plan } = typed().edit(leaveOutAircraftEdit(saved));
    expect(furthestStep(plan, saved)).toBe(6);
    expect(planFlags(plan, { now: START, units, saved })[0].message).toMatch(
      /empty weight 10,600\slb, was 9,800\slb; fixed items/,
    );
    expect(furthestStep(plan, { ...saved, updatedAt: hoursOn(2).toISOString() })).toBe(0);
  });
});

describe('a feed that fails', () => {
  const onlyTafs = (at) => ({
    items: [taf('KASE', at), taf('KDEN', at)],
    note: 'METARs are missing. The feed answered 503.',
  });

  it('lets the pilot go on with TAFs alone', () => {
    const { plan } = pilotWith('KASE', 'KDEN').fetch({ reports: onlyTafs(START) });
    expect(furthestStep(plan)).toBe(stepIndex('cruise'));
    expect(runwayWeather(plan, 'departure')).toMatchObject({
      status: 'unavailable',
      prefill: { windDirDeg: 330 },
    });
  });

  it.each([
    ['wholly', () => down],
    ['in part', onlyTafs],
  ])('loses no good METAR when it fails %s, and keeps their age', (_name, reports) => {
    const pilot = pilotWith('KASE', 'KDEN').fetch();
    pilot.now = hoursOn(0.5);
    const { plan } = pilot.fetch({ reports: reports(pilot.now) });
    expect(runwayWeather(plan, 'departure').source).toBe('METAR of 1200Z');
    expect(briefingOf(plan).reports).toMatchObject({
      fetchedAt: START.toISOString(),
      note: expect.stringContaining('503'),
    });
  });
});

it('says plainly that the departure time has passed', () => {
  const { plan } = pilotWith('KASE', 'KDEN').fetch();
  expect(planFlags(plan, { now: hoursOn(0.5), units })).toEqual([]);
  expect(planFlags(plan, { now: hoursOn(72), units })).toMatchObject([
    { level: 'danger', message: expect.stringContaining('12:00 UTC, passed 3 days ago') },
  ]);
});
