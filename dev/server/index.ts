// An in-memory stand-in for the server, for app tests. It stores and returns; it has no business rules.
import express from 'express';
import http from 'node:http';
import { Server } from 'socket.io';
import { listenOnLoopback } from '../harness/listen';
import { AccountStore, BUILDING } from './AccountStore';
import type { ServerContext } from './context';
import { registerRoutes } from './routes';
import { TypedRouter } from './TypedRouter';

export type MemoryServer = Awaited<ReturnType<typeof startMemoryServer>>;

export async function startMemoryServer() {
  const accounts = new AccountStore();
  const router = new TypedRouter(token => accounts.accountByToken.get(token));
  const httpServer = http.createServer(express().use(router.middleware));
  const io: ServerContext['io'] = new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
  });

  io.use((socket, next) => {
    const account = accounts.accountByToken.get(socket.handshake.auth.token);
    if (!account) {
      return next(new Error('unauthenticated'));
    }
    socket.data.account = account;
    next();
  });

  const context: ServerContext = {
    router,
    accounts,
    io,
    emitChange: (resource, id) =>
      io.emit('resource:changed', { buildingId: BUILDING.id, resource, id }),
  };
  const featureState = registerRoutes(context);
  const { url, dropConnections, stop } = await listenOnLoopback(httpServer);

  let isReachable = true;
  httpServer.on('connection', socket => isReachable || socket.destroy());

  return {
    ...context,
    ...featureState,
    url,
    stop,
    setReachable(shouldAcceptConnections: boolean) {
      isReachable = shouldAcceptConnections;
      if (!isReachable) {
        dropConnections();
      }
    },
  };
}
