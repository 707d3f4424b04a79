import type { StackScreens } from '../../shared/navigation';
import type { SessionStage } from '../../shared/session';
import { adminScreens } from './adminScreens';
import { assistantScreens } from './assistantScreens';
import {
  buildingPickerScreens,
  signedOutScreens,
  waitingScreens,
} from './authScreens';
import { boardScreens } from './boardScreens';
import { calendarScreens } from './calendarScreens';
import { directoryScreens } from './directoryScreens';
import { marketplaceScreens } from './marketplaceScreens';
import { messagesScreens } from './messagesScreens';
import { moderationScreens } from './moderationScreens';
import { noticesScreens } from './noticesScreens';
import { settingsScreens } from './settingsScreens';
import { TabNavigator } from './TabNavigator';
import { votesScreens } from './votesScreens';

/** The screens that exist in each stage of a session. The first is the initial route. */
export const STAGE_SCREENS: Record<SessionStage, StackScreens> = {
  signedOut: signedOutScreens,
  waiting: waitingScreens,
  pickingBuilding: buildingPickerScreens,
  ready: {
    Tabs: TabNavigator,
    ...adminScreens,
    ...assistantScreens,
    ...boardScreens,
    ...calendarScreens,
    ...directoryScreens,
    ...marketplaceScreens,
    ...messagesScreens,
    ...moderationScreens,
    ...noticesScreens,
    ...settingsScreens,
    ...votesScreens,
  },
};
