import { addHours } from 'date-fns/addHours';
import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';
import { z } from 'zod';

import { TEXT_LIMITS } from '../../shared/api';
import {
  convertFromWallClock,
  convertToWallClock,
  type Format,
} from '../../shared/format';
import { textSchema } from '../../shared/forms';
import { i18n } from '../../shared/i18n';
import type { CalendarItem } from './calendarItems';

const DEFAULT_START_HOUR = 9;
const LAST_HOUR = 23;

export function createEventSchema(format: Format) {
  return z
    .object({
      source: z.enum(['personal', 'building']),
      title: textSchema(TEXT_LIMITS.CalendarEventTitle),
      allDay: z.boolean(),
      start: z.date(),
      end: z.date(),
      note: textSchema(TEXT_LIMITS.CalendarEventNote),
    })
    .refine(
      ({ allDay, start, end }) =>
        allDay
          ? format.localDate(start) <= format.localDate(end)
          : start <= end,
      {
        path: ['end'],
        error: () => i18n.t('calendar:form.endBeforeStart'),
      },
    );
}

export type EventFormValues = z.infer<ReturnType<typeof createEventSchema>>;

function getInstantOnDate(date: string, hour: number, timeZone: string): Date {
  return convertFromWallClock(setHours(parseISO(date), hour), timeZone);
}

/** A new event lasts an hour. It starts at the next full hour today, and in the morning on another date. */
export function createDefaultValues(
  date: string,
  today: string,
  timeZone: string,
): EventFormValues {
  const nextHour = Math.min(
    convertToWallClock(new Date(), timeZone).getHours() + 1,
    LAST_HOUR,
  );
  const start = getInstantOnDate(
    date,
    date === today ? nextHour : DEFAULT_START_HOUR,
    timeZone,
  );
  return {
    source: 'personal',
    title: '',
    allDay: false,
    start,
    end: addHours(start, 1),
    note: '',
  };
}

export function convertToFormValues(
  event: CalendarItem,
  timeZone: string,
): EventFormValues {
  return {
    source: event.source === 'building' ? 'building' : 'personal',
    title: event.title,
    allDay: event.allDay,
    start: event.allDay
      ? getInstantOnDate(event.startDate, DEFAULT_START_HOUR, timeZone)
      : new Date(event.start),
    end: event.allDay
      ? getInstantOnDate(event.endDate, DEFAULT_START_HOUR + 1, timeZone)
      : new Date(event.end),
    note: event.note ?? '',
  };
}

export function convertToRequestFields(
  { title, allDay, start, end, note }: EventFormValues,
  format: Format,
) {
  const serializeBound = (bound: Date) =>
    allDay ? format.localDate(bound) : bound.toISOString();
  return {
    title,
    allDay,
    start: serializeBound(start),
    end: serializeBound(end),
    note,
  };
}

/** Returns the dates that a queued event covers until the server's version replaces it. */
export function getCoveredDates(
  { allDay, start, end }: EventFormValues,
  format: Format,
) {
  // A timed event that ends at midnight excludes the new day.
  const lastMoment = allDay || end <= start ? end : new Date(end.getTime() - 1);
  return {
    startDate: format.localDate(start),
    endDate: format.localDate(lastMoment),
  };
}
