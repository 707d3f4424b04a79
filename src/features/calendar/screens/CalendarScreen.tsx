import {
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';

import { getErrorMessage, useFormat, useToday } from '../../../shared/format';
import { useTranslation } from '../../../shared/i18n';
import type { TabParamList } from '../../../shared/navigation';
import {
  Callout,
  Chip,
  FloatingActionButton,
  ListRow,
  RowGroup,
  Screen,
  ScreenScroll,
  Section,
  Skeleton,
  SkeletonGroup,
} from '../../../shared/ui';
import { getMonth, selectItemsOnDate } from '../calendarItems';
import { CalendarItemRow } from '../components/CalendarItemRow';
import { MonthGrid } from '../components/MonthGrid';
import { useMonthItems } from '../queries';

export function CalendarScreen() {
  const { t } = useTranslation(['calendar', 'common']);
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  // The route holds the selection, so that Home and the event form can move it.
  const selectedDate =
    useRoute<RouteProp<TabParamList, 'Calendar'>>().params?.date ?? today;
  const selectDate = (date: string) => navigation.setParams({ date });
  const { query, items } = useMonthItems(getMonth(selectedDate));
  const dayItems = selectItemsOnDate(items, selectedDate);
  const isLoaded = query.data !== undefined;
  const hasFailed = !isLoaded && (query.isError || query.isPaused);

  return (
    <Screen
      variant="tab"
      title={t('common:tabs.calendar')}
      actions={<Chip label={t('today')} onPress={() => selectDate(today)} />}
      floatingAction={
        <FloatingActionButton
          label={t('newEvent')}
          onPress={() =>
            navigation.navigate('CalendarEventForm', { date: selectedDate })
          }
        />
      }
    >
      <ScreenScroll onRefresh={query.refetch}>
        <MonthGrid
          today={today}
          selectedDate={selectedDate}
          items={items}
          onSelectDate={selectDate}
        />
        <Section title={format.longDate(selectedDate)}>
          {hasFailed && (
            <Callout
              tone="warning"
              title={t('loadFailed')}
              message={
                query.error
                  ? getErrorMessage(query.error)
                  : t('common:errors.offlineMessage')
              }
              action={{ label: t('common:retry'), onPress: query.refetch }}
            />
          )}
          {!isLoaded && !hasFailed && (
            <SkeletonGroup className="gap-3">
              <Skeleton className="h-16 rounded-2xl" />
              <Skeleton className="h-16 rounded-2xl" />
            </SkeletonGroup>
          )}
          {isLoaded && dayItems.length === 0 && (
            <RowGroup>
              <ListRow
                icon={CalendarCheck}
                tone="neutral"
                title={t('empty.title')}
                subtitle={t('empty.message')}
              />
            </RowGroup>
          )}
          {dayItems.length > 0 && (
            <RowGroup>
              {dayItems.map(item => (
                <CalendarItemRow
                  key={item.id}
                  item={item}
                  date={selectedDate}
                />
              ))}
            </RowGroup>
          )}
        </Section>
      </ScreenScroll>
    </Screen>
  );
}
