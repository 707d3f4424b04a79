import type { ScreenSpec } from './types';

export const noticesScreens: ScreenSpec[] = [];
