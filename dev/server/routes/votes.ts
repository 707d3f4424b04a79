import { randomUUID } from 'node:crypto';
import type { Schemas } from '../../../src/shared/api/types';
import { BUILDING } from '../AccountStore';
import type { ServerContext } from '../context';
import { findById, toPage } from '../responses';

type Vote = Schemas['Vote'];

const VOTES_PATH = '/buildings/{buildingId}/votes';
const VOTE_PATH = `${VOTES_PATH}/{id}` as const;
const WEEK_MS = 7 * 24 * 3_600_000;

/** Returns an open Yes/No area vote, as the owner of 100 of 150 m² sees it before voting. */
export function buildVote(overrides: Partial<Vote> = {}): Vote {
  const now = new Date().toISOString();
  return {
    id: randomUUID(),
    buildingId: BUILDING.id,
    kind: 'area',
    rule: null,
    title: 'Repaint the lobby',
    description: '',
    options: [
      { id: 'yes', label: 'Yes' },
      { id: 'no', label: 'No' },
    ],
    deadline: new Date(Date.now() + WEEK_MS).toISOString(),
    thresholdPct: 50,
    showLiveTally: false,
    status: 'open',
    createdAt: now,
    openedAt: now,
    closedAt: null,
    exclusions: [],
    participation: {
      percent: 0,
      ballotCount: 0,
      voterCount: 2,
      ownerCount: 2,
      totalArea: 150,
    },
    tally: null,
    myEligibility: 'eligible',
    myVotingPower: 100,
    myVotingPowerPct: 66.7,
    myOwnerCount: 1,
    myHoldings: [
      {
        unitId: randomUUID(),
        unitLabel: '501',
        exclusiveArea: 100,
        shareNumerator: 1,
        shareDenominator: 1,
        countedArea: 100,
      },
    ],
    myExclusionReason: null,
    myBallot: null,
    ...overrides,
  };
}

export function buildBallot(
  overrides: Partial<Schemas['Ballot']> = {},
): Schemas['Ballot'] {
  return {
    id: randomUUID(),
    voteId: randomUUID(),
    optionId: 'yes',
    weight: 100,
    castAt: new Date().toISOString(),
    method: 'app',
    proxyName: null,
    imageId: null,
    ...overrides,
  };
}

function convertRequest(request: Schemas['VoteRequest']): Partial<Vote> {
  return {
    kind: request.kind ?? 'area',
    rule: request.rule ?? null,
    title: request.title,
    description: request.description ?? '',
    options: (request.options ?? []).map(({ label }) => ({ id: label, label })),
    deadline: request.deadline,
    thresholdPct: request.thresholdPct ?? null,
    status: request.status,
  };
}

export function registerVotesRoutes({ router, io }: ServerContext) {
  const items: Vote[] = [];
  const voters: Schemas['Voter'][] = [];
  const preview: Schemas['ElectoratePreview'] = {
    ownerCount: 2,
    voterCount: 2,
    voterWithoutAccountCount: 0,
    totalArea: 150,
    unrepresentedUnits: { count: 0, items: [] },
    unregisteredUnits: { count: 0, items: [] },
  };
  const updateVote = (id: string, changes: Partial<Vote>) =>
    Object.assign(findById(items, id), changes);

  router.handle('get', VOTES_PATH, ({ query }) =>
    toPage(
      items.filter(
        ({ status }) =>
          (status === 'cancelled' ? 'closed' : status) === query.status,
      ),
    ),
  );
  router.handle('post', VOTES_PATH, ({ body }) => {
    const vote = buildVote(convertRequest(body));
    items.push(vote);
    return vote;
  });
  router.handle('get', VOTE_PATH, ({ path }) => findById(items, path.id));
  router.handle('put', VOTE_PATH, ({ path, body }) =>
    updateVote(path.id, convertRequest(body)),
  );
  router.handle('delete', VOTE_PATH, ({ path }) => {
    items.splice(items.indexOf(findById(items, path.id)), 1);
  });
  router.handle('post', `${VOTE_PATH}/ballots`, ({ path, body }) => {
    const myBallot = buildBallot({ voteId: path.id, optionId: body.optionId });
    updateVote(path.id, { myBallot });
    return myBallot;
  });
  router.handle('post', `${VOTE_PATH}/recorded-ballots`, ({ body }) => {
    for (const voter of voters.filter(
      ({ ownerId }) => ownerId === body.ownerId,
    )) {
      voter.hasVoted = true;
    }
    return buildBallot({
      optionId: body.optionId,
      method: 'paper',
      imageId: body.imageId,
    });
  });
  router.handle('post', `${VOTE_PATH}/close`, ({ path }) =>
    updateVote(path.id, { status: 'closed' }),
  );
  router.handle('post', `${VOTE_PATH}/cancel`, ({ path }) =>
    updateVote(path.id, { status: 'cancelled' }),
  );
  router.handle('get', `${VOTE_PATH}/voters`, ({ query }) =>
    toPage(voters.filter(voter => String(voter.hasVoted) === query.hasVoted)),
  );
  router.handle('post', `${VOTE_PATH}/reminders`, () => ({
    recipientCount: voters.filter(voter => !voter.hasVoted).length,
  }));
  router.handle('post', `${VOTE_PATH}/report-emails`, () => {});
  router.handle(
    'post',
    '/buildings/{buildingId}/electorate-previews',
    () => preview,
  );

  return {
    items,
    voters,
    preview,
    emitProgress: (progress: Schemas['VoteProgress']) =>
      io.emit('vote:progress', progress),
  };
}
