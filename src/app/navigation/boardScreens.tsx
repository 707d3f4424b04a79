import { PostDetailScreen, PostFormScreen } from '../../features/board';
import type { StackScreens } from '../../shared/navigation';

export const boardScreens: StackScreens = {
  PostDetail: PostDetailScreen,
  PostForm: PostFormScreen,
};
