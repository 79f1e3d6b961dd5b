import { calculate, CALCULATORS, formatCell } from '@turboprop/calculators';
import {
  dataOf,
  MODELLED_DATA,
  OUTSIDE_CHARTED_DATA,
  SAMPLE_WEATHER,
  ZERO_WIND,
} from '@turboprop/domain';
import { flyPlan } from '@turboprop/flight-plan';
import { describe, expect, it } from 'vitest';
import { plannedTrip, unavailable } from '../../../flight-plan/src/__tests__/plans.ts';
import { withTable } from '../../../planner/src/__tests__/trips.ts';
import { buildReport } from '../index.ts';

const { plan, context, fetched } = await plannedTrip();
const META = { id: plan.id, generatedAt: plan.etd };

const reportOf = (changes = {}, using = {}) =>
  dataOf(buildReport({ ...plan, ...changes }, { ...context, ...using }, META));
const briefed = (items) => ({ fetched: { ...plan.fetched, ...items } });
const onRunway = (side, runway) => ({
  [side]: { ...plan[side], runway: { ...plan[side].runway, ...runway } },
});
const sectionOf = (report, title) => report.sections.find((each) => each.title === title);
const partsOf = (report) => [
  report.kneeboard.fuel,
  report.kneeboard.log,
  ...report.sections.flatMap(({ parts }) => parts),
];
const partOf = (report, title) => partsOf(report).find((each) => each.title.startsWith(title));
const valueOf = (part, label) =>
  [...(part.headline ?? []), ...part.groups.flatMap(({ rows }) => rows)].find(
    (row) => row.label === label,
  ).cell.value;
const redOf = (report) =>
  report.flags.filter(({ level }) => level === 'danger').map(({ message }) => message);

const report = reportOf();

