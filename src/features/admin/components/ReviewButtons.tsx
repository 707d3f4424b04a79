import { View } from 'react-native';

import type { Schemas } from '../../../shared/api';
import { useTranslation } from '../../../shared/i18n';
import { Button } from '../../../shared/ui';

interface ReviewButtonsProps {
  approveLabel: string;
  isDisabled?: boolean;
  /** The decision that is being saved, if any. */
  savingStatus: Schemas['MembershipStatus'] | null | undefined;
  onApprove: () => void;
  onReject: () => void;
}

export function ReviewButtons({
  approveLabel,
  isDisabled = false,
  savingStatus,
  onApprove,
  onReject,
}: ReviewButtonsProps) {
  const { t } = useTranslation('admin');
  return (
    <View className="flex-row gap-3">
      <Button
        variant="secondary"
        className="flex-1"
        label={t('pending.reject')}
        isLoading={savingStatus === 'rejected'}
        isDisabled={isDisabled || savingStatus === 'approved'}
        onPress={onReject}
      />
      <Button
        className="flex-1"
        label={approveLabel}
        isLoading={savingStatus === 'approved'}
        isDisabled={isDisabled || savingStatus === 'rejected'}
        onPress={onApprove}
      />
    </View>
  );
}
