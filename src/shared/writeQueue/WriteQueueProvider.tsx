import { useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  type ReactNode,
} from 'react';
import { createActor } from 'xstate';
import { useApi, useSocket } from '../api';
import { useServices } from '../services';
import { useSession } from '../session';
import { createTransport } from './createTransport';
import { queueMachine } from './queueMachine';
import { WriteStore } from './WriteStore';

const WriteStoreContext = createContext<WriteStore | null>(null);

/** Sends the signed-in account's queued writes, for all of its buildings. */
export function WriteQueueProvider({ children }: { children: ReactNode }) {
  const { storage, files, network, appState } = useServices();
  const userId = useSession().user.id;
  const api = useApi();
  const socket = useSocket();
  const queryClient = useQueryClient();
  const store = useMemo(
    () => new WriteStore(storage, files, userId),
    [files, storage, userId],
  );

  useEffect(() => {
    const transport = createTransport(api, socket, queryClient, files);
    const actor = createActor(queueMachine, { input: { store, transport } });
    const retryNow = () => actor.send({ type: 'RETRY_NOW' });
    actor.start();
    store
      .load()
      .catch(error => console.warn('Failed to load the write queue', error));
    socket.on('connect', retryNow);
    const unsubscribeFromAppState = appState.subscribe(
      isActive => isActive && retryNow(),
    );
    const unsubscribeFromNetwork = network.subscribe(isOnline =>
      actor.send({ type: isOnline ? 'NETWORK_AVAILABLE' : 'NETWORK_LOST' }),
    );
    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromAppState();
      socket.off('connect', retryNow);
      actor.stop();
    };
  }, [api, appState, files, network, queryClient, socket, store]);

  return <WriteStoreContext value={store}>{children}</WriteStoreContext>;
}

export function useWriteStore(): WriteStore {
  const store = useContext(WriteStoreContext);
  if (!store) {
    throw new Error('useWriteStore requires a WriteQueueProvider ancestor');
  }
  return store;
}
