import { screen, waitFor } from '@testing-library/react-native';
import { pressButton, renderApp, server } from '../../../../dev/testing';

const REPORTS_PATH = '/buildings/{buildingId}/reports';
const DECISIONS_PATH = '/buildings/{buildingId}/moderation-decisions';

function openQueue() {
  return renderApp({ role: 'manager', route: ['Reports'] });
}

async function reportPost() {
  await pressButton('Post actions');
  await pressButton('Report');
  await pressButton('Spam or advertising');
}

async function confirmHiding() {
  await pressButton('Hide');
  await screen.findByText('Hide this from members?');
  await pressButton('Hide');
}

test('a member reports a post with a reason', async () => {
  const { id: postId } = server.board.addPost();
  await renderApp({ route: ['PostDetail', { postId }] });

  await reportPost();

  await screen.findByText('Reported to the management office');
  expect(server.router.getRequests('post', REPORTS_PATH)).toMatchObject([
    { body: { targetKind: 'post', targetId: postId, reason: 'spam' } },
  ]);
});

test('a report that fails says so', async () => {
  server.router.fail('post', REPORTS_PATH);
  const { id: postId } = server.board.addPost();
  await renderApp({ route: ['PostDetail', { postId }] });

  await reportPost();

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
});

test('a manager hides a post that nobody reported', async () => {
  const { id: postId } = server.board.addPost();
  await renderApp({ role: 'manager', route: ['PostDetail', { postId }] });

  await pressButton('Post actions');
  await confirmHiding();

  await waitFor(() =>
    expect(server.router.getRequests('post', DECISIONS_PATH)).toMatchObject([
      { body: { targetId: postId, decision: 'hide' } },
    ]),
  );
});

test('a case shows the content, the reason and the reporter', async () => {
  server.moderation.addCase();

  await openQueue();

  expect(await screen.findByText('Cheap loans, call now')).toBeOnTheScreen();
  expect(screen.getByText('Spam or advertising')).toBeOnTheScreen();
  expect(screen.getByText('Grace Yoon')).toBeOnTheScreen();
});

test('a hidden case moves to the Hidden filter', async () => {
  server.moderation.addCase();
  await openQueue();

  await confirmHiding();
  await screen.findByText('Nothing to review');
  await pressButton('Hidden');

  expect(await screen.findByText('Cheap loans, call now')).toBeOnTheScreen();
});

test('a restored case leaves the Hidden filter', async () => {
  server.moderation.addCase({ status: 'hidden' });
  await openQueue();

  await pressButton('Hidden');
  await pressButton('Restore');

  expect(await screen.findByText('Nothing is hidden')).toBeOnTheScreen();
});

test('a dismissed case leaves the queue', async () => {
  server.moderation.addCase();
  await openQueue();

  await pressButton('Dismiss');

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});

test('a reported message leads to its sender instead of its conversation', async () => {
  server.moderation.addCase({ targetKind: 'message', postId: null });

  await openQueue();

  await screen.findByRole('button', { name: 'Manage sender' });
  expect(screen.queryByRole('button', { name: /^(View|Hide)$/ })).toBeNull();
});
