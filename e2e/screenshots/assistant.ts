import type { ScreenSpec } from './types';

export const assistantScreens: ScreenSpec[] = [];
