import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi, type Schemas } from '../../shared/api';
import { queryKeys } from '../../shared/query';
import { useBuilding } from '../../shared/session';
import {
  isUnsent,
  useQueuedItem,
  useQueuedItems,
} from '../../shared/writeQueue';
import { listGridDates } from './calendarItems';

type ServerItem = Schemas['CalendarItem'];

const PAGE_SIZE = 100;
const NO_ITEMS: ServerItem[] = [];

/** Loads every item of the month's grid. `items` includes queued personal events of any date. */
export function useMonthItems(month: string) {
  const api = useApi();
  const { buildingId } = useBuilding();
  const query = useQuery({
    queryKey: queryKeys.calendarEvent(buildingId, 'month', month),
    queryFn: async ({ signal }) => {
      const dates = listGridDates(month);
      const range = { from: dates[0] ?? '', to: dates.at(-1) ?? '' };
      const items: ServerItem[] = [];
      let cursor: string | undefined;
      do {
        const page = await api.get('/buildings/{buildingId}/calendar-events', {
          path: { buildingId },
          query: { ...range, cursor, limit: PAGE_SIZE },
          signal,
        });
        items.push(...page.items);
        cursor = page.nextCursor ?? undefined;
      } while (cursor);
      return items;
    },
  });
  return { query, items: useItemsWithQueuedEvents(query.data) };
}

/** Applies the personal events that still wait in the write queue. */
export function useItemsWithQueuedEvents(serverItems: ServerItem[] = NO_ITEMS) {
  return useQueuedItems('calendarEvent', serverItems, {
    position: 'end',
    addsEditedItems: true,
  });
}

/** Loads one event. A cached month or a queued write supplies it while the device is offline. */
export function useCalendarEvent(eventId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { buildingId } = useBuilding();
  const cachedEvent = queryClient
    .getQueriesData<ServerItem[]>({
      queryKey: queryKeys.calendarEvent(buildingId, 'month'),
    })
    .flatMap(([, items]) => items ?? [])
    .find(item => item.id === eventId);
  const isOnlyQueued = isUnsent(
    useQueuedItem('calendarEvent', eventId, cachedEvent),
  );

  const query = useQuery({
    queryKey: queryKeys.calendarEvent(buildingId, 'detail', eventId),
    queryFn: ({ signal }) =>
      api.get('/buildings/{buildingId}/calendar-events/{id}', {
        path: { buildingId, id: eventId },
        signal,
      }),
    enabled: !isOnlyQueued,
  });
  const event = useQueuedItem(
    'calendarEvent',
    eventId,
    query.data ?? cachedEvent,
  );
  return {
    data: event,
    error: query.error,
    isPaused: query.isPaused,
    refetch: query.refetch,
  };
}
