import { defineScreen, type ScreenSpec } from '../../navigation/routes.ts';
import { BestAltitudeScreen } from './best-altitude-screen.tsx';

const title = 'Best altitude';

export const bestAltitudeScreens: ScreenSpec[] = [
  defineScreen({
    name: 'BestAltitude',
    path: 'best-altitude',
    title,
    component: BestAltitudeScreen,
    lock: () => ({
      title,
      description:
        'Two airports give the level to file, in the winds of the day. In flight and offline, it says whether to stay, climb or descend.',
    }),
  }),
];
