import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';

import { useFormat } from '../../format';
import { useTranslation } from '../../i18n';
import { useSyncStatus } from '../../offline';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';

export function OfflineBanner() {
  const { t } = useTranslation();
  const format = useFormat();
  const { isOffline, lastSyncedAt } = useSyncStatus();
  if (!isOffline) {
    return null;
  }
  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      className="mb-2 flex-row flex-wrap items-center justify-center gap-x-2 bg-warning px-4 py-2"
    >
      <Icon icon={WifiOff} size={14} color="warning" />
      <Text variant="caption" weight="semibold" color="warning">
        {t('offline')}
      </Text>
      {lastSyncedAt ? (
        <Text variant="caption" color="warning">
          {t('lastSynced', { time: format.recentTime(new Date(lastSyncedAt)) })}
        </Text>
      ) : null}
    </View>
  );
}
