import { randomUUID } from 'node:crypto';
import type { Schemas } from '../../../src/shared/api/types';
import { BUILDING, type AccountStore } from '../AccountStore';
import type { ServerContext } from '../context';
import { findById, toCountedPage } from '../responses';

type Company = Schemas['Company'];

const COMPANIES_PATH = '/buildings/{buildingId}/companies';
const COMPANY_PATH = '/buildings/{buildingId}/companies/{id}';

export function listDirectoryMembers({
  accounts,
}: AccountStore): Schemas['DirectoryMember'][] {
  return accounts.flatMap(({ user, memberships }) =>
    memberships
      .filter(
        ({ buildingId, status }) =>
          buildingId === BUILDING.id && status === 'approved',
      )
      .map(({ id, role, companyId }) => ({
        userId: user.id,
        membershipId: id,
        name: user.name,
        isManager: role === 'manager',
        companyId,
        companyName: null,
      })),
  );
}

export function registerDirectoryRoutes({ router, accounts }: ServerContext) {
  const companies: Company[] = [];

  function addCompany(overrides: Partial<Company> = {}): Company {
    const company = {
      id: randomUUID(),
      buildingId: BUILDING.id,
      name: 'Hanul Robotics',
      industry: 'Manufacturing',
      floor: 5,
      unitNumber: '501',
      description: 'Warehouse robots.',
      logoImageId: null,
      ...overrides,
    };
    companies.push(company);
    return company;
  }

  function buildDetail(company: Company, { memberships }: Schemas['Account']) {
    return {
      ...company,
      members: listDirectoryMembers(accounts).filter(
        member => member.companyId === company.id,
      ),
      canEdit: memberships.some(
        ({ role, companyId }) => role === 'manager' || companyId === company.id,
      ),
    };
  }

  router.handle('get', COMPANIES_PATH, ({ query }) =>
    toCountedPage(
      companies.filter(
        ({ name, industry, floor }) =>
          name.includes(query.search ?? '') &&
          (!query.industry || industry === query.industry) &&
          (!query.floor || floor === Number(query.floor)),
      ),
    ),
  );
  router.handle('get', '/buildings/{buildingId}/company-filters', () => ({
    industries: [...new Set(companies.map(company => company.industry))],
    floors: [...new Set(companies.flatMap(company => company.floor ?? []))],
  }));
  router.handle('get', COMPANY_PATH, ({ path, account }) =>
    buildDetail(findById(companies, path.id), account),
  );
  router.handle('post', COMPANIES_PATH, ({ body, account }) =>
    buildDetail(Object.assign(addCompany(), body), account),
  );
  router.handle('patch', COMPANY_PATH, ({ path, body, account }) =>
    buildDetail(Object.assign(findById(companies, path.id), body), account),
  );
  router.handle('delete', COMPANY_PATH, ({ path }) => {
    companies.splice(companies.indexOf(findById(companies, path.id)), 1);
  });
  router.handle('get', '/buildings/{buildingId}/members', ({ query }) =>
    toCountedPage(
      listDirectoryMembers(accounts)
        .filter(member => member.name.includes(query.search ?? ''))
        .map(member => ({
          ...member,
          companyName:
            companies.find(({ id }) => id === member.companyId)?.name ?? null,
        })),
    ),
  );

  return { companies, addCompany };
}
