export { VoteCard } from './components/VoteCard';
export { RecordBallotScreen } from './screens/RecordBallotScreen';
export { VoteDetailScreen } from './screens/VoteDetailScreen';
export { VoteElectorateScreen } from './screens/VoteElectorateScreen';
export { VoteFormScreen } from './screens/VoteFormScreen';
export { VotesScreen } from './screens/VotesScreen';
