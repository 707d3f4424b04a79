import type { ServerContext } from '../context';

export function registerNoticesRoutes(_context: ServerContext) {
  return {};
}
