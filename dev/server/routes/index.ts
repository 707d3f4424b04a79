import type { ServerContext } from '../context';
import { registerAdminRoutes } from './admin';
import { registerAssistantRoutes } from './assistant';
import { registerAuthRoutes } from './auth';
import { registerBoardRoutes } from './board';
import { registerCalendarRoutes } from './calendar';
import { registerDirectoryRoutes } from './directory';
import { registerHomeRoutes } from './home';
import { registerImagesRoutes } from './images';
import { registerMarketplaceRoutes } from './marketplace';
import { registerMessagesRoutes } from './messages';
import { registerModerationRoutes } from './moderation';
import { registerNoticesRoutes } from './notices';
import { registerVotesRoutes } from './votes';

/** Registers every feature's routes, and returns the state that each exposes to tests. */
export function registerRoutes(context: ServerContext) {
  return {
    admin: registerAdminRoutes(context),
    assistant: registerAssistantRoutes(context),
    auth: registerAuthRoutes(context),
    board: registerBoardRoutes(context),
    calendar: registerCalendarRoutes(context),
    directory: registerDirectoryRoutes(context),
    home: registerHomeRoutes(context),
    images: registerImagesRoutes(context),
    marketplace: registerMarketplaceRoutes(context),
    messages: registerMessagesRoutes(context),
    moderation: registerModerationRoutes(context),
    notices: registerNoticesRoutes(context),
    votes: registerVotesRoutes(context),
  };
}
