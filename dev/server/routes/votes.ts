import type { ServerContext } from '../context';

export function registerVotesRoutes(_context: ServerContext) {
  return {};
}
