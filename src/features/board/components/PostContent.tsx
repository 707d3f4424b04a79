import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../shared/i18n';
import { RemoteImageGrid } from '../../../shared/images';
import { useBuilding } from '../../../shared/session';
import { QueuedWriteStatus, type Queued } from '../../../shared/writeQueue';
import { HiddenNotice } from '../../moderation';
import { usePostMenu } from '../hooks/usePostMenu';
import { getPostImages } from '../postImages';
import type { Post } from '../types';
import { Byline } from './Byline';

interface PostContentProps {
  post: Queued<Post>;
  onDeleted?: () => void;
  /** The post's text, which the feed shortens. */
  children: ReactNode;
}

export function PostContent({ post, onDeleted, children }: PostContentProps) {
  const { t } = useTranslation('board');
  const { isManager } = useBuilding();
  const openMenu = usePostMenu(onDeleted);
  const isHidden = post.status === 'hidden';
  const images = getPostImages(post);
  // The server serves the images of a hidden post to managers only.
  const showsImages = images.length > 0 && (!isHidden || isManager);
  return (
    <View className="gap-3">
      <Byline
        item={post}
        avatarSize="md"
        menuLabel={t('postMenu')}
        onOpenMenu={() => openMenu(post)}
      />
      {isHidden && <HiddenNotice />}
      {children}
      {showsImages && <RemoteImageGrid images={images} />}
      <QueuedWriteStatus write={post.queuedWrite} />
    </View>
  );
}
