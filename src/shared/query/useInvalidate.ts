import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useBuilding } from '../session';
import { invalidateResource } from './invalidation';
import type { Resource } from './queryKeys';

/** Returns a function that refetches what a change to a resource of the current building affects. */
export function useInvalidate(): (resource: Resource) => Promise<void> {
  const queryClient = useQueryClient();
  const { buildingId } = useBuilding();
  return useCallback(
    resource => invalidateResource(queryClient, buildingId, resource),
    [buildingId, queryClient],
  );
}
