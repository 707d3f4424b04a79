import { useQuery } from '@tanstack/react-query';
import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { useApi } from '../api';
import { useServices } from '../services';
import { writeStoredSession } from './sessionStorage';
import { SignInContext } from './SignInProvider';
import type { SessionMembership, SessionUser, StoredSession } from './types';

export const ACCOUNT_QUERY_KEY = ['account'] as const;

export interface Session {
  token: string;
  user: SessionUser;
  memberships: SessionMembership[];
  approvedMemberships: SessionMembership[];
  /** The membership of the selected building, or null while none is selected. */
  currentMembership: SessionMembership | null;
  selectBuilding(buildingId: string): void;
  /** Ends the session on this device at once, and on the server if it is reachable. */
  signOut(): void;
}

export const SessionContext = createContext<Session | null>(null);

interface ActiveSessionProviderProps {
  token: string;
  storedSession: StoredSession;
  children: ReactNode;
}

function ActiveSessionProvider({
  token,
  storedSession,
  children,
}: ActiveSessionProviderProps) {
  const api = useApi();
  const { storage } = useServices();
  const actor = SignInContext.useActorRef();
  const [buildingId, selectBuilding] = useState(storedSession.buildingId);
  const { data: account } = useQuery({
    queryKey: ACCOUNT_QUERY_KEY,
    queryFn: ({ signal }) => api.get('/me', { signal }),
    initialData: storedSession.account,
    initialDataUpdatedAt: 0,
  });

  const signOut = useCallback(() => {
    // The device forgets the token either way, so an unreachable server is not an error.
    api.post('/auth/logout').catch(() => undefined);
    actor.send({ type: 'SIGN_OUT' });
  }, [actor, api]);

  const session = useMemo<Session>(() => {
    const approvedMemberships = account.memberships.filter(
      ({ status }) => status === 'approved',
    );
    const selectedMembership = approvedMemberships.find(
      ({ building }) => building.id === buildingId,
    );
    const onlyMembership =
      approvedMemberships.length === 1 ? approvedMemberships[0] : undefined;
    const currentMembership = selectedMembership ?? onlyMembership ?? null;
    return {
      ...account,
      token,
      approvedMemberships,
      currentMembership,
      selectBuilding,
      signOut,
    };
  }, [account, buildingId, signOut, token]);

  // An only building becomes the selection, so that a later approval elsewhere does not open the picker.
  const currentBuildingId = session.currentMembership?.building.id;
  if (currentBuildingId && currentBuildingId !== buildingId) {
    selectBuilding(currentBuildingId);
  }

  useEffect(() => {
    writeStoredSession(storage, { account, buildingId }).catch(error =>
      console.warn('Failed to store the session', error),
    );
  }, [account, buildingId, storage]);

  return <SessionContext value={session}>{children}</SessionContext>;
}

/** Provides the account and the selected building while a user is signed in. */
export function SessionProvider({ children }: { children: ReactNode }) {
  const token = SignInContext.useSelector(snapshot => snapshot.context.token);
  const storedSession = SignInContext.useSelector(
    snapshot => snapshot.context.storedSession,
  );
  if (!token || !storedSession) {
    return children;
  }
  return (
    <ActiveSessionProvider token={token} storedSession={storedSession}>
      {children}
    </ActiveSessionProvider>
  );
}
