import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { useFormat } from '../../../shared/format';
import { useTranslation } from '../../../shared/i18n';
import { Card, Icon, IconTile, Text } from '../../../shared/ui';

interface ScheduleCardProps {
  start: string;
  end: string | null;
  /** A draft is not on the calendar. */
  isOnCalendar: boolean;
}

export function ScheduleCard({ start, end, isOnCalendar }: ScheduleCardProps) {
  const { t } = useTranslation('notices');
  const navigation = useNavigation();
  const format = useFormat();

  const isSingleDay = !end || format.localDate(start) === format.localDate(end);
  const times = end ? [start, end] : [start];
  const lines = isSingleDay
    ? [format.longDate(start), times.map(time => format.time(time)).join(' – ')]
    : [`${format.dateTime(start)} –`, format.dateTime(end)];

  function openCalendar() {
    navigation.navigate(
      'Tabs',
      { screen: 'Calendar', params: { date: format.localDate(start) } },
      { pop: true },
    );
  }

  return (
    <Card
      className="flex-row items-center gap-3"
      onPress={isOnCalendar ? openCalendar : undefined}
    >
      <IconTile icon={CalendarClock} />
      <View className="flex-1 gap-0.5">
        <Text variant="heading">{lines.join('\n')}</Text>
        <Text variant="caption">
          {t(isOnCalendar ? 'detail.openCalendar' : 'detail.calendarPending')}
        </Text>
      </View>
      {isOnCalendar && <Icon icon={ChevronRight} size={18} color="muted" />}
    </Card>
  );
}
