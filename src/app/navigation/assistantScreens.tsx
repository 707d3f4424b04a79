import type { StackScreens } from '../../shared/navigation';

export const assistantScreens: StackScreens = {};
