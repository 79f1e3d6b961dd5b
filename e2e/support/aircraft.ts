import { randomUUID } from 'node:crypto';
import { createAircraft } from '@turboprop/calculators';
import { DEFAULT_SETTINGS } from '@turboprop/domain';
import { expect } from './fixtures.ts';

/** A variant A of 9,000 lb at 195 in, for `pilot.seed('aircraft', […])`. */
export const aircraftRecord = (changes = {}) =>
  createAircraft(
    {
      name: 'Test aircraft',
      variant: 'A',
      emptyWeightLb: 9000,
      emptyArmIn: 195,
      updatedAt: new Date().toISOString(),
      ...changes,
    },
    randomUUID,
  );

export async function seedActiveAircraft(pilot) {
  const aircraft = aircraftRecord();
  await pilot.seed('aircraft', [aircraft]);
  await pilot.seed('settings', [{ ...DEFAULT_SETTINGS, activeConfigId: aircraft.id }]);
}

/** Goes from Home with no aircraft to the list. The first aircraft becomes the active one. */
export async function addFirstAircraft(
  ui,
  { name = 'Test aircraft', variant = 'A', weight = '9,000', arm = '195', registration = '' } = {},
) {
  await ui.tap('Add your first aircraft');
  await ui.type('Name', name);
  await ui.type('Registration', registration);
  await ui.choose(`Variant ${variant}`);
  await ui.type('Basic empty weight', weight);
  await ui.type('Empty arm', arm);
  await ui.tap('Save');
  await expect(ui.button(`More for ${name}`)).toBeVisible();
}

export async function loadSeat(ui, seat, weight, arm = undefined) {
  await ui.tap(new RegExp(`^${seat}: `));
  await ui.type('Weight', String(weight));
  if (arm) await ui.type('Arm', String(arm));
  await ui.tap('Set weight');
}

/** Fills a load editor: `seats` by name, such as `Pilot` or `Seat 1L`, and `fields` by label. */
export async function enterLoad(
  ui,
  { seats = { Pilot: 200 }, fields = { 'Fuel on board': 2000 } } = {},
) {
  for (const [seat, weight] of Object.entries(seats)) await loadSeat(ui, seat, weight);
  for (const [label, figure] of Object.entries(fields)) await ui.type(label, String(figure));
}
