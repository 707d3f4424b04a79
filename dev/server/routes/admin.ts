import { randomUUID } from 'node:crypto';
import type { Schemas } from '../../../src/shared/api/types';
import { BUILDING } from '../AccountStore';
import type { ServerContext } from '../context';
import { findById, toPage } from '../responses';

function buildBuilding(): Schemas['Building'] {
  return {
    ...BUILDING,
    joinCode: 'GASAN234',
    totalVotingArea: 0,
    unitCount: 0,
    ownerCount: 0,
    linkedOwnerCount: 0,
    memberCount: 1,
    pendingMemberCount: 0,
  };
}

function buildImportReport(): Schemas['UnitImport'] {
  return {
    unitCount: 0,
    totalVotingArea: 0,
    errors: [],
    addedUnitCount: 0,
    changedUnitCount: 0,
    unchangedUnitCount: 0,
    unlistedUnitCount: 0,
    ownerlessUnitCount: 0,
    formerOwnerCount: 0,
    duplicateNameCount: 0,
    changes: [],
  };
}

function buildUnitFields({
  wing,
  ownerships,
  ...fields
}: Schemas['CreateUnitRequest']) {
  return {
    ...fields,
    wing: wing || null,
    ownerships: (ownerships ?? []).map(ownership => ({
      ownerId: ownership.ownerId ?? randomUUID(),
      ownerName: ownership.ownerName ?? '',
      hasAccount: false,
      share: ownership.share,
      isRepresentative: ownership.isRepresentative ?? false,
    })),
  };
}

function registerBuildingRoutes({ router }: ServerContext) {
  const building = buildBuilding();
  const auditEntries: Schemas['AuditLogEntry'][] = [];

  router.handle('get', '/buildings/{buildingId}', () => building);
  router.handle('patch', '/buildings/{buildingId}', ({ body }) =>
    Object.assign(building, body),
  );
  router.handle('post', '/buildings/{buildingId}/join-code', () =>
    Object.assign(building, { joinCode: 'NEWCODE2' }),
  );
  router.handle('get', '/buildings/{buildingId}/audit-entries', () =>
    toPage(auditEntries),
  );
  return { building, auditEntries };
}

function registerMembershipRoutes({ router }: ServerContext) {
  const memberships: Schemas['Membership'][] = [];

  router.handle('get', '/buildings/{buildingId}/memberships', ({ query }) =>
    toPage(
      memberships.filter(
        ({ status, name }) =>
          status === (query.status ?? status) &&
          name.includes(query.search ?? ''),
      ),
    ),
  );
  router.handle('get', '/buildings/{buildingId}/memberships/{id}', ({ path }) =>
    findById(memberships, path.id),
  );
  router.handle(
    'patch',
    '/buildings/{buildingId}/memberships/{id}',
    ({ path, body: { ownerIds, ...fields } }) =>
      Object.assign(
        findById(memberships, path.id),
        fields,
        ownerIds && { ownerId: ownerIds[0] ?? null },
      ),
  );
  router.handle(
    'post',
    '/buildings/{buildingId}/membership-reviews',
    ({ body }) => {
      for (const id of body.membershipIds) {
        findById(memberships, id).status = body.status;
      }
      return { reviewedCount: body.membershipIds.length };
    },
  );
  return { memberships };
}

function registerUnitRoutes({ router }: ServerContext) {
  const units: Schemas['Unit'][] = [];
  const owners: Schemas['Owner'][] = [];
  const importReport = buildImportReport();
  const ownUnits: Schemas['OwnUnits'] = {
    units: [],
    votingPower: 0,
    totalVotingArea: 0,
  };

  router.handle('get', '/buildings/{buildingId}/units', () => toPage(units));
  router.handle('get', '/buildings/{buildingId}/units/{id}', ({ path }) =>
    findById(units, path.id),
  );
  router.handle('post', '/buildings/{buildingId}/units', ({ path, body }) => {
    const unit = { id: randomUUID(), ...path, ...buildUnitFields(body) };
    units.push(unit);
    return unit;
  });
  router.handle(
    'patch',
    '/buildings/{buildingId}/units/{id}',
    ({ path, body }) =>
      // The app sends every field.
      Object.assign(
        findById(units, path.id),
        buildUnitFields(body as Schemas['CreateUnitRequest']),
      ),
  );
  router.handle('delete', '/buildings/{buildingId}/units/{id}', ({ path }) => {
    units.splice(units.indexOf(findById(units, path.id)), 1);
  });
  router.handle(
    'post',
    '/buildings/{buildingId}/unit-imports',
    () => importReport,
  );
  router.handle('get', '/buildings/{buildingId}/my-units', () => ownUnits);
  router.handle('get', '/buildings/{buildingId}/owners', ({ query }) =>
    toPage(owners.filter(({ name }) => name.includes(query.search ?? ''))),
  );
  router.handle('get', '/buildings/{buildingId}/owners/{id}', ({ path }) =>
    findById(owners, path.id),
  );
  router.handle(
    'patch',
    '/buildings/{buildingId}/owners/{id}',
    ({ path, body }) => {
      const owner = findById(owners, path.id);
      return Object.assign(owner, { name: body.name ?? owner.name });
    },
  );
  return { units, owners, importReport, ownUnits };
}

export function registerAdminRoutes(context: ServerContext) {
  return {
    ...registerBuildingRoutes(context),
    ...registerMembershipRoutes(context),
    ...registerUnitRoutes(context),
  };
}
