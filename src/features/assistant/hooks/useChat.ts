import { AccessibilityInfo } from 'react-native';
import { useCallback } from 'react';
import { useAskMutation, useTurns } from '../queries';

export type Chat = ReturnType<typeof useChat>;

export function useChat() {
  const { query, items: turns } = useTurns();
  const { mutate, variables, error, isPending, submittedAt } = useAskMutation();
  const quota = query.data?.pages[0]?.quota;
  const isLimitReached = quota?.remaining === 0;

  const ask = useCallback(
    (question: string) =>
      mutate(question, {
        onSuccess: ({ answer }) =>
          AccessibilityInfo.announceForAccessibility(answer),
      }),
    [mutate],
  );

  const isUnanswered = isPending || (error !== null && !isLimitReached);
  return {
    query,
    /** Newest first. */
    turns,
    quota,
    isLimitReached,
    isAsking: isPending,
    askedAt: submittedAt,
    /** The latest question, while it is in flight or after it failed. */
    unanswered:
      isUnanswered && variables !== undefined
        ? { question: variables, error }
        : null,
    ask,
  };
}
