import type { StackScreens } from '../../shared/navigation';

// The first screen of each group is its initial route.

export const signedOutScreens: StackScreens = {};

export const waitingScreens: StackScreens = {};

export const buildingPickerScreens: StackScreens = {};
