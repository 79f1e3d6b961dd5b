import { randomUUID } from 'node:crypto';
import { screen, within } from '@testing-library/react-native';
import sample from '../../../../test-data/report-v1.json';
import { flightInView } from '../screens/home/flight-in-view.ts';
import { mockDevice } from './support/device.ts';
import { launch, renderApp, tap } from './support/render-app.tsx';

const inHours = (hours) => new Date(Date.now() + hours * 3_600_000).toISOString();
const flight = (title, hours, changes = {}) => ({
  ...sample,
  id: randomUUID(),
  planId: randomUUID(),
  title,
  etd: inHours(hours),
  ...changes,
});

test('the flight in view is the next to leave, else the last, by each plan’s newest report', () => {
  const [flown, soon, later] = [flight('', -5), flight('', 1), flight('', 4)];
  const inView = (...reports) => flightInView(reports, new Date());
  expect(inView()).toBeUndefined();
  expect(inView(later, flown, soon)).toEqual({ id: soon.id, next: true });
  expect(inView(flight('', -30), flown)).toEqual({ id: flown.id, next: false });
  expect(inView(flight('', 6, { planId: soon.planId }), later, soon).id).toBe(later.id);
});

test('Home gives the next flight’s figures with their label, and opens its report', async () => {
  const report = [flight('KTEB to KBOS', -5), flight('KBOS to KACK', 2)];
  await renderApp({ records: { report } });
  expect(await screen.findByRole('button', { name: 'Next flight' })).toHaveTextContent(
    /KBOS to KACK.*FL210.*Trip fuel434 lb.*Modelled data/,
  );
  await tap('Next flight');
  expect(await screen.findByRole('heading', { name: 'KBOS to KACK' })).toBeOnTheScreen();
});

test('the calculators last opened come first on Home, also after a restart', async () => {
  await renderApp();
  await tap(/^Calculators/);
  for (const title of [/^Units Converter/, /^Maximum Cruise/]) {
    await tap(title);
    await tap('Back');
  }
  await screen.unmountAsync();
  await launch();
  await screen.findByText('Recent calculators');
  const names = screen
    .getAllByRole('button', { name: /^Open / })
    .map(({ props }) => props.accessibilityLabel);
  expect(names.slice(0, 3)).toEqual([
    'Open Maximum Cruise',
    'Open Units Converter',
    'Open Takeoff',
  ]);
  await tap('Open Maximum Cruise');
  expect(await screen.findByRole('button', { name: 'Calculate' })).toBeOnTheScreen();
});

test('on a tablet the list of reports stands beside the chosen one, and outlives its deletion', async () => {
  mockDevice.resize(820, 1180);
  const report = [
    flight('KTEB to KBOS', 1),
    flight('KBOS to KACK', 2, { generatedAt: inHours(-9000) }),
  ];
  await renderApp({ path: 'reports', records: { report } });
  const beside = async (name) =>
    within(await screen.findByTestId('aside')).findByRole('heading', { name });
  await beside('KTEB to KBOS');
  await tap(/^KBOS to KACK/);
  await beside('KBOS to KACK');
  await tap('Delete report');
  await tap('Delete');
  await beside('KTEB to KBOS');
  expect(screen.queryByText('KBOS to KACK')).toBeNull();
});
