import { View } from 'react-native';
import { useTranslation } from '../../../shared/i18n';
import { useSession } from '../../../shared/session';
import { Text } from '../../../shared/ui';
import { QueuedWriteStatus, type Queued } from '../../../shared/writeQueue';
import { HiddenNotice, useContentMenu } from '../../moderation';
import { useCommentWrites } from '../hooks/useBoardWrites';
import type { Comment } from '../types';
import { Byline } from './Byline';

interface CommentRowProps {
  comment: Queued<Comment>;
  onEdit: (comment: Queued<Comment>) => void;
}

export function CommentRow({ comment, onEdit }: CommentRowProps) {
  const { t } = useTranslation('board');
  const { user } = useSession();
  const openContentMenu = useContentMenu();
  const { deleteComment } = useCommentWrites(comment.postId);
  const isHidden = comment.status === 'hidden';

  function openMenu() {
    openContentMenu({
      kind: 'comment',
      id: comment.id,
      isOwn: comment.authorId === user.id,
      isHidden,
      onEdit: () => onEdit(comment),
      onDelete: () => deleteComment(comment),
    });
  }

  return (
    <View className="gap-1 px-4 py-3">
      <Byline
        item={comment}
        avatarSize="sm"
        menuLabel={t('commentMenu')}
        onOpenMenu={openMenu}
      />
      <View className="gap-2 pl-11">
        <Text selectable>{comment.body}</Text>
        {isHidden && <HiddenNotice />}
        <QueuedWriteStatus write={comment.queuedWrite} />
      </View>
    </View>
  );
}
