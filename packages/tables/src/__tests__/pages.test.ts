import { isaTempC } from '@turboprop/aero';
import { describe, expect, it } from 'vitest';
import { openTableFile, questionsOf } from '../own/index.ts';
import { chartFrom, gridFrom, read } from './own-helpers.ts';

// The figures are invented.
const TAKEOFF = { kind: 'takeoff', variant: 'B', flaps: 'up', antiIce: false };
const LANDING = { kind: 'landing', variant: 'B', flaps: 'down' };
const CRUISE = { kind: 'cruise', variant: 'B', mode: 'normal', antiIce: false };
const refusal = (...args) => read(...args).error?.message;
const messages = (...args) =>
  read(...args)
    .data.findings.map(({ message }) => message)
    .join('\n');

describe("a page's title", () => {
  const valuesOf = (name, ...args) => gridFrom(...args).axes.find((axis) => axis.name === name);
  const cruise = (title) => `${title}\nAltitude,Fuel flow,TAS\n20000,640,269\n22000,592,268`;
  const runway = 'Altitude \\ OAT,0,20\n0,3110,3470\n2000,3500,3900';
  const higher = '4000,3300,3700\n6000,3600,4100';

  it.each([
    ['ISA plus 20', 20],
    ['ISA minus 10', -10],
    ['Normal cruise ISA (+20 C)', 20],
    ['Cruise at ISA—10', -10],
    ['Cruise at ISA +7.5', 7.5],
    ['ISA_M10', -10],
    ['Normal cruise - ISA - 12000 lb', 0],
    ['Normal cruise - ISA - 1700 RPM', 0],
  ])('%s is for an ISA deviation of %d', (title, deviation) => {
    expect(valuesOf('isaDevC', cruise(title), CRUISE).values).toEqual([deviation]);
  });

  it('gives no deviation where its sign is lost', () => {
    expect(refusal(cruise('ISA 20'), CRUISE)).toContain('no column "ISA deviation');
  });

  it('keeps the sign of an altitude, and reads one of a few hundred feet', () => {
    const text =
      'Pressure altitude -1000 ft\nWeight \\ OAT,0,20\n12500,3000,3300\nAltitude 500 ft\n12500,3100,3400\nTakeoff - 4000 ft\n12500,3900,4500';
    expect(valuesOf('pressureAltitudeFt', text, TAKEOFF).values).toEqual([-1000, 500, 4000]);
  });

  it('never lends its weight to a page that speaks of another', () => {
    const twoPages = (title) => `Weight 12500 lb\n${runway}\n${title}\n${higher}`;
    expect(refusal(twoPages('Weight 11000'), TAKEOFF)).toContain('no column "Weight');
    expect(valuesOf('weightLb', twoPages('Weight 11000 lb (4990 kg)'), TAKEOFF).values).toEqual([
      11_000, 12_500,
    ]);
  });

  it('serves lighter weights only where it says so', () => {
    const weightOf = (title) => valuesOf('weightLb', `${title}\n${runway}`, TAKEOFF);
    expect(weightOf('# Valid up to 12,500 lb').useFirstBelow).toBe(true);
    expect(weightOf('Weight 12500 lb or less').useFirstBelow).toBe(true);
    expect(weightOf('Weight 12500 lb').useFirstBelow).toBeUndefined();
  });

  it.each(['Accelerate-stop distance', 'Flaps 14°', 'With takeoff flaps'])(
    '"%s" on a second page is refused',
    (title) => {
      const text = `Field length at 12500 lb\n${runway}\n${title}\n${higher}`;
      expect(refusal(text, TAKEOFF)).toMatch(/^Row 5 says .* different files or sheets/);
    },
  );

  it('tells a landing with reverse from one without', () => {
    const page = (words) =>
      `Landing distance ${words} propeller reversing\nAltitude,OAT,Landing distance\n0,0,1900\n0,20,2000`;
    const kindOf = (text) => openTableFile(text, { variant: 'B', flaps: 'down' }).data.kind;
    expect([kindOf(page('with')), kindOf(page('without'))]).toEqual(['landingReverse', 'landing']);
    expect(messages(page('with'), LANDING)).toContain('this import is for "Landing distance"');
    expect(messages(page('without'), LANDING)).not.toContain('this import is for');
  });
});

