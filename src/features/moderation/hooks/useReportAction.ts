import { useApi } from '../../../shared/api';
import { useTranslation } from '../../../shared/i18n';
import { useAssertOnline } from '../../../shared/offline';
import { useBuilding } from '../../../shared/session';
import { useActionSheet, useToast } from '../../../shared/ui';
import { REPORT_REASONS } from '../reasons';
import type { Target } from '../types';

/** Returns a function that asks for a reason, sends the report and shows the outcome. */
export function useReportAction() {
  const { t } = useTranslation('moderation');
  const api = useApi();
  const { buildingId } = useBuilding();
  const assertOnline = useAssertOnline();
  const showActionSheet = useActionSheet();
  const toast = useToast();

  return async function reportContent({ kind, id }: Target): Promise<void> {
    const reason = await showActionSheet({
      title: t('report.title'),
      options: REPORT_REASONS.map(value => ({
        value,
        label: t(`reasons.${value}`),
      })),
    });
    if (reason === null) {
      return;
    }
    try {
      assertOnline();
      await api.post('/buildings/{buildingId}/reports', {
        path: { buildingId },
        body: { targetKind: kind, targetId: id, reason },
      });
      toast.show(t('report.sent'));
    } catch (error) {
      toast.showError(error);
    }
  };
}
