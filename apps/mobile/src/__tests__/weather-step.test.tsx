import { act, screen } from '@testing-library/react-native';
import { HOUR_MS } from '@turboprop/aero';
import { EMPTY_LOAD, NO_FEED } from '@turboprop/domain';
import { newPlan } from '@turboprop/flight-plan';
import { readNotam } from '@turboprop/weather';
import { aircraftRecord } from './support/aircraft.ts';
import { changeDevice, renderApp, tap, type } from './support/render-app.tsx';
import { standInApi } from './support/stand-in-api.ts';

let mockPlan;

// The step alone, on a screen that holds its plan as the wizard does.
jest.mock('../screens/plan/routes.ts', () => {
  const { usePlanEditing } = require('../hooks/use-plan-editing.ts');
  const { useBriefing } = require('../screens/weather/use-briefing.ts');
  const { WeatherStep } = require('../screens/weather/weather-step.tsx');
  function Holder() {
    const open = usePlanEditing(mockPlan, (plan) => (mockPlan = plan));
    return <WeatherStep {...open} fetching={useBriefing(open, true)} />;
  }
  return { planScreens: [{ name: 'Plans', path: 'step', title: 'Weather', component: Holder }] };
});

jest.mock('../components/toast.tsx', () => ({ showToast: jest.fn(), ToastHost: () => null }));

const end = (icao, lat, lon, ident, headingDeg) => ({
  airport: { icao, lat, lon, elevFt: 10, runways: [], frequencies: [] },
  runway: { ident, headingDeg, lengthFt: 6000, landingFt: 6000, slopePct: 0, surface: 'paved' },
});
const dayTime = () => new Date().toISOString().slice(8, 16).replace(/\D/g, '');
const fetched = (items) => ({ status: 'fetched', fetchedAt: new Date().toISOString(), items });
const unavailable = (reason) => ({ status: 'unavailable', reason });
const metars = () =>
  fetched(
    ['KTEB', 'KBOS'].map((station) => ({
      station,
      kind: 'METAR',
      raw: `${station} ${dayTime()}Z 23012KT 10SM 21/10 A3001`,
      observedAt: new Date().toISOString(),
    })),
  );

/** `answers` gives an item's result; the others are fetched and empty. */
async function open(answers = {}, { inHours = 0, ...options } = {}) {
  mockPlan = {
    ...newPlan({ id: 'plan', aircraft: aircraftRecord(), load: EMPTY_LOAD, now: new Date() }),
    departure: end('KTEB', 40.85, -74.06, '24', 230),
    arrival: end('KBOS', 42.36, -71.01, '27', 257),
    etd: new Date(Date.now() + inHours * HOUR_MS).toISOString(),
  };
  const asked = [];
  const api = standInApi();
  api.on(
    'POST /plans/:id/weather',
    async ({
      body: {
        items: [item],
        sample,
      },
    }) => {
      asked.push(item);
      const answer = { reports: metars, ...answers }[item];
      return [200, { sample, [item]: answer ? await answer(sample) : fetched([]) }];
    },
  );
  await renderApp({ path: 'step', api, ...options });
  return asked;
}
const withoutFeeds = { reports: (sample) => (sample ? metars() : unavailable(NO_FEED)) };

it('marks each item as it arrives, and refreshes them all after a failure', async () => {
  let answer;
  const asked = await open({ notams: () => new Promise((resolve) => (answer = resolve)) });
  await screen.findByLabelText('METAR/TAF: Fetched. 2 reports');
  screen.getByLabelText('NOTAM: Fetching…');

  await act(async () => answer(unavailable('The feed answered 503')));
  await screen.findByLabelText('NOTAM: Failed. Unavailable. The feed answered 503');
  screen.getByLabelText('Headwind: 12 kt');
  expect(mockPlan).toMatchObject({ status: 'weatherFetched', fetched: { sample: false } });

  await tap('Refresh');
  await act(async () => answer(fetched([])));
  await screen.findByLabelText('NOTAM: Fetched. None found');
  expect(asked.slice(4)).toEqual(['reports', 'notams', 'winds', 'frequencies']);

  await tap('Refresh');
  await act(async () => answer(unavailable('The feed answered 503')));
  await screen.findByLabelText(/NOTAM: Incomplete.*Not updated/);
});

