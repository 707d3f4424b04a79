import { useSession } from '../../../shared/session';
import { useSignOutConfirmation } from '../../../shared/writeQueue';

/** Returns a function that signs out, after a confirmation if unsent writes would be lost. */
export function useSignOut(): () => Promise<void> {
  const { signOut } = useSession();
  const confirmSignOut = useSignOutConfirmation();
  return async () => {
    if (await confirmSignOut()) {
      signOut();
    }
  };
}
