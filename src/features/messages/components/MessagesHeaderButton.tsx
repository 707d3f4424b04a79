import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from '../../../shared/i18n';
import { IconButton } from '../../../shared/ui';
import { useUnreadMessageCount } from '../queries';

export function MessagesHeaderButton() {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  return (
    <IconButton
      icon={MessageCircle}
      label={t('title')}
      badgeCount={useUnreadMessageCount()}
      onPress={() => navigation.navigate('Conversations')}
    />
  );
}
