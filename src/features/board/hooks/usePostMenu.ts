import { useNavigation } from '@react-navigation/native';
import { useSession } from '../../../shared/session';
import { useContentMenu } from '../../moderation';
import type { Post } from '../types';
import { usePostWrites } from './useBoardWrites';

export function usePostMenu(onDeleted?: () => void) {
  const navigation = useNavigation();
  const { user } = useSession();
  const openContentMenu = useContentMenu();
  const { deletePost } = usePostWrites();

  return (post: Post) =>
    openContentMenu({
      kind: 'post',
      id: post.id,
      isOwn: post.authorId === user.id,
      isHidden: post.status === 'hidden',
      onEdit: () => navigation.navigate('PostForm', { postId: post.id }),
      onDelete: () => deletePost(post).then(onDeleted),
    });
}
