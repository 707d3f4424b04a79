import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash-2';
import { useEffect } from 'react';
import { View } from 'react-native';

import type { Schemas } from '../../../shared/api';
import { FormScreen, FormTextField, useZodForm } from '../../../shared/forms';
import { useTranslation } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import {
  ListRow,
  QueryView,
  RowGroup,
  Screen,
  Text,
  useConfirm,
  useToast,
} from '../../../shared/ui';
import { OwnershipFields } from '../components/OwnershipFields';
import { useDeleteUnit, useSaveUnit, useUnit } from '../queries';
import {
  buildUnitFormValues,
  unitSchema,
  type UnitFormOutput,
} from '../unitForm';

export function UnitFormScreen({ route }: ScreenProps<'UnitForm'>) {
  const { unitId } = route.params;
  return unitId === undefined ? (
    <UnitForm />
  ) : (
    <StoredUnitForm key={unitId} unitId={unitId} />
  );
}

function StoredUnitForm({ unitId }: { unitId: string }) {
  const { t } = useTranslation('admin');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const query = useUnit(unitId);
  const deletion = useDeleteUnit();

  // Unmounting the form drops its edits, so that leaving a deleted unit asks no second question.
  useEffect(() => {
    if (deletion.isSuccess) {
      navigation.goBack();
    }
  }, [deletion.isSuccess, navigation]);

  async function deleteUnit() {
    const isConfirmed = await confirm({
      title: t('unitForm.deleteTitle'),
      message: t('unitForm.deleteMessage'),
      confirmLabel: t('unitForm.deleteConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate(unitId, {
        onSuccess: () => toast.show(t('unitForm.deleted')),
        onError: error => toast.showError(error),
      });
    }
  }

  if (query.data && !deletion.isSuccess) {
    return <UnitForm unit={query.data} onDelete={deleteUnit} />;
  }
  return (
    <Screen title={t('unitForm.editTitle')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

interface UnitFormProps {
  unit?: Schemas['Unit'];
  onDelete?: () => void;
}

function UnitForm({ unit, onDelete }: UnitFormProps) {
  const { t } = useTranslation(['admin', 'common']);
  const navigation = useNavigation();
  const toast = useToast();
  const save = useSaveUnit(unit?.id);
  const form = useZodForm(unitSchema, buildUnitFormValues(unit));
  const { control } = form;

  async function saveUnit(values: UnitFormOutput) {
    await save.mutateAsync(values);
    toast.show(t('unitForm.saved'));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t(unit ? 'unitForm.editTitle' : 'units.add')}
      form={form}
      submitLabel={t('common:save')}
      onSubmit={saveUnit}
    >
      <View className="flex-row gap-3">
        <View className="flex-1">
          <FormTextField
            control={control}
            name="number"
            label={t('unitForm.number')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </View>
        <View className="flex-1">
          <FormTextField
            control={control}
            name="wing"
            label={t('unitForm.wing')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </View>
      </View>
      <View className="flex-row gap-3">
        <View className="flex-1">
          <FormTextField
            control={control}
            name="floor"
            label={t('unitForm.floor')}
            placeholder={t('unitForm.floorPlaceholder')}
            keyboardType="numbers-and-punctuation"
            autoCorrect={false}
          />
        </View>
        <View className="flex-1">
          <FormTextField
            control={control}
            name="exclusiveArea"
            label={t('unitForm.area')}
            suffix="m²"
            keyboardType="decimal-pad"
          />
        </View>
      </View>
      <OwnershipFields form={form} />
      <Text variant="caption">{t('unitForm.changeHint')}</Text>
      {onDelete && (
        <RowGroup>
          <ListRow
            icon={Trash}
            isDestructive
            title={t('unitForm.delete')}
            onPress={onDelete}
          />
        </RowGroup>
      )}
    </FormScreen>
  );
}
