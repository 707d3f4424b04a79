import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useFieldArray, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { FormTextField } from '../../../shared/forms';
import { useTranslation } from '../../../shared/i18n';
import { Button, IconButton } from '../../../shared/ui';
import {
  MAX_OPTION_COUNT,
  MIN_OPTION_COUNT,
  type VoteFormValues,
} from '../voteForm';

export function AreaFields({ control }: { control: Control<VoteFormValues> }) {
  const { t } = useTranslation('votes');
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'options',
  });

  return (
    <>
      <View className="gap-3">
        {fields.map((field, index) => (
          <View key={field.id} className="flex-row items-start gap-1">
            <View className="flex-1">
              <FormTextField
                control={control}
                name={`options.${index}.label`}
                label={t('form.option', { number: index + 1 })}
              />
            </View>
            {fields.length > MIN_OPTION_COUNT && (
              <View className="pt-7">
                <IconButton
                  icon={X}
                  color="muted"
                  label={t('form.removeOption', { number: index + 1 })}
                  onPress={() => remove(index)}
                />
              </View>
            )}
          </View>
        ))}
        {fields.length < MAX_OPTION_COUNT && (
          <Button
            variant="secondary"
            icon={Plus}
            label={t('form.addOption')}
            onPress={() => append({ label: '' })}
          />
        )}
      </View>
      <FormTextField
        control={control}
        name="threshold"
        label={t('form.threshold')}
        hint={t('form.thresholdHint')}
        suffix="%"
        keyboardType="decimal-pad"
      />
    </>
  );
}
