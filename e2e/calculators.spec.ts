import { DISCLAIMER, MODELLED_DATA } from '@turboprop/domain';
import { controls, expect, goOffline, test } from './support/fixtures.ts';

async function fill(ui, fields) {
  for (const [label, text] of Object.entries(fields)) await ui.type(label, text);
}

const open = (ui, title) => ui.tap(new RegExp(`^${title.replace('?', '\\?')} [A-Z]`));

test('acceptance 5: an OAT 10 °C above the chart is refused, with no result', async ({
  pilot,
  ui,
}) => {
  await pilot.signIn();
  await ui.tap('Calculators');
  await open(ui, 'Takeoff');
  await fill(ui, { 'Pressure altitude': '0', OAT: '15', Weight: '12,500' });
  await ui.tap('Calculate');
  await expect(ui.figure('Field length')).toBeInViewport();

  await expect(ui.text('Chart −54 to 52 °C')).toBeVisible();
  await ui.type('OAT', '62');
  await expect(ui.figure('Field length')).toBeHidden();
  await ui.tap('Calculate');
  await expect(ui.text('Outside charted data')).toBeInViewport();
  await expect(ui.figure('Field length')).toBeHidden();
});

test('acceptance 6: Landing Distance opens the paywall, and the converter is free', async ({
  pilot,
  ui,
}) => {
  await pilot.signIn({ trial: false });
  await ui.tap('Calculators');
  await open(ui, 'Landing Distance');
  await expect(ui.text('Unlock Landing Distance')).toBeVisible();
  await expect(ui.button('Calculate')).toBeHidden();

  await ui.tap('Back');
  await open(ui, 'Units Converter');
  await ui.choose('Fuel');
  await ui.choose('US gal');
  await ui.type('Value', '100');
  await ui.tap('Calculate');
  await expect(ui.text('670.0 lb')).toBeVisible();

  await ui.tap('Back');
  await open(ui, 'Landing Distance');
  await ui.tap('Start 14-day free trial');
  await expect(ui.button('Calculate')).toBeVisible();
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('acceptance 10: a climb is worked in airplane mode', async ({ page, pilot, ui }) => {
    await pilot.signIn();
    await goOffline(page);
    await page.reload();
    await ui.tap('Calculators');
    await open(ui, 'Climb');
    await fill(ui, {
      'From altitude': '0',
      'To altitude': '25000',
      'ISA deviation': '0',
      Weight: '15000',
    });
    await ui.tap('Calculate');
    await expect(ui.figure('Time')).toContainText(/1\d min/);
  });
});

test('an airport and a METAR fill a takeoff, and carry over to the landing', async ({
  page,
  pilot,
  ui,
}) => {
  await pilot.signIn();
  await ui.tap('Calculators');
  await open(ui, 'Takeoff');
  await ui.tap('Fill from an airport');
  await ui.type('Airport code or name', 'KTEB');
  await ui.tap(/^KTEB/);
  await ui.choose('24');
  await ui.tap('Fill from a METAR');
  await ui.type('METAR', 'KTEB 061551Z 23035KT 10SM CLR 10/M02 A3042');
  await ui.tap('Use this METAR');
  await ui.type('Weight', '14000');
  await ui.tap('Calculate');
  await expect(ui.text('Outside charted data').first()).toBeVisible();
  await ui.tap('Use the charted maximum');
  await expect(ui.figure('Field length')).toBeInViewport();
  await expect(ui.figure('Pressure altitude')).toContainText(/−4[45]\d\sft/);
  await expect(page.getByRole('img', { name: /^Runway \d/ })).toHaveCount(4);

  await ui.type('Runway for takeoff', '2000');
  await ui.type('Wind speed', '10');
  await ui.tap('Calculate');
  await expect(ui.text(/^Takeoff field length exceeds the 2,000\sft available/)).toBeInViewport();

  await ui.tap('Back');
  await open(ui, 'Landing Distance');
  await ui.tap('Calculate');
  await expect(ui.figure('Headwind')).toContainText(/(9|10)\skt/);
  await expect(ui.text(/exceeds/)).toBeHidden();
  await expect(ui.field('Varying from')).toBeHidden();

  await ui.tap('Forget this airport');
  await expect(ui.field('Runway for landing')).toHaveValue('');
  await ui.tap('Back');
  await open(ui, 'Takeoff');
  await expect(ui.field('Runway heading')).toHaveValue('');
});

test('a great circle runs between two airports', async ({ pilot, ui }) => {
  await pilot.signIn();
  await ui.tap('Calculators');
  await open(ui, 'Great Circle');
  for (const [end, code] of Object.entries({ Start: 'KTEB', End: 'KBOS' })) {
    await ui.tap(`${end} airport`);
    await ui.type('Airport code or name', code);
    await ui.tap(new RegExp(`^${code}`));
    await expect(ui.button(`${end}: ${code}`)).toBeVisible();
  }
  await ui.tap('Calculate');
  await expect(ui.figure('Distance')).toContainText(/16[45] nm/);
  await ui.type('End latitude', '40');
  await expect(ui.button('End airport')).toBeVisible();
});

const FIELD = { 'Pressure altitude': '2000', OAT: '20' };
const Weight = '12000';
const Speed = { 'Ground speed': '240' };

