import type { Schemas } from '../../shared/api';

export type Listing = Schemas['Listing'];
export type ListingDetail = Schemas['ListingDetail'];
