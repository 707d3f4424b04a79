import { useState } from 'react';
import { View } from 'react-native';

import { ImageGrid, ImageViewer } from '../ui';
import { AttachmentImage } from './AttachmentImage';
import type { ImageAttachment } from './imageAttachment';

type RemoteImageGridProps =
  { imageIds: readonly string[] } | { images: readonly ImageAttachment[] };

/** Shows thumbnails that open in the full-screen viewer. */
export function RemoteImageGrid(props: RemoteImageGridProps) {
  const images =
    'images' in props ? props.images : props.imageIds.map(id => ({ id }));
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);

  function renderThumbnail(index: number) {
    const image = images[index];
    return image && <AttachmentImage image={image} />;
  }

  // The cached thumbnail shows until the full size covers it.
  function renderFullImage(index: number) {
    const image = images[index];
    return (
      image && (
        <View className="flex-1">
          <AttachmentImage image={image} resizeMode="contain" />
          <AttachmentImage
            image={image}
            size="full"
            resizeMode="contain"
            className="absolute inset-0"
          />
        </View>
      )
    );
  }

  return (
    <>
      <ImageGrid
        count={images.length}
        renderImage={renderThumbnail}
        onPress={setViewerIndex}
      />
      <ImageViewer
        count={images.length}
        initialIndex={viewerIndex}
        renderImage={renderFullImage}
        onClose={() => setViewerIndex(null)}
      />
    </>
  );
}
