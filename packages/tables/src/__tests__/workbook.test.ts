import { zipSync } from 'fflate';
import { writeXlsx } from 'hucre/xlsx';
import { describe, expect, it } from 'vitest';
import { importTable, openSheets, slotTitle, tablesOf, unreadSheet } from '../own/index.ts';
import { readWorkbook } from '../own/workbook.ts';

const merge = (startRow, startCol, endRow, endCol) => ({ startRow, startCol, endRow, endCol });
const open = async (sheets, chosen, choices) =>
  openSheets(
    (await readWorkbook(await writeXlsx({ sheets }))).data,
    { variant: 'B', ...chosen },
    choices,
  );
const imported = (file) => importTable(file, { fullTorqueFtLb: 2000 });

/** The figures are invented. */
const takeoffPage = (name, title, ft) => ({
  name,
  rows: [
    [title],
    ['Pressure altitude (ft)', 'OAT (°C)'],
    [null, 0, 20],
    ['S.L.', ft, ft + 400],
    [4000, ft + 800, ft + 1200],
  ],
  merges: [merge(0, 0, 0, 2), merge(1, 0, 2, 0), merge(1, 1, 1, 2)],
});
const MANUAL = [
  { name: 'Cover', rows: [['Typed from the flight manual']] },
  takeoffPage('12,500 lb', 'Takeoff field length, flaps up', 3400),
  takeoffPage('11,000 lb', 'Takeoff field length, flaps up', 3000),
  takeoffPage('Approach', 'Takeoff field length, flaps approach, 12500 lb', 2800),
  { ...takeoffPage('Old', 'Takeoff field length, flaps up, 12500 lb', 9000), hidden: true },
];

describe('a workbook', () => {
  it('has a page to a sheet, and each goes to the table that its title names', async () => {
    const files = tablesOf(await open(MANUAL, { flaps: 'up', antiIce: false }));
    expect(files.map(slotTitle)).toEqual([
      'Takeoff field length, flaps up, anti-ice off',
      'Takeoff field length, approach flap, anti-ice off',
    ]);
    const { grid, placeOf } = imported(files[0]).data;
    expect(grid.axes.map(({ values }) => values)).toEqual([
      [0, 4000],
      [0, 20],
      [11_000, 12_500],
    ]);
    expect(grid.data).toEqual([3000, 3400, 3400, 3800, 3800, 4200, 4200, 4600]);
    expect(placeOf(1)).toBe('sheet "12,500 lb", row 4, column B');
  });

  it('names a sheet that does not say enough, which the pilot can settle or leave out', async () => {
    expect(unreadSheet(await open(MANUAL))).toMatch(/^Sheet "12,500 lb": Anti-ice is not stated/);
    const sheets = await open(MANUAL, {}, { 1: { antiIce: true }, 2: null, 3: null });
    expect(tablesOf(sheets).map(slotTitle)).toEqual([
      'Takeoff field length, flaps up, anti-ice on',
    ]);
  });

  it('gives a merged figure to every cell under it', async () => {
    const rows = [
      ['Weight', 'V1', 'VR', 'V2'],
      [12_500, 95, null, 121],
      [11_000, null, null, 115],
    ];
    const [file] = tablesOf(
      await open([{ name: 'x', rows, merges: [merge(1, 1, 2, 2)] }], {
        kind: 'takeoffSpeeds',
        flaps: 'up',
      }),
    );
    expect(imported(file).data.grid.data).toEqual([95, 95, 115, 95, 95, 121]);
  });

  it('reads a number as it is shown: with its percent sign or unit, and never as thousands', async () => {
    const shown = (value, numFmt) => ({ value, type: 'number', style: { numFmt } });
    const rows = [
      ['Altitude', 'OAT', 'Weight', 'Gradient'],
      [0, 1.125, 0, 0],
    ];
    const cells = new Map([
      ['1,2', shown(5000, '#,##0 "kg"')],
      ['1,3', shown(0.032, '0.0%')],
    ]);
    const [file] = tablesOf(
      await open([{ name: 'x', rows, cells }], { kind: 'approachClimb', antiIce: false }),
    );
    const { axes, data } = imported(file).data.grid;
    expect(axes.map(({ values }) => values[0])).toEqual([0, 1.125, expect.closeTo(11_023.1, 1)]);
    expect(data).toEqual([3.2]);
  });

  it('is refused with the cause when it is damaged, or unpacks to too much', async () => {
    const whole = await writeXlsx({ sheets: MANUAL });
    expect((await readWorkbook(whole.slice(0, 900))).error.message).toMatch(/cannot be opened/);
    const huge = zipSync({ 'xl/workbook.xml': new Uint8Array(41 * 2 ** 20) }, { level: 1 });
    expect((await readWorkbook(huge)).error.message).toMatch(/more than 40 MB/);
  });
});
