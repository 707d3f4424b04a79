import Scale from 'lucide-react-native/icons/scale';
import { useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { FormSelectField } from '../../../shared/forms';
import { useTranslation } from '../../../shared/i18n';
import { Callout } from '../../../shared/ui';
import { RESOLUTION_RULES, type VoteFormValues } from '../voteForm';

export function RuleField({ control }: { control: Control<VoteFormValues> }) {
  const { t } = useTranslation('votes');
  const rule = useWatch({ control, name: 'rule' });
  const options = RESOLUTION_RULES.map(value => ({
    value,
    label: t(`rules.${value}.matter`),
    description: t(`rules.${value}.requirement`),
  }));

  return (
    <View className="gap-3">
      <FormSelectField
        control={control}
        name="rule"
        label={t('form.matter')}
        placeholder={t('form.matterPlaceholder')}
        options={options}
      />
      {rule && (
        <Callout
          tone="info"
          icon={Scale}
          title={t(`rules.${rule}.requirement`)}
          message={t(`rules.${rule}.article`)}
        />
      )}
    </View>
  );
}
