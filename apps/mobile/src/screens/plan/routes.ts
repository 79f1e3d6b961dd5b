import { defineScreen, type ScreenSpec } from '../../navigation/routes.ts';
import { PlanScreen } from './plan-screen.tsx';
import { PlansScreen } from './plans-screen.tsx';

declare module '../../navigation/routes.ts' {
  interface Routes {
    Plan: { id: string; step?: string };
  }
}

const title = 'Plan Flight';
const lock = () => ({
  title,
  description:
    'Ranks every cruise altitude by time and fuel in the winds of the day, says why the best one wins, and puts every calculation into one flight report.',
});

export const planScreens: ScreenSpec[] = [
  defineScreen({ name: 'Plans', path: 'plans', title, component: PlansScreen, lock }),
  defineScreen({ name: 'Plan', path: 'plans/:id', title, component: PlanScreen, lock }),
];
