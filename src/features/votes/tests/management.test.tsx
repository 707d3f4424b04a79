import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  fillField,
  pressButton,
  renderApp,
  server,
} from '../../../../dev/testing';
import {
  addVote,
  buildTally,
  renderVote,
  RESOLUTION,
  VOTE_PATH,
} from './support';

const RECORD_PATH = `${VOTE_PATH}/recorded-ballots` as const;
const PHOTO = {
  uri: 'data:image/jpeg;base64,AAAA',
  name: 'form.jpg',
  mimeType: 'image/jpeg',
  sizeBytes: 3,
  width: 10,
  height: 10,
};

async function pressText(text: string) {
  fireEvent.press(await screen.findByText(text));
}

function renderParticipation() {
  const vote = addVote(RESOLUTION);
  server.votes.voters.push({
    ownerId: 'owner-1',
    name: 'Minjun Kim',
    unitLabels: ['501'],
    votingPower: 100,
    hasAccount: true,
    hasVoted: false,
    optionId: null,
    method: null,
    imageId: null,
  });
  return renderApp({
    role: 'manager',
    route: ['VoteElectorate', { voteId: vote.id }],
    device: { imagePickerResult: { status: 'picked', images: [PHOTO] } },
  });
}

test('an owner has no manager controls', async () => {
  await renderVote(addVote());

  await screen.findByText('Cast ballot');
  expect(screen.queryByText('Close vote now')).toBeNull();
});

test('a manager closes a vote after confirming', async () => {
  await renderVote(addVote(), 'manager');

  await pressText('Close vote now');
  await pressButton('Close vote');

  expect(await screen.findByText('Email me the report')).toBeOnTheScreen();
});

test('a manager cancels a vote after confirming', async () => {
  await renderVote(addVote(), 'manager');

  await pressText('Cancel this vote');
  await pressButton('Cancel vote');

  expect(await screen.findByText(/It has no result/)).toBeOnTheScreen();
});

test('a manager deletes a draft after confirming', async () => {
  await renderVote(addVote({ status: 'draft' }), 'manager');

  await pressText('Delete draft');
  await pressButton('Delete');

  await screen.findByText('Draft deleted');
  expect(server.votes.items).toEqual([]);
});

test('a manager requests the report of a closed vote', async () => {
  await renderVote(
    addVote({ status: 'closed', tally: buildTally() }),
    'manager',
  );

  await pressText('Email me the report');

  expect(await screen.findByText(/The report is on its way/)).toBeOnTheScreen();
});

test('a manager reminds the owners who have not voted', async () => {
  await renderParticipation();

  await pressButton('Remind those who have not voted');
  await pressButton('Send');

  expect(await screen.findByText('Reminder sent to 1 owner')).toBeOnTheScreen();
});

test('a recorded ballot needs a choice and a photo', async () => {
  await renderParticipation();
  await pressText('Minjun Kim');

  await pressButton('Record ballot');

  expect(
    await screen.findByText('Attach a photo of the form.'),
  ).toBeOnTheScreen();
  expect(
    screen.getByText('Select the choice marked on the form.'),
  ).toBeOnTheScreen();
});

test('a manager records a proxy ballot with its photo', async () => {
  await renderParticipation();
  await pressText('Minjun Kim');

  await pressText('Proxy');
  await fillField('Proxy’s name', 'Sera Park');
  await pressText('Choose one');
  await pressText('Against');
  // The field takes the choice only once the sheet has closed.
  await waitFor(() => expect(screen.queryByText('Choose one')).toBeNull());
  await pressButton(/^Add photo/);
  await screen.findByRole('button', { name: /^Remove photo/ });
  await pressButton('Record ballot');
  await pressButton('Record');

  await screen.findByText('Everyone has voted');
  expect(server.router.getRequests('post', RECORD_PATH)[0]?.body).toEqual({
    ownerId: 'owner-1',
    optionId: 'Against',
    proxyName: 'Sera Park',
    imageId: expect.stringMatching(/./),
  });
});
