import { randomUUID } from 'node:crypto';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DEFAULT_SETTINGS } from '@turboprop/domain';
import { openRecordStore } from '@turboprop/sync';
import { Linking } from 'react-native';
import { App } from '../../app.tsx';
import { rememberDisclaimer, rememberSession } from '../../services/device.ts';
import { createLocalEntitlementService } from '../../services/entitlement.ts';
import { recordStorage } from '../../services/record-storage.ts';
import { TRIAL_ID } from '../../services/subscription-plans.ts';
import { mockDevice } from './device.ts';
import { PILOT, SESSION, standInApi } from './stand-in-api.ts';

/** A second view of the pilot's stored records, to seed them or to check what was saved. */
export const storedRecords = () =>
  openRecordStore({ storage: recordStorage, userId: PILOT.id, newId: randomUUID });

/** Starts the app on whatever the device holds, at a path under /app/. */
export async function launch(path = undefined) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(path ? `turboprop://app/${path}` : null);
  render(<App />);
  await act(async () => {});
}

/** Starts the whole app for a signed-in pilot. `records` is `{ aircraft: [config], … }`. */
export async function renderApp({
  subscribed = true,
  online = true,
  records = {},
  settings = undefined,
  path = undefined,
  api = standInApi(),
} = {}) {
  await rememberDisclaimer(new Date().toISOString());
  await rememberSession(SESSION);
  if (subscribed) {
    const subscription = createLocalEntitlementService(PILOT.id);
    await subscription.noteContact();
    await subscription.purchase(TRIAL_ID);
  }
  const seeds = {
    ...records,
    ...(settings && { settings: [{ ...DEFAULT_SETTINGS, ...settings }] }),
  };
  for (const [kind, list] of Object.entries(seeds)) {
    const saved = await storedRecords().saveMany(kind, list);
    if (!saved.success) throw new Error(`${kind}: ${saved.error.message}`);
  }
  mockDevice.online = online;
  await launch(path);
  return api;
}

/** Changes the phone around a running app: `{ online }`, `{ colorScheme }` or `{ url }`. */
export const changeDevice = (patch) => act(async () => mockDevice.change(patch));

export async function tap(name, role = 'button') {
  const target = await screen.findByRole(role, { name, disabled: false });
  await act(async () => void fireEvent.press(target));
}

export async function type(label, text) {
  // A choice may have the same name as the field that it brings up.
  const field = (await screen.findAllByLabelText(label)).find((node) => node.type === 'TextInput');
  await act(async () => void fireEvent.changeText(field, text));
}
