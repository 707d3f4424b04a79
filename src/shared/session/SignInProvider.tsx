import { createActorContext } from '@xstate/react';
import { useCallback, type ReactNode } from 'react';
import { ApiProvider } from '../api';
import { useServices } from '../services';
import { signInMachine } from './signInMachine';

/** Gives the sign-in screens the state of the sign-in machine. */
export const SignInContext = createActorContext(signInMachine);

function TokenScope({ children }: { children: ReactNode }) {
  const actor = SignInContext.useActorRef();
  const token = SignInContext.useSelector(snapshot => snapshot.context.token);
  const isRestoring = SignInContext.useSelector(snapshot =>
    snapshot.matches('restoring'),
  );
  const handleUnauthorized = useCallback(
    () => actor.send({ type: 'TOKEN_REJECTED', token }),
    [actor, token],
  );

  if (isRestoring) {
    return null;
  }
  return (
    <ApiProvider key={token} token={token} onUnauthorized={handleUnauthorized}>
      {children}
    </ApiProvider>
  );
}

/** Runs the sign-in machine. `children` remount for each token, so no state passes between accounts. */
export function SignInProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  return (
    <SignInContext.Provider options={{ input: services }}>
      <TokenScope>{children}</TokenScope>
    </SignInContext.Provider>
  );
}
