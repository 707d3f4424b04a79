import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Pin from 'lucide-react-native/icons/pin';
import { View } from 'react-native';

import { useFormat } from '../../../shared/format';
import { useTranslation } from '../../../shared/i18n';
import { RemoteImage } from '../../../shared/images';
import { Card, Icon, Text } from '../../../shared/ui';
import type { Notice } from '../noticeTypes';
import { NoticeBadges } from './NoticeBadges';

export function NoticeCard({ notice }: { notice: Notice }) {
  const { t } = useTranslation('notices');
  const navigation = useNavigation();
  const format = useFormat();
  const [thumbnailId] = notice.images;
  const age = format.relativeTime(notice.publishedAt ?? notice.createdAt);
  const schedule =
    notice.eventStart &&
    format.dateTimeRange(notice.eventStart, notice.eventEnd);
  const labelParts = [
    notice.title,
    t(`types.${notice.type}`),
    notice.pinned && t('pinned'),
    notice.isUnread && t('unread'),
    schedule,
    age,
  ];

  return (
    <Card
      className="gap-2.5"
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={() =>
        navigation.navigate('NoticeDetail', { noticeId: notice.id })
      }
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1.5">
        <NoticeBadges notice={notice} />
        <View className="flex-row items-center gap-2">
          {notice.pinned && <Icon icon={Pin} size={14} color="muted" />}
          <Text variant="caption">{age}</Text>
          {notice.isUnread && (
            <View className="h-2.5 w-2.5 rounded-full bg-primary" />
          )}
        </View>
      </View>
      <View className="flex-row gap-3">
        <View className="flex-1 gap-1">
          <Text
            variant="heading"
            weight={notice.isUnread ? 'bold' : 'semibold'}
            numberOfLines={2}
          >
            {notice.title}
          </Text>
          <Text variant="secondary" numberOfLines={2}>
            {notice.body.replace(/\s+/g, ' ')}
          </Text>
        </View>
        {thumbnailId ? (
          <RemoteImage
            imageId={thumbnailId}
            className="h-[68px] w-[68px] overflow-hidden rounded-xl bg-muted"
          />
        ) : null}
      </View>
      {schedule ? (
        <View className="flex-row items-center gap-1.5">
          <Icon icon={CalendarClock} size={15} color="primary" />
          <Text
            variant="caption"
            color="primary"
            weight="semibold"
            className="shrink"
          >
            {schedule}
          </Text>
        </View>
      ) : null}
    </Card>
  );
}
