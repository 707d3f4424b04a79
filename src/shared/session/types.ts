import type { ApiResponse } from '../api';

export type Account = ApiResponse<'get', '/me'>;
export type SessionUser = Account['user'];
export type SessionMembership = Account['memberships'][number];

/** What the app needs, besides the token, to start with no network. */
export interface StoredSession {
  account: Account;
  buildingId: string | null;
}

/** Selects the group of screens that the navigator shows. */
export type SessionStage =
  'signedOut' | 'waiting' | 'pickingBuilding' | 'ready';
