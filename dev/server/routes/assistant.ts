import type { ServerContext } from '../context';

export function registerAssistantRoutes(_context: ServerContext) {
  return {};
}
