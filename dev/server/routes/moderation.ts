import type { ServerContext } from '../context';

export function registerModerationRoutes(_context: ServerContext) {
  return {};
}
