import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { Pressable, View } from 'react-native';

import { useTranslation } from '../../../shared/i18n';
import { useBuilding, useSession } from '../../../shared/session';
import { Card, Icon, Text } from '../../../shared/ui';
import { Skyline } from './Skyline';

export function WelcomeCard() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { user } = useSession();
  const { role } = useBuilding();

  return (
    <Card tone="primary" className="overflow-hidden">
      <View className="flex-row items-end gap-2">
        <View className="flex-1 pb-4">
          <Text variant="title" color="onPrimary" maxFontSizeMultiplier={1.3}>
            {t('greeting', { name: user.name })}
          </Text>
          <Text variant="secondary" color="onPrimary">
            {t(`roleDescriptions.${role}`)}
          </Text>
        </View>
        <Skyline />
      </View>
      <Pressable
        role="button"
        onPress={() => navigation.navigate('Assistant')}
        className="min-h-12 flex-row items-center gap-2.5 rounded-xl bg-card px-3.5 py-2 active:opacity-80"
      >
        <Icon icon={Sparkles} color="primary" />
        <Text color="muted" className="flex-1">
          {t('askAssistant')}
        </Text>
        <Icon icon={ArrowRight} size={18} color="primary" />
      </Pressable>
    </Card>
  );
}
