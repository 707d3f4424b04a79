import { useEffect, useEffectEvent, useState } from 'react';
import { useApi } from '../../../shared/api';
import { navigationRef } from '../../../shared/navigation';
import { useServices, type PushPayload } from '../../../shared/services';
import { useOptionalBuilding, useSession } from '../../../shared/session';
import { useToast } from '../../../shared/ui';

interface PushTarget extends PushPayload {
  buildingId: string;
}

function navigateToItem({ type, id }: PushPayload): void {
  switch (type) {
    case 'notice':
      return navigationRef.navigate('NoticeDetail', { noticeId: id });
    case 'vote':
      return navigationRef.navigate('VoteDetail', { voteId: id });
    case 'message':
      return navigationRef.navigate('Conversation', { conversationId: id });
  }
}

/** Opens the item of a tapped push, after switching to its building. */
export function usePushOpening(): void {
  const api = useApi();
  const toast = useToast();
  const { push } = useServices();
  const { approvedMemberships, selectBuilding } = useSession();
  const currentBuildingId = useOptionalBuilding()?.buildingId;
  const [target, setTarget] = useState<PushTarget | null>(null);

  async function findBuildingId({ type, id }: PushPayload): Promise<string> {
    // With one building no request is needed, so a cached item opens offline too.
    if (currentBuildingId && approvedMemberships.length === 1) {
      return currentBuildingId;
    }
    return (await api.get('/push-targets/{type}/{id}', { path: { type, id } }))
      .buildingId;
  }

  const openPush = useEffectEvent(async (payload: PushPayload) => {
    try {
      const buildingId = await findBuildingId(payload);
      selectBuilding(buildingId);
      setTarget({ ...payload, buildingId });
    } catch (error) {
      toast.showError(error);
    }
  });

  useEffect(() => push.onOpen(payload => openPush(payload)), [push]);

  // A building switch remounts the navigator, so navigation waits for that render.
  useEffect(() => {
    if (target && target.buildingId === currentBuildingId) {
      navigateToItem(target);
      setTarget(null);
    }
  }, [currentBuildingId, target]);
}
