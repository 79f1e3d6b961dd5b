import { render, screen } from '@testing-library/react-native';
import { bundledCycle } from '@turboprop/bundled-data';
import { useState } from 'react';
import { Provider } from 'react-redux';
import { AirportPicker } from '../screens/airports/airport-picker.tsx';
import { RunwayChooser } from '../screens/airports/runway-chooser.tsx';
import { WaypointSheet } from '../screens/airports/waypoint-sheet.tsx';
import { createAppStore } from '../store/store.ts';
import { ThemeProvider } from '../shell/theme-provider.tsx';
import { tap, type } from './support/render-app.tsx';

const show = (content) =>
  render(
    <Provider store={createAppStore()}>
      <ThemeProvider>{content}</ThemeProvider>
    </Provider>,
  );

function Arrival() {
  const [airport, setAirport] = useState();
  const [value, onChange] = useState();
  return (
    <>
      <AirportPicker label="Destination" value={airport} onChange={setAirport} />
      {airport && <RunwayChooser label="Runway" use="landing" {...{ airport, value, onChange }} />}
    </>
  );
}

it('finds an airport by name, and lets the pilot correct its runway', async () => {
  show(<Arrival />);
  await tap(/^Destination/);
  await type('Airport code or name', 'qqqq');
  await screen.findByText(/^Nothing matches/);
  await type('Airport code or name', 'aspen');
  await tap(/^KASE/);
  await tap('Runway 33', 'radio');
  expect(screen.getByLabelText('Landing distance available: 7,006 ft')).toBeTruthy();
  expect(screen.getByLabelText('Slope: 2.0 % downhill')).toBeTruthy();

  await tap(/^Correct these figures/);
  await type(/^Landing distance available[^:]*$/, '');
  expect(screen.getByRole('button', { name: 'Use these figures' })).toBeDisabled();
  await type(/^Landing distance available[^:]*$/, '5,500');
  await type(/^Slope[^:]*$/, '');
  await tap('Use these figures');
  expect(screen.getByLabelText('Landing distance available: 5,500 ft')).toBeTruthy();
  expect(screen.getByLabelText('Slope: Unknown')).toBeTruthy();

  await tap('Use the database’s');
  expect(screen.getByLabelText('Landing distance available: 7,006 ft')).toBeTruthy();
});

it('asks for an elevation that the database lacks', async () => {
  const navdata = await bundledCycle.navdata();
  const { icao } = navdata.search('airport', 20_000).find(({ elevFt }) => elevFt === null);
  show(<Arrival />);
  await tap(/^Destination/);
  await type('Airport code or name', icao);
  await tap(new RegExp(`^${icao} `));
  await tap('Use this airport');
  expect(screen.getByText('Enter a number')).toBeTruthy();
  await type(/^Field elevation/, '4,200');
  await tap('Use this airport');
  expect(screen.getByText(/elevation 4,200 ft/)).toBeTruthy();
});

it('takes typed coordinates as a waypoint', async () => {
  const onPick = jest.fn();
  show(<WaypointSheet near={{ lat: 41, lon: -72.9 }} onPick={onPick} onClose={() => {}} />);
  await type('Navaid, airport or coordinates', 'n41 30 w72 54');
  await tap(/30 nm from the last point/);
  expect(onPick).toHaveBeenCalledWith({ lat: 41.5, lon: -72.9, name: 'N41°30.0′ W072°54.0′' });
});
