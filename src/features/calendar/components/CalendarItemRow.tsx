import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';

import { useFormat } from '../../../shared/format';
import { useTranslation } from '../../../shared/i18n';
import { cn, Icon, Text } from '../../../shared/ui';
import { QueuedWriteStatus } from '../../../shared/writeQueue';
import { SOURCE_COLOR_CLASSES, type CalendarItem } from '../calendarItems';

interface CalendarItemRowProps {
  item: CalendarItem;
  /** The day that the list shows, which decides how a multi-day item states its time. */
  date: string;
}

export function CalendarItemRow({ item, date }: CalendarItemRowProps) {
  const { t } = useTranslation('calendar');
  const format = useFormat();
  const navigation = useNavigation();

  function describeTime(): string {
    const isFirstDay = item.startDate === date;
    const isLastDay = item.endDate === date;
    if (item.allDay || (!isFirstDay && !isLastDay)) {
      return t('allDay');
    }
    if (isFirstDay !== isLastDay) {
      return isFirstDay
        ? t('fromTime', { time: format.time(item.start) })
        : t('untilTime', { time: format.time(item.end) });
    }
    return item.start === item.end
      ? format.time(item.start)
      : `${format.time(item.start)} – ${format.time(item.end)}`;
  }

  function openSource() {
    if (item.sourceId === null) {
      navigation.navigate('CalendarEventDetail', { eventId: item.id });
    } else if (item.source === 'vote') {
      navigation.navigate('VoteDetail', { voteId: item.sourceId });
    } else {
      navigation.navigate('NoticeDetail', { noticeId: item.sourceId });
    }
  }

  const description =
    item.kind === 'noticePublished'
      ? t('kinds.noticePublished')
      : `${describeTime()} · ${t(item.kind === 'voteDeadline' ? 'kinds.voteDeadline' : `sources.${item.source}`)}`;

  return (
    <View>
      <Pressable
        role="button"
        onPress={openSource}
        className="flex-row items-center gap-3 px-4 py-3 active:bg-muted"
      >
        <View
          className={cn(
            'w-1 self-stretch rounded-full',
            SOURCE_COLOR_CLASSES[item.source],
          )}
        />
        <View className="flex-1">
          <Text weight="medium" numberOfLines={2}>
            {item.title}
          </Text>
          <Text variant="secondary">{description}</Text>
        </View>
        <Icon icon={ChevronRight} size={18} color="muted" />
      </Pressable>
      {item.queuedWrite && (
        <View className="-mt-1 pb-3 pl-8 pr-4">
          <QueuedWriteStatus write={item.queuedWrite} />
        </View>
      )}
    </View>
  );
}
