import type { StackScreens } from '../../shared/navigation';

export const votesScreens: StackScreens = {};
