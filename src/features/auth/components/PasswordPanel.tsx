import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { z } from 'zod';
import {
  emailSchema,
  FormTextField,
  useFormSubmit,
  useZodForm,
} from '../../../shared/forms';
import { useTranslation } from '../../../shared/i18n';
import { SignInContext } from '../../../shared/session';
import { Button, Callout, Logo, Text } from '../../../shared/ui';
import { useAuthActions } from '../hooks/useAuthActions';
import { useBiometry } from '../hooks/useBiometry';
import { passwordSchema } from '../schemas';
import { Hero } from './Hero';
import { CURRENT_PASSWORD_INPUT_PROPS, EMAIL_INPUT_PROPS } from './inputProps';

const schema = z.object({ email: emailSchema(), password: passwordSchema });

export function PasswordPanel() {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const { signIn } = useAuthActions();
  const { icon, isEnabled: isBiometryEnabled, prompt } = useBiometry();
  const actor = SignInContext.useActorRef();
  const snapshot = SignInContext.useSelector(current => current);
  const { reason, storedSession } = snapshot.context;

  const form = useZodForm(schema, {
    email: storedSession?.account.user.email ?? '',
    password: '',
  });
  const { createSubmitHandler, errorMessage, isSubmitting } =
    useFormSubmit(form);
  const submitForm = createSubmitHandler(signIn);

  return (
    <View className="grow justify-between gap-8">
      <View className="gap-8">
        <Hero
          emblem={<Logo size={72} />}
          title={t('appName')}
          message={t('tagline')}
        />
        <View className="gap-4">
          {reason && (
            <Callout tone="warning" message={t(`signIn.reasons.${reason}`)} />
          )}
          <FormTextField
            {...EMAIL_INPUT_PROPS}
            control={form.control}
            name="email"
            label={t('fields.email')}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('password')}
          />
          <FormTextField
            {...CURRENT_PASSWORD_INPUT_PROPS}
            control={form.control}
            name="password"
            label={t('fields.password')}
            hint={isBiometryEnabled ? t('unlock.passwordHint') : undefined}
            returnKeyType="go"
            onSubmitEditing={submitForm}
          />
          {errorMessage !== null && (
            <Callout tone="danger" message={errorMessage} />
          )}
          <View className="gap-2 pt-1">
            <Button
              label={t('signIn.action')}
              isLoading={isSubmitting}
              onPress={submitForm}
            />
            {snapshot.matches('locked') && (
              <Button
                variant="secondary"
                icon={icon}
                label={t('unlock.action')}
                onPress={() => actor.send({ type: 'UNLOCK', prompt })}
              />
            )}
            <Button
              variant="ghost"
              label={t('signIn.forgotPassword')}
              onPress={() =>
                navigation.navigate('ForgotPassword', {
                  email: form.getValues('email'),
                })
              }
            />
          </View>
        </View>
      </View>
      <View className="gap-3">
        <Text variant="secondary" className="text-center">
          {t('signIn.newHere')}
        </Text>
        <Button
          variant="secondary"
          label={t('signIn.createAccount')}
          onPress={() => navigation.navigate('SignUp')}
        />
      </View>
    </View>
  );
}
