import { useApi, type ApiBody } from '../../../shared/api';
import { useStartSession } from './useStartSession';

/** The requests that a signed-out user can make. */
export function useAuthActions() {
  const api = useApi();
  const startSession = useStartSession();

  async function signIn(body: ApiBody<'post', '/auth/login'>): Promise<void> {
    const { token } = await api.post('/auth/login', { body });
    await startSession(token);
  }

  async function signUp(body: ApiBody<'post', '/auth/signup'>): Promise<void> {
    const { token } = await api.post('/auth/signup', { body });
    await startSession(token);
  }

  async function requestResetCode(email: string): Promise<void> {
    await api.post('/auth/password-reset', { body: { email } });
  }

  async function resetPassword(
    body: ApiBody<'post', '/auth/password-reset/confirm'>,
  ): Promise<void> {
    await api.post('/auth/password-reset/confirm', { body });
    await signIn({ email: body.email, password: body.password });
  }

  return { signIn, signUp, requestResetCode, resetPassword };
}
