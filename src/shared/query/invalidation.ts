import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { ACCOUNT_QUERY_KEY } from '../session';
import { queryKeys, type Resource } from './queryKeys';

/** For each resource, the other resources whose responses embed or derive from it. */
const DEPENDENT_RESOURCES: Record<Resource, Resource[]> = {
  assistant: [],
  building: ['home'],
  calendarEvent: ['home'],
  comment: ['post', 'report'],
  company: ['listing', 'membership', 'post', 'report'],
  conversation: [],
  home: [],
  listing: ['company', 'report'],
  membership: ['building', 'company', 'home', 'listing', 'unit', 'vote'],
  notice: ['calendarEvent', 'home'],
  post: ['report'],
  report: [],
  unit: ['building', 'membership', 'vote'],
  vote: ['calendarEvent', 'home'],
};

/** The account carries each membership's role, company and building details. */
const ACCOUNT_RESOURCES: Resource[] = ['building', 'membership', 'unit'];

/** Refetches what a change to `resource` affects, and resolves when the visible queries are current. */
export async function invalidateResource(
  queryClient: QueryClient,
  buildingId: string,
  resource: Resource,
): Promise<void> {
  const keys: QueryKey[] = [resource, ...DEPENDENT_RESOURCES[resource]].map(
    name => queryKeys[name](buildingId),
  );
  if (ACCOUNT_RESOURCES.includes(resource)) {
    keys.push(ACCOUNT_QUERY_KEY);
  }
  await Promise.all(
    keys.map(async queryKey => {
      // `invalidateQueries` joins a first load that is in flight, and its response may predate the change.
      await queryClient.cancelQueries({
        queryKey,
        type: 'active',
        fetchStatus: 'fetching',
      });
      await queryClient.invalidateQueries({ queryKey });
    }),
  );
}
