import { addFirstAircraft, enterLoad, loadSeat } from './support/aircraft.ts';
import { test } from './support/feed.ts';
import { expect } from './support/fixtures.ts';
import { acceptWeather, pickAirport } from './support/plan.ts';

const TAXI_LB = 100;
const TURNAROUND_MS = 45 * 60_000;

const poundsIn = (text) => Number(/([\d,]+)\slb/.exec(text)[1].replaceAll(',', ''));
const downToTen = (lb) => Math.floor(lb / 10) * 10;

/** From the cruise altitude step to the report, and the figures that the report gives. */
async function report(page, ui, title) {
  await ui.tap('Next');
  await ui.tap('Generate Report');
  await expect(ui.button('Share')).toBeVisible();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  const pounds = async (label) => poundsIn(await ui.figure(label).first().innerText());
  const times = await ui.text(/^\d.*\sUTC$/).allInnerTexts();
  const [etd, eta] = times.map((time) => Date.parse(time.replace(/\s/g, ' ')));
  const leg = {
    etd,
    eta,
    onBoardLb: await pounds('On board'),
    tripLb: await pounds('Trip fuel'),
    landsLb: await pounds('Fuel at landing'),
    takeoffLb: poundsIn(await ui.button(/^W&B/).innerText()),
  };
  expect(leg.landsLb).toBe(leg.onBoardLb - TAXI_LB - leg.tripLb);
  return { ...leg, zeroFuelLb: leg.takeoffLb + TAXI_LB - leg.onBoardLb };
}

async function expectUplift(ui, leg, inTanksLb) {
  await expect(ui.text(`${inTanksLb.toLocaleString('en-US')} lb in the tanks`)).toBeVisible();
  expect(poundsIn(await ui.figure('Uplift').innerText())).toBe(leg.onBoardLb - inTanksLb);
}

test('the people, the fuel and the time carry through a day of three legs', async ({
  page,
  pilot,
  ui,
}) => {
  await pilot.signIn();
  await addFirstAircraft(ui);
  await ui.tap('Back');

  await ui.tap(/^Best altitude/);
  await pickAirport(ui, 'Departure', 'KTEB');
  await pickAirport(ui, 'Destination', 'KBOS');
  await ui.type('Zero-fuel weight', '9400');
  await ui.tap('Use this weight');
  await expect(ui.figure('Level to file')).toBeVisible();
  await ui.tap('Make this a plan');
  await enterLoad(ui, { seats: { Pilot: 200, 'Seat 1L': 180 }, fields: { 'Wing lockers': 20 } });
  // The question scrolls away with the cabin, and leaves a phone room for the fields.
  await expect(ui.button('The load is entered')).not.toBeInViewport();
  await ui.tap('Next');
  await ui.tap(/^Add an alternate/);
  await ui.tap(/^KBED/);
  for (let step = 2; step < 5; step++) await ui.tap('Next');
  await ui.tap('Paste a briefing');
  const inAMinute = new Date(Date.now() + 60_000).toISOString().replace(/\D/g, '').slice(6, 12);
  await ui.type('Briefing text', `KTEB ${inAMinute}Z 00000KT 10SM CLR 31/10 A2975`);
  await ui.tap('Use this briefing');
  await expect(ui.figure('Altimeter').first()).toContainText('29.75');
  await acceptWeather(ui);
  await ui.tap('Load this');
  const first = await report(page, ui, 'KTEB to KBOS');
  expect(first.zeroFuelLb).toBe(9400);
  await expect(ui.button(/^Alternate/)).toContainText('KBED');

  const burnedLb = first.tripLb + 30;
  await ui.tap('Log this flight');
  await ui.type('Flight time', `0:${(first.eta - first.etd) / 60_000 + 2}`);
  await ui.type('Fuel burned', String(burnedLb));
  await ui.tap('Log this flight');
  await expect(ui.text('Flight logged')).toBeVisible();
  await ui.tap('Back');

  await ui.tap(/^Next leg/);
  await pickAirport(ui, 'Destination', 'KALB');
  for (let step = 2; step < 5; step++) await ui.tap('Next');
  await acceptWeather(ui);
  await expect(ui.text(/on board: too little/)).toBeVisible();
  await expect(ui.text('No level to file')).toBeHidden();
  await ui.tap('Step 1: Aircraft and load');
  await loadSeat(ui, 'Seat 2R', 220);
  await ui.tap('Step 6: Cruise altitude');
  await ui.tap('Load this');
  const second = await report(page, ui, 'KBOS to KALB');
  expect(second.zeroFuelLb).toBe(9620);
  await expectUplift(ui, second, downToTen(first.onBoardLb - TAXI_LB - burnedLb));

  await ui.tap(/^Return/);
  await ui.tap('Next');
  await acceptWeather(ui);
  await ui.tap('Load this');
  const third = await report(page, ui, 'KALB to KBOS');
  expect(third.zeroFuelLb).toBe(9620);
  await expectUplift(ui, third, downToTen(second.landsLb));

  // A landing is shown to the nearest minute, and the next departure is never early.
  for (const [last, next] of [
    [first, second],
    [second, third],
  ])
    expect([0, 60_000]).toContain(next.etd - last.eta - TURNAROUND_MS);
});
