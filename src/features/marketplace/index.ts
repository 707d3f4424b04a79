export { CompanyListings } from './components/CompanyListings';
export { ListingDetailScreen } from './screens/ListingDetailScreen';
export { ListingFormScreen } from './screens/ListingFormScreen';
export { MarketplaceScreen } from './screens/MarketplaceScreen';
