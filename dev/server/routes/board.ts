import type { ServerContext } from '../context';

export function registerBoardRoutes(_context: ServerContext) {
  return {};
}
