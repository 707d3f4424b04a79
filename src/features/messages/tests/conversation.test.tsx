import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
  within,
} from '@testing-library/react-native';
import {
  createError,
  fillField,
  pressButton,
  renderApp,
  server,
  waitForSocket,
} from '../../../../dev/testing';
import type { Conversation } from '../types';

const MESSAGES_PATH = '/buildings/{buildingId}/conversations/{id}/messages';

let conversation: Conversation;

beforeEach(() => {
  conversation = server.messages.addConversation();
});

function receiveMessage(body: string) {
  return server.messages.addMessage(conversation, { body });
}

function receiveNumberedMessages(messageCount: number) {
  for (let number = 1; number <= messageCount; number += 1) {
    receiveMessage(`Message ${number}`);
  }
}

async function openThread() {
  const app = await renderApp({
    route: ['Conversation', { conversationId: conversation.id }],
  });
  await screen.findByRole('heading', {
    name: conversation.peer.name ?? 'Deleted user',
  });
  await waitForSocket();
  return app;
}

async function composeMessage(body: string) {
  await fillField('Write a message', body);
  await pressButton('Send');
}

async function waitForStoredBodies(expectedBodies: string[]) {
  await waitFor(() =>
    expect(server.messages.messages.map(({ body }) => body)).toEqual(
      expectedBodies,
    ),
  );
}

describe('sending', () => {
  it('starts a conversation from a user id', async () => {
    await renderApp({ route: ['Conversation', { userId: 'new-peer' }] });
    await screen.findByText('Say hello to Minjun Kim');

    await composeMessage('Hello');

    await waitFor(() =>
      expect(server.messages.conversations[1]?.lastMessage?.body).toBe('Hello'),
    );
  });

  it('keeps an offline message through a restart, then sends it', async () => {
    const app = await openThread();
    app.setOnline(false);
    await composeMessage('From the basement');
    await screen.findByText('Waiting to send');

    await app.restart();
    app.navigate('Conversation', { conversationId: conversation.id });
    await screen.findByText('From the basement');
    app.setOnline(true);

    await waitForStoredBodies(['From the basement']);
  });

  it('keeps a draft through a restart', async () => {
    const app = await openThread();
    await fillField('Write a message', 'Half a sentence');

    await app.restart();
    app.navigate('Conversation', { conversationId: conversation.id });

    expect(await screen.findByLabelText('Write a message')).toHaveDisplayValue(
      'Half a sentence',
    );
  });

  it('shows "Read" under the last message that the peer has read', async () => {
    await openThread();
    await composeMessage('First');
    await composeMessage('Second');
    await waitForStoredBodies(['First', 'Second']);

    server.messages.markRead(
      String(conversation.peer.userId),
      String(server.messages.messages[0]?.id),
    );

    await screen.findByText('Read');
    const readRows = screen
      .getAllByTestId('message-row')
      .filter(row => within(row).queryByText('Read'));
    expect(readRows).toHaveLength(1);
    expect(readRows[0]).toHaveTextContent(/First/);
  });
});

describe('a refused message', () => {
  async function composeRefusedMessage() {
    server.messages.refusesSocketMessages = true;
    const stopRefusing = server.router.fail(
      'post',
      MESSAGES_PATH,
      createError(403, 'Not deliverable.'),
    );
    await openThread();
    await composeMessage('Hello');
    await screen.findByText('Not deliverable.');
    stopRefusing();
  }

  it('is sent by Retry', async () => {
    await composeRefusedMessage();

    await pressButton('Retry');

    await waitForStoredBodies(['Hello']);
  });

  it('is removed by Discard', async () => {
    await composeRefusedMessage();

    await pressButton('Discard');

    await waitFor(() => expect(screen.queryByText('Hello')).toBeNull());
  });
});

