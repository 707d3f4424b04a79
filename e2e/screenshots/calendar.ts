import type { ScreenSpec } from './types';

export const calendarScreens: ScreenSpec[] = [];
