import type { QueryClient } from '@tanstack/react-query';
import {
  ApiError,
  createNetworkError,
  type ApiClient,
  type AppSocket,
} from '../api';
import { i18n } from '../i18n';
import { invalidateResource } from '../query';
import type { FileStore } from '../services';
import type { WriteTransport } from './attemptWrite';
import type { QueuedWrite } from './types';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 15_000;

/** Returns whether the server stored the message. */
async function emitMessage(
  socket: AppSocket,
  { itemId, parentId, request }: QueuedWrite,
): Promise<boolean> {
  try {
    const acknowledgement = await socket
      .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
      .emitWithAck('message:send', {
        id: itemId,
        conversationId: String(parentId),
        body: String(request.body?.body),
      });
    return !('error' in acknowledgement);
  } catch {
    throw createNetworkError('message:send was not acknowledged');
  }
}

export function createTransport(
  api: ApiClient,
  socket: AppSocket,
  queryClient: QueryClient,
  files: FileStore,
): WriteTransport {
  return {
    async uploadImage({ buildingId }, file, signal) {
      // The upload of a missing file fails as a network error, which would be retried forever.
      if (!(await files.hasFile(file.uri))) {
        throw new ApiError({
          status: 422,
          code: 'file_missing',
          message: i18n.t('writeQueue:photoMissing'),
        });
      }
      const image = await api.upload('/buildings/{buildingId}/images', {
        path: { buildingId },
        file,
        signal,
      });
      return image.id;
    },

    async sendRequest(write, { method, path, params, body }, signal) {
      // Only a first attempt uses the socket, which can be dead while it reports a connection.
      // A refused message is repeated over HTTP, whose error has the status and the user's language.
      const usesSocket =
        write.kind === 'message' &&
        write.attemptCount === 1 &&
        socket.connected;
      if (usesSocket && (await emitMessage(socket, write))) {
        return;
      }
      await api.request(method, path, { path: params, body, signal });
    },

    refreshLists({ buildingId, kind }) {
      const resource = kind === 'message' ? 'conversation' : kind;
      return invalidateResource(queryClient, buildingId, resource);
    },
  };
}
