import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import { useApi, useSocketEvent, type Schemas } from '../../shared/api';
import { useAssertOnline } from '../../shared/offline';
import { queryKeys, useInvalidate, usePagedQuery } from '../../shared/query';
import { useBuilding } from '../../shared/session';
import type { Vote, VoteListFilter } from './types';

export const VOTE_PATH = '/buildings/{buildingId}/votes/{id}';

const OWNER_SUGGESTION_COUNT = 5;

export function useVotes(status: VoteListFilter) {
  const api = useApi();
  const { buildingId } = useBuilding();
  return usePagedQuery({
    queryKey: queryKeys.vote(buildingId, 'list', { status }),
    fetchPage: (cursor, signal) =>
      api.get('/buildings/{buildingId}/votes', {
        path: { buildingId },
        query: { status, cursor },
        signal,
      }),
  });
}

/** Loads a vote, and applies the server's progress events to it without refetching. */
export function useVote(voteId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { buildingId } = useBuilding();
  const queryKey = queryKeys.vote(buildingId, 'detail', voteId);

  useSocketEvent('vote:progress', progress => {
    if (progress.voteId === voteId) {
      queryClient.setQueryData<Vote>(
        queryKey,
        vote => vote && applyProgress(vote, progress),
      );
    }
  });

  /** A list holds whole votes, so a listed vote opens at once, and offline too. */
  function findListedVote(): Vote | undefined {
    return queryClient
      .getQueriesData<InfiniteData<{ items: Vote[] }>>({
        queryKey: queryKeys.vote(buildingId, 'list'),
      })
      .flatMap(([, list]) => list?.pages.flatMap(page => page.items) ?? [])
      .find(vote => vote.id === voteId);
  }

  return useQuery<Vote>({
    queryKey,
    placeholderData: findListedVote,
    queryFn: ({ signal }) =>
      api.get(VOTE_PATH, { path: { buildingId, id: voteId }, signal }),
  });
}

/** Ignores an event that arrives after a newer count or the final result. */
function applyProgress(
  vote: Vote,
  { participation, tally }: Schemas['VoteProgress'],
): Vote {
  const isNewer =
    participation.ballotCount > (vote.participation?.ballotCount ?? 0);
  return vote.status === 'open' && isNewer
    ? { ...vote, participation, tally }
    : vote;
}

export function useVoters(voteId: string, hasVoted: boolean, search: string) {
  const api = useApi();
  const { buildingId } = useBuilding();
  return usePagedQuery({
    queryKey: queryKeys.vote(buildingId, 'voters', voteId, {
      hasVoted,
      search,
    }),
    fetchPage: (cursor, signal) =>
      api.get(`${VOTE_PATH}/voters`, {
        path: { buildingId, id: voteId },
        query: { hasVoted, search, cursor },
        signal,
      }),
    meta: { isPersisted: false },
  });
}

export function useElectoratePreview(
  body: Schemas['ElectoratePreviewRequest'],
) {
  const api = useApi();
  const { buildingId } = useBuilding();
  return useQuery({
    queryKey: queryKeys.vote(buildingId, 'preview', body),
    queryFn: ({ signal }) =>
      api.post('/buildings/{buildingId}/electorate-previews', {
        path: { buildingId },
        body,
        signal,
      }),
    placeholderData: keepPreviousData,
    meta: { isPersisted: false },
  });
}

export function useOwnerSuggestions(search: string) {
  const api = useApi();
  const { buildingId } = useBuilding();
  return useQuery({
    queryKey: queryKeys.unit(buildingId, 'ownerSuggestions', search),
    queryFn: ({ signal }) =>
      api.get('/buildings/{buildingId}/owners', {
        path: { buildingId },
        query: { search, limit: OWNER_SUGGESTION_COUNT },
        signal,
      }),
    enabled: search !== '',
  });
}

/**
 * Runs a write that needs a connection. Votes are refetched after a refusal too, because it
 * usually means that the vote has ended or already holds a ballot.
 */
export function useVoteMutation<Variables, Result>(
  sendRequest: (variables: Variables) => Promise<Result>,
) {
  const assertOnline = useAssertOnline();
  const invalidate = useInvalidate();
  return useMutation({
    mutationFn: (variables: Variables) => {
      assertOnline();
      return sendRequest(variables);
    },
    onSuccess: () => invalidate('vote'),
    // Not awaited: a refetch pauses while offline, which would delay the error message.
    onError: () => {
      invalidate('vote');
    },
  });
}
