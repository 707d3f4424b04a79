import { adminScreens } from './admin';
import { assistantScreens } from './assistant';
import { authScreens } from './auth';
import { boardScreens } from './board';
import { calendarScreens } from './calendar';
import { directoryScreens } from './directory';
import { homeScreens } from './home';
import { marketplaceScreens } from './marketplace';
import { messagesScreens } from './messages';
import { moderationScreens } from './moderation';
import { noticesScreens } from './notices';
import { settingsScreens } from './settings';
import { votesScreens } from './votes';

export const SCREENS_BY_FEATURE = {
  admin: adminScreens,
  assistant: assistantScreens,
  auth: authScreens,
  board: boardScreens,
  calendar: calendarScreens,
  directory: directoryScreens,
  home: homeScreens,
  marketplace: marketplaceScreens,
  messages: messagesScreens,
  moderation: moderationScreens,
  notices: noticesScreens,
  settings: settingsScreens,
  votes: votesScreens,
};
