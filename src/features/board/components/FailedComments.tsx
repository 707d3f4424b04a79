import { View } from 'react-native';
import { useTranslation } from '../../../shared/i18n';
import { Card, Text } from '../../../shared/ui';
import { QueuedWriteStatus, type Queued } from '../../../shared/writeQueue';
import type { Comment } from '../types';

/** Keeps a refused comment's text reachable when its post was deleted or hidden meanwhile. */
export function FailedComments({ comments }: { comments: Queued<Comment>[] }) {
  const { t } = useTranslation('board');
  return (
    <View className="gap-3">
      {comments.map(comment => (
        <Card key={comment.id} className="gap-2">
          <Text variant="overline">{t('comments.own')}</Text>
          <Text selectable>{comment.body}</Text>
          <QueuedWriteStatus write={comment.queuedWrite} />
        </Card>
      ))}
    </View>
  );
}
