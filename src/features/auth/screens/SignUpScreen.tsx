import { z } from 'zod';
import { TEXT_LIMITS } from '../../../shared/api';
import {
  emailSchema,
  FormScreen,
  FormTextField,
  textSchema,
  useZodForm,
} from '../../../shared/forms';
import { useTranslation } from '../../../shared/i18n';
import { Text } from '../../../shared/ui';
import {
  EMAIL_INPUT_PROPS,
  JOIN_CODE_INPUT_PROPS,
  NEW_PASSWORD_INPUT_PROPS,
} from '../components/inputProps';
import { useAuthActions } from '../hooks/useAuthActions';
import { joinFieldSchemas, newPasswordSchema } from '../schemas';

const schema = z.object({
  name: textSchema(TEXT_LIMITS.PersonName),
  email: emailSchema(),
  password: newPasswordSchema,
  ...joinFieldSchemas,
});

export function SignUpScreen() {
  const { t } = useTranslation('auth');
  const { signUp } = useAuthActions();
  const form = useZodForm(schema, {
    name: '',
    email: '',
    password: '',
    joinCode: '',
    companyName: '',
  });

  function getFieldProps(nextFieldName: keyof z.input<typeof schema>) {
    return {
      control: form.control,
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(nextFieldName),
    } as const;
  }

  return (
    <FormScreen
      title={t('signUp.title')}
      form={form}
      submitLabel={t('signUp.action')}
      onSubmit={signUp}
    >
      <Text variant="secondary">{t('signUp.message')}</Text>
      <FormTextField
        {...getFieldProps('email')}
        name="name"
        label={t('fields.name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormTextField
        {...getFieldProps('password')}
        {...EMAIL_INPUT_PROPS}
        name="email"
        label={t('fields.email')}
      />
      <FormTextField
        {...getFieldProps('joinCode')}
        {...NEW_PASSWORD_INPUT_PROPS}
        name="password"
        label={t('fields.password')}
        hint={t('fields.passwordHint', TEXT_LIMITS.NewPassword)}
      />
      <FormTextField
        {...getFieldProps('companyName')}
        {...JOIN_CODE_INPUT_PROPS}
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
