import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { TEXT_LIMITS } from '../../../shared/api';
import {
  FormScreen,
  FormTextField,
  textSchema,
  useZodForm,
} from '../../../shared/forms';
import { i18n, useTranslation } from '../../../shared/i18n';
import {
  ImageAttachmentsField,
  imageAttachmentsSchema,
  useImageUpload,
} from '../../../shared/images';
import type { ScreenProps } from '../../../shared/navigation';
import { useAssertOnline } from '../../../shared/offline';
import { FilterChips, QueryScreen, useToast } from '../../../shared/ui';
import { formatFloorInput, parseFloor } from '../floorInput';
import { useCompany, useCompanyFilters, useSaveCompany } from '../queries';
import type { Company } from '../types';

const companySchema = z.object({
  name: textSchema(TEXT_LIMITS.CompanyName),
  industry: textSchema(TEXT_LIMITS.CompanyIndustry),
  floor: z
    .string()
    .transform(parseFloor)
    .pipe(z.number({ error: () => i18n.t('directory:form.invalidFloor') })),
  unitNumber: textSchema(TEXT_LIMITS.CompanyUnitNumber),
  description: textSchema(TEXT_LIMITS.CompanyDescription),
  images: imageAttachmentsSchema,
});

export function CompanyFormScreen({ route }: ScreenProps<'CompanyForm'>) {
  const { companyId } = route.params;
  return companyId ? <CompanyEditor companyId={companyId} /> : <CompanyForm />;
}

function CompanyEditor({ companyId }: { companyId: string }) {
  const { t } = useTranslation('directory');
  return (
    <QueryScreen title={t('form.editTitle')} query={useCompany(companyId)}>
      {company => <CompanyForm company={company} />}
    </QueryScreen>
  );
}

function CompanyForm({ company }: { company?: Company }) {
  const { t } = useTranslation(['directory', 'common']);
  const navigation = useNavigation();
  const toast = useToast();
  const assertOnline = useAssertOnline();
  const { industries } = useCompanyFilters();
  const { uploadImages, uploadProgress } = useImageUpload();
  const saving = useSaveCompany(company?.id);
  const form = useZodForm(companySchema, {
    name: company?.name ?? '',
    industry: company?.industry ?? '',
    floor: formatFloorInput(company?.floor ?? null),
    unitNumber: company?.unitNumber ?? '',
    description: company?.description ?? '',
    images: company?.logoImageId ? [{ id: company.logoImageId }] : [],
  });
  const { control } = form;
  const { field: imagesField } = useController({ control, name: 'images' });
  const { field: industryField } = useController({ control, name: 'industry' });

  async function saveCompany({
    images,
    ...fields
  }: z.output<typeof companySchema>) {
    assertOnline();
    const [logoImageId = null] = await uploadImages(images);
    await saving.mutateAsync({ ...fields, logoImageId });
    toast.show(company ? t('form.saved') : t('form.created'));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={company ? t('form.editTitle') : t('form.newTitle')}
      form={form}
      submitLabel={t('common:save')}
      onSubmit={saveCompany}
    >
      <ImageAttachmentsField
        label={t('form.logo')}
        value={imagesField.value}
        onChange={imagesField.onChange}
        maxCount={1}
        uploadProgress={uploadProgress}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('form.name')}
        characterLimit={TEXT_LIMITS.CompanyName.maxLength}
      />
      <View className="gap-1">
        <FormTextField
          control={control}
          name="industry"
          label={t('industry')}
          placeholder={t('form.industryPlaceholder')}
          characterLimit={TEXT_LIMITS.CompanyIndustry.maxLength}
        />
        <FilterChips
          options={industries.map(value => ({ value, label: value }))}
          value={industryField.value}
          onChange={industryField.onChange}
        />
      </View>
      <View className="flex-row gap-3">
        <View className="flex-1">
          <FormTextField
            control={control}
            name="floor"
            label={t('floor')}
            placeholder={t('form.floorPlaceholder')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </View>
        <View className="flex-1">
          <FormTextField
            control={control}
            name="unitNumber"
            label={t('form.unitNumber')}
            placeholder={t('form.unitPlaceholder')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </View>
      </View>
      <FormTextField
        control={control}
        name="description"
        label={t('form.description')}
        placeholder={t('form.descriptionPlaceholder')}
        characterLimit={TEXT_LIMITS.CompanyDescription.maxLength}
        multiline
      />
    </FormScreen>
  );
}
