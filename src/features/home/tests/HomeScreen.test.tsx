import { act, screen } from '@testing-library/react-native';
import { buildCalendarItem } from '../../../../dev/server/routes/calendar';
import { buildNotice } from '../../../../dev/server/routes/notices';
import {
  BUILDING,
  buildMembership,
  pressButton,
  renderApp,
  server,
  waitForSocket,
} from '../../../../dev/testing';
import { navigationRef } from '../../../shared/navigation';

test('a new building shows what each section will hold', async () => {
  await renderApp();

  expect(await screen.findByText('Nothing is pinned')).toBeOnTheScreen();
  expect(screen.getByText('Nothing scheduled today')).toBeOnTheScreen();
});

test('pressing the urgent alert opens its notice', async () => {
  server.home.urgentNotice = server.notices.add({
    type: 'urgent',
    title: 'Water shut-off',
    body: 'Floors 3 to 9 are affected.',
  });
  await renderApp();

  await pressButton(/Water shut-off/);

  expect(
    await screen.findByText('Floors 3 to 9 are affected.'),
  ).toBeOnTheScreen();
});

test('a newly pinned notice appears without a refresh', async () => {
  await renderApp();
  await screen.findByText('Nothing is pinned');
  await waitForSocket();
  const notice = buildNotice({ title: 'Parking rules', pinned: true });

  server.home.pinnedNotices.push(notice);
  act(() => server.emitChange('notice', notice.id));

  expect(await screen.findByText('Parking rules')).toBeOnTheScreen();
});

test("a response from an earlier day lists none of that day's events as today's", async () => {
  server.home.todayEvents.push(buildCalendarItem({ start: '2020-03-01' }));
  await renderApp();

  expect(await screen.findByText('Nothing scheduled today')).toBeOnTheScreen();
});

test('a manager reaches the pending members from their count', async () => {
  server.home.pendingMemberCount = 2;
  await renderApp({ role: 'manager' });

  await pressButton(/2 people are waiting to join/);

  expect(navigationRef.getCurrentRoute()?.name).toBe('PendingMembers');
});

test('a tenant has no Admin shortcut', async () => {
  await renderApp({ role: 'tenant' });

  await screen.findByRole('button', { name: 'Votes' });
  expect(screen.queryByRole('button', { name: 'Admin' })).not.toBeOnTheScreen();
});

test('the header switches to another building', async () => {
  const account = server.accounts.add();
  account.memberships.push(
    buildMembership({
      building: { ...BUILDING, id: 'second-building', name: 'Guro Tower' },
    }),
  );
  await renderApp({ account });

  await pressButton(/switch building/);
  await pressButton('Guro Tower');

  expect(
    await screen.findByRole('button', { name: 'Guro Tower, switch building' }),
  ).toBeOnTheScreen();
});

test('a failed request loads after Retry', async () => {
  const restoreRoute = server.router.fail(
    'get',
    '/buildings/{buildingId}/home',
  );
  await renderApp();
  await screen.findByText("Couldn't load this");

  restoreRoute();
  await pressButton('Retry');

  expect(await screen.findByText('Nothing is pinned')).toBeOnTheScreen();
});
