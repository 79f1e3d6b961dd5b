import { defineScreen, type ScreenSpec } from '../../navigation/routes.ts';
import { AircraftEditorScreen } from './editor/aircraft-editor-screen.tsx';
import { AircraftListScreen } from './list/aircraft-list-screen.tsx';
import { WeightBalanceScreen } from './load/weight-balance-screen.tsx';

export const aircraftScreens: ScreenSpec[] = [
  defineScreen({
    name: 'AircraftList',
    path: 'aircraft',
    title: 'Aircraft',
    component: AircraftListScreen,
  }),
  defineScreen({
    name: 'AircraftEditor',
    path: 'aircraft/edit',
    title: 'New aircraft',
    component: AircraftEditorScreen,
  }),
  defineScreen({
    name: 'WeightBalance',
    path: 'weight-balance',
    title: 'Weight and balance',
    component: WeightBalanceScreen,
    lock: () => ({
      title: 'Weight and balance',
      description:
        'Tap a seat, enter a weight, and see the load on the CG envelope, with a fix when it is out of limits.',
    }),
  }),
];
