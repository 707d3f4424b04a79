import type { Message } from './types';

// A thread is cached as one array, newest first. Sequences count from 1 with no gaps.

/**
 * Merges two runs of consecutive messages. If a gap separates them, only the newer run is kept,
 * and the rest loads again as history.
 */
export function mergeMessages(
  cachedMessages: readonly Message[],
  incomingMessages: readonly Message[],
): Message[] {
  const messageBySequence = new Map(
    [...incomingMessages, ...cachedMessages].map(message => [
      message.sequence,
      message,
    ]),
  );
  const messages = [...messageBySequence.values()].sort(
    (left, right) => right.sequence - left.sequence,
  );
  const newestSequence = getNewestSequence(messages);
  return messages.filter(
    (message, index) => message.sequence === newestSequence - index,
  );
}

export function getNewestSequence(messages: readonly Message[] = []): number {
  return messages[0]?.sequence ?? 0;
}

export function getOldestSequence(messages: readonly Message[] = []): number {
  return messages.at(-1)?.sequence ?? 0;
}
