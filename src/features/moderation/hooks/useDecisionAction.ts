import { useApi } from '../../../shared/api';
import { useTranslation } from '../../../shared/i18n';
import { useAssertOnline } from '../../../shared/offline';
import { useInvalidate } from '../../../shared/query';
import { useBuilding } from '../../../shared/session';
import { useConfirm, useToast } from '../../../shared/ui';
import type { Decision, Target } from '../types';

/** Returns a function that sends a manager's decision and shows the outcome. Hiding asks first. */
export function useDecisionAction() {
  const { t } = useTranslation('moderation');
  const api = useApi();
  const { buildingId } = useBuilding();
  const assertOnline = useAssertOnline();
  const invalidate = useInvalidate();
  const confirm = useConfirm();
  const toast = useToast();

  function confirmHiding(): Promise<boolean> {
    return confirm({
      title: t('confirmHide.title'),
      message: t('confirmHide.message'),
      confirmLabel: t('decisions.hide'),
      isDestructive: true,
    });
  }

  return async function applyDecision(
    { kind, id }: Target,
    decision: Decision,
  ): Promise<void> {
    if (decision === 'hide' && !(await confirmHiding())) {
      return;
    }
    try {
      assertOnline();
      await api.post('/buildings/{buildingId}/moderation-decisions', {
        path: { buildingId },
        body: { targetKind: kind, targetId: id, decision },
      });
      toast.show(t(`outcomes.${decision}`));
      // The invalidation of a post, comment or listing includes the report queue.
      await invalidate(kind === 'message' ? 'report' : kind);
    } catch (error) {
      toast.showError(error);
    }
  };
}
