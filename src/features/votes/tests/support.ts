import { buildVote } from '../../../../dev/server/routes/votes';
import { renderApp, server } from '../../../../dev/testing';
import type { Tally, Vote } from '../types';

export const VOTES_PATH = '/buildings/{buildingId}/votes';
export const VOTE_PATH = '/buildings/{buildingId}/votes/{id}';

export const RESOLUTION: Partial<Vote> = {
  kind: 'resolution',
  rule: 'bylaws',
  thresholdPct: null,
  options: ['For', 'Against', 'Abstain'].map(label => ({ id: label, label })),
};

export function addVote(overrides: Partial<Vote> = {}): Vote {
  const vote = buildVote(overrides);
  server.votes.items.push(vote);
  return vote;
}

/** Returns the tally of 100 m² for Yes against 50 m² for No. */
export function buildTally(overrides: Partial<Tally> = {}): Tally {
  return {
    options: [
      { optionId: 'yes', percent: 66.7 },
      { optionId: 'no', percent: 33.3 },
    ],
    participationPct: 100,
    passed: true,
    outcome: 'adopted',
    leadingOptionId: 'yes',
    isShortfallHiddenByRounding: false,
    resolution: null,
    ...overrides,
  };
}

export function renderVote(
  vote: Vote,
  role: 'owner' | 'tenant' | 'manager' = 'owner',
) {
  return renderApp({ role, route: ['VoteDetail', { voteId: vote.id }] });
}
