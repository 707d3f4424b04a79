import { useTranslation } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { useConfirm, useToast } from '../../../shared/ui';
import { OwnerSelection } from '../components/OwnerSelection';
import { useUpdateOwner } from '../queries';

export function OwnerMergeScreen({
  route,
  navigation,
}: ScreenProps<'OwnerMerge'>) {
  const { ownerId, name } = route.params;
  const { t } = useTranslation('admin');
  const confirm = useConfirm();
  const toast = useToast();
  const update = useUpdateOwner(ownerId);

  async function mergeOwners(mergedOwnerIds: string[]) {
    const isConfirmed = await confirm({
      title: t('owners.mergeConfirmTitle'),
      message: t('owners.mergeConfirmMessage'),
      confirmLabel: t('owners.merge'),
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await update.mutateAsync({ mergedOwnerIds });
      toast.show(t('owners.merged'));
      navigation.goBack();
    } catch (error) {
      toast.showError(error);
    }
  }

  return (
    <OwnerSelection
      title={t('owners.mergeTitle')}
      hint={t('owners.mergeHint', { name })}
      initialSearch={name}
      excludedId={ownerId}
      submitLabel={t('owners.merge')}
      isSubmitting={update.isPending}
      onSubmit={mergeOwners}
    />
  );
}
