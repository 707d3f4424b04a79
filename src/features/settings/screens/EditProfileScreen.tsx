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
import { useSession } from '../../../shared/session';
import { TextField } from '../../../shared/ui';
import { useUpdateAccount } from '../queries';

const schema = z.object({ name: textSchema(TEXT_LIMITS.PersonName) });

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>) {
  const { t } = useTranslation(['settings', 'auth', 'common']);
  const { user } = useSession();
  const updateAccount = useUpdateAccount();
  const form = useZodForm(schema, { name: user.name });

  async function saveProfile(values: z.output<typeof schema>) {
    await updateAccount.mutateAsync(values);
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('profile.title')}
      form={form}
      submitLabel={t('common:save')}
      onSubmit={saveProfile}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('auth:fields.name')}
        hint={t('profile.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextField
        label={t('auth:fields.email')}
        hint={t('profile.emailHint')}
        value={user.email}
        editable={false}
      />
    </FormScreen>
  );
}
