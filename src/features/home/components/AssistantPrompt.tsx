import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { Pressable, View } from 'react-native';

import { useTranslation } from '../../../shared/i18n';
import { Icon, Text } from '../../../shared/ui';

export function AssistantPrompt() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Assistant')}
      className="min-h-14 flex-row items-center gap-3 rounded-2xl border border-border bg-card py-2 pl-4 pr-2.5 active:opacity-70"
    >
      <Icon icon={Sparkles} color="primary" />
      <Text color="muted" className="flex-1">
        {t('askAssistant')}
      </Text>
      <View className="h-9 w-9 items-center justify-center rounded-xl bg-primary">
        <Icon icon={ArrowRight} size={18} color="onPrimary" />
      </View>
    </Pressable>
  );
}
