import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

/**
 * Every screen and its parameters, which are plain strings so that they fit in a link. These are
 * the ways into each feature; a feature adds its other screens in its own routes.ts.
 */
export interface Routes {
  Home: undefined;
  SignIn: undefined;
  Settings: undefined;
  Subscription: undefined;
  Sync: undefined;
  TableSets: undefined;
  FuelPolicy: undefined;
  AircraftList: undefined;
  AircraftEditor: { id?: string } | undefined;
  WeightBalance: { configId?: string } | undefined;
  Calculators: undefined;
  /** With `planId`, it opens in flight on that plan's route and weather. */
  BestAltitude: { planId?: string } | undefined;
  Plans: undefined;
  Reports: undefined;
  Report: { id: string };
}

export type RouteParams = { [Name in keyof Routes]: Routes[Name] };

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<RouteParams, Name>;

/** What the paywall says about a tool that needs the subscription. */
export interface LockedTool {
  title: string;
  description: string;
}

export interface ScreenSpec<Name extends keyof Routes = keyof Routes> {
  name: Name;
  /** The link to the screen, under /app/. */
  path: string;
  title: string;
  component: ComponentType<ScreenProps<Name>>;
  /** The subscription gate stands before the screen whenever this names a tool. */
  lock?(params: Routes[Name]): LockedTool | undefined;
  /** Opens without an account. */
  open?: boolean;
}

export const defineScreen = <Name extends keyof Routes>(spec: ScreenSpec<Name>) =>
  spec as unknown as ScreenSpec;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation is typed
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- as above
    interface RootParamList extends RouteParams {}
  }
}
