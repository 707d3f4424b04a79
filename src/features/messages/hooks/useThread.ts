import { useMemo } from 'react';
import { useFormat } from '../../../shared/format';
import { useSession } from '../../../shared/session';
import {
  createClientId,
  useQueuedItems,
  useWriteQueue,
} from '../../../shared/writeQueue';
import { useMessages } from '../queries';
import { getNewestSequence, getOldestSequence } from '../threadCache';
import { buildThreadRows } from '../threadRows';
import type { Conversation, Message } from '../types';
import { useReadMarker } from './useReadMarker';

const NO_MESSAGES: Message[] = [];

export type Thread = ReturnType<typeof useThread>;

export function useThread(conversation: Conversation) {
  const { id, buildingId, lastMessage, peerReadSequence } = conversation;
  const userId = useSession().user.id;
  const format = useFormat();
  const { enqueue } = useWriteQueue<Message>('message');
  const { query, historyMutation } = useMessages(id);

  const loadedMessages = query.data ?? NO_MESSAGES;
  // When the thread cannot load, the conversation may still hold a newer message.
  const showsLastMessage =
    (query.isPaused || query.isError) &&
    lastMessage !== null &&
    lastMessage.sequence > getNewestSequence(loadedMessages);
  const storedMessages = useMemo(
    () =>
      showsLastMessage ? [lastMessage, ...loadedMessages] : loadedMessages,
    [lastMessage, loadedMessages, showsLastMessage],
  );
  const messages = useQueuedItems('message', storedMessages, {
    position: 'start',
    parentId: id,
  });
  const rows = useMemo(
    () =>
      buildThreadRows(messages, {
        userId,
        peerReadSequence,
        getLocalDate: format.localDate,
      }),
    [format, messages, peerReadSequence, userId],
  );
  const hasHistory = getOldestSequence(query.data) > 1;

  useReadMarker(conversation, loadedMessages);

  function loadHistory() {
    if (hasHistory && !historyMutation.isPending) {
      historyMutation.mutate();
    }
  }

  function sendMessage(body: string): Promise<void> {
    const messageId = createClientId();
    return enqueue({
      operation: 'create',
      itemId: messageId,
      parentId: id,
      request: {
        method: 'post',
        path: '/buildings/{buildingId}/conversations/{id}/messages',
        params: { buildingId, id },
        body: { id: messageId, body },
      },
      preview: {
        id: messageId,
        buildingId,
        conversationId: id,
        senderId: userId,
        body,
        sentAt: new Date().toISOString(),
        readAt: null,
        sequence: 0,
      },
    });
  }

  return {
    query,
    rows,
    historyStatus: historyMutation.status,
    loadHistory,
    sendMessage,
  };
}
