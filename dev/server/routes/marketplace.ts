import { randomUUID } from 'node:crypto';
import type { Schemas } from '../../../src/shared/api/types';
import type { ServerContext } from '../context';
import { findById, toCountedPage } from '../responses';
import { listDirectoryMembers } from './directory';

type StoredListing = Omit<Schemas['Listing'], 'canEdit'>;

const LISTINGS_PATH = '/buildings/{buildingId}/listings';
const LISTING_PATH = '/buildings/{buildingId}/listings/{id}';

function addPermission(
  listing: StoredListing,
  { memberships }: Schemas['Account'],
): Schemas['Listing'] {
  return {
    ...listing,
    canEdit: memberships.some(
      ({ companyId }) => companyId === listing.companyId,
    ),
  };
}

export function registerMarketplaceRoutes({ router, accounts }: ServerContext) {
  const listings: StoredListing[] = [];

  function addListing(overrides: Partial<StoredListing> = {}): StoredListing {
    const listing: StoredListing = {
      id: randomUUID(),
      companyId: randomUUID(),
      companyName: 'Daon Print',
      companyFloor: 2,
      companyUnitNumber: '201',
      companyLogoImageId: null,
      title: 'Business cards',
      description: 'Ready the same day.',
      priceText: null,
      category: 'printing',
      imageId: null,
      status: 'visible',
      createdAt: new Date().toISOString(),
      ...overrides,
    };
    listings.unshift(listing);
    return listing;
  }

  router.handle('get', LISTINGS_PATH, ({ query, account }) =>
    toCountedPage(
      listings
        .filter(
          ({ title, category, companyId }) =>
            title.includes(query.search ?? '') &&
            (!query.category || category === query.category) &&
            (!query.companyId || companyId === query.companyId),
        )
        .map(listing => addPermission(listing, account)),
    ),
  );
  router.handle('get', '/buildings/{buildingId}/listing-filters', () => ({
    categories: [...new Set(listings.map(listing => listing.category))],
  }));
  router.handle('get', LISTING_PATH, ({ path, account }) => {
    const listing = findById(listings, path.id);
    return {
      ...addPermission(listing, account),
      contacts: listDirectoryMembers(accounts).filter(
        member => member.companyId === listing.companyId,
      ),
    };
  });
  router.handle('post', LISTINGS_PATH, ({ body, account }) => {
    const companyId = account.memberships[0]?.companyId ?? '';
    return addPermission(addListing({ ...body, companyId }), account);
  });
  router.handle('patch', LISTING_PATH, ({ path, body, account }) =>
    addPermission(Object.assign(findById(listings, path.id), body), account),
  );
  router.handle('delete', LISTING_PATH, ({ path }) => {
    listings.splice(listings.indexOf(findById(listings, path.id)), 1);
  });

  return { listings, addListing };
}
