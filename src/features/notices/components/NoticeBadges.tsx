import Pin from 'lucide-react-native/icons/pin';
import { View } from 'react-native';

import { useTranslation } from '../../../shared/i18n';
import { Badge } from '../../../shared/ui';
import { NOTICE_TYPE_STYLES, type Notice } from '../noticeTypes';

export function NoticeBadges({
  notice,
  showsPin = false,
}: {
  notice: Notice;
  showsPin?: boolean;
}) {
  const { t } = useTranslation('notices');
  return (
    <View className="shrink flex-row flex-wrap gap-2">
      <Badge
        label={t(`types.${notice.type}`)}
        {...NOTICE_TYPE_STYLES[notice.type]}
      />
      {notice.status === 'draft' && <Badge label={t('draft')} />}
      {showsPin && notice.pinned && (
        <Badge label={t('pinned')} tone="info" icon={Pin} />
      )}
    </View>
  );
}
