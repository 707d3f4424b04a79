export { ApiError, createNetworkError } from './ApiError';
export {
  ApiProvider,
  getRequestLanguage,
  useApi,
  useSocket,
} from './ApiProvider';
export { createApiClient } from './createApiClient';
export type { AppSocket } from './socket';
export type * from './socketEvents';
export { TEXT_LIMITS } from './textLimits.generated';
export type * from './types';
export { useSocketEvent } from './useSocketEvent';
