import { screen, waitFor } from '@testing-library/react-native';
import {
  fillField,
  pressButton,
  renderApp,
  server,
  waitForSocket,
} from '../../../../dev/testing';

async function openPostWithOwnComment() {
  const account = server.accounts.add();
  const { id: postId } = server.board.addPost();
  server.board.addComment(postId, { authorId: account.user.id, body: 'At 12' });
  const app = await renderApp({ account, route: ['PostDetail', { postId }] });
  await screen.findByText('At 12');
  return { app, postId };
}

async function sendComment(body: string) {
  await fillField('Write a comment', body);
  await pressButton('Send');
}

test('a new comment is listed and counted', async () => {
  await openPostWithOwnComment();

  await sendComment('Count me in');

  expect(await screen.findByText('2 comments')).toBeOnTheScreen();
  expect(screen.getByText('Count me in')).toBeOnTheScreen();
});

test('a comment on a pending post is sent after that post', async () => {
  const app = await renderApp({ route: ['Tabs', { screen: 'Board' }] });
  await screen.findByText('No posts yet');
  app.setOnline(false);
  await pressButton('New post');
  await fillField('Your post', 'Lunch?');
  await pressButton('Post');
  await pressButton('Lunch?');
  await sendComment('At 12');
  await screen.findByText('At 12');

  app.setOnline(true);

  await waitFor(() => expect(server.board.posts[0]?.commentCount).toBe(1));
});

test('a comment is edited in the composer', async () => {
  await openPostWithOwnComment();

  await pressButton('Comment actions');
  await pressButton('Edit');
  await fillField('Edit your comment', 'At 1');
  await pressButton('Save');

  expect(await screen.findByText(/Edited/)).toBeOnTheScreen();
  await waitFor(() => expect(server.board.comments[0]?.body).toBe('At 1'));
});

test('a draft survives the editing of another comment', async () => {
  await openPostWithOwnComment();
  await fillField('Write a comment', 'Half a thought');

  await pressButton('Comment actions');
  await pressButton('Edit');
  await pressButton('Cancel editing');

  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
});

test('a deleted comment leaves the list after confirmation', async () => {
  await openPostWithOwnComment();

  await pressButton('Comment actions');
  await pressButton('Delete');
  await screen.findByText('Delete this comment?');
  await pressButton('Delete');

  expect(await screen.findByText('No comments yet')).toBeOnTheScreen();
  await waitFor(() => expect(server.board.comments).toEqual([]));
});

test('an open post that is removed says that it is no longer available', async () => {
  const { postId } = await openPostWithOwnComment();
  await waitForSocket();

  server.board.posts.length = 0;
  server.emitChange('post', postId);

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});

test('a comment whose post was removed meanwhile keeps its text on the board', async () => {
  const { app } = await openPostWithOwnComment();
  app.setOnline(false);
  await sendComment('Worth keeping');
  await screen.findByText('Waiting to send');
  server.board.posts.length = 0;

  app.setOnline(true);
  app.navigate('Tabs', { screen: 'Board' });

  expect(await screen.findByText('Your comment')).toBeOnTheScreen();
  expect(screen.getByText('Worth keeping')).toBeOnTheScreen();
});
