import { fireEvent, screen } from '@testing-library/react-native';
import { buildBallot } from '../../../../dev/server/routes/votes';
import { createError, pressButton, server } from '../../../../dev/testing';
import { addVote, renderVote, RESOLUTION, VOTE_PATH } from './support';

const BALLOTS_PATH = `${VOTE_PATH}/ballots` as const;

async function startCasting(option: string) {
  fireEvent.press(await screen.findByRole('radio', { name: option }));
  await pressButton('Cast ballot');
}

test('an owner sees their voting power and the units behind it', async () => {
  await renderVote(addVote());

  expect(await screen.findByText('66.7% of the total area')).toBeOnTheScreen();
  expect(screen.getByText('Unit 501')).toBeOnTheScreen();
});

test('nothing is sent until the owner confirms that the ballot is final', async () => {
  await renderVote(addVote());

  await startCasting('No');

  expect(
    await screen.findByText(/It is final and can’t be changed/),
  ).toBeOnTheScreen();
  expect(server.router.getRequests('post', BALLOTS_PATH)).toEqual([]);
});

test('a confirmed ballot becomes read-only', async () => {
  await renderVote(addVote());

  await startCasting('No');
  await pressButton('Confirm vote');

  expect(await screen.findByText('Your ballot')).toBeOnTheScreen();
  expect(
    screen.getByRole('radio', { name: /^No/, checked: true }),
  ).toBeDisabled();
  expect(screen.queryByText('Cast ballot')).toBeNull();
});

test('a ballot whose response was lost is shown as recorded', async () => {
  const vote = addVote();
  server.router.handle('post', BALLOTS_PATH, () => {
    vote.myBallot = buildBallot();
    throw createError(504, 'Gateway timeout');
  });
  await renderVote(vote);

  await startCasting('Yes');
  await pressButton('Confirm vote');

  expect(await screen.findByText('Your ballot was recorded')).toBeOnTheScreen();
  expect(screen.queryByText('Cast ballot')).toBeNull();
});

test('a refused ballot shows the server’s message', async () => {
  server.router.fail(
    'post',
    BALLOTS_PATH,
    createError(409, 'This vote isn’t open.'),
  );
  await renderVote(addVote());

  await startCasting('Yes');
  await pressButton('Confirm vote');

  expect(await screen.findByText('This vote isn’t open.')).toBeOnTheScreen();
});

test('casting offline sends nothing and keeps the choice', async () => {
  const app = await renderVote(addVote());
  await startCasting('Yes');

  app.setOnline(false);
  await pressButton('Confirm vote');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(server.router.getRequests('post', BALLOTS_PATH)).toEqual([]);
  expect(screen.getByRole('radio', { name: 'Yes' })).toBeChecked();
});

test.each([
  ['notOwner', /Only people who owned a unit/],
  ['excluded', /interested party: Bidder/],
  ['represented', /another co-owner represents your unit/],
  ['noRepresentative', /your unit had none/],
  ['alreadyCast', /already cast from another account/],
] as const)(
  'a member who is %s is told why they cannot vote',
  async (myEligibility, expected) => {
    await renderVote(
      addVote({ myEligibility, myVotingPower: 0, myExclusionReason: 'Bidder' }),
    );

    expect(await screen.findByText(expected)).toBeOnTheScreen();
    expect(screen.queryByText('Cast ballot')).toBeNull();
  },
);

test('the ballot says when live results are on', async () => {
  await renderVote(addVote({ showLiveTally: true }));

  expect(await screen.findByText(/Live results are on/)).toBeOnTheScreen();
});

test('a resolution ballot says that it is a named record', async () => {
  await renderVote(addVote(RESOLUTION));

  expect(
    await screen.findByText(/even if you delete your account/),
  ).toBeOnTheScreen();
});

test('an owner sees a proxy ballot that the office recorded', async () => {
  const myBallot = buildBallot({
    optionId: 'For',
    method: 'proxy',
    proxyName: 'Sera Park',
  });

  await renderVote(addVote({ ...RESOLUTION, myBallot }));

  expect(
    await screen.findByText(/Cast by your proxy Sera Park/),
  ).toBeOnTheScreen();
});
