import { STORED_UNITS } from '@turboprop/domain';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { createChart } from '../index.ts';
import { exportTable, openTableFile, overflowOf, renamed, withGrid } from '../own/index.ts';
import { gridFrom, read, TAKEOFF_CSV } from './own-helpers.ts';

const TAKEOFF = { kind: 'takeoff', variant: 'B', flaps: 'up', antiIce: false };
const CRUISE = { kind: 'cruise', variant: 'B', mode: 'max', antiIce: false };
const HEADER = ['Pressure altitude (ft)', 'OAT (°C)', 'Weight (lb)', 'Field length (ft)'];
const ROWS = [
  ['0', '-5.5', '12500', '3000'],
  ['0', '20', '12500', '3400.5'],
  ['4000', '-5.5', '12500', '3800'],
  ['4000', '20', '12500', ''],
];
const csv = (rows = ROWS, header = HEADER, delimiter = ',') =>
  Papa.unparse([header, ...rows], { delimiter, newline: '\n' });
const everyCell = (change) => ROWS.map((row) => row.map(change));
const grouped = (mark) => (cell) => cell.replace(/(\d)(\d{3})\b/, `$1${mark}$2`);
const comma = (cell) => cell.replace('.', ',');
const refusal = (...args) => read(...args).error?.message;
const SET = { name: 'Manual', revision: '1', variant: 'B', tables: [] };

