import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { aircraftRecord } from './support/aircraft.ts';
import { changeDevice, renderApp, storedRecords, tap, type } from './support/render-app.tsx';

const SET = { id: randomUUID(), name: 'N200 manual', revision: 'C4', variant: 'B', tables: [] };
const AIRCRAFT = aircraftRecord({
  name: 'N200',
  variant: 'B',
  emptyWeightLb: 8200,
  emptyArmIn: 186,
  updatedAt: new Date().toISOString(),
});
const stored = async (kind, id) => (await storedRecords().fetchOne(kind, id)).data;

it('refuses a bad paste, then saves the corrected one in the unit that the pilot names', async () => {
  await renderApp({ records: { tableSet: [SET] }, path: `tables/${SET.id}` });
  await tap('Import a table');
  await tap(/As the file says/);
  await tap('Landing speed');
  await tap('Down', 'radio');
  await type('Pasted cells', 'Weight\tVREF\n4500\t96\n5600\t1O3');
  await tap('Preview pasted cells');
  expect(screen.getByText('Row 3, column B: VREF "1O3" is not a number.')).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Save table' })).toBeNull();

  await tap('Change the input');
  await type('Pasted cells', 'Weight\tVREF\n4500\t96\n5600\t103');
  await tap('Preview pasted cells');
  expect(screen.getByText(/Check its unit: lb or kg/)).toBeTruthy();
  await tap('kg', 'radio');
  expect(screen.getByText('Nothing looks mistyped')).toBeTruthy();
  await tap('Below 9,921 lb, use 9,921 lb', 'switch');
  await tap('Save table');

  expect(await screen.findByText('Landing speed, flaps down')).toBeTruthy();
  const [table] = (await stored('tableSet', SET.id)).tables;
  expect(table.axes[0].values.map(Math.round)).toEqual([9921, 12_346]);
  expect(table).toMatchObject({
    axes: [{ useFirstBelow: true }],
    data: [96, 103],
    source: { name: 'N200 manual' },
  });
});

it('assigns a set to an aircraft, and frees the aircraft when the set is deleted', async () => {
  await renderApp({ records: { tableSet: [SET], aircraft: [AIRCRAFT] }, path: `tables/${SET.id}` });
  await tap('N200', 'switch');
  expect((await stored('aircraft', AIRCRAFT.id)).tableSetId).toBe(SET.id);

  await tap('Delete set');
  expect(screen.getByText(/1 of your aircraft will go back to the modelled tables/)).toBeTruthy();
  await tap('Delete');
  expect(await screen.findByText('Calculate from your own manual')).toBeTruthy();
  expect((await stored('aircraft', AIRCRAFT.id)).tableSetId).toBeUndefined();
});

it('keeps both versions when a set changes while its form is open', async () => {
  await renderApp({ online: false, records: { tableSet: [SET] }, path: `tables/${SET.id}` });
  await tap('Edit name and revision');
  await type('Name of the manual', 'N200 handbook');
  await storedRecords().save('tableSet', { ...SET, revision: 'C5' });
  await changeDevice({ online: true });
  await screen.findByText(/C5/, { includeHiddenElements: true });
  await tap('Save');

  const records = storedRecords();
  await records.refresh();
  expect(records.status().conflicts).toMatchObject([
    { mine: { name: 'N200 handbook' }, theirs: { revision: 'C5' } },
  ]);
});

it('takes weight limits only when they agree with one another', async () => {
  await renderApp({ records: { tableSet: [SET] }, path: `tables/${SET.id}/table?slot=limits` });
  await tap('Type the limits');
  const limits = {
    'Ramp weight': '12,590',
    'Takeoff weight': '14,000',
    'Landing weight': '12,500',
    'Zero-fuel weight': '11,000',
    'Usable fuel': '3,645',
  };
  for (const [label, text] of Object.entries(limits)) await type(label, text);
  await tap('Save limits');
  expect(screen.getByText('Takeoff weight is greater than Ramp weight')).toBeTruthy();
  await type('Ramp weight', '14,090');
  await tap('Save limits');
  expect(await screen.findByText('N200 manual, revision C4')).toBeTruthy();
  expect((await stored('tableSet', SET.id)).limits).toMatchObject({
    rampLb: 14_090,
    takeoffLb: 14_000,
  });
});
