import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from '../../../shared/i18n';
import { Button, Text, useActionSheet } from '../../../shared/ui';
import type { ListingDetail } from '../types';

/** Opens a conversation with the company's only member, or asks which member. */
export function ContactButton({ contacts }: Pick<ListingDetail, 'contacts'>) {
  const { t } = useTranslation('marketplace');
  const navigation = useNavigation();
  const showActionSheet = useActionSheet();

  async function startConversation() {
    const options = contacts.map(({ userId, name }) => ({
      value: userId,
      label: name,
      icon: UserRound,
    }));
    const userId =
      contacts.length === 1
        ? contacts[0]?.userId
        : await showActionSheet({ title: t('contact.choose'), options });
    if (userId) {
      navigation.navigate('Conversation', { userId });
    }
  }

  if (contacts.length === 0) {
    return (
      <Text variant="secondary" className="text-center">
        {t('contact.none')}
      </Text>
    );
  }
  return (
    <Button
      icon={MessageCircle}
      label={t('contact.action')}
      onPress={startConversation}
    />
  );
}