describe('a table as people save it', () => {
  const clean = gridFrom(csv(), TAKEOFF);

  it('comes out on the axes of the pilot', () => {
    expect(clean.axes.map(({ values }) => values)).toEqual([[0, 4000], [-5.5, 20], [12_500]]);
    expect(clean.data).toEqual([3000, 3400.5, 3800, null]);
  });

  it.each(
    Object.entries({
      'semicolons and decimal commas': csv(everyCell(comma), HEADER, ';'),
      'points for thousands': csv(
        everyCell((cell) => grouped('.')(comma(cell))),
        HEADER,
        ';',
      ),
      'commas for thousands': csv(everyCell(grouped(','))),
      'narrow spaces for thousands': csv(everyCell(grouped('\u202f'))),
      tabs: csv(ROWS, HEADER, '\t'),
      'CRLF and a byte-order mark': `\ufeff${csv().replaceAll('\n', '\r\n')}\r\n`,
      'a title and empty rows': `Takeoff, flaps up; page 5-12\n\n${csv().replaceAll('\n', '\n,,,\n')}`,
      'a code fence around it': `\`\`\`csv\n${csv()}\n\`\`\``,
      'a row commented out': `${csv()}\n#0,30,12500,3500`,
      'units after "in"': csv().replace('(°C)', 'in °C').replace('(lb)', 'in pounds'),
      'dashes under the header': csv([['-', '-', '-', '-'], ...ROWS]),
      'a footnote': `${csv()}\n* Add 10 % on grass`,
      'a header repeated for a second page': `${csv(ROWS.slice(0, 2))}\n${csv(ROWS.slice(2))}`,
      'headers in capitals': csv(
        ROWS,
        HEADER.map((cell) => cell.toUpperCase()),
      ),
      'the names of the command line': csv(ROWS, [
        'pressureAltitudeFt',
        'oatC',
        'weight_lb',
        'fieldLengthFt',
      ]),
      'units in a row of their own': csv(
        [['ft', '°C', 'lb', 'ft'], ...ROWS],
        ['Altitude', 'OAT', 'Weight', 'Field length'],
      ),
      'a degree sign from an old code page': csv().replace('°', '\ufffd'),
      'columns in another order': csv(
        ROWS.map((row) => row.toReversed()),
        HEADER.toReversed(),
      ),
      'rows in another order, one of them twice': csv([...ROWS.toReversed(), ROWS[0]]),
      'padded cells': csv().replaceAll(',', ' , '),
      'padding around quoted thousands': csv(everyCell(grouped(',')).toReversed()).replaceAll(
        /"[^"]+"/g,
        ' $& ',
      ),
      'a Unicode minus, SL, and a dash for a blank': csv(
        everyCell((cell) => (cell === '0' ? 'SL' : cell.replace('-', '−') || '—')),
      ),
      'a blank point left out': csv(ROWS.slice(0, 3)),
      'a grid': 'Altitude,Weight \\ OAT (C),20,-5.5\n0,12500,3400.5,3000\n4000,12500,,3800',
      'a grid named in the row above':
        ',,Altitude (ft),\nOAT,Weight,0,"4,000"\n-5.5,12500,3000,3800\n20,12500,3400.5,-',
      'a grid with units across the top':
        'Altitude,Weight,-5.5 °C,20 °C\n0,12500,3000,3400.5\n4000,12500,3800,',
    }),
  )('is the same with %s', (_, text) => expect(gridFrom(text, TAKEOFF)).toEqual(clean));

  it('is converted from the units that it declares, or that the pilot says it is in', () => {
    const row = '\n1000,68,5000,1000';
    const declared = gridFrom(`Altitude (ft),OAT (°F),Weight (kg),Field length (m)${row}`, TAKEOFF);
    expect(declared.axes.map(({ values }) => values[0])).toEqual([
      1000,
      20,
      expect.closeTo(11_023.11, 2),
    ]);
    expect(declared.data[0]).toBeCloseTo(3280.84, 2);
    const metric = { ...STORED_UNITS, weight: 'kg', temperature: 'F', length: 'm' };
    const { data } = read(`Altitude,OAT,Weight,Field length${row}`, TAKEOFF, metric);
    expect(data.grid).toEqual(declared);
    expect(data.findings[0].message).toContain('OAT in °F, Weight in kg, Field length in m');
  });

  it('reads thousands in a torque in ft-lb, and three decimals in a column that has decimals', () => {
    const torque = { ...TAKEOFF, kind: 'torque', rating: 'takeoff' };
    expect(gridFrom('Altitude\tOAT\tTorque (ft-lb)\n0\t0\t1,500', torque).data).toEqual([75]);
    const descent = 'Altitude,Time,Fuel,Distance\n1000,1,12.345,5\n2000,2,24.5,10';
    expect(gridFrom(descent, { ...TAKEOFF, kind: 'descent' }).data[1]).toBe(12.345);
  });

  it('takes the unit of a grid from its title, and thousands in a bound', () => {
    const text =
      'Field length (m)\n# Lowest Weight: 12.000\nAltitude;Weight \\ OAT;0\n0;12.500;1.000';
    const { data, bounds } = gridFrom(text, TAKEOFF);
    expect(data[0]).toBeCloseTo(3280.84, 2);
    expect(bounds).toEqual([{ name: 'weightLb', min: 12_000 }]);
  });

  it('draws a caution when its title is that of another table', () => {
    const cautions = (title) => read(`${title}\n${csv()}`, TAKEOFF).data.findings;
    expect(cautions('TAKEOFF - FLAPS APPROACH, engine anti-ice ON')).toEqual([
      {
        level: 'caution',
        message: 'Row 1 says "FLAPS APPROACH", but this import is for "Flaps: up".',
      },
      {
        level: 'caution',
        message: 'Row 1 says "anti-ice ON", but this import is for "Anti-ice: off".',
      },
    ]);
    expect(cautions('Takeoff, flaps up\n# Condition: Add 5 % with anti-ice on')).toEqual([]);
  });

  it('may be a cruise page: both temperatures, ft-lb, flow per engine, and no weight', () => {
    const text =
      'Pressure altitude,ISA dev,OAT,Torque (ft-lb),Fuel flow per engine (lb/h),IAS,TAS\nSL,ISA+10,25,1500,450,240,244';
    const { grid, findings } = read(text, CRUISE).data;
    expect(grid.axes).toEqual([
      { name: 'pressureAltitudeFt', values: [0] },
      { name: 'isaDevC', values: [10] },
    ]);
    expect(grid.data).toEqual([244, 240, 75, 900]);
    expect(findings[0].message).toBe(
      'Column C, "OAT", is not part of this table and was left out.',
    );
    expect(gridFrom(text, { ...CRUISE, mode: 'singleEngine' }).data[3]).toBe(450);
  });

  it('may give speeds by altitude and temperature, one figure to a row', () => {
    const text =
      'Altitude,Weight,Figure \\ OAT,0,30\n0,12500,V2,110,109\n0,12500,V1,95,97\n0,12500,VR,99,100';
    const { axes, data } = gridFrom(text, { ...TAKEOFF, kind: 'takeoffSpeeds' });
    expect(axes.map(({ name }) => name)).toEqual(['weightLb', 'pressureAltitudeFt', 'oatC']);
    expect(data).toEqual([95, 99, 110, 97, 100, 109]);
  });

  it('keeps the identity, the conditions, the bounds and the note that its remarks state', () => {
    const { data: file } = openTableFile(TAKEOFF_CSV);
    const [table] = withGrid({ ...SET, ...file.manual }, file, gridFrom(TAKEOFF_CSV)).tables;
    expect(table).toMatchObject({
      id: 'B/takeoff/flaps:up/antiIce:false',
      conditions: ['Paved level dry runway'],
      source: { kind: 'imported', name: 'Example manual', revision: 'C4' },
    });
    const at = (pressureAltitudeFt, oatC) =>
      createChart(table).lookUp({ pressureAltitudeFt, oatC, weightLb: 10_500 });
    expect(at(-400, 15).data).toMatchObject({
      values: { fieldLengthFt: 2720 },
      heldAxes: ['pressureAltitudeFt'],
    });
    expect(at(6000, 40.2).error.message).toBe('Outside charted data');
    expect(table.bounds).toEqual([{ name: 'isaDevC', unit: '°C', max: 37 }]);
  });
});

