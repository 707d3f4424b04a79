import {
  RecordBallotScreen,
  VoteDetailScreen,
  VoteElectorateScreen,
  VoteFormScreen,
  VotesScreen,
} from '../../features/votes';
import type { StackScreens } from '../../shared/navigation';

export const votesScreens: StackScreens = {
  Votes: VotesScreen,
  VoteDetail: VoteDetailScreen,
  VoteForm: VoteFormScreen,
  VoteElectorate: VoteElectorateScreen,
  RecordBallot: RecordBallotScreen,
};
