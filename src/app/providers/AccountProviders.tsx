import type { ReactNode } from 'react';
import { OfflineProvider } from '../../shared/offline';
import { useOptionalSession } from '../../shared/session';
import { WriteQueueProvider } from '../../shared/writeQueue';

function SignedInProviders({ children }: { children: ReactNode }) {
  return (
    <OfflineProvider>
      <WriteQueueProvider>{children}</WriteQueueProvider>
    </OfflineProvider>
  );
}

/** Mounts what runs only while a user is signed in. A building may not be selected yet. */
export function AccountProviders({ children }: { children: ReactNode }) {
  return useOptionalSession() ? (
    <SignedInProviders>{children}</SignedInProviders>
  ) : (
    children
  );
}
