const MILLISECONDS_PER_MINUTE = 60_000;

const zoneFormatters = new Map<string, Intl.DateTimeFormat>();

function getZoneFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    zoneFormatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hour12: false,
    });
  zoneFormatters.set(timeZone, formatter);
  return formatter;
}

/** Hermes reports no zone offsets, so this derives one from the formatted `M/D/YYYY, HH:mm` fields. */
function getUtcOffsetMs(instant: Date, timeZone: string): number {
  const fields = getZoneFormatter(timeZone).format(instant).match(/\d+/g) ?? [];
  const [month = 1, day = 1, year = 1970, hour = 0, minute = 0] =
    fields.map(Number);
  const minuteStartMs =
    Math.floor(instant.getTime() / MILLISECONDS_PER_MINUTE) *
    MILLISECONDS_PER_MINUTE;
  // Some engines format midnight as hour 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute) - minuteStartMs;
}

/**
 * Returns a Date whose device-local fields equal the clock reading of `instant` in `timeZone`,
 * for date-fns and the native picker. An undefined `timeZone` is the device's own.
 */
export function convertToWallClock(
  instant: Date,
  timeZone: string | undefined,
): Date {
  if (timeZone === undefined) {
    return instant;
  }
  const shifted = new Date(
    instant.getTime() + getUtcOffsetMs(instant, timeZone),
  );
  return new Date(
    shifted.getUTCFullYear(),
    shifted.getUTCMonth(),
    shifted.getUTCDate(),
    shifted.getUTCHours(),
    shifted.getUTCMinutes(),
  );
}

/** The inverse of `convertToWallClock`, to the minute. */
export function convertFromWallClock(
  wallClock: Date,
  timeZone: string | undefined,
): Date {
  if (timeZone === undefined) {
    return wallClock;
  }
  const fieldsAsUtcMs = Date.UTC(
    wallClock.getFullYear(),
    wallClock.getMonth(),
    wallClock.getDate(),
    wallClock.getHours(),
    wallClock.getMinutes(),
  );
  // The second lookup corrects an estimate that lies across a daylight saving transition.
  const estimate = new Date(
    fieldsAsUtcMs - getUtcOffsetMs(new Date(fieldsAsUtcMs), timeZone),
  );
  return new Date(fieldsAsUtcMs - getUtcOffsetMs(estimate, timeZone));
}
