import { screen } from '@testing-library/react-native';
import { JOIN_CODE, SECOND_BUILDING } from '../../../../dev/server/routes/auth';
import {
  fillField,
  pressButton,
  renderApp,
  server,
  waitForSocket,
} from '../../../../dev/testing';
import type { Schemas } from '../../../shared/api';
import { findTabBar } from './support';

async function submitSignUp({
  password = 'ten-characters',
  joinCode = JOIN_CODE,
} = {}) {
  await renderApp({ account: null, route: ['SignUp'] });
  await fillField('Name', 'Yuna Seo');
  await fillField('Email', 'yuna@example.com');
  await fillField('Password', password);
  await fillField('Building join code', joinCode);
  await pressButton('Sign up');
}

async function changeStatus(
  { memberships }: Schemas['Account'],
  status: Schemas['MembershipStatus'],
) {
  await waitForSocket();
  for (const membership of memberships) {
    membership.status = status;
    server.emitChange('membership', membership.id);
  }
}

test('signing up leads to the waiting screen', async () => {
  await submitSignUp();

  expect(await screen.findByText('Waiting for approval')).toBeOnTheScreen();
});

test('a password under 10 characters is not sent', async () => {
  await submitSignUp({ password: '123456789' });

  expect(
    await screen.findByText('Use at least 10 characters.'),
  ).toBeOnTheScreen();
  expect(server.router.getRequests('post', '/auth/signup')).toEqual([]);
});

test('an unknown join code shows its error and keeps the input', async () => {
  await submitSignUp({ joinCode: 'UNKNOWN' });

  expect(
    await screen.findByText('The joinCode is incorrect.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Yuna Seo');
});

test('the waiting screen advances on approval', async () => {
  const account = server.accounts.add({}, { status: 'pending' });
  await renderApp({ account });

  await changeStatus(account, 'approved');

  expect(await findTabBar()).toBeOnTheScreen();
});

test('a removed member leaves the building at once', async () => {
  const account = server.accounts.add();
  await renderApp({ account, route: ['Settings'] });

  await changeStatus(account, 'removed');

  expect(
    await screen.findByText('You no longer have access'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Settings')).not.toBeOnTheScreen();
});

test('a rejected applicant applies again', async () => {
  await renderApp({ account: server.accounts.add({}, { status: 'rejected' }) });

  await pressButton('Apply with a join code');
  await fillField('Building join code', JOIN_CODE);
  await pressButton('Send request');

  expect(await screen.findByText('Waiting for approval')).toBeOnTheScreen();
  expect(screen.getByText(SECOND_BUILDING.name)).toBeOnTheScreen();
});

test('an applicant calls the management office', async () => {
  const { device } = await renderApp({
    account: server.accounts.add({}, { status: 'pending' }),
  });

  await pressButton(/^Call/);

  expect(device.state.openedUrls).toEqual(['tel:025550100']);
});
