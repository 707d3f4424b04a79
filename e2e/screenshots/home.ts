import type { ScreenSpec } from './types';

export const homeScreens: ScreenSpec[] = [];
