import { z } from 'zod';
import type { KeyValueStorage } from '../services/types';
import type { StoredSession } from './types';

export const SESSION_STORAGE_KEY = 'session';

// Checks only what start-up reads. The account is refetched as soon as the server is reachable.
const storedSessionSchema = z.object({
  account: z.object({
    user: z.object({ id: z.string() }),
    memberships: z.array(
      z.object({ status: z.string(), building: z.object({ id: z.string() }) }),
    ),
  }),
  buildingId: z.string().nullable(),
});

function isStoredSession(value: unknown): value is StoredSession {
  return storedSessionSchema.safeParse(value).success;
}

export async function readStoredSession(
  storage: KeyValueStorage,
): Promise<StoredSession | null> {
  const value: unknown = JSON.parse(
    (await storage.getItem(SESSION_STORAGE_KEY)) ?? 'null',
  );
  return isStoredSession(value) ? value : null;
}

export function writeStoredSession(
  storage: KeyValueStorage,
  session: StoredSession,
): Promise<void> {
  return storage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));
}