/** Every entry of the list: what to type, and the main figure that comes back. */
const TOUR = [
  ['Takeoff and Landing Card', { ...FIELD, Weight }, 'Return VREF', /\d kt/],
  ['Takeoff', {}, 'Field length', /0 ft/],
  ['What Can I Take?', {}, 'Maximum takeoff weight', '15,000 lb'],
  ['Maximum Torque', {}, 'Maximum torque', /\d %/],
  ['Climb', { 'To altitude': '12000', 'ISA deviation': '0' }, 'Time', /\d min/],
  ['Normal Cruise', {}, 'True airspeed', /\d kt/],
  ['Maximum Cruise', {}, 'True airspeed', /\d kt/],
  ['Maximum Range Cruise', {}, 'True airspeed', /\d kt/],
  ['Single-Engine Cruise', {}, 'True airspeed', /\d kt/],
  ['Holding', { 'Time in the hold': '30' }, 'Fuel required', /\d lb/],
  ['Cabin Altitude', { 'Pressure altitude': '25000' }, 'Cabin altitude', '5,610 ft'],
  ['Single-Engine Ceiling', {}, 'Ceiling', /00 ft/],
  ['Drift-Down', { 'Terrain height': '9000' }, 'Drift-down speed', '125 kt'],
  ['Stall Speed', { Bank: '60' }, 'Load factor', '2.00 g'],
  ['Descent', {}, 'Time', '15 min'],
  ['Landing Distance', {}, 'Distance from 50 ft', /0 ft/],
  ['Maximum Landing Weight', {}, 'Maximum landing weight', '15,000 lb'],
  ['Balked Landing', {}, 'Gradient', /\d %/],
  ['Approach Climb Gradient', {}, 'Gradient', /\d %/],
  [
    'Pressure Controller',
    { 'Field elevation': '9', 'Altimeter setting': '30,42' },
    'Set cabin altitude',
    '51 ft',
  ],
  ['Pressure Altitude', {}, 'Pressure altitude', '−449 ft'],
  ['ISA Deviation', { 'Pressure altitude': '28000', 'ISA deviation': '10.5' }, 'OAT', '−30.0 °C'],
  ['Density Altitude', { OAT: '-5' }, 'Density altitude', '−3,044 ft'],
  ['CAS, TAS and Mach', { 'Calibrated airspeed': '195' }, 'True airspeed', '308 kt'],
  [
    'Static Temperature',
    { 'Indicated OAT': '-20', 'Calibrated airspeed': '195' },
    'Static OAT',
    '−32.3 °C',
  ],
  [
    'Runway Wind',
    { 'Runway heading': '340', 'Wind from': '10', 'Wind speed': '20' },
    'Crosswind',
    '10 kt',
  ],
  [
    'Wind Triangle',
    { Course: '76', 'True airspeed': '300', 'Wind from': '290', 'Wind speed': '85' },
    'Heading',
    '067°',
  ],
  ['Time, Speed, Distance and Fuel', { Distance: '300', ...Speed }, 'Time', '1 h 15 min'],
  ['Gradient', { Gradient: '200' }, 'Vertical speed', '800 ft/min'],
  ['Top of Descent', { 'To altitude': '18000' }, 'Start down at', '32 nm'],
  [
    'Great Circle',
    {
      'Start latitude': '40.8501',
      'Start longitude': '-74.0608',
      'End latitude': '42.3643',
      'End longitude': '-71.0052',
    },
    'Distance',
    '165 nm',
  ],
  ['Fuel Order', { 'Fuel required': '2000', 'Fuel on board': '660' }, 'Order', '200 US gal'],
  [
    'Weight Shift',
    { 'Present CG': '209', 'From arm': '359', 'To arm': '159', 'Weight moved': '120' },
    'New CG',
    '207.00 in',
  ],
];

test('every calculator opens from the list, answers, and shows its working', async ({
  page,
  pilot,
  ui,
}) => {
  test.slow();
  await pilot.signIn();
  await ui.tap('Calculators');
  for (const [title, fields, label, figure] of TOUR) {
    await test.step(title, async () => {
      await open(ui, title);
      await fill(ui, fields);
      await ui.tap('Calculate');
      await expect(ui.figure(label).first()).toContainText(figure);
      await ui.tap('Show the working');
      await expect(page.getByRole('heading', { name: /^1\. / })).toBeVisible();
      await expect(ui.text(DISCLAIMER)).toBeVisible();
      await ui.tap('Back');
    });
  }
});

test('a saved result syncs, and stays readable on a device with no subscription', async ({
  browser,
  page,
  pilot,
  ui,
}) => {
  await pilot.signIn();
  await ui.tap('Calculators');
  await open(ui, 'Stall Speed');
  await ui.type('Weight', '12000');
  await ui.tap('Calculate');
  const figure = await ui.figure('Stall speed').innerText();
  const synced = page.waitForResponse(
    (reply) => reply.url().includes('/calculations?') && reply.request().method() === 'PUT',
  );
  await ui.tap('Save to history');
  await synced;
  await page.goto('/app/subscription');
  await ui.tap(/^Simulated store/);
  const ended = page.waitForResponse(/\/receipts\?seen/);
  await ui.tap('End my access now');
  await ended;

  const second = await browser.newPage();
  const other = controls(second);
  await second.goto(await pilot.newLink());
  await other.tap('I understand');
  await other.tap('Continue');
  await other.tap('Calculators');
  await open(other, 'History');
  await open(other, 'Stall Speed');
  await expect(other.figure('Stall speed')).toHaveText(figure, { useInnerText: true });
  await expect(other.text(MODELLED_DATA)).toBeVisible();
  await other.tap('Reopen with these inputs');
  await expect(other.text('Unlock Stall Speed')).toBeVisible();
  await second.close();
});
