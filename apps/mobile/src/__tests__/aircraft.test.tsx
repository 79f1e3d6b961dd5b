import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { STORED_UNITS } from '@turboprop/domain';
import { processColor } from 'react-native';
import { lightTheme } from '../theme/theme.ts';
import { aircraftRecord } from './support/aircraft.ts';
import { launch, renderApp, storedRecords, tap, type } from './support/render-app.tsx';

const open = (screenPath, aircraft, settings = {}) =>
  renderApp({
    records: { aircraft: [aircraft] },
    settings: { activeConfigId: aircraft.id, ...settings },
    path: screenPath,
  });
const figure = (name) => screen.findByRole('group', { name });
const markerColour = () => screen.getByTestId('marker-takeoff').props.fill.payload;

async function stored(kind) {
  const records = storedRecords();
  await records.load(kind);
  return records.list(kind);
}

async function seatPilotAt150() {
  await tap('Pilot: empty');
  expect(screen.getByLabelText('Arm')).toHaveDisplayValue('129');
  await type('Weight', '200');
  await type('Arm', '150');
  await tap('Set weight');
}

test('acceptance 2: the first aircraft appears in the list and the empty state goes', async () => {
  await renderApp({ subscribed: false });
  await tap('Add your first aircraft');
  await tap('Save');
  expect(await screen.findByText('Enter a name')).toBeOnTheScreen();
  expect(screen.getAllByText('Enter a number')).toHaveLength(2);

  await type('Name', 'Trainer');
  await type('Basic empty weight', '9,000');
  await type('Empty arm', '195');
  await tap('Save');
  expect(await screen.findByRole('button', { name: 'More for Trainer' })).toBeOnTheScreen();
  expect(await stored('aircraft')).toMatchObject([
    { variant: 'A', emptyWeightLb: 9000, emptyArmIn: 195 },
  ]);
  await tap('Back');
  expect(await screen.findByRole('button', { name: 'Plan Flight' })).toBeOnTheScreen();
  expect(screen.queryByText('Add your first aircraft')).toBeNull();
});

test('acceptance 3: 200 lb at 150 in gives 9,200 lb and 194.02 in, also after a restart', async () => {
  await open('weight-balance', aircraftRecord());
  await seatPilotAt150();
  expect(await figure('Total weight at takeoff: 9,200 lb')).toBeOnTheScreen();
  expect(await figure('CG: 194.02 in')).toBeOnTheScreen();

  await waitFor(async () => expect(await stored('loadSheet')).toHaveLength(1));
  screen.unmount();
  await launch('weight-balance');
  expect(await figure('CG: 194.02 in')).toBeOnTheScreen();
});

test('acceptance 4: past the aft limit the marker turns red and the banner names the limit', async () => {
  const { good, danger } = lightTheme.palette;
  await open('weight-balance', aircraftRecord());
  await seatPilotAt150();
  await type('Aft baggage', '550');
  expect(markerColour()).toBe(processColor(good));

  await type('Aft baggage', '860');
  expect(markerColour()).toBe(processColor(danger));
  expect(screen.getAllByText(/^Aft CG limit \(208.00 in\) exceeded by 0.13 in/)).not.toEqual([]);
  expect(screen.getByText('Aft baggage limit (550 lb) exceeded by 310 lb')).toBeOnTheScreen();

  await tap('Apply fix');
  expect(markerColour()).toBe(processColor(good));
  expect(screen.getByLabelText('Wing lockers')).toHaveDisplayValue('310');
  await tap('Undo');
  expect(screen.getByLabelText('Aft baggage')).toHaveDisplayValue('860');
});

test('more than 400 lb in a seat asks first, and a blank or an impossible burn shows no result', async () => {
  await open('weight-balance', aircraftRecord());
  await tap('Seat 1L: empty');
  await type('Weight', '400');
  await tap('Set weight');
  await tap('Seat 1L: 400 lb');
  await type('Weight', '401');
  await tap('Set weight');
  await tap('Yes, use 401 lb');
  await figure('Total weight at takeoff: 9,401 lb');

  await type('Chart cases', '');
  await figure('Total weight at takeoff: — lb');
  await type('Chart cases', '20');
  await tap('US gal', 'radio');
  await type('Fuel on board', '100');
  await figure('Total weight at takeoff: 9,991 lb');
  await type('Trip fuel', '600');
  expect(
    screen.getByText('Taxi and trip fuel are 30 lb more than the fuel on board'),
  ).toBeOnTheScreen();
  await figure('Total weight at takeoff: — lb');
  expect((await stored('aircraft'))[0].fixedItems[0].weightLb).toBe(20);
});