describe('a report', () => {
  it('takes its labels from what was read, and not from the words of a source', () => {
    const named = { kind: 'imported', name: `${SAMPLE_WEATHER} ${ZERO_WIND}`, revision: '1' };
    const performance = withTable('stall', { flaps: 'down' }, (table) => table, named);
    const own = reportOf({}, { performance });
    expect(partOf(own, 'Stall speeds at landing').sources.join()).toContain(SAMPLE_WEATHER);
    expect([own.labels, partsOf(own).flatMap(({ warnings = [] }) => warnings)]).toEqual([
      [MODELLED_DATA],
      [],
    ]);
    expect(partOf(reportOf(briefed({ sample: true })), 'Takeoff').warnings).toEqual([
      SAMPLE_WEATHER,
    ]);
  });

  it('has the ten sections, with a result, its working and its source from every calculator', () => {
    expect(report.sections.map(({ title }) => title).join(' ')).toBe(
      'Takeoff Climb Cruise Descent Landing W&B METAR/TAF NOTAM Winds/Temps Frequencies',
    );
    const worked = partsOf(report).filter(({ working }) => working?.length);
    expect(worked.map(({ title }) => title.replace(/ at (FL)?\d.*/, ''))).toEqual([
      'Takeoff',
      'Takeoff torque',
      'Climb to FL210',
      'Pressure controller for the cruise',
      'Normal cruise',
      'Maximum cruise',
      'Maximum range',
      'Single-engine cruise',
      'Single-engine ceiling at takeoff weight',
      'Drift-down from FL210',
      'Holding, 30 min',
      'Cabin',
      'Stall speeds at takeoff weight',
      'Stall speeds at landing weight',
      'Descent from FL210',
      'Pressure controller for landing',
      'Landing',
      'Maximum landing weight',
      'Balked landing',
      'Approach climb',
    ]);
    for (const part of worked) expect(part.sources).toContain(MODELLED_DATA);
    expect(report).toMatchObject({ labels: [MODELLED_DATA], flags: [] });
    expect(report.profile.stops.map(({ name }) => name)).toEqual(['KTEB', 'HFD', 'KBOS']);
  });

  it('agrees with the takeoff calculator, crediting the steady wind against the true heading', () => {
    const { airport, runway } = plan.departure;
    const { outputs } = dataOf(
      calculate(
        CALCULATORS.takeoff,
        {
          elevationFt: airport.elevFt,
          altimeterInHg: 30.12,
          oatC: 8,
          flaps: 'approach',
          slopePct: runway.slopePct,
          weightLb: 9800 + 4 * 190 + 2400 - 100,
          headwindKt: 12 * Math.cos(((250 - runway.headingDeg) * Math.PI) / 180),
        },
        context,
      ),
    );
    expect(valueOf(partOf(report, 'Takeoff'), 'Field length')).toBeCloseTo(
      outputs.fieldLengthFt,
      4,
    );
  });

  it('has phases that add up to the trip, and lands at the weight that the tables give', () => {
    const phases = ['Climb to', 'Cruise at', 'Descent from'].map((title) =>
      valueOf(partOf(report, title), 'Fuel'),
    );
    const tripLb = valueOf(report.summary, 'Trip fuel');
    expect(phases[0] + phases[1] + phases[2]).toBeCloseTo(tripLb, 6);

    const { prediction } = dataOf(flyPlan(plan, context));
    const log = {
      ...prediction,
      actualTimeMin: prediction.plannedTimeMin,
      actualFuelLb: tripLb * 1.1,
      loggedAt: plan.etd,
    };
    const learned = reportOf(
      {},
      { flightLogs: Array.from({ length: 8 }, (_, id) => ({ ...log, id })) },
    );
    expect(JSON.stringify(learned.summary)).toMatch(/Learned factors.*fuel flow \+9\.\d %/);
    expect(valueOf(learned.summary, 'Trip fuel')).toBeGreaterThan(tripLb);
    for (const title of ['KBOS runway', 'Weight and balance']) {
      expect(JSON.stringify(partOf(learned, title))).toContain('without learned factors');
      expect(JSON.stringify(partOf(report, title))).not.toContain('learned');
    }
    for (const each of [report, learned]) {
      expect(valueOf(partOf(each, 'KBOS runway'), 'Weight')).toBeCloseTo(12_860 - tripLb, 6);
      expect(partOf(each, 'Weight and balance').loading.points.landing.weightLb).toBeCloseTo(
        12_860 - tripLb,
        6,
      );
    }
  });

  it('keeps its figures in stored units, and words its flags in the pilot’s', () => {
    const units = { weight: 'kg', temperature: 'F', pressure: 'hPa', length: 'm' };
    const metric = reportOf(onRunway('departure', { lengthFt: 2000 }), { units });
    expect(valueOf(partOf(metric, 'Takeoff'), 'Field length')).toBe(
      valueOf(partOf(report, 'Takeoff'), 'Field length'),
    );
    expect(redOf(metric)[0]).toMatch(/^Takeoff field length exceeds the 609 m available/);
  });

  it('shows an entered figure as the rest of the app does, in any units', () => {
    const units = { weight: 'kg', temperature: 'F', pressure: 'hPa', length: 'm' };
    const metric = reportOf(onRunway('departure', { lengthFt: 2000 }), { units });
    const shown = (rows, label) => formatCell(rows.find((row) => row.label === label).cell, units);
    expect(shown(partOf(metric, 'Takeoff').given, 'Runway for takeoff')).toBe('609 m');
    expect(shown(partOf(metric, 'Fuel plan').groups[0].rows, 'Taxi')).toBe('45 kg');
  });

  it('does not give the first level of a step climb as the level of the flight', () => {
    const choice = { altitudeFt: 15_000, steps: [{ atNm: 60, altitudeFt: 17_000 }] };
    expect(reportOf({ choice }).summary.headline[0].label).toBe('First level');
    expect(report.summary.headline[0]).toMatchObject({ label: 'Level', cell: 'FL210' });
  });

  it('names a level beside the wind of a leg only where the leg is level', () => {
    const heights = partOf(report, 'Winds aloft').table.rows.map(({ cells }) => cells[0]);
    expect(heights).toEqual([
      'Top of climb\nclimbing',
      'HFD\nat FL210',
      'Top of descent\nat FL210',
      'KBOS\ndescending',
    ]);
  });

  it('names the manual that a figure came from', () => {
    const performance = withTable('landing', { flaps: 'down' }, (table) => table);
    const own = reportOf({}, { performance });
    expect(partOf(own, 'Landing').sources).toContain('My manual, revision 4');
    expect(partOf(own, 'Takeoff').sources).toEqual([MODELLED_DATA]);
  });
});

