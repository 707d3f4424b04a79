import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactNode } from 'react';
import { Modal, StatusBar, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { useTranslation } from '../../i18n';
import { IconButton } from '../components/Button';
import { Text } from '../components/Text';

interface ImageViewerProps {
  count: number;
  /** Null closes the viewer. */
  initialIndex: number | null;
  renderImage: (index: number) => ReactNode;
  onClose: () => void;
}

export function ImageViewer({ initialIndex, ...props }: ImageViewerProps) {
  if (initialIndex === null) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={props.onClose}
    >
      <StatusBar barStyle="light-content" />
      {/* A modal is a separate native root on Android, so it needs its own gesture root. */}
      <GestureHandlerRootView>
        <ImagePager initialIndex={initialIndex} {...props} />
      </GestureHandlerRootView>
    </Modal>
  );
}

function ImagePager({
  count,
  initialIndex,
  renderImage,
  onClose,
}: ImageViewerProps & { initialIndex: number }) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const galleryRef = useRef<GalleryRefType>(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);

  return (
    <View className="flex-1 bg-scrim">
      <Gallery
        ref={galleryRef}
        data={Array.from({ length: count }, (_, index) => index)}
        initialIndex={initialIndex}
        onIndexChange={setCurrentIndex}
        tapOnEdgeToItem={false}
        renderItem={index => (
          <View style={{ width, height }}>{renderImage(index)}</View>
        )}
      />
      <View
        className="absolute right-3 top-2 rounded-full bg-scrim/60"
        style={{ marginTop: insets.top }}
      >
        <IconButton
          icon={X}
          color="onScrim"
          label={t('close')}
          onPress={onClose}
        />
      </View>
      {count > 1 && (
        <View
          className="absolute bottom-4 flex-row items-center gap-2 self-center rounded-full bg-scrim/60"
          style={{ marginBottom: insets.bottom }}
        >
          <IconButton
            icon={ChevronLeft}
            color="onScrim"
            label={t('photos.previous')}
            isDisabled={currentIndex === 0}
            onPress={() => galleryRef.current?.setIndex(currentIndex - 1)}
          />
          <Text
            variant="label"
            color="onScrim"
          >{`${currentIndex + 1} / ${count}`}</Text>
          <IconButton
            icon={ChevronRight}
            color="onScrim"
            label={t('photos.next')}
            isDisabled={currentIndex === count - 1}
            onPress={() => galleryRef.current?.setIndex(currentIndex + 1)}
          />
        </View>
      )}
    </View>
  );
}
