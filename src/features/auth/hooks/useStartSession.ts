import { createApiClient, getRequestLanguage } from '../../../shared/api';
import { useServices } from '../../../shared/services';
import { SignInContext } from '../../../shared/session';

/** Returns a function that loads the account of a new `token`, stores the token and signs in. */
export function useStartSession(): (token: string) => Promise<void> {
  const { apiBaseUrl, files, tokenStore } = useServices();
  const actor = SignInContext.useActorRef();

  return async token => {
    const api = createApiClient({
      baseUrl: apiBaseUrl,
      token,
      getLanguage: getRequestLanguage,
      appendToForm: files.appendToForm,
    });
    const account = await api.get('/me');
    await tokenStore.saveToken(token);
    actor.send({ type: 'SIGNED_IN', token, account });
  };
}
