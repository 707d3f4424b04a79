import { useMutation } from '@tanstack/react-query';
import { z } from 'zod';
import { TEXT_LIMITS } from '../../../shared/api';
import {
  FormScreen,
  FormTextField,
  textSchema,
  useZodForm,
} from '../../../shared/forms';
import { useTranslation } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { Button, Text, useToast } from '../../../shared/ui';
import { NEW_PASSWORD_INPUT_PROPS } from '../components/inputProps';
import { useAuthActions } from '../hooks/useAuthActions';
import { newPasswordSchema } from '../schemas';

const schema = z.object({
  code: textSchema(TEXT_LIMITS.ResetCode),
  password: newPasswordSchema,
});

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>) {
  const { email } = route.params;
  const { t } = useTranslation('auth');
  const toast = useToast();
  const { requestResetCode, resetPassword } = useAuthActions();
  const form = useZodForm(schema, { code: '', password: '' });
  const resendCode = useMutation({
    mutationFn: () => requestResetCode(email),
    onSuccess: () => toast.show(t('resetPassword.resent')),
    onError: error => toast.showError(error),
  });

  return (
    <FormScreen
      title={t('resetPassword.title')}
      form={form}
      submitLabel={t('resetPassword.action')}
      onSubmit={values => resetPassword({ email, ...values })}
    >
      <Text variant="secondary">{t('resetPassword.message', { email })}</Text>
      <FormTextField
        control={form.control}
        name="code"
        label={t('fields.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <FormTextField
        {...NEW_PASSWORD_INPUT_PROPS}
        control={form.control}
        name="password"
        label={t('fields.newPassword')}
        hint={t('fields.passwordHint', TEXT_LIMITS.NewPassword)}
      />
      <Button
        variant="ghost"
        label={t('resetPassword.resend')}
        isLoading={resendCode.isPending}
        onPress={() => resendCode.mutate()}
      />
    </FormScreen>
  );
}
