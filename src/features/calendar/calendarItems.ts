import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfWeek } from 'date-fns/endOfWeek';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfWeek } from 'date-fns/startOfWeek';

import type { Schemas } from '../../shared/api';
import type { Queued } from '../../shared/writeQueue';

const DAYS_PER_WEEK = 7;

export type CalendarItem = Queued<Schemas['CalendarItem']>;
export type CalendarSource = CalendarItem['source'];

export const CALENDAR_SOURCES = [
  'building',
  'personal',
  'notice',
  'vote',
] as const;

export const SOURCE_COLOR_CLASSES: Record<CalendarSource, string> = {
  building: 'bg-source-building',
  personal: 'bg-source-personal',
  notice: 'bg-source-notice',
  vote: 'bg-source-vote',
};

// In this file a date is a YYYY-MM-DD string and a month is a YYYY-MM string.

const formatDate = (day: Date) => formatISO(day, { representation: 'date' });

export const getMonth = (date: string) => date.slice(0, 7);

export const shiftMonth = (month: string, offset: number) =>
  getMonth(formatDate(addMonths(parseISO(month), offset)));

/** Returns the dates that the month's grid shows: whole weeks, from Sunday. */
export function listGridDates(month: string): string[] {
  const firstDay = parseISO(month);
  return eachDayOfInterval({
    start: startOfWeek(firstDay),
    end: endOfWeek(endOfMonth(firstDay)),
  }).map(formatDate);
}

/** Returns the dates of `listGridDates`, one array for each week. */
export function listGridWeeks(month: string): string[][] {
  const dates = listGridDates(month);
  return Array.from({ length: dates.length / DAYS_PER_WEEK }, (_, weekIndex) =>
    dates.slice(weekIndex * DAYS_PER_WEEK, (weekIndex + 1) * DAYS_PER_WEEK),
  );
}

/** Orders a day as an agenda: all-day events, timed items by start, then the notices posted that day. */
function compareItems(first: CalendarItem, second: CalendarItem): number {
  const isPublication = (item: CalendarItem) =>
    Number(item.kind === 'noticePublished');
  return (
    isPublication(first) - isPublication(second) ||
    Number(second.allDay) - Number(first.allDay) ||
    Date.parse(first.start) - Date.parse(second.start)
  );
}

export function selectItemsOnDate(
  items: readonly CalendarItem[],
  date: string,
): CalendarItem[] {
  return items
    .filter(item => item.startDate <= date && date <= item.endDate)
    .sort(compareItems);
}
