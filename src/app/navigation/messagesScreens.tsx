import type { StackScreens } from '../../shared/navigation';

export const messagesScreens: StackScreens = {};
