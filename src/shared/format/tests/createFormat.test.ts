import { createFormat } from '../createFormat';

// 14:00 on Wednesday, 3 March in Seoul.
const getNow = () => new Date('2027-03-03T05:00:00Z');
const english = createFormat('en', 'Asia/Seoul', getNow);
const korean = createFormat('ko', 'Asia/Seoul', getNow);

test("an instant is shown in the building's time zone", () => {
  expect(english.dateTime('2027-02-28T15:30:00Z')).toBe('Mon, Mar 1, 12:30 AM');
});

test('Korean dates use the Korean order and day period', () => {
  expect(korean.dateTime('2027-03-03T05:00:00Z')).toBe(
    '3월 3일 (수) 오후 2:00',
  );
});

test('a calendar date is the same in a zone behind UTC', () => {
  expect(createFormat('en', 'America/Los_Angeles').date('2027-03-01')).toBe(
    'Mar 1, 2027',
  );
});

test('a date in another year includes the year', () => {
  expect(english.shortDate('2026-12-25')).toBe('Fri, Dec 25, 2026');
});

test('a range within one day names the day once', () => {
  expect(
    english.dateTimeRange('2027-03-03T05:00:00Z', '2027-03-03T07:30:00Z'),
  ).toBe('Wed, Mar 3, 2:00 PM – 4:30 PM');
});

test("the day changes at the building's midnight", () => {
  expect(english.day('2027-03-03T15:00:00Z')).toBe('Tomorrow');
});

test.each([
  ['2027-03-03T05:00:10Z', 'Just now'],
  ['2027-03-03T04:55:00Z', '5m ago'],
  ['2027-03-03T02:00:00Z', '3h ago'],
  ['2027-03-01T04:00:00Z', '2d ago'],
  ['2027-02-01T04:00:00Z', 'Feb 1'],
])('the relative time of %s is "%s"', (instant, expectedText) => {
  expect(english.relativeTime(instant)).toBe(expectedText);
});

test.each([
  ['2027-03-03T05:00:00Z', 'Ended'],
  ['2027-03-03T05:00:20Z', '1 min left'],
  ['2027-03-03T06:30:00Z', '1 hour left'],
  ['2027-03-06T06:00:00Z', '3 days left'],
])('the time left until %s is "%s"', (deadline, expectedText) => {
  expect(english.timeLeft(deadline)).toBe(expectedText);
});

test('a Korean count of one uses the only plural form', () => {
  expect(korean.timeLeft('2027-03-04T06:00:00Z')).toBe('1일 남음');
});

test('an area keeps its four decimals', () => {
  expect(english.area('12345.6789')).toBe('12,345.6789 m²');
});

test('basement floors count downward', () => {
  expect([english.floor(-2), english.floor(3), korean.floor(-2)]).toEqual([
    'B2',
    '3F',
    '지하 2층',
  ]);
});
