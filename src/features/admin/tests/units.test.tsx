import { screen } from '@testing-library/react-native';

import {
  createError,
  fillField,
  pressButton,
  renderApp,
  server,
} from '../../../../dev/testing';
import { addUnit, buildOwnedUnit, WHOLE_SHARE } from './fixtures';

const UNIT_PATH = '/buildings/{buildingId}/units/{id}';

async function openOwnedUnit() {
  addUnit({
    ownerships: [
      {
        ownerId: 'owner',
        ownerName: 'Kim',
        hasAccount: false,
        share: WHOLE_SHARE,
        isRepresentative: false,
      },
    ],
  });
  await renderApp({ role: 'manager', route: ['Units'] });
  await pressButton(/Unit 101/);
}

test('each floor has one section header', async () => {
  addUnit({ number: 'B101', floor: -1 });
  addUnit({ number: '101' });
  addUnit({ number: '102' });

  await renderApp({ role: 'manager', route: ['Units'] });

  expect(await screen.findAllByText(/^(B1|1F)$/)).toHaveLength(2);
});

test('a new unit appears in the list', async () => {
  await renderApp({ role: 'manager', route: ['Units'] });

  await pressButton('Add unit');
  await fillField('Unit number', 'B101');
  await fillField('Floor', 'B1');
  await fillField('Exclusive area', '1,203.45');
  await pressButton('Save');

  expect(await screen.findByText('1,203.45 m²')).toBeOnTheScreen();
});

test('a co-owner is added with a typed share', async () => {
  await openOwnedUnit();

  await fillField('Share of Kim', '2/3');
  await pressButton('Add owner');
  await fillField('Search or type a new name', 'Lee');
  await pressButton(/Add “Lee” as a new owner/);
  await fillField('Share of Lee', '1/3');
  await pressButton('Save');

  expect(await screen.findByText('Kim (2/3), Lee (1/3)')).toBeOnTheScreen();
});

test('an unreadable share is reported and not sent', async () => {
  await openOwnedUnit();

  await fillField('Share of Kim', '50');
  await pressButton('Save');

  expect(await screen.findByText(/Enter a share up to 100%/)).toBeOnTheScreen();
  expect(server.router.getRequests('patch', UNIT_PATH)).toEqual([]);
});

test("the server's refusal of the shares is shown", async () => {
  const message = 'The shares add up to more than 100%.';
  server.router.fail(
    'patch',
    UNIT_PATH,
    createError(422, message, { ownerships: message }),
  );
  await openOwnedUnit();

  await pressButton('Save');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('deleting an edited unit returns to the list', async () => {
  await openOwnedUnit();
  await fillField('Share of Kim', '1/2');

  await pressButton(/Delete unit/);
  await pressButton('Delete');

  expect(await screen.findByText('No units yet')).toBeOnTheScreen();
});

test('an owner sees their own voting power', async () => {
  Object.assign(server.admin.ownUnits, {
    units: [buildOwnedUnit('101')],
    votingPower: 50,
    totalVotingArea: 200,
  });

  await renderApp({ role: 'owner', route: ['OwnUnits'] });

  expect(await screen.findByText('25.0% of 200 m²')).toBeOnTheScreen();
});
