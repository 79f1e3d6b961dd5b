import type { ScreenSpec } from '../../navigation/routes.ts';

export const aircraftScreens: ScreenSpec[] = [];
