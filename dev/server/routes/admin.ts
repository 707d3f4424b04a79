import type { ServerContext } from '../context';

export function registerAdminRoutes(_context: ServerContext) {
  return {};
}
