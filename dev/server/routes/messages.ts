import type { ServerContext } from '../context';

export function registerMessagesRoutes(_context: ServerContext) {
  return {};
}
