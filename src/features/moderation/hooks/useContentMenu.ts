import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from '../../../shared/i18n';
import { useBuilding } from '../../../shared/session';
import { useActionSheet, useConfirm, useToast } from '../../../shared/ui';
import { useDecisionAction } from './useDecisionAction';
import { useReportAction } from './useReportAction';

interface MenuContent {
  kind: 'post' | 'comment' | 'listing';
  id: string;
  isOwn: boolean;
  isHidden: boolean;
  onEdit: () => void;
  /** Called after the user confirms. A rejection is shown in a toast. */
  onDelete: () => Promise<unknown>;
}

/** Returns a function that opens an item's menu, with the actions that the viewer may take. */
export function useContentMenu() {
  const { t } = useTranslation(['moderation', 'common']);
  const { isManager } = useBuilding();
  const showActionSheet = useActionSheet();
  const confirm = useConfirm();
  const toast = useToast();
  const reportContent = useReportAction();
  const applyDecision = useDecisionAction();

  async function confirmDeletion({ kind, onDelete }: MenuContent) {
    const isConfirmed = await confirm({
      title: t(`confirmDelete.${kind}`),
      message: t('confirmDelete.message'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await onDelete().catch(toast.showError);
    }
  }

  return async function openMenu(content: MenuContent): Promise<void> {
    const { isOwn, isHidden } = content;
    const actions = [
      {
        isAvailable: isOwn && !isHidden,
        label: t('common:edit'),
        icon: Pencil,
        run: content.onEdit,
      },
      {
        isAvailable: isManager && isHidden,
        label: t('decisions.restore'),
        icon: Eye,
        run: () => applyDecision(content, 'restore'),
      },
      {
        isAvailable: isOwn,
        label: t('common:delete'),
        icon: Trash,
        isDestructive: true,
        run: () => confirmDeletion(content),
      },
      {
        isAvailable: !isOwn && !isManager,
        label: t('report.action'),
        icon: Flag,
        run: () => reportContent(content),
      },
      {
        isAvailable: !isOwn && isManager && !isHidden,
        label: t('decisions.hide'),
        icon: EyeOff,
        isDestructive: true,
        run: () => applyDecision(content, 'hide'),
      },
    ];
    const chosenAction = await showActionSheet({
      options: actions
        .filter(action => action.isAvailable)
        .map(action => ({ ...action, value: action })),
    });
    await chosenAction?.run();
  };
}
