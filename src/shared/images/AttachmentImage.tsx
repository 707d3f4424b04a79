import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { Image, View, type ImageResizeMode } from 'react-native';

import { useIsOnline } from '../query';
import { Icon } from '../ui';
import { getAttachmentKey, type ImageAttachment } from './imageAttachment';
import { useImageSource, type ImageSize } from './useImageSource';

interface ImageOptions {
  size?: ImageSize;
  resizeMode?: ImageResizeMode;
  /** Sizes the frame, which fills its parent by default. */
  className?: string;
}

/** A decorative image. The control that contains it carries the accessibility label. */
export function AttachmentImage({
  image,
  size = 'thumbnail',
  resizeMode = 'cover',
  className = 'h-full w-full',
}: ImageOptions & { image: ImageAttachment }) {
  const remoteSource = useImageSource(image.id, size);
  const source = remoteSource ?? { uri: image.file?.uri };
  // A recycled list cell changes `image`, and a reconnection is a reason to load again.
  const requestKey = `${useIsOnline()} ${getAttachmentKey(image)}`;
  const [failedRequestKey, setFailedRequestKey] = useState<string | null>(null);

  return (
    <View aria-hidden className={className}>
      {failedRequestKey === requestKey ? (
        <View className="flex-1 items-center justify-center">
          <Icon icon={ImageOff} color="muted" />
        </View>
      ) : (
        <Image
          accessibilityIgnoresInvertColors
          source={source}
          resizeMode={resizeMode}
          onError={() => setFailedRequestKey(requestKey)}
          className="h-full w-full"
        />
      )}
    </View>
  );
}

export function RemoteImage({
  imageId,
  ...options
}: ImageOptions & { imageId: string }) {
  return <AttachmentImage image={{ id: imageId }} {...options} />;
}
