import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { PaperProvider } from 'react-native-paper';
import { Action, IconAction } from '../components/action.tsx';
import { Choice, Toggle } from '../components/choice.tsx';
import { ListRow } from '../components/list-row.tsx';
import { lightTheme } from '../theme/theme.ts';

let now = 0;
beforeEach(() => void (now += 10_000));

const show = (ui) => render(<PaperProvider theme={lightTheme}>{ui}</PaperProvider>);
function touch(target, afterMs, pageY = 300) {
  now += afterMs;
  fireEvent.press(target, { nativeEvent: { pageX: 100, pageY, timestamp: now } });
}

test.each([
  ['button', (press) => <Action label="It" onPress={press} />],
  ['button', (press) => <IconAction label="It" icon="close" onPress={press} />],
  ['button', (press) => <ListRow title="It" onPress={press} />],
  ['switch', (press) => <Toggle label="It" value onChange={press} />],
  [
    'radio',
    (press) => <Choice label="Of" options={[{ value: 1, label: 'It' }]} onChange={press} />,
  ],
])('a double tap on a %s counts once, and a later tap counts again', (role, control) => {
  const press = jest.fn();
  show(control(press));
  const target = screen.getByRole(role, { name: 'It' });
  touch(target, 0);
  touch(target, 180, 306);
  expect(press).toHaveBeenCalledTimes(1);
  touch(target, 500);
  expect(press).toHaveBeenCalledTimes(2);
});

function Waypoints() {
  const [names, setNames] = useState(['DAG', 'HEC', 'GFS']);
  return names.map((name) => (
    <Action key={name} label={name} onPress={() => setNames(names.filter((n) => n !== name))} />
  ));
}

test('the second tap spares what took the first control’s place, but a tap elsewhere counts', () => {
  show(<Waypoints />);
  touch(screen.getByText('DAG'), 0);
  touch(screen.getByText('HEC'), 150);
  touch(screen.getByText('GFS'), 100, 348);
  expect(screen.getAllByRole('button')).toHaveLength(1);
  expect(screen.getByText('HEC')).toBeTruthy();
});

test('a screen reader’s presses, which have no place, all count', () => {
  const press = jest.fn();
  show(<Action label="It" onPress={press} />);
  fireEvent.press(screen.getByText('It'), { nativeEvent: {} });
  fireEvent.press(screen.getByText('It'), { nativeEvent: {} });
  expect(press).toHaveBeenCalledTimes(2);
});
