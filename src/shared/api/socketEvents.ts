import type { PushPayload } from '../services';
import type { Schemas } from './types';

export interface ResourceChange {
  buildingId: string;
  resource: string;
  id: string;
}

/** `userId` has read the conversation up to the message at `upToSequence`. */
export interface ReadUpdate {
  buildingId: string;
  conversationId: string;
  userId: string;
  upToMessageId: string;
  upToSequence: number;
}

export type SendAcknowledgement =
  | { sentAt: string; sequence: number }
  | { error: { code: string; message: string } };

export interface ServerEvents {
  'message:new': (message: Schemas['Message']) => void;
  'read:update': (update: ReadUpdate) => void;
  'resource:changed': (change: ResourceChange) => void;
  'vote:progress': (progress: Schemas['VoteProgress']) => void;
  /** The server may have missed events, so the client refetches everything. */
  resync: () => void;
  'push:new': (payload: PushPayload, acknowledge: () => void) => void;
}

export interface ClientEvents {
  'message:send': (
    message: { id: string; conversationId: string; body: string },
    acknowledge: (acknowledgement: SendAcknowledgement) => void,
  ) => void;
  'message:read': (marker: {
    conversationId: string;
    upToMessageId: string;
  }) => void;
}
