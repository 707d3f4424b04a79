import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../shared/i18n';
import { useInvalidate } from '../../../shared/query';
import {
  Callout,
  Divider,
  Screen,
  Skeleton,
  SkeletonGroup,
  Text,
  useRefreshControl,
} from '../../../shared/ui';
import { isUnsent, type Queued } from '../../../shared/writeQueue';
import { useComments } from '../queries';
import type { Comment, Post } from '../types';
import { CommentComposer } from './CommentComposer';
import { CommentRow } from './CommentRow';
import { PostContent } from './PostContent';

/** A post above its comments. The post stays readable while they load, or if they cannot. */
export function Discussion({ post }: { post: Queued<Post> }) {
  const { t } = useTranslation('board');
  const navigation = useNavigation();
  const invalidate = useInvalidate();
  const refreshControl = useRefreshControl(() => invalidate('comment'));
  const { query, comments } = useComments(post.id, isUnsent(post));
  const [editedComment, setEditedComment] = useState<Queued<Comment> | null>(
    null,
  );
  const listRef = useRef<FlashListRef<Queued<Comment>>>(null);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  }

  const header = (
    <View className="gap-4 px-4 pb-1 pt-1">
      <PostContent post={post} onDeleted={navigation.goBack}>
        <Text selectable>{post.body}</Text>
      </PostContent>
      <Divider />
      <Text role="heading" variant="overline">
        {post.commentCount > 0
          ? t('comments.count', { count: post.commentCount })
          : t('comments.title')}
      </Text>
    </View>
  );
  const composer = post.status === 'visible' && (
    <CommentComposer
      postId={post.id}
      editedComment={editedComment}
      onCreate={() => listRef.current?.scrollToEnd()}
      onEndEditing={() => setEditedComment(null)}
    />
  );

  return (
    <Screen title={t('post')} composer={composer}>
      <FlashList
        ref={listRef}
        data={comments}
        keyExtractor={comment => comment.id}
        renderItem={({ item }) => (
          <CommentRow comment={item} onEdit={setEditedComment} />
        )}
        ListHeaderComponent={header}
        ListFooterComponent={
          <View className="px-4 pb-10 pt-3">
            <CommentsStatus query={query} isEmpty={comments.length === 0} />
          </View>
        }
        onEndReached={loadNextPage}
        refreshControl={refreshControl}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    </Screen>
  );
}

interface CommentsStatusProps {
  query: ReturnType<typeof useComments>['query'];
  isEmpty: boolean;
}

function CommentsStatus({ query, isEmpty }: CommentsStatusProps) {
  const { t } = useTranslation(['board', 'common']);
  if (query.isLoading || query.isFetchingNextPage) {
    return (
      <SkeletonGroup className="flex-row gap-3">
        <Skeleton className="h-8 w-8 rounded-full" />
        <Skeleton className="h-14 flex-1 rounded-xl" />
      </SkeletonGroup>
    );
  }
  const isUnavailable =
    query.data === undefined && (query.isError || query.isPaused);
  if (isUnavailable || query.isFetchNextPageError) {
    const retry = isUnavailable ? query.refetch : query.fetchNextPage;
    return (
      <Callout
        tone="neutral"
        message={t('comments.loadError')}
        action={{ label: t('common:retry'), onPress: () => retry() }}
      />
    );
  }
  if (isEmpty) {
    return (
      <Text variant="secondary" className="py-6 text-center">
        {t('comments.empty')}
      </Text>
    );
  }
  return null;
}
