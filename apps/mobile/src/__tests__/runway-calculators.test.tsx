import { randomUUID } from 'node:crypto';
import { screen, waitFor, within } from '@testing-library/react-native';
import { bundledCycle } from '@turboprop/bundled-data';
import { calculate, CALCULATORS, formatCell, freezeCalculation } from '@turboprop/calculators';
import { SETTINGS_ID, STORED_UNITS } from '@turboprop/domain';
import { createPerformance } from '@turboprop/tables';
import { plannedTrip } from '../../../../packages/flight-plan/src/__tests__/plans.ts';
import report from '../../../../test-data/report-v1.json';
import { aircraftRecord } from './support/aircraft.ts';
import { mockDevice } from './support/device.ts';
import { renderApp, storedRecords, tap, type } from './support/render-app.tsx';

const trainer = aircraftRecord({ variant: 'B', emptyWeightLb: 8500, emptyArmIn: 186 });
const charter = aircraftRecord({ name: 'Charter' });
const fleet = { aircraft: [trainer, charter] };
const METRIC = { weight: 'kg', temperature: 'F', pressure: 'hPa', length: 'm' };

async function fill(fields) {
  for (const [label, text] of Object.entries(fields)) await type(label, text);
}
const field = (label) => screen.getAllByLabelText(label).find((node) => node.type === 'TextInput');
const stored = async (kind, id) => (await storedRecords().fetchOne(kind, id)).data;

async function paste(station, body, daysOld = 0) {
  const at = new Date(Date.now() - daysOld * 86_400_000).toISOString();
  await tap('Fill from a METAR');
  await type('METAR', `${station} ${at.slice(8, 16).replace(/\D/g, '')}Z ${body}`);
  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Use this METAR' })).not.toBeBusy(),
  );
  await tap('Use this METAR');
}

/** A wet takeoff of the trainer from Aspen, as the released version saved it. */
async function savedAtAspen() {
  const airport = (await bundledCycle.navdata()).airport('KASE');
  const inputs = {
    elevationFt: 7838,
    altimeterInHg: 30.1,
    oatC: 5,
    weightLb: 10_000,
    flaps: 'approach',
    runwayLengthFt: 8006,
    surface: 'wet',
  };
  const { data } = calculate(CALCULATORS.takeoff, inputs, {
    performance: createPerformance(await bundledCycle.performance('B')),
    airfield: { airport, runway: airport.runways[1], variationDeg: 8 },
  });
  const head = {
    id: randomUUID(),
    kind: 'takeoff',
    aircraft: { name: 'Trainer', variant: 'B' },
    createdAt: '2027-01-01T10:00:00.000Z',
  };
  const record = freezeCalculation(head, inputs, data, {});
  return {
    record: { ...record, shown: { ...record.shown, version: 1 } },
    headline: `Field length: ${formatCell(data.headline[0].cell, STORED_UNITS)}`,
  };
}

test('a saved takeoff reopens for its own aircraft and airport, and leaves today alone', async () => {
  const { record, headline } = await savedAtAspen();
  await renderApp({
    path: 'calculators',
    records: { ...fleet, calculation: [record] },
    settings: { activeConfigId: charter.id },
  });
  await tap(/V1, VR, V2, the four/);
  await fill({ 'Pressure altitude': '100', OAT: '30', Weight: '14000' });
  await tap('Back');
  await tap(/History/);
  await tap(/KASE runway 33 · Trainer/);
  await tap('Reopen with these inputs');
  expect(await screen.findByText(/^KASE Aspen/)).toBeOnTheScreen();
  await tap('Calculate');
  expect(await screen.findByLabelText(headline)).toBeOnTheScreen();

  await paste('KSMO', '21008KT 10SM CLR 18/10 A2995');
  expect(field('Runway for takeoff')).toHaveDisplayValue('');
  expect(screen.getByRole('radio', { name: 'Dry' })).toBeChecked();

  for (let depth = 0; depth < 3; depth++) await tap('Back');
  await tap(/V1, VR, V2, the four/);
  await screen.findByRole('button', { name: 'Calculate', disabled: false });
  expect(['Pressure altitude', 'OAT', 'Weight'].map((label) => field(label).props.value)).toEqual([
    '100',
    '30',
    '14000',
  ]);
  expect((await stored('settings', SETTINGS_ID)).activeConfigId).toBe(charter.id);
});

test('only opening Descent changes nothing', async () => {
  await renderApp({ path: 'calculators' });
  await tap(/^Descent/);
  await tap('Back');
  await tap(/^Climb/);
  expect(await screen.findByLabelText('ISA deviation')).toHaveDisplayValue('');
});

