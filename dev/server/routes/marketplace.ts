import type { ServerContext } from '../context';

export function registerMarketplaceRoutes(_context: ServerContext) {
  return {};
}