it('needs a connection, and fetches when it returns', async () => {
  const asked = await open({}, { online: false });
  await screen.findByText('Connection needed');
  expect(asked).toEqual([]);
  await changeDevice({ online: true });
  await screen.findByLabelText('METAR/TAF: Fetched. 2 reports');
});

it('uses sample weather only when asked, and keeps it out of a real briefing', async () => {
  await open(withoutFeeds, { inHours: 5 });
  await screen.findByLabelText(/METAR\/TAF: Unavailable/);
  expect(screen.queryByText('Sample weather')).toBeNull();

  await tap('Use sample weather');
  await screen.findByText('Sample weather');
  expect(screen.getAllByText(/The METAR was observed 5 h/)).toHaveLength(2);
  expect(mockPlan.departure.conditions).toBeUndefined();
  await tap('Confirm departure conditions');
  expect(mockPlan.departure.conditions).toMatchObject({ oatC: 21, windDirDeg: 230 });
  await tap('Change departure conditions');
  await type('Temperature', '25');
  await tap('Use these conditions');
  expect(mockPlan.departure.conditions).toMatchObject({ oatC: 25, windFromReports: true });
  await tap('Change departure conditions');
  await type('Wind speed', '4');
  await tap('Use these conditions');
  expect(mockPlan.departure.conditions).toMatchObject({ windKt: 4, windFromReports: undefined });

  await tap('Use real weather');
  await screen.findByLabelText(/METAR\/TAF: Unavailable/);
  expect(mockPlan.departure.conditions).toBeUndefined();
});

it('takes a typed wind as magnetic and a pasted one as true', async () => {
  await open(withoutFeeds);
  await tap('Enter departure conditions');
  await type('Wind direction', '240');
  await type('Wind speed', '10');
  await type('Altimeter', '2992');
  await tap('Use these conditions');
  await screen.findByText('Enter a number');
  screen.getByText('Must be at most 32.50 inHg');

  await tap('Close');
  await tap('Enter departure conditions');
  await type('Temperature', '-5');
  await type('Altimeter', '29,92');
  await tap('Use these conditions');
  expect(mockPlan.departure.conditions).toEqual({
    windDirDeg: expect.closeTo(228, -0.5),
    windKt: 10,
    oatC: -5,
    altimeterInHg: 29.92,
  });

  await tap('Enter arrival conditions');
  await type('Paste a METAR', `KBED ${dayTime()}Z 27006MPS 240V300 9999 10/05 Q1013`);
  screen.getByText(/This report is for KBED, not KBOS/);
  await tap('Use these conditions');
  expect(mockPlan.arrival.conditions).toMatchObject({
    windDirDeg: 270,
    windKt: expect.closeTo(11.663, 3),
    sectorDeg: [240, 300],
  });
});

it('asks what the surface is in snow, and shows a notice’s distance and the notices', async () => {
  const snow = () => {
    const reports = metars();
    reports.items[0].raw = `KTEB ${dayTime()}Z 23012KT 1SM SN OVC008 M02/M03 A3001`;
    return reports;
  };
  const raw = '!BOS 01/001 BOS RWY 27 DECLARED DIST: LDA 2400FT 2001010000-PERM';
  const notams = () => fetched([{ ...readNotam(raw).data, location: 'KBOS' }]);
  await open({ reports: snow, notams });
  await screen.findByLabelText('Distance available: 2,400 ft');
  screen.getByText('Declared by NOTAM 01/001');
  screen.getByText('Red flags below for the departure');
  screen.getByLabelText('Flight category: IFR');

  await tap('Say what the surface is');
  await tap(/Code 3/);
  await screen.findByLabelText('Surface: Contaminated, code 3');
  await tap('Turn anti-ice on');
  expect(mockPlan.cruise.antiIce).toBe(true);
  await tap(/Read 1 notice/);
  screen.getByText(raw);
});
