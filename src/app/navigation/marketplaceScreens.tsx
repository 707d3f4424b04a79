import {
  ListingDetailScreen,
  ListingFormScreen,
  MarketplaceScreen,
} from '../../features/marketplace';
import type { StackScreens } from '../../shared/navigation';

export const marketplaceScreens: StackScreens = {
  ListingDetail: ListingDetailScreen,
  ListingForm: ListingFormScreen,
  Marketplace: MarketplaceScreen,
};