describe('receiving', () => {
  it('marks a message read while the thread is visible', async () => {
    await openThread();

    receiveMessage('Hello');

    await waitFor(() => expect(conversation.readSequence).toBe(1));
  });

  it('leaves a message unread until the app returns to the foreground', async () => {
    const app = await openThread();
    app.updateDevice({ isAppActive: false });

    receiveMessage('Hello');
    await screen.findByText('Hello');
    // The socket keeps its order, so a read marker would reach the server before this message.
    await composeMessage('Probe');
    await waitForStoredBodies(['Hello', 'Probe']);
    expect(conversation.readSequence).toBe(0);

    app.updateDevice({ isAppActive: true });
    await waitFor(() => expect(conversation.readSequence).toBe(1));
  });

  it('leaves a message unread while another screen covers the thread', async () => {
    const app = await openThread();
    app.navigate('Conversations');

    receiveMessage('Hello');

    await screen.findByLabelText('1 unread');
    expect(conversation.readSequence).toBe(0);
  });

  it('fetches only the missed messages after a reconnection', async () => {
    receiveMessage('Before');
    const app = await openThread();
    await screen.findByText('Before');
    app.setOnline(false);
    receiveMessage('Missed');

    app.setOnline(true);

    await screen.findByText('Missed');
    expect(
      server.router.getRequests('get', MESSAGES_PATH).map(({ query }) => query),
    ).toContainEqual({ afterSequence: '1', limit: '50' });
  });

  it('loads earlier messages at the top of the thread', async () => {
    receiveNumberedMessages(60);
    await openThread();

    fireEvent(await screen.findByTestId('message-list'), 'endReached');

    await waitFor(() =>
      expect(screen.getByTestId('message-list').props.data).toHaveLength(60),
    );
  });
});

describe('rendering', () => {
  it('mounts a bounded number of rows for 10,000 messages', async () => {
    receiveNumberedMessages(10_000);
    server.router.handle('get', MESSAGES_PATH, () => ({
      items: [...server.messages.messages].reverse(),
      nextCursor: null,
    }));

    await openThread();

    expect((await screen.findByTestId('message-list')).props.data).toHaveLength(
      10_000,
    );
    expect(screen.getAllByTestId('message-row').length).toBeLessThan(100);
  });

  it('does not re-render the list for a keystroke', async () => {
    receiveMessage('Hello');
    await openThread();
    const input = await screen.findByLabelText('Write a message');
    // React gives a re-rendered element new props. `changeText` is synchronous, so no response intervenes.
    const listProps = (await screen.findByTestId('message-list')).props;

    fireEvent.changeText(input, 'a');

    expect(input).toHaveDisplayValue('a');
    expect(screen.getByTestId('message-list').props).toBe(listProps);
  });
});

describe('moderation', () => {
  it('replaces the composer after a confirmed block', async () => {
    await openThread();

    await pressButton('More actions');
    await pressButton('Block');
    await screen.findByText('Block Minjun Kim?');
    await pressButton('Block');

    await screen.findByText(
      "You blocked Minjun Kim. You can't message each other.",
    );
    expect(screen.queryByLabelText('Write a message')).toBeNull();
  });

  it('restores the composer after an unblock', async () => {
    conversation.isBlocked = true;
    await openThread();

    await pressButton('Unblock');

    expect(await screen.findByLabelText('Write a message')).toBeOnTheScreen();
  });

  it('reports a received message after a long press', async () => {
    const reports = server.router.getRequests(
      'post',
      '/buildings/{buildingId}/reports',
    );
    const message = receiveMessage('Buy now');
    await openThread();

    await userEvent.longPress(await screen.findByText('Buy now'));
    await pressButton(/Report message/);
    await pressButton('Spam or advertising');

    await waitFor(() =>
      expect(reports).toMatchObject([
        { body: { targetKind: 'message', targetId: message.id } },
      ]),
    );
  });

  it('shows a deleted account as "Deleted user", with no composer', async () => {
    conversation = server.messages.addConversation({
      userId: null,
      name: null,
      isMember: false,
    });

    await openThread();

    expect(screen.queryByLabelText('Write a message')).toBeNull();
  });
});
