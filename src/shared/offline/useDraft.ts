import { useQueryClient, type QueryKey } from '@tanstack/react-query';

/**
 * Keeps a composer's unsent text under `queryKey`, so that it is stored and dropped with the cache.
 * Nothing observes the key, so a keystroke re-renders nothing.
 */
export function useDraft(queryKey: QueryKey) {
  const queryClient = useQueryClient();
  return {
    initialText: queryClient.getQueryData<string>(queryKey),
    onChangeText(text: string) {
      // A draft is not a sync, so it must not count toward the last sync time.
      queryClient.setQueryData(queryKey, text, { updatedAt: 0 });
    },
  };
}
