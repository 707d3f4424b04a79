import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import Building from 'lucide-react-native/icons/building';
import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';

import { useFormat, useToday } from '../../../shared/format';
import { useTranslation } from '../../../shared/i18n';
import { useBuilding, useSession } from '../../../shared/session';
import { Icon, Text, useActionSheet } from '../../../shared/ui';

const JOIN_OPTION = 'join';
const LONG_NAME_LENGTH = 20;

export function BuildingSwitcher() {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const showActionSheet = useActionSheet();
  const { approvedMemberships, selectBuilding } = useSession();
  const { buildingId, name } = useBuilding();
  const isLongName = name.length > LONG_NAME_LENGTH;

  async function chooseBuilding() {
    const choice = await showActionSheet({
      title: t('switcher.title'),
      options: [
        ...approvedMemberships.map(({ building, role }) => ({
          value: building.id,
          label: building.name,
          description: t(`common:roles.${role}`),
          icon: Building,
          isSelected: building.id === buildingId,
        })),
        { value: JOIN_OPTION, label: t('switcher.join'), icon: Plus },
      ],
    });
    if (choice === JOIN_OPTION) {
      navigation.navigate('JoinBuilding');
    } else if (choice !== null) {
      selectBuilding(choice);
    }
  }

  return (
    <Pressable
      role="button"
      aria-label={t('switcher.label', { name })}
      onPress={chooseBuilding}
      className="max-w-full self-start active:opacity-60"
    >
      <Text variant="secondary" numberOfLines={1} maxFontSizeMultiplier={1.4}>
        {format.longDate(today)}
      </Text>
      <View className="flex-row items-center gap-1">
        <Text
          variant={isLongName ? 'title' : 'tabTitle'}
          numberOfLines={isLongName ? 2 : 1}
          maxFontSizeMultiplier={1.4}
          className="shrink"
        >
          {name}
        </Text>
        <Icon icon={ChevronDown} color="muted" />
      </View>
    </Pressable>
  );
}
