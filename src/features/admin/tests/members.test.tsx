import { screen, userEvent } from '@testing-library/react-native';

import {
  createError,
  fillField,
  pressButton,
  renderApp,
  server,
  waitForSocket,
} from '../../../../dev/testing';
import type { Schemas } from '../../../shared/api';
import { addMembership, addOwner } from './fixtures';

const MEMBERSHIP_PATH = '/buildings/{buildingId}/memberships/{id}';

async function pressCheckbox(name: string) {
  await userEvent.press(await screen.findByRole('checkbox', { name }));
}

function renderPendingMembers() {
  return renderApp({ role: 'manager', route: ['PendingMembers'] });
}

function renderMember({ id }: Schemas['Membership']) {
  return renderApp({
    role: 'manager',
    route: ['AdminMemberDetail', { membershipId: id }],
  });
}

function listChanges() {
  return server.router
    .getRequests('patch', MEMBERSHIP_PATH)
    .map(request => request.body);
}

test('a new request appears without a refresh', async () => {
  await renderPendingMembers();
  await screen.findByText('Nobody is waiting');
  await waitForSocket();

  server.emitChange('membership', addMembership({ status: 'pending' }).id);

  expect(await screen.findByText('Yuna Seo')).toBeOnTheScreen();
});

test('approving every request empties the list', async () => {
  addMembership({ status: 'pending' });
  addMembership({ status: 'pending', name: 'Taeo Moon' });
  await renderPendingMembers();

  await pressCheckbox('Select all');
  await pressButton('Approve 2');

  expect(await screen.findByText('Nobody is waiting')).toBeOnTheScreen();
});

test('a rejection affects only the selected request', async () => {
  addMembership({ status: 'pending' });
  addMembership({ status: 'pending', name: 'Taeo Moon' });
  await renderPendingMembers();

  await pressCheckbox('Select Taeo Moon');
  await pressButton('Reject');
  await screen.findByText('Reject this request?');
  await pressButton('Reject');

  await screen.findByText('Rejected 1 request');
  expect(server.admin.memberships.map(({ status }) => status)).toEqual([
    'pending',
    'rejected',
  ]);
});

test('approval confirms the requested company', async () => {
  await renderMember(
    addMembership({
      status: 'pending',
      requestedCompanyName: 'Hanul Robotics',
    }),
  );

  await pressButton('Approve');

  await screen.findByText('Approved 1 person');
  expect(listChanges()).toEqual([
    { status: 'approved', companyName: 'Hanul Robotics' },
  ]);
});

test('the manager can approve without the requested company', async () => {
  await renderMember(
    addMembership({
      status: 'pending',
      requestedCompanyName: 'Hanul Robotics',
    }),
  );

  await pressButton(/Hanul Robotics/);
  await pressButton(/^No company/);
  await pressButton('Approve');

  await screen.findByText('Approved 1 person');
  expect(listChanges()).toEqual([{ status: 'approved', companyId: null }]);
});

test('linking sends only the selected records of that name', async () => {
  const owners = ['101', '102', '103'].map(number =>
    addOwner('Yuna Seo', number),
  );
  await renderMember(addMembership());

  await pressButton(/Link to an owner record/);
  await pressCheckbox('Select Yuna Seo, Unit 101');
  await pressCheckbox('Select Yuna Seo, Unit 103');
  await pressButton('Link (2)');

  await screen.findByText('Unlink owner record');
  expect(listChanges()).toEqual([{ ownerIds: [owners[0]?.id, owners[2]?.id] }]);
});

test('a removed member leaves the list', async () => {
  addMembership();
  await renderApp({ role: 'manager', route: ['AdminMembers'] });

  await pressButton(/Yuna Seo/);
  await pressButton(/Remove from building/);
  await pressButton('Remove');

  expect(await screen.findByText('No members yet')).toBeOnTheScreen();
});

test("a refused change shows the server's reason", async () => {
  server.router.fail(
    'patch',
    MEMBERSHIP_PATH,
    createError(409, 'A building needs at least one manager.'),
  );
  await renderMember(addMembership({ role: 'manager' }));

  await pressButton(/End manager role/);
  await pressButton('Change role');

  expect(
    await screen.findByText('A building needs at least one manager.'),
  ).toBeOnTheScreen();
});

test('a search with no match offers to clear it', async () => {
  addMembership();
  await renderApp({ role: 'manager', route: ['AdminMembers'] });

  await fillField('Search name, email or company', 'Nobody');
  await pressButton('Clear filters');

  expect(await screen.findByText('Yuna Seo')).toBeOnTheScreen();
});
