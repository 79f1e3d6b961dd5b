import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { bundledCycle } from '@turboprop/bundled-data';
import { EMPTY_LOAD } from '@turboprop/domain';
import { newPlan } from '@turboprop/flight-plan';
import { DeviceEventEmitter, Platform } from 'react-native';
import { aircraftRecord } from './support/aircraft.ts';
import { launch, renderApp, tap, type } from './support/render-app.tsx';
import { standInApi } from './support/stand-in-api.ts';

const NOW = new Date().toISOString();
const aircraft = aircraftRecord({ name: 'Test aircraft', updatedAt: NOW });
const { seatId, armIn } = aircraft.seats.find(({ role }) => role === 'pilot');
const load = {
  ...EMPTY_LOAD,
  seats: [{ seatId, armIn, weightLb: 200 }],
  fuelLb: 2000,
  taxiFuelLb: 100,
};
const workingLoad = {
  ...load,
  id: aircraft.id,
  configId: aircraft.id,
  name: 'Working load',
  updatedAt: NOW,
};
const setup = {
  records: { aircraft: [aircraft], loadSheet: [workingLoad] },
  settings: { activeConfigId: aircraft.id },
};

const nothing = { status: 'fetched', fetchedAt: NOW, items: [] };
const westerly = { altitudeFt: 24_000, windDirDeg: 270, windKt: 60, tempC: -33 };
const briefing = {
  sample: false,
  reports: nothing,
  notams: nothing,
  frequencies: nothing,
  winds: {
    ...nothing,
    items: [{ lat: 41.6, lon: -72.5, reachNm: 200, validAt: NOW, levels: [westerly] }],
  },
};

async function pickAirport(end, code) {
  await tap(new RegExp(`^${end} airport`));
  await type('Airport code or name', code);
  await tap(new RegExp(`^${code}`));
}

test('an edit that could not be stored is not dropped without a question', async () => {
  await renderApp({ ...setup, online: false });
  await tap('Plan Flight');
  await tap('New flight');
  await screen.findByLabelText('Fuel on board');
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('The disk is full'));
  await type('Fuel on board', '2100');
  await screen.findByText(/The disk is full/);
  await tap('Back');
  await tap('Keep editing');
  expect(screen.getByLabelText('Fuel on board')).toHaveDisplayValue('2100');
});

if (Platform.OS === 'android') {
  test('the back button goes to the step before, and from the first leaves the plan', async () => {
    const pressBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
    await renderApp({ ...setup, online: false });
    await tap('Plan Flight');
    await tap('New flight');
    await screen.findByLabelText('Fuel on board');
    await tap('Next');
    await screen.findByText(/^2 of 7/);
    await pressBack();
    await screen.findByText(/^1 of 7/);
    await pressBack();
    expect(await screen.findByRole('button', { name: 'New flight' })).toBeOnTheScreen();
  });
}

test('acceptance 7: with weather fetched, exactly one ranked level is recommended', async () => {
  const api = standInApi();
  api.on('POST /plans/:id/weather', () => [200, briefing]);
  await renderApp({ ...setup, api });
  await tap('Plan Flight');
  await tap('New flight');
  await screen.findByLabelText('Fuel on board');
  await tap('Next');
  await pickAirport('Departure', 'KTEB');
  await pickAirport('Destination', 'KBOS');
  await tap('Next');
  await tap('Next');

  if (Platform.OS === 'android') await tap('Time');
  const picker = await screen.findByTestId('utc-picker');
  expect(picker.props.timeZoneName).toBe('UTC');
  await act(async () => fireEvent(picker, 'valueChange', {}, new Date(NOW)));
  expect(screen.getByLabelText(`Departure: ${NOW.slice(11, 16)} UTC`)).toBeOnTheScreen();
  await tap('Next');
  await screen.findByRole('button', { name: 'Refresh', disabled: false });
  await tap('Next');

  await tap('Ranked list');
  expect(await screen.findAllByRole('radio', { name: /Recommended/ })).toHaveLength(1);
  expect(screen.getAllByRole('radio', { name: /^(FL\d+|[\d,]+ ft),/ }).length).toBeGreaterThan(3);
  expect(screen.queryByText(/Zero wind/)).toBeNull();

  screen.unmount();
  await launch('plans');
  await tap(/Next: Cruise altitude/);
  await tap('Ranked list');
  expect(await screen.findAllByRole('radio', { name: /Recommended/ })).toHaveLength(1);
});

test('the summary asks for the arrival conditions when a headwind outlasts the METAR', async () => {
  const navdata = await bundledCycle.navdata();
  const end = (code) => {
    const airport = navdata.airport(code);
    return { airport, runway: airport.runways[0], flaps: 'up' };
  };
  const issued = `KCLE ${NOW.slice(8, 16).replace(/\D/g, '')}Z`;
  const [from, to] = [0, 1].map((days) =>
    new Date(Date.parse(NOW) + days * 86_400_000).toISOString().slice(8, 13).replace('T', ''),
  );
  const items = [
    { kind: 'METAR', raw: `${issued} 24010KT 10SM 12/05 A3001` },
    { kind: 'TAF', raw: `${issued} ${from}/${to} 25012KT P6SM` },
  ].map((item) => ({ ...item, station: 'KCLE', observedAt: NOW }));
  const plan = {
    ...newPlan({ id: randomUUID(), aircraft, load: { ...load, fuelLb: 3400 }, now: new Date() }),
    departure: end('KTEB'),
    arrival: end('KCLE'),
    etd: NOW,
    fetched: { ...briefing, reports: { ...nothing, items } },
    choice: { altitudeFt: 24_000, steps: [] },
  };
  plan.cruise = { ...plan.cruise, mode: 'range', winds: [{ ...westerly, windKt: 110 }] };
  await renderApp({ records: { plan: [plan] }, path: `plans/${plan.id}?step=7` });

  await screen.findByText(/enter the arrival conditions/);
  await tap('Confirm arrival conditions');
  expect(screen.queryByText(/the arrival conditions/)).toBeNull();
  expect(screen.getByRole('button', { name: 'Generate Report' })).toBeEnabled();
});

test('acceptance 10: offline, Plan Flight says that a connection is needed', async () => {
  await renderApp({ ...setup, online: false });
  await tap('Plan Flight');
  expect(await screen.findByText('Connection needed')).toBeOnTheScreen();
});

test('a link into a plan meets the paywall, and a purchase leads on to the tool', async () => {
  await renderApp({ ...setup, subscribed: false, path: 'plans' });
  expect(await screen.findByText('Unlock Plan Flight')).toBeOnTheScreen();
  expect(screen.queryByText('New flight')).toBeNull();

  await tap(/Simulated store/);
  await tap('Decline purchases', 'switch');
  await tap(/Yearly/);
  await tap('Subscribe');
  expect(await screen.findByText(/was declined/)).toBeOnTheScreen();
  await tap('Decline purchases', 'switch');
  await tap(/Yearly/);
  await tap('Subscribe');
  expect(await screen.findByRole('button', { name: 'New flight' })).toBeOnTheScreen();
});
