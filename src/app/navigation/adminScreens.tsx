import type { StackScreens } from '../../shared/navigation';

export const adminScreens: StackScreens = {};
