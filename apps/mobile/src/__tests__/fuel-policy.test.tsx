import { screen } from '@testing-library/react-native';
import { DEFAULT_FUEL_POLICY, SETTINGS_ID } from '@turboprop/domain';
import { renderApp, storedRecords, tap, type } from './support/render-app.tsx';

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
