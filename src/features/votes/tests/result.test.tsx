import { screen } from '@testing-library/react-native';
import { server, waitForSocket } from '../../../../dev/testing';
import type { Tally, Vote } from '../types';
import {
  addVote,
  buildTally,
  renderVote,
  RESOLUTION,
  VOTE_PATH,
} from './support';

const FAILED: Partial<Tally> = { passed: false, outcome: 'belowThreshold' };

function renderResult(tally: Partial<Tally>, vote: Partial<Vote> = {}) {
  return renderVote(
    addVote({ ...vote, status: 'closed', tally: buildTally(tally) }),
  );
}

function emitProgress(vote: Vote, ballotCount: number) {
  server.votes.emitProgress({
    buildingId: vote.buildingId,
    voteId: vote.id,
    participation: {
      percent: 100,
      ballotCount,
      voterCount: 2,
      ownerCount: 2,
      totalArea: 150,
    },
    tally: buildTally(),
  });
}

test('an adopted option is named with its percentage', async () => {
  await renderResult({});

  expect(await screen.findByText('Adopted: Yes')).toBeOnTheScreen();
  expect(screen.getByText('66.7%')).toBeOnTheScreen();
});

test('a tie is explained', async () => {
  await renderResult({ passed: false, outcome: 'tie', leadingOptionId: null });

  expect(
    await screen.findByText('The leading options are tied.'),
  ).toBeOnTheScreen();
});

test('a shortfall that rounding hides is explained', async () => {
  await renderResult(
    { ...FAILED, isShortfallHiddenByRounding: true },
    { thresholdPct: 66.7 },
  );

  expect(
    await screen.findByText(/exact value is just under the threshold/),
  ).toBeOnTheScreen();
});

test('a failed resolution says how many owners and how much area it lacked', async () => {
  const resolution = {
    requiredMajority: { numerator: 3, denominator: 4, isStrict: false },
    requiredPct: 75,
    owners: { inFavor: 1, total: 4, percent: 25, shortfall: 2 },
    area: { inFavor: 71, total: 100, percent: 71, shortfall: 4 },
    options: [],
  };

  await renderResult({ ...FAILED, resolution }, RESOLUTION);

  expect(
    await screen.findByText('“For” needed 2 more owners, 4 m² more.'),
  ).toBeOnTheScreen();
});

test('a progress event updates the live tally with no refetch', async () => {
  const vote = addVote({ showLiveTally: true });
  await renderVote(vote);
  await waitForSocket();
  await screen.findByText('0 of 2 owners');
  const requestCount = server.router.getRequests('get', VOTE_PATH).length;

  emitProgress(vote, 2);

  expect(await screen.findByText('33.3%')).toBeOnTheScreen();
  expect(server.router.getRequests('get', VOTE_PATH)).toHaveLength(
    requestCount,
  );
});
