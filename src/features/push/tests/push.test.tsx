import { screen, waitFor } from '@testing-library/react-native';
import { SECOND_BUILDING } from '../../../../dev/server/routes/auth';
import {
  buildMembership,
  createError,
  renderApp,
  server,
  waitForSocket,
} from '../../../../dev/testing';
import { navigationRef } from '../../../shared/navigation';
import type { PushPayload } from '../../../shared/services';

const ITEM_ID = '00000000-0000-4000-8000-0000000000aa';
const NOTICE_PUSH: PushPayload = {
  id: ITEM_ID,
  type: 'notice',
  title: 'Water shut-off',
};

/** Returns a mock that the app's acknowledgement calls. */
async function sendPush(payload: PushPayload): Promise<jest.Mock> {
  const acknowledge = jest.fn();
  await waitForSocket();
  server.io.sockets.sockets.forEach(socket =>
    socket.emit('push:new', payload, acknowledge),
  );
  return acknowledge;
}

function waitForRoute(name: string, params: object) {
  return waitFor(() =>
    expect(navigationRef.getCurrentRoute()).toMatchObject({ name, params }),
  );
}

function addAccountWithTwoBuildings() {
  const account = server.accounts.add();
  account.memberships.push(buildMembership({ building: SECOND_BUILDING }));
  return account;
}

test('the device is registered with its platform', async () => {
  await renderApp();

  await waitFor(() =>
    expect(server.router.getRequests('post', '/devices')[0]?.body).toEqual({
      token: expect.any(String),
      platform: 'ios',
    }),
  );
});

test('a device that started offline is registered on reconnection', async () => {
  const app = await renderApp({ device: { isOnline: false } });

  app.setOnline(true);

  await waitFor(() =>
    expect(server.router.getRequests('post', '/devices')).not.toEqual([]),
  );
});

test('a push is shown and then acknowledged', async () => {
  const { device } = await renderApp();

  const acknowledge = await sendPush(NOTICE_PUSH);

  await waitFor(() => expect(acknowledge).toHaveBeenCalled());
  expect(device.state.notifications).toEqual([NOTICE_PUSH]);
});

test('a push that the OS would hide is not acknowledged', async () => {
  const account = server.accounts.add();
  await renderApp({
    account,
    route: ['Settings'],
    device: { pushPermission: 'denied' },
  });

  const acknowledge = await sendPush(NOTICE_PUSH);
  // Events are handled in order, so this change proves that the push was handled.
  account.user.name = 'Renamed';
  server.io.emit('resync');
  await screen.findByText('Renamed');

  expect(acknowledge).not.toHaveBeenCalled();
});

test.each([
  ['notice', 'NoticeDetail', { noticeId: ITEM_ID }],
  ['vote', 'VoteDetail', { voteId: ITEM_ID }],
  ['message', 'Conversation', { conversationId: ITEM_ID }],
] as const)('tapping a %s push opens %s', async (type, routeName, params) => {
  const app = await renderApp();

  app.updateDevice({ openedNotification: { ...NOTICE_PUSH, type } });

  await waitForRoute(routeName, params);
});

test('a tap that starts the app opens the item', async () => {
  await renderApp({ device: { openedNotification: NOTICE_PUSH } });

  await waitForRoute('NoticeDetail', { noticeId: ITEM_ID });
});

test("a tap switches to the item's building", async () => {
  server.auth.pushTargetBuildingId = SECOND_BUILDING.id;
  const app = await renderApp({ account: addAccountWithTwoBuildings() });

  app.updateDevice({ openedNotification: NOTICE_PUSH });

  await waitForRoute('NoticeDetail', { noticeId: ITEM_ID });
  await waitFor(() =>
    expect(
      server.router.getRequests(
        'get',
        '/buildings/{buildingId}/notices/{id}',
      )[0]?.path,
    ).toMatchObject({ buildingId: SECOND_BUILDING.id }),
  );
});

test('a tap on a deleted item says that it is gone', async () => {
  server.router.fail(
    'get',
    '/push-targets/{type}/{id}',
    createError(404, 'This item was removed.'),
  );
  const app = await renderApp({ account: addAccountWithTwoBuildings() });

  app.updateDevice({ openedNotification: NOTICE_PUSH });

  expect(await screen.findByText('This item was removed.')).toBeOnTheScreen();
});
