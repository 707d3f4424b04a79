import { useEffect, useEffectEvent } from 'react';
import type { Socket } from 'socket.io-client';
import { useSocket } from './ApiProvider';
import type { ServerEvents } from './socketEvents';

interface SocketEvents extends ServerEvents {
  /** Fires on the first connection and on each reconnection. */
  connect: () => void;
  connect_error: (error: Error) => void;
  disconnect: (reason: Socket.DisconnectReason) => void;
}

/** Calls the latest `handler` for each `eventName` event while the component is mounted. */
export function useSocketEvent<Name extends keyof SocketEvents>(
  eventName: Name,
  handler: SocketEvents[Name],
): void {
  // socket.io-client cannot resolve a listener type from a generic event name.
  const socket: Socket = useSocket();
  const handleEvent = useEffectEvent(
    handler as (...eventArguments: unknown[]) => void,
  );

  useEffect(() => {
    const listener = (...eventArguments: unknown[]) =>
      handleEvent(...eventArguments);
    socket.on<string>(eventName, listener);
    return () => {
      socket.off<string>(eventName, listener);
    };
  }, [eventName, socket]);
}
