import { View } from 'react-native';

import { useFormat } from '../../../shared/format';
import { useTranslation } from '../../../shared/i18n';
import { RemoteImageGrid } from '../../../shared/images';
import { Callout, Divider, Skeleton, Text } from '../../../shared/ui';
import type { Notice } from '../noticeTypes';
import { NoticeBadges } from './NoticeBadges';
import { ScheduleCard } from './ScheduleCard';

interface NoticeArticleProps {
  notice: Notice;
  /** Whether the rest of a truncated body is on its way. */
  isLoading: boolean;
}

export function NoticeArticle({ notice, isLoading }: NoticeArticleProps) {
  const { t } = useTranslation('notices');
  const format = useFormat();
  const listedAt = notice.publishedAt ?? notice.createdAt;
  const bylineParts = [
    t('detail.author'),
    `${format.date(listedAt)} ${format.time(listedAt)}`,
    notice.editedAt && t('detail.edited'),
  ];

  return (
    <View className="gap-4">
      <View className="gap-2">
        <NoticeBadges notice={notice} showsPin />
        <Text role="heading" variant="title" selectable className="pt-1">
          {notice.title}
        </Text>
        <Text variant="secondary">
          {bylineParts.filter(Boolean).join(' · ')}
        </Text>
      </View>
      {notice.eventStart ? (
        <ScheduleCard
          start={notice.eventStart}
          end={notice.eventEnd}
          isOnCalendar={notice.status === 'published'}
        />
      ) : (
        <Divider />
      )}
      <Text selectable className="leading-[26px]">
        {notice.isBodyTruncated ? `${notice.body}…` : notice.body}
      </Text>
      {notice.isBodyTruncated &&
        (isLoading ? (
          <Skeleton className="h-16" />
        ) : (
          <Callout tone="warning" message={t('detail.truncated')} />
        ))}
      <RemoteImageGrid imageIds={notice.images} />
    </View>
  );
}
