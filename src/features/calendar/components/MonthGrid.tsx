import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { useFormat } from '../../../shared/format';
import { useTranslation } from '../../../shared/i18n';
import { cn, IconButton, Text } from '../../../shared/ui';
import {
  CALENDAR_SOURCES,
  getMonth,
  listGridDates,
  listGridWeeks,
  shiftMonth,
  SOURCE_COLOR_CLASSES,
} from '../calendarItems';
import { DayCell, type GridState } from './DayCell';

const SWIPE_ACTIVATION_DISTANCE = 20;
const SWIPE_COMPLETION_DISTANCE = 48;
const SAMPLE_WEEK = listGridDates('2000-01').slice(0, 7);

export function MonthGrid(gridState: GridState) {
  const { today, selectedDate, onSelectDate } = gridState;
  const { t } = useTranslation('calendar');
  const format = useFormat();
  const month = getMonth(selectedDate);

  function changeMonth(offset: number) {
    const targetMonth = shiftMonth(month, offset);
    onSelectDate(targetMonth === getMonth(today) ? today : `${targetMonth}-01`);
  }

  // A vertical drag fails the swipe, so that the screen still scrolls.
  const swipeGesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE],
    failOffsetY: [-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE],
    onDeactivate: ({ translationX }) => {
      if (Math.abs(translationX) >= SWIPE_COMPLETION_DISTANCE) {
        changeMonth(translationX < 0 ? 1 : -1);
      }
    },
  });

  return (
    <View className="overflow-hidden rounded-2xl border border-border bg-card">
      <View className="flex-row items-center py-1.5 pl-4 pr-1">
        <Text
          role="heading"
          aria-live="polite"
          variant="title"
          maxFontSizeMultiplier={1.3}
          className="flex-1"
        >
          {format.month(selectedDate)}
        </Text>
        <IconButton
          icon={ChevronLeft}
          label={t('previousMonth')}
          onPress={() => changeMonth(-1)}
        />
        <IconButton
          icon={ChevronRight}
          label={t('nextMonth')}
          onPress={() => changeMonth(1)}
        />
      </View>
      <GestureDetector gesture={swipeGesture}>
        <View collapsable={false} className="px-1">
          <WeekdayRow />
          {listGridWeeks(month).map(week => (
            <View key={week[0]} className="flex-row">
              {week.map(date => (
                <DayCell key={date} date={date} grid={gridState} />
              ))}
            </View>
          ))}
        </View>
      </GestureDetector>
      <Legend />
    </View>
  );
}

function WeekdayRow() {
  const format = useFormat();
  return (
    <View aria-hidden className="flex-row pb-1">
      {SAMPLE_WEEK.map(date => (
        <Text
          key={date}
          variant="caption"
          weight="medium"
          maxFontSizeMultiplier={1.3}
          className="flex-1 text-center"
        >
          {format.weekday(date)}
        </Text>
      ))}
    </View>
  );
}

function Legend() {
  const { t } = useTranslation('calendar');
  return (
    <View className="mt-2 flex-row flex-wrap justify-center gap-x-4 gap-y-1 border-t border-border px-2 py-2.5">
      {CALENDAR_SOURCES.map(source => (
        <View key={source} className="flex-row items-center gap-1.5">
          <View
            className={cn('h-2 w-2 rounded-full', SOURCE_COLOR_CLASSES[source])}
          />
          <Text variant="caption">{t(`sources.${source}`)}</Text>
        </View>
      ))}
    </View>
  );
}
