export { ServicesProvider, useServices } from './ServicesProvider';
export type * from './types';
export { useIsAppActive } from './useIsAppActive';
