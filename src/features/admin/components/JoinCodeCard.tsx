import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share-2';
import { View } from 'react-native';

import type { Schemas } from '../../../shared/api';
import { useTranslation } from '../../../shared/i18n';
import { useServices } from '../../../shared/services';
import { Button, Card, Text, useConfirm, useToast } from '../../../shared/ui';
import { useRotateJoinCode } from '../queries';

export function JoinCodeCard({ building }: { building: Schemas['Building'] }) {
  const { t } = useTranslation('admin');
  const { share } = useServices();
  const confirm = useConfirm();
  const toast = useToast();
  const rotate = useRotateJoinCode();

  function shareCode() {
    const invitation = t('building.invitation', {
      building: building.name,
      code: building.joinCode,
    });
    share.shareText(invitation).catch(toast.showError);
  }

  async function rotateCode() {
    const isConfirmed = await confirm({
      title: t('building.rotateTitle'),
      message: t('building.rotateMessage'),
      confirmLabel: t('building.rotateConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      rotate.mutate(undefined, {
        onSuccess: () => toast.show(t('building.rotated')),
        onError: error => toast.showError(error),
      });
    }
  }

  return (
    <Card className="gap-4">
      <View className="items-center gap-1">
        <Text variant="overline">{t('building.joinCode')}</Text>
        <Text
          variant="figure"
          color="primary"
          selectable
          maxFontSizeMultiplier={1.1}
          className="tracking-widest"
        >
          {building.joinCode}
        </Text>
        <Text variant="secondary" className="text-center">
          {t('building.joinCodeHint')}
        </Text>
      </View>
      <View className="flex-row gap-3">
        <Button
          variant="secondary"
          className="flex-1"
          icon={RefreshCw}
          label={t('building.rotate')}
          isLoading={rotate.isPending}
          onPress={rotateCode}
        />
        <Button
          variant="secondary"
          className="flex-1"
          icon={Share}
          label={t('building.share')}
          onPress={shareCode}
        />
      </View>
    </Card>
  );
}
