import { z } from 'zod';
import { FormScreen, FormTextField, useZodForm } from '../../../shared/forms';
import { useTranslation } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { Text, useToast } from '../../../shared/ui';
import { JOIN_CODE_INPUT_PROPS } from '../components/inputProps';
import { useJoinBuilding } from '../hooks/useJoinBuilding';
import { joinFieldSchemas } from '../schemas';

const schema = z.object(joinFieldSchemas);

export function JoinBuildingScreen({
  navigation,
}: ScreenProps<'JoinBuilding'>) {
  const { t } = useTranslation('auth');
  const toast = useToast();
  const joinBuilding = useJoinBuilding();
  const form = useZodForm(schema, { joinCode: '', companyName: '' });

  async function sendRequest(values: z.output<typeof schema>) {
    await joinBuilding(values);
    toast.show(t('join.sent'));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('join.formTitle')}
      form={form}
      submitLabel={t('join.action')}
      onSubmit={sendRequest}
    >
      <Text variant="secondary">{t('join.message')}</Text>
      <FormTextField
        {...JOIN_CODE_INPUT_PROPS}
        control={form.control}
        name="joinCode"
        label={t('fields.joinCode')}
        hint={t('fields.joinCodeHint')}
      />
      <FormTextField
        control={form.control}
        name="companyName"
        label={t('fields.companyName')}
        autoComplete="organization"
      />
    </FormScreen>
  );
}
