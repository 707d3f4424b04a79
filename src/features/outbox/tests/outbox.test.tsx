import { screen } from '@testing-library/react-native';
import {
  fillField,
  pressButton,
  renderApp,
  server,
} from '../../../../dev/testing';

async function composeOfflineMessage() {
  const { id } = server.messages.addConversation();
  const app = await renderApp({
    route: ['Conversation', { conversationId: id }],
  });
  await fillField('Write a message', 'From the basement');
  app.setOnline(false);
  await pressButton('Send');
  await screen.findByText('Waiting to send');
  await pressButton('Back');
  return app;
}

it('is reached from the More tab while a write is unsent', async () => {
  const app = await composeOfflineMessage();
  app.navigate('Tabs', { screen: 'More' });

  await pressButton(/1 item is waiting to send/);

  expect(await screen.findByText('From the basement')).toBeOnTheScreen();
});

it('keeps the text of a refused write whose target no longer exists', async () => {
  const app = await composeOfflineMessage();
  app.navigate('Outbox');
  server.messages.conversations.length = 0;
  server.messages.refusesSocketMessages = true;

  app.setOnline(true);

  await screen.findByText('Not found.');
  expect(screen.getByText('From the basement')).toBeOnTheScreen();
});

it('empties once everything is sent', async () => {
  const app = await composeOfflineMessage();
  app.navigate('Outbox');

  app.setOnline(true);

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
});
