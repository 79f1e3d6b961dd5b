import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { EMPTY_LOAD } from '@turboprop/domain';
import { newPlan } from '@turboprop/flight-plan';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { aircraftRecord } from './support/aircraft.ts';
import { renderApp, tap, type } from './support/render-app.tsx';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FPL = readFileSync(
  require.resolve('../../../../packages/route/src/__tests__/fixtures/teterboro-boston.fpl'),
  'utf8',
);

async function openAirportsStep() {
  const aircraft = aircraftRecord();
  const { seatId, armIn } = aircraft.seats.find(({ role }) => role === 'pilot');
  const load = { ...EMPTY_LOAD, seats: [{ seatId, armIn, weightLb: 200 }], fuelLb: 2000 };
  const plan = newPlan({ id: randomUUID(), aircraft, load, now: new Date() });
  await renderApp({
    records: { aircraft: [aircraft], plan: [plan] },
    path: `plans/${plan.id}?step=2`,
  });
  await tap('Paste or import a route');
}

async function openFile(content) {
  const file = new File(Paths.cache, 'route.fpl');
  file.create({ overwrite: true });
  file.write(content);
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ name: 'route.fpl', uri: file.uri }] });
  await tap('Open a .fpl or GPX file');
}

test('a pasted route gives the airports, and names what it skipped until that is allowed for', async () => {
  await openAirportsStep();
  await type('Route', 'KDAL SPS V102 PNH TBE DBL FOOOO KASE');
  await screen.findByText(/^KDAL to KASE · 4 waypoints/);
  await tap('Use this route');
  await tap('Next');
  await screen.findByText(/^SPS Wichita Falls/);
  expect(screen.getByText('Airways: V102\nNot in the database: FOOOO')).toBeTruthy();
  expect(screen.getByLabelText('Map of the route from KDAL to KASE')).toBeTruthy();
  await tap('I have allowed for these');
  expect(screen.queryByText(/Airways/)).toBeNull();

  await tap(/^Move PNH.* earlier/);
  await tap(/^Remove TBE/);
  await tap('Export as GPX');
  const gpx = await new File(shareAsync.mock.lastCall[0]).text();
  expect(gpx.match(/(?<=<name>)\w+(?=<)/g)).toEqual(['KDAL', 'PNH', 'SPS', 'DBL', 'KASE']);
});

test('a broken file changes nothing, and a good one’s fixes serve later route strings', async () => {
  await openAirportsStep();
  await openFile(FPL.slice(0, 700));
  await screen.findByText(/cut short or damaged/);
  expect(screen.getByRole('button', { name: 'Use this route' })).toBeDisabled();

  await openFile(new Uint8Array(Buffer.from(`\ufeff${FPL}`, 'utf16le')));
  await tap('Use this route');
  await tap('Next');
  await tap('Paste or import a route');
  await type('Route', 'MERIT PVD');
  await screen.findByText(/^KTEB to KBOS · 2 waypoints/);
  await tap('Use this route');
  await screen.findByText(/^PVD Providence/);
  await tap('Undo');
  await screen.findByText(/^HFD Hartford/);
});

test('a file that begins at an unknown airfield keeps the rest, and asks for the departure', async () => {
  await openAirportsStep();
  await openFile(FPL.replaceAll('KTEB', 'X99').replace('40.850101', '39.2'));
  await screen.findByText('The file begins at X99');
  await tap('Choose the departure');
  await type('Airport code or name', 'KACY');
  await tap(/^KACY/);
  await screen.findByText(/^KACY to KBOS · 3 waypoints/);
  await tap('Use this route');
  await tap('Next');
  await screen.findByText('MERIT');
});
