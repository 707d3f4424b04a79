import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useFieldArray, useWatch, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';

import { FormTextField } from '../../../shared/forms';
import { useTranslation } from '../../../shared/i18n';
import {
  Button,
  Card,
  IconButton,
  Section,
  SelectField,
  Sheet,
  Text,
} from '../../../shared/ui';
import type { UnitFormInput, UnitFormOutput } from '../unitForm';
import { OwnerPicker, type OwnerChoice } from './OwnerPicker';

const NO_REPRESENTATIVE_INDEX = -1;

interface OwnershipFieldsProps {
  form: UseFormReturn<UnitFormInput, unknown, UnitFormOutput>;
}

export function OwnershipFields({
  form: { control, setValue },
}: OwnershipFieldsProps) {
  const { t } = useTranslation('admin');
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'ownerships',
  });
  const ownerships = useWatch({ control, name: 'ownerships' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function addOwner(owner: OwnerChoice) {
    const share = fields.length === 0 ? '100%' : '';
    append(
      { ...owner, share, isRepresentative: false },
      { shouldFocus: false },
    );
    setIsPickerOpen(false);
  }

  function setRepresentative(representativeIndex: number) {
    fields.forEach((_, index) =>
      setValue(
        `ownerships.${index}.isRepresentative`,
        index === representativeIndex,
        { shouldDirty: true },
      ),
    );
  }

  return (
    <Section title={t('unitForm.owners')}>
      <Card className="gap-4">
        {fields.map(({ id, ownerName }, index) => (
          <View key={id} className="flex-row items-start gap-1">
            <View className="flex-1">
              <FormTextField
                control={control}
                name={`ownerships.${index}.share`}
                label={t('unitForm.share', { name: ownerName })}
                keyboardType="numbers-and-punctuation"
                autoCorrect={false}
              />
            </View>
            <View className="-mr-2 mt-7">
              <IconButton
                icon={X}
                color="muted"
                label={t('unitForm.removeOwner', { name: ownerName })}
                onPress={() => remove(index)}
              />
            </View>
          </View>
        ))}
        <Text variant="secondary">
          {t(fields.length > 0 ? 'unitForm.shareHint' : 'unitForm.noOwners')}
        </Text>
        <Button
          variant="secondary"
          icon={Plus}
          label={t('unitForm.addOwner')}
          onPress={() => setIsPickerOpen(true)}
        />
      </Card>
      {fields.length > 1 && (
        <SelectField
          label={t('unitForm.representative')}
          hint={t('unitForm.representativeHint')}
          options={[
            {
              value: NO_REPRESENTATIVE_INDEX,
              label: t('unitForm.defaultRepresentative'),
            },
            ...fields.map(({ ownerName }, index) => ({
              value: index,
              label: ownerName,
            })),
          ]}
          value={ownerships.findIndex(ownership => ownership.isRepresentative)}
          onChange={setRepresentative}
        />
      )}
      <Sheet
        isOpen={isPickerOpen}
        title={t('unitForm.addOwner')}
        onClose={() => setIsPickerOpen(false)}
      >
        <OwnerPicker
          excludedIds={fields.map(field => field.ownerId)}
          onPick={addOwner}
        />
      </Sheet>
    </Section>
  );
}
