import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Siren from 'lucide-react-native/icons/siren';
import { View } from 'react-native';

import type { Schemas } from '../../../shared/api';
import { useFormat } from '../../../shared/format';
import { useTranslation } from '../../../shared/i18n';
import { Card, Icon, Text } from '../../../shared/ui';

export function UrgentNoticeCard({
  notice,
}: {
  notice: NonNullable<Schemas['Home']['urgentNotice']>;
}) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const format = useFormat();

  return (
    <Card
      tone="danger"
      className="flex-row items-center gap-3"
      onPress={() =>
        navigation.navigate('NoticeDetail', { noticeId: notice.id })
      }
    >
      <View className="h-10 w-10 items-center justify-center self-start rounded-xl bg-destructive">
        <Icon icon={Siren} color="onDestructive" />
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="overline" color="danger">
          {t('urgentNotice')}
        </Text>
        <Text variant="heading" numberOfLines={3}>
          {notice.title}
        </Text>
        <Text variant="secondary" color="danger">
          {notice.eventStart
            ? format.dateTimeRange(notice.eventStart, notice.eventEnd)
            : notice.publishedAt && format.relativeTime(notice.publishedAt)}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={18} color="danger" />
    </Card>
  );
}
