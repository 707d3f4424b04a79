import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useCallback } from 'react';
import { useTranslation } from '../../../shared/i18n';
import { useActionSheet, useConfirm, useToast } from '../../../shared/ui';
import { useReportAction } from '../../moderation';
import { useSetBlocked } from '../queries';
import type { Conversation } from '../types';

export function useConversationActions(
  { peer, isBlocked }: Conversation,
  name: string,
) {
  const { t } = useTranslation('messages');
  const showActionSheet = useActionSheet();
  const confirm = useConfirm();
  const toast = useToast();
  const report = useReportAction();
  const blockMutation = useSetBlocked();

  function setBlocked(nextIsBlocked: boolean) {
    if (!peer.userId) {
      return;
    }
    blockMutation.mutate(
      { userId: peer.userId, isBlocked: nextIsBlocked },
      {
        onSuccess: () =>
          toast.show(
            t(nextIsBlocked ? 'block.blocked' : 'block.unblocked', { name }),
          ),
        onError: toast.showError,
      },
    );
  }

  async function openMenu() {
    const choice = await showActionSheet({
      title: name,
      options: [
        isBlocked
          ? { value: 'unblock', label: t('block.unblock'), icon: UserCheck }
          : {
              value: 'block',
              label: t('block.block'),
              icon: Ban,
              isDestructive: true,
            },
      ],
    });
    if (choice === 'unblock') {
      setBlocked(false);
    } else if (choice === 'block') {
      const isConfirmed = await confirm({
        title: t('block.confirmTitle', { name }),
        message: t('block.confirmMessage'),
        confirmLabel: t('block.block'),
        isDestructive: true,
      });
      if (isConfirmed) {
        setBlocked(true);
      }
    }
  }

  const openMessageMenu = useCallback(
    async (messageId: string) => {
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
        await report({ kind: 'message', id: messageId });
      }
    },
    [report, showActionSheet, t],
  );

  return {
    openMenu,
    openMessageMenu,
    unblock: () => setBlocked(false),
    isUnblocking: blockMutation.isPending,
  };
}
