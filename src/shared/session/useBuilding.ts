import { useMemo } from 'react';
import type { SessionMembership } from './types';
import { useOptionalSession } from './useSession';

export interface CurrentBuilding {
  buildingId: string;
  name: string;
  timeZone: string;
  role: SessionMembership['role'];
  isManager: boolean;
  membership: SessionMembership;
}

/** Returns null while no building is selected. */
export function useOptionalBuilding(): CurrentBuilding | null {
  const membership = useOptionalSession()?.currentMembership;
  return useMemo(() => {
    if (!membership) {
      return null;
    }
    const { building, role } = membership;
    return {
      buildingId: building.id,
      name: building.name,
      timeZone: building.timeZone,
      role,
      isManager: role === 'manager',
      membership,
    };
  }, [membership]);
}

export function useBuilding(): CurrentBuilding {
  const building = useOptionalBuilding();
  if (!building) {
    throw new Error('useBuilding requires a selected building');
  }
  return building;
}
