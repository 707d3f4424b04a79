import { screen } from '@testing-library/react-native';
import {
  fillField,
  pressButton,
  renderApp,
  server,
  waitForSocket,
} from '../../../../dev/testing';

function receiveMessage(body: string, name = 'Minjun Kim') {
  return server.messages.addMessage(server.messages.addConversation({ name }), {
    body,
  });
}

it('shows the empty state', async () => {
  await renderApp({ route: ['Conversations'] });

  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
});

it('shows a preview and an unread count', async () => {
  receiveMessage('Lunch at noon?');

  await renderApp({ route: ['Conversations'] });

  expect(await screen.findByText('Lunch at noon?')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 unread')).toBeOnTheScreen();
});

it("counts a new message on the tab header's button", async () => {
  await renderApp();
  await waitForSocket();

  receiveMessage('Hello');

  expect(
    await screen.findByRole('button', { name: 'Messages, 1 new' }),
  ).toBeOnTheScreen();
});

it('clears the count when another device reads the message', async () => {
  const account = server.accounts.add();
  const message = receiveMessage('Hello');
  await renderApp({ account });
  await screen.findByRole('button', { name: 'Messages, 1 new' });
  await waitForSocket();

  server.messages.markRead(account.user.id, message.id);

  expect(
    await screen.findByRole('button', { name: 'Messages' }),
  ).toBeOnTheScreen();
});

it('opens a listed conversation offline, on its last message', async () => {
  receiveMessage('Lunch at noon?');
  const app = await renderApp({ route: ['Conversations'] });
  await screen.findByText('Lunch at noon?');
  app.setOnline(false);

  await pressButton(/Minjun Kim/);

  expect(await screen.findByTestId('message-row')).toHaveTextContent(
    /Lunch at noon/,
  );
});

it('marks the gap between cached messages and the last message, offline', async () => {
  const conversation = server.messages.addConversation();
  server.messages.addMessage(conversation, { body: 'Cached' });
  const app = await renderApp({
    route: ['Conversation', { conversationId: conversation.id }],
  });
  await screen.findByText('Cached');
  app.setOnline(false);
  server.messages.addMessage(conversation, { body: 'Missed' });
  server.messages.addMessage(conversation, { body: 'Latest' });
  await app.restart();
  app.setOnline(true);
  app.navigate('Conversations');
  await screen.findByText('Latest');
  app.setOnline(false);

  await pressButton(/Minjun Kim/);

  await screen.findByText('1 more message loads when you reconnect');
  expect(screen.getByText('Cached')).toBeOnTheScreen();
});

it('marks a conversation that has a pending message', async () => {
  receiveMessage('Lunch at noon?');
  const app = await renderApp({ route: ['Conversations'] });
  await pressButton(/Minjun Kim/);
  app.setOnline(false);

  await fillField('Write a message', 'Yes');
  await pressButton('Send');
  await pressButton('Back');

  expect(await screen.findByText('You: Yes')).toBeOnTheScreen();
  expect(screen.getByText('Pending')).toBeOnTheScreen();
});

it('mounts a bounded number of rows for 10,000 conversations', async () => {
  for (let number = 1; number <= 10_000; number += 1) {
    receiveMessage('Hello', `Member ${number}`);
  }

  await renderApp({ route: ['Conversations'] });

  expect((await screen.findAllByText('Hello')).length).toBeLessThan(100);
});
