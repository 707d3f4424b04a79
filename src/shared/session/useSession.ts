import { useContext } from 'react';
import { SessionContext, type Session } from './SessionProvider';
import type { SessionStage } from './types';

/** Returns null while nobody is signed in. */
export function useOptionalSession(): Session | null {
  return useContext(SessionContext);
}

export function useSession(): Session {
  const session = useOptionalSession();
  if (!session) {
    throw new Error('useSession requires a signed-in user');
  }
  return session;
}

export function useSessionStage(): SessionStage {
  const session = useOptionalSession();
  if (!session) {
    return 'signedOut';
  }
  if (session.currentMembership) {
    return 'ready';
  }
  return session.approvedMemberships.length > 0 ? 'pickingBuilding' : 'waiting';
}
