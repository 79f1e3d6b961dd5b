import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { withSeat } from '@turboprop/calculators';
import { EMPTY_LOAD, SETTINGS_ID, STORED_UNITS } from '@turboprop/domain';
import { newPlan } from '@turboprop/flight-plan';
import { Dimensions } from 'react-native';
import { flightLogParams } from '../screens/cruise-altitude/routes.ts';
import { aircraftRecord } from './support/aircraft.ts';
import { renderApp, storedRecords, tap, type } from './support/render-app.tsx';

jest.mock('../components/toast.tsx', () => ({ showToast: jest.fn(), ToastHost: () => null }));

const now = new Date().toISOString();
const aircraft = aircraftRecord({
  name: 'N350',
  emptyWeightLb: 10_200,
  emptyArmIn: 198,
  updatedAt: now,
});
const runway = {
  ident: '28',
  headingDeg: 280,
  headingEstimated: false,
  lengthFt: 7000,
  landingFt: 7000,
  slopePct: 0,
  surface: 'paved',
};
const end = (icao, lat, lon, elevFt) => ({
  airport: { icao, name: icao, place: '', lat, lon, elevFt, runways: [runway], frequencies: [] },
  runway,
  flaps: 'up',
  conditions: { oatC: 15, altimeterInHg: 29.92, windDirDeg: 280, windKt: 5 },
});
const UNAVAILABLE = { status: 'unavailable', reason: 'No feed is set' };

/** Opens the wizard's sixth step for Teterboro to Chicago. */
async function open({ fuelLb = 3400, columns = undefined, ...options } = {}) {
  const winds = columns ? { status: 'fetched', fetchedAt: now, items: columns } : UNAVAILABLE;
  const plan = {
    ...newPlan({ id: randomUUID(), aircraft, load: EMPTY_LOAD, now: new Date() }),
    status: 'weatherFetched',
    load: withSeat({ ...EMPTY_LOAD, fuelLb, taxiFuelLb: 100 }, aircraft.seats[0], 200),
    departure: end('KTEB', 40.85, -74.06, 9),
    arrival: end('KORD', 41.98, -87.9, 680),
    waypoints: [],
    etd: now,
    fetched: {
      sample: false,
      reports: UNAVAILABLE,
      notams: UNAVAILABLE,
      frequencies: UNAVAILABLE,
      winds,
    },
    updatedAt: now,
  };
  await renderApp({ records: { plan: [plan] }, path: `plans/${plan.id}?step=6`, ...options });
  await screen.findByText('What this assumes');
  return async () => (await storedRecords().fetchOne('plan', plan.id)).data;
}

const levels = () => screen.getAllByRole('radio', { name: /, score / });
const bestLevel = () => screen.getByLabelText(/^Level to file: /).props['aria-label'].slice(15);
const scaleText = (fontScale) =>
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });

beforeEach(() => scaleText(1));

it('ranks in zero wind, takes the chosen burn as trip fuel, and clears it on a change of mode', async () => {
  const stored = await open();
  expect(screen.getAllByText('Zero wind, ISA assumed')).not.toEqual([]);
  screen.getByRole('radio', { name: /^FL280, To file/, checked: true });
  screen.getByText(/^FL3\d0 .* needs RVSM approval\.$/);
  screen.getByLabelText(/^The route from the side\. FL280, .*Icing.*One-engine ceiling/);
  await screen.findByText(/power at FL\d+ scores best of all/);

  await tap('Ranked list');
  expect(screen.getAllByText('Recommended')).toHaveLength(1);
  screen.getByRole('radio', { name: /^FL3\d0, Recommended/ });
  await tap('Choose FL280');
  const [, burn] = /min, ([\d,]+) lb/.exec(
    screen.getByRole('radio', { name: /^FL280/, checked: true }).props.accessibilityLabel,
  );
  await waitFor(async () =>
    expect((await stored()).choice).toEqual({ altitudeFt: 28_000, steps: [] }),
  );
  expect(Math.ceil((await stored()).load.tripFuelLb).toLocaleString('en')).toBe(burn);

  await tap('Only levels I can file', 'switch');
  expect(levels().some((row) => /direction|RVSM/.test(row.props.accessibilityLabel))).toBe(false);

  screen.getByRole('radio', { name: /^FL280, Recommended/ });
  expect((await storedRecords().fetchOne('settings', SETTINGS_ID)).data.onlyFileableLevels).toBe(
    true,
  );

  await tap('Range', 'radio');
  await waitFor(async () => expect((await stored()).cruise.mode).toBe('range'));
  expect((await stored()).choice).toBeUndefined();
});

