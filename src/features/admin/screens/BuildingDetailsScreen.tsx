import { useNavigation } from '@react-navigation/native';
import { z } from 'zod';

import { TEXT_LIMITS, type Schemas } from '../../../shared/api';
import {
  FormScreen,
  FormTextField,
  textSchema,
  useZodForm,
} from '../../../shared/forms';
import { useTranslation } from '../../../shared/i18n';
import { QueryView, Screen, useToast } from '../../../shared/ui';
import { JoinCodeCard } from '../components/JoinCodeCard';
import { useBuildingDetails, useUpdateBuilding } from '../queries';

const buildingSchema = z.object({
  name: textSchema(TEXT_LIMITS.BuildingName),
  officePhone: textSchema(TEXT_LIMITS.OfficePhone),
  officeEmail: textSchema(TEXT_LIMITS.OfficeEmail),
  officeHours: textSchema(TEXT_LIMITS.OfficeHours),
});

export function BuildingDetailsScreen() {
  const { t } = useTranslation('admin');
  const query = useBuildingDetails();

  if (query.data) {
    return <BuildingForm building={query.data} />;
  }
  return (
    <Screen title={t('building.title')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

function BuildingForm({ building }: { building: Schemas['Building'] }) {
  const { t } = useTranslation(['admin', 'common']);
  const navigation = useNavigation();
  const toast = useToast();
  const update = useUpdateBuilding();
  const { name, officePhone, officeEmail, officeHours } = building;
  const form = useZodForm(buildingSchema, {
    name,
    officePhone,
    officeEmail,
    officeHours,
  });
  const { control } = form;

  async function saveBuilding(values: z.output<typeof buildingSchema>) {
    await update.mutateAsync(values);
    toast.show(t('building.saved'));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('building.title')}
      form={form}
      submitLabel={t('common:save')}
      onSubmit={saveBuilding}
    >
      <JoinCodeCard building={building} />
      <FormTextField control={control} name="name" label={t('building.name')} />
      <FormTextField
        control={control}
        name="officePhone"
        label={t('building.officePhone')}
        keyboardType="phone-pad"
      />
      <FormTextField
        control={control}
        name="officeEmail"
        label={t('building.officeEmail')}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="officeHours"
        label={t('building.officeHours')}
        hint={t('building.contactHint')}
      />
    </FormScreen>
  );
}
