import { defineScreen, type ScreenSpec } from '../../navigation/routes.ts';
import { SyncScreen } from './sync-screen.tsx';

export const syncScreens: ScreenSpec[] = [
  defineScreen({ name: 'Sync', path: 'sync', title: 'Sync', component: SyncScreen }),
];
