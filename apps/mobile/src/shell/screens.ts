import { aircraftScreens } from '../screens/aircraft/routes.ts';
import { bestAltitudeScreens } from '../screens/best-altitude/routes.ts';
import { calculatorsScreens } from '../screens/calculators/routes.ts';
import { cruiseAltitudeScreens } from '../screens/cruise-altitude/routes.ts';
import { fuelScreens } from '../screens/fuel/routes.ts';
import { HomeScreen } from '../screens/home/home-screen.tsx';
import { SignInScreen } from '../screens/onboarding/sign-in-screen.tsx';
import { planScreens } from '../screens/plan/routes.ts';
import { previewScreens } from '../screens/preview/routes.ts';
import { reportsScreens } from '../screens/reports/routes.ts';
import { SettingsScreen } from '../screens/settings/settings-screen.tsx';
import { SubscriptionScreen } from '../screens/subscription/paywall.tsx';
import { syncScreens } from '../screens/sync/routes.ts';
import { tableSetsScreens } from '../screens/table-sets/routes.ts';
import { defineScreen, type ScreenSpec } from '../navigation/routes.ts';

/** The first that a visitor may open is where the app starts. */
export const SCREENS: ScreenSpec[] = [
  defineScreen({ name: 'Home', path: '', title: 'Turboprop Planner', component: HomeScreen }),
  defineScreen({
    name: 'SignIn',
    path: 'sign-in',
    title: 'Sign in',
    component: SignInScreen,
    open: true,
  }),
  defineScreen({
    name: 'Settings',
    path: 'settings',
    title: 'Settings',
    component: SettingsScreen,
  }),
  defineScreen({
    name: 'Subscription',
    path: 'subscription',
    title: 'Subscription',
    component: SubscriptionScreen,
  }),
  ...aircraftScreens,
  ...calculatorsScreens,
  ...planScreens,
  ...fuelScreens,
  ...cruiseAltitudeScreens,
  ...bestAltitudeScreens,
  ...reportsScreens,
  ...previewScreens,
  ...tableSetsScreens,
  ...syncScreens,
];
