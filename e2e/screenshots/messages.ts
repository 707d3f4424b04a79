import type { ScreenSpec } from './types';

export const messagesScreens: ScreenSpec[] = [];
