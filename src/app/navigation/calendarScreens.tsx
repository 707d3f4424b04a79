import type { StackScreens } from '../../shared/navigation';

export const calendarScreens: StackScreens = {};