it('answers on the outermost ISA pages, although their OATs are rounded', () => {
  const grid = gridFrom(
    'Altitude,OAT,Fuel flow,TAS\n20000,-35,740,279\n22000,-39,692,278\n20000,-15,664,273\n22000,-19,622,271',
    CRUISE,
  );
  const read = (isaDevC) => chartFrom(CRUISE, grid).lookUp({ pressureAltitudeFt: 21_000, isaDevC });
  expect(read(10).data.values).toMatchObject({ tasKt: 272, fuelFlowLbPerHr: 643 });
  expect([read(-10).success, read(10.1).success, read(-11).success]).toEqual([true, false, false]);
  expect(grid.data).not.toContain(null);
});

it('reads a cruise page with speeds for each weight, and one torque and fuel flow for all', () => {
  const grid = gridFrom(
    `ISA +10
Altitude,OAT,Torque (%),Fuel flow per engine (lb/h),Total fuel flow (lb/h),IAS @ 12000 lb,TAS @ 12000 lb,IAS @ 11000 lb,TAS @ 11000 lb
20000,-15,80,332,664,196,273,198,276
22000,-19,76,311,622,188,271,190,274`,
    CRUISE,
  );
  const at = { pressureAltitudeFt: 21_000, isaDevC: 10, weightLb: 11_500 };
  expect(chartFrom(CRUISE, grid).lookUp(at).data.values).toEqual({
    tasKt: 273.5,
    iasKt: 193,
    torquePct: 78,
    fuelFlowLbPerHr: 643,
  });
});

describe('several figures under each temperature', () => {
  const body =
    '12500,SL,1600,2700,1700,2900\n12500,4000,1900,3100,2000,3300\n11000,SL,1500,2500,1600,2700\n11000,4000,1800,2900,1900,3100';
  const clean = gridFrom(
    `Weight,Altitude,0 °C roll,0 °C over 50 ft,20 °C roll,20 °C over 50 ft\n${body}`,
    LANDING,
  );

  it('are read each under its own', () => {
    const at = { pressureAltitudeFt: 2000, oatC: 10, weightLb: 12_500 };
    expect(chartFrom(LANDING, clean).lookUp(at).data.values).toEqual({
      distanceFt: 3000,
      groundRollFt: 1800,
    });
  });

  const merged = body.replaceAll(/^\d+(,4000)/gm, '$1');
  it.each(
    Object.entries({
      'the temperature after the figure': `Weight,Altitude,Roll at 0 C,Distance at 0 C,Roll at 20 C,Distance at 20 C\n${body}`,
      'temperatures merged above': `,,0 °C,,20 °C,\nWeight,Altitude,Ground roll,Over 50 ft,Ground roll,Over 50 ft\n${body}`,
      'the axes merged down the header': `Weight,Altitude,0 °C,,20 °C,\n,,Roll,50 ft,Roll,50 ft\n${body}`,
      'three rows of header':
        `Weight,Pressure,OAT (°C),,,\n(lb),altitude,0,,20,\n,(ft),Roll,Total,Roll,Total\n${body}`.replaceAll(
          'Total',
          'Total distance',
        ),
      'the weight merged down the page': `Weight,Altitude,0 °C,,20 °C,\n,,Roll,50 ft,Roll,50 ft\n${merged}`,
      'a page for each weight': body
        .split('\n')
        .map(
          (row, index) =>
            `${index % 2 ? '' : `Landing at ${row.slice(0, 2)},${row.slice(2, 5)} lb\n,0 °C,,20 °C,\nAltitude,Roll,50 ft,Roll,50 ft\n`}${row.slice(6)}`,
        )
        .join('\n'),
    }),
  )('are the same with %s', (_, text) => expect(gridFrom(text, LANDING)).toEqual(clean));

  it('may have the figures above and the temperatures below', () => {
    const rows = body.replaceAll(/(\d+),(\d+),(\d+),(\d+)$/gm, '$1,$3,$2,$4');
    expect(
      gridFrom(
        `Weight,Altitude,Ground roll,,Over 50 ft,\n,,0 °C,20 °C,0 °C,20 °C\n${rows}`,
        LANDING,
      ),
    ).toEqual(clean);
  });

  it('never takes an unnamed grid for the distance, since it could be the roll', () => {
    const grid = 'Weight,Altitude \\ OAT,0,20\n12500,0,1600,1700';
    expect(refusal(grid, LANDING)).toMatch(/needs a column "Figure"/);
    expect(gridFrom(grid, LANDING, undefined, { Cells: 'Landing distance (ft)' }).outputs).toEqual([
      'distanceFt',
    ]);
    expect(refusal(grid, LANDING, undefined, { Cells: 'Ground roll (ft)' })).toMatch(
      /no figures for Landing distance/,
    );
  });
});

