import type { PushPayload } from '../services';

export interface ResourceChange {
  buildingId: string;
  resource: string;
  id: string;
}

export interface ServerEvents {
  'resource:changed': (change: ResourceChange) => void;
  /** The server may have missed events, so the client refetches everything. */
  resync: () => void;
  'push:new': (payload: PushPayload, acknowledge: () => void) => void;
}

export interface ClientEvents {
  'message:read': (marker: {
    conversationId: string;
    upToMessageId: string;
  }) => void;
}
