import type { StackScreens } from '../../shared/navigation';

export const noticesScreens: StackScreens = {};
