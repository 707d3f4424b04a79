import type { ScreenSpec } from './types';

export const boardScreens: ScreenSpec[] = [];