describe('altitudes with temperatures of their own', () => {
  const rows = (altitude, oats, ft) =>
    oats.map((oat, index) => `${altitude},12500,${oat},${ft[index]}`).join('\n');
  const text = `Altitude,Weight,OAT,Field length\n${rows(0, [0, 15, 30], [4000, 4300, 5200])}\n${rows(2000, [-10, 11, 20], [4400, 4820, 5000])}`;
  const at = (source, pressureAltitudeFt, oatC) =>
    chartFrom(TAKEOFF, gridFrom(source, TAKEOFF)).lookUp({
      pressureAltitudeFt,
      oatC,
      weightLb: 12_500,
    });

  it('are read along each altitude first, and never past its own ends', () => {
    expect(at(text, 0, 12).data.values.fieldLengthFt).toBeCloseTo(4240, 6);
    expect(at(text, 500, 18).data.values.fieldLengthFt).toBeCloseTo(0.75 * 4480 + 0.25 * 4960, 6);
    expect(at(text, 0, 25).success).toBe(true);
    expect([at(text, 1000, 25).success, at(text, 1000, -5).success]).toEqual([false, false]);
  });

  it('may each have a header', () => {
    const pages =
      'Altitude,Weight \\ OAT,0,15,30\n0,12500,4000,4300,5200\nAltitude,Weight \\ OAT,-10,11,20\n2000,12500,4400,4820,5000';
    expect(gridFrom(pages, TAKEOFF)).toEqual(gridFrom(text, TAKEOFF));
  });

  it('keep a blank that was typed', () => {
    expect(at(text.replace('4300', '-'), 0, 12).success).toBe(false);
  });

  const page = (deviation) =>
    [10_000, 14_000]
      .map(
        (ft) =>
          `${ft},${Math.round(isaTempC(ft)) + deviation},300,600,${250 + ft / 1000 - deviation / 5}`,
      )
      .join('\n');
  const HEADER = 'Altitude,OAT,Fuel flow per engine (lb/h),Total fuel flow (lb/h),TAS';

  it('line up by ISA when they are ISA pages, each figure staying at its own OAT', () => {
    const grid = gridFrom([HEADER, ...[-10, 0, 10].map(page)].join('\n'), CRUISE);
    const chart = chartFrom(CRUISE, grid);
    expect(chart.lookUp({ pressureAltitudeFt: 14_000, oatC: -13 }).data.values).toMatchObject({
      tasKt: 264,
      fuelFlowLbPerHr: 600,
    });
    expect(
      chart.lookUp({ pressureAltitudeFt: 12_000, isaDevC: -10 }).data.values.tasKt,
    ).toBeCloseTo(264, 0);
  });

  it('take the ISA deviation from the titles, where they give it', () => {
    const { axes } = gridFrom(`ISA\n${HEADER}\n${page(0)}\nISA + 10 °C\n${page(10)}`, CRUISE);
    expect(axes[1]).toEqual({ name: 'isaDevC', values: [0, 10] });
  });

  it('say when the two fuel flows disagree', () => {
    expect(messages(`${HEADER}\n${page(0).replace('300', '330')}`, CRUISE)).toContain(
      'Row 2: the two fuel flows do not agree',
    );
  });
});

describe('a page for one weight', () => {
  const page = 'Altitude \\ OAT,0,20\n0,3000,3400\n4000,3800,4200';
  const at = (grid, weightLb) =>
    chartFrom(TAKEOFF, grid).lookUp({ pressureAltitudeFt: 0, oatC: 10, weightLb });

  it.each([
    ['its title', `Takeoff, 12,500 lb\n${page}`],
    ['a line of its own', `Weight (lb),12500\n${page}`],
    ['the pilot', page, { 'Weight (lb)': '12500' }],
  ])('takes its weight from %s, and answers for no other', (_, text, answers) => {
    const grid = gridFrom(text, TAKEOFF, undefined, answers);
    expect(at(grid, 12_500).data.values.fieldLengthFt).toBe(3200);
    expect(at(grid, 11_000).error.detail).toContain('is for 12,500 lb only');
  });

  it("serves for lighter weights by the manual's note, and never for heavier", () => {
    const grid = gridFrom(
      `# Weight: 12,500 lb\n# Below the chart use first: Weight\n${page}`,
      TAKEOFF,
    );
    expect(at(grid, 11_000).data).toMatchObject({ heldAxes: ['weightLb'] });
    expect(at(grid, 12_501).success).toBe(false);
  });

  it('is asked for when nothing gives it, or a title gives two', () => {
    for (const title of ['', '11,000 lb and 12,500 lb\n']) {
      expect(refusal(title + page, TAKEOFF)).toMatch(/If the page is for one weight, say which/);
    }
  });
});

