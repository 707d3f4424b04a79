import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { useTranslation } from '../i18n';
import { useServices } from '../services';
import { Callout, FieldFrame, Icon, ProgressBar, Text, useTheme } from '../ui';
import { AttachmentImage } from './AttachmentImage';
import { getAttachmentKey, type ImageAttachment } from './imageAttachment';
import { useImagePicker } from './useImagePicker';

interface ImageAttachmentsFieldProps {
  label: string;
  value: readonly ImageAttachment[];
  onChange: (images: ImageAttachment[]) => void;
  maxCount: number;
  error?: string;
  hint?: string;
  /** From `useImageUpload`. */
  uploadProgress?: number | null;
}

export function ImageAttachmentsField({
  label,
  value,
  onChange,
  maxCount,
  error,
  hint,
  uploadProgress = null,
}: ImageAttachmentsFieldProps) {
  const { t } = useTranslation('images');
  const { links } = useServices();
  const { pickImages, isPicking, pickError } = useImagePicker();
  const isBusy = isPicking || uploadProgress !== null;

  async function addImages() {
    const files = await pickImages(maxCount - value.length);
    const attachedKeys = value.map(getAttachmentKey);
    const newFiles = files.filter(file => !attachedKeys.includes(file.uri));
    if (newFiles.length > 0) {
      onChange([...value, ...newFiles.map(file => ({ file }))]);
    }
  }

  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={
        pickError && pickError !== 'denied' ? t(`errors.${pickError}`) : error
      }
      counter={
        maxCount > 1 && (
          <Text variant="caption">{`${value.length} / ${maxCount}`}</Text>
        )
      }
    >
      <View className="flex-row flex-wrap gap-2">
        {value.map((image, index) => (
          <AttachmentTile
            key={getAttachmentKey(image)}
            image={image}
            removeLabel={t('remove', { position: index + 1 })}
            isDisabled={isBusy}
            onRemove={() => onChange(value.filter(other => other !== image))}
          />
        ))}
        {value.length < maxCount && (
          <AddTile
            isLoading={isPicking}
            isDisabled={isBusy}
            onPress={addImages}
          />
        )}
      </View>
      {uploadProgress !== null && (
        <View className="gap-1.5 pt-1">
          <ProgressBar
            size="sm"
            percent={uploadProgress * 100}
            label={t('uploading')}
          />
          <Text variant="caption">{t('uploading')}</Text>
        </View>
      )}
      {pickError === 'denied' && (
        <Callout
          tone="warning"
          title={t('denied.title')}
          message={t('denied.message')}
          action={{
            label: t('denied.action'),
            onPress: () => links.openAppSettings(),
          }}
        />
      )}
    </FieldFrame>
  );
}

interface AttachmentTileProps {
  image: ImageAttachment;
  removeLabel: string;
  isDisabled: boolean;
  onRemove: () => void;
}

function AttachmentTile({
  image,
  removeLabel,
  isDisabled,
  onRemove,
}: AttachmentTileProps) {
  return (
    <View className="h-20 w-20 overflow-hidden rounded-xl bg-muted">
      <AttachmentImage image={image} />
      <Pressable
        role="button"
        aria-label={removeLabel}
        disabled={isDisabled}
        onPress={onRemove}
        className="absolute right-0 top-0 h-11 w-11 items-end p-1 active:opacity-70"
      >
        <View className="h-6 w-6 items-center justify-center rounded-full bg-scrim/60">
          <Icon icon={X} size={14} color="onScrim" />
        </View>
      </Pressable>
    </View>
  );
}

interface AddTileProps {
  isLoading: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

function AddTile({ isLoading, isDisabled, onPress }: AddTileProps) {
  const { t } = useTranslation('images');
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={t('add')}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={onPress}
      className="min-h-20 min-w-20 items-center justify-center gap-1 rounded-xl border border-dashed border-input bg-card px-2 active:opacity-70"
    >
      {isLoading ? (
        <ActivityIndicator color={colors.primary} />
      ) : (
        <>
          <Icon icon={ImagePlus} size={22} color="primary" />
          <Text variant="caption" color="primary" weight="medium">
            {t('add')}
          </Text>
        </>
      )}
    </Pressable>
  );
}
