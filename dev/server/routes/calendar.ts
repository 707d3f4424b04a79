import { randomUUID } from 'node:crypto';
import type { Schemas } from '../../../src/shared/api/types';
import { BUILDING } from '../AccountStore';
import type { ServerContext } from '../context';
import { findById, toPage } from '../responses';

type CalendarItem = Schemas['CalendarItem'];

const EVENTS_PATH = '/buildings/{buildingId}/calendar-events';
const EVENT_PATH = '/buildings/{buildingId}/calendar-events/{id}';

function getLocalDate(dateOrInstant: string): string {
  return new Date(dateOrInstant).toLocaleDateString('en-CA', {
    timeZone: BUILDING.timeZone,
  });
}

export function buildCalendarItem({
  start = '2027-03-01',
  end = start,
  ...fields
}: Partial<CalendarItem> = {}): CalendarItem {
  return {
    id: randomUUID(),
    buildingId: BUILDING.id,
    ownerId: null,
    source: 'building',
    kind: 'event',
    sourceId: null,
    title: 'Fire drill',
    note: null,
    allDay: !start.includes('T'),
    ...fields,
    start,
    end,
    startDate: getLocalDate(start),
    endDate: getLocalDate(end),
  };
}

export function registerCalendarRoutes({ router }: ServerContext) {
  const items: CalendarItem[] = [];

  router.handle('get', EVENTS_PATH, () => toPage(items));
  router.handle('get', EVENT_PATH, ({ path }) => findById(items, path.id));
  router.handle('post', EVENTS_PATH, ({ body }) => {
    const item = buildCalendarItem(body);
    items.push(item);
    return item;
  });
  router.handle('patch', EVENT_PATH, ({ path, body }) => {
    const item = findById(items, path.id);
    return Object.assign(item, buildCalendarItem(Object.assign(item, body)));
  });
  router.handle('delete', EVENT_PATH, ({ path }) => {
    items.splice(items.indexOf(findById(items, path.id)), 1);
  });

  return { items };
}
