import type { ComponentType } from 'react';

import type { TabParamList } from '../../shared/navigation';

export const tabScreens: Partial<Record<keyof TabParamList, ComponentType>> = {};
