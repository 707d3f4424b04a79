import { z } from 'zod';
import {
  emailSchema,
  FormScreen,
  FormTextField,
  useZodForm,
} from '../../../shared/forms';
import { useTranslation } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { Button, Text } from '../../../shared/ui';
import { EMAIL_INPUT_PROPS } from '../components/inputProps';
import { useAuthActions } from '../hooks/useAuthActions';

const schema = z.object({ email: emailSchema() });

export function ForgotPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ForgotPassword'>) {
  const { t } = useTranslation('auth');
  const { requestResetCode } = useAuthActions();
  const form = useZodForm(schema, { email: route.params?.email ?? '' });

  function openCodeForm({ email }: z.output<typeof schema>) {
    form.reset({ email });
    navigation.navigate('ResetPassword', { email });
  }

  async function sendCode(values: z.output<typeof schema>) {
    await requestResetCode(values.email);
    openCodeForm(values);
  }

  return (
    <FormScreen
      title={t('forgotPassword.title')}
      form={form}
      submitLabel={t('forgotPassword.action')}
      onSubmit={sendCode}
    >
      <Text variant="secondary">{t('forgotPassword.message')}</Text>
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label={t('fields.email')}
      />
      {/* A building's first manager has a code from `create-building`, which a new request would replace. */}
      <Button
        variant="ghost"
        label={t('forgotPassword.haveCode')}
        onPress={form.handleSubmit(openCodeForm)}
      />
    </FormScreen>
  );
}
