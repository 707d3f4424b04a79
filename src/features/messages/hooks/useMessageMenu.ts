import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from '../../../shared/i18n';
import { useActionSheet } from '../../../shared/ui';
import { useReportAction } from '../../moderation';

/** Returns a function that opens the actions of a received message. */
export function useMessageMenu(messageId: string): () => Promise<void> {
  const { t } = useTranslation('messages');
  const showActionSheet = useActionSheet();
  const reportContent = useReportAction();

  return async () => {
    const choice = await showActionSheet({
      options: [
        {
          value: 'report',
          label: t('report.action'),
          description: t('report.description'),
          icon: Flag,
          isDestructive: true,
        },
      ],
    });
    if (choice === 'report') {
      await reportContent({ kind: 'message', id: messageId });
    }
  };
}
