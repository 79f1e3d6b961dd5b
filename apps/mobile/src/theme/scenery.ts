import { useTheme } from 'react-native-paper';

export type Rgb = readonly [red: number, green: number, blue: number];

/** The colours of the 3D preview. */
export interface Scenery {
  sky: string;
  haze: string;
  sea: Rgb;
  shallows: Rgb;
  /** The ground's colour at each of these heights, in feet. */
  land: readonly (readonly [heightFt: number, colour: Rgb])[];
  route: string;
  aircraft: string;
  aircraftShade: string;
  outline: string;
}

const MARKS = { aircraft: '#ffffff', aircraftShade: '#c9d2e8', outline: '#14172b' };

const DAY: Scenery = {
  ...MARKS,
  sky: '#6ba5e7',
  haze: '#dceaf7',
  sea: [74, 138, 194],
  shallows: [126, 184, 216],
  land: [
    [0, [132, 172, 116]],
    [1_000, [158, 184, 120]],
    [3_000, [196, 192, 134]],
    [6_000, [190, 160, 116]],
    [9_500, [160, 140, 128]],
    [12_500, [240, 242, 248]],
  ],
  route: '#1759a8',
};

const DUSK: Scenery = {
  ...MARKS,
  sky: '#131a3c',
  haze: '#58608f',
  sea: [20, 42, 84],
  shallows: [34, 72, 116],
  land: [
    [0, [46, 82, 74]],
    [1_000, [62, 96, 76]],
    [3_000, [92, 104, 82]],
    [6_000, [112, 98, 88]],
    [9_500, [116, 108, 122]],
    [12_500, [186, 192, 218]],
  ],
  route: '#7ab4f7',
};

export const useScenery = (): Scenery => (useTheme().dark ? DUSK : DAY);
