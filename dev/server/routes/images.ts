import type { ServerContext } from '../context';

export function registerImagesRoutes(_context: ServerContext) {
  return {};
}
