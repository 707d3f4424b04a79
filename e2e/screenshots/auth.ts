import type { ScreenSpec } from './types';

export const authScreens: ScreenSpec[] = [];
