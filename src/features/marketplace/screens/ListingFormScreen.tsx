import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { TEXT_LIMITS } from '../../../shared/api';
import {
  FormScreen,
  FormSelectField,
  FormTextField,
  textSchema,
  useZodForm,
} from '../../../shared/forms';
import { useTranslation } from '../../../shared/i18n';
import {
  ImageAttachmentsField,
  imageAttachmentsSchema,
  useImageUpload,
} from '../../../shared/images';
import type { ScreenProps } from '../../../shared/navigation';
import { useAssertOnline } from '../../../shared/offline';
import { QueryScreen, useToast } from '../../../shared/ui';
import { CATEGORIES, useCategoryLabel } from '../categories';
import { useListing, useSaveListing } from '../queries';
import type { Listing } from '../types';

const listingSchema = z.object({
  title: textSchema(TEXT_LIMITS.ListingTitle),
  category: textSchema(TEXT_LIMITS.ListingCategory),
  priceText: textSchema(TEXT_LIMITS.ListingPriceText),
  description: textSchema(TEXT_LIMITS.ListingDescription),
  images: imageAttachmentsSchema,
});

export function ListingFormScreen({ route }: ScreenProps<'ListingForm'>) {
  const { listingId } = route.params;
  return listingId ? <ListingEditor listingId={listingId} /> : <ListingForm />;
}

function ListingEditor({ listingId }: { listingId: string }) {
  const { t } = useTranslation('marketplace');
  return (
    <QueryScreen title={t('form.editTitle')} query={useListing(listingId)}>
      {listing => <ListingForm listing={listing} />}
    </QueryScreen>
  );
}

function ListingForm({ listing }: { listing?: Listing }) {
  const { t } = useTranslation(['marketplace', 'common']);
  const navigation = useNavigation();
  const toast = useToast();
  const assertOnline = useAssertOnline();
  const getCategoryLabel = useCategoryLabel();
  const { uploadImages, uploadProgress } = useImageUpload();
  const saving = useSaveListing(listing?.id);
  const form = useZodForm(listingSchema, {
    title: listing?.title ?? '',
    category: listing?.category ?? '',
    priceText: listing?.priceText ?? '',
    description: listing?.description ?? '',
    images: listing?.imageId ? [{ id: listing.imageId }] : [],
  });
  const { field: imagesField } = useController({
    control: form.control,
    name: 'images',
  });
  const categories = new Set(
    listing ? [...CATEGORIES, listing.category] : CATEGORIES,
  );

  async function saveListing({
    images,
    ...fields
  }: z.output<typeof listingSchema>) {
    assertOnline();
    const [imageId = null] = await uploadImages(images);
    await saving.mutateAsync({ ...fields, imageId });
    toast.show(listing ? t('form.saved') : t('form.published'));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={listing ? t('form.editTitle') : t('new')}
      form={form}
      submitLabel={listing ? t('common:save') : t('form.publish')}
      onSubmit={saveListing}
    >
      <ImageAttachmentsField
        label={t('form.photo')}
        value={imagesField.value}
        onChange={imagesField.onChange}
        maxCount={1}
        uploadProgress={uploadProgress}
      />
      <FormTextField
        control={form.control}
        name="title"
        label={t('form.title')}
        placeholder={t('form.titlePlaceholder')}
        characterLimit={TEXT_LIMITS.ListingTitle.maxLength}
      />
      <FormSelectField
        control={form.control}
        name="category"
        label={t('form.category')}
        options={[...categories].map(value => ({
          value,
          label: getCategoryLabel(value),
        }))}
      />
      <FormTextField
        control={form.control}
        name="priceText"
        label={t('form.price')}
        placeholder={t('form.pricePlaceholder')}
        hint={t('form.priceHint')}
        characterLimit={TEXT_LIMITS.ListingPriceText.maxLength}
      />
      <FormTextField
        control={form.control}
        name="description"
        label={t('form.description')}
        placeholder={t('form.descriptionPlaceholder')}
        characterLimit={TEXT_LIMITS.ListingDescription.maxLength}
        multiline
      />
    </FormScreen>
  );
}
