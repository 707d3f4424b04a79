import type { ServerContext } from '../context';

export function registerHomeRoutes(_context: ServerContext) {
  return {};
}