describe('what is wrong or ambiguous', () => {
  const withRow = (row) => `${csv()}\n${row}`;

  it.each([
    [
      withRow('0,20,12500,3500'),
      /^Row 6, column D: a second value .* The first is in row 3, column D/,
    ],
    [withRow('0,30,12500,35O0'), /^Row 6, column D: Field length "35O0" is not a number/],
    [withRow('0,30,12500,=1+1'), /^Row 6, column D: .* is not a number/],
    [withRow('0,30,12500,1000 m'), /^Row 6, column D: .* not in the unit of its heading/],
    [withRow('#REF!,30,12500,3500'), /^Row 6, column A: .* is not a number/],
    [withRow('#DIV/0!,x,12500,3500'), /^Row 6, column A: .* is not a number/],
    ['Altitude,Weight \\ OAT,,10,20\n0,12500,2900,3000,3100', /^Row 1, column C: .* no heading/],
    [withRow('0,,12500,3500'), /^Row 6, column B: OAT is empty/],
    [withRow('0,30,12500,-3500'), /^Row 6, column D: .* cannot be right/],
    [withRow('0,30,12.500,3500'), /^Row 6, column C: .* or a decimal like "-5.5" in row 2/],
    [withRow('6.000,20,12500,4500'), /^Row 6, column A: .* could be thousands, or a decimal/],
    ['OAT,Weight \\ Altitude,0,4.000\n0,12500,3000.5,3800.5', /^Row 1, column D: .* could be thou/],
    [withRow('#NV,30,12500,3500'), /^Row 6, column A: .* is not a number/],
    [withRow('#¡REF!,30,12500,3500'), /^Row 6, column A: .* is not a number/],
    [csv().replace('°C', '℉'), /^Row 1, column B: "℉" is not a unit of OAT/],
    ['Altitude,Weight,32 °F,50\n0,12500,3000,3100', /^Row 1, column D: .* unit in the heading/],
    ['Altitude,Weight,0,50 °F\n0,12500,3000,3100', /^Row 1, column D: .* unit in the heading/],
    [
      `${TAKEOFF_CSV}# Cells: Field length (m)`,
      /^Row 25: Field length has another unit here than in row 11/,
    ],
    [withRow('0,"30,5","12,500",3500'), /^Row 6, column C: .* could be thousands or a decimal/],
    [withRow('0,30,12,500,3,500'), /^Row 6, column E: this cell has no heading/],
    [withRow('0;30;12500;3500'), /^Row 6, column B: the row ends early/],
    [withRow('0,30,12500,"3500'), /^Row 6: a quotation mark/],
    [`0,30,12500,3500\n${csv()}`, /^Row 1: figures stand above the header/],
    [
      csv().replace('Weight', 'Wieght'),
      /^Row 1: there is no column "Weight \(lb\)". Not understood: "Wieght/,
    ],
    [csv().replace('(lb)', '(stone)'), /^Row 1, column C: "stone" is not a unit of Weight/],
    [csv().replace('OAT (°C)', 'Weight'), /^Row 1, column C: there is already a column for Weight/],
    [csv([]), /no figures/],
    ['Altitude,Weight \\ OAT,0,10,20\n0,12500,3000,3200', /^Row 2, column E: the row ends early/],
    [
      'Altitude,Weight \\ OAT,0,l0,20\n0,12500,3000,3100,3200',
      /^Row 1, column D: "l0" is not a value of OAT/,
    ],
    [
      'Altitude,Weight \\ OAT,(10),0,10\n0,12500,2900,3000,3100',
      /^Row 1, column C: "\(10\)" is not a value of OAT/,
    ],
    [
      'Altitude,OAT,Weight,Brakes,Field length\n0,0,12500,0,3000\n0,0,12500,10,2800',
      /second value.* Column D, "Brakes", is not part/,
    ],
    [`# Flaps: approach\n${csv()}`, /^Row 1: Flaps is "approach", but this import is for "up"/],
    [`# Variant: A\n${csv()}`, /^Row 1: Variant is "A"/],
    [`# CSV format: 2\n${csv()}`, /newer version/],
    ['1,2,3\n4,5,6', /^No header row/],
    [' \n', /empty/],
    ['P\0r\0e\0', /not UTF-8/],
  ])('is refused with its place and cause (%#)', (text, message) => {
    expect(refusal(text, TAKEOFF)).toMatch(message);
  });

  it('includes a table that does not say what it is', () => {
    expect(refusal(csv(), { ...TAKEOFF, flaps: undefined })).toMatch(/^Flaps is not stated/);
  });

  it('includes unnamed temperatures across a cruise table', () => {
    expect(refusal('Altitude,Figure,-10,0\n0,TAS,240,242', CRUISE)).toMatch(
      /say what the values across/,
    );
  });

  it('includes a slope in degrees, and a negative time', () => {
    const slope = 'Reference,Slope (°),Corrected\n3000,1,3300';
    expect(refusal(slope, { ...TAKEOFF, kind: 'takeoffSlope' })).toMatch(/"°" is not a unit/);
    const descent = 'Altitude,Time,Fuel,Distance\n1000,-1,12,5';
    expect(refusal(descent, { ...TAKEOFF, kind: 'descent' })).toMatch(/Time "-1" cannot be right/);
  });

  it('includes climb or descent totals that fall with altitude, also across a blank', () => {
    const text = 'Altitude,Time,Fuel,Distance\n0,0,0,0\n5000,3,40,14\n10000,6,-,30\n15000,9,38,45';
    expect(refusal(text, { ...TAKEOFF, kind: 'descent' })).toMatch(
      /^Fuel in row 5, column C is less than at a lower altitude, in row 3, column C/,
    );
  });

  it('includes the note of a manual on a wind axis', () => {
    const text = '# Below the chart use first: Headwind\nReference,Headwind,Corrected\n3000,0,3000';
    expect(refusal(text, { ...TAKEOFF, kind: 'takeoffWind' })).toMatch(/^Row 1: "Headwind" is not/);
  });

  it('includes more than 5 MB or 200,000 cells, also from a few scattered rows', () => {
    expect(refusal(csv().padEnd(5 * 1024 * 1024 + 1), TAKEOFF)).toMatch(/5 MB/);
    expect(refusal(csv() + '\n0,0,9000,3000'.repeat(200_100), TAKEOFF)).toMatch(/200,000 cells/);
    const diagonal = Array.from({ length: 2000 }, (_, n) => [n, n, 9000 + n, 3000]);
    expect(refusal(csv(diagonal), TAKEOFF)).toMatch(/200,000 cells. This one has 2000 values/);
  });
});