it('moves down under a typed headwind, and starts above raised terrain', async () => {
  scaleText(2);
  await open();
  const calmLevel = bestLevel();
  await tap(/^Winds aloft/);
  await type('Winds on one line', '280/10');
  await tap('Use these winds');
  screen.getByText(/is not an altitude and a wind/);
  await type('Winds on one line', '12,000 280/10, 300 280/160');
  await tap('Use these winds');
  screen.getByText('Does 300 mean FL300?');
  expect(bestLevel()).toBe(calmLevel);
  await tap('Yes, flight levels');
  expect(calmLevel).toBe('FL280');
  expect(bestLevel()).toMatch(/^1\d,000 ft/);
  screen.getByText('ISA assumed where the winds have no temperatures');

  await tap(/^Highest elevation/);
  await type('Highest terrain or obstacle', '19500');
  await tap('Apply');
  expect(bestLevel()).toBe('FL220');
});

it('takes the level to file when the pilot just goes on', async () => {
  const stored = await open();
  await tap('Next');
  await screen.findByRole('button', { name: 'Generate Report' });
  await waitFor(async () =>
    expect((await stored()).choice).toEqual({ altitudeFt: 28_000, steps: [] }),
  );
});

it('is red, and has no level to go on with, when the tanks cannot hold the fuel', async () => {
  const stored = await open({ fuelLb: 3700 });
  screen.getByText('No level to file');
  expect(screen.queryByLabelText(/^Level to file/)).toBeNull();
  await tap('Next');
  screen.getByText('Choose a cruise level.');
  expect((await stored()).choice).toBeUndefined();
});

it('follows the pilot’s own direction rule, and compares any two levels', async () => {
  await open();
  await tap(/^Eastbound odd/);
  await tap('West', 'radio');
  expect(bestLevel()).toBe('FL270');
  await tap(/^Compare two levels/);
  screen.getByText(/FL270 pays unless its headwind is over \d+.kt\.$/);
  await tap('Against: lower');
  screen.getByText(/^FL240 · /);
});

it('offers a step climb past a jet, which the pilot can choose', async () => {
  const column = (lon, windKt) => ({
    lat: 41.3,
    lon,
    reachNm: 220,
    validAt: now,
    levels: [
      { altitudeFt: 12_000, windDirDeg: 280, windKt: 10, tempC: -9 },
      { altitudeFt: 30_000, windDirDeg: 280, windKt, tempC: -44 },
    ],
  });
  const stored = await open({ columns: [column(-75, 160), column(-80, 10), column(-86, 10)] });
  await tap('Choose the step climb');
  screen.getByText(/^You chose .*, then FL/);
  await waitFor(async () => expect((await stored()).choice.steps.length).toBeGreaterThan(0));
});

it('gives no badge with too little fuel, and says in kg what is short', async () => {
  await open({ fuelLb: 1300, settings: { units: { ...STORED_UNITS, weight: 'kg' } } });
  screen.getByText(
    /^No level that you can file keeps the reserve\. The closest, FL\d+, is \d+ kg short\.$/,
  );
  expect(screen.queryByText('Recommended')).toBeNull();
  await tap(/excluded levels/);
  expect(screen.getAllByText(/^It is \d+ kg short\.$/).length).toBeGreaterThan(20);
});

it('learns from a logged flight, questions a slip, and has one switch', async () => {
  const { flight } = flightLogParams({
    planId: randomUUID(),
    configId: aircraft.id,
    variant: 'A',
    route: 'KTEB–KORD',
    plannedTimeMin: 140,
    plannedFuelLb: 1400,
  });
  const path = `flight-log/${aircraft.id}?flight=${encodeURIComponent(flight)}`;
  await renderApp({ records: { aircraft: [aircraft] }, path });
  await screen.findByText(/^Nothing is learned yet/);
  await type('Flight time', '4:20');
  await tap('Log this flight');
  screen.getByText('Enter a number');
  await type('Fuel burned', '1,540');
  await tap('Log this flight');
  await screen.findByText(/^4.h 20.min is 86.% more than the planned/);
  await tap('Correct it');
  await type('Flight time', '2 h 20');
  await tap('Log this flight');
  await screen.findByLabelText('Fuel flow: +1.9 %');
  screen.getByText('They apply after 2 more logged flights');
  screen.getByText(/fuel flow \+10\.0 %/);

  await tap('Use learned factors', 'switch');
  expect((await storedRecords().fetchOne('aircraft', aircraft.id)).data.learnedFactorsOff).toBe(
    true,
  );

  await tap(/^Delete KTEB–KORD/);
  await tap('Delete');
  await screen.findByText(/^Nothing is learned yet/);
});
