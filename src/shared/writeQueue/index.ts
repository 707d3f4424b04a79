export { isUnsent, type Queued } from './overlay';
export { QueuedWriteStatus } from './QueuedWriteStatus';
export type { QueuedImage, QueuedWrite, WriteKind } from './types';
export {
  useQueuedItem,
  useQueuedItems,
  useQueuedWrites,
  useUnsentWrites,
} from './useQueuedItems';
export {
  useClearAccountData,
  useSignOutConfirmation,
} from './useSignOutConfirmation';
export { createClientId, useWriteQueue } from './useWriteQueue';
export { WriteQueueProvider } from './WriteQueueProvider';
