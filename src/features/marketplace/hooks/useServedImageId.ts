import { useBuilding } from '../../../shared/session';
import type { Listing } from '../types';

/** The server serves the image of a hidden listing to managers only. */
export function useServedImageId({ imageId, status }: Listing): string | null {
  const { isManager } = useBuilding();
  return status === 'visible' || isManager ? imageId : null;
}
