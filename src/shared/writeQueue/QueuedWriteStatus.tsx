import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { View } from 'react-native';
import { useTranslation } from '../i18n';
import { useSyncStatus } from '../offline';
import { Button, Icon, Text, useToast } from '../ui';
import type { QueuedWrite } from './types';
import { useWriteStore } from './WriteQueueProvider';

function PendingStatus({ write }: { write: QueuedWrite }) {
  const { t } = useTranslation('writeQueue');
  const isWaiting = useSyncStatus().isOffline || write.attemptCount > 1;
  const color = isWaiting ? 'warning' : 'muted';
  return (
    <View className="flex-row items-center gap-1">
      <Icon icon={Clock} size={12} color={color} />
      <Text variant="caption" color={color}>
        {isWaiting ? t('waiting') : t('sending')}
      </Text>
    </View>
  );
}

function FailedStatus({ write }: { write: QueuedWrite }) {
  const { t } = useTranslation(['writeQueue', 'common']);
  const store = useWriteStore();
  const toast = useToast();
  return (
    <View className="gap-2 rounded-xl bg-danger p-3">
      <View accessibilityRole="alert" className="flex-row gap-2">
        <Icon icon={CircleAlert} size={18} color="danger" />
        <View className="shrink">
          <Text variant="label" weight="semibold" color="danger">
            {t(`failed.${write.operation}`)}
          </Text>
          <Text variant="secondary" color="danger">
            {write.errorMessage}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap justify-end gap-2">
        <Button
          size="sm"
          variant="secondary"
          label={t('common:discard')}
          onPress={() => store.discard(write.sequence).catch(toast.showError)}
        />
        <Button
          size="sm"
          label={t('common:retry')}
          onPress={() => store.retry(write.sequence).catch(toast.showError)}
        />
      </View>
    </View>
  );
}

/** Shows that `write` is pending, or why the server refused it, with Retry and Discard. */
export function QueuedWriteStatus({ write }: { write?: QueuedWrite }) {
  switch (write?.status) {
    case 'pending':
      return <PendingStatus write={write} />;
    case 'failed':
      return <FailedStatus write={write} />;
    default:
      return null;
  }
}
