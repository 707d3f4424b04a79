import { screen, waitFor } from '@testing-library/react-native';
import {
  fillField,
  pressButton,
  renderApp,
  server,
} from '../../../../dev/testing';
import { navigationRef } from '../../../shared/navigation';

const COMPANY_PATH = '/buildings/{buildingId}/companies/{id}';

function addCompanies() {
  const { addCompany } = server.directory;
  addCompany({ name: 'Bluewave', industry: 'Software', floor: 5 });
  addCompany({ name: 'Byte Lab', industry: 'Software', floor: 3 });
  addCompany({ name: 'Paperplane', industry: 'Design', floor: 5 });
}

async function openOwnProfileForm() {
  const { id: companyId } = server.directory.addCompany();
  const account = server.accounts.add({}, { companyId });
  const app = await renderApp({
    account,
    route: ['CompanyDetail', { companyId }],
  });
  await pressButton('Edit profile');
  return app;
}

test('the floor and industry filters combine', async () => {
  addCompanies();
  await renderApp({ route: ['Directory'] });
  await screen.findByText('3 companies');

  await pressButton('Floor');
  await pressButton('5F');
  await screen.findByText('2 companies');
  await pressButton('Industry');
  await pressButton('Software');

  await screen.findByText('1 company');
  expect(screen.getByText('Bluewave')).toBeOnTheScreen();
});

test('a search with no match can be cleared', async () => {
  addCompanies();
  await renderApp({ route: ['Directory'] });

  await fillField('Search companies', 'bakery');
  await pressButton('Clear filters');

  expect(await screen.findByText('3 companies')).toBeOnTheScreen();
});

test('a basement floor shows as B1', async () => {
  server.directory.addCompany({ floor: -1, unitNumber: 'B101' });

  await renderApp({ route: ['Directory'] });

  expect(await screen.findByText('B1 · Unit B101')).toBeOnTheScreen();
});

test('a listed company opens offline', async () => {
  server.directory.addCompany();
  const app = await renderApp({ route: ['Directory'] });
  await screen.findByText('Hanul Robotics');
  app.setOnline(false);

  await pressButton(/Hanul Robotics/);

  expect(await screen.findByText('Warehouse robots.')).toBeOnTheScreen();
});

test("a member has no controls on another company's profile", async () => {
  const { id: companyId } = server.directory.addCompany();
  server.accounts.add({ name: 'Minjun Kim' }, { companyId });

  await renderApp({ route: ['CompanyDetail', { companyId }] });

  await screen.findByText('Minjun Kim');
  expect(
    screen.queryByRole('button', {
      name: /Edit profile|Move company out|Actions for|New listing/,
    }),
  ).toBeNull();
});

test("a member edits their company's floor", async () => {
  await openOwnProfileForm();

  await fillField('Floor', 'B2');
  await pressButton('Save');

  expect(await screen.findByText('B2 · Unit 501')).toBeOnTheScreen();
});

test('an invalid floor is explained beside its field', async () => {
  await openOwnProfileForm();

  await fillField('Floor', 'lobby');
  await pressButton('Save');

  expect(
    await screen.findByText('Enter a floor such as 5 or B1.'),
  ).toBeOnTheScreen();
  expect(server.router.getRequests('patch', COMPANY_PATH)).toEqual([]);
});

test('a profile that fails to save keeps its input', async () => {
  server.router.fail('patch', COMPANY_PATH);
  await openOwnProfileForm();

  await fillField('About', 'Delivery robots.');
  await pressButton('Save');

  await screen.findByText(/Something went wrong/);
  expect(screen.getByDisplayValue('Delivery robots.')).toBeOnTheScreen();
});

test('a company that a manager adds appears in the list', async () => {
  await renderApp({ role: 'manager', route: ['Directory'] });

  await pressButton('Add company');
  await fillField('Company name', 'Northstar Trading');
  await fillField('Floor', '8');
  await pressButton('Save');

  expect(await screen.findByText('Northstar Trading')).toBeOnTheScreen();
});

test('a manager moves a company out with its members', async () => {
  server.accounts.add(
    { name: 'Minjun Kim' },
    { companyId: server.directory.addCompany().id },
  );
  await renderApp({ role: 'manager', route: ['Directory'] });
  await pressButton(/Hanul Robotics/);

  await pressButton('Move company out');
  await pressButton('Remove them too');
  await pressButton('Move out');

  await screen.findByText('No companies yet');
  expect(server.router.getRequests('delete', COMPANY_PATH)).toMatchObject([
    { query: { removeMembers: 'true' } },
  ]);
});

test('a manager moves a member to another company', async () => {
  const oldCompany = server.directory.addCompany();
  const newCompany = server.directory.addCompany({ name: 'Bluewave' });
  const member = server.accounts.add(
    { name: 'Minjun Kim' },
    { companyId: oldCompany.id },
  );
  await renderApp({ role: 'manager', route: ['Members'] });

  await pressButton('Actions for Minjun Kim');
  await pressButton('Change company');
  await pressButton(/Bluewave/);
  await pressButton('Move');

  await waitFor(() =>
    expect(
      server.router.getRequests(
        'patch',
        '/buildings/{buildingId}/memberships/{id}',
      ),
    ).toMatchObject([
      {
        path: { id: member.memberships[0]?.id },
        body: { companyId: newCompany.id },
      },
    ]),
  );
});

test('choosing a member opens a conversation', async () => {
  const { user } = server.accounts.add({ name: 'Minjun Kim' });
  await renderApp({ route: ['Members'] });

  await pressButton(/Minjun Kim/);

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Conversation',
    params: { userId: user.id },
  });
});

test('a filter chosen offline does not list companies that fail it', async () => {
  addCompanies();
  const app = await renderApp({ route: ['Directory'] });
  await screen.findByText('3 companies');
  await pressButton('Floor');
  await screen.findByRole('button', { name: '5F' });
  app.setOnline(false);

  await pressButton('5F');

  await screen.findByText("Couldn't load this");
  expect(screen.queryByText('Byte Lab')).toBeNull();
});
