// Creates buildings and members on a running server, through its command line and HTTP API.
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { createApiClient } from '../../src/shared/api/createApiClient';
import type { ApiClient } from '../../src/shared/api/types';
import { fakeFileStore } from '../fakes/files';
import type { Backend } from './backend';
import { SERVER_BINARY_PATH } from './buildServer';

export const TEST_PASSWORD = 'madang-demo-1';

export interface Person {
  name: string;
  email: string;
  token: string;
  userId: string;
  /** The membership in the building that the person was created or signed in for. */
  membershipId: string;
  buildingId: string;
  api: ApiClient;
}

export interface Building {
  backend: Backend;
  buildingId: string;
  joinCode: string;
  manager: Person;
}

export interface PersonDetails {
  name: string;
  email?: string;
  companyName?: string;
}

export function createUniqueEmail(): string {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

export function createClient(
  { apiUrl }: Backend,
  token: string | null = null,
): ApiClient {
  return createApiClient({
    baseUrl: apiUrl,
    token,
    getLanguage: () => 'en',
    appendToForm: fakeFileStore.appendToForm,
  });
}

async function loadPerson(backend: Backend, token: string): Promise<Person> {
  const api = createClient(backend, token);
  const { user, memberships } = await api.get('/me');
  const [membership] = memberships;
  if (!membership) {
    throw new Error(`${user.email} has no membership`);
  }
  return {
    name: user.name,
    email: user.email,
    token,
    userId: user.id,
    membershipId: membership.id,
    buildingId: membership.building.id,
    api,
  };
}

export async function signIn(backend: Backend, email: string): Promise<Person> {
  const { token } = await createClient(backend).post('/auth/login', {
    body: { email, password: TEST_PASSWORD },
  });
  return loadPerson(backend, token);
}

interface BuildingDetails {
  name?: string;
  timeZone?: string;
  manager?: PersonDetails;
}

/** Runs `create-building`, then sets the manager's password and signs them in. */
export async function createBuilding(
  backend: Backend,
  details: BuildingDetails = {},
): Promise<Building> {
  const {
    name = 'Gasan Tech Center',
    timeZone = 'Asia/Seoul',
    manager = { name: 'Jiyoung Han' },
  } = details;
  const email = manager.email ?? createUniqueEmail();
  const { stdout } = await promisify(execFile)(
    SERVER_BINARY_PATH,
    [
      'create-building',
      `--name=${name}`,
      `--time-zone=${timeZone}`,
      `--manager-name=${manager.name}`,
      `--manager-email=${email}`,
    ],
    { env: { ...process.env, DATABASE_URL: backend.databaseUrl } },
  );
  const { buildingId, joinCode, passwordResetCode } = JSON.parse(stdout);
  await createClient(backend).post('/auth/password-reset/confirm', {
    body: { email, code: passwordResetCode, password: TEST_PASSWORD },
  });
  return {
    backend,
    buildingId,
    joinCode,
    manager: await signIn(backend, email),
  };
}

/** Returns a person whose membership is pending. */
export async function signUp(
  { backend, joinCode }: Building,
  details: PersonDetails,
): Promise<Person> {
  const { name, email = createUniqueEmail(), companyName } = details;
  const { token } = await createClient(backend).post('/auth/signup', {
    body: { name, email, password: TEST_PASSWORD, joinCode, companyName },
  });
  return loadPerson(backend, token);
}

export async function approveMembership(
  { manager, buildingId }: Building,
  membershipId: string,
): Promise<void> {
  await manager.api.patch('/buildings/{buildingId}/memberships/{id}', {
    path: { buildingId, id: membershipId },
    body: { status: 'approved' },
  });
}

/** Returns an approved tenant. */
export async function addMember(
  building: Building,
  details: PersonDetails,
): Promise<Person> {
  const person = await signUp(building, details);
  await approveMembership(building, person.membershipId);
  return person;
}

interface UnitDetails {
  number: string;
  floor: number;
  exclusiveArea: number;
}

/** Returns an approved member who is the sole owner of a new `unit`. */
export async function addOwner(
  building: Building,
  details: PersonDetails,
  unit: UnitDetails,
): Promise<Person> {
  const { api } = building.manager;
  const person = await addMember(building, details);
  const path = { buildingId: building.buildingId };
  const owner = await api.post('/buildings/{buildingId}/owners', {
    path,
    body: { name: person.name, membershipId: person.membershipId },
  });
  const { id } = await api.post('/buildings/{buildingId}/units', {
    path,
    body: unit,
  });
  await api.put('/buildings/{buildingId}/units/{id}/ownerships', {
    path: { ...path, id },
    body: {
      ownerships: [
        { ownerId: owner.id, share: { numerator: 1, denominator: 1 } },
      ],
    },
  });
  return person;
}
