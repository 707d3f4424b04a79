import type { LocalImage } from '../services';

export type WriteKind = 'post' | 'comment' | 'calendarEvent' | 'message';

export type WriteOperation = 'create' | 'update' | 'delete';

export type StoredRequest = {
  method: 'post' | 'patch' | 'put' | 'delete';
  /** An OpenAPI path template, such as `/buildings/{buildingId}/posts`. */
  path: string;
  params: Record<string, string>;
  body?: Record<string, unknown>;
};

/** An image that the server has (`id`), one on the device (`file`), or both once it is uploaded. */
export type QueuedImage =
  { id: string; file?: undefined } | { id?: string; file: LocalImage };

export type NewWrite = {
  kind: WriteKind;
  operation: WriteOperation;
  buildingId: string;
  itemId: string;
  /** The post of a comment, or the conversation of a message. */
  parentId?: string;
  request: StoredRequest;
  /** The item as lists show it until the server has it. */
  preview?: unknown;
  /** Sent as `request.body.images`, once every image has an id. */
  images?: QueuedImage[];
};

export type QueuedWrite = NewWrite & {
  /** The position in the account's queue, and the identifier of the entry. */
  sequence: number;
  /** A `sent` entry exists only in memory, until the lists that show its item are refetched. */
  status: 'pending' | 'failed' | 'sent';
  /** Stored before each attempt. Zero proves that the write has had no effect on the server. */
  attemptCount: number;
  errorMessage?: string;
};

export type QueueChange = {
  savedWrite?: QueuedWrite;
  removedWrites: QueuedWrite[];
};
