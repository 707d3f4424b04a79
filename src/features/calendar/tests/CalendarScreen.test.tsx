import { act, screen } from '@testing-library/react-native';
import { buildCalendarItem } from '../../../../dev/server/routes/calendar';
import {
  pressButton,
  renderApp,
  server,
  waitForSocket,
} from '../../../../dev/testing';
import { navigationRef } from '../../../shared/navigation';

function openCalendar(date = '2027-03-01') {
  return renderApp({
    route: ['Tabs', { screen: 'Calendar', params: { date } }],
  });
}

test('a day without items says so', async () => {
  await openCalendar();

  expect(await screen.findByText('Nothing scheduled')).toBeOnTheScreen();
});

test("pressing a day lists its items in the building's time zone", async () => {
  server.calendar.items.push(
    buildCalendarItem({
      start: '2027-03-04T15:30:00Z',
      end: '2027-03-04T17:00:00Z',
    }),
  );
  await openCalendar();

  await pressButton('Friday, March 5, 1 item');

  expect(screen.getByText('12:30 AM – 2:00 AM · Building')).toBeOnTheScreen();
});

test('a multi-day event marks each of its days', async () => {
  server.calendar.items.push(
    buildCalendarItem({ start: '2027-03-02', end: '2027-03-04' }),
  );
  await openCalendar();

  expect(
    await screen.findAllByRole('button', { name: /, 1 item$/ }),
  ).toHaveLength(3);
});

test('the last day of an overnight event shows its end time', async () => {
  server.calendar.items.push(
    buildCalendarItem({
      start: '2027-03-01T22:00:00+09:00',
      end: '2027-03-02T06:00:00+09:00',
    }),
  );
  await openCalendar('2027-03-02');

  expect(await screen.findByText('Until 6:00 AM · Building')).toBeOnTheScreen();
});

test('a month is loaded with the neighboring days that its grid shows', async () => {
  await openCalendar('2030-03-01');

  await pressButton('Next month');

  await screen.findByText('Nothing scheduled');
  const requests = server.router.getRequests(
    'get',
    '/buildings/{buildingId}/calendar-events',
  );
  expect(requests.at(-1)?.query).toMatchObject({
    from: '2030-03-31',
    to: '2030-05-04',
  });
});

test('pressing a notice item opens the notice', async () => {
  server.calendar.items.push(
    buildCalendarItem({
      source: 'notice',
      kind: 'noticePublished',
      sourceId: 'notice-1',
    }),
  );
  await openCalendar();

  await pressButton(/Notice posted/);

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'NoticeDetail',
    params: { noticeId: 'notice-1' },
  });
});

test('a new building event appears without a refresh', async () => {
  await openCalendar();
  await screen.findByText('Nothing scheduled');
  await waitForSocket();
  const item = buildCalendarItem();

  server.calendar.items.push(item);
  act(() => server.emitChange('calendarEvent', item.id));

  expect(await screen.findByText('Fire drill')).toBeOnTheScreen();
});

test('a failed month loads after Retry', async () => {
  server.calendar.items.push(buildCalendarItem());
  const restoreRoute = server.router.fail(
    'get',
    '/buildings/{buildingId}/calendar-events',
  );
  await openCalendar();
  await screen.findByText("Couldn't load this month");

  restoreRoute();
  await pressButton('Retry');

  expect(await screen.findByText('Fire drill')).toBeOnTheScreen();
});
