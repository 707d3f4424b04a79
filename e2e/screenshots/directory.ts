import type { ScreenSpec } from './types';

export const directoryScreens: ScreenSpec[] = [];
