import { z } from 'zod';
import { FormScreen, FormTextField, useZodForm } from '../../../shared/forms';
import { useTranslation } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { Text, useToast } from '../../../shared/ui';
import { CURRENT_PASSWORD_INPUT_PROPS, passwordSchema } from '../../auth';
import { useEndOtherSessions } from '../queries';

const schema = z.object({ password: passwordSchema });

export function SignOutOtherDevicesScreen({
  navigation,
}: ScreenProps<'SignOutOtherDevices'>) {
  const { t } = useTranslation(['settings', 'auth']);
  const toast = useToast();
  const endOtherSessions = useEndOtherSessions();
  const form = useZodForm(schema, { password: '' });

  async function signOutDevices(values: z.output<typeof schema>) {
    await endOtherSessions(values);
    toast.show(t('devices.signedOut'));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('devices.signOutOthers')}
      form={form}
      submitLabel={t('devices.signOutAction')}
      isDestructive
      onSubmit={signOutDevices}
    >
      <Text variant="secondary">{t('devices.signOutMessage')}</Text>
      <FormTextField
        {...CURRENT_PASSWORD_INPUT_PROPS}
        control={form.control}
        name="password"
        label={t('auth:fields.password')}
        hint={t('passwordHint')}
      />
    </FormScreen>
  );
}
