import { fakeFileStore } from '../../../../dev/fakes/files';
import { startMemoryServer, type MemoryServer } from '../../../../dev/server';
import { createError } from '../../../../dev/server/responses';
import { createApiClient } from '../createApiClient';

let server: MemoryServer;
let onUnauthorized: jest.Mock;

function createClient(
  token: string | null = server.accounts.issueToken(server.accounts.add()),
) {
  return createApiClient({
    baseUrl: server.url,
    token,
    getLanguage: () => 'en',
    appendToForm: fakeFileStore.appendToForm,
    onUnauthorized,
  });
}

beforeEach(async () => {
  server = await startMemoryServer();
  onUnauthorized = jest.fn();
});

afterEach(() => server.stop());

test('a path parameter is encoded as one segment', async () => {
  await createClient().get('/push-targets/{type}/{id}', {
    path: { type: 'notice', id: 'a/b?c' },
  });

  expect(
    server.router.getRequests('get', '/push-targets/{type}/{id}'),
  ).toMatchObject([{ path: { id: 'a/b?c' } }]);
});

test("a refusal carries the server's message and field errors", async () => {
  server.router.fail(
    'get',
    '/me',
    createError(422, 'Check your input.', { name: 'Too long.' }),
  );

  await expect(createClient().get('/me')).rejects.toMatchObject({
    status: 422,
    message: 'Check your input.',
    fields: { name: 'Too long.' },
    isTransient: false,
  });
});

test('a dropped connection is a network error', async () => {
  server.setReachable(false);

  await expect(createClient().get('/me')).rejects.toMatchObject({
    isNetworkError: true,
  });
});

test('a rejected token is reported', async () => {
  await expect(createClient('revoked').get('/me')).rejects.toMatchObject({
    status: 401,
  });

  expect(onUnauthorized).toHaveBeenCalled();
});

test('a wrong password is not reported as a rejected token', async () => {
  await expect(
    createClient(null).post('/auth/login', {
      body: { email: 'a@example.com', password: 'wrong' },
    }),
  ).rejects.toMatchObject({ status: 401 });

  expect(onUnauthorized).not.toHaveBeenCalled();
});
