import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { TEXT_LIMITS } from '../../../shared/api';
import { useTranslation } from '../../../shared/i18n';
import { Composer, Icon, IconButton, Text, useToast } from '../../../shared/ui';
import type { Queued } from '../../../shared/writeQueue';
import { useCommentWrites } from '../hooks/useBoardWrites';
import type { Comment } from '../types';

interface CommentComposerProps {
  postId: string;
  editedComment: Queued<Comment> | null;
  onCreate: () => void;
  onEndEditing: () => void;
}

export function CommentComposer({
  postId,
  editedComment,
  onCreate,
  onEndEditing,
}: CommentComposerProps) {
  const { t } = useTranslation(['board', 'common']);
  const toast = useToast();
  const { createComment, updateComment } = useCommentWrites(postId);

  // The rejection makes the composer restore its text.
  function reportFailure(error: unknown): never {
    toast.showError(error);
    throw error;
  }

  return (
    <>
      {/* Stays mounted during an edit, so that its draft survives. */}
      <View
        aria-hidden={editedComment !== null}
        className={editedComment ? 'hidden' : 'flex'}
      >
        <Composer
          placeholder={t('comments.placeholder')}
          characterLimit={TEXT_LIMITS.CommentBody.maxLength}
          onSend={body => createComment(body).then(onCreate, reportFailure)}
        />
      </View>
      {editedComment && (
        <View key={editedComment.id}>
          <View className="-mb-2 flex-row items-center gap-2 pl-5 pr-4">
            <Icon icon={Pencil} size={14} color="primary" />
            <Text variant="label" color="primary" className="flex-1">
              {t('comments.editing')}
            </Text>
            <IconButton
              icon={X}
              color="muted"
              label={t('comments.cancelEditing')}
              onPress={onEndEditing}
            />
          </View>
          <Composer
            placeholder={t('comments.editPlaceholder')}
            sendLabel={t('common:save')}
            initialText={editedComment.body}
            characterLimit={TEXT_LIMITS.CommentBody.maxLength}
            onSend={body =>
              updateComment(editedComment, body).then(
                onEndEditing,
                reportFailure,
              )
            }
          />
        </View>
      )}
    </>
  );
}