test('the tanks’ 539 gallons fill them, and a figure deleted key by key is not saved in part', async () => {
  const aircraft = aircraftRecord();
  aircraft.fixedItems[0].weightLb = 40;
  await open('weight-balance', aircraft);
  await tap('US gal', 'radio');
  await type('Fuel on board', '539');
  await figure('Total weight at takeoff: 12,551 lb');
  expect(screen.getByText('Every limit is met')).toBeOnTheScreen();
  await type('Fuel on board', '539.1');
  expect(screen.getAllByText('Tank capacity (3,611 lb) exceeded by 1 lb')).not.toEqual([]);

  await type('Chart cases', '4');
  await type('Chart cases', '');
  expect(screen.getByLabelText('Chart cases')).toHaveDisplayValue('');
  await waitFor(async () => expect((await stored('aircraft'))[0].fixedItems[0].weightLb).toBe(40));
});

test('the editor asks about odd figures and unsaved edits, and never drifts in kg', async () => {
  const aircraft = aircraftRecord({ emptyWeightLb: 9001 });
  await open(`aircraft/edit?id=${aircraft.id}`, aircraft, {
    units: { ...STORED_UNITS, weight: 'kg' },
  });
  expect(await screen.findByLabelText('Basic empty weight')).toHaveDisplayValue('4082.8');
  await type('Empty arm', '19,5');
  await tap('Weighing date: Choose a date');
  const picker = await screen.findByTestId('weighing-date-picker');
  await act(async () => fireEvent(picker, 'valueChange', {}, new Date(2024, 2, 31, 23, 30)));
  expect(screen.getByRole('button', { name: 'Weighing date: 31 Mar 2024' })).toBeOnTheScreen();
  await tap('Back');
  await tap('Keep editing');
  await tap('Save');
  expect(await screen.findByText(/The empty arm is 19.50 in/)).toBeOnTheScreen();
  await tap('Save anyway');
  await waitFor(async () =>
    expect(await stored('aircraft')).toMatchObject([
      { emptyWeightLb: 9001, emptyArmIn: 19.5, weighedOn: '2024-03-31' },
    ]),
  );
});

test("an aircraft takes a table set of its own variant, and is loaded against that set's limits", async () => {
  const aircraft = aircraftRecord();
  const limits = {
    rampLb: 15_100,
    takeoffLb: 15_000,
    landingLb: 15_000,
    zeroFuelLb: 12_000,
    usableFuelLb: 3611,
  };
  const tableSet = (name, variant) => ({
    id: randomUUID(),
    name,
    revision: '',
    variant,
    tables: [],
    limits,
  });
  await renderApp({
    records: {
      aircraft: [aircraft],
      tableSet: [tableSet('Our manual', 'A'), tableSet('Other type', 'B')],
    },
    path: `aircraft/edit?id=${aircraft.id}`,
  });
  await tap('Our manual', 'radio');
  expect(screen.queryByRole('radio', { name: 'Other type' })).toBeNull();
  await tap('Variant B', 'radio');
  expect(await screen.findByText(/^Your table set is for the other variant/)).toBeOnTheScreen();
  await tap('Cancel');
  await tap('Save');
  await tap(/^Weight and balance/);
  expect(await figure('Room for payload: 3,000 lb. Maximum zero-fuel weight')).toBeOnTheScreen();
  expect(
    screen.getByText(/^Our manual: weight limits\. The rest: Modelled data/),
  ).toBeOnTheScreen();
});

test('a load that cannot be saved stays on the screen until a retry works', async () => {
  await open('weight-balance', aircraftRecord());
  await screen.findByLabelText('Aft baggage');
  const write = AsyncStorage.multiSet.getMockImplementation();
  AsyncStorage.multiSet.mockRejectedValue(new Error('Disk full'));
  await type('Aft baggage', '120');
  await screen.findByRole('button', { name: 'Retry' });
  await figure('Total weight at takeoff: 9,120 lb');

  AsyncStorage.multiSet.mockImplementation(write);
  await tap('Retry');
  await waitFor(async () =>
    expect(await stored('loadSheet')).toMatchObject([{ baggage: [{ weightLb: 120 }] }]),
  );
});
