import type { ScreenSpec } from './types';

export const marketplaceScreens: ScreenSpec[] = [];
