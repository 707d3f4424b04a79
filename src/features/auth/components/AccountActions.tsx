import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from '../../../shared/i18n';
import { ListRow, RowGroup } from '../../../shared/ui';
import { useSignOut } from '../hooks/useSignOut';

export function AccountActions({ footer }: { footer: string }) {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const signOut = useSignOut();
  return (
    <RowGroup footer={footer}>
      <ListRow
        icon={LogOut}
        tone="neutral"
        title={t('signOut')}
        hasChevron={false}
        onPress={signOut}
      />
      <ListRow
        icon={Trash2}
        isDestructive
        title={t('deleteAccount')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </RowGroup>
  );
}
