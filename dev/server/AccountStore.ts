import { randomUUID } from 'node:crypto';
import type { Schemas } from '../../src/shared/api/types';

type Account = Schemas['Account'];
type Membership = Account['memberships'][number];

export const PASSWORD = 'correct-password';

export const BUILDING: Membership['building'] = {
  id: '00000000-0000-4000-8000-000000000001',
  name: 'Gasan Tech Center',
  timeZone: 'Asia/Seoul',
  utcOffsetMinutes: 540,
  officePhone: '02-555-0100',
  officeEmail: 'office@example.com',
  officeHours: 'Weekdays 09:00–18:00',
};

export function buildMembership(
  overrides: Partial<Membership> = {},
): Membership {
  const building = overrides.building ?? BUILDING;
  return {
    id: randomUUID(),
    userId: randomUUID(),
    buildingId: building.id,
    role: 'tenant',
    status: 'approved',
    companyId: null,
    createdAt: new Date().toISOString(),
    building,
    ...overrides,
  };
}

export class AccountStore {
  readonly accounts: Account[] = [];
  readonly accountByToken = new Map<string, Account>();

  /** Adds an account with one membership, by default an approved tenant of `BUILDING`. */
  add(
    user: Partial<Account['user']> = {},
    membership: Partial<Membership> = {},
  ): Account {
    const account: Account = {
      user: {
        id: randomUUID(),
        name: 'Sora Lee',
        email: `member${this.accounts.length + 1}@example.com`,
        language: 'en',
        notifyNotices: true,
        notifyVotes: true,
        notifyMessages: true,
        ...user,
      },
      memberships: [buildMembership(membership)],
    };
    this.accounts.push(account);
    return account;
  }

  issueToken(account: Account): string {
    const token = randomUUID();
    this.accountByToken.set(token, account);
    return token;
  }
}
