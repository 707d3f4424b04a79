import { getBackoffDelayMs } from '../backoff';
import { buildWrite, createHarness, PHOTO } from './queueHarness';

const IN_THREAD = { kind: 'message', parentId: 'thread' } as const;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('delivery', () => {
  it('sends nothing while the device is offline', async () => {
    const { server, startApp } = createHarness();

    await startApp().enqueue(buildWrite('create', 'a'));
    await jest.runAllTimersAsync();

    expect(server.requestCount).toBe(0);
  });

  it('keeps the order 1, 2, 3 through a first failure and a restart', async () => {
    const { server, startApp } = createHarness();
    server.faults.push('requestLost');
    const app = startApp();
    await app.connect();
    await app.enqueue(
      ...['1', '2', '3'].map(id => buildWrite('create', id, IN_THREAD)),
    );

    app.stop();
    await startApp().connect();

    expect(server.effects).toEqual(['post 1 1', 'post 2 2', 'post 3 3']);
  });

  it('sends a comment after its pending post', async () => {
    const { server, startApp } = createHarness();
    server.faults.push(503);
    const app = startApp();
    await app.connect();

    await app.enqueue(
      buildWrite('create', 'a'),
      buildWrite('create', 'b', { kind: 'comment', parentId: 'a' }),
    );
    await jest.runAllTimersAsync();

    expect(server.effects).toEqual(['post a a', 'post b b']);
  });

  it('sends an unrelated write while another backs off', async () => {
    const { server, startApp } = createHarness();
    server.faults.push(503);
    const app = startApp();
    await app.connect();

    await app.enqueue(buildWrite('create', 'a'), buildWrite('create', 'b'));

    expect(server.effects).toEqual(['post b b']);
  });

  it('skips the backoff when the network returns', async () => {
    const { server, startApp } = createHarness();
    server.faults.push('requestLost');
    const app = startApp();
    await app.connect();
    await app.enqueue(buildWrite('create', 'a'));

    app.disconnect();
    await app.connect();

    expect(server.effects).toEqual(['post a a']);
  });

  it('counts a 404 for a delete as done', async () => {
    const app = createHarness().startApp();
    await app.connect();

    await app.enqueue(buildWrite('delete', 'unknown'));

    expect(app.store.getWrites()).toEqual([]);
  });

  it.each([
    [1, 0, 500],
    [1, 1, 1000],
    [3, 0.5, 3000],
    [50, 1, 30_000],
  ])(
    'backs off after attempt %d with jitter %d for %d ms',
    (attemptCount, jitter, expectedDelayMs) => {
      expect(getBackoffDelayMs(attemptCount, jitter)).toBe(expectedDelayMs);
    },
  );
});

describe('a refused write', () => {
  async function startWithRefusedWrite() {
    const harness = createHarness();
    harness.server.faults.push(422);
    const app = harness.startApp();
    await app.connect();
    await app.enqueue(buildWrite('create', 'a'));
    return { ...harness, app };
  }

  it("keeps its text and the server's message after a restart", async () => {
    const { startApp } = await startWithRefusedWrite();

    const app = startApp();
    await app.connect();

    expect(app.store.getWrites()).toMatchObject([
      { status: 'failed', errorMessage: 'Status 422', preview: { text: 'a' } },
    ]);
  });

  it('does not block the next message of its conversation', async () => {
    const { server, startApp } = createHarness();
    server.faults.push(422);
    const app = startApp();
    await app.connect();

    await app.enqueue(
      buildWrite('create', '1', IN_THREAD),
      buildWrite('create', '2', IN_THREAD),
    );

    expect(server.effects).toEqual(['post 2 2']);
  });

  it('holds its comments until it is retried', async () => {
    const { server, app } = await startWithRefusedWrite();
    await app.enqueue(buildWrite('create', 'b', { parentId: 'a' }));

    await app.store.retry(1);
    await jest.runAllTimersAsync();

    expect(server.effects).toEqual(['post a a', 'post b b']);
  });

  it('is discarded with its comments', async () => {
    const { storedValues, app } = await startWithRefusedWrite();
    await app.enqueue(buildWrite('create', 'b', { parentId: 'a' }));

    await app.store.discard(1);

    expect(storedValues.size).toBe(0);
  });

  it('is sent again with the text of an edit', async () => {
    const { server, app } = await startWithRefusedWrite();

    await app.enqueue(buildWrite('update', 'a', { text: 'fixed' }));

    expect(server.effects).toEqual(['post a fixed']);
  });
});

