import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { APP_SETTINGS_URL } from '../../../../dev/fakes/createFakeServices';
import {
  fillField,
  PASSWORD,
  pressButton,
  renderApp,
  server,
} from '../../../../dev/testing';

function findSwitch(name: string) {
  return screen.findByRole('switch', { name });
}

async function setSwitch(name: string, isOn: boolean): Promise<void> {
  fireEvent(await findSwitch(name), 'valueChange', isOn);
}

describe('notifications', () => {
  test('a toggle is saved on the server', async () => {
    const account = server.accounts.add();
    await renderApp({ account, route: ['Settings'] });

    await setSwitch('Votes', false);

    await waitFor(() => expect(account.user.notifyVotes).toBe(false));
  });

  test('a toggle that cannot be saved returns to its value', async () => {
    await renderApp({ route: ['Settings'] });
    server.router.fail('patch', '/me');

    await setSwitch('Votes', false);

    expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
    expect(await findSwitch('Votes')).toBeChecked();
  });

  test('a denied permission shows a hint that opens the OS settings', async () => {
    const { device } = await renderApp({
      route: ['Settings'],
      device: { pushPermission: 'denied' },
    });

    await pressButton('Open settings');

    expect(device.state.openedUrls).toEqual([APP_SETTINGS_URL]);
  });

  test('the hint disappears when the user returns with the permission granted', async () => {
    const app = await renderApp({
      route: ['Settings'],
      device: { pushPermission: 'denied' },
    });
    await screen.findByText('Notifications are off');

    app.updateDevice({ isAppActive: false, pushPermission: 'granted' });
    app.updateDevice({ isAppActive: true });

    await waitFor(() =>
      expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen(),
    );
  });
});

describe('biometric unlock', () => {
  test('turning it on leaves only the protected token', async () => {
    const { device } = await renderApp({ route: ['Settings'] });
    const { token } = device.state;

    await setSwitch('Biometric unlock', true);

    await waitFor(() =>
      expect(device.state).toMatchObject({
        token: null,
        protectedToken: token,
      }),
    );
  });

  test('a canceled prompt leaves it off', async () => {
    await renderApp({
      route: ['Settings'],
      device: { biometricResults: ['canceled'] },
    });

    await setSwitch('Biometric unlock', true);

    expect(
      await screen.findByText("Biometric unlock wasn't turned on"),
    ).toBeOnTheScreen();
    await waitFor(async () =>
      expect(await findSwitch('Biometric unlock')).not.toBeChecked(),
    );
  });

  test('the toggle is disabled, with the reason, when nothing is enrolled', async () => {
    await renderApp({ route: ['Settings'], device: { biometryType: null } });

    expect(
      await screen.findByText('No face or fingerprint is set up'),
    ).toBeOnTheScreen();
    expect(await findSwitch('Biometric unlock')).toHaveProp('disabled', true);
  });
});

test('choosing Korean translates the screen and the emails', async () => {
  const account = server.accounts.add();
  await renderApp({ account, route: ['Settings'] });

  await pressButton('Language');
  await userEvent.press(await screen.findByText('한국어'));

  expect(await screen.findByText('비밀번호 변경')).toBeOnTheScreen();
  await waitFor(() => expect(account.user.language).toBe('ko'));
});

test('a changed name shows in Settings', async () => {
  await renderApp({ route: ['Settings'] });

  await pressButton('Sora Lee');
  await fillField('Name', 'Sora Kim');
  await pressButton('Save');

  expect(await screen.findByText('Sora Kim')).toBeOnTheScreen();
});

describe('changing the password', () => {
  async function submitPasswords(currentPassword: string) {
    await renderApp({ route: ['ChangePassword'] });
    await fillField('Current password', currentPassword);
    await fillField('New password', 'a-new-password');
    await pressButton('Save password');
  }

  test('saves the new one', async () => {
    await submitPasswords(PASSWORD);

    expect(await screen.findByText('Password changed')).toBeOnTheScreen();
    expect(server.auth.password).toBe('a-new-password');
  });

  test('reports a wrong current password', async () => {
    await submitPasswords('wrong-password');

    expect(
      await screen.findByText('The currentPassword is incorrect.'),
    ).toBeOnTheScreen();
  });
});

test('signing out the other devices removes them from the list', async () => {
  const timestamps = {
    createdAt: '2027-01-04T00:00:00Z',
    lastUsedAt: '2027-01-05T00:00:00Z',
  };
  server.auth.sessions = [
    { id: 'current', platform: 'ios', isCurrent: true, ...timestamps },
    { id: 'other', platform: 'android', isCurrent: false, ...timestamps },
  ];
  await renderApp({ route: ['SignedInDevices'] });
  await screen.findByText('Android device');

  await pressButton('Sign out other devices');
  await fillField('Password', PASSWORD);
  await pressButton('Sign them out');

  expect(await screen.findByText('This device')).toBeOnTheScreen();
  expect(screen.queryByText('Android device')).not.toBeOnTheScreen();
});

test('signing out ends the session and leaves nothing of the account', async () => {
  const { device, services } = await renderApp({
    route: ['Settings'],
    device: {
      notifications: [{ id: '1', type: 'notice', title: 'Fire drill' }],
    },
  });

  await pressButton('Sign out');

  await screen.findByRole('button', { name: 'Sign in' });
  await waitFor(() =>
    expect(server.router.getRequests('post', '/auth/logout')).toHaveLength(1),
  );
  await waitFor(async () =>
    expect(await services.storage.getAllKeys()).toEqual([]),
  );
  expect(device.state).toMatchObject({
    token: null,
    protectedToken: null,
    notifications: [],
  });
});

test('an applicant deletes their account and content from the waiting screen', async () => {
  await renderApp({ account: server.accounts.add({}, { status: 'pending' }) });

  await pressButton('Delete account');
  await setSwitch('Also delete my posts, comments and photos', true);
  await fillField('Password', PASSWORD);
  await pressButton('Delete my account');
  await userEvent.press(await screen.findByText('Delete'));

  expect(
    await screen.findByRole('button', { name: 'Sign in' }),
  ).toBeOnTheScreen();
  expect(server.router.getRequests('delete', '/me')).toMatchObject([
    { body: { password: PASSWORD, deleteContent: true } },
  ]);
});
