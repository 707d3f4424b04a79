import {
  enqueueActions,
  fromCallback,
  fromPromise,
  sendParent,
  setup,
} from 'xstate';
import {
  attemptWrite,
  type AttemptOutcome,
  type WriteTransport,
} from './attemptWrite';
import { getBackoffDelayMs } from './backoff';
import { selectReadyWrites } from './queueRules';
import type { WriteStore } from './WriteStore';

type QueueInput = { store: WriteStore; transport: WriteTransport };

type DeliveryInput = QueueInput & { sequence: number; attemptNumber: number };

type QueueEvent =
  | { type: 'WRITES_CHANGED' }
  | { type: 'NETWORK_AVAILABLE' }
  | { type: 'NETWORK_LOST' }
  | { type: 'RETRY_NOW' }
  | { type: 'DELIVERY_ENDED'; sequence: number }
  | { type: 'SESSION_REFUSED' };

function getDeliveryId(sequence: number): string {
  return `delivery-${sequence}`;
}

/** One attempt at one write, followed by the backoff delay if the attempt can be retried. */
const deliveryMachine = setup({
  types: {
    input: {} as DeliveryInput,
    context: {} as DeliveryInput,
    events: {} as { type: 'BACKOFF_SKIPPED' },
  },
  actors: {
    attemptWrite: fromPromise<AttemptOutcome, DeliveryInput>(
      ({ input, signal }) =>
        attemptWrite(input.store, input.transport, input.sequence, signal),
    ),
  },
  delays: {
    backoff: ({ context }) =>
      getBackoffDelayMs(context.attemptNumber, Math.random()),
  },
}).createMachine({
  context: ({ input }) => input,
  initial: 'sending',
  states: {
    sending: {
      invoke: {
        src: 'attemptWrite',
        input: ({ context }) => context,
        onDone: [
          { guard: ({ event }) => event.output === 'settled', target: 'ended' },
          {
            guard: ({ event }) => event.output === 'unauthorized',
            actions: sendParent({ type: 'SESSION_REFUSED' }),
          },
          { target: 'backingOff' },
        ],
        onError: 'backingOff',
      },
    },
    backingOff: {
      after: { backoff: 'ended' },
      on: { BACKOFF_SKIPPED: 'ended' },
    },
    ended: {
      type: 'final',
      entry: sendParent(({ context }) => ({
        type: 'DELIVERY_ENDED',
        sequence: context.sequence,
      })),
    },
  },
});

/** Sends one session's writes: in order within an ordering key, and concurrently across keys. */
export const queueMachine = setup({
  types: {
    input: {} as QueueInput,
    context: {} as QueueInput & { activeSequences: number[] },
    events: {} as QueueEvent,
  },
  actors: {
    delivery: deliveryMachine,
    watchStore: fromCallback<QueueEvent, WriteStore>(({ input, sendBack }) =>
      input.subscribe(() => sendBack({ type: 'WRITES_CHANGED' })),
    ),
  },
  actions: {
    startDeliveries: enqueueActions(({ context, enqueue }) => {
      const { store, transport, activeSequences } = context;
      const writes = selectReadyWrites(store.getWrites()).filter(
        write => !activeSequences.includes(write.sequence),
      );
      for (const { sequence, attemptCount } of writes) {
        enqueue.spawnChild('delivery', {
          id: getDeliveryId(sequence),
          input: {
            store,
            transport,
            sequence,
            attemptNumber: attemptCount + 1,
          },
        });
      }
      enqueue.assign({
        activeSequences: [
          ...activeSequences,
          ...writes.map(write => write.sequence),
        ],
      });
    }),
    skipBackoffs: enqueueActions(({ context, enqueue }) => {
      for (const sequence of context.activeSequences) {
        enqueue.sendTo(getDeliveryId(sequence), { type: 'BACKOFF_SKIPPED' });
      }
    }),
    removeDelivery: enqueueActions(({ context, event, enqueue }) => {
      if (event.type === 'DELIVERY_ENDED') {
        enqueue.stopChild(getDeliveryId(event.sequence));
        enqueue.assign({
          activeSequences: context.activeSequences.filter(
            sequence => sequence !== event.sequence,
          ),
        });
      }
    }),
    stopDeliveries: enqueueActions(({ context, enqueue }) => {
      for (const sequence of context.activeSequences) {
        enqueue.stopChild(getDeliveryId(sequence));
      }
      enqueue.assign({ activeSequences: [] });
    }),
  },
}).createMachine({
  context: ({ input }) => ({ ...input, activeSequences: [] }),
  invoke: { src: 'watchStore', input: ({ context }) => context.store },
  initial: 'offline',
  on: { SESSION_REFUSED: '.paused' },
  states: {
    offline: {
      on: {
        NETWORK_AVAILABLE: 'online',
        DELIVERY_ENDED: { actions: 'removeDelivery' },
      },
    },
    online: {
      entry: ['skipBackoffs', 'startDeliveries'],
      on: {
        NETWORK_LOST: 'offline',
        RETRY_NOW: { actions: 'skipBackoffs' },
        WRITES_CHANGED: { actions: 'startDeliveries' },
        DELIVERY_ENDED: { actions: ['removeDelivery', 'startDeliveries'] },
      },
    },
    // The writes stay in storage. The same account's next session starts a new machine on them.
    paused: { entry: 'stopDeliveries' },
  },
});
