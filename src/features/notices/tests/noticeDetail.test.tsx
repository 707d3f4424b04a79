import { screen } from '@testing-library/react-native';

import {
  createError,
  pressButton,
  renderApp,
  server,
  waitForSocket,
} from '../../../../dev/testing';
import type { Notice } from '../noticeTypes';

const NOTICE_PATH = '/buildings/{buildingId}/notices/{id}';

async function openNotice(
  role: 'manager' | 'tenant',
  overrides?: Partial<Notice>,
) {
  const notice = server.notices.add(overrides);
  const app = await renderApp({
    role,
    route: ['NoticeDetail', { noticeId: notice.id }],
  });
  await screen.findByRole('heading', { name: notice.title });
  return { app, notice };
}

async function chooseAction(label: string) {
  await pressButton('More actions');
  await pressButton(label);
}

test('a manager sees how many members have read the notice', async () => {
  Object.assign(server.notices.readership, {
    seenCount: 412,
    memberCount: 800,
  });

  await openNotice('manager');

  expect(await screen.findByText('Seen by 412 of 800')).toBeOnTheScreen();
});

test('a tenant has no manager menu', async () => {
  await openNotice('tenant');

  expect(screen.queryByRole('button', { name: 'More actions' })).toBeNull();
});

test("the event is shown in the building's time zone", async () => {
  await openNotice('tenant', { eventStart: '2027-02-28T15:30:00Z' });

  expect(screen.getByText(/March 1\s12:30/)).toBeOnTheScreen();
});

test('sharing sends the title and the body', async () => {
  const { app } = await openNotice('tenant');

  await pressButton('Share');

  expect(app.device.state.sharedTexts).toEqual([
    expect.stringContaining('Lobby repainting\n\nUse the east entrance.'),
  ]);
});

test("a refused pin shows the server's message", async () => {
  server.router.fail(
    'patch',
    NOTICE_PATH,
    createError(409, 'Unpin one first.'),
  );
  await openNotice('manager');

  await chooseAction('Pin to top');

  expect(await screen.findByText('Unpin one first.')).toBeOnTheScreen();
});

test('Notify again is sent after a confirmation', async () => {
  await openNotice('manager');

  await chooseAction('Notify again');
  await pressButton('Notify');

  await screen.findByText('Members notified');
  expect(server.router.getRequests('patch', NOTICE_PATH)[0]?.body).toEqual({
    notifyAgain: true,
  });
});

test('a draft is published from its preview', async () => {
  const { notice } = await openNotice('manager', {
    status: 'draft',
    publishedAt: null,
  });

  await pressButton('Publish');
  await screen.findByText('Publish this notice?');
  await pressButton('Publish');

  await screen.findByText('Notice published');
  expect(notice.status).toBe('published');
});

test('a notice is deleted after a confirmation', async () => {
  await openNotice('manager');

  await chooseAction('Delete');
  await screen.findByText('Delete this notice?');
  await pressButton('Delete');

  await screen.findByText('Notice deleted');
  expect(server.notices.items).toEqual([]);
});

test('a notice that is deleted while open says so', async () => {
  const { notice } = await openNotice('tenant');
  await waitForSocket();

  server.notices.items.pop();
  server.emitChange('notice', notice.id);

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});
