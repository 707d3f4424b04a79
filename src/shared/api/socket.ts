import { io, type Socket } from 'socket.io-client';
import type { ClientEvents, ServerEvents } from './socketEvents';

export type AppSocket = Socket<ServerEvents, ClientEvents>;

/** Returns a disconnected socket that reconnects with backoff once `connect` is called. */
export function createSocket(baseUrl: string, token: string | null): AppSocket {
  return io(baseUrl, {
    auth: { token },
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelay: 500,
    reconnectionDelayMax: 15_000,
  });
}
