import { fireEvent, screen } from '@testing-library/react-native';
import { buildBallot } from '../../../../dev/server/routes/votes';
import { pressButton, renderApp, server } from '../../../../dev/testing';
import { addVote, buildTally, VOTES_PATH } from './support';

test('a member sees the empty state with no manager controls', async () => {
  await renderApp({ role: 'owner', route: ['Votes'] });

  expect(await screen.findByText('No open votes')).toBeOnTheScreen();
  expect(screen.queryByText('New vote')).toBeNull();
  expect(screen.queryByText('Drafts')).toBeNull();
});

test('an open vote says whether the owner has voted', async () => {
  addVote();
  addVote({ myBallot: buildBallot() });

  await renderApp({ role: 'owner', route: ['Votes'] });

  expect(await screen.findByText('Your vote is needed')).toBeOnTheScreen();
  expect(screen.getByText('You voted')).toBeOnTheScreen();
});

test('a closed vote names the adopted option', async () => {
  addVote({ status: 'closed', tally: buildTally({ leadingOptionId: 'no' }) });
  await renderApp({ role: 'owner', route: ['Votes'] });

  fireEvent.press(await screen.findByText('Closed'));

  expect(await screen.findByText('Adopted: No')).toBeOnTheScreen();
});

test('a failed list loads on retry', async () => {
  addVote();
  const restore = server.router.fail('get', VOTES_PATH);
  await renderApp({ role: 'owner', route: ['Votes'] });
  await screen.findByText('Retry');

  restore();
  await pressButton('Retry');

  expect(await screen.findByText('Repaint the lobby')).toBeOnTheScreen();
});

test('a listed vote opens offline', async () => {
  addVote({ description: 'Work would start in May.' });
  const app = await renderApp({ role: 'owner', route: ['Votes'] });
  const title = await screen.findByText('Repaint the lobby');

  app.setOnline(false);
  fireEvent.press(title);

  expect(await screen.findByText('Work would start in May.')).toBeOnTheScreen();
});
