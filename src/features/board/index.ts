export { BoardScreen } from './screens/BoardScreen';
export { PostDetailScreen } from './screens/PostDetailScreen';
export { PostFormScreen } from './screens/PostFormScreen';
