import type { ComponentType } from 'react';

import { BoardScreen } from '../../features/board';
import { CalendarScreen } from '../../features/calendar';
import { HomeScreen } from '../../features/home';
import { MoreScreen } from '../../features/more';
import { NoticesScreen } from '../../features/notices';
import type { TabParamList } from '../../shared/navigation';

export const tabScreens: Partial<Record<keyof TabParamList, ComponentType>> = {
  Home: HomeScreen,
  Notices: NoticesScreen,
  Board: BoardScreen,
  Calendar: CalendarScreen,
  More: MoreScreen,
};
