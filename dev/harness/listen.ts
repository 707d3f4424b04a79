import { once } from 'node:events';
import type { AddressInfo, Server, Socket } from 'node:net';

export interface ListeningServer {
  url: string;
  dropConnections(): void;
  stop(): Promise<void>;
}

/** Starts `server` on 127.0.0.1. The default `port` of 0 selects a free one. */
export async function listenOnLoopback(
  server: Server,
  port = 0,
): Promise<ListeningServer> {
  const sockets = new Set<Socket>();
  server.on('connection', socket => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  function dropConnections() {
    sockets.forEach(socket => socket.destroy());
  }

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    dropConnections,
    async stop() {
      const closing = once(server.close(), 'close');
      dropConnections();
      await closing;
    },
  };
}
