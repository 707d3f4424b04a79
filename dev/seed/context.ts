import type { Building, Person } from '../harness/people';
import type { CastKey } from './cast';

const HOUR_MS = 3_600_000;
const SEOUL_OFFSET_MS = 9 * HOUR_MS;

export interface SeedContext {
  building: Building;
  buildingId: string;
  people: Record<CastKey, Person>;
  /** Only for backdating rows. Everything else goes through the HTTP API. */
  runSql(statement: string, parameters?: unknown[]): Promise<unknown>;
}

/** Returns the building's calendar date `dayOffset` days from today, as YYYY-MM-DD. */
export function getLocalDate(dayOffset: number): string {
  return new Date(Date.now() + SEOUL_OFFSET_MS + dayOffset * 24 * HOUR_MS)
    .toISOString()
    .slice(0, 10);
}

/** Returns the instant of `localTime` (HH:mm in the building's zone) `dayOffset` days from today. */
export function getInstant(dayOffset: number, localTime: string): string {
  return new Date(
    `${getLocalDate(dayOffset)}T${localTime}:00+09:00`,
  ).toISOString();
}

export function getInstantHoursAgo(hourCount: number): string {
  return new Date(Date.now() - hourCount * HOUR_MS).toISOString();
}
