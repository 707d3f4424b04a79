import { screen, waitFor } from '@testing-library/react-native';
import {
  buildMembership,
  createError,
  fillField,
  PASSWORD,
  pressButton,
  renderApp,
  server,
  waitForSocket,
} from '../../../../dev/testing';
import {
  RESET_CODE,
  SECOND_BUILDING,
} from '../../../../dev/server/routes/auth';
import { findTabBar, submitSignIn } from './support';

const EMAIL = 'sora@example.com';

test('a member of one building goes straight to the tabs', async () => {
  server.accounts.add({ email: EMAIL });
  await renderApp({ account: null });

  await submitSignIn(EMAIL);

  expect(await findTabBar()).toBeOnTheScreen();
});

test('a member of two buildings chooses one, and the choice survives a restart', async () => {
  const account = server.accounts.add({ email: EMAIL });
  account.memberships.push(buildMembership({ building: SECOND_BUILDING }));
  const app = await renderApp({ account: null });
  await submitSignIn(EMAIL);

  await pressButton(new RegExp(SECOND_BUILDING.name));
  await findTabBar();
  await app.restart();
  app.navigate('Settings');

  expect(await screen.findByText(SECOND_BUILDING.name)).toBeOnTheScreen();
});

test("a wrong password shows the server's message and keeps the email", async () => {
  server.accounts.add({ email: EMAIL });
  await renderApp({ account: null });

  await submitSignIn(EMAIL, 'wrong-password');

  expect(
    await screen.findByText('The email or password is incorrect.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
});

test('signing in without a connection says so', async () => {
  await renderApp({ account: null, device: { isOnline: false } });

  await submitSignIn(EMAIL);

  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
});

test('the device stores the token and never the password', async () => {
  server.accounts.add({ email: EMAIL });
  const { device, services } = await renderApp({ account: null });

  await submitSignIn(EMAIL);
  await findTabBar();

  const keys = await services.storage.getAllKeys();
  const storedText = (
    await Promise.all(keys.map(key => services.storage.getItem(key)))
  ).join();
  expect(server.accounts.accountByToken.has(device.state.token ?? '')).toBe(
    true,
  );
  expect(storedText).not.toContain(device.state.token);
  expect(storedText + JSON.stringify(device.state)).not.toContain(PASSWORD);
});

test('a signed-in member starts the app with no connection', async () => {
  await renderApp({ device: { isOnline: false } });

  expect(await findTabBar()).toBeOnTheScreen();
});

test('a token left by an earlier installation is discarded', async () => {
  const { device } = await renderApp({
    account: null,
    device: { token: 'earlier-token' },
  });

  expect(
    await screen.findByRole('button', { name: 'Sign in' }),
  ).toBeOnTheScreen();
  expect(device.state.token).toBeNull();
});

test('a revoked session leads to Sign-in with an explanation', async () => {
  const { device } = await renderApp();
  await waitForSocket();

  server.accounts.accountByToken.clear();
  server.io.disconnectSockets();

  expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
  await waitFor(() => expect(device.state.token).toBeNull());
});

test('a server error does not end the session', async () => {
  server.router.fail('get', '/me', createError(503, 'Unavailable.'));
  const { device } = await renderApp();

  await waitFor(() =>
    expect(server.router.getRequests('get', '/me').length).toBeGreaterThan(1),
  );

  expect(await findTabBar()).toBeOnTheScreen();
  expect(device.state.token).not.toBeNull();
});

describe('a forgotten password', () => {
  async function submitCode(code: string) {
    await fillField('Reset code', code);
    await fillField('New password', 'a-new-password');
    await pressButton('Save and sign in');
  }

  beforeEach(async () => {
    server.accounts.add({ email: EMAIL });
    await renderApp({ account: null });
    await fillField('Email', EMAIL);
    await pressButton('Forgot password?');
  });

  test('is replaced with the emailed code, which signs the user in', async () => {
    await pressButton('Send code');
    await submitCode(RESET_CODE);

    expect(await findTabBar()).toBeOnTheScreen();
    expect(server.auth.password).toBe('a-new-password');
  });

  test('stays unchanged with a wrong code', async () => {
    await pressButton('Send code');
    await submitCode('00000000');

    expect(await screen.findByText('The code is incorrect.')).toBeOnTheScreen();
    expect(server.auth.password).toBe(PASSWORD);
  });

  test('is replaced with an existing code without requesting another', async () => {
    await pressButton('I already have a code');
    await submitCode(RESET_CODE);

    expect(await findTabBar()).toBeOnTheScreen();
    expect(server.router.getRequests('post', '/auth/password-reset')).toEqual(
      [],
    );
  });
});
