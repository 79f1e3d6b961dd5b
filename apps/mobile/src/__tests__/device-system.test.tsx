import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { SETTINGS_ID } from '@turboprop/domain';
import { DeviceEventEmitter, Modal, Platform } from 'react-native';
import { changeDevice, renderApp, tap, type } from './support/render-app.tsx';

/** Android gives Back to an open modal's own window, and otherwise to the app. iOS has the header's. */
async function goBack() {
  if (Platform.OS === 'ios') return tap('Back');
  const modal = screen.UNSAFE_queryByType(Modal);
  await act(async () =>
    modal ? modal.props.onRequestClose() : DeviceEventEmitter.emit('hardwareBackPress'),
  );
}

test('Back asks before it drops typed text, and dismissing the question keeps it', async () => {
  await renderApp();
  await tap('Add your first aircraft');
  await type('Name', 'Half typed');
  await goBack();
  await screen.findByText('Discard your edits?');
  if (Platform.OS === 'android') await goBack();
  else await act(async () => fireEvent(screen.getByText('Discard'), 'accessibilityEscape'));
  expect(screen.queryByText('Discard your edits?')).toBeNull();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Half typed');

  await goBack();
  await tap('Discard');
  expect(await screen.findByRole('button', { name: /^Plan Flight/ })).toBeOnTheScreen();
});

test('an edit made without a network is sent when the network returns', async () => {
  const api = await renderApp({ path: 'settings' });
  await changeDevice({ online: false });
  await tap('kg', 'radio');
  await goBack();
  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  expect(api.stored.settings.get(SETTINGS_ID)?.units.weight).not.toBe('kg');

  await changeDevice({ online: true });
  await waitFor(() => expect(api.stored.settings.get(SETTINGS_ID).units.weight).toBe('kg'));
  expect(screen.queryByText('Offline')).toBeNull();
});

test('a date picker gives the local day that was chosen, and a cancelled one changes nothing', async () => {
  await renderApp();
  await tap('Add your first aircraft');
  await tap(/^Weighing date/);
  const picker = () => screen.getByTestId('weighing-date-picker');
  await act(async () => fireEvent(picker(), 'valueChange', {}, new Date(2025, 2, 9, 23, 30)));
  if (Platform.OS === 'android') await tap(/^Weighing date/);
  await act(async () => fireEvent(picker(), 'dismiss'));
  expect(screen.queryByTestId('weighing-date-picker')).toBeNull();
  expect(screen.getByRole('button', { name: 'Weighing date: 9 Mar 2025' })).toBeOnTheScreen();
});
