import { randomUUID } from 'node:crypto';
import { act, screen } from '@testing-library/react-native';
import { withSeat } from '@turboprop/calculators';
import { EMPTY_LOAD, NO_FEED } from '@turboprop/domain';
import { plannedTrip } from '../../../../packages/flight-plan/src/__tests__/plans.ts';
import { aircraftRecord } from './support/aircraft.ts';
import { renderApp, storedRecords, tap, type } from './support/render-app.tsx';
import { standInApi } from './support/stand-in-api.ts';

const now = new Date().toISOString();
const aircraft = aircraftRecord({
  name: 'N350',
  emptyWeightLb: 10_200,
  emptyArmIn: 198,
  updatedAt: now,
});
const sheet = {
  ...withSeat({ ...EMPTY_LOAD, fuelLb: 3000, taxiFuelLb: 100 }, aircraft.seats[0], 200),
  id: aircraft.id,
  configId: aircraft.id,
  name: 'Working load',
  updatedAt: now,
};

async function open({ records = {}, winds = undefined, ...options } = {}) {
  const api = standInApi();
  api.on(
    'POST /plans/:id/weather',
    async ({
      body: {
        items: [item],
      },
    }) => [
      200,
      { [item]: (item === 'winds' && (await winds)) || { status: 'unavailable', reason: NO_FEED } },
    ],
  );
  await renderApp({
    api,
    records: { aircraft: [aircraft], loadSheet: [sheet], ...records },
    settings: { activeConfigId: aircraft.id },
    path: 'best-altitude',
    ...options,
  });
}

async function pick(end, code) {
  await tap(new RegExp(`^${end} airport`));
  await type('Airport code or name', code);
  await tap(new RegExp(`^${code} `));
}
async function route(from, to) {
  await pick('Departure', from);
  await pick('Destination', to);
}
async function typeWinds(line) {
  await tap(/^Winds: /);
  await type('Winds on one line', line);
  await tap('Use these winds');
}
const answer = async (label = 'Level to file') =>
  (await screen.findByLabelText(new RegExp(`^${label}: `))).props['aria-label'].split(': ')[1];
const storedPlans = async () => (await storedRecords().select('plan', () => true)).data;
const JET = '12000 280/10, FL300 280/160';

afterEach(() => jest.restoreAllMocks());

it('is behind the subscription', async () => {
  await open({ subscribed: false });
  await screen.findByText(/^Two airports give the level to file/);
  expect(screen.queryByRole('button', { name: /^Departure airport/ })).toBeNull();
});

it('answers from the last load, saves nothing unasked, and carries everything into a plan', async () => {
  await open();
  await route('KTEB', 'KORD');
  expect(await answer()).toBe('FL280');
  screen.getByRole('button', { name: /^Aircraft and weight, .*: 13,400/ });
  await typeWinds('FL240 280/30');
  await tap('Maximum', 'radio');
  await tap(/^FL260/, 'radio');
  expect(await storedPlans()).toEqual([]);

  await tap('Make this a plan');
  await screen.findByRole('button', { name: 'Next' });
  expect(await storedPlans()).toMatchObject([
    {
      departure: { airport: { icao: 'KTEB' } },
      arrival: { airport: { icao: 'KORD' } },
      load: { fuelLb: 3000 },
      cruise: { mode: 'max', winds: [{ altitudeFt: 24_000, windKt: 30 }] },
      choice: { altitudeFt: 26_000 },
    },
  ]);
});

it('shows no level until the winds have arrived', async () => {
  let arrive;
  await open({ winds: new Promise((resolve) => (arrive = resolve)) });
  await route('KTEB', 'KCLE');
  await screen.findByLabelText('Fetching winds aloft');
  expect(screen.queryByLabelText(/^Level to file/)).toBeNull();
  const levels = [12_000, 30_000].map((altitudeFt, i) => ({
    altitudeFt,
    windDirDeg: 280,
    windKt: 10 + 170 * i,
  }));
  const items = [{ lat: 41, lon: -78, reachNm: 400, validAt: now, levels }];
  await act(async () => arrive({ status: 'fetched', fetchedAt: now, items }));
  expect(await answer()).toMatch(/^1\d,000.ft$/);
});

it('takes its winds from a pasted FB bulletin', async () => {
  const hourAt = (hours) =>
    new Date(Date.now() + hours * 3_600_000).toISOString().slice(8, 13).replace('T', '');
  await open();
  await route('KTEB', 'KBOS');
  await tap('Winds: None');
  await tap('Paste a briefing');
  await type(
    'Briefing text',
    [
      'FD1US1',
      `DATA BASED ON ${hourAt(-5)}00Z`,
      `VALID ${hourAt(1)}00Z   FOR USE ${hourAt(-3).slice(2)}00-${hourAt(4).slice(2)}00Z. TEMPS NEG ABV 24000`,
      'FT  3000    6000    9000   12000   18000   24000  30000  34000  39000',
      'BDL 2520 2630+01 2740-04 2750-09 2765-21 2780-33 279548 770255 279058',
    ].join('\n'),
  );
  await tap('Use this briefing');
  await screen.findByRole('button', { name: 'Winds: Forecast' });
  screen.getByRole('radio', { name: /To file, .* tailwind$/ });
});

