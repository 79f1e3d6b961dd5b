import type { ScreenSpec } from '../../navigation/routes.ts';

export const syncScreens: ScreenSpec[] = [];
