import { useTranslation } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { useToast } from '../../../shared/ui';
import { OwnerSelection } from '../components/OwnerSelection';
import { useUpdateMembership } from '../queries';

export function OwnerLinkScreen({
  route,
  navigation,
}: ScreenProps<'OwnerLink'>) {
  const { membershipId, name } = route.params;
  const { t } = useTranslation('admin');
  const toast = useToast();
  const update = useUpdateMembership(membershipId);

  async function linkOwners(ownerIds: string[]) {
    try {
      await update.mutateAsync({ ownerIds });
      toast.show(t('owners.linked'));
      navigation.goBack();
    } catch (error) {
      toast.showError(error);
    }
  }

  return (
    <OwnerSelection
      title={t('owners.linkTitle')}
      hint={t('owners.linkHint', { name })}
      initialSearch={name}
      hasAccount={false}
      submitLabel={t('owners.link')}
      isSubmitting={update.isPending}
      onSubmit={linkOwners}
    />
  );
}