it('takes just a weight, which the wizard recalls but does not plan on', async () => {
  await open({ records: { loadSheet: [] } });
  await route('KTEB', 'KORD');
  expect(screen.queryByLabelText(/^Level to file/)).toBeNull();
  await type('Zero-fuel weight', '11,500');
  await tap('Use this weight');
  expect(await answer()).toBe('FL280');
  await tap(/^FL220/, 'radio');
  screen.getByText('You chose FL220.');
  expect(screen.queryByText(/^Not enough fuel to keep the reserve\./)).toBeNull();
  await tap('Make this a plan');
  await screen.findByText(/^Best altitude used a zero-fuel weight of 11,500/);
  expect((await storedPlans())[0].choice).toBeUndefined();
});

it('drops typed winds with a notice for another route, and for another hour', async () => {
  await open();
  await route('KTEB', 'KCLE');
  await typeWinds(JET);
  expect(await answer()).toMatch(/^1\d,000.ft$/);
  await pick('Destination', 'KORD');
  screen.getByText(/^Cleared for the new airport: .*the typed winds aloft/);
  expect(await answer()).toBe('FL280');

  await typeWinds(JET);
  screen.getByRole('button', { name: 'Winds: Typed' });
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 3 * 3_600_000);
  await tap('Maximum', 'radio');
  await screen.findByRole('button', { name: 'Winds: None' });
  screen.getByText(/^Cleared for the new .*the typed winds aloft/);
});

it('asks for the chart’s minimum altitude where the terrain data assures no level', async () => {
  await open();
  await route('TNCM', 'TNCE');
  await tap('Give the minimum altitude');
  await type('The chart’s minimum altitude', '40');
  await tap('Apply');
  screen.getByText(/^Must be at least 1,1\d\d/);
  await type('The chart’s minimum altitude', '4000');
  await tap('Apply');
  expect(await answer()).toMatch(/^FL0[46]0$/);
});

it('applies and names the factors of an aircraft with three logged flights', async () => {
  const flightLog = [1, 2, 3].map(() => ({
    id: randomUUID(),
    planId: randomUUID(),
    configId: aircraft.id,
    variant: 'A',
    route: 'KTEB–KORD',
    plannedTimeMin: 140,
    actualTimeMin: 140,
    plannedFuelLb: 1400,
    actualFuelLb: 1470,
    loggedAt: now,
  }));
  await open({ records: { flightLog } });
  await route('KTEB', 'KORD');
  await screen.findByText(/^Learned factors: speed .*, fuel flow \+3\.4/);
});

it('in flight and offline, ranks staying against a change from a plan’s route and winds', async () => {
  const { plan } = await plannedTrip(now);
  await open({ records: { plan: [plan] }, online: false, path: `best-altitude?planId=${plan.id}` });
  await type('Present level', '150');
  await type('Fuel on board', '2000');
  await type('Distance to go to KBOS', '900');
  await tap('Rank from here');
  await screen.findByText(/^The distance to go is more than the whole route/);

  await tap(/900.nm to go/);
  await type('Fuel on board', '2000');
  await type('Distance to go to KBOS', '140');
  await tap('Rank from here');
  expect(await answer('Climb to')).toMatch(/^(FL\d[13579]0|1[3579],000.ft)$/);
  screen.getByText(/^Against 15,000.ft it .* pays unless its /);
  screen.getByRole('radio', { name: /^15,000.ft, Now/ });
  screen.getByRole('button', { name: /^Winds: Forecast/ });
  expect(await storedPlans()).toEqual([plan]);

  await tap(/140.nm to go/);
  await type('Present level', '115');
  await type('Fuel on board', '2000');
  await type('Distance to go to KBOS', '140');
  await tap('Rank from here');
  await screen.findByRole('radio', { name: /^11,500.ft, Now/ });

  await pick('Destination', 'KBDL');
  expect(screen.queryByLabelText(/^Climb to/)).toBeNull();
  await type('Fuel on board', '1900');
  await tap('Or give a position');
  await type('Navaid, airport or coordinates', '41.2, -73.6');
  await tap(/from KBDL/);
  await tap('Rank from here');
  await screen.findByRole('button', { name: /over N41/ });
  await screen.findByText('Zero wind, ISA assumed');
});
