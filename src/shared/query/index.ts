export { findListedItem } from './findListedItem';
export { invalidateResource } from './invalidation';
export { isResource, queryKeys, type Resource } from './queryKeys';
export { QueryProvider } from './QueryProvider';
export { useInvalidate } from './useInvalidate';
export { useIsOnline } from './useIsOnline';
export { usePagedQuery, type Page } from './usePagedQuery';
