import { assertEvent, assign, fromPromise, setup } from 'xstate';
import type { BiometricPrompt, Services, UnlockResult } from '../services';
import { readStoredSession, SESSION_STORAGE_KEY } from './sessionStorage';
import type { Account, StoredSession } from './types';

export const MAX_BIOMETRIC_FAILURES = 3;

type SessionServices = Pick<Services, 'storage' | 'tokenStore' | 'push'>;

/** Why the password form replaced the screen that the user expected. */
export type SignInReason =
  'expired' | 'biometricsFailed' | 'biometricsUnavailable';

interface SignInContext {
  services: SessionServices;
  token: string | null;
  storedSession: StoredSession | null;
  biometricFailureCount: number;
  reason: SignInReason | null;
}

type SignInEvent =
  | { type: 'UNLOCK'; prompt: BiometricPrompt }
  | { type: 'USE_PASSWORD' }
  | { type: 'SIGNED_IN'; token: string; account: Account }
  | { type: 'SIGN_OUT' }
  | { type: 'TOKEN_REJECTED'; token: string | null };

interface RestoredSession {
  storedSession: StoredSession | null;
  token: string | null;
  isLocked: boolean;
}

async function restoreSession({
  storage,
  tokenStore,
}: SessionServices): Promise<RestoredSession> {
  const storedSession = await readStoredSession(storage);
  if (!storedSession) {
    // The iOS keychain outlives an uninstall, so a token may remain from an earlier installation.
    await tokenStore.clear();
    return { storedSession, token: null, isLocked: false };
  }
  const token = await tokenStore.readToken();
  return {
    storedSession,
    token,
    isLocked: token === null && (await tokenStore.hasProtectedToken()),
  };
}

async function clearSession({
  storage,
  tokenStore,
  push,
}: SessionServices): Promise<void> {
  await Promise.all([
    tokenStore.clear(),
    storage.removeItem(SESSION_STORAGE_KEY),
    push.dismissAll(),
  ]);
}

export const signInMachine = setup({
  types: {
    input: {} as SessionServices,
    context: {} as SignInContext,
    events: {} as SignInEvent,
  },
  actors: {
    restoreSession: fromPromise<RestoredSession, SessionServices>(({ input }) =>
      restoreSession(input),
    ),
    unlockToken: fromPromise<
      UnlockResult,
      { services: SessionServices; prompt: BiometricPrompt }
    >(({ input }) => input.services.tokenStore.unlockToken(input.prompt)),
    clearSession: fromPromise<void, SessionServices>(({ input }) =>
      clearSession(input),
    ),
  },
}).createMachine({
  id: 'signIn',
  context: ({ input }) => ({
    services: input,
    token: null,
    storedSession: null,
    biometricFailureCount: 0,
    reason: null,
  }),
  initial: 'restoring',
  on: {
    SIGNED_IN: {
      target: '.signedIn',
      actions: assign(({ event }) => ({
        token: event.token,
        storedSession: { account: event.account, buildingId: null },
        reason: null,
      })),
    },
  },
  states: {
    restoring: {
      invoke: {
        src: 'restoreSession',
        input: ({ context }) => context.services,
        onDone: [
          {
            guard: ({ event }) => event.output.token !== null,
            target: 'signedIn',
            actions: assign(({ event }) => ({
              token: event.output.token,
              storedSession: event.output.storedSession,
            })),
          },
          {
            guard: ({ event }) => event.output.isLocked,
            target: 'locked',
            actions: assign(({ event }) => ({
              storedSession: event.output.storedSession,
            })),
          },
          { target: 'signedOut' },
        ],
        onError: 'signedOut',
      },
    },
    locked: {
      initial: 'idle',
      always: {
        guard: ({ context }) =>
          context.biometricFailureCount >= MAX_BIOMETRIC_FAILURES,
        target: 'signedOut',
        actions: assign({ reason: 'biometricsFailed' }),
      },
      on: { UNLOCK: '.prompting' },
      states: {
        idle: { on: { USE_PASSWORD: 'enteringPassword' } },
        enteringPassword: {},
        prompting: {
          on: { UNLOCK: {} },
          invoke: {
            src: 'unlockToken',
            input: ({ context, event }) => {
              assertEvent(event, 'UNLOCK');
              return { services: context.services, prompt: event.prompt };
            },
            onDone: [
              {
                guard: ({ event }) => event.output.status === 'unlocked',
                target: '#signIn.signedIn',
                actions: assign(({ event }) => ({
                  token: 'token' in event.output ? event.output.token : null,
                })),
              },
              {
                guard: ({ event }) => event.output.status === 'failed',
                target: 'idle',
                actions: assign(({ context }) => ({
                  biometricFailureCount: context.biometricFailureCount + 1,
                })),
              },
              {
                guard: ({ event }) => event.output.status === 'canceled',
                target: 'idle',
              },
              {
                target: '#signIn.signedOut',
                actions: assign({ reason: 'biometricsUnavailable' }),
              },
            ],
            onError: {
              target: '#signIn.signedOut',
              actions: assign({ reason: 'biometricsUnavailable' }),
            },
          },
        },
      },
    },
    signedOut: {},
    signedIn: {
      on: {
        SIGN_OUT: 'signingOut',
        TOKEN_REJECTED: {
          // A late response to a request of an earlier session must not end this one.
          guard: ({ context, event }) => event.token === context.token,
          target: 'signingOut',
          actions: assign({ reason: 'expired' }),
        },
      },
    },
    signingOut: {
      entry: assign({ token: null, storedSession: null }),
      invoke: {
        src: 'clearSession',
        input: ({ context }) => context.services,
        onDone: 'signedOut',
        onError: 'signedOut',
      },
    },
  },
});
