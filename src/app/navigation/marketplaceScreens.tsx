import type { StackScreens } from '../../shared/navigation';

export const marketplaceScreens: StackScreens = {};
