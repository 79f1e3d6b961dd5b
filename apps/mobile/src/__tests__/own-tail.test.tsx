import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readAircraftFile, writeAircraftFile } from '@turboprop/domain';
import { pickFile, saveFile } from '../services/files.ts';
import { darkTheme, lightTheme } from '../theme/theme.ts';
import { aircraftRecord } from './support/aircraft.ts';
import { renderApp, storedRecords, tap, type } from './support/render-app.tsx';

jest.mock('../services/files.ts');

const SET = { id: randomUUID(), name: 'N200 manual', revision: '', variant: 'B', tables: [] };
const b200 = (changes) =>
  aircraftRecord({ name: 'N200', variant: 'B', emptyWeightLb: 8200, emptyArmIn: 186, ...changes });
const figure = (name) => screen.findByRole('group', { name });

async function stored(kind) {
  const records = storedRecords();
  await records.load(kind);
  return records.list(kind);
}

const open = (path, aircraft, records = {}) =>
  renderApp({
    records: { aircraft: [aircraft], ...records },
    settings: { activeConfigId: aircraft.id },
    path,
  });
const edit = (aircraft, records) => open(`aircraft/edit?id=${aircraft.id}`, aircraft, records);

describe('the editor', () => {
  it('takes a gross weight increase only with its envelope, and wing lockers', async () => {
    await edit(b200());
    await tap(/^Limits/);
    await type('Ramp weight', '13,510');
    await type('Takeoff weight', '13,420');
    expect(
      screen.getByText(/^Import these from your supplement: Takeoff speeds; /),
    ).toBeOnTheScreen();
    await tap('Save');
    expect(
      screen.getByText(/13,420 lb, is above the CG envelope, which ends at 12,500 lb/),
    ).toBeOnTheScreen();

    await tap(/^CG envelope/);
    await tap('Edit the points');
    await type('Point 3 weight', '13420');
    await type('Point 4 weight', '13420');
    await tap(/^Compartments/);
    await tap('Add wing lockers');
    await type('Wing lockers arm', '220');
    await type('Wing lockers limit', '600');
    await tap('Save');

    await tap(/^Weight and balance/);
    await type('Wing lockers', '610');
    await tap('Full tanks');
    await type('Aft baggage', '550');
    await figure('Total weight at takeoff: 12,915 lb');
    expect(screen.getAllByText('Wing lockers limit (600 lb) exceeded by 10 lb')).not.toEqual([]);
    expect(screen.queryByText(/^Maximum takeoff weight \(/)).toBeNull();
    expect(await stored('aircraft')).toMatchObject([{ version: 2 }]);
  });

  it('takes more fuel only with its moments', async () => {
    await edit(b200());
    await tap(/^Limits/);
    await type('Usable fuel', '4,400');
    await tap('Save');
    expect(screen.getByText(/is beyond the fuel moments/)).toBeOnTheScreen();
    await tap(/^Fuel moments/);
    await tap('Type a new table');
    await type('Fuel of row 2', '4400');
    await type('Moment of row 2', '8,200');
    await tap('Save');
    expect(
      await screen.findByText(/A fuel moment puts the fuel at an arm of 1.86 in/),
    ).toBeOnTheScreen();
    await tap('Keep editing');
    await type('Moment of row 2', '820,000');
    await tap('Save');
    await waitFor(async () =>
      expect((await stored('aircraft'))[0].modifications?.fuelMoments[1].momentLbIn).toBe(820_000),
    );
  });

  it("takes the weighing report as a moment in millimetres, and shows an item's limit", async () => {
    await edit(b200());
    await tap('mm', 'radio');
    await waitFor(() => expect(screen.getByLabelText('Empty arm')).toHaveDisplayValue('4724.4'));
    await tap('Moment', 'radio');
    await type('Empty moment', '38,950,000');
    expect(screen.getByText('Arm 4,750 mm')).toBeOnTheScreen();
    await type('Item 1 name', 'Raft');
    expect(screen.getByLabelText('Raft limit')).toHaveDisplayValue('50');
    await type('Raft limit', '');
    await type('Raft weight', '2.125');
    await tap('Save');
    expect(await screen.findByText(/The weight of Raft is 2,125 lb/)).toBeOnTheScreen();
    await tap('Keep editing');
    await type('Raft weight', '0');
    await tap('Save');
    await tap(/^Weight and balance/);
    await figure('CG: 4,750.0 mm');
    const [{ fixedItems, version }] = await stored('aircraft');
    expect([fixedItems[0].maxLb, fixedItems[0].armIn, version]).toEqual([
      undefined,
      148,
      undefined,
    ]);
  });

  it('checks a figure against the manual, and proposes the correction', async () => {
    await edit(b200());
    await tap(/^Corrections/);
    await tap('Check against my manual');
    await tap('VREF');
    await type('Weight', '12,500');
    await type('The book says', '108');
    await tap('Compare');
    expect(screen.getByText(/^−\d.\d kt, optimistic/)).toBeOnTheScreen();
    await tap('Use 1 correction');
    await tap('Save');
    await waitFor(async () =>
      expect((await stored('aircraft'))[0].corrections).toEqual({
        vrefKt: { by: expect.closeTo(5, -0.5), onOwnTables: false },
      }),
    );
  });

  it('keeps a set that is attached from Manage table sets, with no conflict', async () => {
    await edit(b200(), { tableSet: [SET] });
    await type('Name', 'Renamed');
    await tap('Manage table sets');
    await tap(/N200 manual/);
    await tap('N200', 'switch');
    await tap('Back');
    await tap('Back');
    await tap('Save');
    await waitFor(async () =>
      expect(await stored('aircraft')).toMatchObject([{ name: 'Renamed', tableSetId: SET.id }]),
    );
    const records = storedRecords();
    await records.refresh();
    expect(records.status().conflicts).toEqual([]);
  });

  it.each([SET.id, undefined])(
    'is back on the modelled tables when its set is deleted from there (%#)',
    async (tableSetId) => {
      await edit(b200({ tableSetId }), { tableSet: [SET] });
      await tap('N200 manual', 'radio');
      await tap('Manage table sets');
      await tap(/N200 manual/);
      await tap('Delete set');
      await tap('Delete');
      await tap('Back');
      await tap('Save');
      await tap(/^Weight and balance/);
      expect(await figure('Total weight at takeoff: 8,200 lb')).toBeOnTheScreen();
    },
  );
});

describe('weight and balance', () => {
  it('asks about a seat arm of 25.9 and a fixed item of "2.125"', async () => {
    await open('weight-balance', b200());
    await tap('Seat 3L: empty');
    await type('Arm', '25.9');
    await tap('170 lb');
    expect(screen.getByText(/^The arm of Seat 3L is 25.90 in/)).toBeOnTheScreen();
    await type('Arm', '259');
    await tap('170 lb');
    await figure('Total weight at takeoff: 8,370 lb');

    await type('Forward cabinet', '2.125');
    expect(screen.getByText(/^The weight of Forward cabinet is 2,125 lb/)).toBeOnTheScreen();
    expect((await stored('aircraft'))[0].fixedItems[1].weightLb).toBe(0);
    await tap('Yes, 2,125 lb');
    await figure('Total weight at takeoff: 10,495 lb');
  });

  it('says what a blank field will stay at, also on leaving', async () => {
    await open('weight-balance', b200());
    await type('Aft baggage', '120');
    await figure('Total weight at takeoff: 8,320 lb');
    fireEvent(screen.getByLabelText('Aft baggage'), 'focus');
    await type('Aft baggage', '');
    await tap('Back');
    expect(await screen.findByText('Leave a field unfinished?')).toBeOnTheScreen();
    expect(
      screen.getAllByText('Aft baggage will stay at 120 lb.', { includeHiddenElements: true }),
    ).toHaveLength(2);
  });

  it('keeps bags in a seat as bags', async () => {
    await open('weight-balance', b200());
    await tap('Seat 1L: empty');
    await tap('Bags', 'radio');
    await tap('50 lb');
    await tap('Seat 1L: 50 lb');
    await tap('100 lb');
    expect(await screen.findByText('Baggage in Seat 1L')).toBeOnTheScreen();
  });

  it('does not show the takeoff CG in red when only the zero-fuel CG is out', async () => {
    await open('weight-balance', b200({ emptyArmIn: 197 }));
    await tap('Full tanks');
    expect(screen.getAllByText(/^Aft CG limit .* at zero fuel$/)).not.toEqual([]);
    const cg = await figure(/^CG: /);
    const reds = [lightTheme, darkTheme].map(({ palette }) => palette.danger);
    const colours = cg
      .findAll((node) => node.type === 'Text')
      .map((node) => [node.props.style].flat(9).findLast((style) => style?.color)?.color);
    expect(colours).toContain(lightTheme.palette.accent);
    expect(colours.filter((colour) => reds.includes(colour))).toEqual([]);
  });
});

describe('the list', () => {
  it('exports a whole tail, shows what a file changes, and can be cancelled', async () => {
    const aircraft = b200({ tableSetId: SET.id });
    const sheet = {
      id: randomUUID(),
      configId: aircraft.id,
      name: 'Ferry',
      seats: [],
      baggage: [],
      fuelLb: 900,
      taxiFuelLb: 90,
      tripFuelLb: 0,
      updatedAt: aircraft.updatedAt,
    };
    saveFile.mockResolvedValue({ success: true, data: null });
    await open('aircraft', aircraft, { tableSet: [SET], loadSheet: [sheet] });
    await tap('Export all');
    await tap('With load sheets', 'switch');
    await tap('Export the file');
    const encode = (text) => new TextEncoder().encode(text);
    const file = readAircraftFile(encode(saveFile.mock.calls[0][1]), new Date()).data;
    expect(file).toMatchObject({ tableSets: [SET], loadSheets: [{ name: 'Ferry' }] });

    const bytes = encode(writeAircraftFile([{ ...aircraft, emptyWeightLb: 8350 }], file));
    pickFile.mockResolvedValue({ success: true, data: { name: 'N200.json', bytes } });
    await tap('Import');
    expect(await screen.findByText('8,350 lb')).toBeOnTheScreen();
    expect(screen.queryByText('Empty arm')).toBeNull();
    await tap('Cancel');
    expect(await stored('aircraft')).toMatchObject([{ emptyWeightLb: 8200 }]);
    await tap('Import');
    await tap('Replace mine');
    expect(await stored('aircraft')).toMatchObject([{ emptyWeightLb: 8350, tableSetId: SET.id }]);
  });

  it('names the registration when it asks, and deletes several at once', async () => {
    const fleet = ['N1A', 'N2B', 'N3B'].map((registration) =>
      b200({ name: 'Executive', registration }),
    );
    await renderApp({ records: { aircraft: fleet }, path: 'aircraft' });
    await tap(/N2B/);
    await tap('Delete');
    expect(await screen.findByText('Delete Executive (N2B)?')).toBeOnTheScreen();
    await tap('Cancel');
    await tap('Back');

    await tap('Select several');
    await tap('Select all 3');
    await tap(/N1A/, 'checkbox');
    await tap('Delete 2');
    expect(screen.getByText(/Executive \(N2B\)\s+Executive \(N3B\)/)).toBeOnTheScreen();
    await tap('Delete');
    await waitFor(async () =>
      expect(await stored('aircraft')).toMatchObject([{ registration: 'N1A' }]),
    );
  });
});
