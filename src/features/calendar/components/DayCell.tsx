import { getDate } from 'date-fns/getDate';
import { parseISO } from 'date-fns/parseISO';
import { Pressable, View } from 'react-native';

import { useFormat } from '../../../shared/format';
import { useTranslation } from '../../../shared/i18n';
import { cn, Text, type ContentColor } from '../../../shared/ui';
import {
  CALENDAR_SOURCES,
  getMonth,
  selectItemsOnDate,
  SOURCE_COLOR_CLASSES,
  type CalendarItem,
} from '../calendarItems';

export interface GridState {
  today: string;
  selectedDate: string;
  items: readonly CalendarItem[];
  onSelectDate: (date: string) => void;
}

export function DayCell({ date, grid }: { date: string; grid: GridState }) {
  const { t } = useTranslation('calendar');
  const format = useFormat();
  const dayItems = selectItemsOnDate(grid.items, date);
  const sources = CALENDAR_SOURCES.filter(source =>
    dayItems.some(item => item.source === source),
  );
  const isSelected = date === grid.selectedDate;
  const isToday = date === grid.today;
  const isInMonth = getMonth(date) === getMonth(grid.selectedDate);

  function getTextColor(): ContentColor {
    if (isSelected) {
      return 'onPrimary';
    }
    if (isToday) {
      return 'primary';
    }
    return isInMonth ? 'default' : 'muted';
  }

  const label = [
    format.longDate(date),
    isToday && t('today'),
    dayItems.length > 0 && t('itemCount', { count: dayItems.length }),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => grid.onSelectDate(date)}
      className="h-12 flex-1 items-center gap-px pt-1 active:opacity-60"
    >
      <View
        className={cn(
          'h-8 w-8 items-center justify-center rounded-full border',
          isSelected || isToday ? 'border-primary' : 'border-transparent',
          isSelected ? 'bg-primary' : 'bg-transparent',
        )}
      >
        <Text
          variant="label"
          weight={isInMonth ? 'semibold' : 'regular'}
          color={getTextColor()}
          maxFontSizeMultiplier={1.4}
        >
          {getDate(parseISO(date))}
        </Text>
      </View>
      <View className="flex-row gap-0.5">
        {sources.map(source => (
          <View
            key={source}
            className={cn(
              'h-[5px] w-[5px] rounded-full',
              SOURCE_COLOR_CLASSES[source],
            )}
          />
        ))}
      </View>
    </Pressable>
  );
}
