import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';
import { parseISO } from 'date-fns/parseISO';

import { i18n, type Language } from '../i18n';
import { convertToWallClock } from './timeZone';

/** An instant, or a `YYYY-MM-DD` calendar date, which no time zone shifts. */
export type DateInput = Date | string;

const CALENDAR_DATE = /^\d{4}-\d{2}-\d{2}$/;
const MILLISECONDS_PER_MINUTE = 60_000;
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 1440;
const RELATIVE_DAY_LIMIT = 7;

const LOCALES = { en: enUS, ko };

const PATTERNS = {
  en: {
    date: 'MMM d, yyyy',
    monthDay: 'MMM d',
    shortDate: 'EEE, MMM d',
    shortDateWithYear: 'EEE, MMM d, yyyy',
    longDate: 'EEEE, MMMM d',
    month: 'MMMM yyyy',
    weekday: 'EEE',
    time: 'h:mm a',
  },
  ko: {
    date: 'yyyy년 M월 d일',
    monthDay: 'M월 d일',
    shortDate: 'M월 d일 (EEE)',
    shortDateWithYear: 'yyyy년 M월 d일 (EEE)',
    longDate: 'M월 d일 EEEE',
    month: 'yyyy년 M월',
    weekday: 'EEE',
    time: 'a h:mm',
  },
};

const DATE_TIME_SEPARATORS = { en: ', ', ko: ' ' };

// English and Korean group digits alike.
const integerFormat = new Intl.NumberFormat('en-US');
const areaFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 4 });

export type Format = ReturnType<typeof createFormat>;

export function createFormat(
  language: Language,
  timeZone: string | undefined,
  getNow = () => new Date(),
) {
  const t = i18n.getFixedT(language, 'common');
  const patterns = PATTERNS[language];

  function getWallClock(input: DateInput): Date {
    return typeof input === 'string' && CALENDAR_DATE.test(input)
      ? parseISO(input)
      : convertToWallClock(new Date(input), timeZone);
  }

  const formatPattern = (input: DateInput, pattern: string) =>
    format(getWallClock(input), pattern, { locale: LOCALES[language] });
  const isCurrentYear = (input: DateInput) =>
    getWallClock(input).getFullYear() === getWallClock(getNow()).getFullYear();
  const countDaysFromToday = (input: DateInput) =>
    differenceInCalendarDays(getWallClock(input), getWallClock(getNow()));
  const countMinutesFromNow = (input: DateInput) =>
    (new Date(input).getTime() - getNow().getTime()) / MILLISECONDS_PER_MINUTE;

  const formatLocalDate = (input: DateInput) =>
    formatPattern(input, 'yyyy-MM-dd');
  const formatTime = (input: DateInput) => formatPattern(input, patterns.time);
  const formatShortDate = (input: DateInput) =>
    formatPattern(
      input,
      isCurrentYear(input) ? patterns.shortDate : patterns.shortDateWithYear,
    );
  const formatDateTime = (input: DateInput) =>
    formatShortDate(input) + DATE_TIME_SEPARATORS[language] + formatTime(input);

  function formatDateTimeRange(
    start: DateInput,
    end?: DateInput | null,
  ): string {
    if (!end || new Date(start).getTime() === new Date(end).getTime()) {
      return formatDateTime(start);
    }
    const isSameDay = formatLocalDate(start) === formatLocalDate(end);
    return `${formatDateTime(start)} – ${isSameDay ? formatTime(end) : formatDateTime(end)}`;
  }

  function formatDay(input: DateInput): string {
    switch (countDaysFromToday(input)) {
      case -1:
        return t('time.yesterday');
      case 0:
        return t('time.today');
      case 1:
        return t('time.tomorrow');
      default:
        return formatShortDate(input);
    }
  }

  function formatRelativeTime(input: DateInput): string {
    const minuteCount = Math.floor(-countMinutesFromNow(input));
    if (minuteCount < 1) {
      return t('time.justNow');
    }
    if (minuteCount < MINUTES_PER_HOUR) {
      return t('time.minutesAgo', { count: minuteCount });
    }
    if (minuteCount < MINUTES_PER_DAY) {
      return t('time.hoursAgo', {
        count: Math.floor(minuteCount / MINUTES_PER_HOUR),
      });
    }
    if (minuteCount < RELATIVE_DAY_LIMIT * MINUTES_PER_DAY) {
      return t('time.daysAgo', {
        count: Math.floor(minuteCount / MINUTES_PER_DAY),
      });
    }
    return formatPattern(
      input,
      isCurrentYear(input) ? patterns.monthDay : patterns.date,
    );
  }

  function formatTimeLeft(deadline: DateInput): string {
    const minuteCount = Math.ceil(countMinutesFromNow(deadline));
    if (minuteCount <= 0) {
      return t('time.ended');
    }
    if (minuteCount < MINUTES_PER_HOUR) {
      return t('time.minutesLeft', { count: minuteCount });
    }
    if (minuteCount < MINUTES_PER_DAY) {
      return t('time.hoursLeft', {
        count: Math.floor(minuteCount / MINUTES_PER_HOUR),
      });
    }
    return t('time.daysLeft', {
      count: Math.floor(minuteCount / MINUTES_PER_DAY),
    });
  }

  function formatFloor(floor: number): string {
    return t(floor < 0 ? 'floor.basement' : 'floor.aboveGround', {
      level: Math.abs(floor),
    });
  }

  /** Joins the known parts of a company's location: `5F · Unit 501`. */
  function formatLocation(floor: number | null, unitNumber: string): string {
    const number = unitNumber.replace(/호$/, '');
    return [
      floor !== null && formatFloor(floor),
      number !== '' && t('unit', { number }),
    ]
      .filter(Boolean)
      .join(' · ');
  }

  return {
    date: (input: DateInput) => formatPattern(input, patterns.date),
    shortDate: formatShortDate,
    longDate: (input: DateInput) => formatPattern(input, patterns.longDate),
    month: (input: DateInput) => formatPattern(input, patterns.month),
    weekday: (input: DateInput) => formatPattern(input, patterns.weekday),
    time: formatTime,
    dateTime: formatDateTime,
    dateTimeRange: formatDateTimeRange,
    /** The time alone for today, and the date and time otherwise. */
    recentTime: (input: DateInput) =>
      countDaysFromToday(input) === 0
        ? formatTime(input)
        : formatDateTime(input),
    day: formatDay,
    relativeTime: formatRelativeTime,
    timeLeft: formatTimeLeft,
    localDate: formatLocalDate,
    number: (value: number) => integerFormat.format(value),
    area: (squareMeters: number | string) =>
      `${areaFormat.format(Number(squareMeters))} m²`,
    percent: (percent: number) => `${percent.toFixed(1)}%`,
    floor: formatFloor,
    location: formatLocation,
  };
}
