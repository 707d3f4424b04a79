import { screen } from '@testing-library/react-native';
import { renderApp, server, waitForSocket } from '../../../dev/testing';

test('a change missed while offline appears on reconnection', async () => {
  const account = server.accounts.add();
  const app = await renderApp({ account, route: ['Settings'] });
  await waitForSocket();
  app.setOnline(false);

  account.user.name = 'Sora Kim';
  app.setOnline(true);

  expect(await screen.findByText('Sora Kim')).toBeOnTheScreen();
});

test('the socket reconnects after the server drops it', async () => {
  const account = server.accounts.add();
  await renderApp({ account, route: ['Settings'] });
  await waitForSocket();

  const reconnection = new Promise(resolve =>
    server.io.once('connection', resolve),
  );
  server.io.sockets.sockets.forEach(socket => socket.conn.close());
  await reconnection;
  account.user.name = 'Sora Kim';
  server.emitChange('membership', account.user.id);

  expect(await screen.findByText('Sora Kim')).toBeOnTheScreen();
});
