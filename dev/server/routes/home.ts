import type { Schemas } from '../../../src/shared/api/types';
import { BUILDING } from '../AccountStore';
import type { ServerContext } from '../context';

export function registerHomeRoutes({ router }: ServerContext) {
  const home: Schemas['Home'] = {
    date: new Date().toLocaleDateString('en-CA', {
      timeZone: BUILDING.timeZone,
    }),
    urgentNotice: null,
    pinnedNotices: [],
    openVotes: [],
    todayEvents: [],
    pendingMemberCount: null,
  };

  router.handle('get', '/buildings/{buildingId}/home', () => home);

  return home;
}
