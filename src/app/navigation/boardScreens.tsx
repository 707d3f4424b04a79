import type { StackScreens } from '../../shared/navigation';

export const boardScreens: StackScreens = {};
