import type { ScreenSpec } from './types';

export const adminScreens: ScreenSpec[] = [];
