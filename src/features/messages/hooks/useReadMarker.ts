import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useApi, useSocket, useSocketEvent } from '../../../shared/api';
import { useIsOnline } from '../../../shared/query';
import { useIsAppActive } from '../../../shared/services';
import { conversationKeys } from '../queries';
import type { Conversation, Message } from '../types';

/** Marks `messages` as read while the thread is on screen and the app is in the foreground. */
export function useReadMarker(
  { id, buildingId, readSequence, peer }: Conversation,
  messages: readonly Message[],
): void {
  const api = useApi();
  const socket = useSocket();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();
  const newestReceived = messages.find(
    message => message.senderId === peer.userId,
  );
  const upToMessageId =
    newestReceived && newestReceived.sequence > readSequence
      ? newestReceived.id
      : undefined;

  const markRead = useCallback(() => {
    if (!upToMessageId || !isFocused || !isAppActive || !isOnline) {
      return;
    }
    if (socket.connected) {
      socket.emit('message:read', { conversationId: id, upToMessageId });
      return;
    }
    api
      .post('/buildings/{buildingId}/conversations/{id}/read', {
        path: { buildingId, id },
        body: { upToMessageId },
      })
      .then(() =>
        queryClient.invalidateQueries({
          queryKey: conversationKeys.summaries(buildingId),
        }),
      )
      // The marker is sent again when the socket connects.
      .catch(() => undefined);
  }, [
    api,
    buildingId,
    id,
    isAppActive,
    isFocused,
    isOnline,
    queryClient,
    socket,
    upToMessageId,
  ]);

  useEffect(markRead, [markRead]);
  useSocketEvent('connect', markRead);
}
