import type { Server } from 'socket.io';
import type { Schemas } from '../../src/shared/api/types';
import type {
  ClientEvents,
  ServerEvents,
} from '../../src/shared/api/socketEvents';
import type { Resource } from '../../src/shared/query/queryKeys';
import type { AccountStore } from './AccountStore';
import type { TypedRouter } from './TypedRouter';

export interface ServerContext {
  router: TypedRouter;
  accounts: AccountStore;
  io: Server<
    ClientEvents,
    ServerEvents,
    object,
    { account: Schemas['Account'] }
  >;
  /** Sends `resource:changed` for `BUILDING` to every connected client. */
  emitChange(resource: Resource, id: string): void;
}
