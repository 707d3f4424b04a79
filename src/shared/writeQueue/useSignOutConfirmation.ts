import { useTranslation } from '../i18n';
import { useConfirm } from '../ui';
import { useWriteStore } from './WriteQueueProvider';

/** Returns a function that removes the account's unsent writes and their files from the device. */
export function useClearAccountData(): () => Promise<void> {
  const store = useWriteStore();
  return () => store.clear();
}

/** Returns a function that asks before unsent writes are discarded, and resolves to whether to sign out. */
export function useSignOutConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation('writeQueue');
  const store = useWriteStore();
  const confirm = useConfirm();

  return async () => {
    await store.load();
    const unsentWrites = store
      .getWrites()
      .filter(write => write.status !== 'sent');
    const count = new Set(unsentWrites.map(write => write.itemId)).size;
    const isConfirmed =
      count === 0 ||
      (await confirm({
        title: t('signOut.title'),
        message: t('signOut.message', { count }),
        confirmLabel: t('signOut.confirm'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      await store.clear();
    }
    return isConfirmed;
  };
}
