import type { StackScreens } from '../../shared/navigation';

export const directoryScreens: StackScreens = {};