describe('a set', () => {
  it('says why it cannot take a table that would make it too long to store', () => {
    const slot = openTableFile(TAKEOFF_CSV).data;
    const grid = gridFrom(TAKEOFF_CSV);
    expect(overflowOf(withGrid(SET, slot, grid))).toBeUndefined();
    const fromMetres = { ...grid, data: new Array(100_000).fill(1000 / 0.3048) };
    expect(overflowOf(withGrid(SET, slot, fromMetres))).toMatch(/take 1.\d MB, .* may take 1.5 MB/);
  });
});

describe('loading data', () => {
  const part = (kind, text) =>
    withGrid(SET, { kind, selectors: {} }, gridFrom(text, { kind, variant: 'B' }))[kind];
  const ENVELOPE = 'Weight,Forward limit,Aft limit\n12500,185,196\n7000,181,196\n11000,181,196';

  it('makes a polygon of forward and aft limits in any order', () => {
    expect(part('envelope', ENVELOPE).map(({ weightLb, armIn }) => [weightLb, armIn])).toEqual([
      [7000, 181],
      [11_000, 181],
      [12_500, 185],
      [12_500, 196],
      [7000, 196],
    ]);
  });

  it('reads moments in hundreds, and adds the row for empty tanks', () => {
    expect(part('fuelMoments', 'Fuel (lb),Moment/100\n670,1200\n67,103')).toEqual([
      { fuelLb: 0, momentLbIn: 0 },
      { fuelLb: 67, momentLbIn: 10_300 },
      { fuelLb: 670, momentLbIn: 120_000 },
    ]);
  });

  it.each([
    ['envelope', ENVELOPE.replace('185', ''), /row 2, column B must not be blank/],
    ['envelope', ENVELOPE.replace('185', '285'), /Forward limit is greater than Aft limit/],
    ['envelope', 'Weight,Fwd,Aft\n12500,185,196', /at least two rows/],
    [
      'limits',
      'Ramp,Takeoff,Landing,Zero fuel,Usable fuel\n12500,14000,12500,11000,3645',
      /Takeoff weight is greater than Ramp/,
    ],
  ])('refuses an impossible %s (%#)', (kind, text, message) => {
    expect(refusal(text, { kind, variant: 'B' })).toMatch(message);
  });
});

describe('an export', () => {
  const file = openTableFile(TAKEOFF_CSV).data;

  it('keeps the words of the pilot as text in any spreadsheet', () => {
    const set = { name: '=SUM(A1);@x,-y\t+z\n=1', revision: '"+1"' };
    const text = exportTable(file, { ...gridFrom(TAKEOFF_CSV), conditions: ['a;=b'] }, { set });
    for (const delimiter of [',', ';', '\t']) {
      const cells = Papa.parse(text, { delimiter }).data.flat();
      expect(cells.filter((cell) => /^\s*([=+@]|-\D)/.test(cell))).toEqual([]);
    }
    expect(openTableFile(text).data.manual.revision).toBe('"+1"');
  });

  it('of a renamed set names the new revision on every table', () => {
    const set = renamed(withGrid(SET, file, gridFrom(TAKEOFF_CSV)), { name: 'POH', revision: '2' });
    expect(set.tables[0].source).toEqual({ kind: 'imported', name: 'POH', revision: '2' });
  });
});
