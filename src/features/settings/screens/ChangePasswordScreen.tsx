import { z } from 'zod';
import { TEXT_LIMITS } from '../../../shared/api';
import { FormScreen, FormTextField, useZodForm } from '../../../shared/forms';
import { useTranslation } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { Text, useToast } from '../../../shared/ui';
import {
  CURRENT_PASSWORD_INPUT_PROPS,
  NEW_PASSWORD_INPUT_PROPS,
  newPasswordSchema,
  passwordSchema,
} from '../../auth';
import { useChangePassword } from '../queries';

const schema = z.object({
  currentPassword: passwordSchema,
  newPassword: newPasswordSchema,
});

export function ChangePasswordScreen({
  navigation,
}: ScreenProps<'ChangePassword'>) {
  const { t } = useTranslation(['settings', 'auth']);
  const toast = useToast();
  const changePassword = useChangePassword();
  const form = useZodForm(schema, { currentPassword: '', newPassword: '' });

  async function savePassword(values: z.output<typeof schema>) {
    await changePassword(values);
    toast.show(t('changePassword.saved'));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('changePassword.title')}
      form={form}
      submitLabel={t('changePassword.action')}
      onSubmit={savePassword}
    >
      <Text variant="secondary">{t('changePassword.message')}</Text>
      <FormTextField
        {...CURRENT_PASSWORD_INPUT_PROPS}
        control={form.control}
        name="currentPassword"
        label={t('changePassword.currentPassword')}
      />
      <FormTextField
        {...NEW_PASSWORD_INPUT_PROPS}
        control={form.control}
        name="newPassword"
        label={t('auth:fields.newPassword')}
        hint={t('auth:fields.passwordHint', TEXT_LIMITS.NewPassword)}
      />
    </FormScreen>
  );
}
