import { convertFromWallClock, convertToWallClock } from '../timeZone';

test('a wall clock reading follows daylight saving time', () => {
  const getHour = (instant: string) =>
    convertToWallClock(new Date(instant), 'America/Los_Angeles').getHours();

  expect([
    getHour('2027-01-15T20:00:00Z'),
    getHour('2027-07-15T20:00:00Z'),
  ]).toEqual([12, 13]);
});

test('a reading just after a daylight saving transition converts to its instant', () => {
  const instant = convertFromWallClock(
    new Date(2027, 2, 14, 4, 0),
    'America/Los_Angeles',
  );

  expect(instant.toISOString()).toBe('2027-03-14T11:00:00.000Z');
});

test('midnight converts to the start of its own day', () => {
  expect(
    convertToWallClock(new Date('2027-02-28T15:00:00Z'), 'Asia/Seoul'),
  ).toEqual(new Date(2027, 2, 1, 0, 0));
});
