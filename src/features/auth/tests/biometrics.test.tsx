import { screen } from '@testing-library/react-native';
import type { DeviceState } from '../../../../dev/fakes/FakeDevice';
import {
  fillField,
  PASSWORD,
  pressButton,
  renderApp,
  server,
} from '../../../../dev/testing';
import { findTabBar } from './support';

function launchLocked(biometricResults: DeviceState['biometricResults']) {
  const account = server.accounts.add();
  return renderApp({
    account,
    device: {
      token: null,
      protectedToken: server.accounts.issueToken(account),
      biometricResults,
    },
  });
}

test('a recognized user is signed in on launch', async () => {
  await launchLocked([]);

  expect(await findTabBar()).toBeOnTheScreen();
});

test('the third attempt still unlocks', async () => {
  await launchLocked(['failed', 'failed']);

  await screen.findByText('Not recognized. 2 tries left.');
  await pressButton('Unlock with biometrics');
  await screen.findByText('Not recognized. 1 try left.');
  await pressButton('Unlock with biometrics');

  expect(await findTabBar()).toBeOnTheScreen();
});

test('three failures leave only the password form', async () => {
  await launchLocked(['failed', 'failed', 'failed']);

  await screen.findByText(/2 tries left/);
  await pressButton('Unlock with biometrics');
  await screen.findByText(/1 try left/);
  await pressButton('Unlock with biometrics');

  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: 'Unlock with biometrics' }),
  ).not.toBeOnTheScreen();
});

test('a canceled prompt is not a failure', async () => {
  await launchLocked(['canceled', 'failed']);

  await pressButton('Unlock with biometrics');

  expect(await screen.findByText(/2 tries left/)).toBeOnTheScreen();
});

test('after a lockout the password alone signs the user in', async () => {
  await launchLocked(['unavailable']);

  await fillField('Password', PASSWORD);
  await pressButton('Sign in');

  expect(await findTabBar()).toBeOnTheScreen();
});

test('a user who chose the password form can still unlock', async () => {
  await launchLocked(['canceled']);
  await pressButton('Use password instead');
  await screen.findByLabelText('Password');

  await pressButton('Unlock with biometrics');

  expect(await findTabBar()).toBeOnTheScreen();
});
