import { randomUUID } from 'node:crypto';
import { act, screen, waitFor } from '@testing-library/react-native';
import { DISCLAIMER } from '@turboprop/domain';
import { setStringAsync } from 'expo-clipboard';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { plannedTrip, unavailable } from '../../../../packages/flight-plan/src/__tests__/plans.ts';
import sample from '../../../../test-data/report-v1.json';
import { showToast } from '../components/toast.tsx';
import { launch, renderApp, storedRecords, tap } from './support/render-app.tsx';
import { standInApi } from './support/stand-in-api.ts';

jest.mock('../components/toast.tsx', () => ({ showToast: jest.fn(), ToastHost: () => null }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'cache/print.pdf' })),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  File: function (...path) {
    return { uri: path.join('/'), move: async () => {} };
  },
}));

const LINK = { token: 'unguessable', url: 'https://planner.example/share/unguessable' };
const NOT_FOUND = [404, { error: { message: 'not found' } }];

async function stored(kind) {
  const records = storedRecords();
  await records.load(kind);
  return records.list(kind);
}

function sharingApi() {
  const api = standInApi();
  let sharedId;
  api.on('POST /reports/:id/share', ({ params: { id } }) => {
    sharedId = id;
    return api.stored.report.get(id) ? [200, LINK] : NOT_FOUND;
  });
  api.on('DELETE /reports/:id/share', () => {
    sharedId = undefined;
    return [204, ''];
  });
  api.on(`GET /share/${LINK.token}`, () => {
    const report = api.stored.report.get(sharedId);
    return report ? [200, { report }] : NOT_FOUND;
  });
  return api;
}

async function restart(path) {
  await act(async () => screen.unmount());
  await launch(path);
}

it('acceptance 8: when the NOTAMs fail, the report is made and that section is unavailable', async () => {
  const { plan } = await plannedTrip(new Date().toISOString());
  const api = standInApi();
  api.on('POST /plans/:id/weather', ({ body }) => {
    const [item] = body.items;
    return [200, { sample: false, [item]: item === 'notams' ? unavailable() : plan.fetched[item] }];
  });
  const draft = { ...plan, status: 'draft', fetched: undefined, choice: undefined };
  await renderApp({ api, records: { plan: [draft] }, path: `plans/${plan.id}?step=5` });
  await screen.findByRole('button', { name: 'Refresh', disabled: false });
  await tap('Next');
  await tap(/^Choose FL/);
  await tap('Next');
  await screen.findByText('NOTAM: unavailable. The feed answered 503');
  await tap('Generate Report');

  expect(await screen.findByRole('button', { name: /^NOTAM/ })).toHaveTextContent(/unavailable/);
  expect(screen.getByRole('button', { name: /^Takeoff/ })).toHaveTextContent(/ft · V1 \d+ kt/);
  expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
  expect(screen.queryByText('Stale')).toBeNull();
  expect(await stored('report')).toMatchObject([{ planId: plan.id }]);
  expect(await stored('plan')).toMatchObject([{ status: 'reported' }]);
  await tap('Back');
  expect(await screen.findByRole('button', { name: /^KTEB to KBOS/ })).toBeOnTheScreen();
});

it('acceptance 9: a link opens the report read-only, and is not found once it is deleted', async () => {
  const { plan } = await plannedTrip();
  const records = { report: [sample], plan: [{ ...plan, id: sample.planId, status: 'reported' }] };
  await renderApp({ api: sharingApi(), subscribed: false, records, path: `reports/${sample.id}` });
  await tap('Share');
  await tap('Link');
  await screen.findByText('Link copied');
  expect(setStringAsync).toHaveBeenCalledWith(LINK.url);

  await restart(`shared/${LINK.token}`);
  await tap(/^W&B/);
  expect(screen.getByTestId('marker-takeoff')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Share|Delete)/ })).toBeNull();

  await restart(`reports/${sample.id}`);
  await tap('Delete report');
  await tap('Delete');
  await waitFor(() => expect(showToast).toHaveBeenCalledWith('Report deleted'));
  expect([await stored('report'), await stored('plan')]).toEqual([[], []]);
  await restart(`shared/${LINK.token}`);
  expect(await screen.findByText(/not found/)).toBeOnTheScreen();
});

it('opens, prints and deletes offline, and keeps a plan that another report uses', async () => {
  const { plan } = await plannedTrip();
  const old = {
    ...sample,
    fetchedAt: '2020-01-01T00:00:00Z',
    shared: true,
    shareToken: LINK.token,
    units: { ...sample.units, weight: 'kg' },
  };
  const other = { ...sample, id: randomUUID(), title: 'Another' };
  const records = {
    report: [old, other],
    plan: [{ ...plan, id: sample.planId, status: 'reported' }],
  };
  await renderApp({ online: false, records, path: 'reports' });
  await tap(/^KTEB to KBOS/);
  expect(await screen.findByText('Stale')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^W&B/ })).toHaveTextContent(/5,833 kg/);

  await tap('Share');
  await tap('Link');
  expect(await screen.findByText('Connection needed')).toBeOnTheScreen();
  await tap('PDF');
  expect(printToFileAsync.mock.lastCall[0].html).toContain('5,833 kg');
  expect(shareAsync).toHaveBeenCalledWith(
    'cache/KTEB-to-KBOS-2027-01-06.pdf',
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
  await tap('Close');

  await tap('Delete report');
  expect(screen.getByText(/stays live until this device reconnects/)).toBeOnTheScreen();
  await tap('Delete');
  await waitFor(() =>
    expect(showToast).toHaveBeenCalledWith(expect.stringContaining('stays live')),
  );
  expect(await stored('report')).toMatchObject([{ title: 'Another' }]);
  expect(await stored('plan')).toHaveLength(1);
});