describe('a second page', () => {
  const page = (title, weight) => `${title}\nAltitude,Weight \\ OAT,0,20\n0,${weight},3000,3400\n`;

  it.each(['Takeoff - flaps approach', 'Takeoff, flaps approach', 'FLAPS 40%'])(
    'titled %j is never mixed in',
    (title) => {
      for (const first of ['Takeoff, flaps up', 'Takeoff']) {
        expect(refusal(page(first, 12_500) + page(title, 11_000), TAKEOFF)).toMatch(
          /^Row 4 says "flaps \w+%?", but this import is for "Flaps: up"/i,
        );
      }
    },
  );

  it('is caught with no header of its own too, and a footnote is not a title', () => {
    const first = page('Flaps up', 12_500);
    expect(refusal(`${first}Flaps approach\n0,11000,2800,3200`, TAKEOFF)).toMatch(/^Row 4 says/);
    expect(
      gridFrom(`${first}Add 5 % with anti-ice on\n0,11000,2800,3200`, TAKEOFF).data,
    ).toHaveLength(4);
  });
});

describe('a figure that is left out', () => {
  const grid = gridFrom('Altitude,ISA,TAS,Fuel flow\n0,0,240,900\n20000,0,280,700', CRUISE);

  it('is left out of the results, and keeps the others in their places', () => {
    const chart = chartFrom(CRUISE, grid);
    expect(chart.lookUp({ pressureAltitudeFt: 20_000, isaDevC: 0 }).data.values).toEqual({
      tasKt: 280,
      iasKt: expect.closeTo(207, 0),
      fuelFlowLbPerHr: 700,
    });
    const out = [];
    chart.reader(['pressureAltitudeFt', 'isaDevC', 'weightLb'])([0, 0, 11_000], out);
    expect(out).toEqual([240, 240, NaN, 900]);
  });

  it('may not be one that the table is for', () => {
    expect(refusal('Altitude,ISA,TAS\n0,0,240', CRUISE)).toMatch(/no column "Total fuel flow/);
  });
});

describe('headings that are not understood', () => {
  const answers = {
    'Column A': 'Pressure altitude (ft)',
    'Column B': 'Weight (kg)',
    'Column C': 'OAT (C)',
    'Column D': 'Field length (m)',
    'Column E': 'Leave out',
  };
  const rows = '0;5000;10;1000;1\n2000;5000;10;1100;2';

  it.each([`Start\nHöhe;Masse;Temperatur;Strecke;Nr\n${rows}`, rows])(
    'are asked about (%#)',
    (text) => {
      expect(read(text, TAKEOFF).success).toBe(false);
      const questions = questionsOf(openTableFile(text, TAKEOFF).data);
      expect(questions.map(({ label }) => label)).toEqual(Object.keys(answers));
      for (const { label, choices } of questions) expect(choices).toContain(answers[label]);
      const { data, axes } = gridFrom(text, TAKEOFF, undefined, answers);
      expect(data).toEqual([expect.closeTo(3280.84, 2), expect.closeTo(3608.92, 2)]);
      expect(axes[2].values[0]).toBeCloseTo(11_023.1, 1);
    },
  );

  it('can be said in the file, also for a grid', () => {
    const lines = '# Column A: Altitude\n# Column B: Weight\n# Across the top: OAT (F)\n';
    expect(gridFrom(`${lines}Höhe,Masse,32,68\n0,12500,3000,3400`, TAKEOFF).axes[1].values).toEqual(
      [0, 20],
    );
  });

  it("are refused in a pilot's words", () => {
    const text = 'Weight,V1,VR,V2\n12500,95,95,121';
    for (const chosen of [
      { variant: 'B' },
      { variant: 'B', kind: 'x' },
      { variant: 'B', kind: 'cruise' },
    ]) {
      expect(refusal(text, chosen)).not.toMatch(/[a-z][A-Z]/);
    }
  });
});
