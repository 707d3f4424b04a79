import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { i18n } from '../i18n';
import { useServices } from '../services';
import { createApiClient } from './createApiClient';
import { createSocket, type AppSocket } from './socket';
import type { ApiClient } from './types';

interface ApiContextValue {
  api: ApiClient;
  socket: AppSocket;
}

const ApiContext = createContext<ApiContextValue | null>(null);

interface ApiProviderProps {
  token: string | null;
  onUnauthorized: () => void;
  children: ReactNode;
}

export function getRequestLanguage(): string {
  return i18n.language;
}

export function ApiProvider({
  token,
  onUnauthorized,
  children,
}: ApiProviderProps) {
  const { apiBaseUrl, files } = useServices();
  const value = useMemo(
    () => ({
      api: createApiClient({
        baseUrl: apiBaseUrl,
        token,
        getLanguage: getRequestLanguage,
        appendToForm: files.appendToForm,
        onUnauthorized,
      }),
      socket: createSocket(apiBaseUrl, token),
    }),
    [apiBaseUrl, files, onUnauthorized, token],
  );
  return <ApiContext value={value}>{children}</ApiContext>;
}

function useApiContext(): ApiContextValue {
  const value = useContext(ApiContext);
  if (!value) {
    throw new Error('useApi and useSocket require an ApiProvider ancestor');
  }
  return value;
}

export function useApi(): ApiClient {
  return useApiContext().api;
}

export function useSocket(): AppSocket {
  return useApiContext().socket;
}
