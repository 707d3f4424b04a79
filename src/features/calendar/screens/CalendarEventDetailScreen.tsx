import Building from 'lucide-react-native/icons/building';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';

import { useFormat } from '../../../shared/format';
import { useTranslation } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { useBuilding } from '../../../shared/session';
import {
  Card,
  IconButton,
  ListRow,
  QueryView,
  RowGroup,
  Screen,
  ScreenScroll,
  Section,
  Text,
  useConfirm,
  useToast,
} from '../../../shared/ui';
import { QueuedWriteStatus } from '../../../shared/writeQueue';
import type { CalendarItem } from '../calendarItems';
import { useEventActions } from '../hooks/useEventActions';
import { useCalendarEvent } from '../queries';

export function CalendarEventDetailScreen({
  route,
  navigation,
}: ScreenProps<'CalendarEventDetail'>) {
  const { eventId } = route.params;
  const { t } = useTranslation(['calendar', 'common']);
  const { isManager } = useBuilding();
  const confirm = useConfirm();
  const toast = useToast();
  const { deleteEvent } = useEventActions();
  const query = useCalendarEvent(eventId);
  const canEdit =
    query.data !== undefined && (query.data.source === 'personal' || isManager);

  async function confirmDeletion(event: CalendarItem) {
    const isConfirmed = await confirm({
      title: t('delete.title'),
      message: t(
        event.source === 'building'
          ? 'delete.buildingMessage'
          : 'delete.personalMessage',
      ),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await deleteEvent(event);
      toast.show(t('delete.done'));
      navigation.goBack();
    } catch (error) {
      toast.showError(error);
    }
  }

  return (
    <Screen
      title={t('detailTitle')}
      actions={
        canEdit && (
          <IconButton
            icon={Pencil}
            label={t('editEvent')}
            onPress={() =>
              navigation.navigate('CalendarEventForm', { eventId })
            }
          />
        )
      }
    >
      <QueryView query={query}>
        {event => (
          <ScreenScroll>
            <Text role="heading" variant="tabTitle" selectable>
              {event.title}
            </Text>
            <QueuedWriteStatus write={event.queuedWrite} />
            <EventFacts event={event} />
            {event.note ? (
              <Section title={t('note')}>
                <Card>
                  <Text selectable>{event.note}</Text>
                </Card>
              </Section>
            ) : null}
            {canEdit && (
              <RowGroup>
                <ListRow
                  icon={Trash}
                  isDestructive
                  title={t('delete.action')}
                  onPress={() => confirmDeletion(event)}
                />
              </RowGroup>
            )}
          </ScreenScroll>
        )}
      </QueryView>
    </Screen>
  );
}

function EventFacts({ event }: { event: CalendarItem }) {
  const { t } = useTranslation('calendar');
  const format = useFormat();
  const isSingleDay = event.startDate === event.endDate;
  const isPersonal = event.source === 'personal';
  const dates = isSingleDay
    ? format.shortDate(event.startDate)
    : `${format.shortDate(event.startDate)} – ${format.shortDate(event.endDate)}`;
  const times = event.allDay
    ? t('allDay')
    : `${format.time(event.start)} – ${format.time(event.end)}`;

  return (
    <RowGroup>
      <ListRow
        icon={CalendarDays}
        tone="neutral"
        title={dates}
        subtitle={times}
      />
      <ListRow
        icon={isPersonal ? Lock : Building}
        tone={isPersonal ? 'success' : 'info'}
        title={t(
          isPersonal
            ? 'visibility.personal.title'
            : 'visibility.building.title',
        )}
        subtitle={t(
          isPersonal
            ? 'visibility.personal.description'
            : 'visibility.building.description',
        )}
      />
    </RowGroup>
  );
}
