import type { ScreenSpec } from '../../navigation/routes.ts';

export const tableSetsScreens: ScreenSpec[] = [];
