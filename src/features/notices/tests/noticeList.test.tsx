import { screen } from '@testing-library/react-native';

import {
  fillField,
  pressButton,
  renderApp,
  server,
  waitForSocket,
} from '../../../../dev/testing';

const LIST_PATH = '/buildings/{buildingId}/notices';

function openNotices(role: 'manager' | 'tenant' = 'tenant') {
  return renderApp({ role, route: ['Tabs', { screen: 'Notices' }] });
}

test('an empty list offers a manager a new notice', async () => {
  await openNotices('manager');

  expect(await screen.findByText('No notices yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New notice' })).toBeOnTheScreen();
});

test('a tenant has no manager controls', async () => {
  await openNotices();

  await screen.findByText('No notices yet');
  expect(
    screen.queryByRole('button', { name: /New notice|Drafts/ }),
  ).toBeNull();
});

test('pinned notices have their own section', async () => {
  server.notices.add({ pinned: true });
  server.notices.add();

  await openNotices();

  expect(
    await screen.findByRole('heading', { name: 'Pinned' }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Latest' })).toBeOnTheScreen();
});

test('a type chip filters the list', async () => {
  server.notices.add({ type: 'general' });
  await openNotices();
  await screen.findByText('Lobby repainting');

  await pressButton('Event');

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

test('clearing a search without matches restores the list', async () => {
  server.notices.add();
  await openNotices();
  await fillField('Search notices', 'parking');

  await pressButton('Clear filters');

  expect(await screen.findByText('Lobby repainting')).toBeOnTheScreen();
});

test('a failed list loads on Retry', async () => {
  server.notices.add();
  const restoreRoute = server.router.fail('get', LIST_PATH);
  await openNotices();
  await screen.findByText("Couldn't load this");
  restoreRoute();

  await pressButton('Retry');

  expect(await screen.findByText('Lobby repainting')).toBeOnTheScreen();
});

test('a published notice appears on the open list', async () => {
  await openNotices();
  await screen.findByText('No notices yet');
  await waitForSocket();

  server.emitChange('notice', server.notices.add().id);

  expect(await screen.findByText('Lobby repainting')).toBeOnTheScreen();
});

test('opening a notice lowers the tab badge', async () => {
  server.notices.add({ title: 'First', isUnread: true });
  server.notices.add({ title: 'Second', isUnread: true });
  await openNotices();
  await screen.findByLabelText('Notices, 2 new');

  await pressButton(/^First, General, Unread/);
  await pressButton('Back');

  expect(await screen.findByLabelText('Notices, 1 new')).toBeOnTheScreen();
});

test('a listed notice opens offline', async () => {
  server.notices.add({ body: 'The beginning', isBodyTruncated: true });
  const app = await openNotices();
  await screen.findByText('Lobby repainting');
  app.setOnline(false);

  await pressButton(/^Lobby repainting/);

  expect(await screen.findByText('The beginning…')).toBeOnTheScreen();
  expect(screen.getByText(/Connect to read the rest/)).toBeOnTheScreen();
});