describe('a 401', () => {
  async function startWithExpiredSession() {
    const harness = createHarness();
    harness.server.faults.push(401);
    const app = harness.startApp('user-a');
    await app.connect();
    await app.enqueue(buildWrite('create', 'a'));
    return { ...harness, app };
  }

  it('pauses the whole queue', async () => {
    const { server, app } = await startWithExpiredSession();

    await app.enqueue(buildWrite('create', 'b'));
    await jest.runAllTimersAsync();

    expect(server.requestCount).toBe(1);
  });

  it('is resumed when the same person signs in', async () => {
    const { server, startApp } = await startWithExpiredSession();

    await startApp('user-a').connect();

    expect(server.effects).toEqual(['post a a']);
  });

  it('is never replayed under another account', async () => {
    const { server, startApp } = await startWithExpiredSession();

    await startApp('user-b').connect();
    await jest.runAllTimersAsync();

    expect(server.effects).toEqual([]);
  });
});

describe('edits and deletes', () => {
  it('sends one request for a write that is edited offline', async () => {
    const { server, startApp } = createHarness();
    const app = startApp();
    await app.enqueue(
      buildWrite('create', 'a'),
      buildWrite('update', 'a', { text: 'edited' }),
    );

    await app.connect();

    expect(server.effects).toEqual(['post a edited']);
  });

  it('sends nothing for a write that is deleted offline', async () => {
    const { server, startApp } = createHarness();
    const app = startApp();
    await app.enqueue(buildWrite('create', 'a'), buildWrite('delete', 'a'));

    await app.connect();

    expect(server.requestCount).toBe(0);
  });

  it('deletes an item whose create committed with a lost response', async () => {
    const { server, startApp } = createHarness();
    server.faults.push('responseLost');
    const app = startApp();
    await app.connect();
    await app.enqueue(buildWrite('create', 'a'));

    await app.enqueue(buildWrite('delete', 'a'));
    await jest.runAllTimersAsync();

    expect(server.effects).toEqual(['post a a', 'delete a']);
  });
});

describe('images', () => {
  const postWithPhoto = buildWrite('create', 'a', {
    images: [{ id: 'existing' }, { file: PHOTO }],
  });

  it('uploads an image once, across a failure and a restart', async () => {
    const { server, startApp } = createHarness();
    server.faults.push('requestLost');
    const app = startApp();
    await app.connect();
    await app.enqueue(postWithPhoto);

    app.stop();
    await startApp().connect();

    expect(server.items.get('a')).toMatchObject({
      images: ['existing', 'image-1'],
    });
  });

  it('keeps a copy of the file until the write is sent', async () => {
    const { fileUris, startApp } = createHarness();
    const app = startApp();

    await app.enqueue(postWithPhoto);
    expect(fileUris.size).toBe(1);

    await app.connect();
    expect(fileUris.size).toBe(0);
  });
});

describe('storage', () => {
  it('does not show a write that could not be stored', async () => {
    const { storage, startApp } = createHarness();
    storage.setItem = () => Promise.reject(new Error('The disk is full.'));
    const app = startApp();

    await expect(app.enqueue(buildWrite('create', 'a'))).rejects.toThrow();

    expect(app.store.getWrites()).toEqual([]);
  });

  it('sends the readable writes beside an unreadable one', async () => {
    const { server, storedValues, startApp } = createHarness();
    await startApp().enqueue(
      buildWrite('create', 'a'),
      buildWrite('create', 'b'),
    );
    storedValues.set('writeQueue/user-a/1', '{"version":');

    await startApp().connect();

    expect(server.effects).toEqual(['post b b']);
  });

  it('never overwrites an entry of an unknown format version', async () => {
    const { storedValues, startApp } = createHarness();
    storedValues.set('writeQueue/user-a/1', '{"version":2}');

    await startApp().enqueue(buildWrite('create', 'a'));

    expect(storedValues.get('writeQueue/user-a/1')).toBe('{"version":2}');
  });
});
