import { screen, waitFor } from '@testing-library/react-native';
import {
  createError,
  fillField,
  pressButton,
  renderApp,
  server,
  waitForSocket,
} from '../../../../dev/testing';

const POSTS_PATH = '/buildings/{buildingId}/posts';

function openBoard(options: Parameters<typeof renderApp>[0] = {}) {
  return renderApp({ route: ['Tabs', { screen: 'Board' }], ...options });
}

async function openBoardWithOwnPost(
  fields: Parameters<typeof server.board.addPost>[0] = {},
) {
  const account = server.accounts.add();
  server.board.addPost({
    authorId: account.user.id,
    body: 'Lunch at 12?',
    ...fields,
  });
  const app = await openBoard({ account });
  await screen.findByText('Lunch at 12?');
  return app;
}

async function writePost(body: string) {
  await pressButton('New post');
  await fillField('Your post', body);
  await pressButton('Post');
}

async function writePostWithPhotos(
  photoCount: number,
  uriPrefix = 'data:image/jpeg,',
) {
  const images = Array.from({ length: photoCount }, (_, index) => ({
    uri: `${uriPrefix}${index}`,
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    sizeBytes: 1000,
    width: 800,
    height: 600,
  }));
  await openBoard({
    device: { imagePickerResult: { status: 'picked', images } },
  });
  await pressButton('New post');
  await fillField('Your post', 'Found this');
  await pressButton('Add photo');
  await screen.findByRole('button', { name: 'Remove photo 1' });
}

function waitUntilAbsent(text: string) {
  return waitFor(() => expect(screen.queryByText(text)).toBeNull());
}

test('an empty board prompts for the first post', async () => {
  await openBoard();

  expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
});

test('a post shows its author, company and comment count', async () => {
  server.board.addPost({ commentCount: 2 });

  await openBoard();

  expect(await screen.findByText('Minjun Kim')).toBeOnTheScreen();
  expect(screen.getByText('Hanul Robotics')).toBeOnTheScreen();
  expect(screen.getByText('2 comments')).toBeOnTheScreen();
});

test('the author of a deleted account shows as "Deleted user"', async () => {
  server.board.addPost({
    authorId: null,
    authorName: null,
    authorCompanyName: null,
  });

  await openBoard();

  expect(await screen.findByText('Deleted user')).toBeOnTheScreen();
});

test("another member's new post appears without a refresh", async () => {
  await openBoard();
  await screen.findByText('No posts yet');
  await waitForSocket();

  server.emitChange('post', server.board.addPost({ body: 'Free boxes' }).id);

  expect(await screen.findByText('Free boxes')).toBeOnTheScreen();
});

test('a search leaves only the matching posts', async () => {
  server.board.addPost({ body: 'Lost umbrella' });
  server.board.addPost({ body: 'Free boxes' });
  await openBoard();
  await screen.findByText('Free boxes');

  await fillField('Search posts', 'umbrella');

  await waitUntilAbsent('Free boxes');
  expect(screen.getByText('Lost umbrella')).toBeOnTheScreen();
});

test('a post written offline is pending, and is sent once after reconnecting', async () => {
  const app = await openBoard();
  await screen.findByText('No posts yet');
  app.setOnline(false);

  await writePost('From the basement');
  await screen.findByText('Waiting to send');
  app.setOnline(true);

  await waitFor(() => expect(server.board.posts).toHaveLength(1));
  await waitUntilAbsent('Waiting to send');
  expect(screen.getAllByText('From the basement')).toHaveLength(1);
});

test('a post is sent with its uploaded photo', async () => {
  await writePostWithPhotos(1);

  await pressButton('Post');

  await waitFor(() => expect(server.board.posts[0]?.images).toHaveLength(1));
  expect(server.board.posts[0]?.images).toEqual(server.images.uploadedIds);
});

test('a post whose photo file is missing fails with the reason', async () => {
  await writePostWithPhotos(1, 'file:///missing/');

  await pressButton('Post');

  expect(
    await screen.findByText(/^A photo is no longer on this phone/),
  ).toBeOnTheScreen();
  expect(server.board.posts).toEqual([]);
});

test('a sixth photo cannot be attached', async () => {
  await writePostWithPhotos(6);

  expect(screen.getByText('5 / 5')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
});

test('character 5,001 is refused beside the field', async () => {
  await openBoard();

  await writePost('a'.repeat(5001));

  expect(
    await screen.findByText('Use 5,000 characters or fewer.'),
  ).toBeOnTheScreen();
  expect(server.router.getRequests('post', POSTS_PATH)).toEqual([]);
});

test('5,000 emoji are accepted', async () => {
  const body = '😀'.repeat(5000);
  await openBoard();

  await writePost(body);

  await waitFor(() => expect(server.board.posts[0]?.body).toBe(body));
});

test("a refused post keeps its text and shows the server's message", async () => {
  server.router.fail(
    'post',
    POSTS_PATH,
    createError(422, 'A photo is no longer available.'),
  );
  await openBoard();

  await writePost('Worth keeping');

  expect(
    await screen.findByText('A photo is no longer available.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Worth keeping')).toBeOnTheScreen();
});

test('an edited post is marked "Edited"', async () => {
  await openBoardWithOwnPost();

  await pressButton('Post actions');
  await pressButton('Edit');
  await fillField('Your post', 'Lunch at 1?');
  await pressButton('Save');

  expect(await screen.findByText(/Edited/)).toBeOnTheScreen();
  await waitFor(() => expect(server.board.posts[0]?.body).toBe('Lunch at 1?'));
});

test('a deleted post leaves the feed after confirmation', async () => {
  await openBoardWithOwnPost();

  await pressButton('Post actions');
  await pressButton('Delete');
  await screen.findByText('Delete this post and its comments?');
  await pressButton('Delete');

  expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
  await waitFor(() => expect(server.board.posts).toEqual([]));
});

test('an author sees that their post was hidden', async () => {
  await openBoardWithOwnPost({ status: 'hidden' });

  expect(screen.getByText('Hidden by the management office')).toBeOnTheScreen();
});

test("another member's post offers neither Edit nor Delete", async () => {
  server.board.addPost();
  await openBoard();

  await pressButton('Post actions');

  await screen.findByRole('button', { name: 'Report' });
  expect(
    screen.queryByRole('button', { name: /^(Edit|Delete|Hide)$/ }),
  ).toBeNull();
});

test('a post from the feed opens offline', async () => {
  server.board.addPost({ body: 'Free boxes' });
  const app = await openBoard();
  await screen.findByText('Free boxes');
  app.setOnline(false);

  await pressButton('Free boxes');

  expect(
    await screen.findByText("Couldn't load the comments."),
  ).toBeOnTheScreen();
  expect(screen.getByText('Free boxes')).toBeOnTheScreen();
});
