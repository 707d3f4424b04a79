import type { ScreenSpec } from './types';

export const votesScreens: ScreenSpec[] = [];
