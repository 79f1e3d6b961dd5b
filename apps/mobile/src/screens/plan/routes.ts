import type { ScreenSpec } from '../../navigation/routes.ts';

export const planScreens: ScreenSpec[] = [];
