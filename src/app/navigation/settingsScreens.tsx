import type { StackScreens } from '../../shared/navigation';

export const settingsScreens: StackScreens = {};
