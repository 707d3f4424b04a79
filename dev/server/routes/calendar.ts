import type { ServerContext } from '../context';

export function registerCalendarRoutes(_context: ServerContext) {
  return {};
}
