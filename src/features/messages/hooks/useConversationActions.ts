import Ban from 'lucide-react-native/icons/ban';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useTranslation } from '../../../shared/i18n';
import { useActionSheet, useConfirm, useToast } from '../../../shared/ui';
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

  return {
    openMenu,
    unblock: () => setBlocked(false),
    isUnblocking: blockMutation.isPending,
  };
}
