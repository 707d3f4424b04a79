import { screen, waitFor } from '@testing-library/react-native';
import {
  BUILDING,
  buildMembership,
  fillField,
  pressButton,
  renderApp,
  server,
  waitForSocket,
} from '../../../../dev/testing';
import type { Schemas } from '../../api';

type App = Awaited<ReturnType<typeof renderApp>>;

const PREVIEW = 'Lunch at noon?';

let account: Schemas['Account'];

async function listKeys({ services }: App, prefix: string) {
  const keys = await services.storage.getAllKeys();
  return keys.filter(key => key.startsWith(prefix));
}

async function loadConversations(): Promise<App> {
  account = server.accounts.add();
  server.messages.addMessage(server.messages.addConversation(), {
    body: PREVIEW,
  });
  const app = await renderApp({ account, route: ['Conversations'] });
  await screen.findByText(PREVIEW);
  await waitForSocket();
  return app;
}

async function queueMessage(app: App) {
  app.setOnline(false);
  await pressButton(/Minjun Kim/);
  await fillField('Write a message', 'Queued');
  await pressButton('Send');
  await screen.findByText('Waiting to send');
}

async function restartOnConversations(app: App) {
  await app.restart();
  app.navigate('Conversations');
}

describe('a cold start', () => {
  it('opens on the cache with no network, under the banner', async () => {
    const app = await loadConversations();
    app.setOnline(false);

    await restartOnConversations(app);

    expect(await screen.findByText(PREVIEW)).toBeOnTheScreen();
    expect(screen.getByText(/Last synced/)).toBeOnTheScreen();
  });

  it('shows the cache before any response arrives', async () => {
    const app = await loadConversations();
    server.router.handle(
      'get',
      '/buildings/{buildingId}/conversations',
      () => new Promise(() => {}),
    );

    await restartOnConversations(app);

    expect(screen.getByText(PREVIEW)).toBeOnTheScreen();
  });

  it('shows the banner on a dead network, until the server answers again', async () => {
    const app = await loadConversations();
    server.setReachable(false);

    await restartOnConversations(app);
    await screen.findByText(/Last synced/);
    expect(screen.getByText(PREVIEW)).toBeOnTheScreen();

    server.setReachable(true);
    await waitFor(() => expect(screen.queryByText(/Last synced/)).toBeNull());
  });

  it.each([
    '{"version":',
    '{"version":"0/0","queryKey":[],"data":1,"updatedAt":1}',
  ])('drops the cache entry %s and keeps the queue', async storedText => {
    const app = await loadConversations();
    await queueMessage(app);
    for (const key of await listKeys(app, 'queryCache/')) {
      await app.services.storage.setItem(key, storedText);
    }

    await app.restart();

    expect(await listKeys(app, 'queryCache/')).toEqual([]);
    expect(await listKeys(app, 'writeQueue/')).toHaveLength(1);
  });
});

describe('losing access', () => {
  it("drops a removed member's cache", async () => {
    const app = await loadConversations();

    account.memberships = [
      buildMembership({ building: BUILDING, status: 'removed' }),
    ];
    server.emitChange('membership', 'any');

    await waitFor(async () =>
      expect(await listKeys(app, 'queryCache/')).toEqual([]),
    );
  });

  it('drops the cache and keeps the queue when the session expires', async () => {
    const app = await loadConversations();
    await queueMessage(app);

    server.accounts.accountByToken.clear();
    app.setOnline(true);

    await screen.findByLabelText('Password');
    expect(await listKeys(app, 'queryCache/')).toEqual([]);
    expect(await listKeys(app, 'writeQueue/')).toHaveLength(1);
  });
});

describe('signing out with an unsent message', () => {
  async function startSignOut(): Promise<App> {
    const app = await loadConversations();
    await queueMessage(app);
    app.navigate('Settings');
    await pressButton('Sign out');
    await screen.findByText(/1 item hasn't been sent yet/);
    return app;
  }

  it('keeps the message when the user cancels', async () => {
    const app = await startSignOut();

    await pressButton('Cancel');

    expect(await listKeys(app, 'writeQueue/')).toHaveLength(1);
  });

  it("leaves none of the account's data when the user confirms", async () => {
    const app = await startSignOut();

    await pressButton('Sign out anyway');

    await screen.findByLabelText('Password');
    expect(await listKeys(app, 'writeQueue/')).toEqual([]);
    expect(await listKeys(app, 'queryCache/')).toEqual([]);
  });
});
