import type { ScreenSpec } from '../../navigation/routes.ts';

export const calculatorsScreens: ScreenSpec[] = [];
