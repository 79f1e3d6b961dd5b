import { screen, waitFor } from '@testing-library/react-native';
import { DEFAULT_FUEL_POLICY, SETTINGS_ID, STORED_UNITS } from '@turboprop/domain';
import { plannedTrip } from '../../../../packages/flight-plan/src/__tests__/plans.ts';
import { renderApp, storedRecords, tap, type } from './support/render-app.tsx';

/** Opens a step of a briefed plan from Teterboro to Boston, with no level chosen. */
async function open(step, change, options = {}) {
  const { plan: planned } = await plannedTrip(new Date().toISOString());
  const plan = { ...planned, choice: undefined, ...change(planned) };
  await renderApp({ records: { plan: [plan] }, path: `plans/${plan.id}?step=${step}`, ...options });
  return async () => (await storedRecords().fetchOne('plan', plan.id)).data;
}

const fuelled =
  (fuelLb, more = {}) =>
  ({ load }) => ({ load: { ...load, fuelLb }, ...more });

test('a plan that is short of fuel is put right in one tap, in kilograms too', async () => {
  const settings = { units: { ...STORED_UNITS, weight: 'kg' } };
  const stored = await open(6, fuelled(900), { settings });
  await screen.findByText(/^408.kg on board: too little$/);
  await tap('Load this');
  await screen.findByText(/Weight, balance and runway lengths are within limits/);
  await waitFor(async () => expect((await stored()).choice).toBeDefined());

  await tap(/^Fuel plan/);
  await tap(/^In the tanks now/);
  await type('Fuel before the uplift', '300');
  await tap('Apply');
  expect(screen.getByLabelText(/^Uplift: \d+ kg · \d+ L$/)).toBeOnTheScreen();
});

test('while the fuel is blank, a lower level can be chosen and the fuel follows it', async () => {
  await open(6, ({ load }) => ({ load: { ...load, fuelLb: 0, taxiFuelLb: 0 } }));
  await tap(/^FL190, \d+ min/, 'radio');
  expect(await screen.findByLabelText(/^Required fuel at FL190/)).toBeOnTheScreen();
  await tap('Load this');
  await tap('Next');
  expect(await screen.findByLabelText('Level: FL190')).toBeOnTheScreen();
});

test.each([
  ['cuts down to the required fuel at most', {}, /^Take \d+.lb less fuel/],
  [
    'keeps what the plan’s policy requires',
    { fuelPolicy: { ...DEFAULT_FUEL_POLICY, leastLandingLb: 2900 } },
    /^The fuel cannot be cut enough while leaving the 3,\d+.lb required/,
  ],
  [
    'cuts nothing before the burn is known',
    { fetched: undefined },
    /until the trip.s burn is known/,
  ],
])('in a plan, “Fix my load” %s', async (_, more, words) => {
  await open(1, (plan) => ({
    ...fuelled(3600, more)(plan),
    aircraft: { ...plan.aircraft, emptyWeightLb: 11_000, emptyArmIn: 202 },
  }));
  expect(await screen.findByText(words)).toBeOnTheScreen();
});

test('the fuel policy is set in Settings, and cannot shorten the reserve', async () => {
  await renderApp({ path: 'settings' });
  await tap(/^Fuel policy/);
  await type('Reserve', '30');
  await tap('Save');
  expect(await screen.findByText(/^A reserve is at least 45.minutes$/)).toBeOnTheScreen();

  await type('Reserve', '60');
  await tap('Holding', 'radio');
  await type('Contingency', '5');
  await tap('Save');
  expect(await screen.findByText(/^60.min at holding power, 5.% contingency$/)).toBeOnTheScreen();
  const records = storedRecords();
  await records.load('settings');
  expect(records.get('settings', SETTINGS_ID).fuelPolicy).toEqual({
    ...DEFAULT_FUEL_POLICY,
    reserveMin: 60,
    reservePower: 'holding',
    contingencyPct: 5,
  });
});
