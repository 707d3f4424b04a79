import Scale from 'lucide-react-native/icons/scale';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UserX from 'lucide-react-native/icons/user-x';
import { View } from 'react-native';
import { z } from 'zod';
import {
  FormScreen,
  FormSwitchRow,
  FormTextField,
  useZodForm,
} from '../../../shared/forms';
import { useTranslation } from '../../../shared/i18n';
import { IconTile, RowGroup, Text, useConfirm } from '../../../shared/ui';
import { CURRENT_PASSWORD_INPUT_PROPS, passwordSchema } from '../../auth';
import { useDeleteAccount } from '../queries';

const schema = z.object({
  password: passwordSchema,
  deleteContent: z.boolean(),
});

const CONSEQUENCES = [
  { key: 'deleted', icon: Trash2, tone: 'danger' },
  { key: 'anonymized', icon: UserX, tone: 'neutral' },
  { key: 'retained', icon: Scale, tone: 'neutral' },
] as const;

export function DeleteAccountScreen() {
  const { t } = useTranslation(['settings', 'auth', 'common']);
  const confirm = useConfirm();
  const deleteAccount = useDeleteAccount();
  const form = useZodForm(schema, { password: '', deleteContent: false });

  async function confirmDeletion(values: z.output<typeof schema>) {
    const isConfirmed = await confirm({
      title: t('deleteAccount.confirmTitle'),
      message: t('deleteAccount.confirmMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteAccount(values);
    }
  }

  return (
    <FormScreen
      title={t('auth:deleteAccount')}
      form={form}
      submitLabel={t('deleteAccount.action')}
      isDestructive
      onSubmit={confirmDeletion}
    >
      <RowGroup>
        {CONSEQUENCES.map(({ key, icon, tone }) => (
          <View key={key} className="flex-row gap-3 px-4 py-3">
            <IconTile icon={icon} tone={tone} />
            <View className="flex-1">
              <Text weight="medium">{t(`deleteAccount.${key}.title`)}</Text>
              <Text variant="secondary">
                {t(`deleteAccount.${key}.message`)}
              </Text>
            </View>
          </View>
        ))}
      </RowGroup>
      <RowGroup>
        <FormSwitchRow
          control={form.control}
          name="deleteContent"
          title={t('deleteAccount.deleteContent')}
        />
      </RowGroup>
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
