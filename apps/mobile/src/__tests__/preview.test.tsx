import { act, fireEvent, screen } from '@testing-library/react-native';
import { formatNumber, M_PER_FT } from '@turboprop/aero';
import { DEFAULT_SETTINGS, DISCLAIMER } from '@turboprop/domain';
import Constants from 'expo-constants';
import { NativeModules } from 'react-native';
import saved from '../../../../test-data/report-v1.json';
import { SideProfile } from '../components/side-profile.tsx';
import { changeDevice, renderApp, tap } from './support/render-app.tsx';

// The library's own stand-in for its native module. Its components run for real on top of it.
import '@rnmapbox/maps/setup-jest';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { extra: {} } },
}));

const report = { ...saved, labels: ['Modelled data', 'Sample weather'] };
const { points, stops } = report.profile;
const landing = points.at(-1);
const RELIEF = /^The route over the terrain in 3D/;

const open = (options = {}) =>
  renderApp({
    subscribed: false,
    records: { report: [report] },
    path: `preview/${report.id}`,
    ...options,
  });
const profileNm = () => screen.UNSAFE_getByType(SideProfile).props.position.nm;
const routeLine = () => screen.getByTestId('route-line').props.d;
const flownMin = () => parseInt(screen.getByText(/min flown$/).props.children[0]);
const slider = () => screen.getByLabelText('Flight time');
function scrubTo(share) {
  const { minimumValue, maximumValue } = slider().props;
  const value = minimumValue + share * (maximumValue - minimumValue);
  return act(async () => fireEvent(slider(), 'valueChange', value));
}
const drawn = (text) => screen.UNSAFE_queryAllByProps({ children: text }).length > 0;

/** Takes over the display's frames. The function that it returns lets them run for a while. */
function holdFrames() {
  const waiting = new Set();
  let now = 0;
  jest.spyOn(globalThis, 'requestAnimationFrame').mockImplementation((draw) => {
    waiting.add(draw);
    return draw;
  });
  jest.spyOn(globalThis, 'cancelAnimationFrame').mockImplementation((draw) => waiting.delete(draw));
  return (ms) =>
    act(async () => {
      for (const end = now + ms; now < end; now += 20) {
        const due = [...waiting];
        waiting.clear();
        due.forEach((draw) => draw(now));
      }
    });
}

describe('without a Mapbox token', () => {
  test('the preview is free, works offline, and carries the report’s labels', async () => {
    await open({ online: false, settings: { units: { ...DEFAULT_SETTINGS.units, weight: 'kg' } } });
    await screen.findByLabelText(RELIEF);
    for (const text of [...report.labels, report.title, DISCLAIMER]) screen.getByText(text);
    expect(drawn(stops[0].name)).toBe(true);
    const fuelKg = Math.floor(points[0].fuelRemainingLb * 0.45359237);
    screen.getByLabelText(`Fuel: ${formatNumber(fuelKg)} kg`);
    expect(screen.queryByText(/map did not load/)).toBeNull();
    expect(NativeModules.RNMBXModule.setAccessToken).not.toHaveBeenCalled();
  });

  test('play, pause, speed and scrubbing move the view and the side profile together', async () => {
    await open();
    await screen.findByLabelText(RELIEF);
    const atTakeoff = routeLine();
    const wait = holdFrames();

    await tap('Play');
    await wait(2000);
    expect(flownMin()).toBe(2);
    await tap('240×', 'radio');
    await wait(2000);
    await tap('Pause');
    await wait(2000);
    expect(flownMin()).toBe(10);
    expect(routeLine()).not.toBe(atTakeoff);
    const toGoNm = parseInt(screen.getByLabelText(/^To go/).props['aria-label'].slice(7));
    expect(profileNm()).toBeGreaterThan(0);
    expect(Math.abs(profileNm() + toGoNm - landing.nm)).toBeLessThan(1);

    await scrubTo(0.99);
    await tap('Play');
    await wait(2000);
    screen.getByLabelText('To go: 0 nm');
    expect(profileNm()).toBeCloseTo(landing.nm);
    expect(drawn(stops.at(-1).name)).toBe(true);
    await tap('Replay');
    await tap('Pause');
    expect(flownMin()).toBe(0);
  });

  test('the slider reaches the landing, and Replay sends its thumb back to the start', async () => {
    await open();
    await screen.findByRole('img', { name: RELIEF });
    holdFrames();
    await scrubTo(1);
    expect(profileNm()).toBeCloseTo(landing.nm, 6);
    await tap('Replay');
    expect(slider().props.value).toBe(slider().props.minimumValue);
  });

  test('a report that is gone says so', async () => {
    await open({ records: {} });
    await screen.findByText('Report not found');
  });
});

describe('with a Mapbox token', () => {
  // Both native modules have this event, and the stand-in does not.
  NativeModules.RNMBXModule.EventTypes.MapLoadingError = 'MapLoadingError';
  const mapbox = require('@rnmapbox/maps');
  const map = () => screen.UNSAFE_queryByType(mapbox.MapView);
  const part = (id) => screen.UNSAFE_getAllByProps({ id })[0].props;
  const tell = (event) => act(async () => map().props[event]());
  async function openMap() {
    await open();
    await screen.findByTestId('map');
    await act(async () =>
      fireEvent(screen.getByTestId('map'), 'layout', {
        nativeEvent: { layout: { width: 358, height: 300 } },
      }),
    );
  }

  beforeEach(() => void (Constants.expoConfig.extra.mapboxToken = 'pk.test'));

  test('the map has terrain and the route at its altitudes, and follows the playback', async () => {
    await openMap();
    await tell('onDidFinishLoadingStyle');
    expect(NativeModules.RNMBXModule.setAccessToken).toHaveBeenCalledWith('pk.test');
    expect(NativeModules.RNMBXModule.setTelemetryEnabled).toHaveBeenCalledWith(false);
    expect(screen.UNSAFE_getByType(mapbox.Terrain.type).props.sourceID).toBe('terrain');
    expect(part('route-aloft').style).toMatchObject({ lineElevationReference: 'sea' });
    expect(part('route').shape.features.map(({ properties }) => properties.toM)).toEqual(
      points.slice(1).map(({ altitudeFt }) => altitudeFt * M_PER_FT),
    );

    await scrubTo(1);
    const [lon, lat] = screen.UNSAFE_getByProps({ pitch: 68 }).props.centerCoordinate;
    expect([lon, lat]).toEqual([expect.closeTo(landing.lon), expect.closeTo(landing.lat)]);
    expect(screen.queryAllByLabelText(RELIEF).length).toBe(0);
  });

  test('when tiles fail, hang or go offline, the flight goes on over the bundled terrain', async () => {
    await openMap();
    await scrubTo(0.5);
    const halfway = profileNm();
    await tell('onMapLoadingError');
    await screen.findByLabelText(RELIEF);
    expect(profileNm()).toBe(halfway);

    const timers = jest.spyOn(globalThis, 'setTimeout');
    await tap('Retry');
    await screen.findByTestId('map');
    const [giveUp] = timers.mock.calls.find(([, ms]) => ms === 15_000);
    await act(async () => giveUp());
    await screen.findByLabelText(RELIEF);

    await tap('Retry');
    await screen.findByTestId('map');
    await changeDevice({ online: false });
    await screen.findByLabelText(RELIEF);
  });
});
