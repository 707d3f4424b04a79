import {
  DETAIL_STATES,
  LIST_STATES,
  type ScreenContext,
  type ScreenSpec,
} from './types';

async function findListingId(
  { person, buildingId }: ScreenContext,
  search: string,
): Promise<string> {
  const { items } = await person.api.get('/buildings/{buildingId}/listings', {
    path: { buildingId },
    query: { search },
  });
  return items[0]!.id;
}

export const marketplaceScreens: ScreenSpec[] = [
  {
    name: 'listings',
    user: 'tenant',
    route: ['Marketplace'],
    states: LIST_STATES,
  },
  {
    name: 'listing',
    user: 'tenant',
    route: async context => [
      'ListingDetail',
      { listingId: await findListingId(context, 'coffee subscription') },
    ],
    states: DETAIL_STATES,
  },
  {
    name: 'own-listing',
    user: 'tenant',
    route: async context => [
      'ListingDetail',
      { listingId: await findListingId(context, 'website') },
    ],
  },
  { name: 'new-listing', user: 'tenant', route: ['ListingForm', {}] },
];
