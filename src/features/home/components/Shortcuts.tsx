import { useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Store from 'lucide-react-native/icons/store';
import Users from 'lucide-react-native/icons/users';
import Vote from 'lucide-react-native/icons/vote';
import { Pressable, View } from 'react-native';

import { useTranslation } from '../../../shared/i18n';
import { useBuilding } from '../../../shared/session';
import { IconTile, Text } from '../../../shared/ui';

const COMMON_SHORTCUTS = [
  {
    route: 'Votes',
    labelKey: 'shortcuts.votes',
    icon: Vote,
    tone: 'highlight',
  },
  {
    route: 'Directory',
    labelKey: 'shortcuts.directory',
    icon: Building,
    tone: 'info',
  },
  {
    route: 'Marketplace',
    labelKey: 'shortcuts.marketplace',
    icon: Store,
    tone: 'success',
  },
] as const;
const MEMBER_SHORTCUT = {
  route: 'Members',
  labelKey: 'shortcuts.members',
  icon: Users,
  tone: 'warning',
} as const;
const MANAGER_SHORTCUT = {
  route: 'Admin',
  labelKey: 'shortcuts.admin',
  icon: ShieldCheck,
  tone: 'warning',
} as const;

export function Shortcuts() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { isManager } = useBuilding();
  return (
    <View className="-mx-2 flex-row">
      {[
        ...COMMON_SHORTCUTS,
        isManager ? MANAGER_SHORTCUT : MEMBER_SHORTCUT,
      ].map(({ route, labelKey, icon, tone }) => (
        <Pressable
          key={route}
          role="button"
          onPress={() => navigation.navigate(route)}
          className="flex-1 items-center gap-1.5 active:opacity-60"
        >
          <IconTile icon={icon} tone={tone} size="lg" />
          <Text
            variant="caption"
            color="default"
            weight="medium"
            maxFontSizeMultiplier={1.2}
            className="text-center"
          >
            {t(labelKey)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
