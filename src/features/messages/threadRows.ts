import type { Queued } from '../../shared/writeQueue';
import type { Message } from './types';

const GROUP_INTERVAL_MS = 5 * 60_000;

export interface ThreadRow {
  message: Queued<Message>;
  isOwn: boolean;
  startsDay: boolean;
  startsGroup: boolean;
  endsGroup: boolean;
  /** True for the newest own message that the other person has read. */
  hasReadReceipt: boolean;
  /** How many messages between the previous row and this one are not on the device. */
  missingCount: number;
}

interface ThreadRowOptions {
  userId: string;
  peerReadSequence: number;
  getLocalDate: (instant: string) => string;
}

function getSendStatus(message: Queued<Message>) {
  return message.queuedWrite?.status ?? 'sent';
}

function countMissingMessages(
  earlier: Queued<Message> | undefined,
  later: Queued<Message>,
): number {
  return earlier && !later.queuedWrite
    ? later.sequence - earlier.sequence - 1
    : 0;
}

function isSameGroup(earlier: Queued<Message>, later: Queued<Message>) {
  return (
    earlier.senderId === later.senderId &&
    countMissingMessages(earlier, later) === 0 &&
    getSendStatus(earlier) === getSendStatus(later) &&
    getSendStatus(later) !== 'failed' &&
    Date.parse(later.sentAt) - Date.parse(earlier.sentAt) < GROUP_INTERVAL_MS
  );
}

/** Groups `messages`, which are newest first, by day and into runs from one sender. */
export function buildThreadRows(
  messages: readonly Queued<Message>[],
  { userId, peerReadSequence, getLocalDate }: ThreadRowOptions,
): ThreadRow[] {
  const lastReadMessage = messages.find(
    message =>
      message.senderId === userId &&
      !message.queuedWrite &&
      message.sequence <= peerReadSequence,
  );
  const dates = messages.map(message => getLocalDate(message.sentAt));

  function startsGroup(index: number): boolean {
    const message = messages[index];
    const earlierMessage = messages[index + 1];
    return (
      !message ||
      !earlierMessage ||
      dates[index] !== dates[index + 1] ||
      !isSameGroup(earlierMessage, message)
    );
  }

  return messages.map((message, index) => ({
    message,
    isOwn: message.senderId === userId,
    startsDay: dates[index] !== dates[index + 1],
    startsGroup: startsGroup(index),
    endsGroup: startsGroup(index - 1),
    missingCount: countMissingMessages(messages[index + 1], message),
    hasReadReceipt: message === lastReadMessage,
  }));
}
