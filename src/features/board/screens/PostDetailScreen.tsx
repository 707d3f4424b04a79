import { useTranslation } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { QueryScreen } from '../../../shared/ui';
import { Discussion } from '../components/Discussion';
import { usePost } from '../queries';

export function PostDetailScreen({ route }: ScreenProps<'PostDetail'>) {
  const { t } = useTranslation('board');
  const query = usePost(route.params.postId);
  return (
    <QueryScreen title={t('post')} query={query}>
      {post => <Discussion key={post.id} post={post} />}
    </QueryScreen>
  );
}
