import type { RouteTarget } from '../../dev/preview/protocol';
import { getLocalDate } from '../../dev/seed/context';
import {
  DETAIL_STATES,
  LIST_STATES,
  type ScreenContext,
  type ScreenSpec,
} from './types';

function createDetailRoute(source: 'personal' | 'building') {
  return async ({
    person,
    buildingId,
  }: ScreenContext): Promise<RouteTarget> => {
    const today = getLocalDate(0);
    const { items } = await person.api.get(
      '/buildings/{buildingId}/calendar-events',
      { path: { buildingId }, query: { from: today, to: today } },
    );
    return [
      'CalendarEventDetail',
      { eventId: items.find(item => item.source === source)?.id ?? '' },
    ];
  };
}

export const calendarScreens: ScreenSpec[] = [
  {
    name: 'month',
    user: 'owner',
    route: ['Tabs', { screen: 'Calendar' }],
    states: LIST_STATES,
  },
  {
    name: 'personal-event',
    user: 'owner',
    route: createDetailRoute('personal'),
    states: DETAIL_STATES,
  },
  {
    name: 'building-event',
    user: 'tenant',
    route: createDetailRoute('building'),
  },
  {
    name: 'delete-confirmation',
    user: 'manager',
    route: createDetailRoute('building'),
    interact: (phone, pickText) =>
      phone.pressButton(pickText({ en: 'Delete event', ko: '일정 삭제' })),
  },
  { name: 'form', user: 'manager', route: ['CalendarEventForm', {}] },
  {
    name: 'form-invalid',
    user: 'tenant',
    route: ['CalendarEventForm', {}],
    interact: (phone, pickText) =>
      phone.pressButton(pickText({ en: 'Save', ko: '저장' })),
  },
];
