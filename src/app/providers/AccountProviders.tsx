import type { ReactNode } from 'react';
import { useOptionalSession } from '../../shared/session';
import { useLiveUpdates } from './useLiveUpdates';

function SignedInProviders({ children }: { children: ReactNode }) {
  useLiveUpdates();
  return <>{children}</>;
}

/** Mounts what runs only while a user is signed in. A building may not be selected yet. */
export function AccountProviders({ children }: { children: ReactNode }) {
  return useOptionalSession() ? (
    <SignedInProviders>{children}</SignedInProviders>
  ) : (
    children
  );
}
