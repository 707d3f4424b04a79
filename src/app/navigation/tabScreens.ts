import type { ComponentType } from 'react';

import { MoreScreen } from '../../features/more';
import type { TabParamList } from '../../shared/navigation';

export const tabScreens: Partial<Record<keyof TabParamList, ComponentType>> = {
  More: MoreScreen,
};
