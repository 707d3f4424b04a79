import type { ScreenSpec } from './types';

export const settingsScreens: ScreenSpec[] = [];
