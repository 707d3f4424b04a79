import { BUILDING, server } from '../../../../dev/testing';
import type { Schemas } from '../../../shared/api';

export const WHOLE_SHARE = { numerator: 1, denominator: 1 };

export function addMembership(
  overrides: Partial<Schemas['Membership']> = {},
): Schemas['Membership'] {
  const index = server.admin.memberships.length;
  const membership: Schemas['Membership'] = {
    id: `membership-${index}`,
    buildingId: BUILDING.id,
    userId: `user-${index}`,
    name: 'Yuna Seo',
    email: `person${index}@example.com`,
    role: 'tenant',
    status: 'approved',
    companyId: null,
    companyName: null,
    requestedCompanyId: null,
    requestedCompanyName: null,
    ownerId: null,
    createdAt: '2027-01-05T00:00:00Z',
    ...overrides,
  };
  server.admin.memberships.push(membership);
  return membership;
}

export function addUnit(
  overrides: Partial<Schemas['Unit']> = {},
): Schemas['Unit'] {
  const unit: Schemas['Unit'] = {
    id: `unit-${server.admin.units.length}`,
    buildingId: BUILDING.id,
    wing: null,
    number: '101',
    floor: 1,
    exclusiveArea: 84.5,
    ownerships: [],
    ...overrides,
  };
  server.admin.units.push(unit);
  return unit;
}

export function buildOwnedUnit(number: string): Schemas['OwnedUnit'] {
  return {
    id: `unit-${number}`,
    wing: null,
    number,
    floor: 1,
    exclusiveArea: 50,
    share: WHOLE_SHARE,
  };
}

export function addOwner(name: string, unitNumber: string): Schemas['Owner'] {
  const owner = {
    id: `owner-${unitNumber}`,
    name,
    membershipId: null,
    memberName: null,
    units: [buildOwnedUnit(unitNumber)],
  };
  server.admin.owners.push(owner);
  return owner;
}