test('a saved result and a report keep to the units of their sentences', async () => {
  const { record, headline } = await savedAtAspen();
  await renderApp({
    path: `history/${record.id}`,
    records: { calculation: [record] },
    settings: { units: METRIC },
  });
  expect(await screen.findByLabelText(headline)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/\d\sm$/)).toBeNull();
  screen.unmount();

  await renderApp({
    path: `reports/${report.id}`,
    records: { report: [report] },
    subscribed: false,
  });
  expect(await screen.findAllByLabelText(/\d\slb$/)).not.toHaveLength(0);
  expect(screen.queryByLabelText(/\d\skg$/)).toBeNull();
});

test('an old METAR’s flag is saved with the result, and its snow leaves no distance', async () => {
  await renderApp({ path: 'calculators/landing' });
  await paste('KASE', '33008KT 1SM +SN OVC008 M03/M04 A3010', 5);
  await tap('33', 'radio');
  await type('Weight', '12000');
  await tap('Calculate');
  expect(await screen.findByText('Outside charted data')).toBeOnTheScreen();
  expect(screen.getByText(/contaminated \(\+SN\)/)).toBeOnTheScreen();

  await tap('Code 4', 'radio');
  await tap('Calculate');
  await tap('Save to history');
  await screen.findByRole('button', { name: 'Saved' });
  const [{ shown }] = (await storedRecords().select('calculation', () => true)).data;
  const cautions = shown.flags.filter(({ level }) => level === 'caution').map(({ code }) => code);
  expect(cautions).toEqual(expect.arrayContaining(['metar', 'antiIce', 'surfaceFactor']));
});

test('on a tablet, B is offered the accelerate-stop rule beside the form, and keeps it', async () => {
  mockDevice.resize(820, 1180);
  await renderApp({
    path: 'calculators/takeoff',
    records: fleet,
    settings: { activeConfigId: trainer.id },
  });
  await fill({
    'Pressure altitude': '0',
    OAT: '15',
    Weight: '12500',
    'Runway for takeoff': '4500',
  });
  await tap('Calculate');
  await tap('Limit by accelerate-stop');
  await tap('Change the rule');
  expect(
    await within(screen.getByTestId('aside')).findByLabelText(/^Runway needed: 3,\d\d0/),
  ).toBeOnTheScreen();

  await tap(/^Runway rules/);
  await fill({ 'Landing factor': '1.67', 'Landing, wet': '1.1' });
  await tap('Use these rules');
  expect(await screen.findByText('Must be at least 1.15')).toBeOnTheScreen();
  await type('Landing, wet', '1.3');
  await tap('Use these rules');
  await screen.findByText(/Surface factors raised/);
  expect((await stored('aircraft', trainer.id)).runwayPolicy).toEqual({
    takeoffRule: 'accelerateStop',
    landingFactor: 1.67,
    surfaceFactors: { landingWet: 1.3 },
  });
});

test('a climb that is typed for a runway end is remembered for it', async () => {
  await renderApp({ path: 'calculators/maxTakeoffWeight' });
  await paste('KASE', '33008KT 10SM CLR 10/M04 A3010');
  await tap('33', 'radio');
  await fill({ 'Required gradient': '350', 'Up to altitude': '10000' });
  await tap('Calculate');
  expect(await screen.findByLabelText(/^Required gradient: 1\d,\d\d0\slb$/)).toBeOnTheScreen();
  await tap('15', 'radio');
  expect(field('Required gradient')).toHaveDisplayValue('');
  await tap('33', 'radio');
  expect(field('Required gradient')).toHaveDisplayValue('350');
});

test('a plan takes the remembered climb of its departure runway, and can change it', async () => {
  const { plan } = await plannedTrip(new Date().toISOString());
  const key = `${plan.departure.airport.icao}/${plan.departure.runway.ident}`;
  const obstacles = [{ heightFt: 120, distanceFt: 4000 }];
  await renderApp({
    records: { plan: [plan] },
    settings: { climbs: { [key]: { obstacles } } },
    path: `plans/${plan.id}?step=2`,
  });
  expect(await screen.findByLabelText('Climb required: 1 obstacle')).toBeOnTheScreen();
  await tap('Change the gradient or obstacles');
  await type('Obstacle 2 height', '300');
  await tap('Use this climb');
  expect(await screen.findByText(/needs both its height and its distance/)).toBeOnTheScreen();
  await type('Obstacle 2 distance', '9000');
  await tap('Use this climb');
  expect(await screen.findByLabelText('Climb required: 2 obstacles')).toBeOnTheScreen();
  await waitFor(async () =>
    expect((await stored('settings', SETTINGS_ID)).climbs[key].obstacles).toHaveLength(2),
  );
});
