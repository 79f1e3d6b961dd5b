import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { withGrid } from '@turboprop/tables/own';
import { writeXlsx } from '../../../../packages/tables/src/__tests__/write-workbook.ts';
import { pickFile } from '../services/files.ts';
import { aircraftRecord } from './support/aircraft.ts';
import { changeDevice, renderApp, storedRecords, tap, type } from './support/render-app.tsx';

jest.mock('../services/files.ts');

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
  expect(screen.getByText(/^The takeoff weight, 14,000 lb, is above the ramp weight/)).toBeTruthy();
  await type('Ramp weight', '14,090');
  expect(screen.getByText(/is above the CG envelope, which ends at 12,500 lb/)).toBeTruthy();
  await type('Takeoff weight', '12,500');
  await tap('Save limits');
  expect(await screen.findByText('N200 manual, revision C4')).toBeTruthy();
  expect((await stored('tableSet', SET.id)).limits).toMatchObject({
    rampLb: 14_090,
    takeoffLb: 12_500,
  });
});

const importing = (slot, set = SET) =>
  renderApp({
    records: { tableSet: [set] },
    path: `tables/${SET.id}/import${slot ? `?slot=${slot}` : ''}`,
  });

async function paste(text, button = 'Preview pasted cells') {
  await type('Pasted cells', text);
  await tap(button);
}

it('asks what a column is, and the weight of a page, in place of a refusal', async () => {
  await importing('takeoff/flaps:up/antiIce:false');
  await paste('Höhe\tOAT\tStrecke\n0\t0\t1500\n0\t20\t1650\n2000\t0\t1700\n2000\t20\t1870');
  await tap(/^Column A: “Höhe”/);
  await tap('Pressure altitude (ft)');
  await tap(/^Column C: “Strecke”/);
  await tap('Field length (m)');
  await type('Weight of this page', '12,500');
  await tap('Use this weight');
  await tap('Below 12,500 lb, use 12,500 lb', 'switch');
  await tap('Save table');
  const [{ axes, data }] = (await stored('tableSet', SET.id)).tables;
  expect(axes[2]).toMatchObject({ values: [12_500], useFirstBelow: true });
  expect(data[0]).toBeCloseTo(4921.26, 2);
});

it('keeps the note of the table that it replaces, or asks when the new one starts elsewhere', async () => {
  const slot = { kind: 'landingSpeeds', selectors: { flaps: 'down' } };
  const axes = [{ name: 'weightLb', values: [9000, 12_500], useFirstBelow: true }];
  const before = { axes, outputs: ['vrefKt'], data: [93, 103], bounds: [], conditions: [] };
  await importing('landingSpeeds/flaps:down', withGrid(SET, slot, before));
  await paste('Weight (lb),VREF\n10000,96\n12500,104');
  expect(screen.getByText(/^The table that this replaces uses 9,000 lb/)).toBeTruthy();
  await tap('Change the input');
  await paste('Weight (lb),VREF\n9000,94\n12500,104');
  await tap('Save table');
  expect((await stored('tableSet', SET.id)).tables).toMatchObject([
    { axes: [{ useFirstBelow: true }], data: [94, 104] },
  ]);
});

it('imports every table of a workbook, once each sheet is settled', async () => {
  const page = (name, vref) => ({
    name,
    rows: [
      ['Weight (lb)', 'VREF'],
      [9000, vref],
      [12_500, vref + 10],
    ],
  });
  const sheets = [
    page('Landing speed flaps down', 93),
    page('Landing speed flaps up', 120),
    page('Sheet3', 50),
  ];
  pickFile.mockResolvedValue({
    success: true,
    data: { name: 'POH.xlsx', bytes: await writeXlsx({ sheets }) },
  });
  await importing();
  await tap('Choose a file');
  expect(await screen.findByText(/^Sheet "Sheet3": Table is not stated/)).toBeTruthy();
  await tap(/^Sheet3/);
  await tap('Leave this sheet out');
  await tap('Save 2 tables');
  expect((await stored('tableSet', SET.id)).tables.map(({ data }) => data)).toEqual([
    [93, 103],
    [120, 130],
  ]);
});

it('imports a graph as its panels, and traces a case through them', async () => {
  await importing('landing/flaps:down');
  await tap('A graph', 'radio');
  await paste('Altitude \\ OAT,0,40\n0,1500,1800\n4000,1700,2000', 'Add as panel 1');
  await paste('12500,9000\n2000,1600\n1000,800', 'Add as panel 2');
  await paste('0,50\n500,1500\n2000,3300', 'Add as panel 3');
  await tap('Preview the graph');
  await type('OAT', '0');
  await type('Weight', '9000');
  expect(screen.getByText('3. Over 50 ft')).toBeTruthy();
  expect(screen.getAllByText('2,340 ft')).not.toEqual([]);
  await tap('Save table');
  expect((await stored('tableSet', SET.id)).tables[0].data.slice(0, 2)).toEqual([2340, 1200]);
});

it('lists the users of a set first among 300 aircraft, and finds any other', async () => {
  const aircraft = Array.from({ length: 300 }, (_, index) => ({
    ...AIRCRAFT,
    id: randomUUID(),
    name: `Tail ${index + 1}`,
    tableSetId: index === 249 ? SET.id : undefined,
  }));
  await renderApp({ records: { tableSet: [SET], aircraft }, path: `tables/${SET.id}` });
  expect((await screen.findAllByRole('switch'))[0]).toHaveAccessibleName('Tail 250');
  await type('Search aircraft', 'tail 177');
  await tap('Tail 177', 'switch');
  expect(await screen.findByText('2 of 300 use this set')).toBeTruthy();
});
