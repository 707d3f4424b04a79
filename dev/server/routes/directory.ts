import type { ServerContext } from '../context';

export function registerDirectoryRoutes(_context: ServerContext) {
  return {};
}
