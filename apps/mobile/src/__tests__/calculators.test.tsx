import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { loadBundledPerformance } from '@turboprop/bundled-data';
import { calculate, CALCULATORS, formatCell } from '@turboprop/calculators';
import { DISCLAIMER, EMPTY_LOAD, MODELLED_DATA, STORED_UNITS } from '@turboprop/domain';
import { createPerformance } from '@turboprop/tables';
import { aircraftRecord } from './support/aircraft.ts';
import { renderApp, storedRecords, tap, type } from './support/render-app.tsx';

const updatedAt = '2027-01-01T00:00:00Z';
const aircraft = aircraftRecord({ variant: 'B', emptyWeightLb: 8500, emptyArmIn: 186, updatedAt });

async function fill(fields) {
  for (const [label, text] of Object.entries(fields)) await type(label, text);
}

/** The main figure of an answer as the screen should read it out. */
async function headline(kind, variant, inputs, units = STORED_UNITS) {
  const performance = createPerformance(await loadBundledPerformance(variant));
  const [{ label, cell }] = calculate(CALCULATORS[kind], inputs, { performance }).data.headline;
  return `${label}: ${formatCell(cell, units)}`;
}

test('acceptance 5: an OAT 10 °C above the chart is refused, with no result', async () => {
  await renderApp({ path: 'calculators/takeoff' });
  await fill({ 'Pressure altitude': '0', OAT: '15', Weight: '12,500' });
  await tap('Calculate');
  expect(await screen.findByLabelText(/^Field length: /)).toBeOnTheScreen();
  expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
  expect(screen.getByText(MODELLED_DATA)).toBeOnTheScreen();

  expect(screen.getByText('Chart −54 to 52 °C')).toBeOnTheScreen();
  await type('OAT', '62');
  expect(screen.queryByLabelText(/^Field length: /)).toBeNull();
  await tap('Calculate');
  expect(await screen.findByText('Outside charted data')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Field length: /)).toBeNull();
});

test('acceptance 6: Landing Distance opens the paywall, and the converter is free', async () => {
  await renderApp({ subscribed: false, path: 'calculators' });
  await tap(/Landing Distance/);
  expect(await screen.findByText('Unlock Landing Distance')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Weight')).toBeNull();

  await tap('Back');
  await tap(/Units Converter/);
  await type('Value', '15,000');
  await tap('Calculate');
  expect(await screen.findByLabelText(/: 6,803.9 kg$/)).toBeOnTheScreen();
});

test('acceptance 10: a climb is worked offline, in the units of Settings', async () => {
  const units = { ...STORED_UNITS, weight: 'kg', temperature: 'F' };
  await renderApp({ online: false, path: 'calculators/climb', settings: { units } });
  await tap('Calculate');
  expect(await screen.findAllByText('Enter a number')).toHaveLength(4);

  await fill({
    'From altitude': '0',
    'To altitude': '25 000',
    'ISA deviation': '18',
    Weight: '6000',
  });
  await tap('Change sign: ISA deviation');
  await tap('Calculate');
  const inputs = { fromAltitudeFt: 0, toAltitudeFt: 25_000, isaDevC: -10, weightLb: 13_227.74 };
  expect(await screen.findByLabelText(await headline('climb', 'A', inputs))).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Fuel: \d+ kg$/)).toBeOnTheScreen();

  await tap(/Show the working/);
  expect(screen.getByText('3. Top less bottom')).toBeOnTheScreen();
});

test('a weight from the load sheet is saved, frozen, reopened and deleted', async () => {
  const load = { ...EMPTY_LOAD, fuelLb: 2000, taxiFuelLb: 100, tripFuelLb: 900 };
  const loadSheet = { ...load, id: randomUUID(), configId: aircraft.id, name: 'Solo', updatedAt };
  await renderApp({
    path: 'calculators',
    records: { aircraft: [aircraft], loadSheet: [loadSheet] },
  });
  await tap(/Stall Speed/);
  await tap('Fill from a load sheet');
  await tap('Solo: Landing 9,500 lb');
  await tap('Calculate');
  const expected = await headline('stall', 'B', { weightLb: 9500, flaps: 'up' });
  expect(await screen.findByLabelText(expected)).toBeOnTheScreen();
  await tap('Save to history');
  await screen.findByRole('button', { name: 'Saved' });
  await type('Weight', '12000');

  await tap('Back');
  await tap(/History/);
  await tap(/Stall Speed/);
  expect(await screen.findByLabelText(expected)).toBeOnTheScreen();
  await tap('Reopen with these inputs');
  expect(await screen.findByLabelText('Weight')).toHaveDisplayValue('9500');

  await tap('Back');
  await tap('Delete');
  await tap('Delete result');
  expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
  expect(await storedRecords().count('calculation')).toMatchObject({ data: 0 });
});

test("another aircraft does not inherit a load's weight, but keeps one typed for it", async () => {
  const other = { ...aircraft, id: randomUUID(), name: 'Charter', variant: 'A' };
  const loadSheet = { ...EMPTY_LOAD, id: randomUUID(), configId: aircraft.id, name: 'Solo' };
  await renderApp({
    path: 'calculators/stall',
    records: { aircraft: [aircraft, other], loadSheet: [{ ...loadSheet, updatedAt }] },
    settings: { activeConfigId: aircraft.id },
  });
  async function change(from, to) {
    await tap(new RegExp(from));
    await tap(new RegExp(to));
    await screen.findByRole('button', { name: 'Calculate', disabled: false });
  }
  await tap('Fill from a load sheet');
  await tap('Solo: Takeoff 8,500 lb');
  await change('Trainer', 'Charter');
  await waitFor(() => expect(screen.getByLabelText('Weight')).toHaveDisplayValue(''));

  await type('Weight', '12000');
  await change('Charter', 'Trainer');
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('12000');
});
