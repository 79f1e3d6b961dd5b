import { act, screen } from '@testing-library/react-native';
import { DAY_MS } from '@turboprop/aero';
import { NO_FEED } from '@turboprop/domain';
import { plannedTrip, unavailable } from '../../../../packages/flight-plan/src/__tests__/plans.ts';
import { noteServerTime } from '../services/clock.ts';
import { renderApp, storedRecords, tap, type } from './support/render-app.tsx';
import { standInApi } from './support/stand-in-api.ts';

jest.mock('../components/toast.tsx', () => ({ showToast: jest.fn(), ToastHost: () => null }));

let plan;
beforeEach(async () => {
  noteServerTime(Date.now());
  ({ plan } = await plannedTrip(`${new Date().toISOString().slice(0, 16)}:00.000Z`));
});

/** Opens the wizard. `answer` gives the server's result for an item of the briefing. */
async function open(
  step,
  { answer = (item) => plan.fetched[item], records = {}, changes = {} } = {},
) {
  const api = standInApi();
  api.on('POST /plans/:id/weather', async ({ body: { items } }) => [
    200,
    { sample: false, [items[0]]: await answer(items[0]) },
  ]);
  await renderApp({
    api,
    records: { plan: [{ ...plan, ...changes }], ...records },
    path: `plans/${plan.id}?step=${step}`,
  });
  await screen.findByText(/^\d of 7/);
}
const stored = async () => (await storedRecords().fetchOne('plan', plan.id)).data;

test('another airport clears what was given for the old one, with a notice and an undo', async () => {
  const winds = [{ altitudeFt: 24_000, windDirDeg: 60, windKt: 80 }];
  await open(2, { changes: { cruise: { ...plan.cruise, winds } } });
  await tap(/^Destination airport/);
  await type('Airport code or name', 'KORD');
  await tap(/^KORD/);
  screen.getByText(/^Cleared for the new airport: the waypoints, .*the typed winds aloft/);
  expect((await stored()).cruise.winds).toBeUndefined();

  await tap('Undo the change');
  expect(await stored()).toMatchObject({
    status: 'planned',
    arrival: { airport: { icao: 'KBOS' } },
    cruise: { winds },
  });
});

test('a draft whose aircraft has been edited asks before it shows a summary', async () => {
  const edited = { ...plan.aircraft, emptyWeightLb: 10_600, updatedAt: '2031-01-01T00:00:00.000Z' };
  await open(7, { records: { aircraft: [edited] } });
  screen.getByText(/^1 of 7/);
  screen.getByText(/empty weight 10,600\slb, was 9,800\slb/);
  await tap('Next');
  screen.getByText('Say which figures of the aircraft to plan with.');
  await tap('Use the edited aircraft');
  expect(await stored()).toMatchObject({ aircraft: { emptyWeightLb: 10_600 }, load: plan.load });
});

test('a closure that arrives after Next is used, and the report waits for it', async () => {
  let arrive;
  const [notice] = plan.fetched.notams.items;
  const closure = { ...notice, id: '01/050', text: 'RWY 04R/22L CLSD' };
  const slow = new Promise((resolve) => (arrive = resolve));
  await open(5, { answer: (item) => (item === 'notams' ? slow : plan.fetched[item]) });
  await tap('Refresh');
  await tap('Next');
  await tap('Next');
  expect(await screen.findByRole('button', { name: 'Generate Report' })).toBeDisabled();

  await act(async () => arrive({ ...plan.fetched.notams, items: [closure] }));
  await screen.findByText(/KBOS runway 22L is closed/);
  expect(screen.getByRole('button', { name: 'Generate Report' })).toBeEnabled();
});

test('with no feed, a pasted briefing gives the conditions and says what it could not read', async () => {
  const answer = (item) => (item === 'frequencies' ? plan.fetched[item] : unavailable(NO_FEED));
  await open(5, { answer, changes: { fetched: undefined, choice: undefined } });
  await screen.findByLabelText(/^METAR\/TAF: Unavailable/);
  await tap('Paste a briefing');
  await type('Briefing text', 'Sunny');
  await screen.findByText(/^No METAR, TAF, NOTAM or FB winds were found/);
  const reports = plan.fetched.reports.items.map(({ raw }) => raw);
  await type('Briefing text', ['Weather', ...reports, 'Runway 24 closed at night'].join('\n\n'));
  await screen.findByText('Found 2 METARs');
  screen.getByText('Runway 24 closed at night');
  await tap('Use this briefing');
  await screen.findByLabelText('METAR/TAF: Pasted. 2 reports');
  screen.getByLabelText('Temperature: 8 °C');
  screen.getByText('Pasted, and not understood: Runway 24 closed at night');
});

test('a device whose clock is days slow is told so, and that the flight has left', async () => {
  noteServerTime(Date.now() + 3 * DAY_MS);
  await open(7);
  screen.getByText('This device’s clock is 3 days slow');
  await screen.findByText(/^The departure time, .* passed 3 days ago/);
  await tap(/^Step 4/);
  await tap('Now');
  expect(Math.round((Date.parse((await stored()).etd) - Date.now()) / DAY_MS)).toBe(3);
});
