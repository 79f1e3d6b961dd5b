import { defineScreen, type ScreenSpec } from '../../navigation/routes.ts';
import { FuelPolicyScreen } from './fuel-policy-screen.tsx';

export const fuelScreens: ScreenSpec[] = [
  defineScreen({
    name: 'FuelPolicy',
    path: 'settings/fuel-policy',
    title: 'Fuel policy',
    component: FuelPolicyScreen,
  }),
];
