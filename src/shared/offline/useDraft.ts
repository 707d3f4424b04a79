import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { DRAFT_UPDATED_AT } from './cacheStorage';

/**
 * Keeps a composer's unsent text under `queryKey`, so that it is stored and dropped with the cache.
 * Nothing observes the key, so a keystroke re-renders nothing.
 */
export function useDraft(queryKey: QueryKey) {
  const queryClient = useQueryClient();
  return {
    initialText: queryClient.getQueryData<string>(queryKey),
    onChangeText(text: string) {
      queryClient.setQueryData(queryKey, text, { updatedAt: DRAFT_UPDATED_AT });
    },
  };
}