describe('red flags', () => {
  it('all stand at the top, before the amber ones', () => {
    const closure = { ...plan.fetched.notams.items[0], id: '01/050', text: 'RWY 04R/22L CLSD' };
    const bad = reportOf({
      ...onRunway('departure', { lengthFt: 2000, slopePct: null }),
      ...onRunway('arrival', { landingFt: 1500 }),
      ...briefed({ notams: fetched([...plan.fetched.notams.items, closure]) }),
      load: {
        ...plan.load,
        fuelLb: 900,
        baggage: [{ zone: 'aftBaggage', armIn: 359, weightLb: 2000 }],
      },
    });
    const red = redOf(bad).join('\n');
    for (const words of [
      'Takeoff field length exceeds',
      'Landing distance exceeds',
      'KBOS runway 22L is closed',
      'Aft',
      'Fuel plan: ',
    ]) {
      expect(red).toContain(words);
    }
    for (const { level, message } of partsOf(bad).flatMap(({ flags = [] }) => flags)) {
      if (level === 'danger') expect(red).toContain(message);
    }
    expect(bad.flags.map(({ level }) => level).join(' ')).toMatch(/^(danger )+caution( caution)*$/);
    expect(sectionOf(bad, 'NOTAM').parts[0].title).toBe('KBOS 01/050');
  });

  it.each([
    [
      'Takeoff',
      {
        departure: {
          ...plan.departure,
          conditions: { oatC: 10, altimeterInHg: 29.92, windDirDeg: 'VRB', windKt: 15 },
        },
      },
    ],
    ['Landing', onRunway('arrival', { surface: 'unpaved' })],
    [
      'Landing',
      { ...onRunway('arrival', { surface: 'unpaved' }), ...briefed({ reports: unavailable() }) },
    ],
  ])('include a %s that is off the chart, which fails no other part', (title, changes) => {
    const refused = reportOf(changes);
    expect(partOf(refused, title).missing.message).toBe(OUTSIDE_CHARTED_DATA);
    expect(redOf(refused)).toEqual([expect.stringMatching(`^${title}.*: ${OUTSIDE_CHARTED_DATA}`)]);
    expect(valueOf(partOf(refused, 'Normal cruise'), 'True airspeed')).toBeGreaterThan(200);
  });

  it('include a one-engine ceiling below the terrain', () => {
    const high = reportOf({
      load: { ...plan.load, fuelLb: 3600 },
      aircraft: { ...plan.aircraft, emptyWeightLb: 10_600 },
      cruise: { ...plan.cruise, terrainFt: 25_000 },
      choice: { altitudeFt: 27_000, steps: [] },
    });
    expect(redOf(high)).toContainEqual(expect.stringContaining('cannot stay above the terrain'));
  });

  it('include fuel that runs out, and the loading is still checked', () => {
    const dry = reportOf({ load: { ...plan.load, fuelLb: 300 } });
    expect(dry.flags[0]).toMatchObject({ level: 'danger', code: 'reserve' });
    expect(partOf(dry, 'Weight and balance').loading.points.landing.fuelLb).toBe(0);
  });
});

describe('missing weather', () => {
  it.each([
    ['notams', 'NOTAM'],
    ['reports', 'METAR/TAF'],
    ['frequencies', 'Frequencies'],
  ])('tells %s that are unavailable from none found', (item, title) => {
    const failed = reportOf(briefed({ [item]: unavailable() }));
    expect(sectionOf(failed, title).gist).toEqual([['unavailable']]);
    expect(failed.flags).toContainEqual(
      expect.objectContaining({ message: `${title}: unavailable. The feed answered 503` }),
    );
    const empty = sectionOf(reportOf(briefed({ [item]: fetched([]) })), title);
    expect([empty.gist, empty.level]).toEqual([[['none found']], undefined]);
  });

  it('never says none found of a feed that failed', () => {
    const partial = reportOf(
      briefed({ reports: { ...plan.fetched.reports, note: 'TAFs are missing.' } }),
    );
    const missing = sectionOf(partial, 'METAR/TAF').parts.flatMap((part) => part.missing ?? []);
    expect(missing).toEqual([
      { message: 'incomplete', detail: 'TAFs are missing.', level: 'caution' },
    ]);
  });

  it('leaves a runway unavailable until the pilot types its conditions', () => {
    const conditions = { oatC: 10, altimeterInHg: 29.92, windDirDeg: 220, windKt: 40 };
    const typed = reportOf({
      ...briefed({ reports: unavailable() }),
      arrival: { ...plan.arrival, conditions },
    });
    expect(sectionOf(typed, 'Takeoff').gist).toEqual([['unavailable']]);
    expect(partOf(typed, 'Landing').flags.map(({ code }) => code)).toEqual(
      expect.arrayContaining(['headwindCapped', 'obstacles']),
    );
  });

  it('ages the METAR to the planned arrival', () => {
    const late = reportOf({ etd: '2027-01-06T12:50:00.000Z' });
    expect(partOf(late, 'Takeoff').headline).toBeDefined();
    expect(partOf(late, 'Landing').missing.message).toBe('unavailable');
  });

  it.each([
    [ZERO_WIND, { winds: unavailable() }, []],
    [SAMPLE_WEATHER, { sample: true }, ['Takeoff', 'Landing', 'KTEB METAR', 'KBOS 01/042']],
  ])('puts “%s” on the report and on each figure that it affects', (label, items, more) => {
    const labelled = reportOf(briefed(items));
    expect(labelled.labels).toContain(label);
    for (const title of [
      'Climb to',
      'Cruise at',
      'Fuel plan',
      'Navigation log',
      'Holding',
      'Descent from',
      'Weight and balance',
      'Winds aloft',
      ...more,
    ]) {
      expect(partOf(labelled, title).sources, title).toContain(label);
    }
  });

  it('says that zero wind aloft is behind the landing weight, and not behind the takeoff', () => {
    const calm = reportOf(briefed({ winds: unavailable() }));
    expect(partOf(calm, 'Landing').sources).toContain(
      `Trip fuel, and so this weight: ${ZERO_WIND}`,
    );
    expect(partOf(calm, 'Takeoff').sources).toEqual([MODELLED_DATA]);
  });

  it('is as old as its oldest successful fetch', () => {
    const fetchedAt = '2027-01-06T11:20:00.000Z';
    expect(
      reportOf(briefed({ notams: unavailable(), winds: { ...plan.fetched.winds, fetchedAt } })),
    ).toMatchObject({ fetchedAt });
  });
});
