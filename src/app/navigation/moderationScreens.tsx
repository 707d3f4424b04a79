import type { StackScreens } from '../../shared/navigation';

export const moderationScreens: StackScreens = {};
