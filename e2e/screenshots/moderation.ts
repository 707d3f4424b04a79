import type { ScreenSpec } from './types';

export const moderationScreens: ScreenSpec[] = [];
