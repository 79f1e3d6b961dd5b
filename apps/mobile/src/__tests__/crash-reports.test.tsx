import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { text } from 'node:stream/consumers';
import { screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { startCrashReports } from '../services/crash-reports/crash-reports.ts';
import { renderApp, tap } from './support/render-app.tsx';
import { PILOT, SESSION } from './support/stand-in-api.ts';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { slug: 'turboprop-planner', version: '1.0.0', extra: {} } },
}));

let mockFault;
jest.mock('../screens/settings/settings-screen.tsx', () => {
  const { SettingsScreen } = jest.requireActual('../screens/settings/settings-screen.tsx');
  return {
    SettingsScreen(props) {
      if (mockFault) throw mockFault;
      return require('react').createElement(SettingsScreen, props);
    },
  };
});

const SHARE_TOKEN = 'q7Hk2mWx9ZpLr4Tn';
const PRIVATE = [
  '9,137.5',
  '9137.5',
  'N350KA',
  'G-ABCD',
  'HOOKS',
  'Marguerite',
  PILOT.email,
  SESSION.token,
  SHARE_TOKEN,
];
const LEAK = PRIVATE.join(' ');

const received = [];
const sentry = createServer(async (req, res) => {
  const body = await text(req);
  received.push({ all: JSON.stringify([req.url, req.headers, body]), body });
  res.end('{}');
});
const reports = () =>
  received.map(({ body }) => {
    const [, item, event] = body.split('\n').map((line) => JSON.parse(line));
    return { kind: item.type, ...event };
  });

/** Jest's React Native has no network, so this `fetch` reaches the stand-in through Node. */
const fetchThroughNode = (url, { method, headers, body } = {}) =>
  new Promise((resolve, reject) =>
    request(url, { method, headers, agent: false }, (res) =>
      resolve({ status: res.resume().statusCode, headers: { get: () => null } }),
    )
      .on('error', reject)
      .end(body),
  );

const phoneHandler = jest.fn();
const intervals = jest.spyOn(globalThis, 'setInterval');
beforeAll(async () => {
  await once(sentry.listen(0, '127.0.0.1'), 'listening');
  globalThis.fetch = fetchThroughNode;
  ErrorUtils.setGlobalHandler(phoneHandler);
});
afterAll(() => {
  sentry.close();
  // The SDK starts a timer as it loads, and has no call that stops it.
  intervals.mock.results.forEach(({ value }) => clearInterval(value));
});
beforeEach(() => void jest.spyOn(console, 'error').mockImplementation(() => {}));

async function crashSettings() {
  mockFault = new TypeError(`Cannot read property 'N350KA' of undefined ${LEAK}`);
  mockFault.stack = `${mockFault}\n    at SettingsScreen (address at index.android.bundle:1:48213)`;
  await renderApp();
  await tap('Settings');
  await screen.findByText('Something went wrong');
}

test('without a DSN Sentry is off, and the pilot can carry on after a crash', async () => {
  startCrashReports();
  await crashSettings();
  await tap('Back');
  await tap('Settings');
  await screen.findByText('Something went wrong');
  mockFault = undefined;
  await tap('Try again');
  await screen.findByLabelText('Theme');
  expect(globalThis.__SENTRY__).toBeUndefined();
  expect(ErrorUtils.getGlobalHandler()).toBe(phoneHandler);
});

test('what Sentry receives holds no weight, registration, e-mail address or token', async () => {
  const address = `127.0.0.1:${sentry.address().port}`;
  Constants.expoConfig.extra.sentryDsn = `http://key@${address}/1`;
  startCrashReports();
  await waitFor(() => expect(ErrorUtils.getGlobalHandler()).not.toBe(phoneHandler));

  // Everything that the SDK gathers by itself, or that later code could hand it.
  const { addBreadcrumb, captureMessage, setExtra, setUser } = require('@sentry/react-native');
  console.error(LEAK);
  addBreadcrumb({ category: 'touch', message: LEAK, data: { label: LEAK } });
  const url = `https://api.example.com/share/${SHARE_TOKEN}?email=${PILOT.email}`;
  addBreadcrumb({ type: 'http', category: 'xhr', data: { method: 'GET', url, status_code: 404 } });
  setUser(PILOT);
  setExtra('load', LEAK);
  captureMessage(LEAK);

  await crashSettings();
  const refusal = new Error(
    `${LEAK}\n${PILOT.email}\n    at N350KA (https://example.com/${SHARE_TOKEN})`,
    {
      cause: new Error(LEAK),
    },
  );
  await ErrorUtils.getGlobalHandler()(
    Object.assign(refusal, { name: LEAK, token: SESSION.token }),
    true,
  );
  await ErrorUtils.getGlobalHandler()({ [PILOT.email]: LEAK }, false);
  await waitFor(() => expect(received).toHaveLength(3));

  for (const secret of PRIVATE) expect(received.map(({ all }) => all).join()).not.toContain(secret);
  expect(reports().map(({ kind }) => kind)).toEqual(['event', 'event', 'event']);
  expect(phoneHandler).toHaveBeenCalledWith(refusal, true);
  const crash = reports().find(({ exception }) => exception.values[0].type === 'TypeError');
  expect(crash.release).toBe('turboprop-planner@1.0.0');
  expect(crash.exception.values[0].value).toBe('Cannot read property … of undefined …');
  expect(crash.exception.values[0].stacktrace.frames).toMatchObject([
    { function: 'SettingsScreen', lineno: 1, colno: 48213 },
  ]);
  expect(crash.breadcrumbs.map(({ message, data }) => message ?? data)).toEqual([
    { method: 'GET', url: '/share', status_code: 404 },
    'Home',
    'Settings',
  ]);
});
