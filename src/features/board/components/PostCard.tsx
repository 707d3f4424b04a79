import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { memo } from 'react';
import { Pressable } from 'react-native';
import { useTranslation } from '../../../shared/i18n';
import { Card, Icon, Text } from '../../../shared/ui';
import type { Queued } from '../../../shared/writeQueue';
import type { Post } from '../types';
import { PostContent } from './PostContent';

const PREVIEW_LINE_COUNT = 5;

/** The card is not one button, because a screen reader could not reach the buttons inside it. */
function PostCardView({ post }: { post: Queued<Post> }) {
  const { t } = useTranslation('board');
  const navigation = useNavigation();
  const openPost = () => navigation.navigate('PostDetail', { postId: post.id });
  return (
    <Card>
      <PostContent post={post}>
        <Pressable
          role="button"
          onPress={openPost}
          className="-my-2.5 py-2.5 active:opacity-70"
        >
          <Text numberOfLines={PREVIEW_LINE_COUNT}>{post.body}</Text>
        </Pressable>
      </PostContent>
      <Pressable
        role="button"
        onPress={openPost}
        className="-mb-3 min-h-11 flex-row items-center gap-1.5 active:opacity-70"
      >
        <Icon icon={MessageCircle} size={18} color="muted" />
        <Text variant="label" color="muted">
          {post.commentCount > 0
            ? t('comments.count', { count: post.commentCount })
            : t('comments.add')}
        </Text>
      </Pressable>
    </Card>
  );
}

export const PostCard = memo(PostCardView);
